import { useState } from 'react';
import { View } from 'react-native';
import { StateView } from '../../../components/feedback/StateView';
import { useUndoOffer } from '../../../components/feedback/toasts';
import { useLeaveGuard } from '../../../components/feedback/useLeaveGuard';
import { FlagEntry } from '../../../components/fields/FlagEntry';
import { ActionButton, Columns, layouts, PlainCard, Shell } from '../../../components/layout';
import { useStack, type RouteProps, type Routes } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject, useProjectEditor } from '../../../context/workspace';
import { yearOf } from '../../../core/days';
import { extendedBy, seemAlike } from '../../../core/projects/periods';
import type { IndexSeries } from '../../../core/projects/project';
import {
  blankSeries,
  classesWithoutSeries,
  seriesIn,
  withSeries,
  withSeriesFor,
} from '../../../core/projects/seriesEdits';
import { readIndices } from '../../../documents/tables/indices/readIndices';
import { describeError } from '../../../locales/describeError';
import { counted } from '../../../locales/names';
import { presentMoment } from '../../../services/device';
import { classNames } from './describeSeries';
import { FoundSeriesPanel } from './FoundSeriesPanel';
import { HeldPointsChoice } from './HeldPointsChoice';
import { SeriesDetailsPanel } from './SeriesDetailsPanel';
import { SeriesEnding } from './SeriesEnding';

function Preview({
  reading,
  seriesId,
  classId,
}: Routes['SeriesPreview'] & { reading: ReturnType<typeof readIndices> }) {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const { edit } = useProjectEditor();
  const offerUndo = useUndoOffer();
  const [project] = useState(useOpenProject());
  const [found, setFound] = useState(reading.proposed);
  const [typed, setTyped] = useState<Partial<IndexSeries>>({});
  const [isForAll, setForAll] = useState(true);
  const [chosenToReplace, setReplaces] = useState<boolean>();
  const { leave, question } = useLeaveGuard(Object.keys(typed).length > 0, 'assetList');

  const held = seriesIn(project, seriesId) ?? blankSeries(seriesId);
  const extended = extendedBy(held.points, found.points);
  const replaces = !extended || (chosenToReplace ?? !seemAlike(held.points, found.points));
  // The name and source of figures that are replaced would be wrong for the new ones.
  const [leading, other] = replaces ? [found, held] : [held, found];
  const series: IndexSeries = {
    ...held,
    name: leading.name || other.name,
    source: leading.source || other.source,
    points: replaces ? found.points : extended,
    yearlyPercent: null,
    confirmedFor: null,
    ...typed,
  };
  const change = (changes: Partial<IndexSeries>) => setTyped({ ...typed, ...changes });
  const lacking = classesWithoutSeries(project).filter(({ id }) => id !== classId);

  function take() {
    if (!stack.isFocused()) return;
    const classIds = [...(classId ? [classId] : []), ...(isForAll ? lacking.map(({ id }) => id) : [])];
    offerUndo(t('indices.taken', counted(found.points.length, locale)), () =>
      edit((open) => withSeriesFor(withSeries(open, seriesId, series), classIds, seriesId)),
    );
    leave();
  }

  return (
    <Shell
      title={t('table.preview')}
      subtitle={project.title}
      bar={
        <View style={layouts.wrap}>
          <ActionButton filled icon="check" label={t('indices.take')} onPress={take} />
        </View>
      }
    >
      <Columns
        first={
          <>
            <FoundSeriesPanel all={reading.series} found={found} onChange={setFound} />
            {held.points.length > 0 && (
              <HeldPointsChoice canExtend={extended !== null} replaces={replaces} onChange={setReplaces} />
            )}
            <SeriesEnding series={series} valuationDate={project.valuationDate} onChange={change} />
          </>
        }
        second={
          <>
            {lacking.length > 0 && (
              <PlainCard>
                <FlagEntry
                  isQuestion={false}
                  label={t('indices.forAll')}
                  hint={classNames(lacking, locale)}
                  value={isForAll}
                  onChange={setForAll}
                />
              </PlainCard>
            )}
            <SeriesDetailsPanel project={project} details={series} onChange={change} />
          </>
        }
      />
      {question}
    </Shell>
  );
}

/** Shows the indices in a pasted or picked table, or why it has none. Nothing changes until one is used. */
export function SeriesPreviewScreen({ navigation, route }: RouteProps<'SeriesPreview'>) {
  const locale = useLocale();
  const { t } = locale;
  const [{ reading, error }] = useState(() => {
    try {
      return { reading: readIndices(route.params.grids, yearOf(presentMoment().today)) };
    } catch (thrown) {
      return { error: thrown };
    }
  });
  if (reading) return <Preview {...route.params} reading={reading} />;
  return (
    <Shell title={t('table.preview')} isFixed>
      <StateView
        title={t('indices.refused')}
        hint={describeError(error, locale)}
        action={{ label: t('indices.tryAnother'), onPress: navigation.goBack }}
      />
    </Shell>
  );
}
