import { appraise } from '../../src/core/appraise';
import { withAsset, withParams } from '../../src/core/edits';
import type { Asset } from '../../src/core/fields/asset';
import { blankOf } from '../../src/core/fields/field';
import { COMPARABLE_FIELDS, COST_LINE_FIELDS } from '../../src/core/fields/shared';
import { asComplete, blankValuation, canComplete } from '../../src/core/lifecycle';
import { METHOD_IDS } from '../../src/core/methods';
import type { Appraiser } from '../../src/core/settings';
import type { Valuation } from '../../src/core/valuation';

// Every name and figure here is invented.

export const SAMPLE_APPRAISER: Appraiser = {
  appraiserName: 'Elena Robles',
  appraiserTitle: 'Mechanical engineer',
  firm: 'Robles Valuaciones',
  licenceNumber: '0048213',
  address: 'Av. del Ejemplo 120, Querétaro',
  phone: '442 555 0142',
  email: 'elena@robles.example',
  website: '',
  logo: null,
};

/** Numbers from 0 to 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const FLEET: (Partial<Asset> & { newValue: number; yearlyUse: number })[] = [
  {
    type: 'vehicle',
    brand: 'Toyota',
    model: 'Hilux SR',
    location: 'Querétaro',
    newValue: 620_000,
    yearlyUse: 17_000,
  },
  {
    type: 'machine',
    brand: 'John Deere',
    model: '310L backhoe',
    location: 'León',
    newValue: 2_150_000,
    yearlyUse: 900,
  },
  {
    type: 'machine',
    brand: 'Haas',
    model: 'ST-20 lathe',
    location: 'Monterrey',
    newValue: 1_480_000,
    yearlyUse: 2_200,
  },
  {
    type: 'equipment',
    brand: 'Hyster',
    model: 'H50 forklift',
    location: 'Mérida',
    newValue: 540_000,
    yearlyUse: 1_400,
  },
  {
    type: 'equipment',
    brand: 'Cummins',
    model: '150 kW generator',
    location: 'Puebla',
    newValue: 890_000,
    yearlyUse: 400,
  },
];

/** A valuation by seven methods, different for each seed. */
export function sampleValuation(seed: number, { comparables = 9, photos = 0 } = {}): Valuation {
  const random = seededRandom(seed);
  const id = `sample-${seed}`;
  const { newValue, yearlyUse, ...asset } = FLEET[seed % FLEET.length]!;
  const today = new Date(Date.UTC(2026, 10, 3 - ((seed * 5) % 300))).toISOString().slice(0, 10);
  const age = 5 + ((seed + 2) % 4);
  const about = (value: number, spread: number, step: number) =>
    Math.round((value * (1 + spread * (2 * random() - 1))) / step) * step;

  let valuation = blankValuation(
    id,
    { today, instant: `${today}T15:00:00.000Z` },
    { currency: 'MXN', roundingMode: 'auto' },
  );
  valuation = withAsset(withAsset(valuation, { type: asset.type }), {
    ...asset,
    serial: `DEMO${String(seed + 1).padStart(9, '0')}`,
    yearMade: 2026 - age,
    usageValue: about(age * yearlyUse, 0.1, 100),
    usefulLifeYears: 15,
    condition: 2,
  });
  valuation = withParams(valuation, 'directCost', { depreciation: 'helio' });
  valuation = withParams(valuation, 'indexation', {
    historicalCost: about(newValue * 0.7, 0.03, 1000),
    acquisitionIndex: 103.3,
    currentIndex: 141.7,
    depreciation: 'helio',
  });
  valuation = {
    ...valuation,
    replacementValue: newValue,
    selectedMethods: METHOD_IDS.filter((method) => method !== 'comparison'),
    costLines: [
      {
        ...blankOf(COST_LINE_FIELDS),
        id: `${id}-asset`,
        label: 'List price',
        amount: Math.round(newValue * 0.95),
      },
      {
        ...blankOf(COST_LINE_FIELDS),
        id: `${id}-freight`,
        label: 'Freight',
        amount: about(newValue * 0.03, 0.2, 500),
      },
    ],
    comparables: Array.from({ length: comparables }, (_, i) => {
      const ageYears = 3 + (i % 8);
      const usage = about(ageYears * yearlyUse, 0.35, 10);
      const price = about(newValue * (0.92 - 0.03 * ageYears - (0.012 * usage) / yearlyUse), 0.03, 500);
      return { ...blankOf(COMPARABLE_FIELDS), id: `${id}-${i}`, price, ageYears, usage };
    }),
    photos: Array.from({ length: photos }, (_, i) => ({
      id: `${id}-photo-${i}`,
      localUri: `photos/${id}-${i}.jpg`,
      caption: '',
    })),
  };
  valuation = { ...valuation, keptValue: appraise(valuation).finalValue };
  return canComplete(valuation, today) ? asComplete(valuation, SAMPLE_APPRAISER, today) : valuation;
}

/** The pickup with everything that a signed report can carry. */
export function signedValuation(size: { comparables: number; photos: number }): Valuation {
  const valuation = sampleValuation(0, size);
  const captions = ['Left side', 'Cab', 'Right side', 'Load bed'];
  return {
    ...withAsset(valuation, {
      acquisitionDate: '2019-06-14',
      notes: 'Double cab, diesel. New tyres. Service book complete.',
      details: [
        { id: 'plate', label: 'Plate', value: 'DEMO-482' },
        { id: 'fuel', label: 'Fuel', value: 'Diesel' },
      ],
    }),
    reportNumber: '2026-0147',
    client: 'Arrendadora del Bajío',
    owner: 'Transportes La Cañada',
    purpose: 'Loan collateral',
    basisOfValue: 'market',
    inspection: 'inspected',
    inspectionDate: '2026-11-02',
    inspectedBy: SAMPLE_APPRAISER.appraiserName,
    validity: 'P6M',
    assumptions: 'The vehicle was inspected at rest and on a short drive. Its title is taken to be clear.',
    photos: valuation.photos.map((photo, i) => ({ ...photo, caption: captions[i % captions.length]! })),
  };
}

/** A small library to try the app with: one valuation ready to sign, and one still a draft. */
export const demoValuations = (photos: number): Valuation[] => [
  signedValuation({ comparables: 8, photos }),
  { ...sampleValuation(2), status: 'draft', selectedMethods: [] },
  ...[1, 3, 4].map((seed) => sampleValuation(seed)),
];
