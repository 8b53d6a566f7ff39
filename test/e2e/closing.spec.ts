import { Driver } from '../../dev/driver';
import { pickup } from '../support/cases';
import { expect, importValuations, reload, test } from './fixtures';

test('closing the tab at once after a keystroke keeps it', async ({ app, page, context }) => {
  await app.tap('New');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.type('Brand', 'Komatsu');
  await Promise.all([page.waitForEvent('close'), page.close({ runBeforeUnload: true })]);
  const reopened = new Driver(await context.newPage());
  await reopened.page.goto('/');
  await expect(reopened.control(/^Komatsu/)).toBeVisible();
});

test('leaving for another page keeps the last keystroke, once', async ({ app, page }) => {
  await importValuations(app, [pickup]);
  await app.tap(/^Toyota/);
  await app.type('Model', 'Tacoma');
  await page.goto('about:blank');
  await page.goto('/');
  await app.go(/^Actions for Toyota Tacoma/, 'Delete', 'Delete');
  await expect(app.text('No valuations yet')).toBeVisible();
  await reload(page);
  await expect(app.text('No valuations yet')).toBeVisible();
});
