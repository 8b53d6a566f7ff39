import { LIMITS } from '../core/limits';
import { Refusal, type RefusalDetails } from '../core/refusal';
import type { Locale } from './locale';

/** How SQLite, Android, browsers and an English iOS each say that there is no room. */
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

function sizeOf(bytes: number): string {
  const megabytes = bytes / 1024 ** 2;
  return megabytes >= 1024 ? `${megabytes / 1024} GB` : `${megabytes} MB`;
}

function describeRefusal(details: RefusalDetails, { t, print, longDate }: Locale): string {
  switch (details.id) {
    case 'notAnExport': {
      const cause = t(`exportCause.${details.cause}`, {
        place: details.place ?? '',
        limit: print.money(details.limit ?? 0),
        fileLimit: sizeOf(LIMITS.resavedExportBytes),
        lineLimit: sizeOf(LIMITS.exportLineBytes),
      });
      return t('refusal.notAnExport', { cause });
    }
    case 'fileTooLarge':
    case 'unpacksTooLarge':
      return t(`refusal.${details.id}`, { limit: sizeOf(details.limitBytes) });
    case 'unclosedQuote':
      return t('refusal.unclosedQuote', { line: String(details.line) });
    case 'missingColumn':
      return t('refusal.missingColumn', { column: t(`table.role.${details.column}`) });
    case 'tooManyAssets':
      return t('refusal.tooManyAssets', { limit: print.money(LIMITS.assets) });
    case 'tooManyClasses':
      return t('register.tooManyClasses', { limit: print.money(LIMITS.classes) });
    case 'tooManyComparables':
      return t('refusal.tooManyComparables', { limit: print.money(LIMITS.comparables) });
    case 'lineTooLong':
      return t('refusal.lineTooLong', {
        line: String(details.line),
        limit: print.money(LIMITS.tableLineLength),
      });
    case 'tableTooLong':
      return t('refusal.tableTooLong', { limit: print.money(LIMITS.tableLines) });
    case 'tableTooWide':
      return t('refusal.tableTooWide', { limit: String(LIMITS.tableColumns) });
    case 'tooManyPhotos':
      return t('refusal.tooManyPhotos', { limit: String(LIMITS.photos) });
    case 'mergeCurrencies':
      return t('refusal.mergeCurrencies', { mine: details.mine, theirs: details.theirs });
    case 'mergePastLimit':
      return t(`refusal.mergePastLimit.${details.list}`, { limit: print.money(LIMITS[details.list]) });
    case 'mergePhotos':
      return t('refusal.mergePhotos', { asset: details.asset, limit: String(LIMITS.photos) });
    case 'tooManyPoints':
      return t('refusal.tooManyPoints', { limit: print.money(LIMITS.indexPoints) });
    case 'repeatedPeriod':
      return t('refusal.repeatedPeriod', { period: longDate(details.period) });
    case 'tooManyPixels':
      return t('refusal.tooManyPixels', { limit: String(LIMITS.pictureMegapixels) });
    default:
      return t(`refusal.${details.id}`);
  }
}

/** Anything thrown, as a sentence for the user. */
export function describeError(error: unknown, locale: Locale): string {
  if (error instanceof Refusal) return describeRefusal(error.details, locale);
  if (DISK_FULL.test(String(error))) return locale.t('refusal.diskFull');
  return locale.t('refusal.unexpected', { message: error instanceof Error ? error.message : String(error) });
}
