import { yearOf } from '../../core/days';
import { isDistance } from '../../core/distance';
import { withParams } from '../../core/edits';
import type { DecimalSeparator } from '../../core/settings';
import { fitLine } from '../../core/text';
import type { Valuation } from '../../core/valuation';
import { flagRows } from './flags';
import { suggestsMiles } from './headings';
import type { TableLayout } from './proposeLayout';
import { readRows } from './readRows';
import { inUnit } from './units';

export interface PreviewChoices {
  /** Null until the user chooses: then a stated unit is converted, and one that is only suggested is not. */
  converts: boolean | null;
  leavesOutFlagged: boolean;
  replaces: boolean;
}

/** What a table would do to a valuation, for the user to see before anything changes. */
export function previewTable(
  layout: TableLayout,
  valuation: Valuation,
  choices: PreviewChoices,
  decimalSep: DecimalSeparator,
) {
  const { valuationDate, currency, replacementValue, comparables } = valuation;
  const { usageUnit } = valuation.asset;
  const table = readRows(layout, { valuationYear: yearOf(valuationDate), currency, decimalSep });

  const statedUnit = table.rows.find(({ unit }) => unit && unit !== usageUnit)?.unit ?? null;
  const mayBeMiles =
    !statedUnit && !table.unit && usageUnit === 'km' && suggestsMiles(layout.headings[layout.columns.usage!]);
  const otherUnit = mayBeMiles ? 'miles' : statedUnit;
  const canConvert = isDistance(otherUnit) && isDistance(usageUnit);
  const converts = canConvert && (choices.converts ?? !mayBeMiles);

  const kept = choices.replaces ? [] : comparables;
  const read = converts ? inUnit(table.rows, usageUnit, mayBeMiles ? 'miles' : null) : table.rows;
  const flags = flagRows(read, replacementValue, kept);
  const rows = read.map((row, i) => ({ ...row, flags: flags[i]! }));
  const taken = choices.leavesOutFlagged ? rows.filter((row) => row.flags.length === 0) : rows;
  const extraName =
    layout.columns.extraVar === undefined
      ? undefined
      : fitLine(String(layout.headings[layout.columns.extraVar] ?? ''));

  return {
    rows,
    skipped: table.skipped,
    hasYears: table.hasYears,
    extraName,
    /** The unit of the usage as shown. */
    unit: converts ? usageUnit : (table.unit ?? usageUnit),
    mismatch: otherUnit && { unit: otherUnit, isCertain: !mayBeMiles, canConvert, converts },
    isGarbled: rows.some(({ description }) => description.includes('\uFFFD')),
    flaggedCount: flags.filter((own) => own.length > 0).length,
    takenCount: taken.length,
    resultingCount: kept.length + taken.length,

    applyTo(open: Valuation, newId: () => string): Valuation {
      const added = taken.map(({ price, ageYears, usage, extraVar, description }) => ({
        id: newId(),
        price,
        ageYears,
        usage,
        extraVar,
        description,
      }));
      const filled = { ...open, comparables: [...kept, ...added] };
      const keepsName = kept.length > 0 && open.params.regression.extraVarName !== '';
      return extraName && !keepsName ? withParams(filled, 'regression', { extraVarName: extraName }) : filled;
    },
  };
}

export type TablePreview = ReturnType<typeof previewTable>;
