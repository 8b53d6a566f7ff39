import type { PreviewChoices } from '../../../components/tables/reading';
import { useTableChoices } from '../../../components/tables/useTableChoices';
import { useLocale } from '../../../context/settings';
import { checkComparableCount } from '../../../core/refusal';
import type { Valuation } from '../../../core/valuation';
import { previewComparables } from '../../../documents/tables/comparables/previewComparables';
import type { ComparableChoices, ComparablesPreview } from '../../../documents/tables/comparables/types';
import type { CellGrid } from '../../../documents/tables/grid/grid';

type Choices = ComparableChoices & PreviewChoices;

/** Narrows a preview that takes every row to the rows that the user wants. */
function leavingOut(whole: ComparablesPreview, { leftOut, leavesOutFlagged = false }: Choices) {
  const rows = whole.rows.map((row) => ({
    ...row,
    isLeftOut: leftOut?.[row.line] ?? (leavesOutFlagged && row.flags.length > 0),
  }));
  const keptCount = whole.resultingCount - rows.length;
  const takenCount = rows.filter(({ isLeftOut }) => !isLeftOut).length;
  return {
    ...whole,
    rows,
    takenCount,
    resultingCount: keptCount + takenCount,
    applyTo(open: Valuation, newId: () => string): Valuation {
      const filled = whole.applyTo(open, newId);
      return { ...filled, comparables: filled.comparables.filter((_, i) => !rows[i - keptCount]?.isLeftOut) };
    },
  };
}

/** A refusal stands beside the preview, so that the user can settle it by changing a choice. */
function refusalOf(resultingCount: number): unknown {
  try {
    return checkComparableCount(resultingCount);
  } catch (refusal) {
    return refusal;
  }
}

export function useTablePreview(grids: CellGrid[], valuation: Valuation) {
  const { decimalSep } = useLocale();
  const state = useTableChoices((choices: Partial<Choices>) =>
    leavingOut(
      previewComparables(grids, valuation, { ...choices, leavesOutFlagged: false }, decimalSep),
      choices,
    ),
  );
  return { ...state, refusal: refusalOf(state.reading.resultingCount) };
}

export type TablePreviewState = ReturnType<typeof useTablePreview>;
