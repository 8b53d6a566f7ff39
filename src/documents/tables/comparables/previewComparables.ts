import { yearOf } from '../../../core/days';
import { isDistance } from '../../../core/distance';
import { withParams } from '../../../core/edits';
import { rateEntry, rateOf, withRate } from '../../../core/exchangeRates';
import { blankOf } from '../../../core/fields/field';
import { COMPARABLE_FIELDS } from '../../../core/fields/shared';
import { isReason } from '../../../core/reasons';
import type { DecimalSeparator } from '../../../core/settings';
import type { Valuation } from '../../../core/valuation';
import type { CellGrid } from '../grid/grid';
import { distinct } from '../lists';
import { suggestsMiles } from '../roles/readUsage';
import { flagRows } from './flags';
import { inUnit } from './inUnit';
import { readComparables } from './readComparables';
import type { ColumnRole, ComparableChoices, ComparablesPreview, ListedLine, ReadRow } from './types';

type ReadTable = ReturnType<typeof readComparables>;

const currenciesOf = (rows: ReadRow[]) => distinct(rows.flatMap(({ currency }) => currency ?? []));

/** Lists the rows whose currency has no rate yet. */
function awaitingRates(table: ReadTable, valuation: Valuation) {
  const currencies = currenciesOf(table.rows);
  const unrated = new Set<string | null>(currencies.filter((code) => isReason(rateOf(valuation, code))));
  const waiting = table.rows
    .filter(({ currency }) => unrated.has(currency))
    .map(({ line, cells, text }): ListedLine => ({
      line,
      cells,
      text,
      reason: 'noRate',
      canTakeBack: false,
      column: table.roles.price,
    }));
  return {
    ...table,
    rows: table.rows.filter(({ currency }) => !unrated.has(currency)),
    skipped: [...table.skipped, ...waiting].sort((a, b) => a.line - b.line),
    currencies,
  };
}

function previewOf(whole: ReadTable, valuation: Valuation, choices: ComparableChoices): ComparablesPreview {
  const { usageUnit } = valuation.asset;
  const rated = { ...valuation, exchangeRates: choices.rates ?? valuation.exchangeRates };
  const table = awaitingRates(whole, rated);
  const headingOf = (role: ColumnRole) =>
    table.columns.find(({ index }) => index === table.roles[role])?.heading;

  const statedUnit = table.rows.find(({ unit }) => unit && unit !== usageUnit)?.unit ?? null;
  const mayBeMiles =
    !statedUnit && !table.unit && usageUnit === 'km' && suggestsMiles(headingOf('usage') ?? '');
  const otherUnit = mayBeMiles ? 'miles' : statedUnit;
  const canConvert = isDistance(otherUnit) && isDistance(usageUnit);
  const converts = canConvert && (choices.converts ?? !mayBeMiles);

  const kept = choices.replaces ? [] : valuation.comparables;
  const read = converts ? inUnit(table.rows, usageUnit, mayBeMiles ? 'miles' : null) : table.rows;
  const flags = flagRows(read, { ...rated, comparables: kept });
  const rows = read.map((row, i) => ({
    ...row,
    flags: flags[i]!,
    isLeftOut: choices.leftOut?.[row.line] ?? (choices.leavesOutFlagged === true && flags[i]!.length > 0),
  }));
  const taken = rows.filter(({ isLeftOut }) => !isLeftOut);
  const extraName = headingOf('extraVar');

  return {
    ...table,
    rows,
    extraName,
    unit: converts ? usageUnit : (table.unit ?? usageUnit),
    mismatch: otherUnit && { unit: otherUnit, isCertain: !mayBeMiles, canConvert, converts },
    flaggedCount: flags.filter((own) => own.length > 0).length,
    takenCount: taken.length,
    resultingCount: kept.length + taken.length,
    atRates: (rates) => previewOf(whole, valuation, { ...choices, rates }),

    applyTo(open, newId) {
      const added = taken.map(
        ({ price, currency, ageYears, usage, extraVar, description, source, date }) => ({
          ...blankOf(COMPARABLE_FIELDS),
          id: newId(),
          price,
          currency,
          sold: choices.areSold ?? false,
          ageYears,
          usage,
          extraVar,
          description,
          source,
          date,
        }),
      );
      const exchangeRates = currenciesOf(taken).reduce(
        (rates, code) => withRate(rates, code, rateEntry(rated, code)),
        open.exchangeRates,
      );
      const filled = { ...open, exchangeRates, comparables: [...kept, ...added] };
      const keepsName = kept.length > 0 && open.params.regression.extraVarName !== '';
      return extraName && !keepsName ? withParams(filled, 'regression', { extraVarName: extraName }) : filled;
    },
  };
}

export function previewComparables(
  grids: CellGrid[],
  valuation: Valuation,
  choices: ComparableChoices,
  decimalSep: DecimalSeparator,
): ComparablesPreview {
  const { valuationDate, currency, asset } = valuation;
  const context = { valuationYear: yearOf(valuationDate), currency, unit: asset.usageUnit, decimalSep };
  return previewOf(
    readComparables(grids, context, { ...choices, takesOtherCurrencies: true }),
    valuation,
    choices,
  );
}
