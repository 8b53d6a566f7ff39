import { appraise } from '../../src/core/appraise';
import { typicalErrors } from '../../src/core/methods/regression';
import { NO_APPRAISER } from '../../src/core/settings';
import { subjectOf } from '../../src/documents/facts';
import { buildReport } from '../../src/documents/report/buildReport';

/** What the report is checked against. */
export function calculationOf(valuation) {
  const { regression, ...appraisal } = appraise(valuation);
  return {
    ...appraisal,
    statistics: regression?.statistics,
    errors: regression && typicalErrors(regression),
  };
}

export const reportPage = (valuation, locale) =>
  buildReport({ ...subjectOf(valuation, NO_APPRAISER, locale), paperSize: 'letter', photos: new Map() });

/** The report without its charts: a line for each heading, paragraph, fact and row, with | between cells. */
export const reportLines = (valuation, locale) =>
  reportPage(valuation, locale)
    .replace(/^[^]*<body>|<figure class="chart"[^]*?<\/figure>/g, '')
    .replace(/\s+/g, ' ')
    .replace(/<span class="marked">/g, '*')
    .replace(/<div class="quiet">|<\/(td|th|dt)>/g, '|')
    .replace(/<\/(tr|dd|h\d|p|caption)>|<(dl|p)\b[^>]*>/g, '\n')
    .replace(/<[^>]*>|&#39;/g, '')
    .split('\n')
    .map((line) => line.trim());

/** The text with each figure as JavaScript writes it. A wrong separator leaves it in two. */
export const withPlainFigures = (text, decimalSep) =>
  decimalSep === '.'
    ? text.replace(/(?<=\d),(?=\d{3}(?!\d))/g, '')
    : withPlainFigures(
        text.replace(/[.,;]/g, (mark) => (mark === ',' ? '.' : ',')),
        '.',
      );

export const figuresIn = (text) => (text.match(/-?\d+(\.\d+)?/g) ?? []).map(Number);

/** What a calculator makes of a printed expression. */
export function evaluate(expression) {
  const operators = { '×': '*', '÷': '/', '−': '-', '^': '**', '²': '**2' };
  const source = expression.replace(/[×÷−^²]/g, (sign) => operators[sign]);
  return new Function('min', 'max', 'exp', `return ${source}`)(Math.min, Math.max, Math.exp);
}

const counting = (words, first, step) => words.split(' ').map((word, i) => [word, first + i * step]);
const ADDED = Object.fromEntries([
  ...counting('zero one two three four five six seven eight nine ten eleven twelve', 0, 1),
  ...counting('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...counting('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...counting('cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce', 0, 1),
  ...counting('quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós', 15, 1),
  ...counting('veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve', 23, 1),
  ...counting('treinta cuarenta cincuenta sesenta setenta ochenta noventa cien', 30, 10),
  ...counting('ciento doscientos trescientos cuatrocientos quinientos', 100, 100),
  ...counting('seiscientos setecientos ochocientos novecientos', 600, 100),
  ...Object.entries({ y: 0, un: 1, veintiún: 21 }),
]);
const SCALES = {
  hundred: 100,
  thousand: 1e3,
  million: 1e6,
  billion: 1e9,
  mil: 1e3,
  millón: 1e6,
  millones: 1e6,
};

/** Reads a whole number written out in English or Spanish. */
export const numberInWords = (words) =>
  words
    .toLowerCase()
    .split(/[ -]/)
    .reduce(
      (total, word) =>
        total + (ADDED[word] ?? (total % SCALES[word] || 1) * SCALES[word] - (total % SCALES[word])),
      0,
    );
