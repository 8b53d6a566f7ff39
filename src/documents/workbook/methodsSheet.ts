import { appraise } from '../../core/appraise';
import type { MethodId } from '../../core/choices';
import { COEFFICIENTS } from '../../core/coefficients';
import { curveOfMethod } from '../../core/methods/depreciate';
import type { CurveId } from '../../core/methods/curves/curve';
import type { Formula, WorkedStep } from '../../core/steps';
import type { Valuation } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { inSymbols } from '../../locales/describeStep';
import { methodName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { allOf, belowLimit, inRange, lookUp, onlyIf } from './formulas';
import { formulaCell, Grid, inputCell, spanningCell, textCell, type Live } from './grid';
import type { WorkbookContext } from './inputsSheet';
import { openRow, wholeRows, withSpareRows } from './openRows';
import type { CellFormat } from './styles';

const SPARE_COST_LINES = 10;
const OPERATORS: Record<string, string> = { '×': '*', '÷': '/', '−': '-', '²': '^2', ';': ',', ' ': '' };
const FORMAT_OF_SYMBOL: Record<string, CellFormat> = { V: 'money', H: 'money', s: 'percent', i: 'percent' };

/** The app's own formula, in a spreadsheet's notation. */
function inCells({ text, terms }: Formula, cellOf: (term: Formula['terms'][number]) => string): string {
  const parts = text.map((part) => part.toUpperCase().replace(/[×÷−²; ]/g, (sign) => OPERATORS[sign]!));
  return terms.reduce((line, term, i) => line + cellOf(term) + parts[i + 1], parts[0]!);
}

/**
 * The valuation with every input filled in. Its steps give each method's formulas, so that a method
 * that is incomplete in the app comes alive in the workbook once its inputs are entered there.
 */
function filledIn(valuation: Valuation): Valuation {
  const { asset, params } = valuation;
  return {
    ...valuation,
    replacementValue: 1,
    salvagePercent: 0,
    effectiveAgeYears: 0,
    asset: { ...asset, usefulLifeYears: 1, condition: 1 },
    comparables: [],
    costLines: [{ id: '', label: '', amount: 1 }],
    params: {
      ...params,
      mars: { ...params.mars, interestPercent: 1 },
      helio: { ...params.helio, maintenance: 0, workload: 0 },
      indexation: { ...params.indexation, historicalCost: 1, acquisitionIndex: 1, currentIndex: 1 },
    },
  };
}

/** Where each symbol that a method is given comes from. */
function given(
  symbol: string,
  curve: CurveId,
  { inputs, constants, locale: { t } }: WorkbookContext,
): [string, Live] {
  const lookedUp = (
    key: Live,
    id: 'mexScore' | 'helioShare' | 'heideckeShare' | 'conditionFactor',
  ): [string, Live] => {
    const table: Record<number, number> = COEFFICIENTS[id];
    return [
      t(`constants.${id}`),
      { ref: lookUp(key.ref, constants[id]), value: key.value && table[key.value]! },
    ];
  };
  const sources: Record<string, () => [string, Live]> = {
    V: () => [t('field.replacementValue'), inputs.replacementValue()],
    e: () => [t('workbook.depreciationAge'), inputs.age()],
    T: () => [t('field.usefulLifeYears'), inputs.usefulLifeYears()],
    s: () => [t('field.salvagePercent'), inputs.salvagePercent()],
    i: () => [t('field.interestPercent'), inputs.interestPercent()],
    c: () => lookedUp(inputs.condition(), 'mexScore'),
    k: () =>
      curve === 'helio'
        ? lookedUp(inputs.condition(), 'helioShare')
        : lookedUp(inputs.heideckeState(), 'heideckeShare'),
    Fc: () => lookedUp(inputs.condition(), 'conditionFactor'),
    Fo: () => [t('field.obsolescence'), inputs.obsolescence()],
    μ: () => [t('field.maintenance'), inputs.maintenance()],
    τ: () => [t('field.workload'), inputs.workload()],
    H: () => [t('field.historicalCost'), inputs.historicalCost()],
    'I₀': () => [t('field.acquisitionIndex'), inputs.acquisitionIndex()],
    'I₁': () => [t('field.currentIndex'), inputs.currentIndex()],
  };
  return sources[symbol]!();
}

/** The two factors whose plain formula would divide by zero or overflow at an extreme. */
function guarded(factor: string, curve: CurveId, cells: Map<string, string>): string {
  if (curve === 'marstonAgg') return `IF(${cells.get('i')}=0,${cells.get('x')},${factor})`;
  return curve === 'caires' ? `IFERROR(${factor},1)` : factor;
}

/** Adds the cost lines. Gives their sum, and the conditions for using it. */
function addCostLines(grid: Grid, { valuation, locale }: WorkbookContext) {
  const first = grid.next;
  withSpareRows(valuation.costLines, SPARE_COST_LINES).forEach((line, i) => {
    const [label, amount] = openRow(line?.label, i, [inputCell(line?.amount ?? null, 'money')]);
    grid.add(label!, textCell('C', 'quiet'), amount!);
  });
  const last = grid.add(spanningCell(locale.t('workbook.rowsLegend'), 'quiet')) - 1;
  const amounts = `C${first}:C${last}`;
  const total = `SUM(${amounts})`;
  return {
    total,
    needs: [
      ...wholeRows(['C'], first, last, 1),
      ...inRange('amount', `MIN(${amounts})`, total),
      `${total}>0`,
    ],
  };
}

/** Adds the figures that a method is given. Gives their cells by symbol, and the conditions for using them. */
function addGivens(grid: Grid, steps: WorkedStep[], curve: CurveId, context: WorkbookContext) {
  const derived = steps.map(({ result }) => result.symbol);
  const symbols = steps.flatMap(({ formula }) => formula.terms.flatMap(({ symbol }) => symbol ?? []));
  const cells = new Map<string, string>();
  const conditions: string[] = [];
  if (symbols.includes('C')) {
    const { total, needs } = addCostLines(grid, context);
    cells.set('C', total);
    conditions.push(...needs);
  }

  const first = grid.next;
  for (const symbol of symbols) {
    if (cells.has(symbol) || derived.includes(symbol)) continue;
    const [label, { ref, value }] = given(symbol, curve, context);
    const figure = formulaCell(ref, value, FORMAT_OF_SYMBOL[symbol]);
    cells.set(symbol, `C${grid.add(textCell(label), textCell(symbol, 'quiet'), figure)}`);
  }
  if (cells.has('H')) {
    conditions.push(
      belowLimit(`IFERROR(${inCells(steps[0]!.formula, ({ symbol }) => cells.get(symbol!)!)},0)`),
    );
  }
  return { cells, isReady: allOf(`COUNT(C${first}:C${grid.next - 1})=${grid.next - first}`, ...conditions) };
}

/** Each depreciating method, step by step. Gives the cell that holds each one's value. */
export function methodsSheet(methods: MethodId[], context: WorkbookContext) {
  const { valuation, locale, constants } = context;
  const { t } = locale;
  const { results } = appraise(valuation);
  const patterns = appraise(filledIn(valuation)).results;
  const grid = new Grid(t('methods.title'), [36, 56, 24]);
  const valueCells = new Map<MethodId, string>();
  grid.add(spanningCell(t('methods.steps'), 'title'));

  for (const method of methods) {
    const curve = curveOfMethod(method, valuation.params);
    const name = methodName(method, valuation.params, locale);
    const { steps, reason } = patterns[method];
    grid.add();
    grid.add(spanningCell([...new Set([name, curve ? t(`method.${curve}`) : name])].join(' · '), 'header'));

    if (reason) {
      grid.add(textCell(describeReason(reason, locale)), textCell(''), {
        value: DASH,
        format: 'figure',
        look: 'plain',
      });
    } else {
      const { cells, isReady } = addGivens(grid, steps, curve!, context);
      const found = results[method].steps;
      const ready = grid.add(
        textCell(t('workbook.ready'), 'quiet'),
        textCell(''),
        formulaCell(`IF(${isReady},1,0)`, found ? 1 : 0, 'figure', 'quiet'),
      );
      steps.forEach((step, i) => {
        const plain = inCells(step.formula, (term) =>
          term.constant ? constants[term.constant] : cells.get(term.symbol!)!,
        );
        const formula = onlyIf(`C${ready}=1`, step.name === 'factor' ? guarded(plain, curve!, cells) : plain);
        const isValue = i === steps.length - 1;
        const row = grid.add(
          textCell(t(`step.${step.name}`), isValue ? 'strong' : 'plain'),
          textCell(inSymbols(step, locale), 'quiet'),
          formulaCell(
            formula,
            found?.[i]?.result.value,
            step.result.style === 'money' ? 'money' : 'factor',
            isValue ? 'amount' : 'plain',
          ),
        );
        if (step.result.symbol) cells.set(step.result.symbol, `C${row}`);
      });
    }
    valueCells.set(method, grid.reference(`C${grid.next - 1}`));
  }
  return { grid, valueCells };
}
