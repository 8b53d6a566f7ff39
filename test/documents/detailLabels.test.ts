import { withAsset } from '../../src/core/edits';
import { assetFacts } from '../../src/documents/facts';
import { english, pickup, spanish } from '../support/cases';

test('documents give one-tap details in their own language, and other labels as typed', () => {
  const details = ['Plate', 'Combustible', 'Axles'].map((label) => ({ id: label, label, value: 'x' }));
  const labelsIn = (locale) =>
    assetFacts({ valuation: withAsset(pickup, { details }), locale })
      .filter(({ text }) => text === 'x')
      .map(({ label }) => label);
  expect(labelsIn(english)).toEqual(['Plate', 'Fuel', 'Axles']);
  expect(labelsIn(spanish)).toEqual(['Placa', 'Combustible', 'Axles']);
});
