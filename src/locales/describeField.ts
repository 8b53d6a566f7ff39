import { COEFFICIENTS } from '../core/coefficients';
import type { Field, FieldOf, Figure, FigureRule } from '../core/fields/field';
import { kindOf } from '../core/fields/rules';
import { partsOf, type Input } from '../core/formulas/expression';
import type { Working } from '../core/formulas/working';
import type { Valuation } from '../core/valuation';
import type { Locale } from './locale';
import { inYears } from './names';
import { shown } from './printNumber';

/** What a valuation's figures are counted in. */
type Units = Pick<Valuation, 'currency'> & { asset: Pick<Valuation['asset'], 'usageUnit'> };

export const labelOf = ({ name, label }: Field, { word }: Locale): string => word(`field.${label ?? name}`);

const optionKey = (option: unknown) => String(option).replace('.', '_');

export const optionWord = ({ words, name }: Field, option: unknown, { word }: Locale): string =>
  word(`${words ?? name}.${optionKey(option)}`);

export const optionHint = ({ words, name }: Field, option: unknown, { word }: Locale): string =>
  word(`${words ?? name}Hint.${optionKey(option)}`);

/** "Vehicle", "2 Good" or "Normal (μ = 10)". Null has a name too, where a blank means something. */
export function optionName(field: FieldOf<'choice'>, option: unknown, locale: Locale): string {
  const { print, word } = locale;
  if (option === null) return word(`whenBlank.${field.name}`);
  const name = optionWord(field, option, locale);
  if (field.symbol) return `${name} (${field.symbol} = ${print.money(option as number)})`;
  return field.isNumbered ? `${print.asRead(option as number)} ${name}` : name;
}

/** An option with the figure that a working looks up by it, "Good (c = 4)", or null if it looks up none. */
export function optionAsUsed(
  field: FieldOf<'choice'>,
  option: unknown,
  working: Working | undefined,
  locale: Locale,
): string | null {
  const lookup = partsOf('lookup', working?.parts ?? []).find(
    ({ key, symbol }) => symbol && (key as Input).field === field,
  );
  if (!lookup || option === null) return null;
  const rows: Record<number, number> = COEFFICIENTS.tables[lookup.table];
  // A grade of condition beside Mex's own score would read as a second score.
  const name =
    field.holder === 'asset' ? optionWord(field, option, locale) : optionName(field, option, locale);
  return `${name} (${lookup.symbol} = ${locale.print.asRead(rows[option as number]!)})`;
}

/** What stands after a figure: "km", "years" or "%". */
export function unitOf({ unit }: FigureRule, units: Units | undefined, { t }: Locale): string | undefined {
  if (unit === 'usage') return units && t(`unit.${units.asset.usageUnit}`);
  if (unit === 'years' || unit === 'age') return t('unit.years');
  return unit === 'percent' ? '%' : undefined;
}

/** A figure alone, in its field's form. */
export const figureText = (rule: FigureRule, value: Figure, { print }: Locale): string =>
  shown(value, (number) =>
    rule.unit === 'money' ? print.money(number) : print.asRead(number, kindOf(rule)),
  );

function withUnit(rule: FigureRule, value: number, units: Units | undefined, locale: Locale): string {
  if (rule.unit === 'years' || rule.unit === 'age') return locale.t('unit.yearCount', inYears(value, locale));
  const parts = [
    rule.unit === 'money' && units?.currency,
    figureText(rule, value, locale),
    unitOf(rule, units, locale),
  ];
  return parts.filter(Boolean).join(' ');
}

/** A field's value as documents state it. A blank gives no text. */
export function fieldText(field: Field, value: unknown, units: Units | undefined, locale: Locale): string {
  if (value === null) return '';
  if (field.kind === 'figure')
    return shown(value as Figure, (number) => withUnit(field, number, units, locale));
  if (field.kind === 'choice') return optionName(field as FieldOf<'choice'>, value, locale);
  if (field.kind === 'flag') return locale.t(value ? 'report.yes' : 'report.no');
  return field.kind === 'day' ? locale.longDate(value as string) : String(value);
}
