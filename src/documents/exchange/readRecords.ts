import { ASSET_FIELDS } from '../../core/fields/asset';
import { fieldsOf, id, line, result, rows } from '../../core/fields/field';
import { WORDING_FIELDS } from '../../core/fields/wording';
import { LIMITS } from '../../core/limits';
import { METHODS } from '../../core/methods';
import { SETTINGS_FIELDS, type Settings } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import { demand, readFields, readText } from './readFields';
import { fromRecord, RECORD_FIELDS } from './record';
import { upgradedFromFirst } from './upgrade';

const LISTED_PHOTO = fieldsOf('photos', { id: id(), caption: line(), order: { ...result(), blank: 0 } });
const FILE_FIELDS = fieldsOf('valuation', { ...RECORD_FIELDS, photos: rows(LISTED_PHOTO, LIMITS.photos) });

/** A file's valuation, of any format, as today's. Its photos have no file yet, so their `localUri` is empty. */
export function readValuation(data: unknown, place: string, formatVersion: number): Valuation {
  const record = readFields(FILE_FIELDS, data, place);
  const { asset, methodInputs } = data as { asset: unknown; methodInputs: { params?: unknown }[] };
  const valuation = fromRecord(
    Object.assign(record, {
      asset: readFields(ASSET_FIELDS, asset, `${place}.asset`),
      methodInputs: record.methodInputs.map((input, i) => ({
        ...input,
        params: readFields(
          METHODS[input.method].fields,
          methodInputs[i]!.params ?? {},
          `${place}.methodInputs[${i}].params`,
        ),
      })),
      photos:
        record.photos.length === 0
          ? RECORD_FIELDS.photos.blank
          : record.photos
              .sort((a, b) => a.order - b.order)
              .map(({ order, ...photo }) => ({ ...photo, localUri: '' })),
    }),
  );
  return formatVersion === 1 ? upgradedFromFirst(valuation) : valuation;
}

export const readPhoto = (data: unknown, place: string) => ({
  ...readFields({ id: LISTED_PHOTO.id }, data, place),
  base64: readText((data as { base64?: unknown }).base64, `${place}.base64`, LIMITS.exportLineBytes - 100),
});

export function readSettingsRecord(data: unknown): Settings {
  const settings: Settings = readFields(SETTINGS_FIELDS, data, 'settings');
  demand(settings.currency.length === 3, 'settings.currency');
  for (const { key } of Object.values(WORDING_FIELDS)) if (!(key in (data as object))) delete settings[key];
  return settings;
}
