import { AGE, USEFUL_LIFE } from '../../core/age';
import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Field, FieldOf } from '../../core/fields/field';
import { SHARED_FIELDS } from '../../core/fields/shared';
import { valueIn } from '../../core/fields/valueIn';
import { evaluate } from '../../core/formulas/evaluate';
import type { Input } from '../../core/formulas/expression';
import { inputsInUse } from '../../core/formulas/working';
import { METHODS, type MethodId } from '../../core/methods';
import { fieldText, labelOf, optionAsUsed } from '../../locales/describeField';
import type { Fact } from '../../locales/describeOutcome';
import { describeStep } from '../../locales/describeStep';
import { fullMethodName } from '../../locales/names';
import { shown } from '../../locales/printNumber';
import { stated, type DocumentSubject } from '../facts';
import {
  dataTable,
  factStrip,
  figureColumn,
  html,
  INDEX_COLUMN,
  textColumn,
  type Content,
  type Markup,
} from './html';
import { comparablesTables, fitTables, subjectFacts } from './regressionWorking';

const SHARED: Field[] = [AGE.field, USEFUL_LIFE.field, SHARED_FIELDS.salvagePercent, ASSET_FIELDS.condition];

/** Each input that counts, with its symbol. One that only follows another is stated with the figure that it took. */
function inputFacts(method: MethodId, subject: DocumentSubject): Fact[] {
  const { valuation, locale } = subject;
  const { t } = locale;
  const way = METHODS[method].depreciationIn?.(valuation);
  if (!way) return subjectFacts(subject);
  function factOf(part: Input): [string, string | null] {
    const { field, symbol, otherwise } = part;
    const value = valueIn(valuation, field) ?? evaluate(otherwise!, valuation);
    const text = symbol ? fieldText(field, value, valuation, locale) : null;
    const label =
      part === AGE && valuation.effectiveAgeYears === null ? t('field.ageYears') : labelOf(field, locale);
    return field.kind === 'choice'
      ? [label, text ?? optionAsUsed(field as FieldOf<'choice'>, value, way?.working, locale)]
      : [`${label} (${symbol})`, text];
  }
  const ofCurve = inputsInUse(way.working, valuation);
  const ofNewValue = ofCurve.splice(0, ofCurve.indexOf(AGE));
  const shared = SHARED.flatMap((field) => ofCurve.filter((part) => part.field === field));
  return stated([
    ...ofNewValue.map(factOf),
    [t('field.depreciation'), 'depreciation' in METHODS[method].fields && t(`method.${way.curve}`)],
    ...[...new Set([...shared, ...ofCurve])].map(factOf),
  ]);
}

function costTables({ valuation, locale: { t, print } }: DocumentSubject): Markup[] {
  return dataTable(
    [
      INDEX_COLUMN,
      textColumn(t('field.costLabel')),
      figureColumn(`${t('field.amount')} (C, ${valuation.currency})`),
    ],
    valuation.costLines.map(({ label, amount }, i) => [i + 1, label, shown(amount, print.money)]),
  );
}

function stepsTable(method: MethodId, { appraisal, locale }: DocumentSubject): Content {
  const { t } = locale;
  const steps = appraisal.results[method].steps!;
  return dataTable(
    [
      { heading: t('report.step'), kind: 'step' },
      textColumn(t('field.formula')),
      figureColumn(t('report.result')),
    ],
    steps.map((step, i) => {
      const { label, formula, worked, result } = describeStep(step, locale);
      const isValue = i === steps.length - 1;
      return [
        label,
        html`${formula}<div class="quiet">${worked}</div>`,
        html`<b class="${isValue && 'amount'}">${result}</b>`,
      ];
    }),
  );
}

/** The tables of a method that draws on a list. */
const OWN_TABLES: Partial<Record<MethodId, (subject: DocumentSubject) => Content[]>> = {
  regression: (subject) => [...comparablesTables(subject), fitTables(subject)],
  directCost: costTables,
};

/** The heading, inputs and worked steps of a method that has a value. The first block is kept on one page. */
export function working(method: MethodId, number: string, subject: DocumentSubject): Content[] {
  const name = fullMethodName(method, subject.valuation.params, subject.locale);
  const [first, ...rest] = [...(OWN_TABLES[method]?.(subject) ?? []), stepsTable(method, subject)];
  return [html`<h3>${number} ${name}</h3>${factStrip(inputFacts(method, subject))}${first}`, ...rest];
}
