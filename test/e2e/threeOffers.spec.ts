import { expect, test } from './fixtures';
import { pdfText } from './outsideTools';

test.use({ locale: 'en-MX', timezoneId: 'America/Mexico_City' });

async function addOffer(app, price, age) {
  await app.tap('Add');
  await app.type('Price', price);
  await app.type('Its age', age);
}

test('three offers, one in dollars, go from New to a PDF of 914,000 within 60 taps', async ({ app }) => {
  await app.tap('New');
  await app.tap('Machine', 'radio');
  for (const entry of Object.entries({
    Brand: 'Acme',
    Model: 'L-200',
    'Serial or VIN': '007',
    'Year made': 2016,
    'Useful life': 20,
    Usage: 6000,
    'Valuation date': '2026-11-03',
  }))
    await app.type(...entry);
  await app.tap(/^3 Fair/, 'radio');
  await app.go('Next', /^Sales Comparison/);

  await addOffer(app, '1,150,000', 8);
  await app.pick('Its condition', /^2 Good/);
  await addOffer(app, 58000, 11);
  await app.tap(/^Currency of Price/);
  await app.tap(/USD/, 'radio');
  await app.tap('Other adjustment');
  await app.type('Other adjustment', 6);
  await app.type('Reason for the adjustment', 'Freight to site');
  await addOffer(app, 905000, 10);
  await app.tap('Sold', 'checkbox');
  await app.type('Asking discount', 10);
  await app.type('Exchange rate for USD', 17.65);
  await app.type('Date of the USD rate', '2026-11-02');
  await app.type('Source of the USD rate', 'Central bank');
  await expect(app.result).toContainText('MXN 913,779.87');

  await app.go('Results', 'PDF');
  const text = pdfText(await app.printReport());
  for (const part of ['MXN 914,000', 'USD 58,000', 'Freight to site', 'Central bank'])
    expect(text).toContain(part);
  expect(app.taps).toBeLessThanOrEqual(60);
});
