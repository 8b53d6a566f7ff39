import { canStayComplete } from '../../core/lifecycle';
import type { Settings } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { ByteSource } from '../byteSource';
import { FORMAT_VERSION, notAnExport, type Checkpoint } from './format';
import { isJpeg } from './pictures';
import { readPhoto, readSettingsRecord, readValuation } from './readRecords';
import { openRecords, type RawRecord } from './sections';

const placeOf = ({ section, index }: RawRecord) => `${section}[${index}]`;

function valuationOf(raw: RawRecord): Valuation {
  const valuation = readValuation(raw.data, placeOf(raw), raw.formatVersion);
  return valuation.status === 'draft' || canStayComplete(valuation)
    ? valuation
    : { ...valuation, status: 'draft' };
}

export interface ExportReader {
  /**
   * Checks the whole file, and hands over each listed photo on the way, with the ids of them all.
   * Throws a `Refusal` at the first thing wrong, so what was handed over must be thrown away then.
   */
  check(
    takePhoto: (id: string, base64: string, listed: ReadonlySet<string>) => unknown,
    checkpoint?: Checkpoint,
  ): Promise<{ valuationCount: number; settings?: Settings }>;
  /** The valuations of a checked file. */
  valuations(): AsyncGenerator<Valuation>;
}

export async function readExport(source: ByteSource): Promise<ExportReader> {
  const records = await openRecords(source);
  return {
    async check(takePhoto, checkpoint) {
      const valuations = new Set<string>();
      const listed = new Set<string>();
      const present = new Set<string>();
      let settings: Settings | undefined;
      const note = (ids: Set<string>, id: string) => {
        if (ids.has(id)) throw notAnExport('repeatedId', id);
        ids.add(id);
      };

      for await (const raw of records()) {
        if (raw.section === 'settings') {
          settings = readSettingsRecord(raw.data);
        } else if (raw.section === 'valuations') {
          const { id, photos } = readValuation(raw.data, placeOf(raw), FORMAT_VERSION);
          note(valuations, id);
          for (const photo of photos) note(listed, photo.id);
        } else {
          const { id, base64 } = readPhoto(raw.data, placeOf(raw));
          note(present, id);
          if (!isJpeg(base64)) throw notAnExport('notJpeg', id);
          if (listed.has(id)) await takePhoto(id, base64, listed);
        }
        await checkpoint?.(raw.progress);
      }
      for (const id of listed) if (!present.has(id)) throw notAnExport('missingPhoto', id);
      return { valuationCount: valuations.size, settings };
    },

    async *valuations() {
      for await (const raw of records()) {
        if (raw.section === 'photos') return;
        if (raw.section === 'valuations') yield valuationOf(raw);
      }
    },
  };
}
