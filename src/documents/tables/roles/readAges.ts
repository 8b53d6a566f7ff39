import type { ShownCell } from '../grid/grid';
import { anyOf, wordsOf } from '../words';
import { parseFigure } from './figures';
import { readFigures, type CellFault } from './readFigures';
import type { RoleColumn } from './types';
import { MONTHS } from './units';
import { isLikelyYear, yearsOf } from './years';

const AN_AGE = anyOf('age edad idade antig.edad');
const A_YEAR = anyOf('\\S*year yearmade yr yom a.o anio a.omodelo modelo? reg\\S* matric\\S*');
const YEARS_AND_MONTHS = /^(\d\d?) ?(?:y|a)[a-zñ]*\.?,? ?(?:(?:and|y|e) )?(\d\d?) ?m[a-z]*\.?$/i;

/** When a thing was made, or how old it is. */
export type YearOrAge = { year: number } | { age: number } | CellFault | 'impossibleYear';

/** "3 years 6 months" as "42 months". */
function inMonths(cell: ShownCell | undefined): ShownCell | undefined {
  const parts = cell && YEARS_AND_MONTHS.exec(cell.text);
  return parts ? { text: `${Number(parts[1]) * 12 + Number(parts[2])} months` } : cell;
}

/** A column of years is years whatever its heading says. Figures of one or two digits are what the heading calls them. */
export function readAges(column: RoleColumn): YearOrAge[] {
  const { cells, valuationYear } = column;
  const words = wordsOf(column.heading);
  const [namesAge, namesYear] = [AN_AGE.test(words), A_YEAR.test(words)];
  const figures = cells.map((cell) => parseFigure(inMonths(cell)));
  const ages = readFigures({ ...column, ask: () => null }, figures, 'other');
  const years = yearsOf(cells, valuationYear);
  const isShort = cells.map((cell) => cell !== undefined && !cell.day && /^\d\d?$/.test(cell.text));
  const fullYears = years.filter(([year], i) => year !== undefined && year >= 1000 && !isShort[i]).length;
  const hasYears = fullYears > cells.filter((cell) => cell && /\d/.test(cell.text)).length / 2;

  function meaningOfShort() {
    const short = cells.filter((_, i) => isShort[i]).map((cell) => cell!.text);
    if (short.length === 0 || !(hasYears || namesYear)) return 'ages';
    if (!namesAge && (hasYears || short.every((text) => text.length === 2))) return 'years';
    return column.ask('yearOrAge', short[0]!, ['years', 'ages']);
  }
  const shortMeans = meaningOfShort();

  return cells.map((cell, i): YearOrAge => {
    if (!cell) return 'blank';
    const [year = null, another] = years[i]!;
    const { unit, signs, factor } = figures[i]!;
    const age = ages[i]!;
    if (isShort[i]) {
      if (shortMeans === null) return 'unanswered';
      // Among years in full, a lone digit is a placeholder.
      if (shortMeans === 'years')
        return hasYears && cell.text.length === 1 ? 'impossibleYear' : { year: year! };
    } else {
      if (another !== undefined) return 'ambiguous';
      if (isLikelyYear(year)) return { year };
      const saysAge = unit === 'years' || unit === 'months';
      if (!saysAge && (hasYears || (namesYear && !namesAge)))
        return /^\d/.test(cell.text) ? 'impossibleYear' : 'blank';
    }
    if (typeof age !== 'number') return age === 'unanswered' ? 'ambiguous' : age;
    const measure = unit ?? (MONTHS.test(words) ? 'months' : 'years');
    if (signs.length > 0 || factor > 1 || (measure !== 'years' && measure !== 'months')) return 'unreadable';
    return { age: measure === 'months' ? age / 12 : age };
  });
}
