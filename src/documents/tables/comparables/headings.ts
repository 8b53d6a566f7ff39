import type { RoleWords } from '../roles/headings';
import { CURRENCY_HEADING } from '../roles/readMoney';
import { anyOf } from '../words';

const PRICE = '\\S*prices? precios? pre.os?';
const SALE = 'sale\\S* sold selling venta venda vendido auction subasta leil.o';
const MADE = 'made built build manufactur\\S* mfg fabricaci.n fabrica..o fab';
const REGISTERED = `reg regist(?:ration|ered|ro) (?:in)?matricula\\S* emplacamento emplacado patentamiento`;
const AGE = 'age edad idade antig.edad';
export const DATE = 'date fecha data saledate datesold saleyear';

export const WORDS = {
  price: {
    plain: anyOf(PRICE),
    vague: anyOf(
      `value valor vr cost costo coste custo amount importe monto asking bid offer oferta pvp result ${SALE}`,
    ),
    telling: anyOf(
      `asking offer offered oferta ofertado pedido anunciado publicado final hammer winning ${SALE}`,
    ),
    harmless: anyOf(
      'for unit unitario market mercado comercial contado used usado seminuevo seminovo m n mn r',
    ),
    never:
      anyOf(`new nuevo novo km msrp rrp original replacement reposici.n reposi..o flete freight valid id lot per por
      year a.o ${DATE}`),
  },
  age: {
    plain: anyOf(`${AGE} \\S*year\\S* yrs? a.os? anio a.o(?:modelo|fab\\S*) yom`),
    vague: anyOf(`model modelo mod my ${MADE} ${REGISTERED}`),
    telling: anyOf(`${AGE} ${MADE}`),
    harmless:
      anyOf(`model modelo mod use uso old vehicle veh.culo equipo months? mos? meses first st primera? primeir[ao]
      a ra ${REGISTERED} ${DATE}`),
    never:
      anyOf(`life vida per por km miles days d.as listing listed posted anuncio publica\\S* adquisici.n aquisi..o
      acqui\\S* compra purchase\\S* bought aval.o garant.a warranty ${SALE}`),
  },
  usage: {
    plain: anyOf(`usage uso mile?age millaje millas milhas miles mi kms? (?:k|qu)il.m\\S* h?od.met\\S* odo
      \\S*hours\\S* hour hourmeter hrs? horas hor.metro cycles ciclos recorridos?`),
    vague: anyOf('use meter smu distance distancia rodados? h'),
    telling: anyOf('mileage millaje kilometraje quilometragem h?od.met\\S* hor.metro meter'),
    harmless: anyOf(
      'rodados? machine engine motor reading lectura driven operating trabajo trabajadas operaci.n',
    ),
    never:
      anyOf(`a.os? years? yr tempo tiempo per por l lt litro gal gallon mpg kmpl rendimiento consumo life vida
      garant.a warranty ${PRICE}`),
  },
  saleDate: {
    plain: anyOf(DATE),
    vague: anyOf(`listed posted publicado ${SALE}`),
    telling: anyOf(SALE),
    harmless: anyOf(
      'listed posted posting publicado on year a.o month mes listing publicaci.n an.ncio oferta consulta cotizaci.n',
    ),
    never: anyOf(PRICE),
    // A wrong sale date would shift every age, and the table reads well without one.
    isStrict: true,
  },
  currency: { plain: CURRENCY_HEADING, harmless: /./ },
  unit: { plain: anyOf('units? unidad(?:es|e)? uom um medida measure meter'), harmless: /./ },
  source: {
    plain: anyOf('source fuente fonte url link enlace liga web website portal'),
    harmless: anyOf('listing an.ncio aviso sitio site p.gina page consulta informaci.n'),
    isStrict: true,
  },
  description: {
    plain: anyOf('desc descri\\S* title t.tulo name nombre nome source fuente fonte listing an.ncio aviso'),
    vague:
      anyOf(`model modelo vehicle veh.culo ve.culo machine m.quina item versi.n vers.o notes? notas? comments?
      observa\\S* comparable`),
    telling: anyOf('desc descri\\S*'),
    harmless: /./,
  },
} satisfies Record<string, RoleWords>;
