import * as fc from 'fast-check';
import { appraise } from '../../src/core/appraise';
import { withParams } from '../../src/core/edits';
import { liquidationValue } from '../../src/core/liquidation';
import { lineOf } from '../../src/core/projects/assetLine';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { reconciliationOf } from '../../src/core/projects/reconciliation';
import { totalsOf } from '../../src/core/projects/totals';
import { roundAverage } from '../../src/core/rounding';
import { sumsOf } from '../../src/documents/tables/register/sums';
import { SEEDED } from '../support/arbitraries';
import { machineShop, pickup, pickupWith } from '../support/cases';

const welders = allAssets(machineShop.assets)[2];
const adopting = (asset, value) => ({ ...asset, adopted: { value, reason: 'Offer', calculatedValue: null } });
const adoptedLine = (value, quantity) => lineOf(machineShop, { ...adopting(welders, value), quantity }).value;
const typed = (digits, decimals) => Number(`${digits}e-${decimals}`);
/** The rule in whole numbers: to five decimals, and then to the cent. */
const roundedMillionths = (millionths) => typed(((millionths + 5n) / 10n + 500n) / 1000n, 2);

test.each([
  [123_456_789_012.37, 2.5, 308_641_972_530.93],
  [7_000_000_000_000.02, 0.75, 5_250_000_000_000.02],
  [9_999_999_999_999.99, 1, 9_999_999_999_999.99],
  [810_000_000_000.42, 12.345, 9_999_450_000_005.18],
  [1_000_004_995_000, 1e-9, 1000.01],
])('an adopted %d times %d units is %d', (value, quantity, line) => {
  expect(adoptedLine(value, quantity)).toBe(line);
});

test('half a cent typed after hundreds of billions rounds up', () => {
  expect(appraise(adopting(pickup, 300_000_000_000.035)).finalValue).toBe(300_000_000_000.04);
});

test('adopted lines and liquidation values are exact at every size', () => {
  const centsUpTo = (digits) =>
    fc.integer({ min: 1, max: digits }).chain((count) => fc.noBias(fc.bigInt(1n, BigInt('9'.repeat(count)))));
  fc.assert(
    fc.property(centsUpTo(14), fc.bigInt(1n, 40n), (cents, quarters) => {
      const line = adoptedLine(typed(cents, 2), typed(quarters * 25n, 2));
      expect(line).toBe(roundedMillionths(cents * quarters * 2500n));
    }),
    { ...SEEDED, numRuns: 2000 },
  );
  fc.assert(
    fc.property(centsUpTo(15), fc.bigInt(1n, 10_000n), (cents, basisPoints) => {
      const share = liquidationValue(typed(cents, 2), typed(basisPoints, 2), 'none');
      expect(share).toBe(roundedMillionths(cents * basisPoints));
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('a share that falls on half of the largest step rounds up', () => {
  expect(liquidationValue(900_005_000_000, 33.3, 'auto')).toBe(299_701_670_000);
});

describe('an average of billions on half a step', () => {
  // 70,000,000,000 × (1 − 0.15625) × (1 − 0.53) = 27,759,375,000, which is computed as 27,759,374,999.999992.
  const worn = pickupWith({
    status: 'draft',
    selectedMethods: ['helio'],
    replacementValue: 70e9,
    effectiveAgeYears: 5,
    salvagePercent: 0,
    asset: { usefulLifeYears: 20, condition: 4 },
  });

  test('rounds up, alone and as a line', () => {
    expect([appraise(worn).finalValue, lineOf(machineShop, worn).value]).toEqual([
      27_759_380_000, 27_759_380_000,
    ]);
    expect(appraise({ ...worn, status: 'complete', completedOn: '2026-11-03' }).finalValue).toBe(
      27_759_380_000,
    );
  });

  test('stays as 1.0.0 signed it', () => {
    expect(appraise({ ...worn, status: 'complete', completedOn: null }).finalValue).toBe(27_759_370_000);
  });

  test.each([
    [27_759_374_999.999, 27_759_370_000],
    [9_000_000_004_999.99, 9_000_000_000_000],
  ])('is told from %d', (average, value) => {
    expect(roundAverage(average, 'auto').value).toBe(value);
  });
});

test('a thousand lines of billions add up to the cent', () => {
  const [amount, total] = [4_321_987_654.37, 4_321_987_654_370];
  const line = {
    ...withParams(adopting(welders, amount), 'indexation', { historicalCost: amount }),
    quantity: 1,
  };
  const assets = Array.from({ length: 1000 }, (_, i) => ({ ...line, id: `line-${i}` }));
  const project = { ...machineShop, assets: assetListOf(assets) };
  expect(totalsOf(project).total).toBe(total);
  expect(reconciliationOf(project).steps[0].costs.get('MXN')).toBe(total);
  expect(sumsOf(assets.map(() => ({ values: { cost: [amount, null], bookValue: amount } })))).toEqual({
    units: 1000,
    costs: [{ currency: null, total }],
    bookValue: total,
  });
});
