import { appraise } from '../../src/core/appraise';
import { citedLives } from '../../src/core/citedLives';
import { withAsset, withAveraged, withRemainingLife, withSelected } from '../../src/core/edits';
import { blankValuation, canComplete, duplicateOf } from '../../src/core/lifecycle';
import { pickup, pickupWith } from '../support/cases';

const NOW = { instant: '2027-03-01T10:00:00.000Z', today: '2027-03-01' };
const blank = blankValuation('id', NOW, { currency: 'USD', roundingMode: 'auto' });

test('the title follows brand, model and year until the user writes one', () => {
  const named = withAsset(withAsset(blank, { brand: 'Toyota ', model: 'Hilux' }), { yearMade: 2019 });
  expect(named.title).toBe('Toyota Hilux 2019');
  expect(withAsset({ ...named, title: 'Unit 4' }, { yearMade: 2020 }).title).toBe('Unit 4');
});

test('a cleared title follows again, and a copy’s follows under its mark', () => {
  const titleAfter = (title, changes) => withAsset({ ...pickup, title }, changes).title;
  expect(titleAfter('', { model: 'Tacoma' })).toBe('Toyota Tacoma 2019');
  expect(titleAfter('', { serial: '1' })).toBe('');
  expect(titleAfter(`${pickup.title} (copia)`, { yearMade: 2020 })).toBe('Toyota Hilux SR 2020 (copia)');
});

test('a generated title is shortened to fit, between whole characters', () => {
  expect(withAsset(blank, { brand: 'x'.repeat(198), model: '🚜🚜' }).title).toBe(`${'x'.repeat(198)} `);
});

test('the usage unit follows the type, but never under a usage already entered', () => {
  expect(withAsset(blank, { type: 'machine' }).asset.usageUnit).toBe('hours');
  expect(withAsset(pickup, { type: 'machine' }).asset.usageUnit).toBe('km');
});

test('an override starts from the recommendation, and unticking a method takes it out', () => {
  const overridden = withAveraged(pickup, 'regression', false);
  expect(overridden.override).toEqual(['mex', 'ross', 'helio', 'directCost', 'indexation']);
  expect(withSelected(overridden, ['mex', 'ross'], false).override).toEqual([
    'helio',
    'directCost',
    'indexation',
  ]);
});

test('ticking back to the recommendation ends the override', () => {
  expect(withAveraged(withAveraged(pickup, 'mars', true), 'mars', false).override).toBeNull();
});

test('a remaining life is added to the age', () => {
  expect(withRemainingLife(pickupWith({ effectiveAgeYears: 20.1 }), 4.2).asset.usefulLifeYears).toBe(24.3);
});

test('completing needs a valid asset sheet and a final value', () => {
  const changes = [
    {},
    { title: ' ' },
    { currency: 'MX' },
    { asset: { condition: null } },
    { asset: { usageValue: -1 } },
    { selectedMethods: [] },
  ];
  expect(changes.map((change) => canComplete(pickupWith(change), NOW.today))).toEqual([
    true,
    false,
    false,
    false,
    false,
    false,
  ]);
});

test('a duplicate is a draft dated today, without the original’s judgements', () => {
  let count = 0;
  const original = pickupWith({
    override: ['ross'],
    adopted: { value: 1, reason: 'why', calculatedValue: 2 },
    effectiveAgeYears: 3,
    reportNumber: 'A-1',
    client: 'Banco',
    params: { regression: { subjectAgeYears: 4, subjectUsage: 5 } },
  });
  const copy = duplicateOf(original, () => `new-${count++}`, NOW);
  expect(copy).toMatchObject({
    status: 'draft',
    valuationDate: NOW.today,
    override: null,
    adopted: null,
    effectiveAgeYears: null,
    reportNumber: '',
    client: 'Banco',
    params: { regression: { subjectAgeYears: null, subjectUsage: 5 } },
  });
  expect([copy, ...copy.comparables, ...copy.costLines].every(({ id }) => id.startsWith('new-'))).toBe(true);
});

test('a duplicate drops the inspection date, and the current index once the month has changed', () => {
  const copyOn = (today) =>
    duplicateOf(pickupWith({ inspectionDate: '2026-11-02' }), String, { ...NOW, today });
  expect(copyOn('2026-11-30')).toMatchObject({
    inspectionDate: null,
    params: { indexation: { currentIndex: 141.7 } },
  });
  expect(copyOn('2027-11-03').params.indexation).toMatchObject({
    acquisitionIndex: 103.3,
    currentIndex: null,
  });
});

test('a duplicate drops the current index’s date with that index', () => {
  const original = pickupWith({ params: { indexation: { indexDate: '2026-10-31', indexSource: 'INEGI' } } });
  const copyOn = (today) => duplicateOf(original, String, { ...NOW, today }).params.indexation;
  expect(copyOn('2026-11-30').indexDate).toBe('2026-10-31');
  expect(copyOn('2026-12-01')).toMatchObject({ indexDate: null, indexSource: 'INEGI' });
});

test('a new useful life drops a table’s citation, and keeps a source that was typed', () => {
  const sourceAfter = (usefulLifeSource) =>
    withAsset(pickupWith({ asset: { usefulLifeSource } }), { usefulLifeYears: 25 }).asset.usefulLifeSource;
  expect(sourceAfter('Maker’s manual')).toBe('Maker’s manual');
  expect(citedLives('', 'en').filter(({ source }) => sourceAfter(source))).toEqual([]);
});

test('an override that unticking has made equal to the recommendation ends, and silences no later question', () => {
  const curves = pickupWith({
    replacementValue: 1e6,
    effectiveAgeYears: 3,
    selectedMethods: ['mex', 'ross', 'mars', 'helio'],
  });
  const overridden = withAveraged(curves, 'mars', false);
  expect(overridden.override).toEqual(['mex', 'ross', 'helio']);
  const withMarket = withSelected(withSelected(overridden, ['mars'], false), ['regression'], true);
  expect(appraise(withMarket).questions).toMatchObject([{ id: 'market' }]);
});
