import { spawnSync } from 'node:child_process';
import { strToU8, zipSync } from 'fflate';
import { compare } from '../../dev/hermes/compare';

const verdictOn = (node, hermes) =>
  compare([{ name: 'pickup', ...node }], hermes ? [{ name: 'pickup', ...hermes }] : []);
const workbookOf = (xml) => ({
  base64: Buffer.from(zipSync({ 'sheet1.xml': strToU8(xml) })).toString('base64'),
});

test('without HERMES the command says that it was skipped, and succeeds', () => {
  const options = { encoding: 'utf8', env: { ...process.env, HERMES: undefined } };
  expect(spawnSync('npm', ['run', '-s', 'test:hermes'], options)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Skipped: set HERMES/),
  });
});

test('a difference is given with its check and its first place', () => {
  expect(verdictOn({ text: 'MXN 393,000' }, { text: 'MXN 394,000' }).faults).toEqual([
    'pickup: differs at character 7\n  Node:   "MXN 393,000"\n  Hermes: "MXN 394,000"',
  ]);
});

test.each([
  ['0.4172933', '0.4172933', { identical: 1, faults: [] }],
  ['[366899.05769975483,1]', '[366899.0576997549,1]', { nearlySo: 1, faults: [] }],
  ['[366899.05769975483,1]', '[366899.0576997549,2]', { faults: [expect.stringContaining('character 21')] }],
  ['366899.05769975483', '366899.05869975483', { faults: [expect.any(String)] }],
  ['9999999999999.01', '9999999999999.02', { faults: [expect.any(String)] }],
  ['0.417293', '0.417294', { faults: [expect.any(String)] }],
  ['whole', 'who', { faults: [expect.stringContaining('character 4')] }],
])('only an unrounded figure’s last digits may differ: %s and %s', (node, hermes, verdict) => {
  expect(verdictOn({ text: node }, { text: hermes })).toMatchObject(verdict);
});

test('a workbook’s difference is shown in its XML', () => {
  expect(verdictOn(workbookOf('<v>1</v>'), workbookOf('<v>2</v>')).faults[0]).toMatch(/Hermes: .*<v>2<\/v>/);
});

test.each([
  [{ error: 'TypeError' }, { error: 'TypeError' }, 'pickup: threw on Node: TypeError'],
  [{ text: '1' }, { error: 'TypeError' }, 'pickup: threw on Hermes: TypeError'],
  [{ text: '1' }, null, 'pickup: gave nothing on Hermes'],
])('a check that throws or never ends fails: %j, %j', (node, hermes, fault) => {
  expect(verdictOn(node, hermes).faults).toEqual([fault]);
});
