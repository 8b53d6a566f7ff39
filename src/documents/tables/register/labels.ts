import { headingScore } from '../roles/headings';
import { anyOf, wordsOf } from '../words';
import { tidied } from './cells';
import { WORDS } from './headings';

const SUM = '(?:(?:grand?|sub)[ -]?)?tota(?:l|ls|les|is)|s[uo]mas?|sum|suman';
const SUM_AT_AN_END = new RegExp(
  `^\\W*(?:${SUM})\\b(?:\\W+(?:of|for|del?|d[ao]s?|por|la)\\b)*[\\s:.-]*|\\b(?:${SUM})\\W*$`,
  'i',
);
/** A surveyor's instrument. */
const TOTAL_STATION = /total station|esta[cç]\S+ total/i;
const OF_EVERYTHING =
  anyOf(`general geral global final report company of de del do los all fixed assets? activos? fijos?
  ativos? imobilizado bienes muebles inventario inventory register costs? costo`);
const CARRIED =
  anyOf(`(?:carried|brought)_(?:forward|fwd|over) ^(?:van|vienen|pasan)$ suma_y_sigue suma_anterior
  ^a_transportar ^de_transporte$ (?:sub)?total_(?:de_|da_|la_|of_|this_)*(?:page|pagina|hoja|folha) page_(?:sub)?total`);
const ADJUSTMENT =
  /^(?:less |menos |plus |mas )?(?:vat|iva|igv|(?:sales )?tax|accumulated depreciation|deprecia(?:cion|cao) acumulada)$/;
const OPENS_SIGNATURE = new RegExp(
  `^(?:${[
    '(?:prepared|reviewed|approved|checked|authori[sz]ed|received|certified|verified) by',
    '(?:elabor|revis|autoriz|aprob|aprov|prepar|verific|entreg)(?:o|ado por)',
    'conferido por|recibio|vo ?bo|visto bueno|nombre y firma',
    '(?:firmas?|signature|signed|assinatura)(?:$| (?:of|by|del?|d[ao]|y|and))',
  ].join('|')})(?: |$)`,
);
const OPENS_POST =
  /^(?:contador|director|diretor|gerente|jef[ea]|responsa|encargad|manager|controller|accountant|chief|cfo)/;
const PAGE_NUMBER =
  /(?:^|\s)(?:page|p[aá]g(?:ina)?\.?|hoja|folha)[\s:·]*(?:n[oº°]\.? ?)?\d+(?: ?(?:of|de|\/) ?\d+)?(?: ·|$)/i;
const OPENS_NOTE = /^(?:\*\s?[^*]|(?:not[ae]s?|obs\S*|source|fuente|fonte|printed|impreso|cifras)\b)/i;
const CONTINUED = /\W*\b(?:cont|cont['’]d|continued|continuaci[oó]n|continua[cç][aã]o|contin[uú]a)\W*$/i;

/** What a label such as "Total vehicles" is the total of: empty if it is no more than a total, and null if it is none. */
export function totalledBy(label: string): string | null {
  if (!SUM_AT_AN_END.test(label) || TOTAL_STATION.test(label)) return null;
  const rest = label.replace(SUM_AT_AN_END, '').replace(/\(\d+[^()]*\)/, '');
  return wordsOf(rest)
    .split(' ')
    .every((word) => !word || OF_EVERYTHING.test(word))
    ? ''
    : groupNamedBy(rest).name;
}

export const isCarriedOver = (label: string): boolean => CARRIED.test(wordsOf(label));
export const opensSignature = (text: string): boolean =>
  /_{5}/.test(text) || OPENS_SIGNATURE.test(wordsOf(text));
export const namesAdjustment = (label: string): boolean => ADJUSTMENT.test(wordsOf(label));
export const namesPost = (text: string): boolean => OPENS_POST.test(wordsOf(text));
export const hasPageNumber = (text: string): boolean => PAGE_NUMBER.test(text);
export const opensNote = (text: string): boolean => OPENS_NOTE.test(text);

/** "Class: Vehicles (continued)" names the class Vehicles, and "Location: Plant 2" a place. */
export function groupNamedBy(heading: string): { of: 'class' | 'location' | null; name: string } {
  const text = heading.replace(/ · /g, ' ').replace(CONTINUED, '');
  const [, prefix = '', rest = ''] = /^([^:]+):\s*(\S.*)$/s.exec(text) ?? [];
  const of = (['class', 'location'] as const).find((role) => headingScore(prefix, WORDS[role]) > 0) ?? null;
  return { of, name: tidied(of ? rest : text).replace(/^[\s*=-]+|[\s*=:-]+$/g, '') };
}
