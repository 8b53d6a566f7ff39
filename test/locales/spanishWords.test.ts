import * as fc from 'fast-check';
import { amountInWords } from '../../src/locales/words';
import { SEEDED } from '../support/arbitraries';

const said = (amount) => amountInWords(amount, 'MXN', 'es').replace(' 00/100 MXN', '').toLowerCase();

const counted = (words, first, step) => words.split(/\s+/).map((word, i) => [word, first + i * step]);
const WORTH = Object.fromEntries([
  ...counted(
    `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis
    diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis
    veintisiete veintiocho veintinueve`,
    0,
    1,
  ),
  ...counted('treinta cuarenta cincuenta sesenta setenta ochenta noventa cien', 30, 10),
  ...counted(
    'ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos',
    100,
    100,
  ),
  ...Object.entries({ y: 0, un: 1, veintiún: 21 }),
]);
const SCALES = [
  [/billón|billones/, 1e12],
  [/millón|millones/, 1e6],
  [/mil/, 1e3],
];

/** A misspelt word makes it NaN. */
function readBack(words) {
  const [name, size] = SCALES.find(([scale]) => scale.test(words)) ?? [];
  if (!name) return (words.match(/\S+/g) ?? []).reduce((total, word) => total + WORTH[word], 0);
  const [count, rest] = words.split(name);
  return (count.trim() ? readBack(count) : 1) * size + readBack(rest);
}

const BAD_GRAMMAR = [
  /uno [mb]il/,
  /(un|ún)$/,
  /(^|ón |ones )un mil( |$)/,
  /ciento( [mb]il|$)/,
  /cien (?![mb]il)/,
  /(?<!nta) y /,
  /nta (?!y |[mb]il)/,
  /(?<!(^|ón |ones )un) [mb]illón/,
  /(^|ón |ones )un [mb]illones/,
];
function expectWellSaid(amount) {
  const words = said(amount);
  expect([words, readBack(words), BAD_GRAMMAR.filter((fault) => fault.test(words))]).toEqual([
    words,
    amount,
    [],
  ]);
}

test.each([
  [16, 'dieciséis'],
  [21, 'veintiuno'],
  [16_016, 'dieciséis mil dieciséis'],
  [31_000, 'treinta y un mil'],
  [100_100, 'cien mil cien'],
  [101_001, 'ciento un mil uno'],
  [1_001_000, 'un millón mil'],
  [116_023_026, 'ciento dieciséis millones veintitrés mil veintiséis'],
  [1_001_000_000, 'mil un millones'],
  [21_021_021_021, 'veintiún mil veintiún millones veintiún mil veintiuno'],
  [1_000_001_000_000, 'un billón un millón'],
])('%d is "%s"', (amount, words) => {
  expect(said(amount)).toBe(words);
});

test('every group of three digits is spelt and shortened rightly in every place', () => {
  for (let group = 0; group < 1000; group++)
    for (const place of [1, 1e3, 1e6, 1e9, 1_001_001_001]) expectWellSaid(group * place);
});

test('any amount reads back as itself', () => {
  fc.assert(fc.property(fc.integer({ min: 0, max: 1e13 - 1 }), expectWellSaid), { ...SEEDED, numRuns: 1000 });
});
