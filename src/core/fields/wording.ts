import { choice, fieldsOf, longText, orNull, type Values } from './field';

/** Null until edited, so that the standard text follows the language. */
const standardText = () => orNull(longText());

export const TEXT_FIELDS = fieldsOf('valuation', {
  scopeOfWork: standardText(),
  marketDefinition: standardText(),
  fairDefinition: standardText(),
  depreciatedReplacementCostDefinition: standardText(),
  orderlyLiquidationDefinition: standardText(),
  forcedLiquidationDefinition: standardText(),
  marketNotUsed: standardText(),
  costNotUsed: standardText(),
  incomeNotUsed: standardText(),
  certification: standardText(),
  disclaimer: standardText(),
});

/** What an appraiser can keep in Settings. A new record takes a copy, and owns it from then on. */
export const WORDING_FIELDS = fieldsOf('valuation', {
  /** How long a report holds from its date, as an ISO 8601 duration. */
  validity: choice(['P15D', 'P30D', 'P45D', 'P60D', 'P90D', 'P6M', 'P12M', 'P24M']),
  ...TEXT_FIELDS,
});

export type Texts = Values<typeof TEXT_FIELDS>;
export type TextKey = keyof Texts;
export type Wording = Values<typeof WORDING_FIELDS>;

export const wordingOf = (settings: Partial<Wording>) =>
  Object.fromEntries(Object.values(WORDING_FIELDS).map(({ key }) => [key, settings[key] ?? null])) as Wording;
