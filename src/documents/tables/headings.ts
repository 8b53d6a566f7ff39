import type { UsageUnit } from '../../core/choices';
import { fold } from '../../core/text';
import { MULTIPLIER, signsIn, unitOfWord } from './cells';
import type { TableCell } from './table';

/** The columns that the user can set. `age` holds ages or years. */
export const COLUMN_ROLES = ['price', 'age', 'usage', 'saleDate', 'description', 'extraVar'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type HeadingRole = Exclude<ColumnRole, 'extraVar'> | 'currency' | 'unit';

const anyOf = (words: string) => new RegExp(`(?:^| )(?:${words.replace(/\s+/g, '|')})(?: |$)`);

/**
 * English, Spanish and Portuguese words that name a role: surely, perhaps, and not after all. A dot
 * stands for an accented letter, which a file that is not UTF-8 turns into U+FFFD.
 */
const WORDS: Record<HeadingRole, [sure: RegExp, perhaps?: RegExp, never?: RegExp]> = {
  price: [
    anyOf('\\S*prices? precios?\\S* pre.os?'),
    anyOf('value valor cost costo coste custo amount importe monto asking bid oferta pvp sold'),
    anyOf('new nuevo novo msrp valid id per por'),
  ],
  age: [
    anyOf('age\\S{0,5} edad idade antig.edad \\S*year\\S* yrs? a.os? anio a.o(?:modelo|fab\\S*) yom'),
    anyOf('model modelo mod made built manufactured fabricaci.n fabrica..o'),
    anyOf('sale\\S* sold venta venda agente?s? agency agencia life vida per por'),
  ],
  usage: [
    anyOf(`usage uso use mileage millaje millas milhas miles mi kms? (?:k|qu)il.met\\S* od.met\\S* odo hod.metro
      \\S*hours\\S* hour hrs? horas hor.metro cycles ciclos recorrido`),
    anyOf('meter smu distance distancia rodados? h'),
    anyOf('price precio pre.o'),
  ],
  saleDate: [
    anyOf('saledate saleyear datesold sold sale venta venda vendido auction subasta'),
    anyOf('date fecha data listed posted publicado'),
    anyOf(
      'price precio pre.o valor value id fabrica\\S* manufactur\\S* matricula\\S* regist\\S* compra purchase\\S*',
    ),
  ],
  description: [
    anyOf('desc descri\\S* title t.tulo name nombre nome source fuente fonte listing an.ncio'),
    anyOf(
      'model modelo vehicle veh.culo ve.culo machine m.quina item versi.n vers.o notes? notas? comparable',
    ),
  ],
  currency: [anyOf('currency moneda moeda divisa')],
  unit: [anyOf('units? unidad unidades? uom'), undefined, anyOf('price precio pre.o')],
};

export const HEADING_ROLES = Object.keys(WORDS) as HeadingRole[];

/** "SalePrice_USD" gives "sale price usd". */
const wordsOf = (heading: TableCell | undefined = '') =>
  fold(
    String(heading)
      .slice(0, 80)
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2'),
  )
    .replace(/[^a-z\uFFFD]+/g, ' ')
    .trim();

/** How surely a heading names a role: 2, 1 or 0. */
export function headingScore(heading: TableCell | undefined, role: HeadingRole): number {
  const [sure, perhaps, never] = WORDS[role];
  const words = wordsOf(heading);
  if (never?.test(words)) return 0;
  return sure.test(words) ? 2 : Number(perhaps?.test(words) ?? false);
}

/** "Year" over a column of 18s and 19s means years in two digits, not ages. */
export const namesAYear = (heading: TableCell | undefined): boolean =>
  anyOf('\\S*year yearmade yr a.o anio a.omodelo modelo?').test(wordsOf(heading)) && !namesAnAge(heading);

export const namesAnAge = (heading: TableCell | undefined): boolean =>
  anyOf('age edad idade antig.edad').test(wordsOf(heading));

export const namesMonths = (heading: TableCell | undefined): boolean =>
  anyOf('months? meses').test(wordsOf(heading));

export const namesACondition = (heading: TableCell | undefined): boolean =>
  anyOf('condition condici.n condi..o estado band grade').test(wordsOf(heading));

/** "Mileage" is said of kilometres too, so it only suggests its unit. */
export const suggestsMiles = (heading: TableCell | undefined): boolean =>
  anyOf('mileage millaje').test(wordsOf(heading));

export const unitOfHeading = (heading: TableCell | undefined): UsageUnit | null =>
  wordsOf(heading).split(' ').map(unitOfWord).find(Boolean) ?? null;

export const signsOfHeading = (heading: TableCell | undefined = ''): string[] =>
  String(heading)
    .slice(0, 80)
    .split(/[\s()[\]_,]+/)
    .flatMap(signsIn);

/** "Price (thousands)", "km × 1000", "miles de km". Over a price, "miles" is Spanish for thousands. */
export function hasMultiplier(heading: TableCell | undefined = '', role: 'price' | 'usage'): boolean {
  const words = wordsOf(heading);
  const isThousands =
    role === 'price' ? anyOf('miles').test(words) : /miles de|km\S* (en )?miles/.test(words);
  return (
    isThousands ||
    /000/.test(String(heading)) ||
    words
      .replace(/\bm n\b/, '')
      .split(' ')
      .some((word) => word !== 'millaje' && word !== 'mn' && MULTIPLIER.test(word))
  );
}
