import { ASSET_FIELDS, type Asset } from '../../../core/fields/asset';
import type { Sighting } from '../../../core/visit/walk';
import { optionWord } from '../../../locales/describeField';
import type { Locale } from '../../../locales/locale';

/** "Found · Fair", or "Not found". */
export function describeFinding(
  { sighting, condition }: { sighting: Sighting; condition?: Asset['condition'] },
  locale: Locale,
): string {
  const grade = sighting === 'found' && condition && optionWord(ASSET_FIELDS.condition, condition, locale);
  return [locale.t(`sighting.${sighting}`), grade].filter(Boolean).join(' · ');
}

/** "14 of 18 checked". */
export const describeProgress = (checked: number, all: number, { t, print }: Locale): string =>
  t('visit.progress', { checked: print.money(checked), all: print.money(all) });
