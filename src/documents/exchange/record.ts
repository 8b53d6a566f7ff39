import { appraise } from '../../core/appraise';
import {
  choices,
  fieldsOf,
  flag,
  group,
  line,
  orNull,
  preset,
  result,
  rows,
  type Values,
} from '../../core/fields/field';
import { BLANK_PARAMS } from '../../core/lifecycle';
import { METHOD_IDS, type MethodId, type MethodParams } from '../../core/methods';
import { VALUATION_FIELDS, type Valuation } from '../../core/valuation';

const METHOD_INPUT_FIELDS = fieldsOf('methodInputs', {
  method: preset(METHOD_IDS),
  /** Only those that are set. Which they are depends on the method. */
  params: { ...group({}), blank: {} as object },
  result: result(),
  /** A reason's id. */
  resultError: orNull(line()),
});

const { override: _, ...KEPT_FIELDS } = VALUATION_FIELDS;

export const RECORD_FIELDS = fieldsOf('valuation', {
  ...KEPT_FIELDS,
  manualOverride: flag(),
  includedInAverage: choices(METHOD_IDS),
  recommendedAverage: result(),
  finalValue: result(),
  roundingStep: result(),
  headlineValue: result(),
  methodInputs: rows(METHOD_INPUT_FIELDS, METHOD_IDS.length),
});

/** A valuation as the database and the export file hold it: its inputs, with its results written beside them. */
export type ValuationRecord = Values<typeof RECORD_FIELDS> & Pick<Valuation, 'asset'>;

const KEPT_KEYS = Object.keys(KEPT_FIELDS) as (keyof Inputs)[];
type Inputs = Values<typeof KEPT_FIELDS>;

/** A new object with what a valuation and its record share. Without JIT, each copy of so many fields counts. */
function inputsOf(source: Inputs): Inputs {
  const inputs: Record<string, unknown> = {};
  for (const key of KEPT_KEYS) inputs[key] = source[key];
  return inputs as Inputs;
}

function withoutBlanks(method: MethodId, params: object): object {
  const blank: Record<string, unknown> = BLANK_PARAMS[method];
  const set: Record<string, unknown> = {};
  for (const name in params) {
    const value = params[name as never];
    if ((value ?? blank[name]) !== blank[name]) set[name] = value;
  }
  return set;
}

/** A project's asset has no results of its own to write: they change with its class. */
export function toRecord(valuation: Valuation): ValuationRecord {
  const { override, params, asset } = valuation;
  const appraisal = valuation.projectId ? null : appraise(valuation);
  return Object.assign(inputsOf(valuation), {
    asset,
    manualOverride: override !== null,
    includedInAverage:
      override ?? appraisal?.recommendation?.methods ?? RECORD_FIELDS.includedInAverage.blank,
    methodInputs: METHOD_IDS.filter((method) => appraisal || params[method] !== BLANK_PARAMS[method]).map(
      (method) => ({
        method,
        params: withoutBlanks(method, params[method]),
        result: appraisal?.results[method].value ?? null,
        resultError: appraisal?.results[method].reason?.id ?? null,
      }),
    ),
    recommendedAverage: appraisal?.recommendation?.average ?? null,
    finalValue: appraisal?.finalValue ?? null,
    headlineValue: appraisal?.headline ?? null,
    roundingStep: appraisal?.calculated?.step ?? null,
  });
}

/** Keeps the inputs alone: results are always calculated anew. */
export function fromRecord(record: ValuationRecord): Valuation {
  const { manualOverride, includedInAverage, methodInputs, asset } = record;
  const params: Record<MethodId, object> = { ...BLANK_PARAMS };
  for (const input of methodInputs) {
    const own = withoutBlanks(input.method, input.params);
    if (Object.keys(own).length > 0) params[input.method] = { ...params[input.method], ...own };
  }
  return Object.assign(inputsOf(record), {
    asset,
    override: manualOverride ? includedInAverage : null,
    params: params as MethodParams,
  });
}
