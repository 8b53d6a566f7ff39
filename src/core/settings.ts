import { blankOf, currency, fieldsOf, line, picture, preset, type Values } from './fields/field';
import { WORDING_FIELDS, type Wording } from './fields/wording';
import { ROUNDING_MODES } from './rounding';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Who signs the report, and for which firm. */
export const APPRAISER_FIELDS = fieldsOf('signer', {
  appraiserName: line(),
  appraiserTitle: line(),
  firm: line(),
  licenceNumber: line(),
  address: line(),
  phone: line(),
  email: line(),
  website: line(),
  logo: picture(),
});

export const SETTINGS_FIELDS = fieldsOf('settings', {
  ...APPRAISER_FIELDS,
  paperSize: preset(['letter', 'a4'], { words: 'settings.paper' }),
  language: preset(['system', ...LANGUAGES], { words: 'settings.languages' }),
  decimalSep: preset(['.', ','], { words: 'settings.samples' }),
  /** For new valuations; each keeps its own from then on, as it does its rounding mode. */
  currency: currency(),
  roundingMode: preset(ROUNDING_MODES, { words: 'rounding' }),
  ...WORDING_FIELDS,
});

export type Appraiser = Values<typeof APPRAISER_FIELDS>;
/** Those of a file from 1.0.0 have no wording, so applying them leaves the device's own alone. */
export type Settings = Omit<Values<typeof SETTINGS_FIELDS>, keyof Wording> & Partial<Wording>;
export type DecimalSeparator = Settings['decimalSep'];
export type PaperSize = Settings['paperSize'];

export const NO_APPRAISER = blankOf(APPRAISER_FIELDS);

export const differingSettings = (offered: Settings, own: Settings) =>
  (Object.keys(offered) as (keyof Settings)[]).filter((key) => offered[key] !== own[key]);

export const LIST_ORDERS = ['date', 'name'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

/** Settings, and what else a device remembers but does not export. */
export interface DeviceSettings extends Settings {
  /** Absent until the user first sorts the library. */
  listOrder?: ListOrder;
}
