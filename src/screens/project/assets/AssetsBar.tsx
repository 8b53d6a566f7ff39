import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { ActionButton, layouts } from '../../../components/layout';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { AssetLine } from '../../../core/projects/assetLine';
import { totalsOfLines, type Facet } from '../../../core/projects/assetQuery';
import { withoutAssets } from '../../../core/projects/edits';
import type { Project } from '../../../core/projects/project';
import { counted } from '../../../locales/names';
import { ActionMenu } from '../../library/ActionMenu';
import { RegisterSourceDialog } from '../register/RegisterSourceDialog';
import { RunningTotal } from '../RunningTotal';
import { facetName } from './FacetDialog';
import { useAhead } from './useAhead';
import type { ShownAssets } from './useAssetList';
import { useAssetsCommit } from './useAssetsCommit';
import type { AssetSelection } from './useAssetSelection';

function AddButton({ classId }: { classId: string | null }) {
  const { t } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  const [asking, setAsking] = useState<'way' | 'register' | null>(null);
  const close = () => setAsking(null);
  return (
    <>
      <ActionButton filled icon="plus" label={t('action.add')} onPress={() => setAsking('way')} />
      {asking === 'way' && (
        <ActionMenu
          title={t('assetList.addTitle')}
          onDismiss={close}
          items={[
            { icon: 'table-plus', label: t('assetList.fromRegister'), onPress: () => setAsking('register') },
            {
              icon: 'pencil-plus-outline',
              label: t('assetList.byHand'),
              onPress: () => stack.navigate('NewAsset', { id, classId }),
            },
            {
              icon: 'folder-move-outline',
              label: t('assetList.fromLibrary'),
              onPress: () => stack.navigate('MoveIn', { id, classId }),
            },
          ]}
        />
      )}
      <RegisterSourceDialog visible={asking === 'register'} onClose={close} />
    </>
  );
}

interface AssetsBarProps {
  project: Project;
  list: ShownAssets;
  selection: AssetSelection;
  onChange(lines: readonly AssetLine[]): void;
}

/** The total of the class, place or selection in view, and what can be done with it. */
export function AssetsBar({ project, list, selection, onChange }: AssetsBarProps) {
  const locale = useLocale();
  const { t } = locale;
  const { commit, dialog } = useAssetsCommit();
  const [isDeleting, setDeleting] = useState(false);
  const [ticked, choose] = useAhead<readonly AssetLine[] | null, []>(selection.lines, selection.start);
  const lines = ticked ?? list.within;
  const totals = useMemo(() => totalsOfLines(project, lines), [project, lines]);
  const many = counted(lines.length, locale);
  const facets = (Object.keys(list.filters) as Facet[]).filter((facet) => list.filters[facet] !== undefined);
  const [example] = lines;
  const part = example
    ? facets.map((facet) => facetName(facet, example, locale)).join(' · ')
    : t('projects.assets', many);
  const remove = () =>
    commit({
      change: (open) =>
        withoutAssets(
          open,
          lines.map(({ own }) => own.id),
        ),
      done: t('bulk.deleted', many),
      onDone: selection.end,
    });

  return (
    <>
      {list.all.length > 0 && (
        <RunningTotal
          name={ticked ? t('library.selected', many) : part || undefined}
          totals={totals}
          currency={project.currency}
        />
      )}
      {ticked ? (
        <View style={layouts.wrap}>
          <ActionButton
            icon="delete-outline"
            label={t('action.delete')}
            disabled={lines.length === 0}
            onPress={() => setDeleting(true)}
          />
          <ActionButton
            filled
            icon="pencil-outline"
            label={t('assetList.change')}
            disabled={lines.length === 0}
            onPress={() => onChange(lines)}
          />
        </View>
      ) : (
        <View style={layouts.wrap}>
          <ActionButton
            icon="checkbox-multiple-marked-outline"
            label={t('assetList.select')}
            disabled={list.lines.length === 0}
            onPress={() => choose([])}
          />
          <AddButton classId={list.filters.class || null} />
        </View>
      )}
      {isDeleting && ticked && (
        <Dialog
          title={t('bulk.deleteTitle', many)}
          text={t('bulk.deleteText')}
          confirm={{ label: t('action.delete'), colour: 'red', onPress: remove }}
          onDismiss={() => setDeleting(false)}
        />
      )}
      {dialog}
    </>
  );
}
