import { appraise } from '../../src/core/appraise';
import { asComplete, blankValuation, duplicateOf } from '../../src/core/lifecycle';
import { NO_APPRAISER } from '../../src/core/settings';
import { findingsOf, reportDateOf, textsStated, validUntil } from '../../src/core/statements';
import { pickupWith } from '../support/cases';

const NOW = { instant: '2027-02-01T10:00:00.000Z', today: '2027-02-01' };
const draft = (changes) => pickupWith({ status: 'draft', ...changes });
const statedBy = (valuation) => textsStated(valuation, findingsOf(appraise(valuation)));

test.each([
  ['2026-11-03', 'P90D', '2027-02-01'],
  ['2026-11-03', 'P6M', '2027-05-03'],
  ['2026-08-31', 'P6M', '2027-02-28'],
  ['2027-08-31', 'P6M', '2028-02-29'],
  ['2028-02-29', 'P12M', '2029-02-28'],
  ['2026-11-03', null, null],
  [null, 'P6M', null],
])('a report of %s that holds for %s ends on %s', (reportDate, validity, last) => {
  expect(validUntil(draft({ reportDate, validity }))).toBe(last);
});

test('a report is dated on its completion, unless a date was chosen', () => {
  const completed = (reportDate) => asComplete(draft({ reportDate }), NO_APPRAISER, '2026-11-05');
  expect([draft(), completed(null), completed('2026-11-04')].map(reportDateOf)).toEqual([
    null,
    '2026-11-05',
    '2026-11-04',
  ]);
});

test.each([
  [{ selectedMethods: ['regression', 'ross'] }, ['incomeNotUsed']],
  [{ selectedMethods: ['regression'] }, ['costNotUsed', 'incomeNotUsed']],
  [{ selectedMethods: ['regression', 'directCost'], comparables: [] }, ['marketNotUsed', 'incomeNotUsed']],
  [{ selectedMethods: [] }, ['marketNotUsed', 'costNotUsed', 'incomeNotUsed']],
])('an approach is explained where none of its methods has a value: %j', (changes, expected) => {
  expect(statedBy(draft(changes)).notUsed).toEqual(expected);
});

test.each([
  [{ basisOfValue: null }, []],
  [{ basisOfValue: 'fair', forcedPercent: 50 }, ['fairDefinition', 'forcedLiquidationDefinition']],
  [
    { basisOfValue: 'orderlyLiquidation', orderlyPercent: 75, forcedPercent: 400 },
    ['orderlyLiquidationDefinition'],
  ],
])('each value stated is defined once: %j', (changes, expected) => {
  expect(statedBy(draft(changes)).definitions).toEqual(expected);
});

test('a new valuation takes the wording from Settings, and nothing else of the signer', () => {
  const settings = {
    ...NO_APPRAISER,
    currency: 'USD',
    roundingMode: 'auto',
    validity: 'P90D',
    certification: 'Mine',
  };
  const valuation = blankValuation('id', NOW, settings);
  expect(valuation).toMatchObject({ validity: 'P90D', certification: 'Mine', scopeOfWork: null });
  expect(valuation).not.toHaveProperty('logo');
});

test('a duplicate keeps the wording, and drops the dates and the inspection', () => {
  const wording = { validity: 'P6M', scopeOfWork: 'Mine' };
  const dropped = {
    reportDate: '2026-11-04',
    inspection: 'inspected',
    inspectionDate: '2026-11-02',
    inspectedBy: 'Ana',
  };
  const original = asComplete(draft({ ...wording, ...dropped }), NO_APPRAISER, '2026-11-05');
  expect(duplicateOf(original, String, NOW)).toMatchObject({
    ...wording,
    completedOn: null,
    reportDate: null,
    inspection: null,
    inspectionDate: null,
    inspectedBy: '',
  });
});
