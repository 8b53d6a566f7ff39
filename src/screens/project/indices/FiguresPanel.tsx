import { useState } from 'react';
import { View } from 'react-native';
import { useUndoOffer } from '../../../components/feedback/toasts';
import { Segments } from '../../../components/fields/choices';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { ActionButton, layouts, Panel } from '../../../components/layout';
import { TableSourceDialog } from '../../../components/tables/TableSourceDialog';
import { useLocale } from '../../../context/settings';
import { SERIES_FIELDS } from '../../../core/projects/project';
import type { CellGrid } from '../../../documents/tables/grid/grid';
import { useProjectFields } from '../useProjectFields';
import { PointList } from './PointList';
import type { SeriesState } from './useSeries';

const { yearlyPercent } = SERIES_FIELDS;
const KINDS = ['points', 'percentage'] as const;

/** A series' points, from a file, a paste or the keyboard, or else its yearly percentage. */
export function FiguresPanel({
  project,
  series,
  change,
  onRead,
}: SeriesState & { onRead(grids: CellGrid[]): void }) {
  const { t } = useLocale();
  const offerUndo = useUndoOffer();
  const form = useProjectFields(project, { yearlyPercent }, series, change);
  const held = series.points.length > 0 ? 'points' : series.yearlyPercent !== null && 'percentage';
  const [kind, setKind] = useState<(typeof KINDS)[number]>('points');
  if (held && held !== kind) setKind(held);
  const [isPicking, setPicking] = useState(false);

  return (
    <Panel icon="chart-line" title={t('indices.figures')}>
      <Segments
        label={t('indices.kind')}
        options={KINDS}
        value={kind}
        nameOf={(option) => t(`indices.kinds.${option}`)}
        onChange={(chosen) => {
          if (held && held !== chosen)
            offerUndo(t('indices.cleared'), () => change({ points: [], yearlyPercent: null }));
          setKind(chosen);
        }}
      />
      {kind === 'percentage' ? (
        <FieldEntry {...form.wire(yearlyPercent)} hint={t('indices.percentHint')} />
      ) : (
        <>
          <View style={layouts.wrap}>
            <ActionButton
              icon="file-table-outline"
              label={t('table.open')}
              onPress={() => setPicking(true)}
            />
          </View>
          <PointList
            points={series.points}
            valuationDate={project.valuationDate}
            onChange={(points) => change({ points })}
          />
        </>
      )}
      {isPicking && (
        <TableSourceDialog
          title={t('indices.bringIn')}
          text={t('indices.bringInHint')}
          onRead={onRead}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Panel>
  );
}
