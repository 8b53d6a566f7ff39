import { appendFileSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { allAssets } from '../../src/core/projects/assetList';
import type { DeviceSettings } from '../../src/core/settings';
import { DATABASE_FILE } from '../../src/services/database/connection';
import { exportFile } from '../../src/services/transfer/exportFile';
import { nodeLibrary } from '../nodeLibrary';
import { jpegLike } from '../samples/bytes';
import { KEPT_REGISTER, keptProject } from './keptProject';
import { KEPT_SETTINGS, keptValuations } from './keptValuations';

/** Stores a database, photos, settings and an export as this version writes them, for later versions' tests to open. */
async function keepRelease(folder: string) {
  if (existsSync(folder)) throw new Error(`${folder} holds a released format, which is never rewritten.`);
  const { start, databaseFile } = await nodeLibrary(folder);
  const library = await start();
  const [valuations, project] = [keptValuations(), keptProject()];
  for (const { id, localUri } of [...valuations, ...allAssets(project.assets)].flatMap(
    ({ photos }) => photos,
  ))
    await library.files.write(localUri, jpegLike(id));
  for (const valuation of valuations) await library.save(valuation);
  await library.saveProject(project);

  const sink = {
    write: (text: string) => appendFileSync(join(folder, 'export.json'), text),
    close: () => undefined,
  };
  await exportFile(
    library,
    await library.ids(),
    { exportedAt: project.updatedAt, settings: KEPT_SETTINGS, openPart: () => sink },
    () => undefined,
  );
  writeFileSync(join(folder, DATABASE_FILE), databaseFile());
  writeFileSync(join(folder, 'register.csv'), KEPT_REGISTER);
  writeFileSync(
    join(folder, 'settings.json'),
    JSON.stringify({ ...KEPT_SETTINGS, listOrder: 'name' } satisfies DeviceSettings),
  );
}

void keepRelease(`test/releases/${version}`);
