import { toCardinal as inEnglish } from 'n2words/en-US';
import { toCardinal } from 'n2words/es-MX';
import { toCents } from '../core/rounding';
import type { Language } from '../core/settings';
import { capitalised } from './describeReason';

const SPANISH_SCALES = [
  { size: 1e12, one: 'un billón', many: 'billones' },
  { size: 1e6, one: 'un millón', many: 'millones' },
];

/** n2words leaves the accent off "dieciséis". */
const belowMillion = (whole: number) => toCardinal(whole).replace(/dieciseis/g, 'dieciséis');

/** Spanish counts in millions, so n2words is given six digits at a time: left alone, it repeats "millones". */
function inSpanish(whole: number): string {
  const scale = SPANISH_SCALES.find(({ size }) => whole >= size);
  if (!scale) return belowMillion(whole);
  const count = Math.floor(whole / scale.size);
  const rest = whole % scale.size;
  const head = count === 1 ? scale.one : `${belowMillion(count)} ${scale.many}`;
  return rest ? `${head} ${inSpanish(rest)}` : head;
}

/** "Uno" loses its last letter before mil, millones and billones. */
const shortenUno = (words: string) =>
  words.replace(/veintiuno(?= [mb]il)/g, 'veintiún').replace(/uno(?= [mb]il)/g, 'un');

/** As on a cheque: "Veintiún mil 50/100 MXN". */
export function amountInWords(amount: number, currency: string, language: Language): string {
  const [whole, cents] = toCents(amount).toFixed(2).split('.');
  const words = language === 'es' ? shortenUno(inSpanish(Number(whole))) : inEnglish(Number(whole));
  return `${capitalised(words)} ${cents}/100 ${currency}`;
}
