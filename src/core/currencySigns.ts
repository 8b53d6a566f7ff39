import { isIsoCurrency } from './currencies';

export const PESOS = ['MXN', 'COP', 'ARS', 'CLP', 'UYU', 'DOP', 'CUP', 'PHP'];
const DOLLARS = `USD PAB CAD AUD NZD SGD HKD TWD BZD BSD BBD JMD TTD GYD XCD BMD BND FJD KYD LRD NAD SBD
  SRD`.split(/\s+/);
/** The balboa is the US dollar under another name. */
const US_DOLLAR = ['USD', 'PAB'];

const MEANINGS: [sign: RegExp, currencies: string[]][] = [
  [/^[$＄]$/, [...DOLLARS, ...PESOS, 'BRL', 'NIO']],
  [/^(USD|PAB|US\$|U\$[SD]|B\/\.?|BALBOAS)$/, US_DOLLAR],
  [/^(D.LL?AR|DL|MDD$)/, DOLLARS],
  [/^(PESO|MDP$)/, PESOS],
  // Moneda nacional.
  [/^MN$/, [...PESOS, 'PEN', 'BOB']],
  [/^(R\$|REAL|REAIS)$/, ['BRL']],
  [/^MX\$$/, ['MXN']],
  [/^RD\$$/, ['DOP']],
  [/^CA?\$$/, ['CAD', 'NIO']],
  [/^AU?\$$/, ['AUD']],
  [/^(€|EUROS?)$/, ['EUR']],
  [/^(£|POUNDS|STERLING|ESTERLINAS)$/, ['GBP']],
  [/^[¥￥]$/, ['JPY', 'CNY']],
  [/^YEN(ES)?$/, ['JPY']],
  [/^LEMPIRAS$/, ['HNL']],
  [/^CORDOBAS$/, ['NIO']],
  [/^BOLIVARES$/, ['VES', 'VED']],
  [/^(S\/\.?|SOL|SOLES)$/, ['PEN']],
  [/^(Q\.?|QUETZALES)$/, ['GTQ']],
  [/^([₡¢]|COLONES)$/, ['CRC']],
  [/^(₲|GS\.?|GUARANIES)$/, ['PYG']],
  [/^₱$/, ['PHP']],
  [/^BS\.?$/, ['BOB', 'VES', 'VED']],
  [/^([₹₨]|RS\.?|RUPEES)$/, ['INR', 'PKR', 'LKR', 'NPR']],
  [/^₩$/, ['KRW', 'KPW']],
  [/^ƒ$/i, ['ANG', 'AWG', 'XCG']],
  [/^﷼$/, ['IRR', 'OMR', 'QAR', 'SAR', 'YER']],
];

/** Each symbol of a single currency, before its code. */
const SYMBOLS = '؋AFN ₼AZN ৳BDT ₾GEL ₵GHS ₪ILS ៛KHR ₸KZT ₭LAK ₮MNT ₦NGN ₽RUB ฿THB ₺TRY ₴UAH ₫VND'.split(' ');

/** The currencies that a sign in capitals can stand for. A code, or a sign not known here, stands for itself. */
export function meaningsOf(sign: string): string[] {
  const listed = MEANINGS.find(([pattern]) => pattern.test(sign))?.[1];
  const bySymbol = SYMBOLS.find((entry) => entry[0] === sign)?.slice(1);
  const byCountry = [...DOLLARS, ...PESOS].find((code) => sign === `${code.slice(0, 2)}$`);
  return listed ?? [bySymbol ?? byCountry ?? sign];
}

/** The one currency that a sign in capitals names. A bare $ names none. */
export function currencyNamedBy(sign: string): string | undefined {
  if (isIsoCurrency(sign)) return sign;
  const meanings = meaningsOf(sign);
  if (meanings === US_DOLLAR) return sign.startsWith('B') ? 'PAB' : 'USD';
  return meanings.length === 1 ? meanings.find(isIsoCurrency) : undefined;
}

const FAMILIAR = new Set([
  ...MEANINGS.flatMap(([, codes]) => codes),
  ...'CHF SEK NOK DKK PLN CZK HUF ZAR AED RUB'.split(' '),
]);

/** Whether a code is met often enough to be taken for a currency among other words. SLE is a trim too. */
export const isFamiliarCurrency = (code: string): boolean => FAMILIAR.has(code);
