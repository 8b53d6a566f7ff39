import type { Figure } from '../../../core/fields/field';
import type { AssetValues, ValueKey } from '../../../documents/tables/register/import/assetValues';
import type { Locale } from '../../../locales/locale';

/** One of a line's or an asset's values, as the user reads it. A blank is empty. */
export function printValue(
  key: ValueKey,
  value: AssetValues[ValueKey] | undefined,
  ownCurrency: string,
  { print, word, shortDate }: Locale,
): string {
  const printFigure = (figure: NonNullable<Figure>) =>
    typeof figure === 'number' ? print.money(figure) : figure.typed;
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return key === 'acquisitionDate' ? shortDate(value) : value;
  if (typeof value === 'number' && key === 'condition') return word(`condition.${value}`);
  if (typeof value === 'number' && key === 'yearMade') return String(value);
  if (typeof value === 'number' || 'typed' in value) return printFigure(value);
  const [figure, unit] = value;
  return key === 'usage'
    ? `${printFigure(figure)} ${word(`unit.${unit}`)}`
    : `${unit ?? ownCurrency} ${printFigure(figure)}`;
}
