import type { RoleWords } from '../roles/headings';
import { CURRENCY_HEADING } from '../roles/readMoney';
import { anyOf, wordsOf } from '../words';

const THING = `assets? items? equipment machines? vehicles? property activos? ativos? bien bienes bem bens equipos?
  equipamentos? m.quinas? maquinaria veh.culos? ve.culos? art.culos? producto produto muebles? elemento`;
const OF_THING = `${THING} fixed fijos? fixo imobilizado`;
const NUMBER = 'n no nr nro num n.mero number nbr';
const BOUGHT = `purchas\\S* acqui\\S* acq bought adq\\S* aquis\\S* compra comprado alta ingreso incorpora\\S* capitali\\S* entrada`;
const DATE = '\\S*date fecha fec fch f data dt';
const YEAR = 'year yr a.o anio';
const VALUE = '\\S*value valor val vr vlr vl v amount amt importe monto';
const COST = '\\S*costs? costos? costes? custos? \\S*price precio pre.o';
const UNIT = 'unit unitario unitaria unit(?:cost|price) unidad unidade each ea u pu';
const LINE = 'total totales total(?:cost|price|value) extended ext line';
const BOOK = `\\S*book\\S* libros? nbv wdv vnc net neto l.quido carrying written deprec.ated depreciado depreciar
  contable cont.bil`;
const NEW = 'replacement reposici.n reposi..o reemplazo new nuevo novo vrn rcn';
const WEAR = 'dep depr deprec depn depreciation depreciaci.n deprecia..o amorti\\S* acc?um\\S* acc';
const DISPOSAL = 'disposal disposed sale sold baja baixa venta venda';
const SUPPLIER = 'supplier vendor proveedor fornecedor';
const PERSON = `${SUPPLIER} respons\\S* custodi\\S* employee empleado user usuario resguard\\S*
  company empresa`;
const PAPER = 'invoice factura fatura nota nf order orden p.liza po transaction documento? doc';
const CLASS = `\\S*class clase classe \\S*category categor.a cla(?:s|ss)ifica\\S* group grupo rubro fam.lia family`;
const ACCOUNT = 'account acct gl cuenta cta conta';
const PLACE = `\\S*location ubicaci.n localiza\\S* local lugar site sitio`;
const DEPARTMENT = `department dept depto departamento .rea plant planta branch sucursal sede filial building edificio
  room setor sector oficina office`;
const SERIAL = 'serial\\S* s.rie vin niv chass?is? sn';
const DESCRIPTION = '\\S*description desc descr descri\\S* denomina\\S* discrimina..o designa\\S*';
const NAME = 'name nombre nome';
const CODE = 'code c.digo cod clave id';

export const WORDS = {
  acquisitionDate: {
    plain: anyOf(`${BOUGHT} in_service inservice`),
    vague: anyOf(DATE),
    telling: anyOf(DATE),
    harmless: anyOf(`${OF_THING} ${YEAR} month mes service placed on dd mm yy yyyy aa aaaa`),
    never:
      anyOf(`${COST} apc nbv value valor importe monto balance saldo ${WEAR} ${DISPOSAL} fabrica\\S* manufactur\\S* mfg warranty garant.a
      last .ltim[ao] next inventario inventory inspec\\S* venc\\S* expir\\S* report corte print\\S* end fin
      modifi\\S* updated? a[ct]+ualiza\\S* (?:current|this|prior|the)_year ytd del_(?:a.o|ejercicio|periodo)`),
  },
  bookValue: {
    plain: anyOf(BOOK),
    vague: anyOf('valor_(?:actual|atual|residual) current_value'),
    telling: anyOf('net neto l.quido nbv libros'),
    harmless: anyOf(`${VALUE} ${COST} ${UNIT} ${OF_THING} down saldo por balance al at as`),
    never: anyOf(`acc?um\\S* ${ACCOUNT} ${CODE} ${CLASS} weight peso life vida ${NEW} book_depreciation
      ^deprecia(?:ci.n|..o)_(?:contable|cont.bil|en_libros)`),
  },
  newValue: {
    plain: anyOf(NEW),
    harmless: anyOf(`${VALUE} ${COST} ${UNIT} per por a as estimated estimado today hoy`),
    never: anyOf('^(?:new|nuevo|novo)$'),
    // The price of a "replacement vehicle" is that of another asset.
    isStrict: true,
  },
  cost: {
    plain: anyOf(`${COST} moi apc pu p_u(?:nit\\S*)? (?:${BOUGHT.replace(/ /g, '|')}) hist.ric\\S* original`),
    vague: anyOf(`${VALUE} basis inversi.n ^total$`),
    telling: anyOf(`${BOUGHT} hist.ric\\S* original origen`),
    harmless: anyOf(
      `${VALUE} ${UNIT} ${LINE} ${OF_THING} p c per por gross bruto basis inversi.n sin iva igv paid`,
    ),
    never:
      anyOf(`${BOOK} ${NEW} replacement\\S* ${WEAR} depreciable deprecia\\S* ${DISPOSAL} ${YEAR} ${CODE} ${NUMBER}
      (?<!(?:apc|cost)_(?:at|as)_.*)(?:${DATE.replace(/ /g, '|')})
      actual(?!_cost) atual a[ct]+ualizado current residual salvage rescate desecho market mercado comercial fair razonable
      insur\\S* asegurado seguro aval.o apprais\\S* tasaci.n revalu\\S* maint\\S* manten\\S* manuten\\S* repair\\S* fuel
      freight flete cent(?:er|re|ro) order orden qty cantidad`),
  },
  quantity: {
    plain: anyOf('quantity qty cantidad cant ctd quantidade qtde? qtd quant'),
    vague: anyOf('units unidades uds unid piezas pzas? pcs pieces count existencias?'),
    harmless: anyOf(`${OF_THING} ${NUMBER} units unidades on hand`),
    never: anyOf(`${COST} ${VALUE}`),
  },
  usefulLife: {
    plain: anyOf('\\S*life vida vida.til vu'),
    harmless: anyOf('useful .til est estimated estimada economic years? yrs a.os months mos meses'),
    never: anyOf('remaining rem remanente restante remanescente residual consumida transcurrida'),
  },
  yearMade: {
    plain: anyOf('made built manufactured? mfg yom fabrica(?:ci.n|..o) fab yearmade modelyear'),
    vague: anyOf(`${YEAR} model modelo mod`),
    harmless: anyOf(`${YEAR} ${DATE} ${OF_THING} model modelo`),
    never: anyOf(`${BOUGHT} ${DISPOSAL} ${WEAR} ${NEW} fiscal`),
  },
  usage: {
    plain:
      anyOf(`usage mile?age millaje millas miles kms? (?:k|qu)il.m\\S* h?od.met\\S* hours hourmeter hrs horas hor.metro
      cycles ciclos`),
    vague: anyOf('uso meter'),
    telling: anyOf('cumulative acumulad[ao]s? h?od.met\\S* hor.metro'),
    harmless: anyOf('uso reading lectura meter engine motor'),
    never: anyOf(`${COST} ${VALUE} ${WEAR} per por annual anual life vida en_miles miles_de`),
  },
  currency: { plain: CURRENCY_HEADING, vague: anyOf('mon'), harmless: /./ },
  serial: {
    plain: anyOf(`${SERIAL} s_n n_s`),
    harmless: anyOf(`${NUMBER} ${OF_THING}`),
    never: anyOf(PAPER),
  },
  description: {
    plain: anyOf(`${DESCRIPTION} ${NAME} (?:asset|item)name concepto detalle particulars`),
    vague: anyOf(`${THING} details? especifica\\S*`),
    telling: anyOf(DESCRIPTION),
    harmless: anyOf(OF_THING),
    never: anyOf(`${PERSON} ${CLASS} ${ACCOUNT} ${PLACE} ${DEPARTMENT} replacement
      ^(?!.*descri).*(?:${`${NUMBER} ${CODE} tag type tipo estado status`.replace(/\S+/g, '\\b$&').replace(/ /g, '|')})`),
  },
  tag: {
    plain:
      anyOf(`\\S*tag etiqueta plaqueta inventario inventory inv patrim.ni\\S* tombamento tombo barcode ${CODE}
      (?:asset|equipment|item|vehicle|unit)(?:id|no|num|number|code) econ.mico`),
    vague: anyOf(`${THING} ${NUMBER} unit ref referencia reference placas? folio identifica\\S* registro`),
    telling: anyOf(`${THING} tag etiqueta plaqueta inventario inventory patrim.ni\\S*`),
    harmless: anyOf(`${NUMBER} ${OF_THING} interno barras control placa`),
    never:
      anyOf(`${PERSON} ${PAPER} ${CLASS} ${ACCOUNT} ${PLACE} ${DEPARTMENT} ${SERIAL} ${COST} ${VALUE} ${DATE} ${WEAR}
      contable replacement\\S* model modelo motor engine parte? type tipo status estado condition life`),
  },
  class: {
    plain: anyOf(CLASS),
    vague: anyOf(`\\S*type tipo ${ACCOUNT} partida`),
    harmless: anyOf(`${OF_THING} ${NAME} ${DESCRIPTION} contable cont.bil`),
    never: anyOf(`replacement cambio fuel combustible ${BOUGHT} ${WEAR} ${PAPER} moneda`),
  },
  brand: {
    plain: anyOf('brand make manufacturer mfr marca fabricante'),
    harmless: anyOf(`${OF_THING} ${NAME}`),
  },
  model: { plain: anyOf('model modelo mod'), harmless: anyOf(`${OF_THING} ${NUMBER} ${NAME}`) },
  location: {
    plain: anyOf(PLACE),
    vague: anyOf(`${DEPARTMENT} cent(?:er|re|ro)`),
    harmless: anyOf(`${OF_THING} ${NAME} ${DESCRIPTION} f.sica physical`),
    never: anyOf(`${SUPPLIER} ${PAPER} ${DATE} manager ^(?:respons\\S*|jefe|gerente|encargad.)`),
  },
  condition: {
    plain: anyOf('condition cond condici.n condi..o conserva\\S*'),
    vague: anyOf('estado edo state status'),
    harmless: anyOf(`${OF_THING} estado f.sic[ao] physical`),
  },
} satisfies Record<string, RoleWords>;

const OF_UNIT = anyOf(UNIT);
const OF_LINE = anyOf(LINE);

/** Whether a heading says that its amounts are for one unit or for the whole line. */
export function basisNamedBy(heading: string): 'perUnit' | 'perLine' | null {
  const words = wordsOf(heading.replace(/\bU[.$]S\S*/i, ''));
  return OF_UNIT.test(words) ? 'perUnit' : OF_LINE.test(words) ? 'perLine' : null;
}
