import * as v from 'valibot';
import {
  ASSET_TYPES,
  BASES_OF_VALUE,
  CAIRES_SCORES,
  CONDITIONS,
  DEPRECIATIONS,
  FORMULA_CHOICES,
  HEIDECKE_STATES,
  METHODS,
  OBSOLESCENCE_FACTORS,
  ROUNDING_MODES,
  USAGE_UNITS,
  VALUATION_STATUSES,
  type MethodId,
} from '../../core/choices';
import { LIMITS } from '../../core/limits';

const textUpTo = (length: number) => v.pipe(v.string(), v.maxLength(length));
const line = textUpTo(LIMITS.lineLength);
const longText = textUpTo(LIMITS.longTextLength);
const laterLine = v.nullish(line, '');
const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,63}$/));

const isInstant = (text: string) => !Number.isNaN(Date.parse(text));
const instant = v.pipe(v.string(), v.maxLength(40), v.regex(/^\d{4}-\d\d-\d\dT/), v.check(isInstant));
/** Engines roll 30 February over into March, so a day must come back as itself. */
const isRealDay = (text: string) => isInstant(text) && new Date(text).toISOString().slice(0, 10) === text;
const day = v.pipe(v.string(), v.check(isRealDay));

const figure = v.nullable(
  v.union([
    v.pipe(v.number(), v.ltValue(LIMITS.amount as number), v.gtValue(-LIMITS.amount)),
    v.object({ typed: textUpTo(LIMITS.figureLength) }),
  ]),
);
const laterFigure = v.optional(figure, null);
const result = v.nullish(v.number(), null);
const choice = <const Options extends v.PicklistOptions>(options: Options) =>
  v.nullish(v.picklist(options), null);

const hasNoRepeats = (keys: unknown[]) => new Set(keys).size === keys.length;
const methods = v.pipe(
  v.array(v.picklist(METHODS)),
  v.check((list) => hasNoRepeats(list)),
);

const rows = <Row extends v.GenericSchema<unknown, { id: string }>>(limit: number, row: Row) =>
  v.pipe(
    v.array(row),
    v.maxLength(limit),
    v.check((list) => hasNoRepeats(list.map((item) => item.id))),
  );

const methodInput = <Method extends MethodId>(method: Method, params: v.ObjectEntries) =>
  v.object({
    method: v.literal(method),
    params: v.nullish(v.object(params), {}),
    result,
    resultError: v.nullish(v.string(), null),
  });

const formula = choice(FORMULA_CHOICES);
const depreciation = choice(DEPRECIATIONS);

const methodInputs = v.pipe(
  v.array(
    v.variant('method', [
      methodInput('regression', {
        subjectAgeYears: laterFigure,
        subjectUsage: laterFigure,
        subjectExtraVar: laterFigure,
        extraVarName: laterLine,
      }),
      methodInput('mex', { formula, obsolescence: choice(OBSOLESCENCE_FACTORS) }),
      methodInput('ross', { formula, heideckeState: choice(HEIDECKE_STATES) }),
      methodInput('mars', { formula, interestPercent: laterFigure }),
      methodInput('helio', { formula, maintenance: choice(CAIRES_SCORES), workload: choice(CAIRES_SCORES) }),
      methodInput('directCost', { depreciation }),
      methodInput('indexation', {
        historicalCost: laterFigure,
        acquisitionIndex: laterFigure,
        currentIndex: laterFigure,
        depreciation,
      }),
    ]),
  ),
  v.check((list) => hasNoRepeats(list.map((input) => input.method))),
);

/** Types, enums, ids and limits. Ranges are not checked: a draft may hold a figure that is out of range. */
export const valuationRecordSchema = v.object({
  id,
  title: line,
  createdAt: instant,
  updatedAt: instant,
  status: v.picklist(VALUATION_STATUSES),
  wasComplete: v.nullish(v.boolean(), false),
  signer: v.nullish(
    v.object({ appraiserName: line, appraiserTitle: line, firm: line, licenceNumber: line }),
    null,
  ),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{0,3}$/)),
  disclaimer: v.nullable(longText),
  valuationDate: day,
  roundingMode: v.picklist(ROUNDING_MODES),
  replacementValue: figure,
  salvagePercent: figure,
  effectiveAgeYears: figure,
  selectedMethods: methods,
  manualOverride: v.boolean(),
  includedInAverage: methods,
  adopted: v.nullish(v.object({ value: figure, reason: longText, calculatedValue: result }), null),
  reportNumber: laterLine,
  client: laterLine,
  owner: laterLine,
  purpose: laterLine,
  basisOfValue: choice(BASES_OF_VALUE),
  inspectionDate: v.nullish(day, null),
  assumptions: v.nullish(longText, ''),
  asset: v.object({
    type: v.picklist(ASSET_TYPES),
    brand: line,
    model: line,
    serial: line,
    yearMade: figure,
    acquisitionDate: v.nullable(day),
    usageValue: figure,
    usageUnit: v.picklist(USAGE_UNITS),
    usefulLifeYears: figure,
    condition: v.nullable(v.picklist(CONDITIONS)),
    location: line,
    notes: longText,
    details: v.nullish(rows(LIMITS.technicalDetails, v.object({ id, label: line, value: line })), []),
  }),
  comparables: rows(
    LIMITS.comparables,
    v.object({
      id,
      price: figure,
      ageYears: figure,
      usage: figure,
      extraVar: laterFigure,
      description: laterLine,
    }),
  ),
  costLines: rows(LIMITS.costLines, v.object({ id, label: line, amount: figure })),
  photos: rows(LIMITS.photos, v.object({ id, caption: line, order: v.pipe(v.number(), v.integer()) })),
  methodInputs,
  recommendedAverage: result,
  finalValue: result,
  roundingStep: result,
});

export const photoRecordSchema = v.object({ id, base64: textUpTo(LIMITS.exportLineBytes - 100) });
