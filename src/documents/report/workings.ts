import { depreciationAge } from '../../core/age';
import { appraise } from '../../core/appraise';
import { isCurveMethod, type MethodId } from '../../core/choices';
import type { CurveId } from '../../core/methods/curves/curve';
import { obsolescenceOf } from '../../core/methods/curves/mexicano';
import { heideckeStateOf } from '../../core/methods/curves/rossHeidecke';
import { curveOfMethod, usesSalvage } from '../../core/methods/depreciate';
import type { Fact } from '../../locales/describeOutcome';
import { describeStep } from '../../locales/describeStep';
import {
  conditionAsUsed,
  fullMethodName,
  heideckeName,
  maintenanceName,
  obsolescenceName,
  workloadName,
} from '../../locales/names';
import { shown } from '../../locales/printNumber';
import { actualAgeText, stated, yearsText, type DocumentSubject } from '../facts';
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

function curveFacts(curve: CurveId, subject: DocumentSubject): Fact[] {
  const { valuation, locale } = subject;
  const { t, print } = locale;
  const { asset, params, effectiveAgeYears, salvagePercent } = valuation;
  const { maintenance, workload } = params.helio;
  const age = depreciationAge(valuation);
  const state = heideckeStateOf(params, asset.condition);
  const percent = (value: number) => `${print.asRead(value)} %`;
  return stated([
    effectiveAgeYears === null
      ? [`${t('field.ageYears')} (e)`, actualAgeText(subject)]
      : [`${t('field.effectiveAgeYears')} (e)`, yearsText(effectiveAgeYears, locale)],
    [`${t('field.usefulLifeYears')} (T)`, yearsText(asset.usefulLifeYears, locale)],
    [`${t('field.salvagePercent')} (s)`, usesSalvage(curve) && shown(salvagePercent, percent)],
    [t('field.condition'), asset.condition && conditionAsUsed(asset.condition, curve, locale)],
    [t('field.heideckeState'), curve === 'rossHeidecke' && state && heideckeName(state, locale)],
    [
      t('field.obsolescence'),
      curve === 'mexicano' &&
        typeof age === 'number' &&
        obsolescenceName(obsolescenceOf(params, age), locale),
    ],
    [
      `${t('field.interestPercent')} (i)`,
      curve === 'marstonAgg' && shown(params.mars.interestPercent, percent),
    ],
    [
      t('field.maintenance'),
      curve === 'caires' && maintenance !== null && maintenanceName(maintenance, locale),
    ],
    [t('field.workload'), curve === 'caires' && workload !== null && workloadName(workload, locale)],
  ]);
}

function inputFacts(method: MethodId, subject: DocumentSubject): Fact[] {
  if (method === 'regression') return subjectFacts(subject);
  const { t, print } = subject.locale;
  const { params, currency, replacementValue } = subject.valuation;
  const { historicalCost, acquisitionIndex, currentIndex } = params.indexation;
  const curve = curveOfMethod(method, params);
  const money = (value: number) => `${currency} ${print.money(value)}`;
  const isIndexed = method === 'indexation';
  return [
    ...stated([
      [`${t('field.replacementValue')} (V)`, isCurveMethod(method) && shown(replacementValue, money)],
      [`${t('field.historicalCost')} (H)`, isIndexed && shown(historicalCost, money)],
      [`${t('field.acquisitionIndex')} (I₀)`, isIndexed && shown(acquisitionIndex, print.asRead)],
      [`${t('field.currentIndex')} (I₁)`, isIndexed && shown(currentIndex, print.asRead)],
      [t('field.depreciation'), !isCurveMethod(method) && curve && t(`method.${curve}`)],
    ]),
    ...(curve ? curveFacts(curve, subject) : []),
  ];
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

function stepsTable(method: MethodId, { valuation, locale }: DocumentSubject): Content {
  const { t } = locale;
  const steps = appraise(valuation).results[method].steps!;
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

/** The heading, inputs and worked steps of a method that has a value. The first block is kept on one page. */
export function working(method: MethodId, number: string, subject: DocumentSubject): Content[] {
  const name = fullMethodName(method, subject.valuation.params, subject.locale);
  const [first, ...rest] = [
    ...(method === 'regression' ? [...comparablesTables(subject), fitTables(subject)] : []),
    ...(method === 'directCost' ? costTables(subject) : []),
    stepsTable(method, subject),
  ];
  return [html`<h3>${number} ${name}</h3>${factStrip(inputFacts(method, subject))}${first}`, ...rest];
}
