import { FIGURE_RULES, faultOf, type FigureFault, type FigureField } from './figures';
import type { Figure } from './valuation';

type InputField = FigureField | 'condition' | 'depreciation' | 'maintenance' | 'workload' | 'adoptedReason';

interface FieldReason {
  id: FigureFault;
  field: InputField;
  /** The comparable or cost line, counted from 1. */
  row?: number;
}

/** Why there is no value. `describeReason` turns one into a sentence; the database stores its id. */
export type Reason =
  | FieldReason
  | { id: 'tooFewComparables'; needed: number }
  | {
      id:
        | 'collinear'
        | 'negativePrediction'
        | 'noCostLines'
        | 'zeroCost'
        | 'resultTooLarge'
        | 'noMethodSelected'
        | 'noMethodValue'
        | 'emptyOverride';
    };

/** The figure as a number within its field's range, or the reason why it is not one. */
export function usable(figure: Figure, field: FigureField, rule = FIGURE_RULES[field]): number | FieldReason {
  const fault = faultOf(figure, rule);
  return fault ? { id: fault, field } : (figure as number);
}

export const isReason = <T>(outcome: T | Reason): outcome is Reason =>
  typeof outcome === 'object' && outcome !== null && 'id' in outcome;
