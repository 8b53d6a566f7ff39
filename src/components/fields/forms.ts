import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Field } from '../../core/fields/field';
import { MEMBERSHIP_FIELDS } from '../../core/fields/membership';
import { RATE_FIELDS } from '../../core/fields/shared';
import { METHODS } from '../../core/methods';
import { VALUATION_FIELDS } from '../../core/valuation';

// The forms whose fields can be asked for from another screen.

const { title, valuationDate, currency, replacementValue, effectiveAgeYears, salvagePercent } =
  VALUATION_FIELDS;
const { type, brand, model, serial, yearMade, usefulLifeYears, usefulLifeSource, usageValue, ...others } =
  ASSET_FIELDS;

export const ASSET_SHEET: Field[] = [
  type,
  brand,
  model,
  serial,
  title,
  yearMade,
  usefulLifeYears,
  usefulLifeSource,
  usageValue,
  ...Object.values(others),
  valuationDate,
  currency,
];

const { historicalCost, boughtUsed, conditionWhenBought } = METHODS.indexation.fields;
const { tag, quantity, classId, sighting, exclusionReason, inRegister, bookValue } = MEMBERSHIP_FIELDS;

/** A class can value an asset from either, so neither is required. */
export const COST_SOURCES = {
  historicalCost: { ...historicalCost, isRequired: false },
  replacementValue: { ...replacementValue, isRequired: false },
};

/** The sheet of a project's asset. */
export const MEMBER_SHEET: Field[] = [
  tag,
  quantity,
  classId,
  sighting,
  exclusionReason,
  inRegister,
  bookValue,
  COST_SOURCES.historicalCost,
  boughtUsed,
  conditionWhenBought,
  COST_SOURCES.replacementValue,
  ...ASSET_SHEET,
];

export const NEW_VALUE_SOURCES: Field[] = [
  VALUATION_FIELDS.replacementSource,
  VALUATION_FIELDS.replacementDate,
];

/** Typed once, and shared by every depreciating method. */
export const SHARED_INPUTS: Field[] = [
  replacementValue,
  ...NEW_VALUE_SOURCES,
  effectiveAgeYears,
  usefulLifeYears,
  usefulLifeSource,
  others.condition,
  salvagePercent,
];

/** Each currency's rate has a name of its own, so that a route can seek it. */
export const rateFormOf = (currency: string) => ({
  rate: { ...RATE_FIELDS.rate, name: `rateOf${currency}` },
  source: RATE_FIELDS.source,
  date: RATE_FIELDS.date,
});
