import { citedLives } from '../../src/core/citedLives';
import { allAssets } from '../../src/core/projects/assetList';
import { breakdownOf } from '../../src/core/projects/breakdown';
import { previewWithoutClass, withClass, withoutClass } from '../../src/core/projects/classEdits';
import { commonestLack } from '../../src/core/projects/classMembers';
import { sharesLacking } from '../../src/core/projects/completion';
import { withChangedAssets } from '../../src/core/projects/edits';
import { withProjectCurrency } from '../../src/core/projects/ownCurrency';
import { classTotals, totalsOf } from '../../src/core/projects/totals';
import { machineShop } from '../support/cases';

const [machinery, imported, , office] = machineShop.classes;

describe('a class', () => {
  test('drops its citation with its life, and its params with its curve', () => {
    const cited = withClass(machineShop, imported.id, {
      usefulLifeYears: 12,
      usefulLifeSource: citedLives('', 'en')[0].source,
    });
    expect(cited.classes[1]).toMatchObject({
      usefulLifeSource: citedLives('', 'en')[0].source,
      depreciationParams: { formula: 'published' },
    });
    const changed = withClass(cited, imported.id, { usefulLifeYears: 13, depreciation: 'helio' });
    expect(changed.classes[1]).toMatchObject({ usefulLifeSource: '', depreciationParams: null });
  });

  test('leaves its assets in the project when it is deleted, as its preview says', () => {
    const { changes, totals } = previewWithoutClass(machineShop, office.id, null);
    const after = withoutClass(machineShop, office.id, null);
    expect(changes.map(({ figures: [{ before, after }] }) => [before, after])).toEqual([
      [17600, null],
      [2050, null],
      [1200, null],
    ]);
    expect(totals).toEqual(totalsOf(after));
    expect(totals).toMatchObject({ assets: 18, unvalued: 6, total: 2689650 - 20850 });
  });

  test('shows a merge that moves only liquidation values', () => {
    const twin = { ...office, id: 'twin', orderlyPercent: 50 };
    const project = { ...machineShop, classes: [...machineShop.classes, twin] };
    const { changes, totals } = previewWithoutClass(project, office.id, twin.id);
    expect(changes[0].figures).toEqual([{ key: 'orderlyValue', before: 13200, after: 8800 }]);
    expect(totals.total).toBe(2689650);
  });

  test('names what most of its unvalued assets lack', () => {
    const lifeless = withClass(machineShop, machinery.id, { usefulLifeYears: null });
    expect(commonestLack(lifeless, machinery.id).cause.field.key).toBe('usefulLifeYears');
    expect(commonestLack(lifeless, office.id)).toBeUndefined();
  });
});

describe('a change of currency', () => {
  const unrounded = { ...machineShop, roundingMode: 'none' };
  const rate = (currency, value) => ({ currency, rate: value, date: null, source: '' });

  test('keeps the figures where only the currency was wrong', () => {
    const changed = withProjectCurrency(machineShop, 'COP', 'new');
    expect(changed.exchangeRates).toEqual([]);
    expect(totalsOf({ ...changed, exchangeRates: [rate('USD', 17.65)] }).total).toBe(2689650);
  });

  test('values nothing in the old currency without a rate, and then converts the indexed cost', () => {
    const changed = withProjectCurrency(unrounded, 'EUR', 'old');
    expect(totalsOf(changed).valued).toBe(0);
    expect(changed.indexSeries.map(({ currency }) => currency)).toEqual(['MXN', 'USD', 'MXN']);
    const [{ totals }] = classTotals({
      ...changed,
      exchangeRates: [rate('MXN', 0.05), rate('USD', 17.65 * 0.05)],
    });
    expect(totals.total).toBeCloseTo(classTotals(unrounded)[0].totals.total * 0.05, 1);
  });

  test('never reads a book value in the old currency as the new', () => {
    const { id } = allAssets(machineShop.assets)[0];
    const booked = withChangedAssets(machineShop, [id], (asset) => ({ ...asset, bookValue: 500 }));
    const bookValue = (answer) => allAssets(withProjectCurrency(booked, 'USD', answer).assets)[0].bookValue;
    expect([bookValue('old'), bookValue('new')]).toEqual([null, 500]);
  });
});

test('the breakdown adds up to the total, and is kept while only texts change', () => {
  const { classes, places } = breakdownOf(machineShop);
  expect(classes.map(({ totals }) => totals.total)).toEqual([1315300, 967000, 386500, 20850]);
  expect(places.reduce((sum, { totals }) => sum + totals.total, 0)).toBe(2689650);
  expect(breakdownOf({ ...machineShop, client: 'Another' }).classes).toBe(classes);
  expect(breakdownOf(withClass(machineShop, office.id, { depreciation: null })).classes[3].totals.total).toBe(
    0,
  );
});

test('a liquidation percentage is lacking where only some lines have one, or the basis needs it', () => {
  const keys = (project) => sharesLacking(project).map(({ key }) => key);
  expect(keys(machineShop)).toEqual([]);
  expect(keys({ ...machineShop, forcedPercent: null })).toEqual(['forcedPercent']);
  const none = {
    ...machineShop,
    orderlyPercent: null,
    classes: machineShop.classes.map((one) => ({ ...one, orderlyPercent: null })),
  };
  expect(keys(none)).toEqual([]);
  expect(keys({ ...none, basisOfValue: 'orderlyLiquidation' })).toEqual(['orderlyPercent']);
});
