import { SSF, type CellObject } from 'xlsx';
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

function shownNumber(value: number, text: string, { kind, traits }: Format, date1904: boolean): ShownCell {
  switch (kind) {
    case 'general':
      return {
        text: String(tidy(value)),
        value,
        ...(date1904 && { serial: value + DAYS_FROM_1900_TO_1904 }),
      };
    case 'percent':
      return { text, value: tidy(value * 100), shownAs: kind };
    case 'duration':
      // To the millisecond, since a 24th of a day has no exact decimal.
      return { text, value: Math.round(value * 86_400_000) / 3_600_000, shownAs: kind };
    case 'date': {
      const day = value >= 1 && SSF.format('yyyy-mm-dd', value, { date1904 });
      return day ? { text, day } : { text: String(value), value };
    }
    default:
      return { text, value, ...traits };
  }
}

/** Reads the cells of one workbook, which share a few formats and a date system. */
export function cellReader(date1904: boolean): (cell: CellObject) => ShownCell | undefined {
  const formats = new Map<CellObject['z'], Format>();
  return ({ t: type, v: value, w: shown, z: code }) => {
    if (type === 'n' && typeof value === 'number' && Number.isFinite(value)) {
      if (!formats.has(code)) formats.set(code, readFormat(String(code ?? '')));
      const format = formats.get(code)!;
      const cell = shownNumber(value, (shown ?? String(value)).trim(), format, date1904);
      return cell.text ? cell : undefined;
    }
    return textCell(String((type === 's' ? value : (shown ?? value)) ?? ''));
  };
}
