import { drawPhoto } from '../../dev/samples/drawPhoto';
import { machineShop } from '../support/cases';
import { withPhotos } from '../support/reportedProjects';
import { expect, importValuations, test } from './fixtures';

test('a project’s preview shows its photos, and lets go of them when it closes', async ({ app, page }) => {
  const jpeg = await drawPhoto(page, 0);
  await importValuations(app, [withPhotos(machineShop, 1)], () => jpeg);
  await app.go(/^Machine shop/, 'Results', 'PDF');
  const photo = app.report.locator('figure img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 400);

  const address = await photo.getAttribute('src');
  const isHeld = () => page.evaluate((url) => fetch(url).then(Boolean, () => false), address);
  expect(await isHeld()).toBe(true);
  await app.tap('Back');
  await expect.poll(isHeld).toBe(false);
});
