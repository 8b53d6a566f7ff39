import { isCounted, lineOf } from '../../../core/projects/assetLine';
import { totalsOfAssets } from '../../../core/projects/totals';
import { sum } from '../../../core/statistics/summary';
import type { Valuation } from '../../../core/valuation';
import { allOf, onlyIf } from '../formulas';
import { formulaCell, headerCells, type GridCell } from '../grid';
import type { AssetsContext } from './assetRow';

/** The letters of a row of subtotals, whose name stands in A. */
export const SUBTOTALS = { assets: 'B', unvalued: 'C', total: 'E', orderlyTotal: 'F', forcedTotal: 'G' };

export const subtotalHeadings = (first: string, { project, locale: { t } }: AssetsContext): GridCell[] =>
  headerCells([
    first,
    t('projectWorkbook.assets'),
    t('projectWorkbook.unvalued'),
    ...[t('field.bookValue'), t('step.value'), t('field.orderlyPercent'), t('field.forcedPercent')].map(
      (heading) => `${heading} (${project.currency})`,
    ),
  ]);

/** The counts and sums of some assets, for a row of the Summary. `where` picks them out: a column, and what it holds. */
export function subtotalCells(
  members: readonly Valuation[],
  where: [key: string, criterion: string | number] | null,
  row: number,
  { project, assets }: AssetsContext,
): GridCell[] {
  const totals = totalsOfAssets(project, members);
  const picked = [...(where ? [where] : []), ['counted', 1] as const].map(
    ([key, criterion]) => `${assets.range(key)},${criterion}`,
  );
  const valued = `${picked},${assets.range('value')},">=0"`;
  const countOf = (key: string, least = '0') => `COUNTIFS(${valued},${assets.range(key)},">=${least}")`;
  const sumOf = (key: string) => `SUMIFS(${assets.range(key)},${valued})`;
  // The lines are whole cents, so this drops only what binary addition adds.
  const centsOf = (key: string) => `ROUND(${sumOf(key)},2)`;
  const [count, unvalued] = [SUBTOTALS.assets + row, SUBTOTALS.unvalued + row];
  const bookValues = members.flatMap((asset) =>
    typeof asset.bookValue === 'number' && isCounted(asset) && lineOf(project, asset).value !== null
      ? asset.bookValue
      : [],
  );
  return [
    formulaCell(`COUNTIFS(${picked})`, totals.valued + totals.unvalued, 'grouped'),
    formulaCell(`${count}-COUNTIFS(${valued})`, totals.unvalued, 'grouped'),
    formulaCell(
      onlyIf(`${countOf('bookValue', '-1E+99')}>0`, sumOf('bookValue')),
      bookValues.length > 0 && sum(bookValues),
      'money',
    ),
    formulaCell(centsOf('value'), totals.total, 'money', 'amount'),
    ...(['orderly', 'forced'] as const).map((kind) =>
      formulaCell(
        onlyIf(
          allOf(`${count}>${unvalued}`, `${countOf(`${kind}Value`)}=${count}-${unvalued}`),
          centsOf(`${kind}Value`),
        ),
        totals[`${kind}Total`],
        'money',
      ),
    ),
  ];
}
