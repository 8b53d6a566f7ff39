import { isForeign, rateEntry, rateOf } from '../../core/exchangeRates';
import { RATE_FIELDS } from '../../core/fields/shared';
import { labelOf } from '../../locales/describeField';
import type { DocumentSubject } from '../facts';
import { enteredCell } from './fieldCells';
import { orDash, within } from './formulas';
import { formulaCell, Grid, headerCells, spanningCell, textCell } from './grid';

const SPARE_ROWS = 3;

/** A row for each currency that has a rate or lacks one, under the valuation's own. */
export function ratesSheet(
  { valuation, locale }: Pick<DocumentSubject, 'valuation' | 'locale'>,
  taken: Set<string>,
) {
  const { t } = locale;
  const { currency: own, exchangeRates, comparables, costLines, params, replacementCurrency } = valuation;
  const { currency, rate, date, source } = RATE_FIELDS;
  const named = [...exchangeRates, ...comparables, ...costLines, params.indexation].map(
    (one) => one.currency,
  );
  const foreign = [...new Set([...named, replacementCurrency])].filter((code) => isForeign(valuation, code));

  const grid = new Grid(t('workbook.rates'), [16, 22, 18, 16, 58]);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(t('workbook.ratesLegend', { currency: own }), 'quiet'));
  grid.frozenRows = grid.add(
    ...headerCells([
      labelOf(currency, locale),
      labelOf(rate, locale),
      t('workbook.used'),
      labelOf(date, locale),
    ]),
    textCell(labelOf(source, locale), 'header'),
  );
  const first = grid.add(textCell(own), textCell(''), { value: 1, format: 'figure', look: 'plain' });
  for (const code of [...foreign, ...Array<null>(SPARE_ROWS).fill(null)]) {
    const entry = rateEntry({ exchangeRates: code === null ? [] : exchangeRates }, code ?? '');
    const used = `IF(TRIM(A${grid.next})="","",${within(rate, `B${grid.next}`)})`;
    grid.add(
      enteredCell(currency, entry.currency),
      enteredCell(rate, entry.rate),
      formulaCell(used, code ? rateOf(valuation, code) : ''),
      enteredCell(date, entry.date),
      enteredCell(source, entry.source),
    );
  }
  const cells = `A${first}:C${grid.next - 1}`;

  let table: string | undefined;
  /** The rate of the currency whose code is in a cell. The table gets its name when first asked for one. */
  function rateIn(cell: string): string {
    table ??= grid.name(taken, grid.title, cells);
    return `IF(TRIM(${cell})="",1,${orDash(`VLOOKUP(TRIM(${cell}),${table},3,FALSE)`)})`;
  }
  return { grid, rateIn };
}
