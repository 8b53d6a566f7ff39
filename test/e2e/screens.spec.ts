import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { Driver, upload } from '../../dev/driver';
import { drawPhoto } from '../../dev/samples/drawPhoto';
import { sampleValuation, signedValuation } from '../../dev/samples/valuations';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { awkwardWorkbook } from '../support/awkwardWorkbook';
import { english, spanish } from '../support/cases';
import { expect, importValuations, pasteCells, reload, test } from './fixtures';

// Walks through every screen and state on each kind of device, and leaves a picture of each in test-results/.

const DEVICES = [
  { name: 'phone', locale: english, viewport: { width: 390, height: 844 } },
  { name: 'phone', locale: spanish, viewport: { width: 390, height: 844 } },
  { name: 'small phone', locale: spanish, viewport: { width: 320, height: 640 }, isStrained: true },
  { name: 'small phone', locale: english, viewport: { width: 320, height: 640 }, isStrained: true },
  {
    name: 'large text',
    locale: spanish,
    viewport: { width: 320, height: 720 },
    isStrained: true,
    fontScale: 2,
  },
  { name: 'upright tablet', locale: spanish, viewport: { width: 768, height: 1024 }, isStrained: true },
  { name: 'sideways tablet', locale: english, viewport: { width: 1180, height: 820 } },
];

/** A long title and eleven-digit pesos. */
function strained(valuation) {
  const inflate = (amount) => amount * 61_234;
  const { indexation } = valuation.params;
  return {
    ...valuation,
    title: `${valuation.title} doble cabina 4x4 turbodiésel con grúa articulada y equipo de rescate minero`,
    currency: 'COP',
    replacementValue: inflate(valuation.replacementValue),
    comparables: valuation.comparables.map((row) => ({ ...row, price: inflate(row.price) })),
    costLines: valuation.costLines.map((line) => ({ ...line, amount: inflate(line.amount) })),
    params: {
      ...valuation.params,
      indexation: { ...indexation, historicalCost: inflate(indexation.historicalCost) },
    },
  };
}

/** Browsers have no setting for React Native's font scale, so the bundle is given one, with its text sizes to match. */
async function scaleFonts(page, scale) {
  await page.route('**/index-*.js', async (route) => {
    const source = await (await route.fetch()).text();
    const body = source
      .replaceAll('fontScale:1', `fontScale:${scale}`)
      .replace(/(fontSize|lineHeight):(\d+)/g, (_, key, size) => `${key}:${size * scale}`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

/** Applies each text's maxFontSizeMultiplier, which a phone would and a browser does not. */
const capFonts = (page, scale) =>
  page.evaluate((fontScale) => {
    for (const element of document.querySelectorAll('[dir=auto]')) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (let up = 0; up < 5 && !fiber.memoizedProps?.maxFontSizeMultiplier; up++) fiber = fiber.return;
      const cap = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (!cap) continue;
      element.style.fontSize = '';
      element.style.fontSize = `${(parseFloat(getComputedStyle(element).fontSize) * cap) / fontScale}px`;
    }
  }, scale);

const leaves = (strings) =>
  typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(leaves);
const ENGLISH_ONLY = leaves(en).filter((text) => !leaves(es).includes(text));

/** Controls too small for a thumb, and text that runs off the side of the screen. */
const layoutFaults = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=button], [role=radio], [role=checkbox], input, [dir=auto]')].flatMap(
      (element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        if (width === 0 || element.ariaHidden) return [];
        const name = element.getAttribute('aria-label') ?? element.textContent;
        if (left < -1 || right > innerWidth + 1) return `off screen: ${name}`;
        return element.matches('div[dir=auto], h1, h2') || Math.min(width, height) >= 43.5
          ? []
          : `too small: ${name}`;
      },
    ),
  );

/** A picture of the whole page, however far it scrolls. */
async function photograph(page, path) {
  const viewport = page.viewportSize();
  const hidden = await page.evaluate(() =>
    document.querySelector('[role=dialog]')
      ? 0
      : Math.max(
          ...[...document.querySelectorAll('div')].map((box) =>
            getComputedStyle(box).overflowY === 'auto' ? box.scrollHeight - box.clientHeight : 0,
          ),
        ),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + hidden });
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

for (const { name, locale, viewport, isStrained, fontScale } of DEVICES) {
  test.describe(() => {
    test.use({ viewport, locale: locale === spanish ? 'es-CO' : 'en-MX' });

    test(`${name} in ${locale.language}`, async ({ page }, info) => {
      const { t } = locale;
      const app = new Driver(page);
      const starting = (text) => new RegExp(`^${text}`);
      let count = 0;
      async function inspect(state) {
        await page.mouse.move(0, 0);
        if (fontScale) await capFonts(page, fontScale);
        // A passing message is judged once it has faded in.
        await expect(page.locator('[role=main] [style*="opacity: 0."]')).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false })
          .analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
            state,
          )
          .toEqual([]);
        expect.soft(await layoutFaults(page), state).toEqual([]);
        const lines = (await page.locator('body').innerText()).split('\n');
        if (locale === spanish)
          expect
            .soft(
              ENGLISH_ONLY.filter((text) => lines.includes(text) || lines.includes(text.toUpperCase())),
              state,
            )
            .toEqual([]);
        await photograph(page, info.outputPath(`${String(++count).padStart(2, '0')}-${state}.png`));
      }

      if (fontScale) await scaleFonts(page, fontScale);
      await page.goto('/');
      await expect(app.text(t('library.empty'))).toBeVisible();
      await inspect('library-empty');
      await app.go(t('library.new'), t('action.save'));
      await inspect('asset-errors');
      await app.type(t('field.yearMade'), 2001);
      await app.type(t('field.usefulLifeYears'), 15);
      await app.tap(/^4 /, 'radio');
      await app.tap(t('action.next'));
      await inspect('methods-empty');
      await app.tap(starting(t('method.regressionInFull')));
      await inspect('regression-empty');
      await app.tap(t('results.title'));
      await inspect('results-empty');
      await app.tap(t('action.library'));

      await app.giveFiles(t('library.import'), upload('cut.json', Buffer.from('{"formatVersion":1,')));
      await expect(app.text(t('transfer.importFailed'))).toBeVisible();
      await inspect('import-refused');
      await app.tap(t('action.close'));
      const jpeg = await drawPhoto(page, 0, 800, 600);
      const valuations = [
        signedValuation({ comparables: 6, photos: 3 }),
        sampleValuation(1),
        sampleValuation(3),
      ];
      await importValuations(app, isStrained ? valuations.map(strained) : valuations, () => jpeg);
      await reload(page);
      await expect(app.control(/^Toyota/).locator('img')).toHaveCount(1);
      await inspect('library');
      await app.tap(starting(t('library.actionsFor', { title: 'Toyota' })));
      await inspect('library-menu');
      await app.tap(t('action.delete'));
      await inspect('library-delete');
      await app.go(t('action.cancel'), t('library.menu'), t('library.select'));
      await app.tap(/^Toyota/, 'checkbox');
      await inspect('library-choosing');
      await app.go(t('action.cancel'), t('settings.title'));
      await app.type(t('field.appraiserName'), 'Elena Robles');
      await inspect('settings');
      await app.tap(starting(`${t('field.currency')}:`));
      await inspect('currencies');
      await app.type(t('currency.search'), 'zzz');
      await inspect('currencies-none');
      await app.tap(t('action.cancel'));

      await app.go(t('action.back'), /^Toyota/, starting(t('details.title')));
      await inspect('asset');
      await app.tap(starting(t('photos.numbered', { number: 2 })));
      await inspect('photo');
      await app.go(t('action.close'), t('action.next'));
      await inspect('methods');
      await app.go(starting(t('method.regressionInFull')), /^Comparable 2:/, t('regression.statistics'));
      await inspect('regression');
      await app.tap(t('regression.addExtra'));
      await inspect('regression-extra');
      await pasteCells(app, ' ', [t('table.open'), t('table.paste')]);
      await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
      await inspect('table-source');
      await pasteCells(app, readFileSync('dev/samples/comparables.csv', 'utf8'), [t('table.paste')]);
      await expect(app.text(t('table.skipped'))).toBeVisible();
      await inspect('table-preview');
      await app.tap(starting(`${t('table.role.price')}:`));
      await inspect('pick-list');
      await app.go(t('action.cancel'), starting(`${t('table.line', { line: 11 })}:`));
      await inspect('table-line');
      await app.type('D · Precio', isStrained ? '25.412.110.000' : '415.000');
      await app.go(t('table.apply'), starting(`${t('table.line', { line: 11 })}:`));
      await app.type('B · Año', 2020);
      await inspect('table-correcting');
      await app.tap(t('action.back'));
      await inspect('table-discard');
      await app.go(t('table.discard'), t('table.open'));
      await app.giveFiles(t('table.file'), upload('ofertas.xlsx', awkwardWorkbook()));
      await expect(app.text(t('table.hidden.take'))).toBeVisible();
      await inspect('table-questions');
      await app.pick(t('table.sheet'), 'Notas');
      await inspect('table-no-columns');
      await app.go(t('action.back'), t('methods.title'), /^Mex/);
      await inspect('mex');
      await app.go(t('methods.title'), /^Mars/);
      await app.type(t('field.salvagePercent'), '0.1');
      await app.type(t('field.ageYears'), 2019);
      await inspect('mars-asking');
      await app.go('10 %', t('methods.resetAge'), t('methods.title'), /^Ross/, starting(t('field.formula')));
      await app.tap('Ross-Heidecke', 'radio');
      await app.type(t('field.ageYears'), 6);
      await inspect('ross-published');
      await app.go(t('methods.title'), starting(t('method.directCost')), /^Freight/);
      await inspect('direct-cost');
      await app.go(t('methods.title'), starting(t('method.indexation')));
      await inspect('indexation');

      await app.tap(t('results.title'));
      await inspect('results');
      await app.go(starting(t('adopted.title')), starting(t('results.reportDetails')));
      await app.type(t('field.adoptedValue'), isStrained ? 25123456789 : 410000);
      await app.type(t('field.adoptedReason'), 'Oferta en firme');
      await app.tap(starting(t('method.regression')), 'checkbox');
      await inspect('results-adopted');
      await app.tap('PDF');
      await expect(app.report).toContainText('Oferta en firme');
      await inspect('report');
    });
  });
}
