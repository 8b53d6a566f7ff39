import type { RoundingMode } from './choices';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** Who signs the report. */
export interface Appraiser {
  appraiserName: string;
  appraiserTitle: string;
  firm: string;
  licenceNumber: string;
}

export const NO_APPRAISER: Appraiser = { appraiserName: '', appraiserTitle: '', firm: '', licenceNumber: '' };

export interface Settings extends Appraiser {
  language: (typeof LANGUAGE_SETTINGS)[number];
  decimalSep: DecimalSeparator;
  paperSize: PaperSize;
  /** For new valuations; each keeps its own from then on, as it does its rounding mode. */
  currency: string;
  roundingMode: RoundingMode;
}

export const differingSettings = (offered: Settings, own: Settings) =>
  (Object.keys(offered) as (keyof Settings)[]).filter((key) => offered[key] !== own[key]);

export const LIST_ORDERS = ['date', 'name'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

/** Settings, and what else a device remembers but does not export. */
export interface DeviceSettings extends Settings {
  /** Absent until the user first sorts the library. */
  listOrder?: ListOrder;
}
