import { casePath } from '../support/cases';
import { expect, reload, test } from './fixtures';

test('an asset added by hand is led to its cost, changed with others, and kept', async ({ app, page }) => {
  await expect(app.text('No valuations yet')).toBeVisible();
  await app.giveFiles('Import', casePath('machine-shop.json'));
  await app.go(/^Machine shop/, 'Add assets', /by hand/i);
  await app.type('Name', 'Shelf');
  await app.pick('Class', 'Office');
  await app.type('Year made', 2026);
  await app.tap('Done');

  await app.tap('Attention 4', 'radio');
  await app.tap('Fix: Shelf');
  await expect(app.field('Historical cost')).toBeFocused();
  await app.type('Historical cost', 9000);
  await app.tap('Back');
  await expect(app.text('MXN 2,698,650')).toBeVisible();

  await app.tap('Select');
  await app.tap('Select all 3', 'checkbox');
  await app.tap('Change');
  await app.type('Adopted value', 100);
  await app.type('Reason', 'Scrap');
  await app.tap('Change 3 assets');
  await expect(app.text('Nothing needs attention')).toBeVisible();
  await reload(page);
  await expect(app.text('MXN 2,698,950')).toBeVisible();
});
