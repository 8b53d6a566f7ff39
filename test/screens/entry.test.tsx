import { screen } from '@testing-library/react-native';
import { withParams } from '../../src/core/edits';
import { pickup, withFields } from '../support/cases';
import { field, go, launch, PICKUP, tap, type } from '../support/phone/app';
import { expectFocusOn } from '../support/phone/focus';
import { sqlite } from '../support/phone/sqlite';

const byRoss = { ...pickup, selectedMethods: ['ross'] };
const stored = (columns) => sqlite.rows(`SELECT ${columns} FROM valuations`)[0];
const inLedger = (name) => screen.queryByRole('checkbox', { name }) !== null;

describe('going to Results from a method', () => {
  test('changes nothing when it was only read', async () => {
    await launch(byRoss);
    const before = stored('status, finalValue, updatedAt');
    await go(PICKUP, 'Next', /^Mars/, 'Results', 'Library');
    expect(stored('status, finalValue, updatedAt')).toEqual(before);
  });

  test('ticks it after a change to its own inputs, but not to a shared one', async () => {
    await launch(byRoss);
    await go(PICKUP, 'Next', /^Indexation/);
    await type('Salvage', 12);
    await tap('Results');
    expect(inLedger(/^Indexation/)).toBe(false);
    await tap('Back');
    await type('Current index', 150);
    await tap('Results');
    expect(inLedger(/^Indexation/)).toBe(true);
  });

  test('ticks the first method only once it has a value', async () => {
    await launch({ ...pickup, status: 'draft', selectedMethods: [], replacementValue: null });
    await go(PICKUP, 'Next', /^Mars/, 'Results');
    expect(screen.getByRole('button', { name: /^Tick at least one method/ })).toBeOnTheScreen();
    await tap('Back');
    await type('New replacement value', 100000);
    await tap('Results');
    expect(inLedger(/^Mars/)).toBe(true);
  });

  test('keeps the tick as it was set on that screen', async () => {
    await launch(byRoss);
    await go(PICKUP, 'Next', /^Ross/);
    await tap('Use Ross', 'checkbox');
    await tap('Results');
    expect(inLedger(/^Ross/)).toBe(false);
  });
});

describe('a message leads to its field', () => {
  test('on the screen of the method that owns it', async () => {
    const byMars = withParams(pickup, 'directCost', { depreciation: 'mars' });
    await launch(withParams(byMars, 'mars', { formula: 'published' }));
    await go(PICKUP, 'Next', /^Direct Cost/);
    await expectFocusOn(/^Interest rate/);
  });

  test('in a row that was closed', async () => {
    await launch(pickup);
    await go(PICKUP, 'Next', /^Multiple Linear/, /^Comparable 2:/);
    await type('Age', 2019);
    await go(/^Comparable 4:/, /^Check how the age of comparable 2/);
    await expectFocusOn(/^Age/);
    await tap('Made in 2019: 7 years');
    expect(field('Age')).toHaveDisplayValue('7');
  });

  test('in a panel that was folded', async () => {
    await launch({ ...pickup, status: 'draft', adopted: { value: 1, reason: '', calculatedValue: 395000 } });
    await go(PICKUP, 'Next', 'Results', /Adopt /);
    expect(screen.queryByLabelText(/^Reason/)).toBeNull();
    await tap(/^Needs the reason/);
    await expectFocusOn(/^Reason/);
  });
});

test('a complete valuation with a currency and a date now refused can be read, and stays complete', async () => {
  await launch(withFields(pickup, { currency: 'EUS', acquisitionDate: '2035-01-01' }));
  await tap(PICKUP);
  expect(await screen.findByText('Choose a currency from the list')).toBeOnTheScreen();
  expect(screen.getByText('Cannot be after the valuation date')).toBeOnTheScreen();
  await go('Next', 'Results', 'Library');
  expect(stored('status, finalValue, currency')).toEqual(['complete', 395000, 'EUS']);
});

test('a one-tap detail shows in the reader’s language, except while its label is typed', async () => {
  await launch(withFields(pickup, { details: [{ id: 'plate', label: 'Placa', value: 'ABC-123' }] }));
  await go(PICKUP, /Technical details/);
  expect(field('Detail')).toHaveDisplayValue('Plate');
  expect(screen.queryByRole('button', { name: 'Plate' })).toBeNull();
  await type('Detail', 'Color');
  expect(field('Detail')).toHaveDisplayValue('Color');
});
