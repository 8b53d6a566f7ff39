import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jpegLike } from '../support/arbitraries';
import { casePath, readCase } from '../support/cases';
import { near } from '../support/near';

const scratch = mkdtempSync(join(tmpdir(), 'peritia-test-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const run = (command, ...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', `dev/${command}.ts`, ...args], { encoding: 'utf8' });

function fileWith(name, content) {
  writeFileSync(join(scratch, name), content);
  return join(scratch, name);
}

test('appraise prints results, notes and regression statistics', () => {
  const { rows, subject, ...regression } = readCase('regression-statistics.json')[1];
  const expected = [{ ...readCase('valuations.expected.json')[0], notes: ['fewComparables'], regression }];
  expect(near(JSON.parse(run('appraise', casePath('pickup.json')).stdout), expected)).toMatchObject(expected);
});

test('appraise --out writes the report, the workbook and an export with the same photos', () => {
  const file = readCase('pickup.json');
  const { id } = file.valuations[0];
  file.valuations[0].photos = [{ id: 'front', caption: 'Front', order: 0 }];
  file.photos = [{ id: 'front', base64: jpegLike(1) }];
  const out = join(scratch, 'out');
  run(
    'appraise',
    fileWith('photos.json', JSON.stringify(file)),
    '--out',
    out,
    '--language',
    'es',
    '--decimal',
    ',',
  );

  expect(readdirSync(out)).toEqual([`${id}.html`, `${id}.xlsx`, 'export.json']);
  expect(readFileSync(join(out, `${id}.html`), 'utf8')).toMatch(
    /Informe de avalúo[^]*base64,\/9j[^]*MXN 395\.000/,
  );
  expect(JSON.parse(readFileSync(join(out, 'export.json'), 'utf8')).photos).toEqual(file.photos);
});

test('appraise refuses a bad file with the app’s message, and writes nothing', () => {
  const out = join(scratch, 'refused');
  const { status, stdout, stderr } = run('appraise', fileWith('empty.json', ''), '--out', out);
  expect([status, stdout, stderr, existsSync(out)]).toEqual([
    1,
    '',
    'File is not a valuation export. It is empty.\n',
    false,
  ]);
});

test('comparables prints rows and skipped lines', () => {
  const { stdout } = run(
    'comparables',
    fileWith('cars.csv', 'precio;año;km\n14.000;2020;9.500\nUS$ 900;2020;1'),
    '--year',
    '2026',
    '--currency',
    'MXN',
  );
  expect(JSON.parse(stdout)).toEqual({
    rows: [{ price: 14000, ageYears: 6, usage: 9500 }],
    skipped: [{ line: 3, reason: expect.stringContaining('another currency') }],
  });
});

test('comparables takes the table’s own currency unless it is given one', () => {
  const rowsIn = (...options) =>
    JSON.parse(
      run('comparables', fileWith('usd.csv', 'Price (USD),Year,Km\n900,2020,1'), '--year', '2026', ...options)
        .stdout,
    ).rows;
  expect([rowsIn().length, rowsIn('--currency', 'MXN').length]).toEqual([1, 0]);
});

test('comparables refuses a table that lacks a column', () => {
  const { status, stdout, stderr } = run(
    'comparables',
    fileWith('doors.csv', 'price,year,doors\n100,2020,4'),
    '--year',
    '2026',
  );
  expect([status, stdout, stderr]).toEqual([1, '', expect.stringContaining('No column is set for “Usage”')]);
});
