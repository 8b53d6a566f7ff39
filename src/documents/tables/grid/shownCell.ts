import { SSF, utils, type CellObject } from 'xlsx';
import { remembering } from '../lists';
import type { ShownCell } from './grid';
import { textCell } from './textCell';

/** What a number format makes of a number. */
interface Format {
  kind: ShownCell['shownAs'] | 'date' | 'general';
  traits?: Pick<ShownCell, 'marks' | 'isScaled'>;
}

/** In turn: quoted text, an escaped character, a currency with its locale, padding, a colour or condition, a bare sign. */
const LITERAL =
  /"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]|[_*].|\[(?![hms]+\])[^\]]*\]|([A-Z]{0,2}\$|[£¥\u20A0-\u20BF ])/gi;
/** A comma after the last digit shows thousands: the "k" that follows is already in the stored number. */
const SCALED = /[0#?],+(?![0#?,])/;
const SCALE_WORD = /\b(?:k|mm?|bn?|mil(?:es|l\S*|h\S*)?|thousands?)(?!\w)/gi;
/** Excel's own limit. */
const FORMAT_LENGTH = 255;

function readFormat(code: string): Format {
  const section = /^(?:"[^"]*"|\\.|[^;])*/.exec(code.slice(0, FORMAT_LENGTH))![0];
  const pattern = section.replace(LITERAL, '');
  if (/^(?:general|@)?$/i.test(section)) return { kind: 'general' };
  if (SSF.is_date(pattern)) return { kind: /^[^dy]*[hs][^dy]*$/i.test(pattern) ? 'duration' : 'date' };
  const isScaled = SCALED.test(pattern);
  const words = section
    .replace(
      new RegExp(`${LITERAL.source}|.`, 'gi'),
      (_, ...literals) => literals.slice(0, 4).join('') || ' ',
    )
    .replace(SCALE_WORD, (word) => (isScaled ? '' : word))
    .split(/\s+/)
    .filter((word) => /[^-+().,'’]/.test(word));
  const traits = { ...(words.length > 0 && { marks: words.join(' ') }), ...(isScaled && { isScaled }) };
  return { kind: pattern.includes('%') ? 'percent' : undefined, traits };
}

/** Drops binary noise: a spreadsheet holds fifteen digits. */
const tidy = (value: number) => (Number.isInteger(value) ? value : Number(value.toPrecision(15)));

const DAYS_FROM_1900_TO_1904 = 1462;

/** The short date follows the region of whoever opens it, so it is shown in an order that none misreads. */
const ISO_DAY = 'yyyy-mm-dd';

function printed(value: number, code: string, date1904: boolean): string {
  try {
    return SSF.format(code, value, { date1904, dateNF: ISO_DAY }).trim();
  } catch {
    // SSF does not know every format.
    return String(value);
  }
}

function shownNumber(value: number, code: string, { kind, traits }: Format, date1904: boolean): ShownCell {
  if (kind === 'general') {
    const text = String(tidy(value));
    return date1904 ? { text, value, serial: value + DAYS_FROM_1900_TO_1904 } : { text, value };
  }
  const text = printed(value, code, date1904);
  switch (kind) {
    case 'percent':
      return { text, value: tidy(value * 100), shownAs: kind };
    case 'duration':
      // To the millisecond, since a 24th of a day has no exact decimal.
      return { text, value: Math.round(value * 86_400_000) / 3_600_000, shownAs: kind };
    case 'date': {
      const day = value >= 1 && printed(value, ISO_DAY, date1904);
      return day ? { text, day } : { text: String(value), value };
    }
    default:
      return { text, value, ...traits };
  }
}

/** Reads the cells of one workbook, which share a few formats and a date system. */
export function cellReader(date1904: boolean): (cell: CellObject) => ShownCell | undefined {
  const readerFor = remembering((code) => {
    const format = readFormat(code);
    return remembering((value: number) => {
      const cell = shownNumber(value, code, format, date1904);
      return cell.text ? cell : undefined;
    });
  });

  return (cell) => {
    const { t: type, v: value = '', z: code = '' } = cell;
    if (type === 's') return textCell(String(value));
    if (type === 'n' && Number.isFinite(value)) return readerFor(String(code))(value as number);
    if (type !== 'd') return textCell(String(utils.format_cell(cell)));
    // A few programs store a date as its text.
    const day = /^\d{4}-\d\d-\d\d/.exec(String(value))?.[0];
    return day ? { text: day, day } : textCell(String(value));
  };
}
