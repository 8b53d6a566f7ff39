import type { Field, FieldOf, Fields } from '../../../core/fields/field';
import { METHODS } from '../../../core/methods';
import { assetIn } from '../../../core/projects/assetList';
import type { Project } from '../../../core/projects/project';
import type { Valuation } from '../../../core/valuation';
import { fieldText, labelOf, optionWord } from '../../../locales/describeField';
import { assetName, className } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';
import { counted } from '../../../locales/names';

/** One side's project, and its asset if the values are an asset's. Amounts and ids are read against these. */
export interface Setting {
  project: Project;
  asset?: Valuation;
  locale: Locale;
}

type Row = Record<string, unknown>;
type Read = (field: Field) => unknown;

/** The app's own bookkeeping, whose values would mean nothing to the user. */
const UNPRINTED = ['id', 'position', 'asImported', 'unconfirmed', 'keptValue', 'calculatedValue'];
const ROWS_NAMED = 4;

export const isPrinted = ({ name }: Field) => !UNPRINTED.includes(name);

/** A label that is clear away from its form. */
export function fullLabel(field: Field, locale: Locale): string {
  if (field.holder === 'weights') return locale.word(`method.${field.key}`);
  const label = locale.word(`merge.field.${field.name}`) || labelOf(field, locale);
  const isOfMethod = field.holder in METHODS && ['formula', 'depreciation'].includes(field.name);
  return isOfMethod ? `${label} (${locale.word(`method.${field.holder}`)})` : label;
}

/** Leaves out a currency that is printed with its amount. */
export const standingAlone = (fields: Field[], read: Read) =>
  fields.filter(
    ({ key }) => !fields.some((of) => of.kind === 'figure' && of.currencyKey === key && read(of) !== null),
  );

/** "Label: value" for each field that has one. */
export const printLabelled = (fields: Field[], read: Read, setting: Setting, readOther?: Read): string[] =>
  standingAlone(fields, read).flatMap((field) => {
    const text = printField(field, fields, read, setting, readOther);
    return text ? `${fullLabel(field, setting.locale)}: ${text}` : [];
  });

const printRow = (fields: Fields, row: Row, setting: Setting) =>
  printLabelled(
    Object.values(fields).filter(({ key }) => row[key] !== false),
    ({ key }) => row[key] ?? null,
    setting,
  ).join(', ');

/** How long a list is, and the first of its rows that the other side's lacks. */
function printRows({ fields, name }: FieldOf<'rows'>, rows: Row[], others: Row[], setting: Setting): string {
  const { project, locale } = setting;
  if (rows.length === 0) return '';
  if (name === 'splitInto') {
    const parts = rows.flatMap(({ id }) => assetIn(project.assets, id as string) ?? []);
    return parts
      .map((part) => `${assetName(part, locale)} (${locale.t(`sighting.${part.sighting}`)})`)
      .join('; ');
  }
  const shared = new Set(others.map((row) => JSON.stringify(row)));
  const own = rows.filter((row) => !shared.has(JSON.stringify(row)));
  return [
    locale.t(
      own.length > 0 && own.length < rows.length ? 'merge.rowsWith' : 'merge.rows',
      counted(rows.length, locale),
    ),
    ...own
      .slice(0, ROWS_NAMED)
      .map((row) => `• ${printRow(fields, row, setting) || locale.t('merge.blank')}`),
    ...(own.length > ROWS_NAMED ? [locale.t('merge.more', counted(own.length - ROWS_NAMED, locale))] : []),
  ].join('\n');
}

/** A field's value in words, among the fields that merge with it. A blank gives no text. */
export function printField(
  field: Field,
  among: Field[],
  read: Read,
  setting: Setting,
  readOther?: Read,
): string {
  const { project, asset, locale } = setting;
  const { t, word } = locale;
  const value = read(field) ?? null;
  if (value === null || value === '' || !isPrinted(field)) return '';
  const isNamed = ({ id }: { id: string }) => id === value;
  if (field.name === 'classId') return className(project.classes.find(isNamed), locale);
  if (field.name === 'indexSeriesId') return project.indexSeries.find(isNamed)?.name || t('merge.unnamed');
  if (field.name === 'formula') return word(`merge.formula.${value as string}`);
  if (field.kind === 'choice' && !optionWord(field, value, locale))
    return locale.print.asRead(value as number);
  if (field.kind === 'group') return printRow(field.fields, value as Row, setting);
  if (field.kind === 'rows')
    return printRows(field, value as Row[], (readOther?.(field) ?? []) as Row[], setting);
  if (field.kind === 'choices') {
    const words = field.name === 'omittedAnnexes' ? 'merge.annex' : 'method';
    return (value as string[]).map((option) => word(`${words}.${option}`)).join(', ');
  }
  const currencyField = among.find(({ key }) => field.kind === 'figure' && key === field.currencyKey);
  const currency = (currencyField && (read(currencyField) as string | null)) ?? project.currency;
  return fieldText(field, value, asset && { currency, asset: asset.asset }, locale);
}
