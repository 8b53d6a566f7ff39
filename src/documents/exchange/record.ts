import { appraise } from '../../core/appraise';
import { METHODS, type MethodId } from '../../core/choices';
import { BLANK_PARAMS } from '../../core/lifecycle';
import type { MethodParams, Valuation } from '../../core/valuation';

export interface MethodInput {
  method: MethodId;
  /** Only those that are set. */
  params: object;
  result: number | null;
  /** A reason's id. */
  resultError: string | null;
}

/** A valuation as the database and the export file hold it: its inputs, with its results written beside them. */
export interface ValuationRecord extends Omit<Valuation, 'override' | 'params'> {
  manualOverride: boolean;
  includedInAverage: MethodId[];
  methodInputs: MethodInput[];
  recommendedAverage: number | null;
  finalValue: number | null;
  roundingStep: number | null;
}

function withoutBlanks(method: MethodId, params: object): object {
  const blank: Record<string, unknown> = BLANK_PARAMS[method];
  return Object.fromEntries(
    Object.entries(params).filter(([name, value]) => (value ?? blank[name]) !== blank[name]),
  );
}

export function toRecord(valuation: Valuation): ValuationRecord {
  const { override, params, ...inputs } = valuation;
  const { results, recommendation, calculated, finalValue } = appraise(valuation);
  return {
    ...inputs,
    manualOverride: override !== null,
    includedInAverage: override ?? recommendation?.methods ?? [],
    methodInputs: METHODS.map((method) => ({
      method,
      params: withoutBlanks(method, params[method]),
      result: results[method].value,
      resultError: results[method].reason?.id ?? null,
    })),
    recommendedAverage: recommendation?.average ?? null,
    finalValue,
    roundingStep: calculated?.step ?? null,
  };
}

/** Keeps the inputs alone: results are always calculated anew. */
export function fromRecord(record: ValuationRecord): Valuation {
  const {
    manualOverride,
    includedInAverage,
    methodInputs,
    recommendedAverage,
    finalValue,
    roundingStep,
    ...inputs
  } = record;
  const params: Record<MethodId, object> = { ...BLANK_PARAMS };
  for (const input of methodInputs) {
    params[input.method] = { ...params[input.method], ...withoutBlanks(input.method, input.params) };
  }
  return {
    ...inputs,
    wasComplete: inputs.wasComplete || inputs.status === 'complete',
    override: manualOverride ? includedInAverage : null,
    params: params as MethodParams,
  };
}
