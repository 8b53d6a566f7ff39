import { HomeButton } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { useBackToList } from './useBackToList';

/** An asset's home is its project's list. */
export function ListButton({ projectId }: { projectId: string }) {
  const { t } = useLocale();
  return (
    <HomeButton icon="format-list-bulleted" label={t('member.list')} onPress={useBackToList(projectId)} />
  );
}
