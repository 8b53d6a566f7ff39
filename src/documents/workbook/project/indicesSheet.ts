import { yearOf } from '../../../core/days';
import { indexerOf, pointsUpTo } from '../../../core/projects/indexSeries';
import { SERIES_FIELDS, type IndexSeries } from '../../../core/projects/project';
import { isReason } from '../../../core/reasons';
import { onlyIf } from '../formulas';
import type { IndexFigures } from './indexFigures';
import { monthOf, type ProjectContext } from './projectInputs';
import { enteredColumn, numberColumn, Table, type TableColumn } from './table';

/** A row for each series, with its last period and current index. These are empty for a yearly percentage. */
export function indicesSheet(
  figures: IndexFigures,
  { project, locale, taken }: ProjectContext,
): Table<IndexSeries> {
  const { t } = locale;
  const { indexSeries, valuationDate } = project;
  const table = new Table(t('projectWorkbook.indices'), indexSeries.length, (i) => indexSeries[i]!, taken);
  const { cell } = table;

  const ofLastPoint =
    (read: (point: IndexSeries['points'][number]) => unknown): TableColumn<IndexSeries>['value'] =>
    (series) => {
      if (series.points.length === 0) return '';
      const last = pointsUpTo(series, valuationDate).pop();
      return last && !isReason(indexerOf(series, valuationDate)(last.period)) && read(last);
    };
  const withLastYear = (formula: string) =>
    `IF(ISNUMBER(${cell('lastYear')}),${formula},${cell('lastYear')})`;

  table.add(
    numberColumn(t('projectWorkbook.number'), (series) => indexSeries.indexOf(series) + 1),
    { key: 'name', heading: t('field.indexSeriesId'), format: 'text', width: 32, value: ({ name }) => name },
    { key: 'source', heading: t('field.source'), format: 'text', width: 36, value: ({ source }) => source },
    enteredColumn(SERIES_FIELDS.currency, ({ currency }) => currency ?? project.currency, locale),
    enteredColumn(SERIES_FIELDS.yearlyPercent, ({ yearlyPercent }) => yearlyPercent, locale),
    {
      key: 'lastYear',
      heading: t('projectWorkbook.lastYear'),
      formula: () =>
        `IF(${figures.hasPoints(cell('number'))},${onlyIf(figures.isSound(cell('number')), figures.lastYear(cell('number')))},"")`,
      value: ofLastPoint(({ period }) => yearOf(period)),
    },
    {
      key: 'lastMonth',
      heading: t('projectWorkbook.lastMonth'),
      formula: () => withLastYear(figures.ofYear('lastMonth', cell('number'), cell('lastYear'))),
      value: ofLastPoint(({ period }) => monthOf(period) ?? 0),
    },
    {
      key: 'current',
      heading: t('field.currentIndex'),
      look: 'strong',
      formula: () => withLastYear(figures.point(cell('number'), cell('lastYear'), cell('lastMonth'))),
      value: ofLastPoint(({ value }) => value),
    },
  );
  return table.finish(t('projectWorkbook.indicesLegend'), 'name');
}
