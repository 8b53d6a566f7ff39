import type { CostLine } from '../../core/fields/shared';
import { evaluate } from '../../core/formulas/evaluate';
import { partsOf, termsOf, type Expression, type Term, type Total } from '../../core/formulas/expression';
import { written } from '../../core/formulas/operators';
import { workingOf, type Working } from '../../core/formulas/working';
import { isReason } from '../../core/reasons';
import { inSymbols, stepName } from '../../locales/describeStep';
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
    case 'lookup':
      return workingOf(term).steps.length > 0
        ? null
        : { label: t(`constants.${term.table}`), ...inputs.live(term) };
    default:
      return null;
  }
}

/**
 * Adds the figures that a working is given, and then its steps, which show a dash until all of those are there,
 * and from any step that is out of its bounds. Gives the last step's cell.
 */
export function addWorking(
  grid: Grid,
  { steps }: Working,
  context: WorkbookContext,
  costLines?: ListSheet<CostLine>,
): string {
  const { valuation, locale, inputs, constants } = context;
  const cells = new Map<Term, string>();
  const cellOf = (term: Term): string =>
    cells.get(term) ??
    (typeof term === 'object' && term.kind === 'lookup'
      ? lookedUp(formulaOf(term.key), constants[term.table], term.isBanded)
      : inputs.live(term).ref);
  const formulaOf = (expression: Expression) => written(expression, 'cell', cellOf);

  const first = grid.next;
  let hasFigure = true;
  for (const term of new Set(steps.flatMap(({ formula }) => termsOf(formula)))) {
    if (typeof term === 'number' || term.kind === 'constant') continue;
    const figure = given(term, context, costLines);
    if (!figure) continue;
    hasFigure &&= !isReason(figure.value);
    cells.set(
      term,
      addLine(grid, figure.label, term.symbol ?? '', formulaCell(figure.ref, figure.value, figure.format)),
    );
  }
  const isComplete = `COUNT(C${first}:C${grid.next - 1})=${grid.next - first}`;
  let mayGoOn = `${addCheck(grid, locale.t('workbook.ready'), [isComplete], hasFigure)}=1`;

  const mayOverflow = partsOf(
    'step',
    steps.filter(({ isLimited }) => isLimited),
  );
  for (const step of steps) {
    const formula = formulaOf(step.formula);
    const bounds = boundsOf(step, formula, formulaOf);
    const bounded = bounds.length > 0 ? onlyIf(allOf(...bounds), formula) : formula;
    const found = evaluate(step, valuation);
    hasFigure &&= !isReason(found);
    const cell = addLine(
      grid,
      stepName(step, locale),
      [inSymbols(step, locale), locale.word(`workbook.remarkOn.${step.name}`)].filter(Boolean).join('\n'),
      formulaCell(
        onlyIf(mayGoOn, mayOverflow.includes(step) ? orDash(bounded) : bounded),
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
