import { yearOf } from '../../../core/days';
import { isDistance } from '../../../core/distance';
import { withParams } from '../../../core/edits';
import { blankOf } from '../../../core/fields/field';
import { COMPARABLE_FIELDS } from '../../../core/fields/shared';
import type { DecimalSeparator } from '../../../core/settings';
import type { Valuation } from '../../../core/valuation';
import type { CellGrid } from '../grid/grid';
import { suggestsMiles } from '../roles/readUsage';
import { flagRows } from './flags';
import { inUnit } from './inUnit';
import { readComparables } from './readComparables';
import type { ColumnRole, ComparableChoices, ComparablesPreview } from './types';

export function previewComparables(
  grids: CellGrid[],
  valuation: Valuation,
  choices: ComparableChoices,
  decimalSep: DecimalSeparator,
): ComparablesPreview {
  const { valuationDate, currency, replacementValue, comparables } = valuation;
  const { usageUnit } = valuation.asset;
  const context = { valuationYear: yearOf(valuationDate), currency, unit: usageUnit, decimalSep };
  const table = readComparables(grids, context, choices);
  const headingOf = (role: ColumnRole) =>
    table.columns.find(({ index }) => index === table.roles[role])?.heading;

  const statedUnit = table.rows.find(({ unit }) => unit && unit !== usageUnit)?.unit ?? null;
  const mayBeMiles =
    !statedUnit && !table.unit && usageUnit === 'km' && suggestsMiles(headingOf('usage') ?? '');
  const otherUnit = mayBeMiles ? 'miles' : statedUnit;
  const canConvert = isDistance(otherUnit) && isDistance(usageUnit);
  const converts = canConvert && (choices.converts ?? !mayBeMiles);

  const kept = choices.replaces ? [] : comparables;
  const read = converts ? inUnit(table.rows, usageUnit, mayBeMiles ? 'miles' : null) : table.rows;
  const flags = flagRows(read, replacementValue, kept);
  const rows = read.map((row, i) => ({ ...row, flags: flags[i]! }));
  const taken = choices.leavesOutFlagged ? rows.filter((row) => row.flags.length === 0) : rows;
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

    applyTo(open, newId) {
      const added = taken.map(({ price, ageYears, usage, extraVar, description }) => ({
        ...blankOf(COMPARABLE_FIELDS),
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
