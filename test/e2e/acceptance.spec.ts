import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { signedValuation } from '../../dev/samples/valuations';
import { pickup } from '../support/cases';
import { addComparables, expect, importValuations, reload, startValuation, test } from './fixtures';
import { besideLabel, pdfImages, pdfText, recalculated } from './outsideTools';

const PICKUP = /^Toyota Hilux SR 2019/;
const rows = pickup.comparables.map(({ price, ageYears, usage }) => [price, ageYears, usage]);

async function addPhotos(app, sizes) {
  const files = [];
  for (const [i, size] of sizes.entries())
    files.push(upload(`${i}.jpg`, await drawPhoto(app.page, i, ...size), 'image/jpeg'));
  await app.giveFiles('Gallery', files);
  await expect(app.text(`${sizes.length} of 10`)).toBeVisible();
}

test('1. Empty library', async ({ app }) => {
  await expect(app.text('No valuations yet')).toBeVisible();
  await expect(app.control('New')).toBeVisible();
});

test('2. Ross value', async ({ app }) => {
  await startValuation(app);
  await app.tap(/^Ross/);
  await expect(app.result).toContainText('Needs the new replacement value');
  await app.type('New replacement value', '100,000');
  await expect(app.result).toContainText('USD 66,250.00');
  await expect(app.text(/^0\.375$/)).toBeVisible();
  expect([app.taps, app.typedFields]).toEqual([6, 3]);
});

test('3. Regression minimum', async ({ app }) => {
  await startValuation(app);
  await app.tap(/^Multiple Linear Regression/);
  await app.type('Subject usage', 118000);
  await addComparables(app, rows.slice(0, 3));
  await expect(app.result).toContainText('Need at least 4 comparables.');
  await addComparables(app, rows.slice(3, 4));
  await expect(app.result).toContainText('USD 414,483.41');
  await expect(app.text(/^R²0\.9983$/)).toBeVisible();
});

test('4. Recommended average', async ({ app }) => {
  await startValuation(app);
  await app.tap(/^Ross/);
  await app.type('New replacement value', 100000);
  await app.type('Age', 0);
  await app.go('Methods', /^Direct Cost/, 'Add');
  await app.type('Amount', 102000);
  await app.tap('Ross', 'radio');
  await app.go('Methods', /^Indexation/);
  await app.type('Historical cost', 49000);
  await app.type('Index at acquisition', 50);
  await app.type('Current index', 100);
  await app.tap('Straight line', 'radio');
  await app.go('Methods', /^Multiple Linear Regression/);
  await app.type('Subject usage', 90000);
  await addComparables(
    app,
    rows.slice(0, 4).map(([, age, usage]) => [150000, age, usage]),
  );
  await app.tap('Methods');
  for (const method of ['Multiple Linear Regression', 'Ross', 'Direct Cost', 'Indexation'])
    await app.tap(`Use ${method}`, 'checkbox');
  await app.tap('Results');

  await expect(app.page.getByRole('checkbox', { checked: true })).toContainText([
    '100,000.00',
    '102,000.00',
    '98,000.00',
  ]);
  await expect(app.control('Regression 150,000.00', 'checkbox')).not.toBeChecked();
  await expect(app.text('Recommended average100,000.00')).toBeVisible();
});

test('5. Rounding', async ({ app }) => {
  await startValuation(app);
  await app.tap(/^Ross/);
  await app.type('New replacement value', '123,456.7');
  await app.type('Age', 0);
  await app.tap('Results');
  await expect(app.text('Recommended average123,456.70')).toBeVisible();
  await expect(app.result).toHaveText('Final valueUSD 123,000Rounded to the nearest 1,000');
});

test('6. Manual method selection', async ({ app }) => {
  await importValuations(app, [pickup]);
  await app.go(PICKUP, 'Next');
  await app.tap('Use Mars', 'checkbox');
  await app.tap('Results');
  await expect(app.page.getByRole('main')).toContainText('Helio');
  await expect(app.page.getByRole('main')).not.toContainText('Mars');
  await app.tap('PDF');
  const text = pdfText(await app.printReport());
  expect(text).toContain('Helio');
  expect(text).not.toContain('Mars');
});

test('7. Photos in library', async ({ app, page }) => {
  await importValuations(app, [pickup]);
  await app.tap(PICKUP);
  await addPhotos(app, [
    [800, 600],
    [600, 800],
    [800, 400],
  ]);
  await app.tap('Save');
  await reload(page);
  await expect(app.control(PICKUP).locator('img')).toHaveCount(1);
  await app.tap(PICKUP);
  const thumbnails = page.getByRole('button', { name: /^Photo \d/ }).locator('img');
  await expect
    .poll(() =>
      thumbnails.evaluateAll((images) => images.map((image) => [image.naturalWidth, image.naturalHeight])),
    )
    .toEqual([
      [400, 300],
      [300, 400],
      [400, 200],
    ]);
});

// The share sheet exists only on a phone: screens/delivery.test.tsx covers that half.
test('8. PDF', async ({ app, page }) => {
  await importValuations(app, [pickup]);
  await app.tap(PICKUP);
  await addPhotos(app, [
    [2000, 1500],
    [600, 800],
  ]);
  await app.go('Next', 'Results', 'PDF');
  const pdf = await app.printReport();
  expect(pdfText(pdf)).toMatch(
    /MXN 395,000[^]*Technical sheet[^]*TEST0000000000001[^]*Ross +Yes +429,040\.00[^]*Technical support for a qualified/,
  );
  expect(pdfImages(pdf).map(({ width, height }) => [width, height])).toEqual([
    [1600, 1200],
    [1600, 1200],
    [600, 800],
  ]);

  await page.evaluate(() => frames[0].addEventListener('beforeprint', () => (document.title = 'printing')));
  await app.tap('Print / Save as PDF');
  await expect(page).toHaveTitle('printing');
});

test('9. Spreadsheet formulas', async ({ app }) => {
  await importValuations(app, [pickup]);
  await app.go(PICKUP, 'Next', 'Results');
  const { name, bytes } = await app.download('Excel');
  expect(name).toBe('Peritia Toyota Hilux SR 2019 2026-11-03.xlsx');

  const parts = unzipSync(bytes);
  const inputs = 'xl/worksheets/sheet3.xml';
  parts[inputs] = strToU8(strFromU8(parts[inputs]).replace('<v>620000</v>', '<v>310000</v>'));
  const summaries = recalculated([bytes, zipSync(parts)]).map(({ Sheets }) => Sheets.Summary);
  expect(
    summaries.map((sheet) => ['Mex', 'Ross', 'Final value'].map((label) => besideLabel(sheet, label))),
  ).toEqual([
    [346580, 429040, 395000],
    [173290, 214520, 393000],
  ]);
});

test('10. Export and import', async ({ app }) => {
  const exported = async (title = 'Toyota Hilux SR 2019') => {
    await app.tap(`Actions for ${title}`);
    const { bytes } = await app.download('Export');
    const { valuations, photos } = JSON.parse(bytes);
    return { bytes, valuations, photos };
  };
  await importValuations(app, [signedValuation({ comparables: 6, photos: 0 })]);
  await app.tap(PICKUP);
  await addPhotos(app, [
    [800, 600],
    [600, 800],
  ]);
  await app.go('Next', 'Results', 'Library');
  const { bytes, ...original } = await exported();
  expect(original.photos).toHaveLength(2);

  await app.go(/^Actions for/, 'Delete', 'Delete');
  await expect(app.text('No valuations yet')).toBeVisible();
  await app.giveFiles('Import', upload('backup.json', bytes));
  await expect(app.text('1 valuation imported.')).toBeVisible();
  expect(await exported()).toEqual({ ...original, bytes: expect.anything() });

  await app.giveFiles('Import', upload('backup.json', bytes));
  const copy = await exported('Toyota Hilux SR 2019 (imported)');
  expect(copy.photos.map(({ base64 }) => base64)).toEqual(original.photos.map(({ base64 }) => base64));
  expect(copy.valuations[0].id).not.toBe(original.valuations[0].id);
});

// screens.spec.ts also looks for English on every Spanish screen.
test('11. Language', async ({ app, page }) => {
  const title = page.getByRole('heading', { level: 1 });
  await importValuations(app, [{ ...pickup, disclaimer: null }]);
  await app.tap('Settings');
  await app.tap('Español', 'radio');
  await app.tap('1.234,56', 'radio');
  await expect(title).toHaveText('Configuración');
  await reload(page);
  for (const [button, heading] of [
    [PICKUP, 'Ficha técnica'],
    ['Siguiente', 'Métodos'],
    [/^Costo directo/, 'Costo directo'],
    ['Resultados', 'Resultados'],
  ]) {
    await app.tap(button);
    await expect(title).toHaveText(heading);
  }
  const [book] = recalculated([(await app.download('Excel')).bytes]);
  expect(besideLabel(book.Sheets.Resumen, 'Valor concluido')).toBe(395000);
  await app.tap('PDF');
  const text = pdfText(await app.printReport());
  expect(text).toMatch(/MXN 395\.000[^]*Trescientos noventa y cinco mil[^]*Ficha técnica[^]*apoyo técnico/);
  expect(text).not.toMatch(/\b(value|method|years|the)\b/i);
});

// Every test here runs with requests beyond the app's own files blocked, and fails if one is tried.
test('12. No network', async ({ app, page, trespasses }) => {
  await importValuations(app, [pickup]);
  await app.go(PICKUP, 'Next', 'Results');
  await app.download('Excel');
  await app.tap('PDF');
  await expect(app.report).toContainText('MXN 395,000');
  expect(trespasses).toEqual([]);

  // The guard itself: the test's own server under another name counts as elsewhere.
  const elsewhere = page.url().replace('127.0.0.1', 'localhost');
  expect(
    await page.evaluate(
      (url) =>
        fetch(url).then(
          () => 'reached',
          () => 'blocked',
        ),
      elsewhere,
    ),
  ).toBe('blocked');
  expect(trespasses.splice(0)).toEqual([elsewhere]);
});
