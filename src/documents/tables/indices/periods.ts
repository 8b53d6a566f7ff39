import { fold } from '../../../core/text';
import { fullYear } from '../fullYear';
import { remembering } from '../lists';

/** As much of a period as one cell says. */
export interface Stamp {
  year?: number;
  month?: number;
  day?: number;
  /** As in "01/02/2020": only the rest of its column can tell its day from its month. */
  mayBeSwapped?: boolean;
  /** Its month is a bare number, which some offices also use for quarters. */
  isNumbered?: boolean;
  /** A quarter, a half, a fortnight or a run of months, as it was written. */
  part?: string;
  /** "Annual", "Promedio", "M13". */
  isWholeYear?: boolean;
}

const MONTHS = [
  'january enero janeiro',
  'february febrero fevereiro',
  'march marzo marco',
  'april abril',
  'may mayo maio',
  'june junio junho',
  'july julio julho',
  'august agosto',
  'september septiembre setiembre setembro',
  'october octubre outubro',
  'november noviembre novembro',
  'december diciembre dezembro',
].map((names) => ` ${names}`);

const YEARS = { from: 1700, to: 2100 };
const LONGEST_PERIOD = 40;

/** Marks of a provisional or revised figure, and calls to footnotes: "(p)", "*", "p/", "1/". */
const MARKS =
  /[([][^)\]]*[)\]]|[*†‡¹²³]|(?:\s\d|\s?[a-z])\/(?=\s|$)|\s?\/[a-z]\d?$|\s\/\d$|(?<=\d{4}|\s)(?:[per]|prel\w*|prov\w*|rev\w*)\.?$/g;
const TIME = /[t ]\d\d?:\d\d.*$/;
const FILLERS = /^(?:de|del|of|ano|year|mes|month|st|nd|rd|th|er|do|ro|to|o)$/;
const WHOLE_YEAR =
  /^(?:(?:annual|anual|average|avg|ann|ave|mean|promedio|prom|media) ?)+$|^m 13$|^a 0?1$|^(?:jan|ene)\w* (?:a |to )?d[ei][cz]\w*$/;
const PART = /(?:^| )(?:[qtsh]|qtr|quarter|(?:bi|tri|cuatri)m\w*|tri|half|sem\w*|quincena|i{1,3}|iv)(?: |$)/;
const SHORT_QUARTER = /^(?:(?:[1-4] [qt]|[qt] [1-4]) \d\d|\d\d [qt] [1-4])$/;

/** A period's parts in their order: Y a year, N a month's name, 9 one or two digits, m that letter. */
const SHAPES: Record<string, (parts: number[]) => Stamp> = {
  Y: ([year]) => ({ year }),
  N: ([month]) => ({ month }),
  m9: ([, month]) => ({ month }),
  Ym9: ([year, , month]) => ({ year, month }),
  YN: ([year, month]) => ({ year, month }),
  NY: ([month, year]) => ({ year, month }),
  N9: ([month, year]) => ({ year, month }),
  '9N': ([year, month]) => (year === month ? { month } : { year, month }),
  Y9: ([year, month]) => ({ year, month, isNumbered: true }),
  '9Y': ([month, year]) => ({ year, month, isNumbered: true }),
  Y99: ([year, month, day]) => ({ year, month, day }),
  YN9: ([year, month, day]) => ({ year, month, day }),
  '9NY': ([day, month, year]) => ({ year, month, day }),
  '9N9': ([day, month, year]) => ({ year, month, day }),
  N9Y: ([month, day, year]) => ({ year, month, day }),
  '99Y': ([day, month, year]) => ({ year, month, day, mayBeSwapped: true }),
  '999': ([day, month, year]) => ({ year, month, day, mayBeSwapped: true }),
};

const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex((names) => names.includes(` ${word}`)) + 1;

const isYear = (word: string) => word.length === 4 && +word >= YEARS.from && +word <= YEARS.to;

const shapeOf = (word: string) =>
  isYear(word) ? 'Y' : /^\d\d?$/.test(word) ? '9' : monthNamed(word) ? 'N' : word === 'm' ? word : '?';

function readStamp(text: string): Stamp | null {
  const words = (
    fold(text)
      .replace(TIME, '')
      .replace(MARKS, ' ')
      .replace(/^(\d{4})(\d\d)(\d\d)?\s*$/, '$1 $2 $3')
      .replace(/^(\d{4})\.0$/, '$1')
      .match(/[a-z]+|\d+|[=%]/g) ?? []
  ).filter((word) => !FILLERS.test(word));
  const stamp = SHAPES[words.map(shapeOf).join('')]?.(words.map((word) => monthNamed(word) || Number(word)));
  if (stamp) {
    const { month = 1, day = 1, mayBeSwapped } = stamp;
    const least = Math.min(month, day);
    return least >= 1 && Math.max(month, day) <= 31 && (mayBeSwapped ? least : month) <= 12 ? stamp : null;
  }
  const years = words
    .filter((word) => isYear(word) || (SHORT_QUARTER.test(words.join(' ')) && word.length === 2))
    .map(Number);
  const rest = words.filter((word) => !years.includes(Number(word))).join(' ');
  if (years.length > 1 || words.length > 4) return null;
  if (WHOLE_YEAR.test(rest)) return { year: years[0], isWholeYear: true };
  return PART.test(rest) || words.filter(monthNamed).length > 1 ? { year: years[0], part: rest } : null;
}

const knownStamp = remembering(readStamp);

/** Reads a period in English, Spanish or Portuguese. A year in two digits is the latest that is not after `latestYear`. */
export function stampOf(text: string, latestYear: number): Stamp | null {
  const stamp = text.length > LONGEST_PERIOD ? null : knownStamp(text);
  return stamp?.year === undefined ? stamp : { ...stamp, year: fullYear(stamp.year, latestYear) };
}

export const periodText = (year: number, month?: number): string =>
  month ? `${year}-${String(month).padStart(2, '0')}` : String(year);

/** A typed year or month, as YYYY or YYYY-MM. */
export function readPeriod(text: string, latestYear: number): string | null {
  const stamp = stampOf(text.trim(), latestYear);
  return stamp?.year && !stamp.part && !stamp.mayBeSwapped ? periodText(stamp.year, stamp.month) : null;
}
