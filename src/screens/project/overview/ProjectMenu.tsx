import { useState } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { useTransfer } from '../../../components/feedback/useTransfer';
import { IconButton } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import type { ProjectEntry } from '../../../services/database/listing';
import { ActionMenu, type MenuSpec } from '../../library/ActionMenu';
import { deletionWarning } from '../../library/libraryWords';
import { shownTitle } from '../../library/shownTitle';
import { useWholeProject } from '../useWholeProject';

/** The header's menu: sending, duplicating and deleting the route's project. */
export function ProjectMenu() {
  const locale = useLocale();
  const { t } = locale;
  const { current } = useProjectEditor();
  const stack = useStack();
  const toLibrary = () => stack.popTo('Library');
  const { duplicate, remove, dialog } = useWholeProject(toLibrary, toLibrary);
  const transfer = useTransfer();
  const [menu, setMenu] = useState<MenuSpec | null>(null);
  const [doomed, setDoomed] = useState<ProjectEntry | null>(null);

  function open() {
    const { id, title, assets } = current();
    const entry = { kind: 'project', id, title, assetCount: assets.places.size } as ProjectEntry;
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
        { icon: 'delete-outline', label: t('action.delete'), colour: 'red', onPress: () => setDoomed(entry) },
      ],
    });
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('overview.menu')} onPress={open} />
      {menu && <ActionMenu {...menu} onDismiss={() => setMenu(null)} />}
      {doomed && (
        <Dialog
          {...deletionWarning(doomed, locale)}
          confirm={{ label: t('action.delete'), colour: 'red', onPress: () => remove(doomed.id) }}
          onDismiss={() => setDoomed(null)}
        />
      )}
      {transfer.dialog}
      {dialog}
    </>
  );
}
