import type { Asset } from './fields/asset';
import {
  choice,
  choices,
  currency,
  day,
  fieldsOf,
  figure,
  flag,
  group,
  id,
  instant,
  line,
  longText,
  orNull,
  preset,
  result,
  rows,
  type Values,
} from './fields/field';
import { MEMBERSHIP_FIELDS } from './fields/membership';
import { SHARED_FIELDS } from './fields/shared';
import { TEXT_FIELDS, WORDING_FIELDS } from './fields/wording';
import { LIMITS } from './limits';
import { METHOD_IDS, type MethodId, type MethodParams } from './methods';
import { APPRAISER_FIELDS, SETTINGS_FIELDS } from './settings';

/** What a signed report needs, and a class exercise does not. */
export const ENGAGEMENT_FIELDS = fieldsOf('valuation', {
  reportNumber: line(),
  client: line(),
  owner: line(),
  purpose: line(),
  basisOfValue: choice(
    ['market', 'fair', 'depreciatedReplacementCost', 'orderlyLiquidation', 'forcedLiquidation'],
    { words: 'basis' },
  ),
  inspectionDate: orNull(
    day({ check: (inspected: string, { today }) => (inspected > today ? 'afterToday' : null) }),
  ),
  assumptions: longText(),
  inspection: choice(['inspected', 'notInspected']),
  /** A name, so that it stays true whoever comes to sign. */
  inspectedBy: line(),
  /** Null for the day of completion. */
  reportDate: orNull(day()),
  validity: WORDING_FIELDS.validity,
});

/** All that a signed report holds besides its figures. Any record that is reported on spreads these in. */
export const REPORT_FIELDS = {
  ...fieldsOf('valuation', {
    status: preset(['draft', 'complete']),
    /** Once it has been complete, only Save, PDF or Excel completes it again. */
    wasComplete: flag(),
    /** Who signs a complete report. Null in a draft, and until somebody is named. */
    signer: group(APPRAISER_FIELDS),
    /** The day it was completed with its statements in view. Null in a draft, and in what 1.0.0 completed. */
    completedOn: orNull(day()),
  }),
  ...ENGAGEMENT_FIELDS,
  ...TEXT_FIELDS,
};

export type Report = Values<typeof REPORT_FIELDS>;

/** The appraiser's own conclusion, in place of the calculated one. */
export const ADOPTION_FIELDS = fieldsOf('adopted', {
  value: figure({ name: 'adoptedValue', unit: 'money', min: 0, isRequired: true }),
  reason: longText({ name: 'adoptedReason', isRequired: true }),
  /** The calculated final value when the figure was adopted, to tell when inputs have moved it since. */
  calculatedValue: result(),
});

const weight = (method: string) => figure({ name: `${method}Weight`, label: 'weight', above: 0 });

/** A method without one weighs 1. */
export const WEIGHT_FIELDS = fieldsOf(
  'weights',
  Object.fromEntries(METHOD_IDS.map((method) => [method, weight(method)])) as Record<
    MethodId,
    ReturnType<typeof weight>
  >,
);

/** A photo's order is its place in the valuation's list. */
export const PHOTO_FIELDS = fieldsOf('photos', {
  id: id(),
  /** Relative to the document folder, whose own path changes when iOS updates the app. */
  localUri: line(),
  caption: line(),
});

export const VALUATION_FIELDS = {
  ...fieldsOf('valuation', {
    id: id(),
    title: line({ isRequired: true }),
    createdAt: instant(),
    updatedAt: instant(),
    currency: currency({ isRequired: true }),
    roundingMode: SETTINGS_FIELDS.roundingMode,
    selectedMethods: choices(METHOD_IDS),
    /** The methods averaged by hand, or null to follow the recommendation. */
    override: orNull(choices(METHOD_IDS)),
    /** They count only in an override. */
    weights: group(WEIGHT_FIELDS),
    overrideReason: longText({ label: 'reason' }),
    /** The final value at which the appraiser was shown the other figure and kept the recommendation. */
    keptValue: result(),
    adopted: group(ADOPTION_FIELDS),
    orderlyPercent: figure({ unit: 'percent', above: 0, max: 100 }),
    forcedPercent: figure({ unit: 'percent', above: 0, max: 100 }),
    /** The answers that an upgrade gave on the appraiser's behalf, by their fields' keys. */
    unconfirmed: choices([
      'boughtUsed',
      'conditionFactor',
      'orderlyPercent',
      'forcedPercent',
      'keptValue',
    ] as const),
    photos: rows(PHOTO_FIELDS, LIMITS.photos),
  }),
  ...SHARED_FIELDS,
  ...MEMBERSHIP_FIELDS,
  ...REPORT_FIELDS,
};

/** Everything the appraiser entered. Results are never kept here: `appraise` derives them. */
export interface Valuation extends Values<typeof VALUATION_FIELDS> {
  asset: Asset;
  params: MethodParams;
}

export type AdoptedValue = Values<typeof ADOPTION_FIELDS>;
export type AssetPhoto = Values<typeof PHOTO_FIELDS>;
