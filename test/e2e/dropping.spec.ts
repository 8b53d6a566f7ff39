import { writeFileSync } from 'node:fs';
import { casePath, pickup } from '../support/cases';
import { expect, importValuations, startValuation, test } from './fixtures';

const picture = (page, name) => page.screenshot({ path: test.info().outputPath(`${name}.png`) });

/** Drags real files over the page through the browser itself, and gives the way to let go of them. */
async function drag(page, ...files) {
  const browser = await page.context().newCDPSession(page);
  const send = (type) =>
    browser.send('Input.dispatchDragEvent', {
      type,
      x: 160,
      y: 300,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  await send('dragEnter');
  await send('dragOver');
  return () => send('drop');
}

const drop = async (page, ...files) => (await drag(page, ...files))();

test('an export dropped on the library is asked about, and a drop elsewhere does nothing', async ({
  app,
  page,
  context,
}) => {
  await expect(app.control('New')).toBeVisible();
  for (const [names, message] of [
    [['pickup.json', 'market.json'], /^Several files/],
    [['tables'], /^That is a folder/],
  ]) {
    await drop(page, ...names.map(casePath));
    await expect(app.text(message)).toBeVisible();
    await app.tap('Close');
  }
  await drop(page, casePath('register.csv'));
  await expect(app.text('Import register.csv?')).toBeVisible();
  await app.tap('Import');
  await expect(app.text(/^File is not a valuation export/)).toBeVisible();
  await app.tap('Close');

  const letGo = await drag(page, casePath('pickup.json'));
  await expect(app.text('Drop an export here')).toBeVisible();
  await picture(page, 'library');
  await letGo();
  await expect(app.text('Import pickup.json?')).toBeVisible();
  await expect(app.text('Drop an export here')).toBeHidden();
  await app.tap('Import');
  await expect(app.control(/^Toyota Hilux/)).toBeVisible();

  await app.tap('Settings');
  await page.evaluate(() =>
    addEventListener('dragover', (event) => (window.wasRefused = event.defaultPrevented)),
  );
  await drop(page, casePath('pickup.json'));
  expect(await page.evaluate(() => window.wasRefused)).toBe(true);
  await app.tap('Back');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(context.pages()).toHaveLength(1);
});

test('a table dropped on a preview takes its place, but asks about corrections first', async ({
  app,
  page,
}) => {
  function table(name, lines) {
    const path = test.info().outputPath(name);
    writeFileSync(path, `Price,Age,Km\n455000,4,62000\n${lines}`);
    return path;
  }
  await startValuation(app);
  await app.go(/^Multiple Linear Regression/, 'Paste or file');
  await drop(page, table('first.csv', 'ask,5,98000'));
  await app.tap(/^Line 3:/);
  await app.type('A · Price', 418000);

  await drop(page, casePath('pickup.json'));
  await expect(app.text(/drop it on the library/)).toBeVisible();
  await app.tap('Close');
  const second = table('second.csv', '418000,5,98000\n390000,6,120000');
  await drop(page, second);
  await app.tap('Stay');
  await expect(app.field('A · Price')).toHaveValue('418000');
  await drop(page, second);
  await app.go('Discard', 'Use 3 rows');
  await expect(app.control('Comparable 3: 390,000; 6; 120,000')).toBeVisible();
});

test('a register and an index are dropped on their dialogs', async ({ app, page }) => {
  await app.go('Project', 'Import the register');
  await drop(page, casePath('register.csv'));
  await app.tap('The day', 'radio');
  await app.tap('The whole line', 'radio');
  await app.go('Add 6 assets', /^MOBILIARIO/, 'New index', 'Paste or file');
  await drop(page, casePath('price-changes.csv'));
  await expect(app.text(/^It holds percentage changes/)).toBeVisible();
  await drop(page, casePath('price-index.csv'));
  await app.tap('Use this index');
  await expect(app.control('Undo')).toBeVisible();
});

test('a drop on a report, which has a frame of its own, does nothing', async ({ app, page }) => {
  await importValuations(app, [pickup]);
  await app.go(/^Toyota Hilux/, 'Next', 'Results', 'PDF');
  const report = page.frameLocator('iframe').locator('body');
  await expect(report).toContainText('Toyota Hilux');
  await page.evaluate(() =>
    frames[0].addEventListener('dragover', (event) => (window.wasRefused = event.defaultPrevented)),
  );
  await drop(page, casePath('pickup.json'));
  expect(await page.evaluate(() => window.wasRefused)).toBe(true);
});

test.describe(() => {
  test.use({ locale: 'es-MX', viewport: { width: 320, height: 640 } });

  test('the hint covers a dialog, which stays open after a wrong file', async ({ app, page }) => {
    await app.go('Proyecto', 'Importar la relación');
    const letGo = await drag(page, casePath('pickup.json'));
    await expect(app.text('Suelte aquí una tabla')).toBeVisible();
    await picture(page, 'hint');
    await letGo();
    await expect(app.text(/^No es una tabla/)).toBeVisible();
    await picture(page, 'refused');
    await expect(page.getByRole('dialog')).toHaveCount(1);
  });
});
