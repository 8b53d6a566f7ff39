import { mixed, object, string } from 'yup';
import { yearMadeRule } from './age';
import { FIGURE_RULES, faultOf, type FigureFault, type FigureField, type FigureRule } from './figures';
import type { Figure, Valuation } from './valuation';

/** What a schema reports in place of a sentence, so that the message can follow the language. */
export type FormFault = FigureFault | 'notCurrency';

const MISSING: FormFault = 'missing';
const NOT_CURRENCY: FormFault = 'notCurrency';

const figureWithin = (rule: FigureRule, isRequired: boolean) =>
  mixed<NonNullable<Figure>>()
    .nullable()
    .test((figure = null, { createError }) => {
      const fault = figure === null && !isRequired ? null : faultOf(figure, rule);
      return fault === null || createError({ message: fault });
    });

const required = (field: FigureField) => figureWithin(FIGURE_RULES[field], true);
const optional = (field: FigureField) => figureWithin(FIGURE_RULES[field], false);
const requiredText = string().trim().required(MISSING);
const requiredChoice = mixed().required(MISSING);

const currencySchema = string()
  .required(NOT_CURRENCY)
  .matches(/^[A-Z]{3}$/, NOT_CURRENCY);

export const assetSheetOf = ({ title, currency, valuationDate, asset }: Valuation) => ({
  title,
  currency,
  valuationDate,
  ...asset,
});

export const assetSheetSchema = object({
  title: requiredText,
  yearMade: mixed().when('valuationDate', ([date]: string[]) => figureWithin(yearMadeRule(date!), true)),
  usefulLifeYears: required('usefulLifeYears'),
  usageValue: optional('usageValue'),
  condition: requiredChoice,
  currency: currencySchema,
});

export const preferencesSchema = object({ currency: currencySchema });

export const depreciationSchema = object({
  replacementValue: required('replacementValue'),
  effectiveAgeYears: optional('effectiveAgeYears'),
  usefulLifeYears: required('usefulLifeYears'),
  salvagePercent: required('salvagePercent'),
});

export const interestSchema = object({ interestPercent: required('interestPercent') });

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
