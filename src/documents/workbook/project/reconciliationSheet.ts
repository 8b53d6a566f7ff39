import { coverageOf, reconciliationOf, type ReconciliationStep } from '../../../core/projects/reconciliation';
import { VALUATION_FIELDS } from '../../../core/valuation';
import { enteredCell } from '../fieldCells';
import { NO_FIGURE, onlyIf, quoted } from '../formulas';
import { columnLetter, formulaCell, Grid, headerCells, spanningCell, textCell } from '../grid';
import { inCents } from '../rounding';
import type { AssetsContext } from './assetRow';
import type { Table } from './table';

const COUNTS = ['lines', 'units', 'withoutCost'] as const;
const UNITS_LETTER = columnLetter(1 + COUNTS.indexOf('units'));

/** The criteria that pick a step's rows of the Assets sheet. */
function rowsOfStep({ id }: ReconciliationStep, { assets, locale: { t } }: AssetsContext): string {
  const where = (key: string, criterion: string | number) => `${assets.range(key)},${criterion}`;
  if (id === 'valued') return where('value', '">=0"');
  if (id === 'unvalued') return where('value', NO_FIGURE);
  if (id === 'extra') return `${where('counted', 1)},${where('inRegister', '"<>1"')}`;
  if (id === 'register' || id === 'split') return where('inRegister', 1);
  return `${where('inRegister', 1)},${where('sighting', quoted(t(`sighting.${id}`)))}`;
}

function countCells(step: ReconciliationStep, context: AssetsContext) {
  const { assets } = context;
  const rows = rowsOfStep(step, context);
  const isSplit = step.id === 'split';
  const lines =
    isSplit || step.id === 'register' ? `${rows},${assets.range('isPart')},${Number(isSplit)}` : rows;
  const units = `ROUND(SUMIFS(${assets.range('units')},${rows}),6)`;
  return [
    formulaCell(`COUNTIFS(${lines})`, step.lines, 'grouped'),
    isSplit ? textCell('') : formulaCell(units, step.units),
    formulaCell(`COUNTIFS(${lines},${assets.range('lineCost')},${NO_FIGURE})`, step.withoutCost, 'grouped'),
  ];
}

function addCoverage(grid: Grid, { project, locale: { t }, assets }: AssetsContext) {
  const { seen, value, share, days, undated } = coverageOf(project);
  const [values, dates] = [assets.range('inspectedValue'), assets.range('inspectedOn')];
  const total = `SUM(${assets.range('value')})`;
  const dayCell = (extreme: string, day: string | undefined) =>
    formulaCell(
      onlyIf(`COUNT(${dates})>0`, `${extreme}(${dates})`),
      day && enteredCell(VALUATION_FIELDS.inspectionDate, day).value,
      'date',
    );
  grid.add();
  grid.add(...headerCells([t('field.inspection'), '']));
  for (const [label, cell] of [
    ['inspectedValue', formulaCell(`ROUND(SUM(${values}),2)`, value, 'money')],
    ['share', formulaCell(onlyIf(`${total}>0`, `SUM(${values})/${total}`), share, 'percent', 'amount')],
    ['inspectedLines', formulaCell(`COUNT(${values})`, seen, 'grouped')],
    ['first', dayCell('MIN', days[0])],
    ['last', dayCell('MAX', days.at(-1))],
    ['undated', formulaCell(`COUNTIF(${dates},${NO_FIGURE})`, undated, 'grouped')],
  ] as const)
    grid.add(textCell(t(`reconciliation.sheet.${label}`, { currency: project.currency })), cell);
}

/** From the register's count and cost to what was valued, and how much of that was inspected. */
export function reconciliationSheet(lists: Table, context: AssetsContext): Grid {
  const { project, locale, assets, constants } = context;
  const { t } = locale;
  const { steps, currencies: withCosts } = reconciliationOf(project);
  const currencies = [...new Set([project.currency, ...withCosts])];
  const labelOf = ({ id }: ReconciliationStep) => t(`reconciliation.step.${id}`);
  const costsIn = (currency: string) => `${assets.range('costCurrency')},${quoted(currency)}`;
  const lineCosts = assets.range('lineCost');

  const grid = new Grid(t('reconciliation.title'), [48, ...[...COUNTS, ...currencies].map(() => 22)]);
  grid.add(spanningCell(t('reconciliation.heading'), 'title'));
  const notes = (['sheet.legend', 'asRecorded', 'currencies'] as const).map((key) =>
    t(`reconciliation.${key}`),
  );
  grid.add(spanningCell(notes.join(' '), 'quiet'));
  grid.add();
  grid.add(
    ...headerCells([
      t('projectWorkbook.assets'),
      ...COUNTS.map((key) => t(`reconciliation.column.${key}`)),
      ...currencies.map((currency) => t('reconciliation.cost', { currency })),
    ]),
  );
  // The costs take their formulas from the balances below. A split moves neither units nor cost.
  const moves = steps.flatMap((step) => {
    const isSplit = step.id === 'split';
    const costs = isSplit
      ? []
      : currencies.map((code) => formulaCell('', step.costs.get(code) ?? 0, 'money'));
    const cells = [textCell(labelOf(step)), ...countCells(step, context), ...costs];
    if (step.id === 'valued') for (const cell of cells) cell.look = 'section';
    const row = grid.add(...cells);
    return isSplit ? [] : { step, costs, row, operator: step.sign > 0 ? '+' : '-' };
  });
  addCoverage(grid, context);

  grid.add();
  const top = grid.add(...headerCells([t('reconciliation.sheet.balance'), ...currencies]));
  for (const { step, costs, operator } of moves) {
    const above = grid.next - 1;
    const balances = currencies.map((currency, j) => {
      const [opening, closing] = [columnLetter(j + 1) + above, columnLetter(j + 1) + grid.next];
      const ends = [...(above > top ? [opening] : []), ...(step.sign ? [closing] : [])];
      costs[j]!.formula = `ROUND(ABS(${ends.map((end) => inCents(end, constants)).join('-')}),2)`;
      const moved = `SUMIFS(${lineCosts},${costsIn(currency)},${rowsOfStep(step, context)})`;
      const balance = above > top ? opening + operator + moved : moved;
      return formulaCell(balance, step.balances.get(currency) ?? 0, 'money', 'quiet');
    });
    if (step.sign) grid.add(textCell(labelOf(step), 'quiet'), ...balances);
  }

  grid.add();
  grid.add(...headerCells([t('reconciliation.sheet.checks'), '']));
  const inColumns = currencies.map((currency) => `COUNTIFS(${costsIn(currency)},${lineCosts},">0")`);
  for (const [label, formula] of [
    ['difference', `ROUND(0${moves.map(({ operator, row }) => operator + UNITS_LETTER + row).join('')},4)`],
    ['otherCurrency', [`COUNT(${lineCosts})`, ...inColumns].join('-')],
    ['unlisted', `COUNT(${assets.range('listKey', 'extraKey')})-COUNT(${lists.range('key')})`],
  ] as const)
    grid.add(
      textCell(t(`reconciliation.sheet.${label}`), 'quiet'),
      formulaCell(formula, 0, 'figure', 'quiet'),
    );
  return grid;
}
