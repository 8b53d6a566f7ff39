import { usable } from '../../core/fields/rules';
import type { MethodId } from '../../core/methods';
import { WEIGHT_FIELDS } from '../../core/valuation';
import { fullMethodName } from '../../locales/names';
import { allOf, onlyIf, within } from './formulas';
import { formulaCell, headerCells, inputCell, spanningCell, textCell, type Grid } from './grid';
import type { WorkbookContext } from './inputsSheet';

/** Adds an amount to the Summary sheet, and gives its cell. */
export const addFigure = (grid: Grid, label: string, formula: string, found: unknown): string =>
  `B${grid.add(textCell(label), formulaCell(formula, found, 'money'))}`;

/** The table of method values, with their choice and weights. Gives the cell of the average used. */
export function addAverage(
  grid: Grid,
  valueCells: Map<MethodId, string>,
  recommendedCells: string[],
  { valuation, appraisal, locale, inputs }: WorkbookContext,
): string {
  const { t } = locale;
  const { override, weights, overrideReason } = valuation;
  const { selected, results, recommendation, averaged, isOverridden } = appraisal;
  const isByHand = inputs.addSwitch(t('workbook.useManualChoice'), override !== null);
  grid.add(
    ...headerCells([
      t('report.method'),
      `${t('step.value')} (${valuation.currency})`,
      t('results.recommended'),
      t('workbook.manualChoice'),
      t('report.inAverage'),
      t('field.weight'),
      t('workbook.weightUsed'),
    ]),
  );
  const first = grid.next;
  selected.forEach((method, j) => {
    const row = grid.next;
    const { value } = results[method];
    const isChosen = (override ?? recommendation?.methods ?? []).includes(method);
    const isAveraged = isChosen && value !== null;
    const weight = weights?.[method] ?? null;
    const ownWeight = `IF(OR(${isByHand}=0,ISBLANK(F${row})),1,${within(WEIGHT_FIELDS[method], `F${row}`)})`;
    grid.add(
      textCell(fullMethodName(method, valuation.params, locale)),
      formulaCell(valueCells.get(method)!, value, 'money', 'amount'),
      formulaCell(recommendedCells[j]!, recommendation?.methods.includes(method) ? 1 : 0),
      inputCell(Number(isChosen)),
      formulaCell(`IF(${isByHand}=1,IF(D${row}=1,COUNT(B${row}),0),C${row})`, Number(isAveraged)),
      inputCell(weight),
      formulaCell(
        `IF(E${row}=1,${ownWeight},0)`,
        isAveraged ? usable((override && weight) ?? 1, WEIGHT_FIELDS[method]) : 0,
      ),
    );
  });
  const [values, recommended, inAverage, used] = ['B', 'C', 'E', 'G'].map(
    (letter) => `${letter}${first}:${letter}${grid.next - 1}`,
  );
  const isWeighed = allOf(`COUNT(${used})=${selected.length}`, `SUM(${used})>0`);
  const isUnequal = allOf(isWeighed, `SUMPRODUCT(${inAverage},--(${used}<>MAX(${used})))>0`);
  grid.add();

  addFigure(
    grid,
    t('results.recommendedAverage'),
    onlyIf(`SUM(${recommended})>0`, `AVERAGEIF(${recommended},1,${values})`),
    recommendation?.average,
  );
  grid.add(
    textCell(t('workbook.manualOverride')),
    formulaCell(
      `IF(OR(SUMPRODUCT(--(${recommended}<>${inAverage}))>0,${isUnequal}),1,0)`,
      Number(isOverridden),
    ),
  );
  if (override && overrideReason.trim())
    grid.add(textCell(t('workbook.overrideReason')), spanningCell(overrideReason));
  return addFigure(
    grid,
    t('workbook.averageUsed'),
    onlyIf(isWeighed, `SUMPRODUCT(${used},${values})/SUM(${used})`),
    averaged?.average,
  );
}
