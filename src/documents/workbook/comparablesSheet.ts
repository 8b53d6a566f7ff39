import { COMPARABLE_FIELDS } from '../../core/fields/shared';
import { LIMITS } from '../../core/limits';
import { SUBJECT, subscripted, variablesOf } from '../../core/methods/regression';
import { isReason } from '../../core/reasons';
import { mean } from '../../core/statistics/summary';
import { variableName } from '../../locales/names';
import { allOf, belowLimit, inRange, onlyIf } from './formulas';
import { columnLetter, formulaCell, Grid, headerCells, inputCell, spanningCell, textCell } from './grid';
import type { WorkbookContext } from './inputsSheet';
import { openRow, wholeRows, withSpareRows } from './openRows';

const [SUBJECT_ROW, COEFFICIENT_ROW, MEAN_ROW, FIRST_ROW] = [4, 5, 14, 15];
const [COMPLETE, INDEPENDENT, PREDICTION] = ['B7', '$B$8', 'B10'];
const SPARE_COMPARABLES = 20;
const FORMAT_OF_FIELD = { price: 'money', ageYears: 'figure', usage: 'grouped', extraVar: 'figure' } as const;

/** The least 1 − R² of any variable against the others, from the variables' correlations. */
function leastTolerance([a, b, c]: string[]): string {
  if (!c) return `1-RSQ(${a},${b})`;
  const pairs = [`${a},${b}`, `${a},${c}`, `${b},${c}`];
  const squares = pairs.map((pair) => `RSQ(${pair})`);
  const product = pairs.map((pair) => `CORREL(${pair})`).join('*');
  return `(1+2*${product}-${squares.join('-')})/(1-MIN(${squares.join(',')}))`;
}

/**
 * The fit above its comparables. Prices are in column B, and the variables follow. LINEST refuses
 * empty cells, so it is given the deviations from the means, where an empty row's zeros add nothing.
 */
export function comparablesSheet({ valuation, appraisal, locale, inputs, constants }: WorkbookContext) {
  const { t } = locale;
  const { results, regression } = appraisal;
  const statistics = regression?.statistics;
  const variables = variablesOf(valuation);
  const names = variables.map((variable) => variableName(variable, valuation, locale));
  const subject = variables.map((variable) => inputs.live(SUBJECT[variable]));

  const fields = ['price', ...variables] as const;
  const headings = [`${t('field.price')} (${valuation.currency})`, ...names];
  const means = fields.map((field) => {
    const numbers = valuation.comparables
      .map((row) => row[field])
      .filter((figure) => typeof figure === 'number');
    return numbers.length > 0 ? mean(numbers) : null;
  });

  const rows = withSpareRows(valuation.comparables, SPARE_COMPARABLES);
  const lastRow = FIRST_ROW + rows.length - 1;
  const letters = fields.map((_, j) => columnLetter(j + 1));
  const [lastLetter, fittedLetter, residualLetter] = [0, 1, 2].map((j) => columnLetter(fields.length + j));
  const deviationLetter = (j: number) => columnLetter(fields.length + 3 + j);
  const down = (from: string, to = from) => `${from}${FIRST_ROW}:${to}${lastRow}`;
  const deviations = (from: number, to = from) => down(deviationLetter(from), deviationLetter(to));
  const across = (row: number | string) => `C${row}:${lastLetter}${row}`;
  const [prices, allDeviations] = [down('B'), deviations(0, variables.length)];
  const ifFitted = (expression: string) => onlyIf(`${INDEPENDENT}=1`, expression);
  const slopesTimes = (row: number) => `SUMPRODUCT(${across(`$${COEFFICIENT_ROW}`)},${across(row)})`;
  const fittedAt = (row: number) => ifFitted(`B$${COEFFICIENT_ROW}+${slopesTimes(row)}`);

  const widths = [24, ...variables.map(() => 20)];
  const grid = new Grid(t('regression.comparables'), [44, ...widths, 24, 24, ...widths]);
  grid.add(spanningCell(t('method.regressionInFull'), 'title'));
  grid.add();
  grid.add(...headerCells(['', t('regression.intercept'), ...names]));
  grid.add(
    textCell(t('regression.subject')),
    textCell(''),
    ...subject.map(({ ref, value }) => formulaCell(ref, value)),
  );
  grid.add(
    textCell(
      `${t('regression.coefficient')} (${subscripted('b', 0)} … ${subscripted('b', variables.length)})`,
    ),
    formulaCell(ifFitted(`B${MEAN_ROW}-${slopesTimes(MEAN_ROW)}`), statistics?.coefficients[0]),
    // LINEST lists the last variable's slope first.
    ...variables.map((_, j) =>
      formulaCell(
        ifFitted(
          `INDEX(LINEST(${deviations(0)},${deviations(1, variables.length)}),1,${variables.length - j})`,
        ),
        statistics?.coefficients[j + 1],
      ),
    ),
  );
  grid.add();

  const isComplete = allOf(
    ...wholeRows(letters, FIRST_ROW, lastRow, LIMITS.comparables),
    `COUNT(${prices})>=${variables.length + 2}`,
    // A row inserted without its formulas has no deviations.
    `COUNT(${allDeviations})=ROWS(${prices})*${fields.length}`,
    `COUNT(${across(SUBJECT_ROW)})=${variables.length}`,
    ...inRange(COMPARABLE_FIELDS.price, `MIN(${prices})`, `MAX(${down('B', lastLetter)})`),
    `MIN(${down('C', 'D')})>=0`,
  );
  const wasComplete =
    statistics ||
    (results.regression.reason?.id === 'collinear' && subject.every(({ value }) => !isReason(value)));
  const isIndependent = allOf(
    `${COMPLETE}=1`,
    ...letters.slice(1).map((letter) => `MAX(${down(letter)})>MIN(${down(letter)})`),
    `IFERROR(${leastTolerance(variables.map((_, j) => deviations(j + 1)))},0)>=${constants.collinearBelow}`,
  );
  const r2 = onlyIf(
    allOf(`${INDEPENDENT}=1`, `MAX(${prices})>MIN(${prices})`),
    `1-SUMSQ(${down(residualLetter!)})/DEVSQ(${prices})`,
  );
  const value = onlyIf(allOf(`${INDEPENDENT}=1`, `${PREDICTION}>=0`, belowLimit(PREDICTION)), PREDICTION);
  grid.add(
    textCell(t('workbook.ready'), 'quiet'),
    formulaCell(`IF(${isComplete},1,0)`, wasComplete ? 1 : 0, 'figure', 'quiet'),
  );
  grid.add(
    textCell(t('workbook.independent'), 'quiet'),
    formulaCell(`IF(${isIndependent},1,0)`, statistics ? 1 : 0, 'figure', 'quiet'),
  );
  grid.add(textCell(t('regression.r2')), formulaCell(r2, statistics?.r2, 'factor'));
  grid.add(
    textCell(t('step.prediction')),
    formulaCell(fittedAt(SUBJECT_ROW), statistics?.prediction, 'money'),
  );
  const valueRow = grid.add(
    textCell(t('step.value'), 'strong'),
    formulaCell(value, results.regression.value, 'money', 'amount'),
  );
  grid.add();

  grid.add(
    ...headerCells([
      t('field.description'),
      ...headings,
      t('regression.fitted'),
      t('regression.residual'),
      ...headings.map((name) => t('workbook.lessMean', { name })),
    ]),
  );
  grid.add(
    textCell(t('workbook.mean'), 'section'),
    ...letters.map((letter, j) =>
      formulaCell(
        onlyIf(`COUNT(${down(letter)})>0`, `AVERAGE(${down(letter)})`),
        means[j],
        'money',
        'section',
      ),
    ),
  );
  rows.forEach((row, i) => {
    const number = grid.next;
    const figures = fields.map((field) => inputCell(row?.[field] ?? null, FORMAT_OF_FIELD[field]));
    const residual = statistics?.residuals[i];
    const ifPriced = (formula: string, found: unknown) => ({
      ...formulaCell(`IF(ISNUMBER(B${number}),${formula},"")`, found, 'money'),
      ...(typeof row?.price !== 'number' && { value: '' }),
    });
    grid.add(
      ...openRow(row?.description, i, figures),
      ifPriced(fittedAt(number), residual === undefined ? null : (row!.price as number) - residual),
      ifPriced(ifFitted(`B${number}-${fittedLetter}${number}`), residual),
      ...figures.map(({ value: figure }, j) =>
        formulaCell(
          `IF(ISNUMBER(${letters[j]}${number}),${letters[j]}${number}-${letters[j]}$${MEAN_ROW},0)`,
          typeof figure === 'number' ? figure - means[j]! : 0,
          'money',
          'quiet',
        ),
      ),
    );
  });
  grid.add(spanningCell(t('workbook.rowsLegend'), 'quiet'));
  return { grid, valueCell: grid.reference(`B${valueRow}`) };
}
