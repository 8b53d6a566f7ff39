import type { DecimalSeparator } from '../../../core/settings';
import type { Valuation } from '../../../core/valuation';
import type { CellGrid } from '../grid/grid';
import type { ComparableChoices, ComparablesPreview } from './types';

export declare function previewComparables(
  grids: CellGrid[],
  valuation: Valuation,
  choices: ComparableChoices,
  decimalSep: DecimalSeparator,
): ComparablesPreview;
