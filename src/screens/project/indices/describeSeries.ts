import { gapsIn, oldestFirst } from '../../../core/projects/periods';
import type { AssetClass, IndexSeries } from '../../../core/projects/project';
import { className } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';

const MOST_LISTED = 5;

/** "A, B, C, D, E and 7 more". */
function listed<Item>(items: Item[], nameOf: (item: Item) => string, { t, print }: Locale): string {
  const list = items.slice(0, MOST_LISTED).map(nameOf).join(', ');
  const more = items.length - MOST_LISTED;
  return more > 0 ? t('indices.andMore', { list, total: print.money(more) }) : list;
}

const span = (from: string, to: string, { t, shortDate }: Locale) =>
  from === to ? shortDate(from) : t('indices.span', { from: shortDate(from), to: shortDate(to) });

export const classNames = (classes: AssetClass[], locale: Locale): string =>
  listed(classes, (one) => className(one, locale), locale);

/** Empty where there are none. */
export const describeGaps = (points: IndexSeries['points'], locale: Locale): string =>
  listed(gapsIn(points), ({ from, to }) => span(from, to, locale), locale);

/** "Jan 2008 to Sep 2026", or "4.5 % a year". */
export function describeFigures(
  { points, yearlyPercent }: Pick<IndexSeries, 'points'> & Partial<IndexSeries>,
  locale: Locale,
): string {
  const { t, print } = locale;
  const sorted = oldestFirst(points);
  if (sorted[0]) return span(sorted[0].period, sorted[sorted.length - 1]!.period, locale);
  return typeof yearlyPercent === 'number'
    ? t('indices.perYear', { percent: print.asRead(yearlyPercent) })
    : t('indices.noFigures');
}
