import * as fc from 'fast-check';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { TEXT_FIELDS } from '../../src/core/fields/wording';
import { METHODS } from '../../src/core/methods';
import { VALUATION_FIELDS } from '../../src/core/valuation';

export const SEEDED = { seed: 20261103, numRuns: 200 };

export const AWKWARD_TEXTS = [
  '=1+1',
  '<script>alert(1)</script>',
  '007',
  '🚜 ñandú',
  'two\nlines',
  `O'Brien "&amp;" --`,
  '{{count}} $t(app.name) $&',
  '_x0041_',
];

/** A PNG of one pixel. */
export const LOGO =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const pick = (options) => fc.constantFrom(...options);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const text = fc.oneof(pick(['', ...AWKWARD_TEXTS]), fc.string({ unit: 'grapheme', maxLength: 12 }));
const instant = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = instant.map((iso) => iso.slice(0, 10));
const number = fc.oneof(
  fc.integer({ min: -5, max: 2030 }),
  fc.double({ min: -9e12, max: 9e12, noNaN: true }).map((value) => value || 0),
);
const figure = fc.oneof(
  { arbitrary: number, weight: 6 },
  fc.constant(null),
  pick(['1.500', 'abc', '007x', '12'.repeat(9)]).map((typed) => ({ typed })),
);
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const ANY_OF_KIND = {
  id: () => fc.uuid(),
  instant: () => instant,
  day: () => day,
  line: () => text,
  longText: () => text,
  flag: () => fc.boolean(),
  currency: () => pick(['MXN', 'US', '']),
  picture: () => fc.constant(LOGO),
  figure: () => figure,
  result: () => number,
  choice: ({ options }) => pick(options),
  choices: ({ options }) => fc.subarray([...options]),
  group: ({ fields }) => record(anyValues(fields)),
  rows: ({ fields }) =>
    fc.uniqueArray(record(anyValues(fields)), { maxLength: 7, selector: (row) => Object.values(row)[0] }),
};

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

const anyValues = (fields) =>
  mapValues(fields, (field) => {
    const any = ANY_OF_KIND[field.kind](field);
    return field.blank === null && field.kind !== 'figure' ? maybe(any) : any;
  });

/** Anything that the screens can leave behind in every declared field: blanks, figures out of range, unreadable text. */
export const anyDraft = record({
  ...anyValues(VALUATION_FIELDS),
  status: fc.constant('draft'),
  signer: fc.constant(null),
  projectId: fc.constant(null),
  asset: record(anyValues(ASSET_FIELDS)),
  params: record(mapValues(METHODS, ({ fields }) => record(anyValues(fields)))),
  photos: fc.constant([]),
});

/** A valuation with the same text in every text field. */
export const withTextEverywhere = (valuation, typed) => ({
  ...valuation,
  ...Object.fromEntries(
    [
      'title',
      'reportNumber',
      'client',
      'owner',
      'purpose',
      'assumptions',
      'inspectedBy',
      ...Object.keys(TEXT_FIELDS),
    ].map((name) => [name, typed]),
  ),
  adopted: { value: 400000, reason: typed, calculatedValue: null },
  asset: {
    ...valuation.asset,
    brand: typed,
    model: typed,
    serial: typed,
    location: typed,
    notes: typed,
    details: [{ id: 'detail', label: typed, value: typed }],
  },
  params: {
    ...valuation.params,
    regression: { ...valuation.params.regression, subjectExtraVar: 2, extraVarName: typed },
  },
  comparables: valuation.comparables.map((row, i) => ({ ...row, description: typed, extraVar: i % 3 })),
  costLines: valuation.costLines.map((line) => ({ ...line, label: typed })),
});

export { jpegLike } from '../../dev/samples/bytes';
