import { previewComparables } from '../../../src/documents/tables/comparables/previewComparables';
import { readGrids } from '../../../src/documents/tables/grid/readGrids';
import { readIndices } from '../../../src/documents/tables/indices/readIndices';
import { planImport } from '../../../src/documents/tables/register/import/planImport';
import { readRegister } from '../../../src/documents/tables/register/readRegister';
import { asText, asWorkbook } from '../../bench/inputs';
import { mixedPlantOf, NOW, plantOf, READING, registerRows } from '../../bench/plant';
import { sourceOf } from '../../samples/bytes';
import { exportTextOf } from '../../samples/exportOf';
import { sampleValuation } from '../../samples/valuations';
import { bytesAt, pathsLike } from '../given';
import { nextId } from '../memoryLibrary';
import { check, orRefusal, SPANISH } from './check';

function registerInEachFormat(): [string, string | Uint8Array][] {
  const rows = registerRows(mixedPlantOf(120));
  const text = asText(rows);
  const codes = text.split('').map((letter) => letter.charCodeAt(0));
  return Object.entries({
    'a register in XLSX': asWorkbook(rows),
    'a register in XLS': asWorkbook(rows, 'xls'),
    'a register in UTF-8': text,
    'a register in UTF-16': new Uint8Array(Uint16Array.from([0xfeff, ...codes]).buffer),
    'a register in Windows-1252': Uint8Array.from(codes, (code) =>
      code === '€'.charCodeAt(0) ? 0x80 : code,
    ),
  });
}

/** Each file goes to every reader, as a user can pick any file anywhere. */
async function checkReaders(name: string, content: string | Uint8Array) {
  const grids = await readGrids(sourceOf(content));
  await check(
    `${name}: as comparables`,
    orRefusal(() => previewComparables(grids, sampleValuation(0), { replaces: true }, '.')),
  );
  await check(
    `${name}: as an index`,
    orRefusal(() => readIndices(grids, READING.valuationYear)),
  );
  await check(
    `${name}: as a register, imported twice`,
    orRefusal(async () => {
      const register = readRegister(grids, READING);
      const project = planImport(plantOf(0), register, {}, SPANISH, nextId).result(NOW);
      const { matchedCount, revisions } = planImport(project, register, {}, SPANISH, nextId);
      return [register, await exportTextOf([project]), matchedCount, revisions];
    }),
  );
  return grids;
}

export async function checkTables() {
  const files = pathsLike(/\.(csv|tsv|txt|xlsx?)$/).map((path) => [path, bytesAt(path)] as const);
  for (const [name, content] of [...files, ...registerInEachFormat()])
    await check(`${name}: its cells`, () => checkReaders(name, content));
}
