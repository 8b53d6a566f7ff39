import { strFromU8, unzipSync } from 'fflate';
import { read, utils } from 'xlsx';
import { SAMPLE_APPRAISER } from '../../../dev/samples/valuations';
import { withAsset } from '../../../src/core/edits';
import { isCounted, lineOf } from '../../../src/core/projects/assetLine';
import { allAssets, assetListOf } from '../../../src/core/projects/assetList';
import { totalsOf } from '../../../src/core/projects/totals';
import { sum } from '../../../src/core/statistics/summary';
import { projectSubjectOf } from '../../../src/documents/projectFacts';
import { buildProjectWorkbook } from '../../../src/documents/workbook/project/buildProjectWorkbook';
import { AWKWARD_TEXTS } from '../../support/arbitraries';
import { english, machineShop, spanish } from '../../support/cases';
import { seededProject } from '../../support/seededProject';

const built = (project, locale = english, checkpoint) =>
  buildProjectWorkbook(project, SAMPLE_APPRAISER, locale, checkpoint);
const sheetsOf = async (...job) => read(await built(...job)).Sheets;
const rowsOf = (sheet) => utils.sheet_to_json(sheet, { range: 3 });
const linesOf = (sheet) => utils.sheet_to_json(sheet, { header: 1 });
const withEach = (project, change) => ({
  ...project,
  assets: assetListOf(allAssets(project.assets).map(change)),
});

test('the Summary stores the total, what it lacks, the Draft mark and the signer', async () => {
  expect(linesOf((await sheetsOf(machineShop)).Summary)).toEqual(
    expect.arrayContaining([
      [expect.stringMatching(/· Draft$/)],
      ['Total value (MXN)', 2_689_650],
      ['Unvalued assets, which the totals lack', 3],
      ['Machinery', 10, 3, '—', 1_315_300, 987_000, 723_700],
      ['Appraiser', 'Elena Robles'],
    ]),
  );
  const signed = {
    ...machineShop,
    status: 'complete',
    signer: { ...SAMPLE_APPRAISER, appraiserName: 'Ana Ruiz' },
  };
  expect(linesOf((await sheetsOf(signed, spanish)).Resumen)).toEqual(
    expect.arrayContaining([['Informe de avalúo · Concluido'], ['Perito valuador', 'Ana Ruiz']]),
  );
});

test('an asset has the number that the report’s schedule gives it, and those outside it follow', async () => {
  const project = seededProject(7, 60);
  const { lines } = projectSubjectOf(project, SAMPLE_APPRAISER, english);
  const rows = rowsOf((await sheetsOf(project)).Assets).map((row) => [row['No.'], row.Tag]);
  expect(rows.slice(0, lines.length)).toEqual(lines.map(({ own }, i) => [i + 1, own.tag]));
  expect(new Set(rows.map(([, tag]) => tag)).size).toBe(60);
});

test('an unvalued row says why, and a value from elsewhere is marked as an input', async () => {
  const rows = rowsOf((await sheetsOf(machineShop)).Assets);
  const filled = (heading) => rows.flatMap((row) => (row[heading] ? [[row.Tag, row[heading]]] : []));
  expect(filled('Why it has no value')).toEqual([
    ['M-07', 'No usable index for its acquisition date'],
    ['M-08', 'Enter or correct the condition'],
    ['M-11', 'Needs an index in the currency of its cost'],
  ]);
  expect(filled('Adopted unit value')).toEqual([['V-02', 18_500]]);
  expect(filled('Remark')).toContainEqual(['V-01', 'Its value enters as an input']);
});

test('every unvalued row names its cause, and formulas keep to their own row and to common functions', async () => {
  const project = seededProject(7, 300);
  const sheets = await sheetsOf(project);
  const rows = rowsOf(sheets.Assets);
  allAssets(project.assets).forEach((asset) => {
    const { reason } = lineOf(project, asset);
    const why = rows.find(({ Tag }) => Tag === asset.tag)['Why it has no value'];
    expect(why).toMatch(reason && isCounted(asset) ? /\S$/ : /^$/);
    if (why.includes('limit')) expect(reason.id).toBe('resultTooLarge');
  });

  const formulas = Object.values(sheets).flatMap((sheet) => Object.values(sheet).flatMap(({ f }) => f ?? []));
  const common = `ABS AND ATANH COLUMN COUNT COUNTA COUNTIF COUNTIFS EXP IF IFERROR INDEX ISBLANK ISNUMBER LOG10 MATCH MAX MIN
    MOD MONTH N NOT OR ROUND SMALL SUM SUMIF SUMIFS SUMPRODUCT TANH TRIM UPPER VLOOKUP YEAR`;
  expect(new Set(formulas.join(' ').match(/\w+(?=\()/g))).toEqual(new Set(common.split(/\s+/)));
  const lastRow = Object.entries(sheets.Assets).flatMap(
    ([address, { f }]) => (/\D304$/.test(address) && f) || [],
  );
  expect(new Set(lastRow.join(' ').match(/(?<=\b[A-Z]{1,2})\d+\b|!/g))).toEqual(new Set(['304']));
});

test('typed text stays text', async () => {
  const texts = [...AWKWARD_TEXTS, 'a\u0001b', '_x0041_', '$&'];
  const project = withEach(seededProject(1, texts.length), (asset, i) => ({ ...asset, tag: texts[i] }));
  const { Assets } = await sheetsOf(project);
  expect(texts.map((_, i) => Assets[`B${5 + i}`]).map(({ t, v, f }) => [t, v, f])).toEqual(
    expect.arrayContaining(texts.map((text) => ['s', text, undefined])),
  );
});

test('places past the first 200 are added up together', async () => {
  const project = withEach(seededProject(1, 230), (asset, i) => withAsset(asset, { location: `Bay ${i}` }));
  const places = linesOf((await sheetsOf(project)).Summary).filter(([name]) =>
    /^(Bay|Other locations)/.test(name),
  );
  const { total, valued, unvalued } = totalsOf(project);
  expect([places.length, ...[1, 4].map((j) => sum(places.map((cells) => cells[j])))]).toEqual([
    201,
    valued + unvalued,
    total,
  ]);
});

test('a row takes under 5 kB however long its formulas, with progress and Cancel', async () => {
  const project = seededProject(1, 200);
  const progress = [];
  const parts = unzipSync(await built(project, english, (done) => void progress.push(done)));
  expect(parts['xl/worksheets/sheet2.xml'].length / 200).toBeLessThan(5000);
  expect([progress.length > 5, progress.at(-1)]).toEqual([true, 1]);

  const cancel = jest.fn(() => Promise.reject(new Error('Cancelled')));
  await expect(built(project, english, cancel)).rejects.toThrow('Cancelled');
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('each column is wide enough for its amounts of thirteen digits', async () => {
  const project = withEach(machineShop, (asset) => ({ ...asset, quantity: null, replacementValue: 5e11 }));
  const { Sheets } = read(await built(project), { cellStyles: true });
  const room = ['Summary', 'Assets', 'Reconciliation'].flatMap((name) =>
    Object.entries(Sheets[name]).flatMap(([address, { t, w }]) =>
      t === 'n' ? Sheets[name]['!cols'][utils.decode_cell(address).c].width - w.length : [],
    ),
  );
  expect(Math.min(...room)).toBeGreaterThanOrEqual(3);
  // The headline is set larger.
  expect(Sheets.Summary['!cols'][1].width).toBeGreaterThan((Sheets.Summary.B4.w.length * 14) / 11 + 2);
});

test('every cell has its address and every text is shared, as simple viewers need', async () => {
  const xml = strFromU8(unzipSync(await built(seededProject(1, 1001)))['xl/worksheets/sheet2.xml']);
  expect([xml.includes('<c r="B1000"'), /<c (?!r=)/.test(xml), xml.includes('inlineStr')]).toEqual([
    true,
    false,
    false,
  ]);
});
