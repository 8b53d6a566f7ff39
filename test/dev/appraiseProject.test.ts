import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { casePath, machineShop, readCase } from '../support/cases';

const out = mkdtempSync(join(tmpdir(), 'peritia-test-'));
afterAll(() => rmSync(out, { recursive: true }));

const appraise = (...args) =>
  JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', 'dev/appraise.ts', ...args]));

test('appraise prints a project’s lines and totals, and writes its documents and none for its assets', () => {
  const expected = readCase('machine-shop.expected.json');
  const { id } = machineShop;
  expect(appraise(casePath('machine-shop.json'), '--out', out)).toMatchObject(expected);
  expect(readdirSync(out)).toEqual([`${id}.html`, `${id}.xlsx`, 'export.json']);
  expect(readFileSync(join(out, `${id}.html`), 'utf8')).toContain('2,689,650');
  expect(appraise(join(out, 'export.json'))).toMatchObject(expected);
});
