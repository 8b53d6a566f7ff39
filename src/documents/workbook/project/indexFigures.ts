import { yearOf } from '../../../core/days';
import type { Figure } from '../../../core/fields/field';
import { checkFigure, EARLIEST_YEAR } from '../../../core/fields/rules';
import { lineOf } from '../../../core/projects/assetLine';
import { allAssets } from '../../../core/projects/assetList';
import { SERIES_FIELDS, type IndexSeries, type Project } from '../../../core/projects/project';
import { mean } from '../../../core/statistics/summary';
import { allOf, inRange, onlyIf } from '../formulas';
import { monthOf, type ProjectContext } from './projectInputs';
import { enteredColumn, numberColumn, Table } from './table';

const VALUE_FIELD = SERIES_FIELDS.points.fields.value;
/** A year's cells: its own figure at 0, and then its months. */
const SLOTS = Array.from({ length: 13 }, (_, slot) => slot);
const KEYS_IN_A_SERIES = 10_000;
/** Stands for what a point lacks, which an empty cell would pass off as a gap. */
const LACKING = '?';

interface YearRow {
  number: number;
  /** Text for a point that has no cell of its own, and so spoils its series. */
  year: number | string;
  figures: Figure[];
}

/** The earliest year in which an asset was acquired before its series starts. */
function yearsAwaited(project: Project): Map<IndexSeries | undefined, number> {
  const years = new Map<IndexSeries | undefined, number>();
  for (const own of allAssets(project.assets)) {
    const { terms, reason } = lineOf(project, own);
    if (reason?.id !== 'beforeSeries') continue;
    const year = Math.max(EARLIEST_YEAR, yearOf(String(own.asset.acquisitionDate ?? own.asset.yearMade)));
    years.set(terms.series, Math.min(year, years.get(terms.series) ?? year));
  }
  return years;
}

/** Every year from a series' first to the valuation's has a row, so that what it lacks can be filled in. */
function yearRowsOf(project: Project): YearRow[] {
  const awaited = yearsAwaited(project);
  const valuationYear = yearOf(project.valuationDate);
  return project.indexSeries.flatMap((series, i) => {
    if (series.points.length === 0) return [];
    const rowOf = (year: YearRow['year']): YearRow => ({
      number: i + 1,
      year,
      figures: SLOTS.map(() => null),
    });
    const years = new Map<number, YearRow>();
    const strays: YearRow[] = [];
    for (const { period, value } of series.points) {
      const [year, slot] = [yearOf(period), monthOf(period) ?? 0];
      let row = years.get(year) ?? rowOf(year);
      if (/^\d{4}(-\d\d)?$/.test(period) && row.figures[slot] === null) years.set(year, row);
      else if (period > project.valuationDate) continue;
      else strays.push((row = rowOf(`${period} ${LACKING}`)));
      row.figures[slot] = value ?? { typed: LACKING };
    }
    const first = Math.min(awaited.get(series) ?? valuationYear, ...years.keys());
    const length = Math.max(valuationYear, ...years.keys()) - first + 1;
    return [...Array.from({ length }, (_, j) => years.get(first + j) ?? rowOf(first + j)), ...strays];
  });
}

/** The points of every series, a year to a row as statistics offices print them, with what counts of each year. */
export function indexFiguresSheet({ project, locale, inputs, taken }: ProjectContext) {
  const { t } = locale;
  const rows = yearRowsOf(project);
  const table = new Table(t('projectWorkbook.figures'), rows.length, (i) => rows[i]!, taken);
  const { cell } = table;
  const headings = [t('projectWorkbook.wholeYear'), ...t('projectWorkbook.months').split(' ')];
  const [valuationYear, valuationMonth] = [yearOf(project.valuationDate), monthOf(project.valuationDate)!];

  const monthsOf = ({ year }: YearRow) =>
    typeof year === 'string' || year < valuationYear ? 12 : year === valuationYear ? valuationMonth : 0;
  const slotsOf = (row: YearRow) =>
    SLOTS.filter((slot) => row.figures[slot] !== null && (slot || 1) <= monthsOf(row));
  const cells = () => `${cell('slot0')}:${cell('slot12')}`;
  const slots = () => `(COLUMN(${cells()})-COLUMN(${cell('slot0')}))`;
  const isDue = () => `(${slots()}<=${cell('months')})*(${cell('months')}>0)`;
  const isCounted = () => `(${cells()}<>"")*${isDue()}`;

  table.add(
    numberColumn(t('projectWorkbook.seriesNumber'), ({ number }) => number),
    {
      key: 'name',
      heading: t('field.indexSeriesId'),
      format: 'text',
      width: 32,
      value: ({ number }) => project.indexSeries[number - 1]!.name,
    },
    { key: 'year', heading: t('projectWorkbook.year'), look: 'strong', width: 10, value: ({ year }) => year },
    ...SLOTS.map((slot) => ({
      ...enteredColumn(VALUE_FIELD, ({ figures }: YearRow) => figures[slot], locale),
      key: `slot${slot}`,
      heading: headings[slot]!,
      width: 12,
    })),
    {
      key: 'mean',
      heading: t('workbook.mean'),
      format: 'factor',
      formula: () =>
        onlyIf(
          allOf(`${cell('count')}>0`, `${cell('faults')}=0`),
          `SUMPRODUCT(${cells()},${isDue()})/${cell('count')}`,
        ),
      value: (row, beside) =>
        beside('faults') === 0 && mean(slotsOf(row).map((slot) => row.figures[slot] as number)),
    },
    {
      key: 'months',
      heading: t('projectWorkbook.monthsDue'),
      opens: t('projectWorkbook.working'),
      look: 'quiet',
      formula: () =>
        `IF(N(${cell('year')})<${inputs.year},12,IF(${cell('year')}=${inputs.year},${inputs.month},0))`,
      value: monthsOf,
    },
    {
      key: 'count',
      heading: t('projectWorkbook.figureCount'),
      look: 'quiet',
      formula: () => `SUMPRODUCT(${isCounted()})`,
      value: (row) => slotsOf(row).length,
    },
    {
      key: 'faults',
      heading: t('projectWorkbook.faults'),
      look: 'quiet',
      formula() {
        const isGood = [`ISNUMBER(${cells()})`, ...inRange(VALUE_FIELD, cells())].map((test) => `(${test})`);
        return `${cell('count')}-COUNT(${cell('year')})*SUMPRODUCT(${isGood.join('*')}*${isDue()})`;
      },
      value: (row) =>
        slotsOf(row).filter(
          (slot) => typeof row.year === 'string' || checkFigure(row.figures[slot]!, VALUE_FIELD),
        ).length,
    },
    {
      key: 'lastMonth',
      heading: t('projectWorkbook.lastMonth'),
      look: 'quiet',
      formula: () => `SUMPRODUCT(MAX(${isCounted()}*${slots()}))`,
      value: (row) => slotsOf(row).pop() ?? 0,
    },
    {
      key: 'key',
      heading: t('projectWorkbook.key'),
      look: 'quiet',
      formula: () => `${cell('number')}*${KEYS_IN_A_SERIES}+N(${cell('year')})`,
      value: ({ number, year }) => number * KEYS_IN_A_SERIES + (Number(year) || 0),
    },
  );
  table.finish(t('projectWorkbook.figuresLegend'), 'year', 'mean');

  const positionOf = (series: string, year: string) =>
    `MATCH(${series}*${KEYS_IN_A_SERIES}+${year},${table.range('key')},0)`;
  const isOf = (series: string) => `(${table.range('number')}=${series})`;
  const isInUse = (series: string) => `${isOf(series)}*(${table.range('count')}>0)`;
  const sumOf = (key: string, series: string) =>
    `SUMIF(${table.range('number')},${series},${table.range(key)})`;

  /** Formulas about the series whose number is given. One about a year that has no row is an error. */
  return {
    table,
    hasPoints: (series: string) => `SUMPRODUCT(${isOf(series)}*(${table.range('slot0', 'slot12')}<>""))>0`,
    /** It has figures, all of them usable, and either all by year or all by month. */
    isSound(series: string) {
      const [count, yearly] = [
        sumOf('count', series),
        `SUMPRODUCT(${isInUse(series)}*(${table.range('slot0')}<>""))`,
      ];
      return allOf(`${count}>0`, `${sumOf('faults', series)}=0`, `OR(${yearly}=0,${yearly}=${count})`);
    },
    lastYear: (series: string) =>
      `MOD(SUMPRODUCT(MAX(${isInUse(series)}*${table.range('key')})),${KEYS_IN_A_SERIES})`,
    ofYear: (key: 'mean' | 'lastMonth', series: string, year: string) =>
      table.at(key, positionOf(series, year)),
    /** Month 0 is the year's own figure. */
    point: (series: string, year: string, month: string) =>
      `INDEX(${table.range('slot0', 'slot12')},${positionOf(series, year)},${month}+1)`,
  };
}

export type IndexFigures = ReturnType<typeof indexFiguresSheet>;
