import { appraise } from '../../core/appraise';
import { subscripted, variablesOf } from '../../core/methods/regression';
import { variableName } from '../../locales/names';
import { allOf, belowLimit, inRange, onlyIf } from './formulas';
import { columnLetter, formulaCell, Grid, headerCells, inputCell, spanningCell, textCell } from './grid';
import type { WorkbookContext } from './inputsSheet';

const SUBJECT_ROW = 4;
const COEFFICIENT_ROW = 5;
const [COMPLETE, INDEPENDENT, PREDICTION] = ['B7', '$B$8', 'B10'];
const FIRST_ROW = 14;

/** The least 1 − R² of any variable against the others, from the variables' correlations. */
function leastTolerance([a, b, c]: string[]): string {
  if (!c) return `1-RSQ(${a},${b})`;
  const pairs = [`${a},${b}`, `${a},${c}`, `${b},${c}`];
  const squares = pairs.map((pair) => `RSQ(${pair})`);
  const product = pairs.map((pair) => `CORREL(${pair})`).join('*');
  return `(1+2*${product}-${squares.join('-')})/(1-MIN(${squares.join(',')}))`;
}

/** The fit above its comparables. Prices are in column B, and the variables follow. */
export function comparablesSheet({ valuation, locale, inputs, constants }: WorkbookContext) {
  const { t } = locale;
  const { results, regression } = appraise(valuation);
  const statistics = regression?.statistics;
  const variables = variablesOf(valuation);
  const names = variables.map((variable) => variableName(variable, valuation, locale));
  const subject = variables.map((variable) => inputs.subject[variable]());

  // Too few comparables are padded with blank rows, which the reader can fill in.
  const rowCount = Math.max(valuation.comparables.length, variables.length + 2);
  const lastLetter = columnLetter(variables.length + 1);
  const down = (from: string, to = from) => `${from}${FIRST_ROW}:${to}${FIRST_ROW + rowCount - 1}`;
  const across = (row: number) => `C${row}:${lastLetter}${row}`;
  const [prices, figures] = [down('B'), down('B', lastLetter)];
  const columns = variables.map((_, j) => down(columnLetter(j + 2)));
  const [fittedLetter, residualLetter] = [
    columnLetter(variables.length + 2),
    columnLetter(variables.length + 3),
  ];
  const ifFitted = (expression: string) => onlyIf(`${INDEPENDENT}=1`, expression);
  const fittedAt = (row: number) =>
    ifFitted(`B${COEFFICIENT_ROW}+SUMPRODUCT(${across(COEFFICIENT_ROW)},${across(row)})`);

  const grid = new Grid(t('regression.comparables'), [44, 24, ...variables.map(() => 20), 24, 24]);
  grid.add(spanningCell(t('method.regressionInFull'), 'title'));
  grid.add();
  grid.add(...headerCells(['', t('regression.intercept'), ...names]));
  grid.add(
    textCell(t('regression.subject')),
    textCell(''),
    ...subject.map(({ ref, value }) => formulaCell(ref, value)),
  );
  // LINEST lists the coefficients last variable first, and the intercept at the end.
  grid.add(
    textCell(
      `${t('regression.coefficient')} (${subscripted('b', 0)} … ${subscripted('b', variables.length)})`,
    ),
    ...Array.from({ length: variables.length + 1 }, (_, j) =>
      formulaCell(
        ifFitted(`INDEX(LINEST(${prices},${down('C', lastLetter)}),1,${variables.length + 1 - j})`),
        statistics?.coefficients[j],
      ),
    ),
  );
  grid.add();

  const isComplete = allOf(
    `COUNT(${figures})=ROWS(${figures})*${variables.length + 1}`,
    `COUNT(${across(SUBJECT_ROW)})=${variables.length}`,
    ...inRange('price', `MIN(${prices})`, `MAX(${figures})`),
    `MIN(${down('C', 'D')})>=0`,
  );
  const wasComplete =
    statistics ||
    (results.regression.reason?.id === 'collinear' && subject.every(({ value }) => value !== null));
  const isIndependent = allOf(
    `${COMPLETE}=1`,
    ...columns.map((column) => `MAX(${column})>MIN(${column})`),
    `IFERROR(${leastTolerance(columns)},0)>=${constants.collinearBelow}`,
  );
  const r2 = onlyIf(
    allOf(`${INDEPENDENT}=1`, `MAX(${prices})>MIN(${prices})`),
    `1-SUMSQ(${down(residualLetter)})/DEVSQ(${prices})`,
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
      `${t('field.price')} (${valuation.currency})`,
      ...names,
      t('regression.fitted'),
      t('regression.residual'),
    ]),
  );
  for (let i = 0; i < rowCount; i++) {
    const row = valuation.comparables[i];
    const residual = statistics?.residuals[i];
    grid.add(
      row?.description ? textCell(row.description) : textCell(`#${i + 1}`, 'quiet'),
      inputCell(row?.price ?? null, 'money'),
      ...variables.map((variable) =>
        inputCell(row?.[variable] ?? null, variable === 'usage' ? 'grouped' : 'figure'),
      ),
      formulaCell(
        fittedAt(grid.next),
        residual === undefined ? null : (row!.price as number) - residual,
        'money',
      ),
      formulaCell(ifFitted(`B${grid.next}-${fittedLetter}${grid.next}`), residual, 'money'),
    );
  }
  return { grid, valueCell: grid.reference(`B${valueRow}`) };
}
