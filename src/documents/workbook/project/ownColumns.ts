import { yearOf } from '../../../core/days';
import { ASSET_FIELDS } from '../../../core/fields/asset';
import type { Field } from '../../../core/fields/field';
import { valueIn } from '../../../core/fields/valueIn';
import { METHODS } from '../../../core/methods';
import { lineOf } from '../../../core/projects/assetLine';
import { curveOfClass } from '../../../core/projects/project';
import { VALUATION_FIELDS } from '../../../core/valuation';
import { DASH } from '../../../locales/printNumber';
import { ownKey, type AssetColumn, type AssetRow, type AssetsContext } from './assetRow';
import { curveColumn } from './classesSheet';
import { fieldsOfCurves } from './curves';
import { monthOf } from './projectInputs';
import { enteredColumn } from './table';

const { fields: INDEXATION } = METHODS.indexation;

/** What an asset has of its own. A cell left blank inherits. */
export function ownColumns(context: AssetsContext): AssetColumn[] {
  const { project, locale, curves } = context;
  const { t, word } = locale;
  const classNumbers = new Map(project.classes.map(({ id }, i) => [id, i + 1]));
  const entered = (field: Field) => enteredColumn(field, ({ own }: AssetRow) => valueIn(own, field), locale);
  const currency = (field: Field) => ({
    ...entered(field),
    heading: word(`workbook.currencyOf.${field.name}`),
  });
  const acquired = (
    key: string,
    heading: string,
    partOf: (date: string) => number | string | null,
  ): AssetColumn => ({
    key,
    heading,
    look: 'input',
    value: ({ own: { asset } }) => asset.acquisitionDate && partOf(asset.acquisitionDate),
  });
  /** Formulas know no day, so a date that only its day makes too late stands whole, which they take for no year. */
  const yearOrDate = (date: string) =>
    date > project.valuationDate && date.startsWith(project.valuationDate.slice(0, 7)) ? date : yearOf(date);
  /** One that has no value yet holds a dash, or the row would fall to its class. */
  const given = (source: 'methods' | 'adopted'): AssetColumn => ({
    key: source,
    heading: t(`projectWorkbook.given.${source}`),
    format: 'money',
    look: 'input',
    value: (row) =>
      row.source === source
        ? (row.unitValue ?? lineOf(project, { ...row.own, quantity: null }).unitValue ?? DASH)
        : null,
  });

  const columns: AssetColumn[] = [
    {
      key: 'class',
      heading: t('projectWorkbook.classNumber'),
      opens: t('projectWorkbook.ownFigures'),
      look: 'input',
      value: ({ own }) => classNumbers.get(own.classId!),
    },
    entered(ASSET_FIELDS.condition),
    entered(INDEXATION.historicalCost),
    currency(INDEXATION.currency),
    acquired('acquisitionDate', t('workbook.nameOf.acquisitionDate'), yearOrDate),
    acquired('month', t('projectWorkbook.acquisitionMonth'), monthOf),
    entered(ASSET_FIELDS.yearMade),
    entered(VALUATION_FIELDS.replacementValue),
    currency(VALUATION_FIELDS.replacementCurrency),
    given('methods'),
    given('adopted'),
    {
      ...entered(INDEXATION.boughtUsed),
      heading: `${t('field.boughtUsed')} (${t('workbook.yesOrNo')})`,
      options: [1, 0],
    },
    enteredColumn(
      INDEXATION.conditionWhenBought,
      ({ own }) => {
        const { boughtUsed, conditionWhenBought } = own.params.indexation;
        return boughtUsed || conditionWhenBought !== INDEXATION.conditionWhenBought.blank
          ? conditionWhenBought
          : null;
      },
      locale,
    ),
    ...[
      INDEXATION.acquisitionIndex,
      INDEXATION.currentIndex,
      VALUATION_FIELDS.effectiveAgeYears,
      ASSET_FIELDS.usefulLifeYears,
      VALUATION_FIELDS.salvagePercent,
    ].map(entered),
    curveColumn(({ curve, terms }) => (curve === curveOfClass(terms.assetClass) ? null : curve), context),
    ...[
      ...fieldsOfCurves(curves),
      VALUATION_FIELDS.functionalPercent,
      VALUATION_FIELDS.economicPercent,
      VALUATION_FIELDS.orderlyPercent,
      VALUATION_FIELDS.forcedPercent,
    ].map(entered),
  ];
  return columns.map((column) => ({ ...column, key: ownKey(column.key) }));
}
