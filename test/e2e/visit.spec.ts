import { plantOf } from '../../dev/bench/plant';
import { upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { exportOf } from '../../dev/samples/exportOf';
import { expect, reload, test } from './fixtures';

const openCard = (page) => page.getByRole('button', { name: /^M-/, expanded: true });

test.beforeEach(async ({ app }) => {
  await app.giveFiles('Import', upload('plant.json', await exportOf([{ ...plantOf(200), title: 'Plant' }])));
  await expect(app.control(/^Plant/)).toBeVisible();
  app.taps = 0;
  await app.go(/^Plant/, /^Site visit/);
});

test('from the library, thirty assets are graded in at most 35 taps, and a photo adds one', async ({
  app,
  page,
}) => {
  for (let i = 0; i < 30; i++) {
    await expect(openCard(page)).toContainText(`M-${i} `);
    await app.tap(['Good', 'Good', 'Fair', 'Worn'][i % 4], 'radio');
  }
  await expect(app.text('30 of 200 checked')).toBeVisible();
  const { taps } = app;
  expect(taps).toBeLessThanOrEqual(35);

  await app.giveFiles('Photo', upload('plate.jpg', await drawPhoto(page, 0, 800, 600), 'image/jpeg'));
  await expect(app.control('Photo 1')).toBeVisible();
  await expect(app.control('Photo')).toBeEnabled();
  expect(app.taps).toBe(taps + 1);

  await reload(page);
  await app.go(/^Plant/, /^Site visit.*30 of 200/);
  await expect(openCard(page)).toContainText('M-30 ');
  await expect(app.control('Photo 1')).toBeVisible();
});

test('a double tap on Not found or Undo, or a held key, reaches one asset', async ({ app, page }) => {
  await app.control('Not found').dblclick();
  await expect(openCard(page)).toContainText('M-1 ');

  await app.control('Fair', 'radio').focus();
  for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down('Space');
  await page.keyboard.up('Space');
  await expect(app.text('2 of 200 checked')).toBeVisible();

  await app.control('Undo').dblclick();
  await expect(app.text('1 of 200 checked')).toBeVisible();
});

test('a double tap grades one asset, and a scanner needs no tap between scans', async ({ app, page }) => {
  await app.control('Good', 'radio').dblclick({ delay: 60 });
  await expect(openCard(page)).toContainText('M-1 ');

  await app.tapOn(page.getByRole('searchbox'));
  await page.keyboard.type('ZZ-9\n');
  await expect(app.text('No asset matches')).toBeVisible();
  for (const number of [150, 19]) {
    await page.keyboard.type(`m${number}\n`);
    await expect(openCard(page)).toContainText(`M-${number} `);
    await app.tap('Fair', 'radio');
  }
  await expect(app.text('3 of 200 checked')).toBeVisible();
});
