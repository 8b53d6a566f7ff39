import { TableSourceDialog } from '../../../components/tables/TableSourceDialog';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';

export function ComparablesSourceDialog({
  needsUsage,
  onDismiss,
}: {
  needsUsage: boolean;
  onDismiss(): void;
}) {
  const { t } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  return (
    <TableSourceDialog
      title={t('table.title')}
      text={t(needsUsage ? 'table.hint' : 'table.hintWithoutUsage')}
      onRead={(grids) => stack.navigate('TablePreview', { id, grids, needsUsage })}
      onDismiss={onDismiss}
    />
  );
}
