import type { CostLine } from '../../core/fields/shared';
import { evaluate } from '../../core/formulas/evaluate';
import {
  partsOf,
  termsOf,
  type Expression,
  type Step,
  type Term,
  type Total,
} from '../../core/formulas/expression';
import { written } from '../../core/formulas/operators';
import { workingOf, type Working } from '../../core/formulas/working';
import { isReason } from '../../core/reasons';
import { inSymbols, stepName } from '../../locales/describeStep';
import { answerIn, stepsWhenBought } from './boughtUsed';
import { formatOfField, formatOfStep } from './fieldCells';
import { allOf, boundsOf, lookedUp, onlyIf, orDash } from './formulas';
import { formulaCell, textCell, type Grid, type GridCell, type Live } from './grid';
import { nameOfInput, type WorkbookContext } from './inputsSheet';
import type { ListSheet } from './listSheet';
import type { CellFormat } from './styles';

/** Adds a line to the Methods sheet, and gives the cell of its figure. */
export const addLine = (grid: Grid, label: string, symbols: string, figure: GridCell): string =>
  `C${grid.add(textCell(label, figure.look === 'amount' ? 'strong' : figure.look), textCell(symbols, 'quiet'), figure)}`;

export const addCheck = (grid: Grid, label: string, conditions: string[], isMet: boolean): string =>
  addLine(grid, label, '', formulaCell(`IF(${allOf(...conditions)},1,0)`, Number(isMet), 'figure', 'quiet'));

function totalOf(total: Total, list: ListSheet<CostLine>, { valuation, locale }: WorkbookContext): Live {
  const column = list.add({
    heading: `${locale.t('field.amount')} (${valuation.currency})`,
    formula: list.guarded(total.each),
    found: list.evaluated(total.each),
    format: 'money',
  });
  const sum = `SUM(${column.range})`;
  return { ref: onlyIf(allOf(list.isFilled(column), `${sum}>0`), sum), value: evaluate(total, valuation) };
}

/** A figure that a working is given, or null for a term that it works out or that needs no line. */
function given(
  term: Exclude<Term, number>,
  context: WorkbookContext,
  costLines?: ListSheet<CostLine>,
): (Live & { label: string; format?: CellFormat }) | null {
  const { locale, inputs } = context;
  const { t } = locale;
  switch (term.kind) {
    case 'total':
      return { label: t('costLines.title'), format: 'money', ...totalOf(term, costLines!, context) };
    case 'input':
      return {
        label: nameOfInput(term.field, locale),
        format: formatOfField(term.field),
        ...inputs.live(term),
      };
    case 'rate':
      return { label: t('field.rate'), ...inputs.live(term) };
    case 'lookup': {
      if (workingOf(term).steps.length > 0) return null;
      const step = t(`constants.${term.table}`);
      return {
        label: term.symbol?.endsWith('₀') ? t('evidence.whenBought', { step }) : step,
        ...inputs.live(term),
      };
    }
    default:
      return null;
  }
}

interface WorkingOptions {
  costLines?: ListSheet<CostLine>;
  /** The same working for an asset that was bought new. */
  boughtNew?: Working;
}

/**
 * Adds the figures that a working is given, and then its steps, which show a dash until all of those are there,
 * and from any step that is out of its bounds. Gives the last step's cell.
 */
export function addWorking(
  grid: Grid,
  working: Working,
  context: WorkbookContext,
  { costLines, boughtNew = working }: WorkingOptions = {},
): string {
  const { steps } = working;
  const { valuation, locale, inputs, constants } = context;
  const cells = new Map<Term, string>();
  const cellOf = (term: Term): string =>
    cells.get(term) ??
    (typeof term === 'object' && term.kind === 'lookup'
      ? lookedUp(formulaOf(term.key), constants[term.table], term.isBanded)
      : inputs.live(term).ref);
  const formulaOf = (expression: Expression) => written(expression, 'cell', cellOf);

  /** Gives the condition that each figure is there, and whether the app finds so. */
  function addGiven(to: readonly Step[], first = grid.next) {
    let isMet = true;
    for (const term of to.flatMap(({ formula }) => termsOf(formula))) {
      if (typeof term === 'number' || term.kind === 'constant' || cells.has(term)) continue;
      const figure = given(term, context, costLines);
      if (!figure) continue;
      isMet &&= !isReason(figure.value);
      cells.set(
        term,
        addLine(grid, figure.label, term.symbol ?? '', formulaCell(figure.ref, figure.value, figure.format)),
      );
    }
    return { condition: `COUNT(C${first}:C${grid.next - 1})=${grid.next - first}`, isMet };
  }

  const whenBought = stepsWhenBought(working);
  const answer = answerIn(valuation);

  /** Whether it was bought used, and the figures that are needed only if so. */
  function addPurchase() {
    const used = formulaCell(inputs.addBoughtUsed(), answer);
    const isNew = `${addLine(grid, locale.t('field.boughtUsed'), locale.t('workbook.yesOrNo'), used)}=0`;
    const { condition, isMet } = addGiven(whenBought, grid.next - 1);
    return { isNew, condition: `OR(${isNew},${condition})`, isMet: answer === 0 || (answer === 1 && isMet) };
  }

  const always = addGiven(steps.filter((step) => !whenBought.includes(step)));
  const purchase = whenBought.length > 0 ? addPurchase() : null;
  const needs = purchase ? [always, purchase] : [always];
  let hasFigure = needs.every(({ isMet }) => isMet);
  const conditions = needs.map(({ condition }) => condition);
  const isReady = `${addCheck(grid, locale.t('workbook.ready'), conditions, hasFigure)}=1`;
  let mayGoOn = isReady;

  /** An asset that was bought new had all of its value then, and takes no step to find that. */
  function ifBoughtNew(step: Step) {
    if (whenBought.includes(step)) return step === whenBought.at(-1) ? 1 : '';
    return evaluate(boughtNew.steps.find(({ symbol }) => symbol === step.symbol) ?? step, valuation);
  }

  const mayOverflow = partsOf(
    'step',
    steps.filter(({ isLimited }) => isLimited),
  );
  for (const step of steps) {
    const formula = formulaOf(step.formula);
    const bounds = boundsOf(step, formula, formulaOf);
    const bounded = bounds.length > 0 ? onlyIf(allOf(...bounds), formula) : formula;
    const guarded = onlyIf(mayGoOn, mayOverflow.includes(step) ? orDash(bounded) : bounded);
    const found = answer === 0 ? ifBoughtNew(step) : evaluate(step, valuation);
    hasFigure &&= !isReason(found);
    const cell = addLine(
      grid,
      stepName(step, locale),
      [inSymbols(step, locale), locale.word(`workbook.remarkOn.${step.name}`)].filter(Boolean).join('\n'),
      formulaCell(
        whenBought.includes(step)
          ? `IF(${allOf(isReady, purchase!.isNew)},${ifBoughtNew(step) || '""'},${guarded})`
          : guarded,
        hasFigure && found,
        formatOfStep(step),
        step.name === 'value' ? 'amount' : 'plain',
      ),
    );
    cells.set(step, cell);
    if (bounds.length > 0) mayGoOn = `ISNUMBER(${cell})`;
  }
  return cells.get(steps.at(-1)!)!;
}
