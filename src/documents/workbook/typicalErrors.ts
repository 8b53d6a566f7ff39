import { COEFFICIENTS } from '../../core/coefficients';
import type { Comparable } from '../../core/fields/shared';
import { REGRESSION_FIELDS, typicalErrors } from '../../core/methods/regression';
import { dot } from '../../core/statistics/leastSquares';
import { mean, sum } from '../../core/statistics/summary';
import { onlyIf, orDash } from './formulas';
import { formulaCell, type Grid } from './grid';
import type { WorkbookContext } from './inputsSheet';
import type { Column, ListSheet } from './listSheet';
import type { CellFormat } from './styles';
import { addLine } from './workings';

/** A spreadsheet's EXP is an error above 709, where the app's is infinite and still counts in the median. */
const GREATEST_EXPONENT = 700;

/** A column beside the comparables, with the figures that the app finds for it. There are none without a fit. */
type Figures = Column & { figures: number[] };

interface Fitted {
  /** The cell that holds 1 when there is a fit. */
  independent: string;
  price: Column;
  /** Each variable less its mean. */
  centred: { name: string; column: Column }[];
}

/** What is left of a column after its mean, and after its slope on each of some unrelated, centred ones. */
function leftOf({ cell, range, figures }: Figures, unrelated: Figures[]) {
  const centre = mean(figures);
  const deviations = figures.map((figure) => figure - centre);
  const slopes = unrelated.map((z) => dot(z.figures, deviations) / dot(z.figures, z.figures));
  return {
    formula: [
      cell,
      `AVERAGE(${range})`,
      ...unrelated.map((z) => `${z.cell}*SLOPE(${range},${z.range})`),
    ].join('-'),
    figures: deviations.map((own, i) => own - sum(unrelated.map((z, j) => z.figures[i]! * slopes[j]!))),
  };
}

/**
 * Both forms' typical errors, whichever is chosen. Each variable is first freed of those before it, so that a
 * row's leverage and its residual in either form are plain sums, with no matrix to invert.
 */
export function addTypicalErrors(
  grid: Grid,
  list: ListSheet<Comparable>,
  { independent, price, centred }: Fitted,
  { appraisal: { regression }, locale: { t }, constants }: WorkbookContext,
): void {
  const added = (
    heading: string,
    { formula, figures }: ReturnType<typeof leftOf>,
    format: CellFormat,
  ): Figures => ({
    ...list.add({
      heading,
      formula: onlyIf(`${grid.reference(independent)}=1`, formula),
      found: (_, i) => figures[i],
      format,
      look: 'quiet',
    }),
    figures,
  });
  const prices = regression?.prices ?? [];

  const unrelated: Figures[] = [];
  centred.forEach(({ name, column }, j) => {
    const own = { ...column, figures: regression?.fit.centred[j] ?? [] };
    unrelated.push(j === 0 ? own : added(t('workbook.freed', { name }), leftOf(own, unrelated), 'money'));
  });
  const squares = unrelated.map(({ figures }) => dot(figures, figures));
  const leverage = added(
    t('workbook.leverage'),
    {
      formula: [`1/COUNT(${price.range})`, ...unrelated.map((z) => `${z.cell}^2/SUMSQ(${z.range})`)].join(
        '+',
      ),
      figures: prices.map(
        (_, i) => 1 / prices.length + sum(unrelated.map((z, j) => z.figures[i]! ** 2 / squares[j]!)),
      ),
    },
    'factor',
  );
  const logarithm = added(
    t('workbook.logPrice'),
    { formula: `LN(${price.cell})`, figures: prices.map(Math.log) },
    'factor',
  );

  const found = regression && typicalErrors(regression);
  for (const form of REGRESSION_FIELDS.form.options) {
    const [name, isLog] = [t(`fitForm.${form}`), form === 'log'];
    const residual = leftOf(isLog ? logarithm : { ...price, figures: prices }, unrelated);
    const missed = `(${residual.formula})/(1-${leverage.cell})`;
    const errors = added(
      `${t('workbook.leftOutError')}: ${name}`,
      {
        // Without a row whose leverage is 1 the others are collinear, and cannot predict it.
        formula: onlyIf(
          `1-${leverage.cell}>${constants.collinearBelow}`,
          isLog ? `ABS(EXP(MIN(-${missed},${GREATEST_EXPONENT}))-1)` : `ABS(${missed}/${price.cell})`,
        ),
        figures: leverage.figures.map((own, i) => {
          if (1 - own <= COEFFICIENTS.regression.collinearBelow) return NaN;
          const by = residual.figures[i]! / (1 - own);
          return Math.abs(isLog ? Math.expm1(Math.min(-by, GREATEST_EXPONENT)) : by / prices[i]!);
        }),
      },
      'percent',
    );
    addLine(
      grid,
      `${t('fit.typicalError')}: ${name}`,
      isLog ? '' : t('fit.typicalErrorHint'),
      formulaCell(onlyIf(`${independent}=1`, orDash(`MEDIAN(${errors.range})`)), found?.[form], 'percent'),
    );
  }
}
