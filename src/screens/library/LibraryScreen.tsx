import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../components/feedback/Dialog';
import { useTransfer } from '../../components/feedback/useTransfer';
import { ActionButton, IconButton, layouts, Shell } from '../../components/layout';
import { useBackOut } from '../../components/layout/useBackOut';
import type { RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { counted } from '../../locales/names';
import type { LibraryEntry } from '../../services/database/listing';
import { MergeScreen } from '../project/merge/MergeScreen';
import { ActionMenu, type MenuSpec } from './ActionMenu';
import type { EntryAction } from './CardFrame';
import { EntryList } from './EntryList';
import { ExportReminder } from './ExportReminder';
import { IncomingQuestion } from './IncomingQuestion';
import { deletionWarning, describeContents } from './libraryWords';
import { shownTitle } from './shownTitle';
import { useLibraryActions } from './useLibraryActions';
import { useLibraryList } from './useLibraryList';
import { useProjectActions } from './useProjectActions';

export function LibraryScreen({ navigation, route }: RouteProps<'Library'>) {
  const locale = useLocale();
  const { t } = locale;
  const list = useLibraryList();
  const valuations = useLibraryActions(list);
  const projects = useProjectActions(list);
  const actionsFor = ({ kind }: LibraryEntry) => (kind === 'project' ? projects : valuations);
  const { exportValuations, importValuations, isBusy, question, dialog } = useTransfer(list.refresh);
  const [ticked, setTicked] = useState<string[] | null>(null);
  const [menu, setMenu] = useState<MenuSpec | null>(null);
  const [doomed, setDoomed] = useState<LibraryEntry | null>(null);
  const incoming = route.params?.incoming;
  const projectCount = list.listing?.projects ?? 0;

  useBackOut(() => setTicked(null), ticked !== null);

  const choose = (ids: string[]) =>
    ({
      icon: 'checkbox-multiple-marked-outline',
      label: t('library.select'),
      onPress: () => setTicked(ids),
    }) as const;

  function onAction(action: EntryAction, entry: LibraryEntry) {
    const { id } = entry;
    const { name, marks, whole } = shownTitle(entry, locale);
    const actions = actionsFor(entry);
    const open = () => (entry.kind === 'project' ? projects.open(entry) : valuations.open(entry));
    if (ticked)
      return setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
    if (action === 'press') return open();
    if (action === 'duplicate') return actions.duplicate(id);
    if (action === 'delete') return setDoomed(entry);
    const exportLight = {
      icon: 'image-off-outline',
      label: t('merge.exportWithoutPhotos'),
      onPress: () =>
        exportValuations(t('merge.withoutPhotos', { name: whole }), [id], { withoutPhotos: true }),
    } as const;
    setMenu({
      title: name,
      text: marks,
      items: [
        { icon: 'folder-open-outline', label: t('library.open'), onPress: open },
        { icon: 'content-duplicate', label: t('library.duplicate'), onPress: () => actions.duplicate(id) },
        { icon: 'tray-arrow-up', label: t('library.export'), onPress: () => exportValuations(whole, [id]) },
        ...(entry.kind === 'project' ? [exportLight] : []),
        choose([id]),
        { icon: 'delete-outline', label: t('action.delete'), colour: 'red', onPress: () => setDoomed(entry) },
      ],
    });
  }

  const exportMenu: MenuSpec = {
    title: t('library.export'),
    items: [
      {
        icon: 'tray-arrow-up',
        label: t('library.exportAll'),
        onPress: () => exportValuations(t('action.library')),
      },
      choose([]),
    ],
  };

  function exportTicked(ids: string[]) {
    const chosen = list.listing?.entries.filter(({ id, kind }) => kind === 'project' && ids.includes(id));
    exportValuations(describeContents(ids.length, chosen?.length ?? 0, locale), ids);
    setTicked(null);
  }

  if (question) return <MergeScreen key={question.offer.mine.id} {...question} />;
  return (
    <Shell
      isFixed
      isFirst
      title={ticked ? t('library.selected', counted(ticked.length, locale)) : t('app.name')}
      subtitle={list.total ? describeContents(list.total, projectCount, locale) : undefined}
      actions={
        !ticked && (
          <>
            {Boolean(list.total) && (
              <IconButton
                icon="tray-arrow-up"
                label={t('library.menu')}
                onPress={() => setMenu(exportMenu)}
              />
            )}
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        )
      }
      bar={
        ticked ? (
          <View style={layouts.wrap}>
            <ActionButton icon="close" label={t('action.cancel')} onPress={() => setTicked(null)} />
            <ActionButton
              filled
              icon="tray-arrow-up"
              label={t('library.export')}
              disabled={ticked.length === 0}
              onPress={() => exportTicked(ticked)}
            />
          </View>
        ) : (
          <View style={layouts.wrap}>
            <ActionButton
              isSnug
              icon="tray-arrow-down"
              label={t('library.import')}
              onPress={() => importValuations(list.showAdded)}
            />
            <ActionButton
              isSnug
              icon="folder-plus-outline"
              label={t('library.project')}
              onPress={() => projects.start(setMenu)}
            />
            <ActionButton filled isSnug icon="plus" label={t('library.new')} onPress={valuations.create} />
          </View>
        )
      }
    >
      <EntryList
        list={list}
        ticked={ticked}
        header={!ticked && <ExportReminder list={list} onExport={exportValuations} />}
        onAction={onAction}
        onOpenFound={projects.openFound}
        onExportFound={exportValuations}
      />
      {dialog}
      {projects.dialog}
      {incoming && (
        <IncomingQuestion
          file={incoming}
          isWaiting={isBusy}
          onImport={() => importValuations(list.showAdded, incoming)}
          onClose={() => navigation.setParams({ incoming: undefined })}
        />
      )}
      {menu && <ActionMenu {...menu} onDismiss={() => setMenu(null)} />}
      {doomed && (
        <Dialog
          {...deletionWarning(doomed, locale)}
          onDismiss={() => setDoomed(null)}
          confirm={{
            label: t('action.delete'),
            colour: 'red',
            onPress: () => actionsFor(doomed).remove(doomed.id),
          }}
        />
      )}
    </Shell>
  );
}
