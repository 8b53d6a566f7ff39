import { isDistance } from '../../../core/distance';
import type { UsageUnit } from '../../../core/fields/asset';
import { readDigits, withoutCurrency, type Reading } from '../../../locales/readNumber';
import type { ShownCell } from '../grid/grid';
import { remembering } from '../lists';
import { anyOf, LONGEST_PHRASE, wordsOf } from '../words';
import { signsIn } from './currencies';
import { factorIn, plainWordsOf } from './multipliers';
import { MONTHS, unitIn, YEARS } from './units';

/** A cell taken apart: its figure, and what stood around it. */
export interface ParsedFigure {
  reading: Reading;
  /** Currency signs and words, in capitals. */
  signs: string[];
  unit: UsageUnit | 'years' | 'months' | 'percent' | null;
  /** What the cell itself multiplies its figure by. */
  factor: number;
  /** Words that are not known here were passed over, on the strength of a currency, a unit or the figure's size. */
  isLoose: boolean;
}

const PLAIN_INTEGER = /^\d{1,15}$/;
const PLAIN_FIGURE = /^(\$?) ?(\d[\d.,]{0,30})$/;
const SCIENTIFIC = /^\d(?:[.,]\d+)?e[+-]\d\d?$/i;
const DURATION = /^(\d+):([0-5]\d)(?::[0-5]\d)?(?: ?h\w*)?$/i;
/** "x 1,000", "(000)", "USD '000". */
const IN_THOUSANDS = /^(\D*?)(?:(?:[x×] ?1[.,]?|[$€£'’(])000['’]?s?|000['’]?s)(\D*)$/i;
const REMARK = /\([^()]*\)|\[[^[\]]*\]/g;
/** A spreadsheet's marks for "keep as text", and the dash that closes a price. */
const DECORATION = /^'|^="|"$|[.,][-–]+(?= ?\D{0,3}$)/g;
const AROUND_DIGITS = /^(\D*?)((?:(?<![a-z/])[.,])?\d(?:[\d.,'’‘´`ʼ\s]*\d)?)(\D*)$/i;
const FIGURE = /\d{1,3}(?:\s\d{3})+(?!\d)(?:[.,]\d+)?|\d+(?:[.,'’]\d+)*/g;

/** Words that leave a figure as it is. */
const HARMLESS =
  anyOf(`obo ono ovno neg nego negotiable negociables? negociavel conversables? charlable tratar tratable
  combinar firm firme fixed fijo fixo or best mejor melhor near offer oferta asking sold vendido cash contado efectivo vista
  aprox\\S* approx\\S* about around circa ca c cerca unos est estimated estimad[ao]s? only solo apenas just
  original originales originais real reales actual genuine verified certificados rodados recorridos driven uso used
  plus mas mais inc incl inclu\\S* ex exc excl\\S* sin sem con com vat iva igv itbms gst tax taxes impuestos net neto
  price precio preco final now ahora each a o n u de en in em of`);
/** Words that make it a part of the amount, a rate, or a multiple that differs by country. */
const CHANGES_IT = anyOf(`per por_(?:mes|semana|quincena|hora|km|ano)
  monthly weekly mensual\\S* mensa\\S* semanal\\S* quincenal\\S* diarios? pcm pm pw week
  day dia (?:a|al|ao)_(?:month|mes) down deposit enganche anticipo inicial entrada pie sinal cuotas? parcelas? rent renta
  rental alquiler aluguel lease off discount descuento desconto rebate lucas? palos? melones contos? billon\\S* since
  remaining restantes or_(?:less|more) ou?_(?:menos|mas|mais) and_up en_adelante`);
/** Words before a figure that make it a bound, or another figure than the one now asked. */
const OPENS_A_BOUND =
  anyOf(`from desde partir starting to hasta ate over under above below than mas_de mais_de menos
  min max was antes era new nuevo novo msrp save lot lote ref`);

const NO_SIGNS: string[] = [];
const bare = (reading: Reading): ParsedFigure => ({
  reading,
  signs: NO_SIGNS,
  unit: null,
  factor: 1,
  isLoose: false,
});
const exactly = (value: number) => bare({ status: 'read', value });
const MISSING = bare({ status: 'missing' });
const INVALID = bare({ status: 'invalid' });

const measureIn = (words: string): ParsedFigure['unit'] =>
  unitIn(words) ?? (MONTHS.test(words) ? 'months' : YEARS.test(words) ? 'years' : null);

/** Whether every word is a currency, a unit, a multiplier or harmless. */
function isUnderstood(phrase: string): boolean {
  const rest = phrase.split(/[\s()[\]]+/).filter((token) => signsIn(token).length === 0);
  return plainWordsOf(rest.join(' '))
    .split(' ')
    .every((word) => word === '' || HARMLESS.test(word) || measureIn(word) || factorIn(word) > 1);
}

/** Whether a text says nothing but what figures are in: "USD", "(miles de km)", "months". */
export function isQualifier(text: string): boolean {
  const words = plainWordsOf(text);
  if (/\d/.test(text)) return IN_THOUSANDS.test(text) && isUnderstood(text.replace(IN_THOUSANDS, '$1 $2'));
  return isUnderstood(text) && (measureIn(words) !== null || factorIn(words) > 1 || signsIn(text).length > 0);
}

/** What the words before a figure, those after it and its remarks say, parted by zeros. Null if they change it. */
const meaningAround = remembering((phrases): Omit<ParsedFigure, 'reading'> | null => {
  const [before = '', after = '', ...remarks] = phrases.split('0');
  if (after.trim() === '%') return { signs: NO_SIGNS, unit: 'percent', factor: 1, isLoose: false };
  const around = `${before} ${after}`;
  const isChanged =
    /[<>≤≥#]/.test(around) ||
    /^k?\+(?!\s*(?:iva|vat|tax|igv|gst))|^\s*\w{0,4}\s*\/\s*(?!o?neg|obo|u\b)\w/i.test(after) ||
    OPENS_A_BOUND.test(wordsOf(before)) ||
    CHANGES_IT.test(wordsOf(`${around} ${remarks.join(' ')}`));
  if (isChanged) return null;

  // A multiplier or a unit counts only next to the figure, or in a remark that says nothing else.
  const stated = remarks.filter(isUnderstood).join(' ');
  const words = plainWordsOf(after).split(' ');
  const end = words.findIndex((word) => !isUnderstood(word));
  const near = `${words.slice(0, end < 0 ? undefined : end).join(' ')} ${plainWordsOf(stated)}`.trim();
  const signs = signsIn(`${around} ${remarks.join(' ')}`);
  const unit = measureIn(near) ?? (isUnderstood(before) ? measureIn(wordsOf(before)) : null);
  const isLoose = !isUnderstood(around);
  const isGlued = end === 0 && /^[a-z]/i.test(after) && isLoose;
  if (isGlued) return null;
  return { signs, unit, factor: factorIn(near), isLoose };
});

function parseWorded(text: string): ParsedFigure {
  const remarks = (text.match(REMARK) ?? []).filter((remark) => !/\d/.test(remark));
  const { figure, signs: ownSigns } = withoutCurrency(
    text
      .replace(REMARK, ' ')
      .replace(/(?<=\d\D{1,20})(?<![\d.,])\d\d? ?%/, '')
      .trim()
      .replace(DECORATION, ''),
  );
  const [, before = '', digits, after = ''] = AROUND_DIGITS.exec(figure) ?? [];
  if (digits === undefined) return INVALID;
  const meaning = meaningAround([before, after, ...remarks].join('0'));
  if (!meaning) return INVALID;
  const { unit, factor, isLoose } = meaning;
  const signs = ownSigns.concat(meaning.signs);
  const isInFull = before === '' && /\d\D?\d{3}/.test(digits);
  if (isLoose && signs.length === 0 && unit === null && !isInFull) return INVALID;
  return {
    reading: readDigits(/^[-−]\s*$/.test(before) ? `-${digits}` : digits),
    signs,
    unit,
    factor,
    isLoose,
  };
}

function parseText(text: string): ParsedFigure {
  if (PLAIN_INTEGER.test(text)) return exactly(Number(text));
  const plain = PLAIN_FIGURE.exec(text);
  if (plain) return { ...bare(readDigits(plain[2]!)), signs: plain[1] ? ['$'] : NO_SIGNS };
  if (text.length > LONGEST_PHRASE || !/\d/.test(text)) return INVALID;
  if (SCIENTIFIC.test(text)) return exactly(Number(text.replace(',', '.')));
  const duration = DURATION.exec(text);
  if (duration) return { ...exactly(Number(duration[1]) + Number(duration[2]) / 60), unit: 'hours' };
  return parseWorded(text);
}

/** A first guess at a cell's number, before its column has a say. */
export function roughValue({ reading, factor }: ParsedFigure): number | null {
  if (reading.status === 'ask') return reading.choices[factor > 1 ? 1 : 0] * factor;
  return reading.status === 'read' ? reading.value * factor : null;
}

/** The one figure that a cell holds. */
export function parseFigure(cell: ShownCell | undefined): ParsedFigure {
  if (!cell) return MISSING;
  if (cell.day) return INVALID;
  const { text, value, marks, shownAs } = cell;
  if (value === undefined) return parseText(text);
  if (shownAs) return { ...exactly(value), unit: shownAs === 'duration' ? 'hours' : 'percent' };
  if (!marks) return exactly(value);

  const words = plainWordsOf(marks);

  return { ...exactly(value), signs: signsIn(marks), unit: measureIn(words), factor: factorIn(words) };
}

const isYear = (figure = '') => /^(?:19|20)\d\d$/.test(figure);

/** A cell's usage, which may stand among other figures: "2021 | 41.200 km", "25,600 mi / 41,200 km". */
export function parseUsage(cell: ShownCell | undefined): ParsedFigure {
  const whole = parseFigure(cell);
  if (!cell || cell.day || whole.reading.status !== 'invalid') return whole;
  const text = cell.text.slice(0, LONGEST_PHRASE);
  const figures = text.match(FIGURE) ?? [];
  const between = text.split(FIGURE);
  if (figures.length < 2 || CHANGES_IT.test(wordsOf(text))) return INVALID;

  const measured = figures.flatMap((figure, i) => {
    const endsRange =
      i > 0 && !isYear(figures[i - 1]) && /^\s*\w{0,3}\s*(?:[-–]|\b(?:a|to)\b)\s*$/.test(between[i]!);
    const suffix = /^\s*(?:(?:k|mil) )?[a-zà-ÿ]{2,}(?![a-zà-ÿ]|\/[a-z])|^ h\b/i.exec(between[i + 1]!)?.[0];
    if (!unitIn(wordsOf(suffix))) return [];
    return endsRange || OPENS_A_BOUND.test(wordsOf(between[i]).split(' ').slice(-2).join(' '))
      ? [INVALID]
      : [parseText(figure + suffix)];
  });
  const [first, second] = measured;
  const isDistant = ({ unit }: ParsedFigure) => isDistance(unit as UsageUnit);
  if (
    measured.length === 1 ||
    (measured.length === 2 && measured.every(isDistant) && first!.unit !== second!.unit)
  )
    return first!;
  const others = figures.filter((figure) => !isYear(figure));
  const isBesideYear =
    figures.length === 2 && others.length === 1 && others[0]!.length > 2 && !/[a-z$€£]/i.test(text);
  return isBesideYear ? parseText(others[0]!) : INVALID;
}
