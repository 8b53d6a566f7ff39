import { fireEvent, screen } from '@testing-library/react-native';
import { english, pickup, readCase, valuationsIn, withFields } from '../support/cases';
import { field, go, launch, PICKUP, settle, tap, type } from '../support/phone/app';
import { expectFocusOn } from '../support/phone/focus';

const caseNamed = (name) => valuationsIn('market.json').find(({ title }) => title === name);

async function open(name, method) {
  await launch({ ...caseNamed(name), title: 'Lathe' });
  await go(/^Lathe/, 'Next', method);
}

function expectValueOf(name, method) {
  const { id, currency } = caseNamed(name);
  const { value } = readCase('market.expected.json').find((entry) => entry.id === id).results[method];
  expect(screen.getByText(`${currency} ${english.print.cents(value)}`)).toBeOnTheScreen();
}

test('Indexation asks whether a late acquisition was bought used, and then in what condition', async () => {
  await open('Acquired late, not answered', /^Indexation/);
  await tap('No', 'radio');
  expectValueOf('Acquired late, price when new', 'indexation');
  expect(screen.queryByRole('button', { name: /^Condition when bought/ })).toBeNull();
  await tap('Yes', 'radio');
  expectValueOf('Bought used', 'indexation');
  expect(screen.getByRole('button', { name: 'Condition when bought: 2 Good' })).toBeOnTheScreen();
});

test('an asset bought with no life left leads to its remaining life', async () => {
  await open('Bought after its life ran out', /^Indexation/);
  await expectFocusOn(/^Remaining life/);
  await type('Remaining life', 5);
  expect(screen.getByText('Indexation value')).toBeOnTheScreen();
});

test('Método Mexicano’s condition factor follows the condition until it is chosen, and obsolescence comes off', async () => {
  await open('Método Mexicano, Fair', /^Método Mexicano/);
  expect(screen.getByText('Fair (Fc = 0.55)')).toBeOnTheScreen();
  await tap(/^Condition factor/);
  await tap('Very good (Fc = 0.15)', 'radio');
  await tap('Obsolescence');
  await type('Functional obsolescence', 10);
  await type('Economic obsolescence', 20);
  expectValueOf('Método Mexicano, its own factor', 'mex');
});

describe('the useful life', () => {
  const CITATION = /Res\. 43\/2002: “Camionetas y jeeps”/;

  test('is looked up with its citation, which goes when a remaining life replaces it', async () => {
    await launch(pickup);
    await go(PICKUP, 'Look up');
    await type('Search by kind of asset', 'jeep');
    await tap(/^Pickups and jeeps/, 'radio');
    expect(field('Useful life')).toHaveDisplayValue('7');
    expect(screen.getByText(CITATION)).toBeOnTheScreen();
    expect(screen.getByText('No life left')).toBeOnTheScreen();
    await type('Remaining life', '4,5');
    expect(field('Useful life')).toHaveDisplayValue('11.5');
    expect(screen.queryByText(CITATION)).toBeNull();
    await type('Useful life', 20);
    expect(field('Remaining life')).toHaveDisplayValue('13');
  });

  test('returns when a remaining life is deleted or cannot be read', async () => {
    await launch(pickup);
    await tap(PICKUP);
    await settle(() => fireEvent(field('Remaining life'), 'focus'));
    for (const [text, life] of [
      ['1', '8'],
      ['12', '19'],
      ['12x', '15'],
      ['1', '8'],
      ['', '15'],
    ]) {
      await settle(() => fireEvent.changeText(field('Remaining life'), text));
      expect(field('Remaining life')).toHaveDisplayValue(text);
      expect(field('Useful life')).toHaveDisplayValue(life);
    }
    await settle(() => fireEvent(field('Remaining life'), 'blur'));
    expect(field('Remaining life')).toHaveDisplayValue('8');
  });

  test('cannot follow from a remaining life while the age is unknown', async () => {
    await launch(withFields(pickup, { status: 'draft', yearMade: null }));
    await tap(/^Toyota/);
    await type('Remaining life', 3);
    expect(screen.getByRole('alert', { name: 'Needs the year made' })).toBeOnTheScreen();
    expect(field('Useful life')).toHaveDisplayValue('15');
  });
});
