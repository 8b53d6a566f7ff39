import { mixed, object, string, type AnyObjectSchema, type ValidationError } from 'yup';
import { yearMadeRule, yearOf } from './age';
import { isIsoCurrency } from './currencies';
import { FIGURE_RULES, faultOf, type FigureFault, type FigureField, type FigureRule } from './figures';
import type { Figure, Valuation } from './valuation';

/** What a schema reports in place of a sentence, so that the message can follow the language. */
export type FormFault = FigureFault | 'notCurrency' | 'beforeMade' | 'afterValuation' | 'afterToday';

const MISSING: FormFault = 'missing';
const NOT_CURRENCY: FormFault = 'notCurrency';

const figureWithin = (rule: FigureRule, isRequired: boolean) =>
  mixed<NonNullable<Figure>>()
    .nullable()
    .test((figure = null, { createError }) => {
      const fault = figure === null && !isRequired ? null : faultOf(figure, rule);
      return fault === null || createError({ message: fault });
    });

/** A day that may be left out. Days are YYYY-MM-DD, so they compare as text. */
const optionalDay = <Form>(faultIn: (day: string, form: Form) => FormFault | null) =>
  string()
    .nullable()
    .test((day, { parent, createError }) => {
      const fault = day ? faultIn(day, parent as Form) : null;
      return fault === null || createError({ message: fault });
    });

const required = (field: FigureField) => figureWithin(FIGURE_RULES[field], true);
const optional = (field: FigureField) => figureWithin(FIGURE_RULES[field], false);
const requiredText = string().trim().required(MISSING);
const requiredChoice = mixed().required(MISSING);

const threeLetters = string()
  .required(NOT_CURRENCY)
  .matches(/^[A-Z]{3}$/, NOT_CURRENCY);
const isoCurrency = threeLetters.test('iso', NOT_CURRENCY, isIsoCurrency);

export const assetSheetOf = ({ title, currency, valuationDate, asset }: Valuation) => ({
  title,
  currency,
  valuationDate,
  ...asset,
});

/** A model is on sale from the year before the one that it is named for. */
const acquisitionDay = optionalDay((day, { yearMade, valuationDate }: ReturnType<typeof assetSheetOf>) => {
  if (day > valuationDate) return 'afterValuation';
  if (faultOf(yearMade, yearMadeRule(valuationDate))) return null;
  return yearOf(day) < (yearMade as number) - 1 ? 'beforeMade' : null;
});

/** The asset sheet as it is checked at entry, in the order of its screen. */
export const assetEntrySchema = object({
  title: requiredText,
  yearMade: mixed().when('valuationDate', ([date]: string[]) => figureWithin(yearMadeRule(date!), true)),
  usefulLifeYears: required('usefulLifeYears'),
  usageValue: optional('usageValue'),
  acquisitionDate: acquisitionDay,
  condition: requiredChoice,
  currency: isoCurrency,
});

/** What every release has asked of a complete valuation's sheet, so that a stored one keeps its status. */
export const assetSheetSchema = assetEntrySchema.omit(['acquisitionDate']).shape({ currency: threeLetters });

export const engagementSchema = (today: string) =>
  object({ inspectionDate: optionalDay((day) => (day > today ? 'afterToday' : null)) });

/** The fields that a schema refuses, in the order in which it declares them. */
export function refusedFields(schema: AnyObjectSchema, values: object): string[] {
  try {
    schema.validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    const paths = (error as ValidationError).inner.map(({ path }) => path);
    return Object.keys(schema.fields).filter((field) => paths.includes(field));
  }
}

/** The fields to put right before a draft can be completed, in the order of the screens. */
export const fieldsToCorrect = (valuation: Valuation, today: string): string[] => [
  ...refusedFields(assetEntrySchema, assetSheetOf(valuation)),
  ...refusedFields(engagementSchema(today), valuation),
];

export const settingsSchema = object({ currency: isoCurrency });

export const depreciationSchema = object({
  replacementValue: required('replacementValue'),
  effectiveAgeYears: optional('effectiveAgeYears'),
  usefulLifeYears: required('usefulLifeYears'),
  condition: requiredChoice,
  salvagePercent: required('salvagePercent'),
});

export const depreciationChoiceSchema = object({ depreciation: requiredChoice });

export const formulaSchema = object({
  interestPercent: required('interestPercent'),
  maintenance: requiredChoice,
  workload: requiredChoice,
});

export const indexationSchema = object({
  historicalCost: required('historicalCost'),
  acquisitionIndex: required('acquisitionIndex'),
  currentIndex: required('currentIndex'),
});

export const subjectSchema = object({
  subjectAgeYears: optional('subjectAgeYears'),
  subjectUsage: optional('subjectUsage'),
  subjectExtraVar: optional('subjectExtraVar'),
});

export const comparableSchema = object({
  price: required('price'),
  ageYears: required('ageYears'),
  usage: required('usage'),
  extraVar: optional('extraVar'),
});

export const costLineSchema = object({ amount: required('amount') });

export const adoptionSchema = object({ adoptedValue: required('adoptedValue'), adoptedReason: requiredText });

export const remainingLifeSchema = object({ remainingLifeYears: required('remainingLifeYears') });
