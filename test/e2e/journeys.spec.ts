import { readFileSync } from 'node:fs';
import { utils, write } from 'xlsx';
import { Driver, upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { exportOf } from '../../dev/samples/exportOf';
import { sampleValuation } from '../../dev/samples/valuations';
import { hasReferenceData, pickup, pickupWith, readReference, referenceRows } from '../support/cases';
import {
  addComparables,
  expect,
  importValuations,
  pasteCells,
  reload,
  startValuation,
  test,
} from './fixtures';

const PICKUP = /^Toyota Hilux SR 2019/;
const REGRESSION = /^Multiple Linear Regression/;
const rows = pickup.comparables.map(({ price, ageYears, usage }) => [price, ageYears, usage]);

async function openPickup(app, changes, ...buttons) {
  await importValuations(app, [pickupWith(changes)]);
  await app.go(PICKUP, ...buttons);
}

async function enterPickup(app) {
  await app.tap('New');
  for (const [label, text] of [
    ['Brand', 'Toyota'],
    ['Model', 'Hilux SR'],
    ['Serial or VIN', pickup.asset.serial],
    ['Title'],
    ['Year made', 2019],
    ['Useful life', 15],
    ['Usage', 118000],
    ['Location', 'Querétaro'],
  ]) {
    if (text) await app.type(label, text);
    await app.pressReturn();
  }
  await app.type('Notes', pickup.asset.notes);
  await app.tap(/^2 Good/, 'radio');
  await app.type('Acquisition date', '2019-06-14');
  await app.type('Valuation date', '2026-11-03');
  await app.tap('Next');
}

test.describe('in Mexico', () => {
  test.use({ locale: 'en-MX', timezoneId: 'America/Mexico_City' });

  test('the pickup, typed in by hand, comes to MXN 395,000 and is still there after a reload', async ({
    app,
    page,
  }) => {
    await enterPickup(app);
    await app.tap(REGRESSION);
    await addComparables(app, rows);
    await app.go('Methods', /^Mex/);
    await app.type('New replacement value', '$620,000');
    await expect(app.text('Good (c = 4)')).toBeVisible();
    await app.go('Methods', /^Direct Cost/);
    for (const [i, { label, amount }] of pickup.costLines.entries()) {
      await app.tap(i ? 'Add another' : 'Add');
      await expect(app.field('Cost line')).toBeFocused();
      await page.keyboard.type(`${label}\n${amount}`);
    }
    await app.tap('Helio', 'radio');
    await app.go('Methods', /^Indexation/);
    await expect(app.field('Historical cost')).toBeFocused();
    await page.keyboard.type('432000\n103,3\n141.7');
    await app.tap('Helio', 'radio');
    await app.go('Methods', 'Tick all ready');
    await app.tap('Use Sales Comparison', 'checkbox');
    await app.go('Results', 'Save');
    await expect(app.text('Saved as complete')).toBeVisible();

    await reload(page);
    await expect(app.control(PICKUP)).toContainText('3 Nov 2026CompleteMXN 395,000');
    await app.go(PICKUP, 'Next', 'Results', 'PDF');
    await expect(app.report).toContainText(
      /MXN 395,000[^]*14 June 2019[^]*395,281\.94[^]*Bed liner and tow bar/,
    );
  });

  test('with pasted comparables, the pickup reaches its report within 12 typed fields and 35 taps', async ({
    app,
  }) => {
    await enterPickup(app);
    await app.tap(REGRESSION);
    await pasteCells(app, ['Price\tAge\tKm', ...rows.map((row) => row.join('\t'))].join('\n'));
    await app.go('Use 6 rows', 'Methods', /^Ross/);
    await app.type('New replacement value', 620000);
    await app.go('Methods', 'Tick all ready');
    await expect(app.result).toHaveText('6 of 8 selected');
    await app.go('Results', 'PDF');
    await expect(app.report).toContainText(
      /368,220\.90[^]*346,580\.00[^]*429,040\.00[^]*279,336\.31[^]*418,028\.80/,
    );
    // The return key counts as a tap.
    expect([app.typedFields, app.taps]).toEqual([11, 24]);
  });
});

test('thirty real Accords, typed in, give R’s prediction', async ({ app }) => {
  test.skip(!hasReferenceData, 'REFERENCE_DATA is not set');
  const { subject, prediction } = readReference('sales/expected.json').sets.accord;
  await startValuation(app);
  await app.tap(REGRESSION);
  await app.type('Subject usage', subject.usage);
  await addComparables(app, referenceRows('sales/accord.csv'));
  await expect(app.result).toContainText(
    prediction.toLocaleString('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  );
});

test('a useful life changed on Ross survives going back through the asset sheet', async ({ app, page }) => {
  await openPickup(app, {}, 'Next', /^Ross/);
  await app.type('Useful life', 20);
  await app.go('Back', 'Back');
  await expect(app.field('Useful life')).toHaveValue('20');
  await app.type('Location', 'León');
  await app.tap('Library');
  await expect(app.control(PICKUP)).toContainText('Draft');
  await reload(page);
  await app.go(PICKUP, 'Next', /^Ross/);
  await expect(app.field('Useful life')).toHaveValue('20');
});

test('a reload one second after typing keeps what was typed, readable or not', async ({ app, page }) => {
  await app.tap('New');
  await app.type('Brand', 'Komatsu');
  await app.type('Usage', '12345678901.5');
  await app.type('Year made', 'about 2010');
  await page.waitForTimeout(1000);
  await reload(page);
  await app.tap(/^Komatsu/);
  await expect(app.field('Usage')).toHaveValue('12,345,678,901.5');
  await expect(app.field('Year made')).toHaveValue('about 2010');
  await expect(app.text('This is not a number')).toBeVisible();
});

test('an untouched valuation is not kept, and Save names what is missing', async ({ app, page }) => {
  await app.go('New', 'Save');
  await expect(page.getByRole('alert')).toHaveText(Array(4).fill('Required'));
  await expect(app.field('Title')).toBeFocused();
  await app.tap('Back');
  await expect(app.text('No valuations yet')).toBeVisible();
});

test('a focused amount has no grouping, and an ambiguous one is asked about', async ({ app, page }) => {
  await openPickup(app, {}, 'Next', /^Ross/);
  const value = app.field('New replacement value');
  await value.click();
  await page.keyboard.press('End');
  await page.keyboard.press('Backspace');
  await expect(app.result).toContainText('42,904.00');
  await value.fill('620.000');
  await expect(app.result).toContainText('Check how the new replacement value is typed');
  await app.tap('620000');
  await expect(value).toHaveValue('620,000');
  await expect(app.result).toContainText('429,040.00');
});

test('an override is flagged and can be taken back', async ({ app }) => {
  await openPickup(app, {}, 'Next', 'Results');
  await app.tap(/^Mars/, 'checkbox');
  await expect(app.result).toContainText('MXN 379,000');
  await expect(app.text('Recommended average395,281.94')).toBeVisible();
  await app.tap('Use the recommendation');
  await app.tap('None', 'radio');
  await expect(app.result).toContainText('MXN 395,281.94');
});

test('an adopted value needs a reason, and Results says when inputs move the calculated one', async ({
  app,
}) => {
  await openPickup(app, { selectedMethods: ['ross'] }, 'Next', /^Ross/, 'Results', /^Adopt your own value/);
  await app.type('Adopted value', '415,500.5');
  await app.tap('PDF');
  await expect(app.text('There is no final value to report. Needs the reason')).toBeVisible();
  await app.type('Reason', 'A firm offer');
  await expect(app.result).toContainText(
    'MXN 415,500.50Adopted by the appraiserCalculated value: MXN 429,000',
  );
  await app.tap('Back');
  await app.type('Salvage', 0);
  await app.tap('Results');
  await expect(app.text('has moved from 429,000 to 408,000')).toBeVisible();
  await app.tap('Keep my figure');
  await expect(app.text('has moved')).toBeHidden();
});

test('review notes lead to what settles them', async ({ app }) => {
  await openPickup(app, { asset: { usefulLifeYears: 6 } }, 'Next', 'Results', 'Enter the remaining life');
  await app.type('Remaining life', 8);
  await app.tap('Update the useful life');
  await expect(app.result).toContainText('MXN 395,000');
  await app.tap('Review the comparables');
  await expect(app.result).toContainText('Regression value');
  await app.go('Results', 'Back');
  await expect(app.result).toHaveText('7 of 8 selected');
});

test('a published formula is a choice, and Direct Cost follows it', async ({ app }) => {
  const asset = { yearMade: 2012, usefulLifeYears: 30 };
  await openPickup(
    app,
    { replacementValue: 1600000, salvagePercent: 20, asset },
    'Next',
    /^Helio/,
    /^Formula/,
  );
  await app.tap('Hélio de Caires', 'radio');
  await expect(app.result).toContainText('Needs the maintenance');
  await app.pick('Maintenance', /^Normal/);
  await app.pick('Workload', /^Normal/);
  await expect(app.result).toContainText('928,461.37');
  await app.go('Methods', /^Direct Cost/);
  await expect(app.control('Hélio de Caires', 'radio')).toBeChecked();
});

test('a deleted comparable comes back in its place', async ({ app }) => {
  await openPickup(app, {}, 'Next', REGRESSION, /^Comparable 2:/, 'Delete');
  await expect(app.control(/^Comparable 2: 399,000/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.control(/^Comparable 2: 418,000/)).toBeVisible();
  await expect(app.result).toContainText('368,220.90');
});

test('an undo lapses at the next edit', async ({ app }) => {
  await openPickup(app, {}, 'Next', REGRESSION);
  await pasteCells(app, 'Price\tAge\tKm\n300000\t10\t180000');
  await app.tap('Use 1 row');
  await expect(app.control('Undo')).toBeVisible();
  await app.type('Subject age', 8);
  await expect(app.control('Undo')).toBeHidden({ timeout: 2000 });
});

test('a change to miles converts the comparables too, so the value stands', async ({ app, page }) => {
  await openPickup(app, {});
  await app.pick('Unit', 'miles');
  await app.tap('Convert');
  await expect(app.field('Usage')).toHaveValue('73,322');
  await app.tap('Next');
  await expect(app.control(REGRESSION)).toContainText('368,22');
  await app.control('Use Mars', 'checkbox').focus();
  await page.keyboard.press('Space');
  await expect(app.result).toHaveText('6 of 8 selected');
});

test('a messy file is previewed before anything changes', async ({ app }) => {
  await openPickup(app, {}, 'Next', REGRESSION, 'Paste or file');
  await app.giveFiles('Choose a file', upload('list.csv', readFileSync('dev/samples/comparables.csv')));
  await expect(app.control(/^Line 11: The price is in another currency/)).toBeVisible();
  await app.tap('Replace', 'radio');
  await expect(app.control('Use 9 rows')).toBeVisible();
  await app.tap('Leave the flagged rows out', 'checkbox');
  await app.go(/^Line 10: 390,000/, 'Leave this line out', 'Use 6 rows');
  await expect(app.result).toContainText('368,220.90');
  await expect(app.text('Hilux SR, único dueño')).toBeVisible();
});

test('a workbook in miles converts, and can give an extra variable', async ({ app }) => {
  const book = utils.book_new();
  utils.book_append_sheet(book, utils.aoa_to_sheet([['Notes']]), 'Read me');
  utils.book_append_sheet(
    book,
    utils.aoa_to_sheet([
      ['Price', 'Year', 'Miles', 'Power'],
      [400000, 2020, 1000, 150],
    ]),
    'Sales',
  );
  await openPickup(app, { comparables: [] }, 'Next', REGRESSION, 'Paste or file');
  await app.giveFiles(
    'Choose a file',
    upload('sales.xlsx', write(book, { type: 'buffer', compression: true })),
  );
  await expect(app.control('Convert miles to km', 'checkbox')).toBeChecked();
  await app.pick('Extra variable', /^D · Power/);
  await app.tap('Use 1 row');
  await expect(app.control('Comparable 1: 400,000; 6; 1,609; 150')).toBeVisible();
  await expect(app.field('Variable name')).toHaveValue('Power');
});

test('the library searches without accents, sorts, pages, duplicates and exports a selection', async ({
  app,
  page,
}) => {
  await importValuations(
    app,
    Array.from({ length: 45 }, (_, seed) => sampleValuation(seed)),
  );
  const menus = page.getByRole('button', { name: /^Actions for/ });
  await app.tap('Name', 'radio');
  await expect(menus.first()).toHaveAccessibleName(/Cummins/);
  await expect(async () => {
    await menus.last().scrollIntoViewIfNeeded({ timeout: 500 });
    await expect(menus.last()).toHaveAccessibleName(/Toyota Hilux SR 2021/, { timeout: 200 });
  }).toPass();

  await page.getByRole('searchbox').fill('QUERETARO demo000000001');
  await expect(menus).toHaveCount(1);
  await app.go(/^Actions for/, 'Duplicate');
  await expect(menus).toHaveCount(2);
  await app.go('Export options', 'Select to export');
  await app.tap(/Draft/, 'checkbox');
  await app.tap(/Complete/, 'checkbox');
  expect(JSON.parse((await app.download('Export')).bytes).valuations).toHaveLength(2);
  await page.getByRole('searchbox').fill("100%_' OR 1");
  await expect(app.text('Nothing matches')).toBeVisible();
  await app.tap('Settings');
  expect(JSON.parse((await app.download('Export all')).bytes).valuations).toHaveLength(46);
});

test('a swipe to the left asks before deleting', async ({ app, page }) => {
  await importValuations(app, [pickup]);
  await app.control(PICKUP).hover({ position: { x: 280, y: 50 } });
  await page.mouse.down();
  await page.mouse.move(60, (await app.control(PICKUP).boundingBox()).y + 50, { steps: 12 });
  await page.mouse.up();
  await expect(app.text('Delete this valuation?')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.control(PICKUP)).toBeVisible();
});

test('a bad file and a cancelled import write nothing', async ({ app, page }) => {
  await app.giveFiles('Import', upload('notes.json', Buffer.from('{"hello":1}')));
  await expect(app.text('File is not a valuation export.')).toBeVisible();
  await app.tap('Close');
  await app.giveFiles(
    'Import',
    upload('large.json', await exportOf(Array.from({ length: 8000 }, (_, seed) => sampleValuation(seed)))),
  );
  await app.tap('Cancel');
  await expect(app.text('Cancelled. Nothing was changed.')).toBeVisible();
  await reload(page);
  await expect(app.text('No valuations yet')).toBeVisible();
});

test('photos stop at ten, are stored upright without metadata, and can be captioned, moved and removed', async ({
  app,
  page,
}) => {
  await openPickup(app, {});
  const plain = await drawPhoto(page, 0, 80, 60);
  const turnedByExif = Buffer.from(
    'ffe10022457869660000' + '4d4d002a00000008' + '0001011200030000000100060000' + '00000000',
    'hex',
  );
  const sideways = Buffer.concat([plain.subarray(0, 2), turnedByExif, plain.subarray(2)]);
  await app.giveFiles(
    'Gallery',
    [sideways, ...Array(10).fill(plain)].map((jpeg, i) => upload(`${i}.jpg`, jpeg, 'image/jpeg')),
  );
  await expect(app.text('A valuation holds at most 10 photos.')).toBeVisible();
  await app.tap('Photo 1');
  await app.type('Caption', 'Odometer');
  await app.go('Move later', 'Next photo', 'Remove', 'Remove', 'Close', 'Library', /^Actions for/);

  const { valuations, photos } = JSON.parse((await app.download('Export')).bytes);
  expect(valuations[0].photos.map(({ caption }) => caption)).toEqual(['', 'Odometer', ...Array(7).fill('')]);
  expect(atob(photos[1].base64)).not.toContain('Exif');
  await page.setContent(`<img src="data:image/jpeg;base64,${photos[1].base64}">`);
  await expect(page.locator('img')).toHaveJSProperty('naturalHeight', 80);
});

test('a second tab says so, and opens once the first is closed', async ({ app, page, context }) => {
  await importValuations(app, [pickup]);
  const second = new Driver(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Peritia is open in another tab.')).toBeVisible();
  await page.close();
  await second.tap('Try again');
  await expect(second.control(PICKUP)).toBeVisible();
});
