import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { printToPdf } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { SAMPLE_APPRAISER, signedValuation } from '../../dev/samples/valuations';
import { subjectOf } from '../../src/documents/facts';
import { buildReport } from '../../src/documents/report/buildReport';
import { PAGE_MARGIN, PAPER } from '../../src/documents/report/paper';
import { stampPages, withStampPage } from '../../src/documents/report/stampPages';
import { feedScripts, viewerPage, zoomScript } from '../../src/documents/report/viewerPage';
import { withTextEverywhere } from '../support/arbitraries';
import { english, pickup, spanish, valuationsIn } from '../support/cases';
import { expect, importValuations, test } from './fixtures';
import { pdfImages, pdfPages, pdfText } from './outsideTools';

const printAsPhone = async (page, html) =>
  Buffer.from(await stampPages(await printToPdf(page, withStampPage(html))));
const print = (page, job, printer = printToPdf) =>
  printer(
    page,
    buildReport({
      ...subjectOf(job.valuation, SAMPLE_APPRAISER, job.locale ?? english),
      appraiser: SAMPLE_APPRAISER,
      paperSize: 'letter',
      photos: new Map(),
      ...job,
    }),
  );
const everyAppraiserField = (text) =>
  Object.fromEntries(Object.keys(SAMPLE_APPRAISER).map((name) => [name, text]));

/** Each Letter page's text between two heights, in points from its top. */
function textBetween(pdf, from, to) {
  const band = ['-x', 0, '-W', PAPER.letter.width, '-y', from, '-H', to - from].map(String);
  return execFileSync('pdftotext', ['-layout', ...band, '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}
const FOOT = PAPER.letter.height - PAGE_MARGIN;

function withLongSources() {
  const valuation = signedValuation({ comparables: 40, photos: 0 });
  const comparables = valuation.comparables.map((row, i) => ({
    ...row,
    description: `Dealer listing ${1040 + i}, Autos del Norte, Monterrey, seen on 3 November 2026`,
  }));
  return { ...valuation, comparables };
}

function fullValuation() {
  const valuation = signedValuation({ comparables: 60, photos: 10 });
  return {
    ...valuation,
    asset: {
      ...valuation.asset,
      notes: `${'The chassis shows no corrosion, and the engine starts at once from cold. '.repeat(70)}End of notes.`,
    },
    comparables: valuation.comparables.map((row, i) => ({
      ...row,
      description: `Dealer listing ${1040 + i}`,
    })),
  };
}

for (const locale of [english, spanish]) {
  for (const paperSize of ['letter', 'a4']) {
    test(`reports in ${locale.language} on ${paperSize} lose nothing and leave no page blank`, async ({
      page,
    }, info) => {
      const valuation = fullValuation();
      const photos = new Map();
      for (const [i, { id }] of valuation.photos.entries())
        photos.set(id, (await drawPhoto(page, i, ...(i % 2 ? [1200, 1600] : []))).toString('base64'));
      const long = 'Word '.repeat(40);
      const pdfs = {
        full: await print(page, { valuation, locale, paperSize, photos }),
        short: await print(page, {
          valuation: { ...pickup, selectedMethods: ['ross'] },
          locale,
          paperSize,
          appraiser: everyAppraiserField(''),
        }),
        crowded: await print(page, {
          valuation: withTextEverywhere({ ...pickup, photos: valuation.photos.slice(1, 2) }, long),
          locale,
          paperSize,
          photos,
          appraiser: everyAppraiserField(long),
        }),
      };

      for (const [name, pdf] of Object.entries(pdfs)) {
        writeFileSync(info.outputPath(`${name}.pdf`), pdf);
        const pages = pdfPages(pdf);
        expect(pages[1].trim(), `${name}: page one stays one page`).toMatch(/^1\. /);
        expect(pages.filter((text) => text.trim().split(/\n+/).length < 2)).toEqual([]);
      }
      const text = pdfText(pdfs.full);
      expect(valuation.comparables.filter(({ description }) => !text.includes(description))).toEqual([]);
      expect(text).toMatch(/End\s+of\s+notes\./);
      expect(pdfImages(pdfs.full)).toHaveLength(11);
      expect(pdfs.full.length).toBeLessThan(5e6);
    });
  }
}

test('page one stays one page when printed 7 % larger, as WebKit does', async ({ page }) => {
  const valuation = signedValuation({ comparables: 6, photos: 1 });
  const photos = new Map([[valuation.photos[0].id, (await drawPhoto(page, 0)).toString('base64')]]);
  const logo = (await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 120 } })).toString('base64');
  const appraiser = { ...SAMPLE_APPRAISER, logo };
  const adopted = { value: 987654321.5, reason: 'A firm offer', calculatedValue: null };
  for (const changes of [
    {},
    { adopted, override: ['ross'], title: 'Toyota Hilux SR 2019 doble cabina turbodiésel con grúa' },
    { orderlyPercent: 75 },
    { adopted, override: ['ross'], basisOfValue: 'forcedLiquidation', orderlyPercent: 75, forcedPercent: 55 },
  ]) {
    await print(page, { valuation: { ...valuation, ...changes }, photos, appraiser, locale: spanish });
    expect(pdfPages(await page.pdf({ preferCSSPageSize: true, scale: 16 / 15 }))[1].trim()).toMatch(/^1\. /);
  }
});

for (const [name, printer] of Object.entries({ browser: printToPdf, phone: printAsPhone })) {
  test(`a ${name} numbers every page, and names the valuation on each inner one`, async ({ page }, info) => {
    const title = 'Grúa "Łódź" Кран \\26 </style> $& 🚜';
    const pdf = await print(page, { valuation: { ...pickup, title, reportNumber: 'Ω-7' } }, printer);
    writeFileSync(info.outputPath('footers.pdf'), pdf);
    const unspaced = (text) => text.replace(/\s/g, '');
    const footers = textBetween(pdf, FOOT, PAPER.letter.height).map(unspaced);
    expect(footers.length).toBeGreaterThan(3);
    expect(footers).toEqual(
      footers.map((_, i) =>
        unspaced(`${i ? `Report number: Ω-7 · ${title}` : ''} ${i + 1} / ${footers.length}`),
      ),
    );
    expect(pdfPages(pdf)[0]).toContain('Three hundred ninety-five thousand');
  });
}

test('forty two-line comparables leave no page half empty, and no row without a header', async ({
  page,
}, info) => {
  const pdf = await print(page, { valuation: withLongSources(), locale: spanish }, printAsPhone);
  writeFileSync(info.outputPath('forty.pdf'), pdf);
  const lowerHalves = textBetween(pdf, PAPER.letter.height / 2, FOOT).slice(1, -1);
  expect(lowerHalves.map((text) => text.trim())).not.toContain('');
  const withRows = pdfPages(pdf).filter((text) => text.includes('Dealer listing'));
  expect(withRows).toHaveLength(3);
  for (const text of withRows) expect(text.split('Dealer listing')[0]).toContain('Precio');
});

test('the preview on a narrow phone leaves a comparable’s description readable', async ({ page }, info) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await print(page, { valuation: withLongSources(), locale: spanish });
  const description = page.getByText('Dealer listing 1040');
  await description.scrollIntoViewIfNeeded();
  await page.screenshot({ path: info.outputPath('narrow.png') });
  expect((await description.boundingBox()).width).toBeGreaterThan(150);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('an adjustment grid of large prices and long texts stays within the margins', async ({ page }, info) => {
  const [offers] = valuationsIn('market.json');
  const comparables = [...offers.comparables, { ...offers.comparables[0], ageYears: 19 }].map((row) => ({
    ...row,
    price: row.price * 1e5,
    description: 'Word '.repeat(40),
    source: `https://example.com/${'listing'.repeat(25)}`,
  }));
  const pdf = await print(page, { valuation: { ...offers, comparables }, locale: spanish, paperSize: 'a4' });
  writeFileSync(info.outputPath('grid.pdf'), pdf);
  expect(pdfText(pdf)).toMatch(/MXN 115\.000\.000\.000|USD 5\.800\.000\.000/);
  const width = Math.floor(((PAPER.a4.width - 2 * PAGE_MARGIN) * 4) / 3);
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize({ width, height: 900 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
});

test('ten heavy photos still make a PDF under 5 MB', async ({ app, page }) => {
  const valuation = fullValuation();
  const heavy = new Map();
  // Padding after the image's end makes a JPEG heavy without changing what it shows.
  for (const [i, { id }] of valuation.photos.entries())
    heavy.set(id, Buffer.concat([await drawPhoto(page, i), Buffer.alloc(700_000, i)]));
  await importValuations(app, [valuation], ({ id }) => heavy.get(id));
  await app.go(/^Toyota/, 'Next', 'Results', 'PDF');
  const pdf = await app.printReport();
  expect([pdfImages(pdf).length, pdf.length < 5e6]).toEqual([11, true]);
});

test('awkward text comes out of the PDF as typed, in every text field', async ({ page }) => {
  const timesPrinted = async (typed) => {
    const pdf = await print(page, {
      valuation: withTextEverywhere(pickup, typed),
      appraiser: everyAppraiserField(typed),
    });
    const text = textBetween(pdf, 0, FOOT).join('');
    const shown = await page.locator('body').innerText();
    return [shown.split(typed).length - 1, ...typed.split('\n').map((line) => text.split(line).length - 1)];
  };
  const [expected] = await timesPrinted('zq');
  expect(expected).toBeGreaterThan(30);
  for (const typed of ['=1+1', '<script>', '007 007', '🚜', 'zq\nqz', '{{x}}$&']) {
    expect(new Set(await timesPrinted(typed)), typed).toEqual(new Set([expected]));
  }
});

test('the phone’s preview page draws a real PDF, near pages only, with no request', async ({
  page,
  context,
}, info) => {
  const valuation = signedValuation({ comparables: 60, photos: 1 });
  const photos = new Map([[valuation.photos[0].id, (await drawPhoto(page, 0)).toString('base64')]]);
  const pdf = await print(await context.newPage(), { valuation, photos });
  const [requests, messages] = [[], []];
  page.on('request', (request) => requests.push(request.url()));
  await page.exposeFunction('tellApp', (message) => messages.push(message));
  await page.evaluate(() => (window.ReactNativeWebView = { postMessage: window.tellApp }));

  await page.setContent(viewerPage());
  await expect.poll(() => messages).toEqual(['ready']);
  for (const script of feedScripts(pdf.toString('base64'))) await page.evaluate(script);
  await expect.poll(() => messages.slice(1)).toEqual(['drawn', 'drawn', 'drawn']);
  await expect(page.locator('main div')).toHaveCount(pdfPages(pdf).length);
  await page.screenshot({ path: info.outputPath('preview.png') });
  const inked = await page
    .locator('canvas')
    .first()
    .evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((level) => level < 200).length / data.length;
    });
  expect(inked).toBeGreaterThan(0.02);

  await page.evaluate(zoomScript(2));
  await page.locator('main div').last().scrollIntoViewIfNeeded();
  await expect(page.locator('main div:last-child canvas')).toHaveJSProperty('offsetWidth', 756);
  await expect(page.locator('main div:first-child canvas')).toHaveCount(0);
  expect(requests).toEqual([]);
});
