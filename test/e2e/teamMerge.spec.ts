import { Driver, upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { exportOf } from '../../dev/samples/exportOf';
import { machineShop } from '../support/cases';
import { mine, theirs } from '../support/twoVersions';
import { expect, test } from './fixtures';

const receive = (app, bytes) => app.giveFiles(/^Import(ar)?$/, upload('shop.json', bytes));
const picture = (app, name) => app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });

async function send(app, action = 'Export') {
  await app.tap('Actions for Machine shop');
  return (await app.download(action)).bytes;
}

async function profileWith(browser, bytes) {
  const app = new Driver(await browser.newPage());
  await app.page.goto('/');
  await expect(app.text('No valuations yet')).toBeVisible({ timeout: 60_000 });
  await receive(app, bytes);
  await expect(app.text('1 project imported.')).toBeVisible();
  return app;
}

/** Corrects an asset and photographs it. */
async function inspect(app, tag, fields, photo) {
  await app.go(/^Machine shop/, /^Assets: /, new RegExp(`^${tag}`));
  for (const [label, text] of Object.entries(fields)) await app.type(label, text);
  await app.giveFiles(
    'Gallery',
    upload('photo.jpg', await drawPhoto(app.page, photo, 400, 300), 'image/jpeg'),
  );
  await expect(app.control('Photo 1')).toBeVisible();
  await app.go('Back', 'Back', 'Back');
  return send(app);
}

test('three people split the machine shop, and their files merge in either order', async ({ browser }) => {
  const shop = await exportOf([machineShop]);
  const [ana, ben, cruz] = await Promise.all([1, 2, 3].map(() => profileWith(browser, shop)));
  const [anas, bens, cruzs] = await Promise.all([
    inspect(ana, 'M-01', { 'Serial or VIN': 'ANA-1' }, 0),
    inspect(ben, 'M-01', { 'Serial or VIN': 'BEN-1', Brand: 'Ben’s brand' }, 4),
    inspect(cruz, 'M-02', { 'Serial or VIN': 'CRUZ-2' }, 8),
  ]);

  async function mergeAll(app, files) {
    for (const file of files) {
      await receive(app, file);
      await expect(app.control('New photos: 1')).toBeVisible();
      await expect(app.page.getByRole('img', { name: '1 photo' }).locator('img')).toHaveCount(1);
      if (file === bens) {
        await expect(app.control('Merge')).toBeDisabled();
        await app.tap('Theirs: BEN-1', 'radio');
        await picture(app, 'conflict');
      }
      await app.tap('Merge');
      await expect(app.text('1 project merged.')).toBeVisible();
    }
    // When it was merged, and the stamp of the choice made, are each profile's own.
    const ownKeys = ['exportedAt', 'updatedAt', 'stamp'];
    return JSON.parse(await send(app), (key, value) => (ownKeys.includes(key) ? undefined : value));
  }
  const [one, other] = await Promise.all([
    mergeAll(ana, [bens, cruzs]),
    profileWith(browser, anas).then((twin) => mergeAll(twin, [cruzs, bens])),
  ]);
  expect(other).toEqual(one);
  expect(one.valuations.slice(0, 2)).toMatchObject([
    { asset: { serial: 'BEN-1', brand: 'Ben’s brand' } },
    { asset: { serial: 'CRUZ-2' } },
  ]);
  const jpegsIn = (file) => (String(file).match(/\/9j\/[^"]+/g) ?? []).sort();
  const taken = jpegsIn(Buffer.concat([anas, bens, cruzs]));
  expect(new Set(taken).size).toBe(3);
  expect(jpegsIn(JSON.stringify(one))).toEqual(taken);

  const light = await send(ana, 'Export without photos');
  expect(jpegsIn(light)).toEqual([]);
  await receive(cruz, light);
  await cruz.tap('Merge');
  await expect(cruz.text('1 project merged.')).toBeVisible();
  expect(jpegsIn(await send(cruz))).toEqual(jpegsIn(cruzs));
  await Promise.all(browser.contexts().map((context) => context.close()));
});

test.describe('in Spanish on a narrow screen', () => {
  test.use({ locale: 'es-MX', viewport: { width: 320, height: 2500 } });

  test('a tile narrows the preview, and the browser’s Back cancels', async ({ app, page }) => {
    await receive(app, await exportOf([mine]));
    await expect(app.control(/^Machine shop/)).toBeVisible();
    await receive(app, await exportOf([theirs]));
    await app.tap('La recibida: 1 Nuevo', 'radio');
    await picture(app, 'preview');
    await app.tap('Eliminados: 1');
    await expect(page.getByRole('radio')).toHaveCount(0);
    await page.goBack();
    await app.tap('Descartar');
    await expect(app.text('Cancelado. No se modificó nada.')).toBeVisible();
    await page.setViewportSize({ width: 320, height: 640 });
    await receive(app, await exportOf([machineShop]));
    await expect(app.text('El archivo no trae nada nuevo')).toBeVisible();
    await picture(app, 'nothing-new');
  });
});
