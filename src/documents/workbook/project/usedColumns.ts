import { ASSET_FIELDS } from '../../../core/fields/asset';
import type { Field } from '../../../core/fields/field';
import { input, partsOf, rateFor } from '../../../core/formulas/expression';
import { METHODS } from '../../../core/methods';
import { VALUATION_FIELDS } from '../../../core/valuation';
import { answerIn, isOnSaleBy, whenUnanswered } from '../boughtUsed';
import { allOf, NO_FIGURE, onlyIf } from '../formulas';
import {
  CLASS_SOURCES,
  isAnyOf,
  isBoughtUsed,
  isBy,
  isFrom,
  onlyWhere,
  ownKey,
  type AssetColumn,
  type AssetsContext,
  type RowTest,
} from './assetRow';
import { costTotal } from './costLinesSheet';
import { blankLineBy, fieldsOfCurves, workingFrom } from './curves';
import { indexColumns } from './indexColumns';
import { foundFor, inherited, usedColumn, withSymbol } from './rowFormulas';
import type { Table } from './table';

const { fields: INDEXATION } = METHODS.indexation;

function costLinesColumn(costLines: Table, context: AssetsContext): AssetColumn {
  const total = costTotal(context);
  return {
    key: total.kind,
    heading: withSymbol(context.locale.t('costLines.title'), total.symbol),
    format: 'money',
    formula() {
      const [ofAsset, amounts] = [
        `${costLines.range('number')},${context.assets.cell('number')}`,
        costLines.range('converted'),
      ];
      const sum = `SUMIF(${ofAsset},${amounts})`;
      return onlyIf(allOf(`COUNTIFS(${ofAsset},${amounts},">=0")=COUNTIF(${ofAsset})`, `${sum}>0`), sum);
    },
    value: foundFor(total),
  };
}

function rateColumn({ assets, locale, rateIn }: AssetsContext, isIndexed: RowTest): AssetColumn {
  const [ofCost, ofNewValue] = [INDEXATION.currency, VALUATION_FIELDS.replacementCurrency].map((field) => ({
    formula: () => rateIn(assets.cell(ownKey(field.key))),
    value: foundFor(rateFor(field)),
  }));
  return {
    key: 'rate',
    heading: withSymbol(locale.t('field.rate'), rateFor(INDEXATION.currency).symbol),
    formula: () => `IF(${isIndexed.formula()},${ofCost!.formula()},${ofNewValue!.formula()})`,
    value: (...row) => (isIndexed.holds(...row) ? ofCost : ofNewValue)!.value(...row),
  };
}

/** From the year before the year made to the valuation's month. */
function isPossibleAcquisition({ assets, inputs }: AssetsContext): string {
  const [year, month, made] = ['acquisitionDate', 'month', 'yearMade'].map((key) => assets.cell(ownKey(key)));
  return allOf(
    `ISNUMBER(${year})`,
    `IF(${year}=${inputs.year},N(${month})<=${inputs.month},${year}<${inputs.year})`,
    isOnSaleBy(year!, made!, inputs.year),
  );
}

/** The figures that lead to the new cost, from whichever source the asset has. */
function costColumns(context: AssetsContext): AssetColumn[] {
  const { assets, costLines } = context;
  const own = (key: string) => assets.cell(ownKey(key));
  const used = (field: Field, follow?: () => string) => usedColumn(input(field), context, follow);
  const isIndexed = isFrom(['indexedCost'], context);
  return [
    onlyWhere(
      isFrom(['newValue'], context),
      usedColumn({ ...input(VALUATION_FIELDS.replacementValue), symbol: 'N' }, context),
    ),
    ...(costLines ? [onlyWhere(isFrom(['costLines'], context), costLinesColumn(costLines, context))] : []),
    onlyWhere(isIndexed, used(INDEXATION.historicalCost)),
    onlyWhere(isIndexed, {
      ...used(ASSET_FIELDS.acquisitionDate),
      formula: () => onlyIf(isPossibleAcquisition(context), own('acquisitionDate')),
    }),
    ...indexColumns(context),
    onlyWhere(isFrom(['newValue', 'indexedCost'], context), rateColumn(context, isIndexed)),
    onlyWhere(isIndexed, {
      ...used(INDEXATION.boughtUsed, () =>
        whenUnanswered(own('acquisitionDate'), assets.cell('acquisitionDate'), own('yearMade')),
      ),
      value: ({ resolved }) => answerIn(resolved),
    }),
    onlyWhere(
      isBoughtUsed(context),
      used(INDEXATION.conditionWhenBought, () => String(INDEXATION.conditionWhenBought.blank)),
    ),
  ];
}

/** The curve, and the figures that it and obsolescence take. */
function curveColumns(context: AssetsContext): AssetColumn[] {
  const { project, locale, curves, assets } = context;
  const { t } = locale;
  const names = curves.map((curve) => t(`method.${curve}`));
  const parts = partsOf(
    'input',
    curves.flatMap((curve) => workingFrom('newValue', blankLineBy(curve, project)).parts),
  );
  const partOf = ({ key }: Field) => parts.find(({ field }) => field.key === key)!;
  return [
    {
      key: 'depreciation',
      heading: withSymbol(t('field.depreciation'), t('projectWorkbook.used')),
      format: 'text',
      width: 21,
      formula: () =>
        inherited('depreciation', (cell) => onlyIf(isAnyOf(cell, names), cell), NO_FIGURE, context),
      value: ({ curve }) => curve && t(`method.${curve}`),
    },
    usedColumn(partOf(ASSET_FIELDS.yearMade), context, (checked) =>
      onlyIf(isPossibleAcquisition(context), checked(assets.cell(ownKey('acquisitionDate')))),
    ),
    ...[
      VALUATION_FIELDS.effectiveAgeYears,
      ASSET_FIELDS.usefulLifeYears,
      VALUATION_FIELDS.salvagePercent,
      ASSET_FIELDS.condition,
      VALUATION_FIELDS.functionalPercent,
      VALUATION_FIELDS.economicPercent,
    ].map((field) => usedColumn(partOf(field), context)),
    ...curves.flatMap((curve) =>
      fieldsOfCurves([curve]).map((field) =>
        onlyWhere(isBy(curve, context), usedColumn(partOf(field), context)),
      ),
    ),
  ];
}

/** Each figure that values an asset by its class, as it is used: its own or inherited, and a dash if unusable. */
export const usedColumns = (context: AssetsContext): AssetColumn[] => [
  ...costColumns(context),
  ...curveColumns(context).map((column) => onlyWhere(isFrom(CLASS_SOURCES, context), column)),
];
