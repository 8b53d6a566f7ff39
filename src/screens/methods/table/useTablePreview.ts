import { useMemo, useState } from 'react';
import { useLocale } from '../../../context/settings';
import { checkComparableCount } from '../../../core/refusal';
import type { Valuation } from '../../../core/valuation';
import type { ColumnRole } from '../../../documents/tables/headings';
import { previewTable, type PreviewChoices, type TablePreview } from '../../../documents/tables/preview';
import { proposeLayout, proposeSheet } from '../../../documents/tables/proposeLayout';
import type { TableSheet } from '../../../documents/tables/table';

/** A refusal stands beside the preview, so that the user can settle it by changing a choice. */
function attempt(...inputs: Parameters<typeof previewTable>): { preview?: TablePreview; refusal?: unknown } {
  let preview: TablePreview | undefined;
  try {
    preview = previewTable(...inputs);
    checkComparableCount(preview.resultingCount);
    return { preview };
  } catch (refusal) {
    return { preview, refusal };
  }
}

export function useTablePreview(sheets: TableSheet[], valuation: Valuation) {
  const { decimalSep } = useLocale();
  const [sheet, setSheet] = useState(() => proposeSheet(sheets));
  const [layout, setLayout] = useState(() => proposeLayout(sheets[sheet]!, valuation.currency));
  const [choices, setChoices] = useState<PreviewChoices>({
    converts: null,
    leavesOutFlagged: false,
    replaces: false,
  });

  return {
    ...useMemo(
      () => attempt(layout, valuation, choices, decimalSep),
      [layout, valuation, choices, decimalSep],
    ),
    sheet,
    layout,
    choices,
    choose: (changes: Partial<PreviewChoices>) => setChoices({ ...choices, ...changes }),
    chooseColumn: (role: ColumnRole, index?: number) =>
      setLayout({ ...layout, columns: { ...layout.columns, [role]: index } }),
    chooseSheet(index: number) {
      setSheet(index);
      setLayout(proposeLayout(sheets[index]!, valuation.currency));
    },
  };
}

export type TablePreviewState = ReturnType<typeof useTablePreview>;
