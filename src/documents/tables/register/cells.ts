import type { ShownCell } from '../grid/grid';
import { saysNothing } from '../frame/lines';
import { fitLine, fold } from '../../../core/text';
import { remembering } from '../lists';
import { parseFigure, parseUsage, roughValue } from '../roles/figures';
import { monthNamedIn, readDays } from '../roles/readDays';
import { readFigures } from '../roles/readFigures';
import { readUsage, suggestsMiles } from '../roles/readUsage';
import type { RoleColumn } from '../roles/types';
import { MONTHS } from '../roles/units';
import { isLikelyYear, yearsOf } from '../roles/years';
import { sampleOf } from '../roles/profile';
import { anyOf, wordsOf } from '../words';
import type { LineValues } from './types';

/** A spreadsheet's ways of keeping a code's leading zeros in a text file. */
const KEPT_AS_TEXT = /^="(.*)"$|^'(?=\d)/;
const NO_CODE = /^(?:s\W?[nc]\W?|sin (?:n[uú]mero|c[oó]digo|serie|etiqueta|placa)|none|no tag|untagged)$/i;
const MONTH_IN_FIGURES = /^(?:\d{4}[-/.](\d\d?)|(\d\d?)[-/.](?:\d\d){1,2})$/;
const COUNTED_IN =
  /(?<=\d) ?(?:u|un\w*|uds?|pzs?|pzas?|piezas?|pe[cç]as?|pcs?|pieces?|ea|each|sets?|juegos?|lotes?)\.?$/i;
const STATED_YEAR =
  /(?:\b(?:mod(?:elo)?\.?|a[ñn]o|year) ?|^(?=\d{4} (?!lbs?\b|kg|gal|lit|watt|psi|kva|ton|btu|cfm|rpm)[a-z]{3}))((?:19|20)\d\d)\b/i;

/** The worst first, so that "muy malo" is not taken for "malo". */
const GRADES = [
  [5, anyOf('poor muy_mal[ao]? very_bad p.ssim[ao] pesim[ao] scrap chatarra sucata inservible ^mm$')],
  [4, anyOf('worn bad mal[ao]? ruim mau deteriorad[ao] desgastad[ao] ^m$')],
  [3, anyOf('fair average regular ^r$')],
  [2, anyOf('good buen[ao]? bom boa excellent excelente otim[ao] (?:like|como)_n\\S+ ^m?b$')],
  [1, anyOf('new nuev[ao] nov[ao] ^n$')],
] as const;
const NUMBERED_GRADE = /^(\d+)(?:[.,]0+| ?\/ ?5)?$/;
const NEGATION = anyOf('not no nao');

export const tidied = (text: string): string => fitLine(text.replace(/\s{2,}|[^\S ]/g, ' '));

export function readTexts({ cells }: Pick<RoleColumn, 'cells'>): string[] {
  return cells.map((cell) => (!cell || saysNothing(cell) ? '' : tidied(cell.text)));
}

export const readCodes = (column: RoleColumn): string[] =>
  readTexts(column).map((text) => (NO_CODE.test(text) ? '' : text.replace(KEPT_AS_TEXT, '$1')));

/** A cell's amount before its column has a say, which is enough to tell whether figures add up. */
export function roughAmount(cell: ShownCell | undefined): number | null {
  if (cell?.value !== undefined) return cell.value;
  const figure = parseFigure(cell);
  return figure.isLoose ? null : roughValue(figure);
}

export const gradeIn = remembering((text) => {
  const words = wordsOf(text);
  return NEGATION.test(words) ? null : (GRADES.find(([, names]) => names.test(words))?.[0] ?? null);
});

/** Scales run both ways, so a number is a grade only once the user has said which end is the best. */
export function readGrades(column: RoleColumn): Required<LineValues>['condition'][] {
  const { cells } = column;
  const named = cells.map((cell) => (cell ? gradeIn(cell.text) : null));
  const numbers = cells.map((cell, i) =>
    named[i] || !cell ? 0 : Number(NUMBERED_GRADE.exec(cell.text)?.[1] ?? 0),
  );
  const example = numbers.every((number) => number <= GRADES.length) && cells[numbers.findIndex(Boolean)];
  const scale = example && column.ask('gradeScale', example.text, ['oneIsBest', 'fiveIsBest', 'otherScale']);
  const worstFirst = GRADES.map(([grade]) => grade);
  const grades = scale === 'fiveIsBest' ? worstFirst : scale === 'oneIsBest' ? worstFirst.reverse() : [];
  return named.map((grade, i) => grade ?? grades[numbers[i]! - 1] ?? null);
}

/** A day, a month or a year, whichever the cell gives. */
export function readDates(column: RoleColumn): (string | null)[] {
  return readDays(column).map(({ year, day }, i) => {
    const cell = column.cells[i];
    if (!cell) return null;
    if (!day && /^(?:\d\d|\d[.,]?\d{3}(?:[.,]0+)?)$/.test(cell.text)) {
      const [bare = null] = yearsOf([cell], column.valuationYear)[0]!;
      return isLikelyYear(bare) ? String(bare) : null;
    }
    // An accounting system prints an empty date as the first of its calendar.
    if (!isLikelyYear(year) || day?.startsWith('1900-01')) return null;
    if (day) return day;
    const inFigures = MONTH_IN_FIGURES.exec(cell.text);
    const isNamedAlone = cell.text.match(/\d+/g)?.length === 1;
    const month = inFigures ? (inFigures[1] ?? inFigures[2]) : isNamedAlone && monthNamedIn(fold(cell.text));
    return month ? `${year}-${String(month).padStart(2, '0')}` : null;
  });
}

export const readYears = ({ cells, valuationYear }: Pick<RoleColumn, 'cells' | 'valuationYear'>) =>
  yearsOf(cells, valuationYear).map(([year = null, another], i) =>
    another === undefined && isLikelyYear(year) && cells[i]!.text.length > 1 ? year : null,
  );

/** A "Compressor 2000" may be of any year, so a description gives one only where it says so, or where most do. */
export function yearsInDescriptions(cells: RoleColumn['cells'], valuationYear: number): (number | null)[] {
  const sample = readYears({ cells: sampleOf(cells), valuationYear });
  const years =
    sample.filter(Boolean).length > Math.max(1, sample.length * 0.7)
      ? readYears({ cells, valuationYear })
      : cells.map((cell) => Number(STATED_YEAR.exec(cell?.text ?? '')?.[1]));
  return years.map((year) => (year && year <= valuationYear ? year : null));
}

export function readQuantities(column: RoleColumn): (number | null)[] {
  const figures = column.cells.map((cell) =>
    parseFigure(
      cell && cell.value === undefined ? { ...cell, text: cell.text.replace(COUNTED_IN, '') } : cell,
    ),
  );
  return readFigures(column, figures, 'other').map((read) =>
    typeof read === 'number' && read > 0 ? read : null,
  );
}

/** In years. */
export function readLives(column: RoleColumn): (number | null)[] {
  const figures = column.cells.map(parseFigure);
  const usual = MONTHS.test(wordsOf(column.heading)) ? 'months' : 'years';
  return readFigures(column, figures, 'other').map((life, i) => {
    const unit = figures[i]!.unit ?? usual;
    if (typeof life !== 'number' || life <= 0) return null;
    return unit === 'years' ? life : unit === 'months' ? life / 12 : null;
  });
}

/** Each asset has its own unit, so lorries and lathes can share a column. A figure without one is not read. */
export function readUsages(column: RoleColumn): Required<LineValues>['usage'][] {
  const { usages, units } = readUsage(column);
  const implied = suggestsMiles(column.heading) ? 'miles' : /od.metro/i.test(column.heading) ? 'km' : null;
  return usages.map((read, i) => {
    const usage = read === 'otherUnit' ? roughValue(parseUsage(column.cells[i])) : read;
    const unit = units[i] ?? implied;
    return typeof usage === 'number' && usage >= 0 && unit ? [usage, unit] : null;
  });
}
