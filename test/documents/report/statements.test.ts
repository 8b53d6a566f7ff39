import { SAMPLE_APPRAISER } from '../../../dev/samples/valuations';
import { blankOf } from '../../../src/core/fields/field';
import { asComplete } from '../../../src/core/lifecycle';
import { differingSettings, NO_APPRAISER, SETTINGS_FIELDS } from '../../../src/core/settings';
import { readSettingsRecord } from '../../../src/documents/exchange/readRecords';
import { appraiserFacts, engagementFacts, subjectOf, termsFacts } from '../../../src/documents/facts';
import { html } from '../../../src/documents/report/html';
import {
  approachesNotUsed,
  letterhead,
  scopeBlocks,
  termsBlocks,
} from '../../../src/documents/report/statements';
import { localeFor } from '../../../src/locales/locale';
import { AWKWARD_TEXTS, LOGO, withTextEverywhere } from '../../support/arbitraries';
import { pickup, pickupWith } from '../../support/cases';

const FIRM = { ...SAMPLE_APPRAISER, logo: LOGO };
const draft = (changes) =>
  pickupWith({ status: 'draft', disclaimer: null, inspectionDate: null, ...changes });
const subject = (valuation, device = NO_APPRAISER, language = 'en') =>
  subjectOf(valuation, device, localeFor(language, '.'));
const printed = (...given) =>
  html`${[letterhead, scopeBlocks, approachesNotUsed, termsBlocks].map((blocksOf) => blocksOf(subject(...given)))}`
    .source;

test.each([
  [{}, undefined],
  [{ inspection: 'inspected' }, 'The asset was inspected.'],
  [{ inspectionDate: '2026-11-02' }, 'The asset was inspected on 2 November 2026.'],
  [{ inspectedBy: 'Paz S.A.' }, 'The asset was inspected by Paz S.A.'],
  [
    { inspectionDate: '2026-11-02', inspectedBy: 'Ana' },
    'The asset was inspected on 2 November 2026 by Ana.',
  ],
  [
    { inspection: 'notInspected', inspectionDate: '2026-11-02', inspectedBy: 'Ana' },
    'The asset was not inspected.',
  ],
])('the inspection is stated only as far as it was told: %j', (changes, sentence) => {
  expect(subject(draft(changes), FIRM).statements.inspection[0]?.text).toBe(sentence);
});

test('the cover gives the report’s date and validity, and no date for an inspection that was not made', () => {
  const valuation = draft({ validity: 'P6M', inspection: 'notInspected', inspectionDate: '2026-11-02' });
  expect(engagementFacts(subject(asComplete(valuation, FIRM, '2026-11-05'))).map(({ text }) => text)).toEqual(
    ['Not inspected', '5 November 2026', '6 months, until 5 May 2027'],
  );
});

test('the certification and who inspected stand right above the signature', () => {
  expect(printed(draft({ inspectedBy: 'Ana' }), FIRM)).toMatch(
    /no interest in the asset[^<]*fee does not depend[^<]*<\/p><p class="typed">The asset was inspected by Ana.<\/p><\/div><div class="signature/,
  );
});

test('what was completed before the statements existed makes none of them', () => {
  const old = { ...pickup, basisOfValue: 'market', inspectionDate: '2026-11-02' };
  expect(termsFacts(subject(old, FIRM)).map(({ label }) => label)).toEqual(['Disclaimer']);
  expect(engagementFacts(subject(old)).map(({ label }) => label)).toEqual([
    'Basis of value',
    'Inspection date',
  ]);
  expect(scopeBlocks(subject(old))).toEqual([]);
});

test('a complete valuation prints its own firm or none, never the device’s', () => {
  const [theirs, unsigned] = [FIRM, NO_APPRAISER].map((signer) => asComplete(draft(), signer, '2026-11-05'));
  expect(printed(theirs, { ...NO_APPRAISER, email: 'paz@example.com' })).toMatch(
    /data:image\/png[^]*elena@robles/,
  );
  expect(printed(unsigned, FIRM)).not.toMatch(/<img|robles/i);
  expect(appraiserFacts(subject(unsigned, FIRM))).toEqual([]);
});

test('an unedited text follows the language, an edited one stays, and an emptied one is left out', () => {
  const report = printed(draft({ scopeOfWork: 'Desk review.', certification: '' }), FIRM, 'es');
  expect(report).toMatch(/Desk review\.[^]*No se atribuyeron ingresos/);
  expect(report).not.toMatch(/Declaraciones del perito|honorarios/);
});

test('typed statements and contact details stay text', () => {
  const typed = AWKWARD_TEXTS.join();
  const report = printed(withTextEverywhere(draft({ basisOfValue: 'fair' }), typed), {
    ...FIRM,
    firm: typed,
    website: typed,
  });
  expect(report).not.toContain('<script');
  expect(report).toContain(`inspected by ${html`${typed}`.source}.`);
});

describe('settings in an export', () => {
  const own = { ...blankOf(SETTINGS_FIELDS), ...FIRM, currency: 'MXN', certification: 'Mine' };
  const vast = Buffer.from(LOGO, 'base64').fill(0x7f, 18, 20).toString('base64');

  test('keep the logo and the texts', () => {
    expect(readSettingsRecord(JSON.parse(JSON.stringify(own)))).toEqual(own);
  });

  test('leave the device’s texts alone where the file has none', () => {
    const { certification, ...older } = own;
    expect(differingSettings(readSettingsRecord(older), own)).toEqual([]);
  });

  test.each(['not a picture', LOGO.slice(0, 60), vast])(
    'refuse a logo that is foreign, cut short or vast (%#)',
    (logo) => {
      expect(() => readSettingsRecord({ ...own, logo })).toThrow('notAnExport');
    },
  );
});
