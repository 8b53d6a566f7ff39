import { Notice } from '../../../components/feedback/Notice';
import { FlagEntry } from '../../../components/fields/FlagEntry';
import { useLocale } from '../../../context/settings';
import { isOutOfDate, pointsUpTo } from '../../../core/projects/indexSeries';
import type { IndexSeries } from '../../../core/projects/project';

interface SeriesEndingProps {
  series: IndexSeries;
  valuationDate: string;
  onChange(changes: Pick<IndexSeries, 'confirmedFor'>): void;
}

/** Says when a series starts after the valuation date, or ends over twelve months before it: that can be confirmed. */
export function SeriesEnding({ series, valuationDate, onChange }: SeriesEndingProps) {
  const { t, longDate } = useLocale();
  const last = pointsUpTo(series, valuationDate).pop();
  if (!last) return series.points.length > 0 && <Notice text={t('indices.startsLate')} />;
  return (
    isOutOfDate({ ...series, points: [last], confirmedFor: null }, valuationDate) && (
      <Notice text={t('indices.endsEarly', { period: longDate(last.period) })}>
        <FlagEntry
          isQuestion={false}
          label={t('indices.confirm')}
          value={series.confirmedFor === valuationDate}
          onChange={(isConfirmed) => onChange({ confirmedFor: isConfirmed ? valuationDate : null })}
        />
      </Notice>
    )
  );
}
