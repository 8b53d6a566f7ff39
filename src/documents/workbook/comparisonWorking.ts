import { COMPARABLE_FIELDS, type Comparable } from '../../core/fields/shared';
import { known, partsOf, type Step } from '../../core/formulas/expression';
import { workingOf } from '../../core/formulas/working';
import {
  adjustedPrice,
  adjustmentGrid,
  AFTER_ADJUSTMENT,
  comparisonFormulas,
} from '../../core/methods/comparison';
import { MARKET_PRICE } from '../../core/methods/marketPrice';
import { isReason } from '../../core/reasons';
import { stepName } from '../../locales/describeStep';
import type { Locale } from '../../locales/locale';
import { allOf, belowLimit, onlyIf } from './formulas';
import { formulaCell, spanningCell, type Grid } from './grid';
import type { WorkbookContext } from './inputsSheet';
import type { ListSheet } from './listSheet';
import { addCheck, addLine, addWorking } from './workings';

/** Stands for the ratio's column in the formula of the adjusted price. */
const RATIO = known(1, 'factor');

/** A column for each step to a row's percent good, with or without a condition of its own. Gives the last. */
function addPercentGood(list: ListSheet<Comparable>, ofGradedRow: Step, ofUngradedRow: Step, locale: Locale) {
  const { cell: condition } = list.column(COMPARABLE_FIELDS.condition);
  const ungradedSteps = workingOf(ofUngradedRow).steps;
  workingOf(ofGradedRow).steps.forEach((graded, i) => {
    const ungraded = ungradedSteps[i]!;
    const [ifGraded, ifUngraded] = [list.guarded(graded.formula), list.guarded(ungraded.formula)];
    const [foundGraded, foundUngraded] = [list.evaluated(graded), list.evaluated(ungraded)];
    list.add({
      heading: `${stepName(graded, locale)}\n(${graded.symbol})`,
      formula: ifGraded === ifUngraded ? ifGraded : `IF(ISBLANK(${condition}),${ifUngraded},${ifGraded})`,
      found: (row) => (row.condition ? foundGraded : foundUngraded)(row),
      format: 'factor',
      holds: [graded, ungraded],
    });
  });
  return list.column(ofGradedRow);
}

/** Sales Comparison: the adjustment grid beside the comparables, and its mean. Gives the cell of the value. */
export function addComparison(grid: Grid, list: ListSheet<Comparable>, context: WorkbookContext): string {
  const { valuation, appraisal, locale, constants } = context;
  const { t } = locale;
  const { working, ofGradedRow, ofUngradedRow } = comparisonFormulas(valuation);
  const found = adjustmentGrid(valuation);
  const rows = isReason(found) ? null : found.rows;
  const usesCondition = partsOf('input', [ofGradedRow]).some(
    ({ field }) => field === COMPARABLE_FIELDS.condition,
  );

  grid.add(spanningCell(t('workbook.gridLegend'), 'quiet'));
  if (!usesCondition) {
    grid.add(spanningCell(t('workbook.ignoresCondition'), 'quiet'));
    list.notes.push(t('workbook.ignoresCondition'));
  }
  const ofSubject = addWorking(grid, working, context);
  const ofRow = addPercentGood(list, ofGradedRow, ofUngradedRow, locale);
  const adjustment = list.add({
    heading: t('workbook.afterAdjustment'),
    formula: list.guarded(AFTER_ADJUSTMENT),
    found: list.evaluated(AFTER_ADJUSTMENT),
    format: 'factor',
  });
  const filled = [list.column(MARKET_PRICE), ofRow, adjustment].map((column) => list.isFilled(column));
  const complete = addCheck(
    grid,
    t('workbook.rowsReady'),
    [`ISNUMBER(${ofSubject})`, `COUNT(${ofRow.range})>0`, ...filled],
    rows !== null,
  );

  const isComplete = `${grid.reference(complete)}=1`;
  const ratio = list.add({
    heading: t('workbook.ratio'),
    formula: onlyIf(allOf(isComplete, `${ofRow.cell}>0`), `${grid.reference(ofSubject)}/${ofRow.cell}`),
    found: (_, i) => rows?.[i]!.ratio,
    format: 'factor',
    holds: [RATIO],
  });
  const adjusted = list.add({
    heading: t('workbook.adjustedPrice'),
    formula: onlyIf(`ISNUMBER(${ratio.cell})`, list.formulaOf(adjustedPrice(RATIO))),
    found: (_, i) => rows?.[i]!.adjusted,
    format: 'money',
    look: 'strong',
  });
  const compared = `ROUND(N(${ratio.cell}),${constants.comparedDecimals})`;
  const isAlike = allOf(`${compared}>=${constants.leastRatio}`, `${compared}<=${constants.mostRatio}`);
  const alike = list.add({
    heading: t('workbook.inMean'),
    formula: onlyIf(isComplete, `IF(${isAlike},1,0)`),
    found: (_, i) => rows && Number(!rows[i]!.isUnlike),
  });
  list.addEntered(COMPARABLE_FIELDS.adjustmentReason);

  const count = addLine(
    grid,
    t('workbook.alike'),
    'n',
    formulaCell(
      onlyIf(`${complete}=1`, `SUM(${alike.range})`),
      rows?.filter(({ isUnlike }) => !isUnlike).length,
    ),
  );
  const mean = `SUMIF(${alike.range},1,${adjusted.range})/${count}`;
  return addLine(
    grid,
    t('step.meanAdjustedPrice'),
    'Σ A ÷ n',
    formulaCell(
      onlyIf(`N(${count})>0`, onlyIf(belowLimit(mean), mean)),
      appraisal.results.comparison.value,
      'money',
      'amount',
    ),
  );
}
