import { isForeign } from '../exchangeRates';
import { choice, fieldsOf } from '../fields/field';
import { SHARED_FIELDS } from '../fields/shared';
import { input, rateFor, step } from '../formulas/expression';
import { times } from '../formulas/operators';
import { CURVES, NAMESAKES, type CurveId, type Depreciation } from './curves';
import { depreciating } from './depreciate';
import type { Method } from './method';

const V = input(SHARED_FIELDS.replacementValue);
const converted = step(
  'converted',
  'V',
  'money',
  times({ ...V, symbol: 'N' }, rateFor(SHARED_FIELDS.replacementCurrency)),
);

const versionFields = (method: string) =>
  fieldsOf(method, { formula: choice(['standard', 'published'], { usual: 'standard' }) });

type FieldsOfCurve<Id extends CurveId> = (typeof CURVES)[Id]['fields'];
type OwnFields<Id extends Depreciation> = Id extends keyof typeof NAMESAKES
  ? FieldsOfCurve<Id> & ReturnType<typeof versionFields> & FieldsOfCurve<(typeof NAMESAKES)[Id]>
  : FieldsOfCurve<Id>;

/** The new replacement value, depreciated along the curve that the method is named for, or its published namesake. */
export function depreciatedReplacement<Id extends Depreciation>(id: Id): Method<OwnFields<Id>> {
  const namesake = (NAMESAKES as Partial<Record<CurveId, CurveId>>)[id];
  const fields = {
    ...CURVES[id].fields,
    ...(namesake && { ...versionFields(id), ...CURVES[namesake].fields }),
  };
  return depreciating({
    group: 'depreciation',
    fields: fields as OwnFields<Id>,
    by: id,
    shapeIn: (valuation) => ({ isConverted: isForeign(valuation, valuation.replacementCurrency) }),
    newValue: ({ isConverted }) => (isConverted ? { ...converted, isLimited: true } : V),
  });
}
