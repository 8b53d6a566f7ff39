import * as fc from 'fast-check';
import { appraise } from '../../../src/core/appraise';
import { NO_APPRAISER } from '../../../src/core/settings';
import { subjectOf } from '../../../src/documents/facts';
import { fileNameFor } from '../../../src/documents/fileName';
import { buildReport } from '../../../src/documents/report/buildReport';
import { anyDraft, jpegLike, SEEDED, withTextEverywhere } from '../../support/arbitraries';
import { comparablesOf, english, pickup, pickupWith, spanish } from '../../support/cases';

const reportOf = (valuation, job = {}) =>
  buildReport({
    ...subjectOf(valuation, NO_APPRAISER, job.locale ?? english),
    paperSize: 'letter',
    photos: new Map(),
    ...job,
  });
const textOf = (...job) =>
  reportOf(...job)
    .replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('page one has the value in figures and words, and the sections are numbered without gaps', () => {
  const text = textOf(pickup);
  expect(text).toContain('Final value MXN 395,000 Three hundred ninety-five thousand 00/100 MXN');
  expect(text.match(/ \d\. [A-Z]\w+/g)).toEqual([' 1. Technical', ' 2. Methods', ' 3. Inputs', ' 4. Terms']);
  expect(text).toContain('Good (c = 4)');
  expect(text).not.toMatch(/Client|Owner|Licence|Assumptions|Draft|safer/);
});

test('it follows the language and the decimal separator', () => {
  const text = textOf({ ...pickup, disclaimer: null }, { locale: spanish });
  expect(text).toContain('Valor concluido MXN 395.000 Trescientos noventa y cinco mil 00/100 MXN');
  expect(text).toMatch(/Promedio recomendado 395\.281,94 .*R² 0,9989 .*apoyo técnico/);
});

test('an unticked method appears nowhere, unless another depreciates by it', () => {
  const text = textOf(pickupWith({ selectedMethods: ['mex', 'directCost'] }));
  expect(text).not.toMatch(/Mars|Ross|Regression|Indexation|Exponent/);
  expect(text.slice(text.indexOf('Appendix'))).toMatch(/Mex .* Helio /);
});

test('an override, an adopted value, an effective age and a draft are each flagged', () => {
  const adopted = { value: 410000, reason: 'A firm offer', calculatedValue: null };
  const text = textOf(pickupWith({ status: 'draft', override: ['ross'], effectiveAgeYears: 7.5, adopted }));
  expect(text).toMatch(/Draft .*MXN 410,000 .*Adopted by the appraiser · Calculated value: MXN 411,000/);
  expect(text).toMatch(/Manual override: .*Reason: A firm offer .*Effective age \(e\) 7\.5 years/);
});

test('a published formula goes by its full name, with its own constants', () => {
  const text = textOf(
    pickupWith({
      selectedMethods: ['helio'],
      params: { helio: { formula: 'published', maintenance: 10, workload: 15 } },
    }),
  );
  expect(text).toMatch(/3\.1 Hélio de Caires .*Heavy \(τ = 15\).*Appendix.*1\.347961431/);
});

test.each([
  ['', 4],
  ['Dealer listing 1040, Autos del Norte, Monterrey, seen on 3 November', 5],
])('forty comparables described as "%s" come in %d parts, each with its header', (description, parts) => {
  const comparables = comparablesOf(
    Array.from({ length: 40 }, (_, i) => [500000 - i * 999, i % 9, i * 3000]),
  ).map((row) => ({ ...row, description }));
  expect(textOf({ ...pickup, comparables }).match(/Price \(MXN\) Age/g)).toHaveLength(parts);
});

test('a ticked method with no value leaves no trace', () => {
  const unfinished = { comparables: [], params: { mars: { formula: 'published', interestPercent: null } } };
  const reportWith = (...selectedMethods) => reportOf(pickupWith({ ...unfinished, selectedMethods }));
  expect(reportWith('regression', 'ross', 'mars')).toBe(reportWith('ross'));
});

test('the marks of a copy are in neither the report nor its file name', () => {
  const title = `${pickup.title} (copia 2) (imported)`;
  expect(reportOf({ ...pickup, title })).toBe(reportOf(pickup));
  expect(fileNameFor(title, '2026-11-03', 'pdf')).toBe('Peritia Toyota Hilux SR 2019 2026-11-03.pdf');
});

test('an override is flagged on page one, unless it equals the recommendation', () => {
  expect(textOf(pickupWith({ override: ['ross'] }))).toMatch(/Manual override: .* 1\. Technical sheet/);
  expect(reportOf(pickupWith({ override: appraise(pickup).recommendation.methods }))).toBe(reportOf(pickup));
});

test('photos come in order, and a missing one is said to be left out', () => {
  const photos = ['a', 'b', 'c'].map((id) => ({ id, caption: `View ${id}` }));
  const job = { photos: new Map(['c', 'b'].map((id) => [id, jpegLike(id)])) };
  expect(reportOf({ ...pickup, photos }, job).match(/(?<=base64,)[^"]+/g)).toEqual(
    ['b', 'b', 'c'].map((id) => jpegLike(id)),
  );
  expect(textOf({ ...pickup, photos }, job)).toContain('Photo 1 View b Photo 2 View c 1 photo was left out');
});

test('users’ text stays text, and the page can load and run nothing', () => {
  const report = reportOf(withTextEverywhere(pickup, '"></style><script>alert(1)</script>'));
  expect(report).not.toContain('<script');
  expect(report).toContain(`content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`);
});

test('any draft makes a report without a hole in it', () => {
  fc.assert(
    fc.property(
      anyDraft,
      (draft) => void expect(textOf(draft)).not.toMatch(/undefined|NaN|Infinity|\bnull\b|\[object/),
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test('a draft says so at the foot of every page', () => {
  const footOf = (status) =>
    /class="stamp">(.*?)</.exec(reportOf({ ...pickup, title: 'Van', reportNumber: '7', status }))[1];
  expect(['draft', 'complete'].map(footOf)).toEqual([
    'Draft · Report number: 7 · Van',
    'Report number: 7 · Van',
  ]);
});
