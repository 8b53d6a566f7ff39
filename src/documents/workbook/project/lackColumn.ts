import { reason, type ReasonId } from '../../../core/reasons';
import { describeReason } from '../../../locales/describeReason';
import { DASH } from '../../../locales/printNumber';
import { allOf, firstOf, NO_FIGURE, quoted } from '../formulas';
import { onlyWhere, type AssetColumn, type AssetsContext } from './assetRow';
import { fieldsOfCurves } from './curves';

/** What to say of a row in which all these columns show a dash. */
type Lack = [keys: string[], text: string];

/** Why a row has no value. It follows the row's cells, so it names the next thing lacking as each is filled. */
export function lackColumn({ locale, curves, assets }: AssetsContext): AssetColumn {
  const { t, word } = locale;
  const said = (id: ReasonId) => describeReason(reason(id), locale);
  const asksFor = (key: string) => t('projectWorkbook.lack.field', { field: word(`needed.${key}`) });
  /** A figure that not every curve takes is blamed only along with the step that would take it. */
  const field = (key: string, ...steps: string[]): Lack => [[key, ...steps], asksFor(key)];

  const all: Lack[] = [
    [['source'], said('noSource')],
    [['classRow', 'depreciation'], asksFor('classId')],
    field('depreciation'),
    field('replacementValue'),
    [['total'], t('projectWorkbook.lack.costLines')],
    field('historicalCost'),
    [['seriesRow'], t('projectWorkbook.lack.series')],
    [['inCurrency'], t('projectWorkbook.lack.seriesCurrency')],
    [['indexYear'], t('projectWorkbook.lack.acquisitionYear')],
    [['acquisitionIndex'], t('projectWorkbook.lack.acquisitionIndex')],
    field('currentIndex'),
    [['rate'], t('projectWorkbook.lack.rate')],
    [['acquisitionDate', 'boughtUsed'], t('projectWorkbook.lack.acquisitionYear')],
    [['boughtUsed'], t('projectWorkbook.lack.boughtUsed')],
    field('yearMade', 'effectiveAgeYears'),
    field('effectiveAgeYears'),
    field('usefulLifeYears'),
    ...fieldsOfCurves(curves)
      .filter(({ isRequired }) => isRequired)
      .map(({ key }) => field(key)),
    field('condition', 'f'),
    ...fieldsOfCurves(curves)
      .filter(({ isRequired }) => !isRequired)
      .map(({ key }): Lack => [[key], t('projectWorkbook.lack.curveFigures')]),
    field('conditionWhenBought', 'g₀'),
    [['acquisitionDate', 'e₀'], t('projectWorkbook.lack.acquisitionYear')],
    field('salvagePercent', 'W'),
    [['g₀'], t('projectWorkbook.lack.boughtSpent')],
    field('functionalPercent'),
    field('economicPercent'),
    [['V'], said('resultTooLarge')],
    [['unitValue'], t('projectWorkbook.lack.given')],
    field('quantity'),
  ];
  // Some columns are there only where the project needs them.
  const lacks = () => all.filter(([keys]) => keys.every(assets.has));
  const otherwise = said('resultTooLarge');
  const isDash = (key: string) => `${assets.cell(key)}=${NO_FIGURE}`;

  return onlyWhere(
    { formula: () => isDash('value'), holds: (_, beside) => beside('value') === DASH },
    {
      key: 'lack',
      heading: t('projectWorkbook.whyUnvalued'),
      format: 'text',
      look: 'caution',
      width: 44,
      formula: () =>
        firstOf(
          lacks().map(([keys, text]) => [allOf(...keys.map(isDash)), quoted(text)]),
          quoted(otherwise),
        ),
      value: (_, beside) =>
        all.find(([keys]) => keys.every((key) => assets.has(key) && beside(key) === DASH))?.[1] ?? otherwise,
    },
  );
}
