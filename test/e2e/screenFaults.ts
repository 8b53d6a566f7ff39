import { AxeBuilder } from '@axe-core/playwright';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';

async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

const leaves = (strings) =>
  typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(leaves);
const ENGLISH_ONLY = leaves(en).filter((text) => !leaves(es).includes(text));

async function englishLines(page) {
  const lines = (await page.locator('body').innerText()).split('\n');
  return ENGLISH_ONLY.filter((text) => lines.includes(text) || lines.includes(text.toUpperCase()));
}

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
      labels
        .filter((label) => label.scrollWidth > label.clientWidth + 1)
        .map((label) => `cut short: ${label.textContent}`),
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

export const screenFaults = async (page, language) => [
  ...(await accessFaults(page)),
  ...(await layoutFaults(page)),
  ...(await cutLabels(page)),
  ...(await brokenFigures(page)),
  ...(language === 'en' ? [] : await englishLines(page)),
];
