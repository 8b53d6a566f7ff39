import { yearOf } from '../days';
import { LIMITS } from '../limits';
import { reason, type Reason } from '../reasons';
import {
  choice,
  day,
  fieldsOf,
  figure,
  id,
  line,
  longText,
  orNull,
  preset,
  rows,
  type Figure,
  type Values,
} from './field';
import { EARLIEST_YEAR } from './rules';

/** 1 New, 2 Good, 3 Fair, 4 Worn, 5 Poor. */
export const grade = (traits: { name?: string; label?: string; isRequired?: boolean }) =>
  choice([1, 2, 3, 4, 5], { ...traits, words: 'condition', isNumbered: true });

export const DETAIL_FIELDS = fieldsOf('details', {
  id: id(),
  label: line({ name: 'detailLabel' }),
  value: line({ name: 'detailValue' }),
});

function checkAcquisition(acquired: string, valuationDate: string, yearMade: Figure) {
  if (acquired > valuationDate) return 'afterValuation';
  // A model is on sale from the year before the one that it is named for.
  const isEarly = typeof yearMade === 'number' && yearOf(acquired) < yearMade - 1;
  return isEarly && yearMade <= yearOf(valuationDate) ? 'beforeMade' : null;
}

/** In the order of the documents' technical sheet. */
export const ASSET_FIELDS = fieldsOf('asset', {
  type: preset(['vehicle', 'machine', 'equipment'], { words: 'assetType' }),
  brand: line(),
  model: line(),
  serial: line(),
  details: rows(DETAIL_FIELDS, LIMITS.technicalDetails),
  location: line(),
  acquisitionDate: orNull(
    day({
      symbol: 'Y₀',
      isPartial: true,
      check: (acquired: string, { valuationDate, yearMade }) =>
        checkAcquisition(acquired, valuationDate, yearMade),
    }),
  ),
  yearMade: figure({
    unit: 'year',
    min: EARLIEST_YEAR,
    isRequired: true,
    check: (year: number, { valuationDate }) => (year > yearOf(valuationDate) ? 'outOfRange' : null),
  }),
  usefulLifeYears: figure({ unit: 'years', above: 0, symbol: 'T', isRequired: true }),
  usefulLifeSource: line(),
  usageValue: figure({ unit: 'usage', min: 0 }),
  usageUnit: preset(['km', 'miles', 'hours', 'cycles'], { words: 'unit' }),
  condition: grade({ isRequired: true }),
  notes: longText(),
});

export type Asset = Values<typeof ASSET_FIELDS>;
export type AssetType = Asset['type'];
export type UsageUnit = Asset['usageUnit'];
export type TechnicalDetail = Values<typeof DETAIL_FIELDS>;

/** Why nothing may be worked out from the acquisition date, if it is impossible. */
export function impossibleAcquisition(
  { acquisitionDate, yearMade }: Asset,
  valuationDate: string,
): Reason | null {
  const fault = acquisitionDate && checkAcquisition(acquisitionDate, valuationDate, yearMade);
  return fault ? reason(fault, { field: ASSET_FIELDS.acquisitionDate }) : null;
}
