import { pickup, pickupWith } from '../support/cases';
import { expect, importValuations, pasteCells, startValuation, test } from './fixtures';

const PICKUP = /^Toyota Hilux SR 2019/;
const REGRESSION = /^Multiple Linear Regression/;

/** Events carry their own times, so the gap between taps is the same on a slow machine. */
const POINTERS = {
  mouse: (isDown, point, timestamp) => [
    'Input.dispatchMouseEvent',
    { type: isDown ? 'mousePressed' : 'mouseReleased', button: 'left', clickCount: 1, ...point, timestamp },
  ],
  touch: (isDown, point, timestamp) => [
    'Input.dispatchTouchEvent',
    { type: isDown ? 'touchStart' : 'touchEnd', touchPoints: isDown ? [point] : [], timestamp },
  ],
};

for (const [pointer, eventOf] of Object.entries(POINTERS))
  test.describe(`by ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'touch' });

    /** Taps a control, and gives a function that taps the same place again, so many seconds after. */
    async function tapOnce({ page }, control) {
      await control.hover();
      const { x, y, width, height } = await control.boundingBox();
      const point = { x: x + Math.max(width / 2, width - 40), y: y + height / 2 };
      const browser = await page.context().newCDPSession(page);
      const start = Date.now() / 1000;
      async function tapAfter(seconds = 0.2) {
        for (const isDown of [true, false]) await browser.send(...eventOf(isDown, point, start + seconds));
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
      await tapAfter(0);
      return tapAfter;
    }

    test('a double tap on New stops at the asset sheet, and a later tap goes on', async ({ app }) => {
      const again = await tapOnce(app, app.control('New'));
      await expect(app.control('Next')).toBeVisible();
      await again();
      await expect(app.page.getByRole('alert')).toHaveCount(0);
      await again(0.6);
      await expect(app.page.getByRole('alert').first()).toBeVisible();
    });

    test('the keyboard works straight after a stray tap', async ({ app }) => {
      const again = await tapOnce(app, app.control('New'));
      await expect(app.control('Next')).toBeVisible();
      await again();
      await app.control('Back').press('Enter');
      await expect(app.control('New')).toBeVisible();
    });

    test('a double tap on a bin deletes one row', async ({ app }) => {
      await app.go('New', /^Technical details/, 'Plate', 'Fuel', 'Colour');
      const bins = app.page.getByRole('button', { name: /^Delete: / });
      const again = await tapOnce(app, bins.nth(1));
      await expect(bins).toHaveCount(2);
      await again();
      await expect(bins).toHaveCount(2);
    });

    test('a double tap on Use rows keeps the rows and their Undo', async ({ app }) => {
      await startValuation(app);
      await app.tap(REGRESSION);
      await pasteCells(
        app,
        pickup.comparables.map((row) => `${row.price}\t${row.ageYears}\t${row.usage}`).join('\n'),
      );
      const again = await tapOnce(app, app.control('Use 6 rows'));
      await expect(app.control('Undo')).toBeVisible();
      await again();
      await expect(app.control('Undo')).toBeVisible();
      await expect(app.control('Paste or file')).toBeVisible();
    });

    test('a double tap leaves open the dialog that it opened', async ({ app }) => {
      await importValuations(app, [pickup]);
      const again = await tapOnce(app, app.control('Export options'));
      await expect(app.page.getByRole('dialog')).toBeVisible();
      await again();
      await expect(app.page.getByRole('dialog')).toBeVisible();
    });

    test('a double tap does not reach a button that took the place of the first', async ({ app }) => {
      await importValuations(app, [pickup]);
      await app.go('Export options', 'Select to export');
      const again = await tapOnce(app, app.control('Cancel'));
      await app.control('Import').evaluate((button) => (button.onclick = () => (document.title = 'Reached')));
      await again();
      await expect(app.page).not.toHaveTitle('Reached');
    });

    test('quick taps on a pager each turn a page', async ({ app }) => {
      const comparables = Array.from({ length: 60 }, (_, i) => ({
        ...pickup.comparables[0],
        id: `row-${i}`,
      }));
      await importValuations(app, [pickupWith({ comparables })]);
      await app.go(PICKUP, 'Next', REGRESSION);
      const again = await tapOnce(app, app.control('Next page'));
      await again(0.15);
      await again(0.3);
      await expect(app.text(/^46\D+60 of 60/)).toBeVisible();
    });
  });
