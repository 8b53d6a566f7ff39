import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToast } from '../../components/feedback/toasts';
import { useHandOver } from '../../components/feedback/useHandOver';
import { useTask } from '../../components/feedback/useTask';
import { useLocale, usePreferences } from '../../context/preferences';
import { useStack } from '../../context/routes';
import { useWorkspace } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import type { Valuation } from '../../core/valuation';
import { fileNameFor } from '../../documents/fileName';
import { describeReason } from '../../locales/describeReason';
import { outgoingFileOf } from '../../services/outgoingFileOf';

const loadWorkbookWriter = () => import('../../documents/workbook/buildWorkbook');

/** Save, PDF and Excel. Each of them completes the valuation if it can be, and so does leaving the screen. */
export function useConclusion() {
  const locale = useLocale();
  const { t } = locale;
  const { preferences } = usePreferences();
  const { editor } = useWorkspace();
  const stack = useStack();
  const toast = useToast();
  const handOver = useHandOver();
  const { run } = useTask();

  useFocusEffect(useCallback(() => () => void editor.complete(), [editor]));

  const deliver = (make: (valuation: Valuation) => unknown) =>
    run(async () => {
      await editor.complete();
      const valuation = editor.valuation()!;
      const { reason } = appraise(valuation);
      return reason
        ? toast(t('results.needsFinalValue', { cause: describeReason(reason, locale) }))
        : make(valuation);
    });

  return {
    save: () =>
      run(async () => {
        if (await editor.complete())
          toast(t(editor.valuation()!.status === 'complete' ? 'saving.savedComplete' : 'saving.savedDraft'));
      }),
    showReport: () => deliver(() => stack.navigate('Report')),
    shareWorkbook: () =>
      deliver(async (valuation) => {
        const bytes = (await loadWorkbookWriter()).buildWorkbook({
          valuation,
          locale,
          appraiser: preferences,
        });
        await handOver(
          await outgoingFileOf(bytes, fileNameFor(valuation.title, valuation.valuationDate, 'xlsx'), 'xlsx'),
        );
      }),
  };
}
