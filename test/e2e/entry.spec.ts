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
  await expect(app.text('0 of 7 selected')).toBeVisible();
  await app.tap('Back');
  await app.page.getByLabel('Acquisition date', { exact: true }).fill('1990-01-01');
  await app.tap(/^Currency:/);
  await app.type('Search by code or name', 'euro');
  await app.tap(/^EUR/, 'radio');
  await expect(app.control('Currency: EUR · Euro')).toBeVisible();
  await app.tap('Next');
  await expect(app.text('Cannot be earlier than the year before the year made')).toBeInViewport();
});
