import { useState } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { useTransfer } from '../../../components/feedback/useTransfer';
import { IconButton } from '../../../components/layout';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { ActionMenu, type MenuSpec } from '../../library/ActionMenu';
import { deletionWarning } from '../../library/libraryWords';
import { shownTitle } from '../../library/shownTitle';
import { useWholeProject } from '../useWholeProject';

/** The header's menu: sending, duplicating and deleting the route's project. */
export function ProjectMenu() {
  const locale = useLocale();
  const { t } = locale;
  const { current } = useProjectEditor();
  const id = useRouteId();
  const stack = useStack();
  const toLibrary = () => stack.popTo('Library');
  const { duplicate, remove, dialog } = useWholeProject(toLibrary, toLibrary);
  const transfer = useTransfer();
  const [menu, setMenu] = useState<MenuSpec | null>(null);
  const [warning, setWarning] = useState<ReturnType<typeof deletionWarning> | null>(null);

  function open() {
    const { title, assets } = current();
    const entry = { kind: 'project', title, assetCount: assets.places.size } as const;
    const { name, marks, whole } = shownTitle(entry, locale);
    setMenu({
      title: name,
      text: marks,
      items: [
        {
          icon: 'tray-arrow-up',
          label: t('library.export'),
          onPress: () => transfer.exportValuations(whole, [id]),
        },
        {
          icon: 'image-off-outline',
          label: t('merge.exportWithoutPhotos'),
          onPress: () =>
            transfer.exportValuations(t('merge.withoutPhotos', { name: whole }), [id], {
              withoutPhotos: true,
            }),
        },
        { icon: 'content-duplicate', label: t('library.duplicate'), onPress: () => duplicate(id) },
        {
          icon: 'delete-outline',
          label: t('action.delete'),
          colour: 'red',
          onPress: () => setWarning(deletionWarning(entry, locale)),
        },
      ],
    });
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('overview.menu')} onPress={open} />
      {menu && <ActionMenu {...menu} onDismiss={() => setMenu(null)} />}
      {warning && (
        <Dialog
          {...warning}
          confirm={{ label: t('action.delete'), colour: 'red', onPress: () => remove(id) }}
          onDismiss={() => setWarning(null)}
        />
      )}
      {transfer.dialog}
      {dialog}
    </>
  );
}
