import currencyOfRegion from 'country-to-currency';
import { getLocales, type Locale as DeviceLocale } from 'expo-localization';
import { LANGUAGES, type Language, type Settings } from '../core/settings';

/** From the Unicode CLDR, for each region's main language. Android reports the separator of the user's language. */
const DECIMAL_COMMA =
  `AD AL AM AO AR AT AW AX AZ BA BE BF BG BI BJ BL BN BO BR BY CD CF CG CI CL CM CO CR CV CY CZ DE DJ DK
  DZ EC EE ES FI FO FR GA GE GF GL GN GP GQ GR GW HR HU ID IS IT KG KZ LA LB LT LU LV LY MA MC MD ME MF MK MQ MR
  MU MZ NA NC NL NO PF PL PM PT PY RE RO RS RU RW SC SE SI SJ SK SM SN SR ST TG TJ TL TM TN TR UA UY UZ VA VE VN
  WF XK YT ZA`.split(/\s+/);

const LETTER_PAPER = 'BZ CA CL CO CR DO GT HN MX NI PA PH PR SV US VE'.split(' ');

/** The settings that start from the device's region. */
export function regionalDefaults(): Pick<Settings, 'currency' | 'decimalSep' | 'paperSize'> {
  const [{ regionCode, currencyCode, decimalSeparator }] = getLocales();
  const region = regionCode ?? '';
  const currency = (currencyOfRegion as Record<string, string | undefined>)[region];
  const usesComma = currency ? DECIMAL_COMMA.includes(region) : decimalSeparator === ',';
  return {
    currency: currency ?? currencyCode ?? 'USD',
    decimalSep: usesComma ? ',' : '.',
    paperSize: !currency || LETTER_PAPER.includes(region) ? 'letter' : 'a4',
  };
}

/** The first of the user's languages that the app speaks. */
export const systemLanguage = (locales: readonly DeviceLocale[]): Language =>
  locales.flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en';
