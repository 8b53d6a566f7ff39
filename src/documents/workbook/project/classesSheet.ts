import { ASSET_FIELDS } from '../../../core/fields/asset';
import type { CurveId } from '../../../core/methods/curves';
import { CLASS_FIELDS, curveOfClass, type AssetClass } from '../../../core/projects/project';
import { className } from '../../../locales/describeProject';
import { whatItTakes } from '../inputsSheet';
import { fieldsOfCurves } from './curves';
import type { ProjectContext } from './projectInputs';
import { enteredColumn, numberColumn, Table, type TableColumn } from './table';

/** A curve is chosen by its name. */
export const curveColumn = <Row>(
  curveOf: (row: Row) => CurveId | null,
  { curves, locale: { t } }: ProjectContext,
): TableColumn<Row> => ({
  key: 'depreciation',
  heading: t('field.depreciation'),
  format: 'text',
  look: 'input',
  width: 21,
  options: curves.map((curve) => t(`method.${curve}`)),
  value(row) {
    const curve = curveOf(row);
    return curve && t(`method.${curve}`);
  },
});

/** A row for each class, with what its assets inherit. */
export function classesSheet(context: ProjectContext): Table<AssetClass> {
  const { project, locale, curves, taken } = context;
  const { classes, indexSeries } = project;
  const { t } = locale;
  const table = new Table(t('projectWorkbook.classes'), classes.length, (i) => classes[i]!, taken);
  const entered = (key: keyof AssetClass) =>
    enteredColumn(CLASS_FIELDS[key], (one: AssetClass) => one[key], locale);
  const remark = (key: keyof AssetClass, heading: string): TableColumn<AssetClass> => ({
    ...entered(key),
    heading,
    look: 'plain',
    width: 40,
  });
  table.add(
    numberColumn(t('projectWorkbook.number'), (one) => classes.indexOf(one) + 1),
    {
      key: 'name',
      heading: t('field.classId'),
      format: 'text',
      width: 32,
      value: (one) => className(one, locale),
    },
    entered('usefulLifeYears'),
    entered('salvagePercent'),
    curveColumn(curveOfClass, context),
    ...fieldsOfCurves(curves).map((field) =>
      enteredColumn(field, (one: AssetClass) => one.depreciationParams?.[field.key as never], locale),
    ),
    entered('condition'),
    {
      key: 'series',
      heading: t('projectWorkbook.seriesNumber'),
      look: 'input',
      value: (one) => indexSeries.findIndex(({ id }) => id === one.indexSeriesId) + 1 || null,
    },
    ...(['functionalPercent', 'economicPercent', 'orderlyPercent', 'forcedPercent'] as const).map(entered),
    remark('usefulLifeSource', t('field.usefulLifeSource')),
    remark('functionalReason', `${t('field.reason')}: ${t('field.functionalPercent')}`),
    remark('economicReason', `${t('field.reason')}: ${t('field.economicPercent')}`),
  );
  const grades = whatItTakes(ASSET_FIELDS.condition, locale);
  return table.finish(t('projectWorkbook.classesLegend', { grades }), 'name', 'forcedPercent');
}
