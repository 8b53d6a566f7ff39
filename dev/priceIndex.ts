import { parseArgs } from 'node:util';
import { readGrids } from '../src/documents/tables/grid/readGrids';
import { readIndices } from '../src/documents/tables/indices/readIndices';
import { localeFor } from '../src/locales/locale';
import { fileSource, runCommand, userPath } from './command';

async function main() {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s price-index -- FILE');
  const grids = await readGrids(fileSource(userPath(positionals[0]!)));
  return JSON.stringify({ points: readIndices(grids, new Date().getFullYear()).proposed.points });
}

runCommand(main, () => localeFor('en', '.'));
