import { useMemo, useState } from 'react';
import { useTableChoices } from '../../../components/tables/useTableChoices';
import type { Routes } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { checkComparableCount } from '../../../core/refusal';
import type { Valuation } from '../../../core/valuation';
import { previewComparables } from '../../../documents/tables/comparables/previewComparables';
import type { ComparableChoices } from '../../../documents/tables/comparables/types';

/** A refusal stands beside the preview, so that the user can settle it by changing a choice. */
function refusalOf(resultingCount: number): unknown {
  try {
    return checkComparableCount(resultingCount);
  } catch (refusal) {
    return refusal;
  }
}

export function useTablePreview({ grids, needsUsage }: Routes['TablePreview'], valuation: Valuation) {
  const { decimalSep } = useLocale();
  const [rates, setRates] = useState(valuation.exchangeRates);
  const state = useTableChoices((choices: ComparableChoices) =>
    previewComparables(grids, valuation, { ...choices, needsUsage, rates }, decimalSep),
  );
  const reading = useMemo(() => state.reading.atRates(rates), [state.reading, rates]);
  return {
    ...state,
    reading,
    hasWork: state.hasWork || rates !== valuation.exchangeRates,
    refusal: refusalOf(reading.resultingCount),
    rates,
    setRates,
  };
}

export type TablePreviewState = ReturnType<typeof useTablePreview>;
