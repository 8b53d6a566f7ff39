import { isForeign } from '../../core/exchangeRates';
import { COST_LINE_FIELDS, SHARED_FIELDS } from '../../core/fields/shared';
import { evaluate } from '../../core/formulas/evaluate';
import { partsOf } from '../../core/formulas/expression';
import { METHODS, type MethodId } from '../../core/methods';
import { inEvenParts } from '../../core/parts';
import type { Fact } from '../../locales/describeOutcome';
import { describeStep } from '../../locales/describeStep';
import { fullMethodName } from '../../locales/names';
import { DASH, shown } from '../../locales/printNumber';
import { fieldFacts, type DocumentSubject } from '../facts';
import { priceFigure } from './charts';
import { gridBlocks } from './comparisonWorking';
import {
  dataTable,
  factStrip,
  figureColumn,
  html,
  INDEX_COLUMN,
  textColumn,
  together,
  type Column,
  type Content,
  type Markup,
} from './html';
import { inputFacts, rateText, statedValue } from './inputs';
import { regressionBlocks, subjectFacts } from './regressionWorking';

function costTables({ valuation, locale }: DocumentSubject): Markup[] {
  const { t, print } = locale;
  const { costLines, currency } = valuation;
  const named = [INDEX_COLUMN, textColumn(t('field.costLabel'))];
  if (!costLines.some((row) => isForeign(valuation, row.currency)))
    return dataTable(
      [...named, figureColumn(`${t('field.amount')} (C, ${currency})`)],
      costLines.map(({ label, amount }, i) => [i + 1, label, shown(amount, print.money)]),
    );
  const { each } = partsOf('total', METHODS.directCost.depreciationIn!(valuation)!.working.parts)[0]!;
  return dataTable(
    [
      ...named,
      figureColumn(`${t('field.amount')} (C)`),
      figureColumn(`${t('field.rate')} (r)`),
      figureColumn(`${t('field.amount')} (${currency})`),
    ],
    costLines.map((row, i) => [
      i + 1,
      row.label,
      statedValue(COST_LINE_FIELDS.amount, { valuation, locale }, row),
      isForeign(valuation, row.currency) ? rateText(row.currency, { valuation, locale }) : DASH,
      print.cents(evaluate(each, valuation, row) as number),
    ]),
  );
}

/** A step takes two lines, so this many fill a part of a table. */
const MOST_STEPS = 8;

function stepsTables(method: MethodId, { valuation, appraisal, locale }: DocumentSubject): Markup[] {
  const { t } = locale;
  const steps = appraisal.results[method].steps!;
  const columns: Column[] = [
    { heading: t('report.step'), kind: 'step' },
    textColumn(t('field.formula')),
    figureColumn(t('report.result')),
  ];
  const rows = steps.map((step, i) => {
    const { label, formula, worked, result } = describeStep(step, locale);
    const isValue = i === steps.length - 1;
    // A cost is indexed in its own currency. Every other sum is in the valuation's.
    const currency = step.name === 'indexedCost' && valuation.params.indexation.currency;
    return [
      currency ? `${label} (${currency})` : label,
      html`${formula}<div class="quiet">${worked}</div>`,
      html`<b class="${isValue && 'amount'}">${result}</b>`,
    ];
  });
  return inEvenParts(rows, MOST_STEPS).flatMap((part) => dataTable(columns, part));
}

/** The tables of a method that draws on a list. */
const OWN_TABLES: Partial<Record<MethodId, (subject: DocumentSubject) => Content[]>> = {
  regression: regressionBlocks,
  directCost: costTables,
  comparison: gridBlocks,
};

function factsOf(method: MethodId, subject: DocumentSubject): Fact[] {
  const { group, depreciationIn } = METHODS[method];
  return [
    ...(depreciationIn ? inputFacts(method, subject) : subjectFacts(subject)),
    ...(group === 'market' ? fieldFacts([SHARED_FIELDS.askingDiscountPercent], subject) : []),
  ];
}

/** The heading, inputs and worked steps of a method that has a value. The first block is kept on one page. */
function working(method: MethodId, number: string, subject: DocumentSubject): Content[] {
  const name = fullMethodName(method, subject.valuation.params, subject.locale);
  const [first, ...rest] = [...(OWN_TABLES[method]?.(subject) ?? []), ...stepsTables(method, subject)];
  return [
    together(html`<h3>${number} ${name}</h3>${factStrip(factsOf(method, subject))}${first}`),
    ...rest,
    METHODS[method].group === 'market' && priceFigure(subject, method),
  ];
}

/** The working of each method that has a value, numbered under the number given. */
export const workings = (number: number, subject: DocumentSubject): Content[] =>
  subject.appraisal.pool.flatMap(({ method }, i) => working(method, `${number}.${i + 1}`, subject));
