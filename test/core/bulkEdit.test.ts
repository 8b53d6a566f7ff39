import { appraise } from '../../src/core/appraise';
import { lineOf } from '../../src/core/projects/assetLine';
import { allAssets, changesSince } from '../../src/core/projects/assetList';
import { acquiredTooEarly, NO_BULK_EDIT, resetsFor, withBulkEdit } from '../../src/core/projects/bulkEdit';
import { previewMove, withMovedIn } from '../../src/core/projects/moveIn';
import { FIELDS, machineShop, pickup, pickupWith } from '../support/cases';

const tagged = (tag, project = machineShop) => allAssets(project.assets).find((own) => own.tag === tag);
const edited = (tags, changes, project = machineShop) =>
  withBulkEdit(
    project,
    tags.map((tag) => tagged(tag).id),
    { ...NO_BULK_EDIT, ...changes },
  );
const valueOf = (tag, project) => lineOf(project, tagged(tag, project)).value;

describe('an edit of many assets', () => {
  test('sets what was entered on those chosen, and copies in nothing that they inherit', () => {
    const project = edited(['O-01', 'O-03'], { location: ' Bay 2 ', condition: 4 });
    expect(changesSince(machineShop.assets, project.assets).changed).toEqual(
      ['O-01', 'O-03'].map((tag) => ({
        ...tagged(tag),
        asset: { ...tagged(tag).asset, location: 'Bay 2', condition: 4 },
      })),
    );
  });

  test('gives a new value its own currency and source, never those of the figure that it replaces', () => {
    // 24 chairs, four years into eight, with 5 % salvage: 24 × 0.525 of a new one.
    const inDollars = edited(['O-01'], {
      replacementValue: 100,
      replacementCurrency: 'USD',
      replacementSource: 'Catalogue',
    });
    const inPesos = edited(['O-01'], { replacementValue: 1000 }, inDollars);
    expect([valueOf('O-01', inDollars), valueOf('O-01', inPesos)]).toEqual([22200, 12600]);
    expect(tagged('O-01', inPesos).replacementSource).toBe('');
  });

  test('adopts a value for each unit, noting what was calculated', () => {
    const project = edited(['O-01', 'V-01'], { adopted: { value: 333.33, reason: 'Lot price' } });
    expect(valueOf('O-01', project)).toBe(7999.92);
    expect(tagged('V-01', project)).toEqual({
      ...tagged('V-01'),
      adopted: { value: 333.33, reason: 'Lot price', calculatedValue: 368000 },
    });
  });

  test('resets each field to what is inherited', () => {
    const own = edited(['O-01'], {
      condition: 5,
      usefulLifeYears: 3,
      yearMade: 2022,
      replacementValue: 9,
      replacementCurrency: 'USD',
      adopted: { value: 1, reason: 'Scrap' },
    });
    const resets = resetsFor([tagged('O-01', own)]).map(({ field }) => field);
    expect(edited(['O-01'], { resets }, own)).toEqual(machineShop);
  });

  test('keeps a year made that nothing would stand in for', () => {
    expect(tagged('O-02', edited(['O-02'], { resets: [FIELDS.yearMade] })).asset.yearMade).toBe(2023);
  });

  test.each([
    [{ yearMade: 2017 }, ['M-01']],
    [{ yearMade: 2016 }, []],
    [{ acquisitionDate: '2020' }, ['O-02']],
    [{ acquisitionDate: '2020', resets: [FIELDS.yearMade] }, ['O-02']],
  ])('with %j finds %j acquired before it was made', (changes, tags) => {
    const early = acquiredTooEarly(machineShop, [tagged('M-01'), tagged('O-02')], {
      ...NO_BULK_EDIT,
      ...changes,
    });
    expect(early.map(({ tag }) => tag)).toEqual(tags);
  });
});

describe('moving a valuation into a project', () => {
  const byRoss = (changes) =>
    pickupWith({
      currency: 'MXN',
      valuationDate: '2026-01-15',
      selectedMethods: ['ross'],
      replacementValue: 100000,
      salvagePercent: 10,
      asset: { yearMade: 2021, acquisitionDate: null, usefulLifeYears: 10 },
      ...changes,
    });
  const plain = { ...machineShop, orderlyPercent: null, forcedPercent: null };

  test('shows a value only if the project’s terms change it', () => {
    expect(previewMove(plain, byRoss(), null).changes).toEqual([]);
    expect(previewMove(plain, byRoss({ valuationDate: '2021-12-01' }), null).changes).toEqual([
      { figure: 'value', before: 100000, after: 66300 },
    ]);
    expect(previewMove(machineShop, byRoss(), null).changes[0]).toEqual({
      figure: 'orderly',
      before: null,
      after: 49700,
    });
  });

  test('keeps its amounts in their currency, at the project’s rate or waiting for one', () => {
    // 66,250 × 17.65.
    expect(previewMove(plain, byRoss({ currency: 'USD' }), null).line.value).toBe(1170000);
    expect(previewMove(plain, byRoss({ currency: 'EUR' }), null).line.reason).toMatchObject({
      id: 'missing',
      currency: 'EUR',
    });
  });

  test('never reads an adopted value in another currency as the project’s', () => {
    const adopted = { value: 5000, reason: 'Offer', calculatedValue: null };
    expect(previewMove(plain, byRoss({ adopted }), null).line.value).toBe(5000);
    expect(previewMove(plain, byRoss({ adopted, currency: 'USD' }), null)).toMatchObject({
      line: { value: null },
      losesAdoptedValue: true,
    });
  });

  test('takes its signature away, and moves it once however often it is asked', () => {
    const signed = { ...pickup, status: 'complete', signer: { appraiserName: 'Ana' } };
    const project = withMovedIn(withMovedIn(plain, [signed], null), [signed], null);
    const moved = allAssets(project.assets).slice(18);
    expect(previewMove(plain, signed, null).losesSignature).toBe(true);
    expect(moved).toMatchObject([{ id: pickup.id, projectId: plain.id, status: 'draft', signer: null }]);
    expect(lineOf(project, moved[0]).value).toBe(appraise(pickup).finalValue);
  });
});
