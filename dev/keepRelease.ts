import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import { withAdopted, withAsset } from '../src/core/edits';
import type { Settings } from '../src/core/settings';
import type { AssetPhoto, Valuation } from '../src/core/valuation';
import { DATABASE_FILE } from '../src/services/database/connection';
import { nodeLibrary } from './nodeLibrary';
import { jpegLike } from './samples/bytes';
import { exportOf } from './samples/exportOf';
import { SAMPLE_APPRAISER, sampleValuation, signedValuation } from './samples/valuations';

// Stores a database, photos, settings and an export as this version writes them, for later versions' tests to open.

const SETTINGS: Settings = {
  ...SAMPLE_APPRAISER,
  language: 'es',
  decimalSep: ',',
  paperSize: 'a4',
  currency: 'COP',
  roundingMode: 'none',
};

/** Between them, these use every stored field. */
function keptValuations(): Valuation[] {
  const machine = sampleValuation(1, { comparables: 6 });
  const judged: Valuation = {
    ...machine,
    disclaimer: 'Solo para uso interno.\nSegunda línea 🚜',
    roundingMode: 'none',
    effectiveAgeYears: 6.5,
    override: ['ross', 'helio'],
    comparables: machine.comparables.map((row, i) => ({
      ...row,
      extraVar: 80 + ((i * 7) % 20),
      description: `Lote ${i}`,
    })),
    params: {
      ...machine.params,
      regression: {
        form: 'log',
        subjectAgeYears: 7,
        subjectUsage: 6000,
        subjectExtraVar: 93,
        extraVarName: 'Potencia',
      },
      mex: { formula: 'published', obsolescence: 0.3, conditionFactor: 0.15 },
      ross: { formula: 'published', heideckeState: 2.5 },
      mars: { formula: 'published', interestPercent: 8 },
      helio: { formula: 'published', maintenance: 0, workload: 15 },
    },
  };
  const unfinished = withAsset(sampleValuation(3, { comparables: 2 }), {
    yearMade: { typed: 'hacia 2010' },
    condition: null,
  });
  return [
    signedValuation({ comparables: 6, photos: 2 }),
    withAdopted(judged, { value: 1_111_111.5, reason: 'Oferta en firme' }),
    { ...unfinished, status: 'draft', replacementValue: { typed: '1.500' }, salvagePercent: 80 },
  ];
}

async function keepRelease(folder: string) {
  if (existsSync(folder)) throw new Error(`${folder} holds a released format, which is never rewritten.`);
  const jpegOf = ({ id }: AssetPhoto) => jpegLike(id);
  const { start, databaseFile } = await nodeLibrary(folder);
  const library = await start();
  for (const valuation of keptValuations()) {
    for (const photo of valuation.photos) await library.files.write(photo.localUri, jpegOf(photo));
    await library.save(valuation);
  }
  writeFileSync(join(folder, DATABASE_FILE), databaseFile());
  writeFileSync(join(folder, 'settings.json'), JSON.stringify(SETTINGS));
  writeFileSync(
    join(folder, 'export.json'),
    await exportOf(keptValuations(), (photo) => Buffer.from(jpegOf(photo), 'base64')),
  );
}

void keepRelease(`test/releases/${version}`);
