import { seededRandom } from '../../samples/valuations';
import { check } from './check';
import { checkDocuments } from './documents';
import { checkFigures } from './figures';
import { checkStorage } from './storage';

// Edit stamps are random, and merges and ZIP files note the time.
const NOW = Date.UTC(2026, 10, 3, 17);
Math.random = seededRandom(1);
Date.now = () => NOW;
globalThis.Date = new Proxy(Date, {
  construct: (real, args) => Reflect.construct(real, args.length > 0 ? args : [NOW]),
});

async function main() {
  for (const group of [checkFigures, checkDocuments, checkStorage]) await check(group.name, group);
  // Last, since loading the table readers replaces the phone's TextDecoder.
  await check('checkTables', async () => (await import('./tables')).checkTables());
}

void main();
