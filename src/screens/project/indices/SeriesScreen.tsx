import { View } from 'react-native';
import { StateView } from '../../../components/feedback/StateView';
import { useUndoOffer } from '../../../components/feedback/toasts';
import { ActionButton, Columns, IconButton, layouts, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { LIMITS } from '../../../core/limits';
import { totalsOf } from '../../../core/projects/totals';
import { RunningTotal } from '../RunningTotal';
import { useTalliedProject } from '../useTalliedProject';
import { FiguresPanel } from './FiguresPanel';
import { SeriesClassesPanel } from './SeriesClassesPanel';
import { SeriesDetailsPanel } from './SeriesDetailsPanel';
import { SeriesEnding } from './SeriesEnding';
import { useSeries } from './useSeries';

/** One index series: its figures, what it is called, and the classes that use it. */
export function SeriesScreen({ navigation, route }: RouteProps<'ProjectSeries'>) {
  const { t } = useLocale();
  const offerUndo = useUndoOffer();
  const state = useSeries(route.params);
  const { project, series, change } = state;
  const { tallied, isBehind } = useTalliedProject();
  const { id, classId } = route.params;
  const heading = { title: t('field.indexSeriesId'), subtitle: project.title };

  if (state.isPastLimit)
    return (
      <Shell {...heading} isFixed>
        <StateView
          title={t('indices.limit', { limit: String(LIMITS.indexSeries) })}
          hint={t('indices.limitHint')}
          action={{ label: t('action.back'), onPress: navigation.goBack }}
        />
      </Shell>
    );

  function remove() {
    navigation.goBack();
    offerUndo(t('indices.deleted'), state.remove);
  }

  return (
    <Shell
      {...heading}
      actions={
        !state.isNew && <IconButton icon="delete-outline" label={t('indices.delete')} onPress={remove} />
      }
      bar={
        <>
          <RunningTotal totals={totalsOf(tallied)} currency={tallied.currency} isBehind={isBehind} />
          <View style={layouts.wrap}>
            <ActionButton filled icon="check" label={t('action.done')} onPress={navigation.goBack} />
          </View>
        </>
      }
    >
      <SeriesEnding series={series} valuationDate={project.valuationDate} onChange={change} />
      <Columns
        first={
          <FiguresPanel
            {...state}
            onRead={(grids) =>
              navigation.navigate('SeriesPreview', { id, seriesId: series.id, classId, grids })
            }
          />
        }
        second={
          <>
            <SeriesDetailsPanel project={project} details={series} onChange={change} />
            {project.classes.length > 0 && <SeriesClassesPanel {...state} />}
          </>
        }
      />
    </Shell>
  );
}
