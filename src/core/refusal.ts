import { LIMITS } from './limits';

export type ExportCause =
  | 'empty'
  | 'notJson'
  | 'cutOff'
  | 'foreign'
  | 'badField'
  | 'pastLimit'
  | 'repeatedId'
  | 'unknownId'
  | 'missingProject'
  | 'mixedPeriods'
  | 'missingPhoto'
  | 'notJpeg'
  | 'rewrittenLargeFile';

/** What the app declines to do, and why. `describeError` turns one into a sentence. */
export type RefusalDetails =
  | { id: 'notAnExport'; cause: ExportCause; place?: string; limit?: number }
  | { id: 'fileTooLarge' | 'unpacksTooLarge'; limitBytes: number }
  | { id: 'mergeCurrencies'; mine: string; theirs: string }
  | { id: 'mergePastLimit'; list: 'assets' | 'classes' | 'indexSeries' | 'exchangeRates' }
  | { id: 'mergePhotos'; asset: string }
  | { id: 'repeatedPeriod'; period: string }
  | { id: 'unclosedQuote' | 'lineTooLong'; line: number }
  | { id: 'missingColumn'; column: 'price' | 'age' | 'usage' | 'description' }
  | {
      id:
        | 'newerExport'
        | 'newerDatabase'
        | 'openElsewhere'
        | 'valuationGone'
        | 'emptyTable'
        | 'notATable'
        | 'webPage'
        | 'workbookPassword'
        | 'workbookDamaged'
        | 'tableTooLong'
        | 'tableTooWide'
        | 'tableTooSpread'
        | 'tooManyComparables'
        | 'tooManyAssets'
        | 'tooManyClasses'
        | 'photoNotDelivered'
        | 'tooManyPhotos'
        | 'tooManyPixels'
        | 'tooManyPoints'
        | 'noIndex'
        | 'percentageChanges'
        | 'otherFrequency'
        | 'diskFull'
        | 'writeFailed'
        | 'notAPicture'
        | 'photoPermission'
        | 'photoUnavailable'
        | 'printTimedOut';
    };

export class Refusal extends Error {
  constructor(readonly details: RefusalDetails) {
    super(details.id);
  }
}

export function checkComparableCount(count: number): void {
  if (count > LIMITS.comparables) throw new Refusal({ id: 'tooManyComparables' });
}
