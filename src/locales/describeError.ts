import { LIMITS } from '../core/limits';
import { Refusal, type Grounds } from '../core/refusal';
import type { Locale } from './locale';

/** How SQLite, Android, browsers and an English iOS each say that there is no room. */
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

function sizeOf(bytes: number): string {
  const megabytes = bytes / 1024 ** 2;
  return megabytes >= 1024 ? `${megabytes / 1024} GB` : `${megabytes} MB`;
}

function describeGrounds(grounds: Grounds, { t, print }: Locale): string {
  switch (grounds.id) {
    case 'notAnExport': {
      const cause = t(`exportFault.${grounds.fault}`, {
        place: grounds.place ?? '',
        limit: print.money(grounds.limit ?? 0),
        fileLimit: sizeOf(LIMITS.resavedExportBytes),
        lineLimit: sizeOf(LIMITS.exportLineBytes),
      });
      return t('refusal.notAnExport', { cause });
    }
    case 'fileTooLarge':
    case 'unpacksTooLarge':
      return t(`refusal.${grounds.id}`, { limit: sizeOf(grounds.limitBytes) });
    case 'unclosedQuote':
      return t('refusal.unclosedQuote', { line: String(grounds.line) });
    case 'missingColumn':
      return t('refusal.missingColumn', { column: t(`table.role.${grounds.column}`) });
    case 'tooManyComparables':
      return t('refusal.tooManyComparables', { limit: print.money(LIMITS.comparables) });
    case 'tooManyPhotos':
      return t('refusal.tooManyPhotos', { limit: String(LIMITS.photos) });
    case 'tooManyPixels':
      return t('refusal.tooManyPixels', { limit: String(LIMITS.pictureMegapixels) });
    default:
      return t(`refusal.${grounds.id}`);
  }
}

/** Anything thrown, as a sentence for the user. */
export function describeError(error: unknown, locale: Locale): string {
  if (error instanceof Refusal) return describeGrounds(error.grounds, locale);
  if (DISK_FULL.test(String(error))) return locale.t('refusal.diskFull');
  return locale.t('refusal.unexpected', { message: error instanceof Error ? error.message : String(error) });
}
