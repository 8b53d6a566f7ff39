import type { Step } from '../../../core/formulas/expression';
import type { LineSource } from '../../../core/projects/assetLine';
import { ADOPTION_FIELDS } from '../../../core/valuation';
import { stepName } from '../../../locales/describeStep';
import { DASH } from '../../../locales/printNumber';
import { formatOfStep } from '../fieldCells';
import { allOf, firstOf, inRange, NO_FIGURE, onlyIf, within } from '../formulas';
import {
  CLASS_SOURCES,
  isBoughtUsed,
  isBy,
  isFrom,
  onlyWhere,
  ownKey,
  type AssetColumn,
  type AssetsContext,
  type RowTest,
} from './assetRow';
import { blankLineBy, workingFrom } from './curves';
import { foundFor, guardedInRow, withSymbol } from './rowFormulas';

type Case = [test: RowTest, step: Step];

/** The steps from the figures used to the value of one unit, each as the core declares it. */
export function stepColumns(context: AssetsContext): AssetColumn[] {
  const { project, locale, curves, assets, costLines } = context;
  const { t } = locale;
  const { cell } = assets;
  const formulaOf = (step: Step) => guardedInRow(step.formula, context, step);
  const stepOf = (symbol: string | undefined, source: LineSource, isUsed = false, curve = curves[0]!) =>
    workingFrom(source, blankLineBy(curve, project), isUsed).steps.find((step) => step.symbol === symbol)!;

  const wasUsed = isBoughtUsed(context);

  /** A step's figure by the row's own working. */
  function foundIn(symbol: string | undefined): AssetColumn['value'] {
    const ways: Record<string, AssetColumn['value']> = {};
    return (row, beside) => {
      const way = [row.source!, wasUsed.holds(row, beside), row.curve!] as const;
      return (ways[way.join()] ??= foundFor(stepOf(symbol, ...way)))(row, beside);
    };
  }

  const plain = (step: Step): AssetColumn => ({
    key: step.symbol!,
    heading: withSymbol(stepName(step, locale), step.symbol),
    format: formatOfStep(step),
    formula: () => formulaOf(step),
    value: foundIn(step.symbol),
  });

  /** A step that is worked out in one of several ways. Those that come to the same formula share it. */
  function byCase(cases: Case[]): AssetColumn {
    return {
      ...plain(cases[0]![1]),
      formula() {
        const usual = formulaOf(cases.at(-1)![1]);
        const others = cases.filter(([, step]) => formulaOf(step) !== usual);
        return firstOf(
          others.map(([test, step]) => [test.formula(), formulaOf(step)]),
          usual,
        );
      },
    };
  }

  const byCurve = (symbol: string) =>
    byCase(curves.map((curve) => [isBy(curve, context), stepOf(symbol, 'indexedCost', true, curve)]));

  const isByClass = isFrom(CLASS_SOURCES, context);
  const choices = ['depreciation', 'boughtUsed'];
  const hasWorking: RowTest = {
    formula: () => allOf(isByClass.formula(), ...choices.map((key) => `${cell(key)}<>${NO_FIGURE}`)),
    holds: (row, beside) => isByClass.holds(row, beside) && choices.every((key) => beside(key) !== DASH),
  };
  const sources = CLASS_SOURCES.filter((source) => source !== 'costLines' || costLines);
  const value = plain(stepOf(undefined, 'newValue'));

  const steps = [
    onlyWhere(isFrom(['indexedCost'], context), plain(stepOf('J', 'indexedCost'))),
    onlyWhere(wasUsed, plain(stepOf('e₀', 'indexedCost', true))),
    onlyWhere(wasUsed, byCurve('g₀')),
    byCase([
      [wasUsed, stepOf('V', 'indexedCost', true)],
      ...sources.map((source): Case => [isFrom([source], context), stepOf('V', source)]),
    ]),
    plain(stepOf('x', 'newValue')),
    byCurve('f'),
    byCurve('W'),
  ];
  return [
    ...steps.map((column) => onlyWhere(hasWorking, column)),
    {
      key: 'unitValue',
      heading: t('projectWorkbook.unitValue'),
      format: 'money',
      look: 'strong',
      formula() {
        const byMethods = cell(ownKey('methods'));
        return firstOf([
          [hasWorking.formula(), value.formula!()],
          [isFrom(['adopted'], context).formula(), within(ADOPTION_FIELDS.value, cell(ownKey('adopted')))],
          [`ISNUMBER(${byMethods})`, onlyIf(allOf(...inRange({ min: 0 }, byMethods)), byMethods)],
        ]);
      },
      value(row, beside) {
        if (hasWorking.holds(row, beside)) return value.value(row, beside);
        return beside(ownKey('adopted')) ?? beside(ownKey('methods'));
      },
    },
  ];
}
