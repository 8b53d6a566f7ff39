import { ASSET_FIELDS } from '../../../core/fields/asset';
import type { Field } from '../../../core/fields/field';
import { usable } from '../../../core/fields/rules';
import { input } from '../../../core/formulas/expression';
import { METHODS } from '../../../core/methods';
import { BASE_INDEX } from '../../../core/projects/indexSeries';
import { SERIES_FIELDS } from '../../../core/projects/project';
import { accepts, allOf, currencyIn, firstOf, NO_FIGURE, onlyIf, orDash, within } from '../formulas';
import { isFrom, onlyWhere, ownKey, type AssetColumn, type AssetsContext, type RowTest } from './assetRow';
import { usedColumn } from './rowFormulas';

const { acquisitionIndex, currentIndex } = METHODS.indexation.fields;

/** The two indices of a historical cost, by the rules of its class's series. */
export function indexColumns(context: AssetsContext): AssetColumn[] {
  const { project, locale, inputs, assets, classes, indices, figures } = context;
  const { t } = locale;
  const { cell } = assets;
  const own = (key: string) => cell(ownKey(key));
  const ofSeries = (key: string) => indices.at(key, cell('seriesRow'));
  const isByPercentage = () => `${ofSeries('lastYear')}=""`;
  const codeIn = (code: string) => currencyIn(code, project.currency);

  const isIndexed = isFrom(['indexedCost'], context);
  const takesSeries: RowTest = {
    formula: () =>
      allOf(isIndexed.formula(), `COUNTA(${own(acquisitionIndex.key)},${own(currentIndex.key)})=0`),
    holds: ({ source, own: { params } }) =>
      source === 'indexedCost' &&
      (params.indexation.acquisitionIndex ?? params.indexation.currentIndex) === null,
  };

  function atAcquisition(): string {
    const [series, year] = [ofSeries('number'), cell('indexYear')];
    const [lastYear, lastMonth, month] = [ofSeries('lastYear'), ofSeries('lastMonth'), own('month')];
    const point = figures.point(series, year, month);
    return firstOf([
      [
        isByPercentage(),
        onlyIf(allOf(...accepts(SERIES_FIELDS.yearlyPercent, ofSeries('yearlyPercent'))), String(BASE_INDEX)),
      ],
      [`${lastYear}=${NO_FIGURE}`, NO_FIGURE],
      [`${year}>${lastYear}`, ofSeries('current')],
      [
        `OR(${lastMonth}=0,COUNTA(${own('acquisitionDate')},${month})<2)`,
        figures.ofYear('mean', series, year),
      ],
      [allOf(`${year}=${lastYear}`, `${month}>${lastMonth}`, `${month}<=12`), ofSeries('current')],
      [allOf(`${month}>=1`, `ISNUMBER(${point})`), point],
    ]);
  }

  const today = () =>
    `IF(${isByPercentage()},${BASE_INDEX}*(1+${ofSeries('yearlyPercent')})^(${inputs.year}-${cell('indexYear')}),${ofSeries('current')})`;

  const index = (field: Field, needs: string[], formula: () => string) =>
    onlyWhere(isIndexed, {
      ...usedColumn(input(field), context, () =>
        onlyIf(`COUNT(${needs.map(cell)})=${needs.length}`, orDash(formula())),
      ),
      format: 'factor',
    });

  const lookups: AssetColumn[] = [
    {
      key: 'seriesRow',
      heading: t('projectWorkbook.seriesRow'),
      look: 'quiet',
      formula: () => indices.positionOf(classes.at('series', cell('classRow'))),
      value: ({ terms: { series } }) => series && project.indexSeries.indexOf(series) + 1,
    },
    {
      key: 'inCurrency',
      heading: t('projectWorkbook.inCurrency'),
      look: 'quiet',
      formula: () =>
        onlyIf(
          `ISNUMBER(${cell('seriesRow')})`,
          onlyIf(`${codeIn(ofSeries('currency'))}=${codeIn(own('currency'))}`, '1'),
        ),
      value: ({ terms: { series, currency }, own: { params } }) =>
        series && (series.currency ?? currency) === (params.indexation.currency ?? currency) && 1,
    },
    {
      key: 'indexYear',
      heading: t('projectWorkbook.indexYear'),
      formula: () =>
        `IF(ISBLANK(${own('acquisitionDate')}),${within(ASSET_FIELDS.yearMade, own('yearMade'))},${cell('acquisitionDate')})`,
      value: ({ own: { asset } }, beside) =>
        asset.acquisitionDate === null
          ? usable(asset.yearMade, ASSET_FIELDS.yearMade)
          : beside('acquisitionDate'),
    },
  ];
  return [
    ...lookups.map((column) => onlyWhere(takesSeries, column)),
    index(acquisitionIndex, ['inCurrency', 'indexYear'], atAcquisition),
    index(currentIndex, ['inCurrency', acquisitionIndex.key], () => within(currentIndex, today())),
  ];
}
