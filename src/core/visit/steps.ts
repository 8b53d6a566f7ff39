import { withField } from '../edits';
import { ASSET_FIELDS } from '../fields/asset';
import type { Field } from '../fields/field';
import { valueIn } from '../fields/valueIn';
import { VALUATION_FIELDS, type Valuation } from '../valuation';
import { withFinding, type Finding } from './wholePlace';

export type Mark = Finding | { sighting: 'excluded'; reason: string };

export const withMark = (own: Valuation, mark: Mark, today: string): Valuation =>
  mark.sighting === 'excluded'
    ? { ...own, sighting: mark.sighting, exclusionReason: mark.reason }
    : withFinding(own, mark, today);

const { notes, usageValue, usageUnit, serial, location, condition } = ASSET_FIELDS;
const { sighting, inspectionDate, exclusionReason, photos } = VALUATION_FIELDS;

/** What can be typed about an asset while standing before it. */
export const NOTED_FIELDS = { notes, usageValue, usageUnit, serial, location };

const WALKED: Field[] = [
  ...Object.values(NOTED_FIELDS),
  condition,
  sighting,
  inspectionDate,
  exclusionReason,
  photos,
];

/** One thing done to an asset on the walk. */
export interface Step {
  before: Valuation;
  after: Valuation;
}

const fieldsSetBy = ({ before, after }: Step) =>
  WALKED.filter((field) => valueIn(before, field) !== valueIn(after, field));

/** A step can be taken back for as long as the asset holds what it set. */
export const canUndo = (own: Valuation | undefined, step: Step): boolean =>
  own !== undefined && fieldsSetBy(step).every((field) => valueIn(own, field) === valueIn(step.after, field));

/** Puts back what the step set, and nothing else. */
export const withoutStep = (own: Valuation, step: Step): Valuation =>
  fieldsSetBy(step).reduce((undone, field) => withField(undone, field, valueIn(step.before, field)), own);
