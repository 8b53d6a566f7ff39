import {
  calculatedText,
  describeRecommendation,
  headlineOf,
  statedValuesOf,
} from '../../locales/describeOutcome';
import { fullMethodName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { stated, type DocumentSubject } from '../facts';
import { dataTable, figureColumn, hint, html, textColumn, type Content, type Markup } from './html';

function methodTable({ valuation, appraisal, locale }: DocumentSubject): Markup[] {
  const { t, print } = locale;
  const { pool, recommendation, averaged, isOverridden } = appraisal;
  const choices = isOverridden ? [recommendation, averaged] : [averaged];
  const columns = [
    textColumn(t('report.method')),
    ...(isOverridden ? [figureColumn(t('results.recommended'))] : []),
    figureColumn(t('report.inAverage')),
    ...(averaged?.weights ? [figureColumn(t('field.weight'))] : []),
    figureColumn(`${t('step.value')} (${valuation.currency})`),
  ];
  const rows = pool.map(({ method, value }) => {
    const place = averaged?.methods.indexOf(method) ?? -1;
    return [
      fullMethodName(method, valuation.params, locale),
      ...choices.map((choice) =>
        choice?.methods.includes(method) ? html`<b>${t('report.yes')}</b>` : t('report.no'),
      ),
      ...(averaged?.weights ? [place < 0 ? DASH : print.asRead(averaged.weights[place]!)] : []),
      html`<span class="${place < 0 ? 'quiet' : 'amount'}">${print.cents(value)}</span>`,
    ];
  });
  return dataTable(columns, rows);
}

/** From the average to the final value, and from that to each liquidation value. */
function totalsTable({ valuation, appraisal, locale }: DocumentSubject): Markup {
  const { t, print } = locale;
  const { recommendation, averaged, isOverridden, calculated } = appraisal;
  const headline = headlineOf(valuation, appraisal, locale);
  const steps = stated([
    [t('results.recommendedAverage'), recommendation && print.cents(recommendation.average)],
    [
      t(averaged?.weights ? 'evidence.weightedAverage' : 'results.manualAverage'),
      isOverridden && averaged && print.cents(averaged.average),
    ],
    [t('results.roundingStep'), calculated && print.money(calculated.step)],
    [
      t('adopted.calculated'),
      valuation.adopted && calculated && calculatedText(calculated, valuation.currency, locale),
    ],
  ]);
  const values = [...statedValuesOf(valuation, appraisal, locale), ...(headline.text ? [] : [headline])];
  return html`<table class="total">
    ${steps.map(({ label, text }) => html`<tr><th scope="row">${label}</th><td class="figure">${text}</td></tr>`)}
    ${values.map(
      ({ label, share, text }) =>
        html`<tr class="${label === headline.label && 'headline'}"><th scope="row"><b>${label}</b>${share && html` <small class="quiet">${share}</small>`}</th><td class="figure amount">${text ?? DASH}</td></tr>`,
    )}
  </table>`;
}

/** The reconciliation: each method's value, the way to each value stated, and why the appraiser chose it. */
export function ledger(subject: DocumentSubject): Content[] {
  const { valuation, appraisal, locale } = subject;
  const { t } = locale;
  const { adopted, override, overrideReason } = valuation;
  const { weights, kept } = headlineOf(valuation, appraisal, locale);
  const why = describeRecommendation(valuation, appraisal, locale);
  const isLiquidated = (appraisal.orderlyValue ?? appraisal.forcedValue) !== null;
  const flag = (statement: Content, reason = '') =>
    html`<p class="flag typed">${statement}${reason.trim() && ` ${t('field.reason')}: ${reason}`}</p>`;
  return [
    html`${methodTable(subject)}${totalsTable(subject)}
      ${isLiquidated && hint(t('evidence.liquidationHint'))}
      ${why && html`<p><b>${t('report.recommendation')}</b> ${why}</p>`}
      ${kept.map((sentence) => flag(sentence))}`,
    (appraisal.isOverridden || (override && overrideReason.trim())) &&
      flag(weights ?? t('results.overridden'), overrideReason),
    adopted &&
      flag(
        html`<b>${t(appraisal.pool.length > 0 ? 'adopted.flag' : 'evidence.adoptedAlone')}.</b>`,
        adopted.reason,
      ),
  ];
}
