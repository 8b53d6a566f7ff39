import { input } from '../../core/formulas/expression';
import { shareFieldOf } from '../../core/liquidation';
import type { MethodId } from '../../core/methods';
import { isReason } from '../../core/reasons';
import { roundAverage, roundProduct } from '../../core/rounding';
import { keptByAppraiser } from '../../core/unconfirmed';
import { ADOPTION_FIELDS, VALUATION_FIELDS } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { methodName } from '../../locales/names';
import { addAverage, addFigure } from './average';
import { onlyIf } from './formulas';
import { formulaCell, headerCells, spanningCell, textCell, type Grid } from './grid';
import { headedSummary } from './headedSummary';
import type { WorkbookContext } from './inputsSheet';
import { inCents, roundingOf, shareOf } from './rounding';

/** The rounding rule, for a figure that is there when the condition holds. */
function roundingIn({ valuation, locale, inputs, constants }: WorkbookContext) {
  const isAutomatic = inputs.addSwitch(locale.t('workbook.autoRounding'), valuation.roundingMode === 'auto');
  return (figure: string, condition: string) => {
    const { step, to } = roundingOf(figure, isAutomatic, constants);
    return { step: onlyIf(condition, step), to };
  };
}

type Rounding = ReturnType<typeof roundingIn>;

/** Gives the formula of the final value. */
function addAdoption(grid: Grid, reason: string, { locale, inputs, constants }: WorkbookContext): string {
  const { ref, value } = inputs.live(input(ADOPTION_FIELDS.value));
  const adopted = addFigure(
    grid,
    locale.t('adopted.flag'),
    onlyIf(`ISNUMBER(${ref})`, inCents(ref, constants)),
    isReason(value) ? null : roundProduct(value, 1, 'none'),
  );
  const reasonRow = grid.add(textCell(locale.t('field.adoptedReason')), spanningCell(reason, 'input'));
  return onlyIf(`TRIM(CLEAN(B${reasonRow}))<>""`, adopted);
}

/** The evidence that a kept recommendation departs from. */
function addOtherFigures(
  grid: Grid,
  valueCells: Map<MethodId, string>,
  { valuation, locale }: WorkbookContext,
) {
  for (const { id, methods, value } of keptByAppraiser(valuation)) {
    const cells = methods.map((method) => valueCells.get(method));
    const names = methods.map((method) => methodName(method, valuation.params, locale)).join(', ');
    grid.add(
      textCell(locale.t(`workbook.otherFigure.${id}`)),
      formulaCell(onlyIf(`COUNT(${cells})>0`, `AVERAGE(${cells})`), value, 'money'),
      spanningCell(locale.t('workbook.kept', { methods: names }), 'quiet'),
    );
  }
}

function addLiquidation(
  grid: Grid,
  final: string,
  rounding: Rounding,
  { valuation, appraisal, locale, inputs }: WorkbookContext,
) {
  const { t } = locale;
  grid.add(
    ...headerCells([
      t('workbook.liquidation'),
      `${t('step.value')} (${valuation.currency})`,
      t('workbook.share'),
      t('results.roundingStep'),
    ]),
  );
  for (const kind of ['orderly', 'forced'] as const) {
    const field = VALUATION_FIELDS[`${kind}Percent`];
    const found = appraisal[`${kind}Value`];
    const { ref, value } = inputs.live(input(field));
    const [share, step] = [`C${grid.next}`, `D${grid.next}`];
    const rounded = rounding(`${final}*${share}`, `COUNT(${final},${share})=2`);
    const isHeadline = field === shareFieldOf(valuation);
    grid.add(
      textCell(t(`basis.${kind}Liquidation`), isHeadline ? 'total' : 'plain'),
      formulaCell(
        onlyIf(`ISNUMBER(${step})`, shareOf(final, share, rounded.to(step))),
        found,
        'money',
        isHeadline ? 'total' : 'amount',
      ),
      formulaCell(ref, value, 'percent'),
      formulaCell(
        rounded.step,
        found !== null &&
          roundAverage(appraisal.finalValue! * (value as number), valuation.roundingMode).step,
        'money',
      ),
    );
  }
}

/** The method values, and the way from them to the final value and its liquidation shares. */
export function summarySheet(
  valueCells: Map<MethodId, string>,
  recommendedCells: string[],
  context: WorkbookContext,
): Grid {
  const { valuation, appraisal, locale } = context;
  const { t } = locale;
  const { currency, adopted } = valuation;
  const { selected, calculated, finalValue, reason } = appraisal;
  const grid = headedSummary(valuation, [44, 28, 18, 18, 16, 16, 16], locale);
  if (selected.length === 0 && !adopted) {
    grid.add(spanningCell(describeReason(reason!, locale)));
    return grid;
  }

  const rounding = roundingIn(context);
  const legends: string[] = [t('workbook.legend')];
  let conclusion = '';
  if (selected.length > 0) {
    const average = addAverage(grid, valueCells, recommendedCells, context);
    const rounded = rounding(average, `ISNUMBER(${average})`);
    const step = addFigure(grid, t('results.roundingStep'), rounded.step, calculated?.step);
    conclusion = onlyIf(`ISNUMBER(${step})`, rounded.to(step));
    if (adopted) addFigure(grid, t('adopted.calculated'), conclusion, calculated?.value);
    legends.push(t('workbook.manualLegend'));
  }
  if (adopted) conclusion = addAdoption(grid, adopted.reason, context);
  const look = shareFieldOf(valuation) ? 'section' : 'total';
  const finalRow = grid.add(
    textCell(`${t('results.finalValue')} (${currency})`, look),
    formulaCell(conclusion, finalValue, 'money', look),
  );
  addOtherFigures(grid, valueCells, context);
  grid.add();
  addLiquidation(grid, `B${finalRow}`, rounding, context);
  grid.add();
  grid.add(spanningCell([...legends, t('workbook.sharesLegend')].join(' '), 'quiet'));
  grid.add(spanningCell(t('report.madeWith'), 'quiet'));
  return grid;
}
