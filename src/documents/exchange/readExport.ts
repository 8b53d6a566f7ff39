import { safeParse, type GenericSchema } from 'valibot';
import { canStayComplete } from '../../core/lifecycle';
import type { Settings } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { ByteSource } from '../byteSource';
import { notAnExport, type Checkpoint } from './format';
import { isJpeg } from './jpeg';
import { fromRecord } from './record';
import { photoRecordSchema, valuationRecordSchema } from './recordSchema';
import { openRecords, type RawRecord } from './sections';
import { settingsSchema } from './settingsSchema';

const LIMIT_ISSUES = ['max_length', 'lt_value'];

function checked<Output>(
  schema: GenericSchema<unknown, Output>,
  { section, index, data }: RawRecord,
): Output {
  const parsed = safeParse(schema, data, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [{ path = [], type, requirement }] = parsed.issues;
  const place = [...path].reduce<string>(
    (text, { key }) => text + (typeof key === 'number' ? `[${key}]` : `.${String(key)}`),
    section === 'settings' ? section : `${section}[${index}]`,
  );
  throw LIMIT_ISSUES.includes(type)
    ? notAnExport('pastLimit', place, Number(requirement))
    : notAnExport('badField', place);
}

/** Photos have no file yet, so their `localUri` is empty. */
function valuationOf(raw: RawRecord): Valuation {
  const record = checked(valuationRecordSchema, raw);
  const photos = record.photos
    .sort((a, b) => a.order - b.order)
    .map(({ id, caption }) => ({ id, caption, localUri: '' }));
  const valuation = fromRecord({ ...record, photos });
  return valuation.status === 'draft' || canStayComplete(valuation)
    ? valuation
    : { ...valuation, status: 'draft' };
}

export interface ExportReader {
  /**
   * Checks the whole file, and hands over each listed photo on the way, with the ids of them all.
   * Throws a `Refusal` at the first fault, so what was handed over must be thrown away then.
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
          settings = checked(settingsSchema, raw);
        } else if (raw.section === 'valuations') {
          const { id, photos } = checked(valuationRecordSchema, raw);
          note(valuations, id);
          for (const photo of photos) note(listed, photo.id);
        } else {
          const { id, base64 } = checked(photoRecordSchema, raw);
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
