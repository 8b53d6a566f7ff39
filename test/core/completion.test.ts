import { asComplete, canStayComplete, duplicateOf } from '../../src/core/lifecycle';
import { NO_APPRAISER } from '../../src/core/settings';
import { signerOf } from '../../src/core/signer';
import { pickup, pickupWith } from '../support/cases';

const signing = (appraiserName) => ({ ...NO_APPRAISER, appraiserName });
const [ana, luis] = ['Ana', 'Luis'].map(signing);
const draft = duplicateOf(asComplete(pickup, luis), String, {
  instant: pickup.updatedAt,
  today: '2026-11-03',
});

test('a copy has never been completed or signed, until it is', () => {
  expect(draft).toMatchObject({ status: 'draft', wasComplete: false, signer: null });
  expect(asComplete(draft, ana)).toMatchObject({ status: 'complete', wasComplete: true, signer: ana });
});

test('the device’s signer signs drafts only, and blanks name nobody', () => {
  const valuations = [draft, asComplete(draft, ana), asComplete(draft, signing(' '))];
  expect(valuations.map((valuation) => signerOf(valuation, luis))).toEqual([luis, ana, NO_APPRAISER]);
});

test('staying complete needs both a final value and a valid asset sheet', () => {
  const valuations = [{}, { selectedMethods: [] }, { title: '' }].map(pickupWith);
  expect(valuations.map(canStayComplete)).toEqual([true, false, false]);
});
