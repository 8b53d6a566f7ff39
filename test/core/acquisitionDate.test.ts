import { appraise } from '../../src/core/appraise';
import { withAsset, withParams } from '../../src/core/edits';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { lineOf } from '../../src/core/projects/assetLine';
import { allAssets } from '../../src/core/projects/assetList';
import { remedyFor } from '../../src/core/projects/remedy';
import { describeReason } from '../../src/locales/describeReason';
import { english, machineShop, pickupAcquired, spanish } from '../support/cases';

const TOO_LATE = 'The acquisition date is after the valuation date';
const TOO_EARLY = 'The acquisition date is too early for the year made';
const outcomeOf = ({ value, reason }, locale = english) => value ?? describeReason(reason, locale);

describe('a single valuation', () => {
  const resultsFor = (date, boughtUsed) =>
    appraise(pickupAcquired(date, boughtUsed, { replacementValue: 100_000 })).results;

  test.each([
    ['2026-11-03', true, 100_000],
    ['2026-11-04', true, TOO_LATE],
    ['2035', null, TOO_LATE],
    ['2020-01-01', null, 66_250],
    ['2019-12-31', null, TOO_EARLY],
    ['2002', true, TOO_EARLY],
  ])('acquired %s, and bought used %s, has Indexation say: %s', (date, boughtUsed, outcome) => {
    expect(outcomeOf(resultsFor(date, boughtUsed).indexation)).toBe(outcome);
  });

  test('keeps each value that takes nothing from the date, as none of 1.0.0 did', () => {
    expect([resultsFor('2035', false).indexation.value, resultsFor('2035', true).ross.value]).toEqual([
      66_250, 66_250,
    ]);
  });

  test('names the date in Spanish', () => {
    expect(outcomeOf(resultsFor('2035', true).indexation, spanish)).toBe(
      'La fecha de adquisición es posterior a la del avalúo',
    );
  });
});

describe('an asset of a project dated 2026-11-03', () => {
  const [mill] = allAssets(machineShop.assets);
  const [machinery, , , office] = machineShop.classes;
  const bought = withParams(mill, 'indexation', { historicalCost: 1000, boughtUsed: false });
  const lineFor = (acquisitionDate, yearMade, own = {}) =>
    lineOf(machineShop, { ...withAsset(bought, { acquisitionDate, yearMade }), classId: office.id, ...own });

  test.each([
    ['2026', null, 1000],
    ['2026-11', null, 1000],
    ['2026-11-04', null, TOO_LATE],
    ['2062', 2020, TOO_LATE],
    ['2002', 2020, TOO_EARLY],
  ])('acquired %s and made in %s is indexed to: %s', (date, yearMade, outcome) => {
    expect(outcomeOf(lineFor(date, yearMade))).toBe(outcome);
  });

  test('takes the last point of its series only up to the valuation date', () => {
    const lines = ['2026-11-03', '2026-12'].map((date) => lineFor(date, 2026, { classId: machinery.id }));
    expect(lines.map((line) => outcomeOf(line))).toEqual([920, TOO_LATE]);
  });

  test('with a new value needs the date only to stand for its year made', () => {
    const [made, unknown] = [2026, null].map((year) => lineFor('2026-12', year, { replacementValue: 500 }));
    expect([outcomeOf(made), outcomeOf(unknown)]).toEqual([500, TOO_LATE]);
    expect(remedyFor(unknown, unknown.reason)).toMatchObject({
      at: 'asset',
      field: ASSET_FIELDS.acquisitionDate,
    });
  });
});
