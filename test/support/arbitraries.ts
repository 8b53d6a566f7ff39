import * as fc from 'fast-check';
import * as choices from '../../src/core/choices';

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
const rows = (fields) =>
  fc.uniqueArray(record({ id: fc.uuid(), ...fields }), { maxLength: 7, selector: ({ id }) => id });
const methods = fc.subarray([...choices.METHODS]);
const formula = pick(choices.FORMULA_CHOICES);
const depreciation = maybe(pick(choices.DEPRECIATIONS));
const score = maybe(pick(choices.CAIRES_SCORES));

/** Anything that the screens can leave behind: blanks, figures out of range, unreadable text. */
export const anyDraft = record({
  id: fc.uuid(),
  title: text,
  createdAt: instant,
  updatedAt: instant,
  status: fc.constant('draft'),
  wasComplete: fc.boolean(),
  signer: fc.constant(null),
  currency: pick(['MXN', 'US', '']),
  disclaimer: maybe(text),
  valuationDate: day,
  roundingMode: pick(choices.ROUNDING_MODES),
  replacementValue: figure,
  salvagePercent: figure,
  effectiveAgeYears: figure,
  selectedMethods: methods,
  override: maybe(methods),
  adopted: maybe(record({ value: figure, reason: text, calculatedValue: maybe(number) })),
  reportNumber: text,
  client: text,
  owner: text,
  purpose: text,
  basisOfValue: maybe(pick(choices.BASES_OF_VALUE)),
  inspectionDate: maybe(day),
  assumptions: text,
  asset: record({
    type: pick(choices.ASSET_TYPES),
    brand: text,
    model: text,
    serial: text,
    yearMade: figure,
    acquisitionDate: maybe(day),
    usageValue: figure,
    usageUnit: pick(choices.USAGE_UNITS),
    usefulLifeYears: figure,
    condition: maybe(pick(choices.CONDITIONS)),
    location: text,
    notes: text,
    details: rows({ label: text, value: text }),
  }),
  params: record({
    regression: record({
      subjectAgeYears: figure,
      subjectUsage: figure,
      subjectExtraVar: figure,
      extraVarName: text,
    }),
    mex: record({ formula, obsolescence: maybe(pick(choices.OBSOLESCENCE_FACTORS)) }),
    ross: record({ formula, heideckeState: maybe(pick(choices.HEIDECKE_STATES)) }),
    mars: record({ formula, interestPercent: figure }),
    helio: record({ formula, maintenance: score, workload: score }),
    directCost: record({ depreciation }),
    indexation: record({
      historicalCost: figure,
      acquisitionIndex: figure,
      currentIndex: figure,
      depreciation,
    }),
  }),
  comparables: rows({ price: figure, ageYears: figure, usage: figure, extraVar: figure, description: text }),
  costLines: rows({ label: text, amount: figure }),
  photos: fc.constant([]),
});

/** A valuation with the same text in every text field. */
export const withTextEverywhere = (valuation, typed) => ({
  ...valuation,
  ...Object.fromEntries(
    ['title', 'disclaimer', 'reportNumber', 'client', 'owner', 'purpose', 'assumptions'].map((name) => [
      name,
      typed,
    ]),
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
