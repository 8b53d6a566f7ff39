import type { TableCell } from './table';
import { anyOf, MONTHS, MULTIPLIER, signsIn, unitIn, wordsOf } from './vocabulary';

/** The columns that the user can set. `age` holds ages or years. */
export const COLUMN_ROLES = ['price', 'age', 'usage', 'saleDate', 'description', 'extraVar'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type HeadingRole = Exclude<ColumnRole, 'extraVar'>;

export const REQUIRED_ROLES = ['price', 'age', 'usage'] as const;

type Heading = TableCell | undefined;

interface RoleWords {
  /** Name the role by themselves. */
  plain: RegExp;
  /** May name it, if the figures beneath agree. */
  vague: RegExp;
  /** Single it out among look-alikes: the sale price, not just a price. */
  telling: RegExp;
  /** Change nothing. Any other word makes the heading a last resort: "list price", "distance (mi)". */
  harmless: RegExp;
  /** Make it something else: the price when new, kilometres a litre. */
  never: RegExp;
}

const PRICE = '\\S*prices? precios? pre.os?';
const SALE = 'sale\\S* sold selling venta venda vendido auction subasta leil.o';
const MADE = 'made built manufactur\\S* fabricaci.n fabrica..o fab';
const DATE = 'date fecha data saledate datesold saleyear';
const NONE = /$^/;

const WORDS: Record<HeadingRole, RoleWords> = {
  price: {
    plain: anyOf(PRICE),
    vague: anyOf(
      `value valor vr cost costo coste custo amount importe monto asking bid oferta pvp result ${SALE}`,
    ),
    telling: anyOf(`asking oferta ofertado pedido anunciado publicado final hammer winning ${SALE}`),
    harmless: anyOf('for unit unitario market mercado comercial contado m n mn r'),
    never: anyOf(
      `new nuevo novo km msrp original replacement reposici.n reposi..o flete freight valid id lot per por year a.o ${DATE}`,
    ),
  },
  age: {
    plain: anyOf('age edad idade antig.edad \\S*year\\S* yrs? a.os? anio a.o(?:modelo|fab\\S*) yom'),
    vague: anyOf(`model modelo mod ${MADE}`),
    telling: anyOf(`age edad idade antig.edad ${MADE}`),
    harmless: anyOf(`model modelo mod use uso old vehicle veh.culo equipo months? mos? meses ${DATE}`),
    never: anyOf(
      `life vida per por km miles days d.as listing anuncio publicaci.n adquisici.n aquisi..o compra purchase\\S* aval.o garant.a ${SALE}`,
    ),
  },
  usage: {
    plain: anyOf(`usage uso mile?age millaje millas milhas miles mi kms? (?:k|qu)il.m\\S* h?od.met\\S* odo
      \\S*hours\\S* hour hrs? horas hor.metro cycles ciclos recorridos?`),
    vague: anyOf('use meter smu distance distancia rodados? h'),
    telling: anyOf('mileage millaje kilometraje quilometragem h?od.met\\S* hor.metro meter'),
    harmless: anyOf('rodados? machine engine motor reading lectura driven trabajo trabajadas operaci.n x'),
    never: anyOf(
      `a.os? years? yr tempo tiempo per por l lt litro gal gallon rendimiento consumo life vida garant.a warranty ${PRICE}`,
    ),
  },
  saleDate: {
    plain: anyOf(DATE),
    vague: anyOf(`listed posted publicado ${SALE}`),
    telling: anyOf(SALE),
    harmless: anyOf(
      'listed posted publicado on year a.o month mes listing publicaci.n an.ncio oferta consulta cotizaci.n',
    ),
    never: anyOf(PRICE),
  },
  description: {
    plain: anyOf('desc descri\\S* title t.tulo name nombre nome source fuente fonte listing an.ncio'),
    vague: anyOf(
      'model modelo vehicle veh.culo ve.culo machine m.quina item versi.n vers.o notes? notas? comments? observa\\S* comparable',
    ),
    telling: anyOf('desc descri\\S*'),
    harmless: /./,
    never: NONE,
  },
};

const FILLER = anyOf('de del la el do da of the in en em actual current total totales aprox');

/** From this score up, a heading settles a column's role. */
export const SURE = 4;

/** How well a heading names a role, from 0 to 5. A word that the role does not account for counts heavily against it. */
export function headingScore(heading: Heading, role: HeadingRole): number {
  const { plain, vague, telling, harmless, never } = WORDS[role];
  const words = wordsOf(heading);
  const base = plain.test(words) ? 2 : Number(vague.test(words));
  if (base === 0 || never.test(words)) return 0;
  const isKnown = (word: string) =>
    [base === 2 ? plain : vague, telling, harmless, FILLER, MULTIPLIER].some((known) => known.test(word)) ||
    unitIn(word) ||
    signsIn(word).length > 0;
  if (words.split(' ').every(isKnown)) return base + 2 + Number(telling.test(words));
  // A wrong sale date would shift every age, and the table reads well without one.
  return role === 'saleDate' ? 0 : base;
}

const naming = (words: RegExp) => (heading: Heading) => words.test(wordsOf(heading));

const namesAnAge = naming(anyOf('age edad idade antig.edad'));
const mentionsAYear = naming(anyOf('\\S*year yearmade yr a.o anio a.omodelo modelo?'));

/** "Year" over a column of 18s and 19s means years in two digits, not ages. */
export const namesAYear = (heading: Heading): boolean => mentionsAYear(heading) && !namesAnAge(heading);
export const namesADate = naming(anyOf(`${DATE} year a.o`));
export const namesMonths = naming(MONTHS);
export const namesACondition = naming(
  anyOf('condition condici.n condi..o estado conservaci.n conserva..o band grade gama'),
);
/** "Mileage" is said of kilometres too, so it only suggests its unit. */
export const suggestsMiles = naming(anyOf('mileage millaje'));

/** "Price (thousands)", "km × 1000", "miles de km". Over a price, "miles" is Spanish for thousands. */
export function hasMultiplier(heading: Heading = '', role: 'price' | 'usage'): boolean {
  const words = wordsOf(heading).replace(/\bm n\b/, '');
  const spanishThousands = role === 'price' ? /\bmiles\b/ : /miles de|(km|kil.met)\S* (en )?miles/;
  return spanishThousands.test(words) || MULTIPLIER.test(words) || String(heading).includes('000');
}
