import { Driver } from '../../dev/driver';
import { english, spanish } from '../support/cases';
import { expect, test } from './fixtures';
import { screenFaults } from './screenFaults';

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

async function faultsOn(page, { locale, fontScale }) {
  // A page follows its header.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 1000 })),
  );
  if (fontScale) await capFonts(page, fontScale);
  // A passing message is judged once it has faded in.
  await expect(page.locator('[role=main] [style*="opacity: 0."]')).toHaveCount(0);
  return screenFaults(page, locale.language);
}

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
  for (const device of DEVICES) {
    const { name, locale, viewport, isStrained, fontScale } = device;
    test.describe(() => {
      test.use({ viewport, locale: locale === spanish ? 'es-CO' : 'en-MX' });

      test(`${subject}: ${name} in ${locale.language}`, async ({ page }, info) => {
        const { t } = locale;
        const app = new Driver(page);
        let count = 0;
        async function inspect(state) {
          await page.mouse.move(0, 0);
          // A screen that changed while it was being read is read again.
          const faults = await faultsOn(page, device);
          expect.soft(faults.length > 0 ? await faultsOn(page, device) : faults, state).toEqual([]);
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
