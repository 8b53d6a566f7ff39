import { LIMITS } from './limits';

export type ExportFault =
  | 'empty'
  | 'notJson'
  | 'cutOff'
  | 'foreign'
  | 'badField'
  | 'pastLimit'
  | 'repeatedId'
  | 'missingPhoto'
  | 'notJpeg'
  | 'rewrittenLargeFile';

/** What the app declines to do, and why. `describeError` turns one into a sentence. */
export type Grounds =
  | { id: 'notAnExport'; fault: ExportFault; place?: string; limit?: number }
  | { id: 'fileTooLarge' | 'unpacksTooLarge'; limitBytes: number }
  | { id: 'unclosedQuote'; line: number }
  | { id: 'missingColumn'; column: 'price' | 'age' | 'usage' }
  | {
      id:
        | 'newerExport'
        | 'newerDatabase'
        | 'openElsewhere'
        | 'valuationGone'
        | 'emptyTable'
        | 'notATable'
        | 'oldSpreadsheet'
        | 'tooManyComparables'
        | 'photoNotDelivered'
        | 'tooManyPhotos'
        | 'tooManyPixels'
        | 'diskFull'
        | 'writeFailed'
        | 'notAPicture'
        | 'photoPermission'
        | 'printTimedOut';
    };

export class Refusal extends Error {
  constructor(readonly grounds: Grounds) {
    super(grounds.id);
  }
}

export function checkComparableCount(count: number, limit: number = LIMITS.comparables): void {
  if (count > limit) throw new Refusal({ id: 'tooManyComparables' });
}
