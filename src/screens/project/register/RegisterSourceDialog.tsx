import { TableSourceDialog } from '../../../components/tables/TableSourceDialog';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';

/** Takes the client's register from the clipboard or a file, and opens its preview for the route's project. */
export function RegisterSourceDialog({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const { t } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  return (
    visible && (
      <TableSourceDialog
        title={t('register.sourceTitle')}
        text={t('register.sourceHint')}
        onRead={(grids) => stack.navigate('RegisterPreview', { id, grids })}
        onDismiss={onClose}
      />
    )
  );
}
