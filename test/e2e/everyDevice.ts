import { AxeBuilder } from '@axe-core/playwright';
import { Driver } from '../../dev/driver';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { english, spanish } from '../support/cases';
import { expect, test } from './fixtures';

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
      if (!cap || cap >= fontScale) continue;
      element.style.fontSize = element.dataset.uncapped ??= element.style.fontSize;
      element.style.fontSize = `${(parseFloat(getComputedStyle(element).fontSize) * cap) / fontScale}px`;
    }
  }, scale);

const leaves = (strings) =>
  typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(leaves);
const ENGLISH_ONLY = leaves(en).filter((text) => !leaves(es).includes(text));

/** Controls too small for a thumb, and text that runs off the side of the screen where nothing scrolls sideways. */
const layoutFaults = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=button], [role=radio], [role=checkbox], input, [dir=auto]')].flatMap(
      (element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        if (width === 0 || element.ariaHidden) return [];
        const name = element.getAttribute('aria-label') ?? element.textContent;
        let strip = element;
        while (strip && getComputedStyle(strip).overflowX !== 'auto') strip = strip.parentElement;
        if (!strip && (left < -1 || right > innerWidth + 1)) return `off screen: ${name}`;
        return element.matches('div[dir=auto], h1, h2, h3') || Math.min(width, height) >= 43.5
          ? []
          : `too small: ${name}`;
      },
    ),
  );

/** The labels that Paper's buttons cut short. */
const cutLabels = (page) =>
  page
    .getByTestId('button-text')
    .evaluateAll((labels) =>
      labels.filter((label) => label.scrollWidth > label.clientWidth + 1).map((label) => label.textContent),
    );

/** Amounts that break across lines, or run past their field or their box. */
const brokenFigures = (page) =>
  page.evaluate(() => {
    const amount = /\d{1,3}([.,]\d{3})+([.,]\d+)?/g;
    const faults = [...document.querySelectorAll('input[inputmode]')]
      .filter((input) => input.scrollWidth > input.clientWidth + 1)
      .map((input) => `cut short: ${input.ariaLabel}`);
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      for (const { 0: figure, index } of text.data.matchAll(amount)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + figure.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        const boxes = [text.parentElement, text.parentElement.parentElement];
        const edge = Math.min(...boxes.map((box) => box.getBoundingClientRect().right));
        const overhang = range.getBoundingClientRect().right - edge;
        if (lines.size > 1 || overhang > 1) faults.push(`broken: ${text.data}`);
      }
    }
    return faults;
  });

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

export const starting = (text) => new RegExp(`^${text}`);

/** Runs a walk on each kind of device. `inspect` checks what is on screen, and leaves a picture in test-results/. */
export function onEveryDevice(subject, walk) {
  for (const { name, locale, viewport, isStrained, fontScale } of DEVICES) {
    test.describe(() => {
      test.use({ viewport, locale: locale === spanish ? 'es-CO' : 'en-MX' });

      test(`${subject}: ${name} in ${locale.language}`, async ({ page }, info) => {
        const { t } = locale;
        const app = new Driver(page);
        let count = 0;
        async function inspect(state) {
          await page.mouse.move(0, 0);
          // A page follows its header.
          await page.evaluate(
            () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 1000 })),
          );
          if (fontScale) await capFonts(page, fontScale);
          // A passing message is judged once it has faded in.
          await expect(page.locator('[role=main] [style*="opacity: 0."]')).toHaveCount(0);
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ iframes: false, resultTypes: ['violations'] })
            .analyze();
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
              state,
            )
            .toEqual([]);
          expect.soft(await layoutFaults(page), state).toEqual([]);
          expect.soft(await cutLabels(page), state).toEqual([]);
          expect.soft(await brokenFigures(page), state).toEqual([]);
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
        await walk({ app, page, t, inspect, isStrained, fontScale });
      });
    });
  }
}
