import { VALUATION_YEAR } from '../../../core/age';
import { evaluator } from '../../../core/formulas/evaluate';
import type { Expression, Input, Step } from '../../../core/formulas/expression';
import { written } from '../../../core/formulas/operators';
import { formatOfField } from '../fieldCells';
import { allOf, boundsOf, lookedUp, NO_FIGURE, onlyIf, orDash, within } from '../formulas';
import { nameOfInput } from '../inputsSheet';
import { ownKey, type AssetColumn, type AssetsContext } from './assetRow';

/**
 * One of the core's expressions, about an asset's row. A step without a column is written out in its place.
 * `needs` gathers the cells that must hold a figure.
 */
function inRow(expression: Expression, context: AssetsContext, needs: Set<string>): string {
  const { assets, constants, inputs } = context;
  function needed(cell: string) {
    needs.add(cell);
    return cell;
  }
  return written(expression, 'cell', (term) => {
    if (typeof term === 'number') return String(term);
    switch (term.kind) {
      case 'constant':
        return constants[term.id];
      case 'lookup':
        return lookedUp(inRow(term.key, context, needs), constants[term.table], term.isBanded);
      case 'input':
        return needed(term === VALUATION_YEAR ? inputs.year : assets.cell(term.field.key));
      case 'step':
        return term.symbol && assets.has(term.symbol) ? needed(assets.cell(term.symbol)) : term.formula;
      default:
        return needed(assets.cell(term.kind));
    }
  });
}

/** An expression's figure, or a dash where it lacks one that it needs or passes the bounds of the step given. */
export function guardedInRow(expression: Expression, context: AssetsContext, step?: Step): string {
  const needs = new Set<string>();
  const formula = inRow(expression, context, needs);
  const bounds = step ? boundsOf(step, formula, (bound) => inRow(bound, context, needs)) : [];
  const bounded = bounds.length > 0 ? orDash(onlyIf(allOf(...bounds), formula)) : formula;
  return needs.size > 0 ? onlyIf(`COUNT(${[...needs]})=${needs.size}`, bounded) : bounded;
}

/** The asset's own cell, or else its class's, or else what a blank follows. `checked` goes around either cell. */
export function inherited(
  key: string,
  checked: (cell: string) => string,
  followed: string,
  { assets, classes }: AssetsContext,
): string {
  const own = assets.cell(ownKey(key));
  const ofClass = classes.has(key) && classes.at(key, assets.cell('classRow'));
  const whenBlank = ofClass ? `IF(IFERROR(${ofClass}="",TRUE),${followed},${checked(ofClass)})` : followed;
  return `IF(ISBLANK(${own}),${whenBlank},${checked(own)})`;
}

/** What the app finds for an expression, with all that the asset inherits. */
export function foundFor(expression: Expression): AssetColumn['value'] {
  const valueFor = evaluator([expression]);
  return ({ resolved }) => valueFor(resolved);
}

export const withSymbol = (name: string, symbol?: string): string => (symbol ? `${name} (${symbol})` : name);

/** The figure that formulas use for an input. `follow` gives what a blank follows, where the input does not say. */
export function usedColumn(
  part: Input,
  context: AssetsContext,
  follow?: (checked: (cell: string) => string) => string,
): AssetColumn {
  const { field, symbol, otherwise, atMost } = part;
  const { locale } = context;
  const checked = (cell: string) =>
    within(field, cell, ...(atMost === undefined ? [] : [`${cell}<=${inRow(atMost, context, new Set())}`]));
  const followed = () =>
    follow?.(checked) ?? (otherwise === undefined ? NO_FIGURE : guardedInRow(otherwise, context));
  return {
    key: field.key,
    heading: withSymbol(nameOfInput(field, locale), symbol ?? locale.t('projectWorkbook.used')),
    format: formatOfField(field),
    formula: () => inherited(field.key, checked, followed(), context),
    value: foundFor(part),
  };
}
