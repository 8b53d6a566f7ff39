import { previewComparables } from '../../../src/documents/tables/comparables/previewComparables';
import { gridsOfText } from '../../../src/documents/tables/grid/readGrids';
import { pickup } from '../../support/cases';

const preview = (text, choices = {}) => previewComparables(gridsOfText(text), pickup, choices, '.');

test('stated miles convert to the asset’s kilometres, and suggested ones only on request', () => {
  const usageUnder = (heading, choices) =>
    preview(`Price,Age,${heading}\n400000,3,1000`, choices).rows[0].usage;
  expect([usageUnder('Miles'), usageUnder('Miles', { converts: false })]).toEqual([1609, 1000]);
  expect([usageUnder('Mileage'), usageUnder('Mileage', { converts: true })]).toEqual([1000, 1609]);
});

test('the unit that the user answers is converted like a stated one', () => {
  const text = 'Price,Age,Km or miles\n400000,3,1000';
  const [{ id }] = preview(text).questions;
  expect(preview(text, { answers: { [id]: 'miles' } }).rows[0].usage).toBe(1609);
});

test('applying adds the taken rows, and names the extra variable after its column', () => {
  const text = 'Name,Price,Age,Km,Power\nA,400000,3,1000,150 hp\nB,400000,3,1000,150 hp';
  const choices = { columns: { extraVar: 4 }, leavesOutFlagged: true, replaces: true };
  const { comparables, params } = preview(text, choices).applyTo(pickup, () => 'new');
  expect(comparables).toMatchObject([
    { id: 'new', price: 400000, ageYears: 3, usage: 1000, extraVar: 150, description: 'A' },
  ]);
  expect(params.regression.extraVarName).toBe('Power');
});

test('the price when new is not proposed even where there is no other', () => {
  expect(preview('New price,Year,Km\n$620000,2022,62000').missing).toEqual(['price']);
  expect(preview('New price,Baujahr,Laufleistung\n620000,2022,62000').rows).toEqual([]);
});
