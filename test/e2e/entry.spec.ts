import { signedValuation } from '../../dev/samples/valuations';
import { withParams } from '../../src/core/edits';
import { expect, importValuations, startValuation, test } from './fixtures';

const sample = signedValuation({ comparables: 40, photos: 0 });

test('the bar leads to a comparable on another page, and to a field in a folded panel', async ({ app }) => {
  const comparables = sample.comparables.with(28, { ...sample.comparables[28], usage: null });
  await importValuations(app, [withParams({ ...sample, comparables }, 'helio', { formula: 'published' })]);
  await app.go(/^Toyota/, 'Next', /^Multiple Linear/);
  await expect(app.field('Usage')).toBeFocused();
  await expect(app.field('Usage')).toBeInViewport({ ratio: 1 });
  await app.go('First page', /^Needs the usage of comparable 29/);
  await expect(app.field('Usage')).toBeFocused();
  await expect(app.field('Usage')).toBeInViewport({ ratio: 1 });

  await app.go('Methods', /^Hélio/, /^Formula/, /^Needs the maintenance/);
  await expect(app.control(/^Maintenance:/)).toBeInViewport({ ratio: 1 });
  await expect(app.text('Required')).toBeVisible();
});

test('an impossible acquisition is kept, and Next leads back to it', async ({ app }) => {
  await startValuation(app);
  await expect(app.text('0 of 8 selected')).toBeVisible();
  await app.tap('Back');
  await app.page.getByLabel('Acquisition date', { exact: true }).fill('1990-01-01');
  await app.tap(/^Currency:/);
  await app.type('Search by code or name', 'euro');
  await app.tap(/^EUR/, 'radio');
  await expect(app.control('Currency: EUR · Euro')).toBeVisible();
  await app.tap('Next');
  await expect(app.text('Cannot be earlier than the year before the year made')).toBeInViewport();
});

test('euros typed key by key are converted at their rate, and obsolescence comes off', async ({ app }) => {
  await startValuation(app);
  await app.tap(/^Ross/);
  await app.field('New replacement value').pressSequentially('EUR 10,000');
  await expect(app.control('Currency of New replacement value: EUR')).toBeVisible();
  await app.tap(/^Needs the exchange rate for EUR/);
  await expect(app.field('Exchange rate for EUR')).toBeFocused();
  await expect(app.field('Exchange rate for EUR')).toBeInViewport({ ratio: 1 });
  await app.type('Exchange rate for EUR', 20);
  await expect(app.result).toContainText('USD 132,500.00');
  await app.tap(/Obsolescence/);
  await app.type('Functional obsolescence', 20);
  await expect(app.result).toContainText('USD 106,000.00');

  await app.tap(/^Currency of New/);
  await app.tap(/^USD/, 'radio');
  await expect(app.result).toContainText('USD 5,300.00');
  await expect(app.text('Exchange rates')).toBeHidden();
});
