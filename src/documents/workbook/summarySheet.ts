import { input } from '../../core/formulas/expression';
import type { MethodId } from '../../core/methods';
import { isReason } from '../../core/reasons';
import { toCents } from '../../core/rounding';
import { splitTitle } from '../../core/titleMarks';
import { ADOPTION_FIELDS } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { fullMethodName, titleOf } from '../../locales/names';
import { allOf, onlyIf } from './formulas';
import { formulaCell, Grid, headerCells, inputCell, spanningCell, textCell } from './grid';
import type { WorkbookContext } from './inputsSheet';

/** The method values, and the way from them to the final value. */
export function summarySheet(
  valueCells: Map<MethodId, string>,
  recommendedCells: string[],
  context: WorkbookContext,
): Grid {
  const { valuation, appraisal, locale, inputs, constants } = context;
  const { t } = locale;
  const { currency, override, adopted } = valuation;
  const { selected, results, recommendation, averaged, isOverridden, calculated, finalValue, reason } =
    appraisal;
  const grid = new Grid(t('workbook.summary'), [38, 30, 18, 18, 18]);
  grid.add(spanningCell(titleOf({ title: splitTitle(valuation.title).name }, locale), 'title'));
  grid.add(spanningCell(`${t('report.title')} · ${t(`status.${valuation.status}`)}`, 'quiet'));
  grid.add();
  if (selected.length === 0) {
    grid.add(spanningCell(describeReason(reason!, locale)));
    return grid;
  }

  const isByHand = inputs.addSwitch(t('workbook.useManualChoice'), valuation.override !== null);
  const isRounded = inputs.addSwitch(t('workbook.autoRounding'), valuation.roundingMode === 'auto');
  const first =
    1 +
    grid.add(
      ...headerCells([
        t('report.method'),
        `${t('step.value')} (${currency})`,
        t('results.recommended'),
        t('workbook.manualChoice'),
        t('report.inAverage'),
      ]),
    );
  selected.forEach((method, j) => {
    const row = grid.next;
    const isAmong = (methods?: MethodId[]) => (methods?.includes(method) ? 1 : 0);
    grid.add(
      textCell(fullMethodName(method, valuation.params, locale)),
      formulaCell(valueCells.get(method)!, results[method].value, 'money', 'amount'),
      formulaCell(recommendedCells[j]!, isAmong(recommendation?.methods)),
      inputCell(isAmong(override ?? recommendation?.methods)),
      formulaCell(`IF(${isByHand}=1,IF(D${row}=1,COUNT(B${row}),0),C${row})`, isAmong(averaged?.methods)),
    );
  });
  const down = (letter: string) => `${letter}${first}:${letter}${first + selected.length - 1}`;
  const averageWhere = (letter: string) =>
    onlyIf(`SUM(${down(letter)})>0`, `AVERAGEIF(${down(letter)},1,${down('B')})`);
  const addFigure = (label: string, formula: string, found: unknown) =>
    `B${grid.add(textCell(label), formulaCell(formula, found, 'money'))}`;
  grid.add();

  addFigure(t('results.recommendedAverage'), averageWhere('C'), recommendation?.average);
  grid.add(
    textCell(t('workbook.manualOverride')),
    formulaCell(`IF(SUMPRODUCT(--(${down('C')}<>${down('E')}))>0,1,0)`, Number(isOverridden)),
  );
  const average = addFigure(t('workbook.averageUsed'), averageWhere('E'), averaged?.average);
  const settled = `ROUND(${average},${constants.settledDecimals})`;
  const byMode = (auto: string, none: string) =>
    onlyIf(`ISNUMBER(${average})`, `IF(${isRounded}=1,${auto},${none})`);
  const step = addFigure(
    t('results.roundingStep'),
    byMode(`VLOOKUP(${settled},${constants.bands},2,TRUE)`, constants.unroundedStep),
    calculated?.step,
  );
  let conclusion = byMode(
    `ROUND(${settled}/${step},0)*${step}`,
    `ROUND(${settled},ROUND(-LOG10(${step}),0))`,
  );

  if (adopted) {
    const calculatedCell = addFigure(t('adopted.calculated'), conclusion, calculated?.value);
    const { ref, value } = inputs.live(input(ADOPTION_FIELDS.value));
    const adoptedCell = addFigure(
      t('adopted.flag'),
      onlyIf(`ISNUMBER(${ref})`, `ROUND(ROUND(${ref},${constants.settledDecimals}),2)`),
      isReason(value) ? null : toCents(value),
    );
    const reasonRow = grid.add(textCell(t('field.adoptedReason')), spanningCell(adopted.reason, 'input'));
    conclusion = onlyIf(allOf(`ISNUMBER(${calculatedCell})`, `TRIM(CLEAN(B${reasonRow}))<>""`), adoptedCell);
  }
  grid.add(
    textCell(`${t('results.finalValue')} (${currency})`, 'total'),
    formulaCell(conclusion, finalValue, 'money', 'total'),
  );
  grid.add();
  grid.add(spanningCell(`${t('workbook.legend')} ${t('workbook.manualLegend')}`, 'quiet'));
  grid.add(spanningCell(t('report.madeWith'), 'quiet'));
  return grid;
}
