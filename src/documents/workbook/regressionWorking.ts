import { COMPARABLE_FIELDS, type Comparable } from '../../core/fields/shared';
import { MARKET_PRICE } from '../../core/methods/marketPrice';
import { priceResiduals, SUBJECT, subscripted, variablesOf } from '../../core/methods/regression';
import { isReason } from '../../core/reasons';
import { mean } from '../../core/statistics/summary';
import { variableName } from '../../locales/names';
import { formatOfField } from './fieldCells';
import { allOf, belowLimit, inRange, onlyIf, orDash } from './formulas';
import { formulaCell, type Grid } from './grid';
import type { WorkbookContext } from './inputsSheet';
import type { Column, ListSheet } from './listSheet';
import { addTypicalErrors } from './typicalErrors';
import { addCheck, addLine } from './workings';

/** The least 1 − R² of any variable against the others, from the variables' correlations. */
function leastTolerance([a, b, c]: string[]): string {
  if (!c) return `1-RSQ(${a},${b})`;
  const pairs = [`${a},${b}`, `${a},${c}`, `${b},${c}`];
  const squares = pairs.map((pair) => `RSQ(${pair})`);
  const product = pairs.map((pair) => `CORREL(${pair})`).join('*');
  return `(1+2*${product}-${squares.join('-')})/(1-MIN(${squares.join(',')}))`;
}

const varies = ({ range }: Column) => `MAX(${range})>MIN(${range})`;

/** From the start of the first cell or range to the end of the last. */
const spanOf = (cells: string[]) => `${cells[0]!.split(':')[0]}:${cells.at(-1)!.split(':').at(-1)}`;

interface Series {
  name: string;
  column: Column;
  figureOf(row: Comparable): unknown;
}

/** LINEST refuses empty cells, so it is given the deviations from the means, where an empty row's zeros add nothing. */
function addCentred(
  grid: Grid,
  list: ListSheet<Comparable>,
  { name, column, figureOf }: Series,
  { valuation, locale }: WorkbookContext,
) {
  const figures = valuation.comparables.map(figureOf) as number[];
  const centre = mean(figures.filter(Number.isFinite));
  const meanCell = addLine(
    grid,
    locale.t('workbook.meanOf', { name }),
    '',
    formulaCell(orDash(`AVERAGE(${column.range})`), centre, 'money', 'quiet'),
  );
  const centred = list.add({
    heading: locale.t('workbook.lessMean', { name }),
    formula: `IF(ISNUMBER(${column.cell}),${column.cell}-${grid.reference(meanCell)},0)`,
    found: (_, i) => (Number.isFinite(figures[i]) ? figures[i]! - centre : 0),
    whenEmpty: 0,
    format: 'money',
    look: 'quiet',
  });
  return { name, meanCell, column: centred, deviations: centred.range };
}

/** The fit, of prices or of their logarithms, with its columns beside the comparables. Gives the cell of the value. */
export function addRegression(grid: Grid, list: ListSheet<Comparable>, context: WorkbookContext): string {
  const { valuation, appraisal, locale, inputs, constants } = context;
  const { t } = locale;
  const { results, regression } = appraisal;
  const statistics = regression?.statistics;
  const isLog = valuation.params.regression.form === 'log';
  const logSwitch = inputs.addSwitch(t('workbook.logFit'), isLog);
  const ifLog = (applied: string, figure: string) =>
    orDash(`IF(${logSwitch}=1,${applied}(${figure}),${figure})`);

  const variables = variablesOf(valuation).map((key, j) => {
    const name = variableName(key, valuation, locale);
    const { ref, value } = inputs.live(SUBJECT[key]);
    const field = COMPARABLE_FIELDS[key];
    const subject = addLine(
      grid,
      t('workbook.ofSubject', { name }),
      subscripted('x', j + 1),
      formulaCell(ref, value, formatOfField(field)),
    );
    return {
      name,
      field,
      subject,
      value,
      column: list.column(field),
      figureOf: (row: Comparable) => row[key],
    };
  });
  const subject = variables.map((variable) => variable.subject);
  const price = list.column(MARKET_PRICE);
  const priceOf = list.evaluated(MARKET_PRICE);
  const figureOf = (row: Comparable) => (isLog ? Math.log(priceOf(row) as number) : priceOf(row));
  const name = t('workbook.explained');
  const explained = list.add({
    heading: name,
    formula: onlyIf(`ISNUMBER(${price.cell})`, ifLog('LN', price.cell)),
    found: figureOf,
    format: 'money',
    look: 'quiet',
  });
  const y = addCentred(grid, list, { name, column: explained, figureOf }, context);
  const xs = variables.map((variable) => addCentred(grid, list, variable, context));
  const deviations = xs.map((x) => x.deviations);

  const complete = addCheck(
    grid,
    t('workbook.ready'),
    [
      list.isFilled(explained),
      `COUNT(${price.range})>=${variables.length + 2}`,
      // An empty row inserted without its formulas has no deviations.
      `COUNT(${spanOf([y.deviations, ...deviations])})=ROWS(${price.range})*${variables.length + 1}`,
      `COUNT(${spanOf(subject)})=${variables.length}`,
      ...variables.flatMap(({ field, column }) => [
        list.isFilled(column),
        ...inRange(field, `MIN(${column.range})`, `MAX(${column.range})`),
      ]),
    ],
    regression !== null ||
      (results.regression.reason?.id === 'collinear' && variables.every(({ value }) => !isReason(value))),
  );
  const independent = addCheck(
    grid,
    t('workbook.independent'),
    [
      `${complete}=1`,
      ...variables.map(({ column }) => varies(column)),
      `IFERROR(${leastTolerance(deviations)},0)>=${constants.collinearBelow}`,
    ],
    regression !== null,
  );

  const isFitted = `${independent}=1`;
  const fit = `LINEST(${y.deviations},${spanOf(deviations)},TRUE,TRUE)`;
  const addCoefficient = (label: string, j: number, formula: string) =>
    addLine(
      grid,
      label,
      subscripted('b', j),
      formulaCell(onlyIf(isFitted, formula), statistics?.coefficients[j]),
    );
  // LINEST lists the last variable's slope first.
  const slopes = variables.map((variable, j) =>
    addCoefficient(
      `${t('regression.coefficient')}: ${variable.name}`,
      j + 1,
      `INDEX(${fit},1,${variables.length - j})`,
    ),
  );
  const products = (factors: string[], figures: string[]) =>
    factors.map((factor, j) => `${factor}*${figures[j]}`).join('+');
  const intercept = addCoefficient(
    t('regression.intercept'),
    0,
    `${y.meanCell}-(${products(
      slopes,
      xs.map((x) => x.meanCell),
    )})`,
  );
  const priceAt = (figures: string[], at = (cell: string) => cell) =>
    onlyIf(`${at(independent)}=1`, ifLog('EXP', `${at(intercept)}+${products(slopes.map(at), figures)}`));

  const residuals = regression && priceResiduals(regression);
  const fitted = list.add({
    heading: t('regression.fitted'),
    formula: priceAt(
      variables.map(({ column }) => column.cell),
      (cell) => grid.reference(cell),
    ),
    found: (_, i) => regression && regression.prices[i]! - residuals![i]!,
    format: 'money',
  });
  list.add({
    heading: t('regression.residual'),
    formula: onlyIf(`ISNUMBER(${fitted.cell})`, `${price.cell}-${fitted.cell}`),
    found: (_, i) => residuals?.[i],
    format: 'money',
  });

  addLine(
    grid,
    t('regression.r2'),
    '',
    formulaCell(onlyIf(allOf(isFitted, varies(explained)), `INDEX(${fit},3,1)`), statistics?.r2, 'factor'),
  );
  addTypicalErrors(grid, list, { independent, price, centred: xs }, context);
  const prediction = addLine(
    grid,
    t('step.prediction'),
    '',
    formulaCell(priceAt(subject), statistics?.prediction, 'money'),
  );
  const value = onlyIf(
    allOf(`ISNUMBER(${prediction})`, `${prediction}>=0`, belowLimit(prediction)),
    prediction,
  );
  return addLine(grid, t('step.value'), '', formulaCell(value, results.regression.value, 'money', 'amount'));
}
