import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { upgradedFromFirst } from '../../src/documents/exchange/upgrade';
import { valuationsIn } from '../support/cases';
import { field, go, launch, tap, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

const CASES = valuationsIn('market.json');
const caseOf = (name, changes) => ({ ...CASES.find(({ title }) => title === name), ...changes });
const signedInFirst = (name, changes) => upgradedFromFirst(caseOf(name, { status: 'complete', ...changes }));
const stored = (columns) => sqlite.rows(`SELECT ${columns} FROM valuations`)[0];
const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const OUTVOTED = 'Curves outvote the market';

async function openResults(valuation) {
  await launch(valuation);
  await go(new RegExp(`^${valuation.title}`), 'Next', 'Results');
}

async function makesNoDocument(message) {
  await go('PDF', 'Excel');
  sees(message);
  expect(printToFileAsync).not.toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(stored('status')).toEqual(['draft']);
}

test('an open question shows both figures and holds back documents, until one tap answers it', async () => {
  await openResults(caseOf(OUTVOTED));
  sees('The market gives 368,220.90');
  sees(/^The recommended average is 683,1/);
  await makesNoDocument(/^Answer the question first/);

  await tap('Use market');
  sees('USD 368,000');
  await go('Undo', 'Keep', 'Save');
  expect(stored('status, finalValue, keptValue')).toEqual(['complete', 683000, 683000]);
  sees(/^The market methods give 368,220.90/);
  await go('Answer again', 'Save');
  expect(stored('status, keptValue')).toEqual(['draft', null]);
});

test('a wreck can take the methods that weigh its condition', async () => {
  await openResults(caseOf('A young wreck'));
  await go('Use those', 'Save');
  expect(stored('status, finalValue')).toEqual(['complete', 24300]);
});

test('weighing starts at half each, shows shares, and is cleared by using the recommendation', async () => {
  await openResults(caseOf(OUTVOTED));
  await tap('Weigh');
  sees(/^50\.0\s% of the average/);
  await type('Regression weight', 0);
  sees('No final value yet');
  await type('Regression weight', 9);
  await type('Why these methods and weights', 'Six close offers');
  await tap('Save');
  expect(stored("status, weights ->> 'regression', overrideReason")).toEqual([
    'complete',
    9,
    'Six close offers',
  ]);

  await go('Use the recommendation', 'Save');
  expect(stored('status, weights, overrideReason')).toEqual(['draft', null, '']);
  sees('The market gives 368,220.90');
});

test('a value is adopted with no method ticked', async () => {
  await openResults(caseOf('Adopted alone', { adopted: null }));
  await type('Adopted value', 12500);
  await type('Reason', 'Scrap by weight');
  await tap('Save');
  sees('Adopted by the appraiser');
  expect(stored('status, finalValue')).toEqual(['complete', 12500]);
});

test('a liquidation basis leads to its percentage, and its value heads Results and the card', async () => {
  await openResults(caseOf('Three offers', { basisOfValue: 'forcedLiquidation' }));
  await makesNoDocument(/^There is no liquidation value to report/);
  await type('Forced liquidation', 55);
  expect(screen.getByRole('status')).toHaveTextContent(
    /^Forced liquidation valueMXN 503,00055\s% of the final/,
  );
  sees('MXN 914,000');
  await tap('Library');
  await screen.findByText('Complete');
  sees('Forced liquidation value');
  sees('MXN 503,000');
  expect(stored('finalValue')).toEqual([914000]);
});

describe('what the upgrade from 1.0.0 presumed', () => {
  test('is not asked of a complete valuation, and unfolding its panels changes nothing', async () => {
    const signed = signedInFirst(OUTVOTED, { basisOfValue: 'orderlyLiquidation' });
    await openResults(signed);
    expect(screen.queryByRole('button', { name: /^(Confirm|Keep|Answer again)$/ })).toBeNull();
    await go(/^Weights and reason/, /^Liquidation values/, 'PDF');
    await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
    expect(printToFileAsync.mock.lastCall[0].html).not.toContain('saw that figure');
    expect(stored('status, headlineValue, updatedAt')).toEqual(['complete', 683000, signed.updatedAt]);
  });

  test('is asked after an edit, before any document', async () => {
    await openResults(signedInFirst(OUTVOTED, { basisOfValue: 'orderlyLiquidation' }));
    await tap(/^Liquidation values/);
    await type('Forced liquidation', 50);
    sees(/^Orderly liquidation: 100\s%/);
    await makesNoDocument(/^First confirm or change/);
    await tap('Confirm');
    await makesNoDocument(/^Answer the question first/);
    await go('Keep', 'Save');
    expect(stored('status, headlineValue')).toEqual(['complete', 683000]);
  });

  test('leads to its field', async () => {
    await openResults(upgradedFromFirst(caseOf('Acquired late, not answered')));
    sees('Bought used: No');
    await tap('Change');
    expect(field('Historical cost')).toBeOnTheScreen();
  });
});

test('Results draws the curves of the ticked methods together', async () => {
  await openResults(caseOf(OUTVOTED));
  expect(await screen.findByText('Value over the useful life')).toBeOnTheScreen();
  for (const curve of ['Mex', 'Ross', 'Mars', 'Helio'])
    expect(screen.getByText(new RegExp(`^${curve}: .* today`), { includeHiddenElements: true })).toBeTruthy();
});
