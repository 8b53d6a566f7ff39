import { SAMPLE_APPRAISER } from '../../../dev/samples/valuations';
import { withAsset } from '../../../src/core/edits';
import { asComplete } from '../../../src/core/lifecycle';
import { CURVES } from '../../../src/core/methods/curves';
import { allAssets, assetListOf } from '../../../src/core/projects/assetList';
import { buildProjectReport } from '../../../src/documents/report/project/buildProjectReport';
import { pacedProjectReport, projectReportParts } from '../../../src/documents/report/project/reportParts';
import { english, machineShop, spanish } from '../../support/cases';
import { plant, projectReport, reportJob, withEachAsset, withPhotos } from '../../support/reportedProjects';
import { visitedShop, withTagged } from '../../support/visitedShop';

const textOf = (page) =>
  page
    .replace(/^[^]*<div class="stamp">.*?<\/div>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
const reportText = (...job) => textOf(projectReport(...job));
const sighted = (sighting, fields) => withEachAsset(plant(10, fields), (asset) => ({ ...asset, sighting }));

test('an incomplete total is marked Draft, and says how many assets it lacks', () => {
  expect(reportText(machineShop)).toMatch(
    /^Valuation report Draft Machine shop Total value MXN 2,689,650 .* This total lacks 3 assets/,
  );
  expect(projectReport(machineShop)).toContain('<div class="stamp">Draft · Machine shop</div>');
});

test('a complete report is no draft, and prints the signer on record', () => {
  const page = projectReport(
    asComplete(plant(10), { ...SAMPLE_APPRAISER, appraiserName: 'Ana Paz' }, '2026-11-05'),
  );
  expect(page).not.toMatch(/Draft|lack/);
  expect(page).not.toContain(SAMPLE_APPRAISER.appraiserName);
  expect(textOf(page)).toMatch(/I have no interest in any of the assets.* Appraiser’s signature Ana Paz/);
});

test('a liquidation basis is the headline, once every line has its percentage', () => {
  const forced = { ...machineShop, basisOfValue: 'forcedLiquidation' };
  expect(reportText(forced)).toMatch(
    /Machine shop Forced liquidation value MXN 1,532,610 One million five hundred .* MXN Total value MXN 2,689,650/,
  );
  expect(reportText({ ...forced, forcedPercent: null })).toContain(
    'Machine shop Forced liquidation value — Some assets have no percentage',
  );
});

test('each asset outside the schedule or the register is listed, with its reason', () => {
  expect(reportText(machineShop)).toMatch(
    new RegExp(
      [
        'Assets not found \\(1\\)',
        'M-09 Hoist',
        'Excluded assets \\(1\\)',
        'M-10 Forklift',
        'Assets not in the register \\(1\\)',
        'V-02 Trailer, not in the register Line 10',
        'Unvalued assets \\(3\\)',
        'M-07 Drill, older than the index The index starts in January 2008',
      ].join('.*'),
    ),
  );
  const leased = withEachAsset(machineShop, (asset) => ({ ...asset, exclusionReason: 'On lease' }));
  expect(reportText(leased).match(/\S+ \S+ \S+ On lease/g)).toEqual(['M-10 Forklift, leased On lease']);
});

test('lines are marked as not inspected, assumed or the asset’s own', () => {
  const text = reportText(machineShop);
  expect(text).toContain(
    'M-02 Press, bought used 1 265,000 199,000 146,000 2019-02 310,000 103.216 143.142 754,442.18 28 36* Good 10',
  );
  expect(text).toContain(
    'O-01 Chair † 24 17,600 13,200 9,700 2022-08 1,290 100 108.2432 1,396.34 4 8 Good‡ 5',
  );
});

test.each([
  [
    'found',
    { inspectedBy: 'Ana Paz' },
    'A site visit was made by Ana Paz. Every asset in the schedule was inspected.',
    0,
  ],
  [
    'unchecked',
    { inspection: 'inspected' },
    'A site visit was made. No asset in the schedule is recorded as inspected.',
    10,
  ],
  ['unchecked', {}, 'No asset in the schedule is recorded as inspected.', 10],
  ['found', { inspection: 'notInspected' }, 'The assets were not inspected.', 10],
])(
  'the certification of %s assets with %j claims no more than was done',
  (sighting, fields, claim, marked) => {
    const text = reportText(sighted(sighting, fields));
    expect(text).toContain(`My fee does not depend on the values reported. ${claim}`);
    expect(text.match(/†(?! Not inspected)/g) ?? []).toHaveLength(marked);
  },
);

test('each series has its source and last period, and a stale one is pointed out though confirmed', () => {
  expect(reportText(machineShop)).toMatch(
    /Producer prices Invented MXN Sep 2026 143.142 .* 17.65 MXN per USD Central bank/,
  );
  expect(reportText(machineShop)).not.toContain('more than twelve months');
  const valuationDate = '2028-06-01';
  const indexSeries = machineShop.indexSeries.map((series) => ({ ...series, confirmedFor: valuationDate }));
  expect(reportText({ ...machineShop, valuationDate, indexSeries })).toContain(
    'US machinery ends more than twelve months',
  );
});

test.each([
  [[], [true, true]],
  [['workings'], [false, true]],
  [
    ['workings', 'photos'],
    [false, false],
  ],
])('omitting the annexes %j leaves the others', (omittedAnnexes, shown) => {
  const project = withPhotos({ ...machineShop, omittedAnnexes }, 1);
  const photos = new Map(
    allAssets(project.assets)
      .slice(1)
      .map((asset) => [asset.photos[0].id, 'AAAA']),
  );
  const text = textOf(buildProjectReport({ ...reportJob(project), photos }));
  expect([
    /own methods Line 9 · V-01 Pickup.* Multiple Linear Regression/.test(text),
    /Annex: photos Line 2 · M-02 .* Not found · M-09 .* 1 photo was left out/.test(text),
  ]).toEqual(shown);
});

test.each([english, spanish])('no state of a project prints a gap in $language', (locale) => {
  const unread = { typed: '1,2,3' };
  for (const project of [
    { ...machineShop, assets: assetListOf([]) },
    { ...machineShop, classes: [], indexSeries: [], exchangeRates: [] },
    { ...machineShop, classes: machineShop.classes.map((one) => ({ ...one, usefulLifeYears: unread })) },
    withEachAsset(machineShop, (asset) => ({ ...asset, quantity: unread, bookValue: unread })),
    sighted('missing'),
    plant(90, { isVaried: true }),
  ])
    expect(reportText(project, locale)).not.toMatch(/undefined|NaN|null|\[object|\{\{/);
});

test('the varied plant uses every curve', () => {
  const formulas = /class="formulas[^]*?<\/table>/.exec(projectReport(plant(90, { isVaried: true })))[0];
  for (const curve of Object.keys(CURVES)) expect(formulas).toContain(`>${english.t(`method.${curve}`)}<`);
});

test('typed text stays text', () => {
  const typed = '<img src=x>';
  const named = (one) => ({ ...one, name: typed, source: typed, usefulLifeSource: typed });
  const project = withEachAsset(
    {
      ...machineShop,
      title: typed,
      classes: machineShop.classes.map(named),
      indexSeries: machineShop.indexSeries.map(named),
    },
    (asset) =>
      withAsset(
        { ...asset, title: typed, tag: typed, exclusionReason: typed },
        { location: typed, serial: typed },
      ),
  );
  expect(projectReport(project)).not.toContain(typed);
  expect(projectReport(project)).toContain('&lt;img src=x&gt;');
});

test('the parts are each under 5 MB, load only their own photos, and together say what the whole does', async () => {
  const project = withPhotos(plant(1500), 1);
  const jpeg = 'A'.repeat(20_000);
  const [load, progress, texts] = [jest.fn(async () => jpeg), [], []];
  let shown = 0;
  for await (const part of projectReportParts(reportJob(project), load, (done) => void progress.push(done))) {
    shown += part.split('<img').length - 1;
    expect(Buffer.byteLength(part)).toBeLessThan(5e6);
    expect(load.mock.calls.length).toBeLessThanOrEqual(shown + 1);
    texts.push(textOf(part));
  }
  expect([shown, texts.length > 10, progress.at(-1)]).toEqual([1500, true, 1]);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(texts.join(' ')).toBe(
    textOf(buildProjectReport({ ...reportJob(project), photos: { get: () => 'A' } })),
  );
});

test('a browser’s page is made in steps, and stops at any of them', async () => {
  const job = reportJob(withPhotos(plant(40), 1));
  const [load, progress] = [jest.fn(async ({ id }) => (id === 'asset-0-0' ? null : id)), []];
  const made = await pacedProjectReport(job, load, (done) => void progress.push(done));
  const photos = new Map(Array.from({ length: 39 }, (_, i) => Array(2).fill(`asset-${i + 1}-0`)));
  expect([made.page, made.photosLeftOut]).toEqual([buildProjectReport({ ...job, photos }), 1]);
  expect([progress.length > 80, progress.at(-1)]).toEqual([true, 1]);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));

  load.mockClear();
  await expect(pacedProjectReport(job, load, () => Promise.reject(new Error('Cancelled')))).rejects.toThrow();
  expect(load).not.toHaveBeenCalled();
});

test('the reconciliation leads from the register to what was valued, in both languages', () => {
  expect(reportText(machineShop)).toContain(
    [
      'Lines Units Lines without a cost Historical cost (MXN) Historical cost (USD)',
      'In the register 17 548 1 2,513,360.00 87,000.00',
      'Less not found 1 1 0 77,000.00 —',
      'Less excluded 1 1 0 520,000.00 —',
      'Plus not in the register 1 1 1 — —',
      'Less still unvalued 3 3 0 85,000.00 9,000.00',
      'Valued 13 544 2 1,831,360.00 78,000.00',
    ].join(' '),
  );
  expect(reportText(machineShop)).toContain(
    '99.2 % of the total value: MXN 2,668,800, in 10 of 13 lines. No date of inspection is recorded.',
  );
  expect(reportText(visitedShop, spanish)).toMatch(
    /Bienes registrados 17 548 .* Más renglones por división 2 /,
  );
});

test('the cover, the reconciliation and the certification give the same days and count', () => {
  const days = 'between 28 October 2026 and 30 October 2026';
  expect(reportText(visitedShop)).toMatch(
    new RegExp(
      [
        'Assets inspected 10 of 14',
        'Inspection date 28 October 2026 to 30 October 2026',
        `in 10 of 14 lines. They were inspected ${days}`,
        `The site was visited ${days} by Ana Paz. Assets in the schedule that were inspected: 10 of 14`,
      ].join('.*'),
    ),
  );
  const denied = reportText({ ...visitedShop, inspection: 'notInspected' });
  expect(denied).toContain('No part of the total value is recorded as inspected.');
  expect(denied).not.toContain('October 2026');
});

test('a total that was almost all inspected is not said to be wholly so', () => {
  const found = { sighting: 'found', inspectionDate: '2026-11-02' };
  expect(reportText(withTagged(machineShop, { 'O-01': found, 'O-02': found }))).toMatch(
    /99\.9 % of the total value.* inspected on 2 November 2026\. The date is not recorded for 10 assets/,
  );
});
