import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { read } from 'xlsx';

export const pdfText = (pdf) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });

export const pdfPages = (pdf) => pdfText(pdf).split('\f').slice(0, -1);

/** Each image's page, width and height. */
export const pdfImages = (pdf) =>
  execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' })
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => line.trim().split(/\s+/).map(Number))
    .map(([page, , , width, height]) => ({ page, width, height }));

/** Without this, LibreOffice trusts the values stored in the file. */
const ALWAYS_RECALCULATE = `<?xml version="1.0"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Calc/Formula/Load">
    <prop oor:name="OOXMLRecalcMode" oor:op="fuse"><value>0</value></prop>
  </item>
</oor:items>`;

/** The workbooks as LibreOffice calculates them. */
export function recalculated(workbooks) {
  const folder = mkdtempSync(join(tmpdir(), 'peritia-calc-'));
  const profile = join(folder, 'profile');
  mkdirSync(join(profile, 'user'), { recursive: true });
  writeFileSync(join(profile, 'user/registrymodifications.xcu'), ALWAYS_RECALCULATE);
  const names = workbooks.map((_, i) => `${i}.xlsx`);
  names.forEach((name, i) => writeFileSync(join(folder, name), workbooks[i]));
  const options = [
    `-env:UserInstallation=${pathToFileURL(profile)}`,
    '--headless',
    '--convert-to',
    'xlsx',
    '--outdir',
    'out',
  ];
  execFileSync('soffice', [...options, ...names], { cwd: folder, stdio: 'ignore' });
  const books = names.map((name) => read(readFileSync(join(folder, 'out', name))));
  rmSync(folder, { recursive: true });
  return books;
}

/** The value in the cell to the right of a label. */
export function besideLabel(sheet, label) {
  const address = Object.keys(sheet).find(
    (cell) => cell.startsWith('A') && String(sheet[cell].v).startsWith(label),
  );
  return sheet[address.replace('A', 'B')].v;
}
