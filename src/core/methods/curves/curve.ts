import type { Condition, Depreciation } from '../../choices';
import type { Reason } from '../../reasons';
import { step, term, type Formula, type Term, type WorkedStep } from '../../steps';
import type { MethodParams } from '../../valuation';

export type CurveId = Depreciation | 'rossHeidecke' | 'mexicano' | 'marstonAgg' | 'caires';

interface CurveInputs {
  /** Age, useful life, and their ratio capped at 1. */
  e: Term;
  T: Term;
  x: Term;
  condition: Condition | null;
  params: MethodParams;
}

/** The steps that lead to the depreciation factor, which is the last one's result. */
export type Curve = (inputs: CurveInputs) => WorkedStep[] | Reason;

export const factorStep = (f: number, from: Formula): WorkedStep =>
  step('factor', term('f', f, 'factor'), from);

export const NEEDS_CONDITION: Reason = { id: 'missing', field: 'condition' };
