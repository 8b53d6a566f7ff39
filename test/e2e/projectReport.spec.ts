import { writeFileSync } from 'node:fs';
import { printToPdf } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { withAsset } from '../../src/core/edits';
import { PAGE_MARGIN, PAPER } from '../../src/documents/report/paper';
import { projectReportParts } from '../../src/documents/report/project/reportParts';
import { stampPages, withBlankMargins, withStampPage } from '../../src/documents/report/stampPages';
import { english, machineShop, spanish } from '../support/cases';
import { plant, projectReport, reportJob, withEachAsset, withPhotos } from '../support/reportedProjects';
import { expect, importValuations, test } from './fixtures';
import { pdfImages, pdfPages } from './outsideTools';

/** A page of the schedule that ran over would leave its header on one sheet and its key on the next. */
function expectWholeSchedule(pdf, count, { t }) {
  const pages = pdfPages(pdf).filter((text) => /^ *\d+ +AF-\d+/m.test(text));
  for (const text of pages)
    expect(text).toMatch(new RegExp(`# +${t('report.asset')}[^]*AF-[^]*${t('schedule.mark.assumed')}`));
  const numbers = pages.flatMap((text) =>
    [...text.matchAll(/^ *(\d+) +AF-\d+/gm)].map(([, number]) => Number(number)),
  );
  expect(numbers).toEqual(Array.from({ length: count }, (_, i) => i + 1));
}

const asWebKit = (page) => page.pdf({ preferCSSPageSize: true, scale: 16 / 15 });

for (const locale of [english, spanish])
  for (const paperSize of ['letter', 'a4'])
    test(`120 assets in ${locale.language} take at most 12 ${paperSize} pages`, async ({ page }, info) => {
      const pdf = await printToPdf(page, projectReport(plant(120, { premise: 'inUse' }), locale, paperSize));
      writeFileSync(info.outputPath('plant.pdf'), pdf);
      expect(pdfPages(pdf).length).toBeLessThanOrEqual(12);
      expectWholeSchedule(pdf, 120, locale);
      expectWholeSchedule(await asWebKit(page), 120, locale);
    });

test('long names and amounts in billions stay in their cells and on their pages', async ({ page }, info) => {
  const long = 'MÁQUINA MOLDEADORA '.repeat(10);
  const varied = plant(60, {
    isVaried: true,
    scale: 1000,
    roundingMode: 'none',
    omittedAnnexes: ['workings'],
  });
  const project = withEachAsset(
    { ...varied, title: long, classes: varied.classes.map((one) => ({ ...one, name: long })) },
    (asset, i) => withAsset({ ...asset, title: i % 2 ? long : 'W'.repeat(200) }, { location: long }),
  );
  const pdf = await printToPdf(page, projectReport(project, spanish, 'a4'));
  writeFileSync(info.outputPath('long.pdf'), pdf);
  expectWholeSchedule(pdf, 60, spanish);
  expectWholeSchedule(await asWebKit(page), 60, spanish);
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize({
    width: Math.floor(((PAPER.a4.width - 2 * PAGE_MARGIN) * 5) / 4),
    height: 900,
  });
  const overflowing = await page
    .locator('.data, .sheet td, .sheet th')
    .evaluateAll((all) =>
      all.filter((one) => one.scrollWidth > one.clientWidth + 1).map((one) => one.textContent),
    );
  expect(overflowing).toEqual([]);
});

test('1,458 assets printed in parts join with running page numbers', async ({ page }, info) => {
  test.slow();
  const printed = [];
  for await (const html of projectReportParts(reportJob(plant(1458), spanish, 'a4'), null, () => undefined))
    printed.push(await printToPdf(page, printed.length ? withBlankMargins(html) : withStampPage(html)));
  expect(printed.length).toBeGreaterThan(1);
  const pdf = Buffer.from(await stampPages(printed[0], printed.slice(1)));
  writeFileSync(info.outputPath('large.pdf'), pdf);
  expectWholeSchedule(pdf, 1458, spanish);
  const pages = pdfPages(pdf);
  for (const [i, text] of pages.entries())
    expect(text.trim()).toMatch(
      new RegExp(`${i ? 'Borrador · Planta Apodaca\\s+' : ''}${i + 1} ?/ ?${pages.length}$`),
    );
});

test('the preview shows a project’s report, with its photos at their printed size', async ({
  app,
  page,
}, info) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const jpegs = [await drawPhoto(page, 0), await drawPhoto(page, 5, 1200, 1600)];
  await importValuations(app, [withPhotos(machineShop, 2)], ({ id }) => jpegs[id.at(-1)]);
  await app.go(/^Machine shop/, 'Results', 'PDF');
  await expect(app.report).toContainText('MXN 2,689,650');
  await page.screenshot({ path: info.outputPath('cover.png') });
  await app.report.getByText('Milling machine').first().scrollIntoViewIfNeeded();
  await page.screenshot({ path: info.outputPath('schedule.png') });
  expect(await app.report.evaluate((body) => body.parentElement.scrollWidth)).toBeLessThanOrEqual(320);
  const pdf = await app.printReport();
  writeFileSync(info.outputPath('photos.pdf'), pdf);
  expect(pdfImages(pdf).map(({ width, height }) => Math.max(width, height))).toEqual(Array(36).fill(400));
});

test('a long report is laid out on screen only as it comes into view', async ({ page }) => {
  await page.setContent(projectReport(plant(1000)));
  const last = page.locator('.sheet').last();
  const isLaidOut = () => last.evaluate((sheet) => sheet.checkVisibility({ contentVisibilityAuto: true }));
  expect(await isLaidOut()).toBe(false);
  await last.evaluate((sheet) => sheet.scrollIntoView());
  await expect.poll(isLaidOut).toBe(true);
});
