import { cloneElement } from 'react';
import { useLeaveGuard } from '../../../components/tables/useLeaveGuard';
import { useLocale } from '../../../context/settings';

/** Asks before a way back discards a form that has not been applied. */
export function useEntryGuard(hasWork: boolean) {
  const { t } = useLocale();
  const { leave, question } = useLeaveGuard(hasWork);
  const words = { title: t('assetList.discardTitle'), text: t('assetList.discardText') };
  return { leave, question: question && cloneElement(question, words) };
}
