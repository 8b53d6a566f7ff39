import type { AssetType } from '../core/fields/asset';
import { en } from './en';
import { es } from './es';
import type { Locale } from './locale';

const OF_VEHICLES = ['plate', 'engineNumber', 'fuel', 'transmission', 'colour'] as const;
const OF_PLANT = ['capacity', 'power', 'origin', 'attachments'] as const;

/** The technical details that one tap adds to an asset of this type. */
export const oneTapLabels = (type: AssetType, { t }: Locale): string[] =>
  (type === 'vehicle' ? OF_VEHICLES : OF_PLANT).map((key) => t(`details.${key}`));

/** A one-tap label in the reader's language, whichever it was stored in. Any other stays as it was typed. */
export function detailLabel(stored: string, { t }: Locale): string {
  const key = [...OF_VEHICLES, ...OF_PLANT].find((known) =>
    [en, es].some(({ details }) => details[known] === stored),
  );
  return key ? t(`details.${key}`) : stored;
}
