import { withAsset } from '../../../src/core/edits';
import { LIMITS } from '../../../src/core/limits';
import { withHistory } from '../../../src/core/merging/history';
import { withChangedAssets, withoutAssets } from '../../../src/core/projects/edits';
import type { Project } from '../../../src/core/projects/project';
import { withSplit } from '../../../src/core/visit/split';
import { DATABASE_FILE } from '../../../src/services/database/connection';
import type { Library } from '../../../src/services/library';
import { importFile } from '../../../src/services/transfer/importFile';
import type { Decide } from '../../../src/services/transfer/mergeProject';
import { nextTurn } from '../../../src/services/transfer/nextTurn';
import { pacedCheckpoint } from '../../../src/services/transfer/pacing';
import { sampleLibrary } from '../../bench/inputs';
import { mixedPlantOf, NOW } from '../../bench/plant';
import { jpegLike, sourceOf } from '../../samples/bytes';
import { exportTextOf } from '../../samples/exportOf';
import { bytesAt, given, pathsLike } from '../given';
import { exportedPieces, memoryLibrary, nextId } from '../memoryLibrary';
import { check } from './check';
import { exportFiles } from './exportFiles';

const exported = async (library: Library) => (await exportedPieces(library)).join('');

const importText = (library: Library, text: string, decide?: Decide) =>
  importFile(library, sourceOf(text), 'es', pacedCheckpoint(), decide);

const contentsOf = async (library: Library) => ({
  byName: await library.list({ search: '', order: 'name', limit: 200 }),
  found: await library.list({ search: 'QUERÉTARO', order: 'date', limit: 200 }),
  exported: await exported(library),
});

async function migrated(folder: string) {
  const photos = pathsLike(/\.jpg$/)
    .filter((path) => path.startsWith(folder))
    .map((path) => [path.slice(folder.length), given.files[path]!] as const);
  return contentsOf(await memoryLibrary(bytesAt(folder + DATABASE_FILE), new Map(photos)));
}

/** Its notes are long and of wide characters, so that some piece of the file ends inside one. */
async function importedInPieces() {
  const valuations = sampleLibrary(40, 1).map((one) => withAsset(one, { notes: 'ñ€🚜'.repeat(2500) }));
  const jpegOf = ({ id }: { id: string }) => jpegLike(id, LIMITS.resavedExportBytes / valuations.length);
  const library = await memoryLibrary();
  const outcome = await importText(library, await exportTextOf(valuations, jpegOf));
  const stored = await library.getMany(await library.ids());
  for (const photo of stored.flatMap(({ photos }) => photos))
    if ((await library.files.read(photo.localUri)) !== jpegOf(photo)) throw new Error(`${photo.id} changed`);
  return [outcome, stored];
}

async function cancelledWhileWriting() {
  const [library, job] = [await memoryLibrary(), new AbortController()];
  const paced = pacedCheckpoint(job.signal, () => undefined);
  const ending = await importFile(
    library,
    sourceOf(await exportTextOf(sampleLibrary(60))),
    'es',
    async (progress) => {
      await nextTurn();
      if (progress > 0.99) job.abort();
      await paced(progress);
    },
  ).catch(String);
  return [ending, await library.count()];
}

async function edit(library: Library, stamp: string, ids: string[], change: (project: Project) => Project) {
  const stored = (await library.getProject('plant'))!;
  const noted = withChangedAssets(stored, ids, (own) => withAsset(own, { notes: `Revisó ${stamp}` }));
  await library.saveProject(withHistory(stored, change(noted), stamp), stored);
}

/** Each side edits assets of its own and one in common. One deletes an asset that the other edits, and one splits a line. */
async function mergedBothWays() {
  const [mine, theirs] = [await memoryLibrary(), await memoryLibrary()];
  await mine.saveProject(mixedPlantOf(120));
  await importText(theirs, await exported(mine));
  await edit(mine, 'ana', ['asset-1', 'asset-2'], (project) => withoutAssets(project, ['asset-4']));
  await edit(theirs, 'luis', ['asset-2', 'asset-3', 'asset-4'], (project) =>
    withSplit(project, 'asset-5', [{ quantity: 0.5, sighting: 'found', condition: 4 }], nextId, NOW),
  );
  const offers: string[][] = [];
  const decide: Decide = async ({ incoming, conflicts }) => {
    offers.push(...[incoming, conflicts].map((differences) => differences.map(({ key }) => key)));
    return new Map(conflicts.map(({ key }) => [key, 'theirs']));
  };
  const outcomes = [
    await importText(mine, await exported(theirs), decide),
    await importText(theirs, await exported(mine), decide),
  ];
  if (outcomes.some(({ merged }) => merged !== 1)) throw new Error('The two did not merge');
  return [offers, outcomes, await contentsOf(mine), await contentsOf(theirs)];
}

export async function checkStorage() {
  for (const [name, source] of await exportFiles())
    await check(`${name}: imported, exported and imported again`, async () => {
      const library = await memoryLibrary();
      const first = await importFile(library, source, 'es', pacedCheckpoint());
      return [first, await importText(library, await exported(library)), await contentsOf(library)];
    });
  for (const path of pathsLike(/^releases\/.*\.db$/))
    await check(`${path}: migrated`, () => migrated(path.replace(DATABASE_FILE, '')));
  await check('a file that is read in pieces', importedInPieces);
  await check('a cancelled import', cancelledWhileWriting);
  await check('a merge, there and back', mergedBothWays);
}
