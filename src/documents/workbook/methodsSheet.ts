import { SHARED_FIELDS } from '../../core/fields/shared';
import { input, partsOf } from '../../core/formulas/expression';
import { METHODS, type MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { fullMethodName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { withBoughtUsed } from './boughtUsed';
import { addComparison } from './comparisonWorking';
import { Grid, spanningCell } from './grid';
import type { WorkbookContext } from './inputsSheet';
import { comparablesList, costLinesList } from './lists';
import { addRegression } from './regressionWorking';
import { addLine, addWorking } from './workings';

/** The workings that are more than a list of steps. */
const OWN_WORKINGS: Partial<Record<MethodId, typeof addComparison>> = {
  regression: addRegression,
  comparison: addComparison,
};

/** Steps that the valuation does not call for are there too, so that filling in their inputs counts. */
function wayOf(method: MethodId, valuation: Valuation, isBoughtUsed = true) {
  const { rows, depreciationIn } = METHODS[method];
  const isConvertible = rows || valuation.exchangeRates.length > 0;
  return depreciationIn?.(withBoughtUsed(valuation, isBoughtUsed), {
    isObsolete: true,
    ...(isConvertible && { isConverted: true }),
  });
}

/** The input most often changed heads its sheet, with its currency. */
function askForNewValue({ valuation, appraisal, inputs }: WorkbookContext) {
  const method = appraisal.selected.find((id) => METHODS[id].group === 'depreciation');
  if (!method) return;
  inputs.live(input(SHARED_FIELDS.replacementValue));
  partsOf('rate', wayOf(method, valuation)!.working.parts).forEach(inputs.live);
}

/** Each ticked method step by step, and then the lists that they draw on. Gives the cell that holds each one's value. */
export function methodsSheets(context: WorkbookContext) {
  const { valuation, appraisal, locale } = context;
  const { t } = locale;
  const { selected, results } = appraisal;
  askForNewValue(context);
  const drawnOn = selected.map((method) => METHODS[method].rows);
  const comparables = drawnOn.includes(SHARED_FIELDS.comparables) ? comparablesList(context) : undefined;
  const costLines = drawnOn.includes(SHARED_FIELDS.costLines) ? costLinesList(context) : undefined;
  const grid = new Grid(t('methods.title'), [40, 56, 24]);
  grid.add(spanningCell(t('methods.steps'), 'title'));

  function addMethod(method: MethodId): string {
    const way = wayOf(method, valuation);
    const names = [fullMethodName(method, valuation.params, locale), way && t(`method.${way.curve}`)];
    grid.add();
    grid.add(spanningCell([...new Set(names)].filter(Boolean).join(' · '), 'header'));
    const addOwn = OWN_WORKINGS[method];
    if (addOwn) return addOwn(grid, comparables!, context);
    if (way)
      return addWorking(grid, way.working, context, {
        costLines,
        boughtNew: wayOf(method, valuation, false)!.working,
      });
    return addLine(grid, t('step.value'), describeReason(results[method].reason!, locale), {
      value: DASH,
      format: 'figure',
      look: 'amount',
    });
  }
  const valueCells = new Map(selected.map((method) => [method, grid.reference(addMethod(method))]));

  const lists = [comparables, costLines].flatMap((list) => list?.finish() ?? []);
  return { grids: selected.length > 0 ? [grid, ...lists] : [], valueCells };
}
