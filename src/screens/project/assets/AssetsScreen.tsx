import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { StateView } from '../../../components/feedback/StateView';
import { IconButton, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import type { AssetLine } from '../../../core/projects/assetLine';
import { shareOfTotal, type LineGroup } from '../../../core/projects/assetQuery';
import { totalsOf } from '../../../core/projects/totals';
import { useGoToRemedy } from '../../asset/member/useGoToRemedy';
import { AssetFilters } from './AssetFilters';
import { AssetRow } from './AssetRow';
import { AssetsBar } from './AssetsBar';
import { GroupRow } from './GroupRow';
import { RowList } from './RowList';
import { useAssetList, type ShownAssets } from './useAssetList';
import { useAssetSelection } from './useAssetSelection';

function NothingShown({ list }: { list: ShownAssets }) {
  const { t } = useLocale();
  const action = { label: t('assetList.showAll'), onPress: list.showAll };
  return list.counts.all > 0 ? (
    <StateView
      icon="check-circle-outline"
      title={t('assetList.allSettled')}
      hint={t('assetList.allSettledHint')}
      action={action}
    />
  ) : (
    <StateView
      icon="magnify"
      title={t('library.noMatch')}
      hint={t('assetList.noMatchHint')}
      action={action}
    />
  );
}

export function AssetsScreen({ navigation, route: { params } }: RouteProps<'ProjectAssets'>) {
  const { t } = useLocale();
  const { id, classId = null, isAdding } = params;
  const project = useOpenProject();
  const list = useAssetList(project, params);
  const selection = useAssetSelection(project, list.lines);
  // Back leaves the choosing before it leaves the screen. An opened file goes on to the library.
  usePreventRemove(selection.lines !== null, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : selection.end(),
  );
  useEffect(() => {
    if (!isAdding) return;
    navigation.setParams({ isAdding: undefined });
    navigation.navigate('NewAsset', { id, classId });
  }, [isAdding, navigation, id, classId]);

  const onTick = useLatestCallback(selection.tick);
  const goToRemedy = useGoToRemedy();
  const onFix = useLatestCallback((line: AssetLine) =>
    line.reason ? goToRemedy(line, line.reason) : navigation.navigate('Results', { id: line.own.id }),
  );
  const openAsset = useLatestCallback(({ own }: AssetLine) => navigation.navigate('Asset', { id: own.id }));
  const openGroup = useLatestCallback(({ key }: LineGroup) => list.filterBy('description', key));
  const onChange = useLatestCallback((lines: readonly AssetLine[]) =>
    navigation.navigate('BulkEdit', { id, assetIds: lines.map(({ own }) => own.id) }),
  );

  return (
    <Shell
      isFixed
      title={t('assetList.title')}
      subtitle={project.title}
      actions={
        selection.lines && <IconButton icon="close" label={t('action.cancel')} onPress={selection.end} />
      }
      bar={<AssetsBar {...{ project, list, selection, onChange }} />}
    >
      {list.all.length === 0 ? (
        <StateView icon="format-list-bulleted" title={t('assetList.empty')} hint={t('assetList.emptyHint')} />
      ) : (
        <RowList<AssetLine | LineGroup>
          searchBar={{ label: t('assetList.search'), search: list.search, onSearch: list.setSearch }}
          rows={list.groups ?? list.lines}
          view={list.view}
          keyExtractor={(row) => ('own' in row ? row.own.id : `group ${row.key}`)}
          ListHeaderComponent={<AssetFilters list={list} selection={selection} />}
          ListEmptyComponent={<NothingShown list={list} />}
          drawRow={(row, place) =>
            'own' in row ? (
              <AssetRow
                {...{ ...place, onFix, onTick }}
                line={row}
                share={list.order === 'value' ? shareOfTotal(row, totalsOf(project).total) : null}
                isTicked={selection.holds([row])}
                onOpen={openAsset}
              />
            ) : (
              <GroupRow
                {...{ ...place, project, onChange, onTick }}
                group={row}
                isTicked={selection.holds(row.lines)}
                onOpen={openGroup}
              />
            )
          }
        />
      )}
    </Shell>
  );
}
