import type { FigureRule } from '../../core/fields/field';
import { valueIn } from '../../core/fields/valueIn';
import {
  termsOf,
  type Input,
  type Lookup,
  type Step,
  type Term,
  type Total,
} from '../../core/formulas/expression';
import { written } from '../../core/formulas/operators';
import type { WorkedStep, Working } from '../../core/formulas/working';
import { METHODS, type MethodId } from '../../core/methods';
import { labelOf } from '../../locales/describeField';
import { inSymbols, stepName } from '../../locales/describeStep';
import { methodName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { allOf, belowLimit, inRange, onlyIf } from './formulas';
import { formulaCell, Grid, spanningCell, textCell } from './grid';
import { enteredCell, formatOfField, type WorkbookContext } from './inputsSheet';
import { openRow, wholeRows, withSpareRows } from './openRows';

const SPARE_ROWS = 10;

/** Adds a list's rows. Gives their sum, and the conditions for using it. */
function addList(grid: Grid, { rows, each }: Total, { valuation, locale }: WorkbookContext) {
  const { field } = each as Input;
  const first = grid.next;
  withSpareRows(valueIn(valuation, rows) as { label: string }[], SPARE_ROWS).forEach((row, i) => {
    const [label, amount] = openRow(row?.label, i, [
      enteredCell(field, row ? valueIn(valuation, field, row) : null),
    ]);
    grid.add(label!, textCell(field.symbol!, 'quiet'), amount!);
  });
  const last = grid.add(spanningCell(locale.t('workbook.rowsLegend'), 'quiet')) - 1;
  const amounts = `C${first}:C${last}`;
  const total = `SUM(${amounts})`;
  return {
    total,
    needs: [
      ...wholeRows(['C'], first, last, 1),
      ...inRange(field as FigureRule, `MIN(${amounts})`, total),
      `${total}>0`,
    ],
  };
}

/** Adds the figures that a working is given, and then its steps, which show a dash until all of those are there. */
function addWorking(grid: Grid, { steps }: Working, found: WorkedStep[] | null, context: WorkbookContext) {
  const { locale, inputs } = context;
  const { t, word } = locale;
  const cells = new Map<Term, string>();
  const formulaOf = ({ formula }: Step) =>
    written(formula, 'cell', (term) => cells.get(term) ?? inputs.live(term).ref);
  const conditions: string[] = [];
  let first = grid.next;

  for (const term of new Set(steps.flatMap(({ formula }) => termsOf(formula)))) {
    if (typeof term === 'number') continue;
    if (term.kind === 'total') {
      const { total, needs } = addList(grid, term, context);
      cells.set(term, total);
      conditions.push(...needs);
      first = grid.next;
    } else if (term.kind === 'input' || term.kind === 'lookup') {
      const field = term.kind === 'input' ? term.field : undefined;
      const label = field
        ? word(`workbook.nameOf.${field.name}`) || labelOf(field, locale)
        : t(`constants.${(term as Lookup).table}`);
      const { ref, value } = inputs.live(term);
      cells.set(
        term,
        `C${grid.add(textCell(label), textCell(term.symbol ?? '', 'quiet'), formulaCell(ref, value, field && formatOfField(field)))}`,
      );
    }
  }

  const limits = steps
    .filter(({ isLimited }) => isLimited)
    .map((step) => belowLimit(`IFERROR(${formulaOf(step)},0)`));
  const isReady = allOf(`COUNT(C${first}:C${grid.next - 1})=${grid.next - first}`, ...conditions, ...limits);
  const ready = grid.add(
    textCell(t('workbook.ready'), 'quiet'),
    textCell(''),
    formulaCell(`IF(${isReady},1,0)`, found ? 1 : 0, 'figure', 'quiet'),
  );
  steps.forEach((step, i) => {
    const isValue = i === steps.length - 1;
    const row = grid.add(
      textCell(stepName(step, locale), isValue ? 'strong' : 'plain'),
      textCell(inSymbols(step, locale), 'quiet'),
      formulaCell(
        onlyIf(`C${ready}=1`, formulaOf(step)),
        found?.[i]!.value,
        step.style === 'money' ? 'money' : 'factor',
        isValue ? 'amount' : 'plain',
      ),
    );
    cells.set(step, `C${row}`);
  });
}

/** Each depreciating method, step by step. Gives the cell that holds each one's value. */
export function methodsSheet(methods: MethodId[], context: WorkbookContext) {
  const { valuation, appraisal, locale } = context;
  const { t } = locale;
  const grid = new Grid(t('methods.title'), [36, 56, 24]);
  const valueCells = new Map<MethodId, string>();
  grid.add(spanningCell(t('methods.steps'), 'title'));

  for (const method of methods) {
    const way = METHODS[method].depreciationIn!(valuation);
    const name = methodName(method, valuation.params, locale);
    grid.add();
    grid.add(spanningCell([...new Set([name, way ? t(`method.${way.curve}`) : name])].join(' · '), 'header'));
    if (way) addWorking(grid, way.working, appraisal.results[method].steps, context);
    else
      grid.add(textCell(t('reason.missing', { field: t('needed.depreciation') })), textCell(''), {
        ...textCell(DASH),
        format: 'figure',
      });
    valueCells.set(method, grid.reference(`C${grid.next - 1}`));
  }
  return { grid, valueCells };
}
