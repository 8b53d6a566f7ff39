import { test as base, expect } from '@playwright/test';
import { Driver, upload } from '../../dev/driver';
import { exportOf } from '../../dev/samples/exportOf';

export { expect };

export const test = base.extend({
  /** Blocks every request beyond the app's own files. An attempt at one, or an error in the page, fails the test. */
  trespasses: [
    async ({ context, baseURL }, provide) => {
      const trespasses = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          trespasses.push(route.request().url());
          return route.abort();
        },
      );
      await context.routeWebSocket(/./, (socket) => trespasses.push(socket.url()));
      context.on(
        'request',
        (request) => request.method() !== 'GET' && trespasses.push(`${request.method()} ${request.url()}`),
      );
      context.on('weberror', (error) => trespasses.push(error.error().stack));
      await provide(trespasses);
      expect(trespasses).toEqual([]);
    },
    { auto: true },
  ],

  /** A fresh install. */
  app: async ({ page }, provide) => {
    await page.goto('/');
    await provide(new Driver(page));
  },
});

const thisYear = new Date().getFullYear();

export async function importValuations(app, valuations, jpegOf) {
  await app.giveFiles(/^Import(ar)?$/, upload('export.json', await exportOf(valuations, jpegOf)));
  await expect(app.text(/(imported|importados?)\.|Se import(ó|aron) /)).toBeVisible();
}

/** From the library to Method selection, with an asset five years into a life of ten. */
export async function startValuation(app) {
  await app.tap('New');
  await app.type('Year made', thisYear - 5);
  await app.pressReturn();
  await app.type('Useful life', 10);
  await app.tap(/^1 New/, 'radio');
  await app.tap('Next');
}

export async function addComparables(app, rows) {
  for (const [price, age, usage] of rows) {
    await app.tap('Add');
    await app.type('Price', price);
    await app.pressReturn();
    await app.type('Age', age);
    await app.pressReturn();
    await app.type('Usage', usage);
  }
}

export async function pasteCells(app, text, buttons = ['Paste or file', 'Paste cells']) {
  await app.page.evaluate((cells) => navigator.clipboard.writeText(cells), text);
  await app.go(...buttons);
}

/** A browser drops a reload that overlaps the step back in history by which a screen or dialog closes. */
export const reload = (page) => expect(() => page.reload()).toPass({ timeout: 15_000 });
