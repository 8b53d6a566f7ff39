import * as v from 'valibot';
import { ROUNDING_MODES } from '../../core/choices';
import { LIMITS } from '../../core/limits';
import { DECIMAL_SEPARATORS, LANGUAGE_SETTINGS, PAPER_SIZES, type Settings } from '../../core/settings';

const line = v.pipe(v.string(), v.maxLength(LIMITS.lineLength));

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  appraiserName: line,
  appraiserTitle: line,
  firm: line,
  licenceNumber: line,
  paperSize: v.picklist(PAPER_SIZES),
  language: v.picklist(LANGUAGE_SETTINGS),
  decimalSep: v.picklist(DECIMAL_SEPARATORS),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  roundingMode: v.picklist(ROUNDING_MODES),
});
