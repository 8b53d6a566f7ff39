import { METHODS } from '../../../core/methods';
import {
  costCurrencyOf,
  reconciliationOf,
  recordedCostOf,
  unitsOf,
  wasInspected,
} from '../../../core/projects/reconciliation';
import { VALUATION_FIELDS } from '../../../core/valuation';
import { accepts, allOf, belowLimit, currencyIn, onlyIf } from '../formulas';
import {
  isAnyOf,
  onlyWhere,
  ownKey,
  type AssetColumn,
  type AssetRow,
  type AssetsContext,
  type RowTest,
} from './assetRow';
import { enteredColumn } from './table';

/** What the site visit recorded of an asset, beside its sighting. */
export const visitColumns = ({ project, locale }: AssetsContext): AssetColumn[] => [
  {
    ...enteredColumn(VALUATION_FIELDS.inRegister, ({ own }: AssetRow) => own.inRegister, locale),
    heading: `${locale.t('field.inRegister')} (${locale.t('workbook.yesOrNo')})`,
    options: [1, 0],
  },
  {
    ...enteredColumn(
      VALUATION_FIELDS.inspectionDate,
      ({ own }: AssetRow) =>
        wasInspected(project, own) ? (own.inspectionDate ?? project.inspectionDate) : null,
      locale,
    ),
    format: 'date',
  },
];

/** What the Reconciliation sheet adds up. */
export function reconciliationColumns({
  project,
  locale: { t },
  assets: { cell },
}: AssetsContext): AssetColumn[] {
  const { historicalCost } = METHODS.indexation.fields;
  const { partIds } = reconciliationOf(project);
  const entered = (key: string) => cell(ownKey(key));
  const isInspected: RowTest = {
    formula: () =>
      project.inspection === 'notInspected'
        ? 'FALSE'
        : allOf(isAnyOf(cell('sighting'), [t('sighting.found')]), `ISNUMBER(${cell('value')})`),
    holds: ({ own, value }) => wasInspected(project, own) && value !== null,
  };
  const ifInspected = (from: string, column: Omit<AssetColumn, 'value'>) =>
    onlyWhere(isInspected, {
      ...column,
      formula: () => onlyIf(`ISNUMBER(${cell(from)})`, cell(from)),
      value: (_, beside) => beside(from),
    });
  return [
    {
      key: 'units',
      heading: t('reconciliation.column.units'),
      opens: t('reconciliation.title'),
      formula: () => `IF(ISNUMBER(${entered('quantity')}),MAX(${entered('quantity')},0),1)`,
      value: ({ own }) => unitsOf(own),
    },
    {
      key: 'lineCost',
      heading: t('reconciliation.sheet.lineCost'),
      format: 'money',
      formula() {
        const [cost, quantity] = [entered(historicalCost.key), cell('quantity')];
        const whole = `${cost}*${quantity}`;
        return onlyIf(
          allOf(...accepts(historicalCost, cost), `ISNUMBER(${quantity})`),
          onlyIf(belowLimit(whole), whole),
        );
      },
      value: ({ own }) => recordedCostOf(own),
    },
    {
      key: 'costCurrency',
      heading: t('reconciliation.sheet.costCurrency'),
      formula: () => currencyIn(entered('currency'), project.currency),
      value: costCurrencyOf,
    },
    {
      key: 'isPart',
      heading: t('reconciliation.sheet.isPart'),
      look: 'quiet',
      value: ({ own }) => Number(partIds.has(own.id)),
    },
    ifInspected('value', {
      key: 'inspectedValue',
      heading: t('reconciliation.sheet.inspectedValue', { currency: project.currency }),
      format: 'money',
    }),
    ifInspected('inspectionDate', {
      key: 'inspectedOn',
      heading: t('reconciliation.sheet.inspectedOn'),
      format: 'date',
    }),
  ];
}
