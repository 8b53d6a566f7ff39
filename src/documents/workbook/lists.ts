import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Field } from '../../core/fields/field';
import {
  COMPARABLE_FIELDS,
  COST_LINE_FIELDS,
  SHARED_FIELDS,
  type Comparable,
  type CostLine,
} from '../../core/fields/shared';
import { METHODS } from '../../core/methods';
import { MARKET_PRICE } from '../../core/methods/marketPrice';
import { variablesOf } from '../../core/methods/regression';
import { stepName } from '../../locales/describeStep';
import { variableName } from '../../locales/names';
import { belowLimit, onlyIf } from './formulas';
import { whatItTakes, type WorkbookContext } from './inputsSheet';
import { ListSheet } from './listSheet';

/** The one list of both market methods, with the columns that those ticked use, as far as the price that they take. */
export function comparablesList(context: WorkbookContext): ListSheet<Comparable> {
  const { valuation, appraisal, locale } = context;
  const { t } = locale;
  const { description, price, currency, sold, condition } = COMPARABLE_FIELDS;
  const read = new Set(appraisal.selected.flatMap((id) => METHODS[id].rowFieldsIn?.(valuation) ?? []));
  const variables = variablesOf(valuation).filter((variable) => read.has(COMPARABLE_FIELDS[variable]));
  const leading: Field[] = [description, price, ...variables.map((variable) => COMPARABLE_FIELDS[variable])];
  const grades = whatItTakes(ASSET_FIELDS.condition, locale);
  const list = new ListSheet<Comparable>(
    {
      title: t('regression.comparables'),
      list: SHARED_FIELDS.comparables,
      leading,
      optional: [currency, sold, ...read].filter((field) => !leading.includes(field)),
      headings: Object.fromEntries(
        variables.map((variable) => [variable, variableName(variable, valuation, locale)]),
      ),
      spareRows: 20,
    },
    context,
  );
  list.notes.push(t('workbook.soldLegend'));
  if (read.has(condition)) list.notes.push(t('workbook.conditionLegend', { grades }));
  list.add({
    heading: stepName(MARKET_PRICE, locale),
    formula: list.guarded(MARKET_PRICE.formula, (formula) => onlyIf(belowLimit(formula), formula)),
    found: list.evaluated(MARKET_PRICE),
    format: 'money',
    holds: [MARKET_PRICE],
  });
  return list;
}

export function costLinesList(context: WorkbookContext): ListSheet<CostLine> {
  const { t } = context.locale;
  const { label, amount, currency } = COST_LINE_FIELDS;
  return new ListSheet(
    {
      title: t('costLines.title'),
      list: SHARED_FIELDS.costLines,
      leading: [label, amount],
      optional: [currency],
      spareRows: 10,
    },
    context,
  );
}
