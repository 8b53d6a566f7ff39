import { COST_LINE_FIELDS } from '../../../core/fields/shared';
import { evaluator } from '../../../core/formulas/evaluate';
import { partsOf, rateFor, type Expression, type Total } from '../../../core/formulas/expression';
import { written } from '../../../core/formulas/operators';
import { resolvedOf } from '../../../core/projects/assetLine';
import { assetName } from '../../../locales/describeProject';
import { accepts, allOf, onlyIf } from '../formulas';
import { blankLineBy, workingFrom } from './curves';
import type { ProjectContext } from './projectInputs';
import { assetsInOrder } from './rowOrder';
import { enteredColumn, numberColumn, Table } from './table';

/** The sum of an asset's cost lines, which is the same by any curve. */
export const costTotal = ({ project, curves }: ProjectContext): Total =>
  partsOf('total', workingFrom('costLines', blankLineBy(curves[0]!, project)).parts)[0]!;

/** Every asset's cost lines in one list, if there are any. */
export function costLinesSheet(context: ProjectContext): Table | undefined {
  const { project, locale, curves, taken, rateIn } = context;
  const { t } = locale;
  const rows = assetsInOrder(project).flatMap((asset, i) =>
    asset.costLines.map((line) => ({ number: i + 1, asset, line })),
  );
  if (rows.length === 0) return undefined;

  const table = new Table(t('costLines.title'), rows.length, (i) => rows[i]!, taken);
  const { cell } = table;
  const { amount, currency } = COST_LINE_FIELDS;
  const { each } = costTotal(context);
  const withRates = resolvedOf(blankLineBy(curves[0]!, project));
  function evaluated(expression: Expression) {
    const valueFor = evaluator([expression]);
    return ({ line }: (typeof rows)[number]) => valueFor(withRates, line);
  }
  table.add(
    numberColumn(t('projectWorkbook.assetNumber'), ({ number }) => number),
    {
      key: 'asset',
      heading: t('field.description'),
      format: 'text',
      width: 40,
      value: ({ asset }) => assetName(asset, locale),
    },
    { key: 'label', heading: t('field.costLabel'), format: 'text', value: ({ line }) => line.label },
    enteredColumn(amount, ({ line }) => line.amount, locale),
    enteredColumn(currency, ({ line }) => line.currency ?? project.currency, locale),
    {
      key: 'rate',
      heading: t('field.rate'),
      formula: () => rateIn(cell('currency')),
      value: evaluated(rateFor(currency)),
    },
    {
      key: 'converted',
      heading: `${t('field.amount')} (${project.currency})`,
      format: 'money',
      formula: () =>
        onlyIf(
          allOf(...accepts(amount, cell('amount')), `ISNUMBER(${cell('rate')})`),
          written(each, 'cell', (term) =>
            cell(typeof term === 'object' && term.kind === 'rate' ? 'rate' : 'amount'),
          ),
        ),
      value: evaluated(each),
    },
    {
      key: 'source',
      heading: t('field.source'),
      format: 'text',
      width: 36,
      value: ({ line }) => line.source,
    },
  );
  return table.finish(`${t('projectWorkbook.costLinesLegend')} ${t('workbook.currencyLegend')}`, 'asset');
}
