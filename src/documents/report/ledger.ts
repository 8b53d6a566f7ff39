import { calculatedText, describeRecommendation, finalValueText } from '../../locales/describeOutcome';
import { fullMethodName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { stated, type DocumentSubject } from '../facts';
import { dataTable, figureColumn, html, textColumn, type Markup } from './html';

/** The method table, the rule that chose the average, and the way from there to the final value. */
export function ledger({ valuation, appraisal, locale }: DocumentSubject): Markup[] {
  const { t, print } = locale;
  const { currency, adopted, params } = valuation;
  const { pool, recommendation, averaged, isOverridden, calculated } = appraisal;
  const choices = isOverridden ? [recommendation, averaged] : [averaged];

  const columns = [
    textColumn(t('report.method')),
    ...(isOverridden ? [figureColumn(t('results.recommended'))] : []),
    figureColumn(t('report.inAverage')),
    figureColumn(`${t('step.value')} (${currency})`),
  ];
  const rows = pool.map(({ method, value }) => {
    const isAveraged = averaged?.methods.includes(method);
    return [
      fullMethodName(method, params, locale),
      ...choices.map((choice) =>
        choice?.methods.includes(method) ? html`<b>${t('report.yes')}</b>` : t('report.no'),
      ),
      html`<span class="${isAveraged ? 'amount' : 'quiet'}">${print.cents(value)}</span>`,
    ];
  });
  const totals = stated([
    [t('results.recommendedAverage'), recommendation && print.cents(recommendation.average)],
    [t('results.manualAverage'), isOverridden && averaged && print.cents(averaged.average)],
    [t('results.roundingStep'), calculated && print.money(calculated.step)],
    [t('adopted.calculated'), adopted && calculated && calculatedText(calculated, currency, locale)],
  ]);

  const why = describeRecommendation(valuation, appraisal, locale);
  return [
    html`${dataTable(columns, rows)}
      <table class="total">
        ${totals.map(({ label, text }) => html`<tr><th scope="row">${label}</th><td class="figure">${text}</td></tr>`)}
        <tr><th scope="row">${t('results.finalValue')}</th><td class="figure amount">${finalValueText(valuation, appraisal, locale) ?? DASH}</td></tr>
      </table>
      ${why && html`<p><b>${t('report.recommendation')}</b> ${why}</p>`}
      ${isOverridden && html`<p class="flag">${t('results.overridden')}</p>`}`,
    html`${adopted && html`<p class="flag typed"><b>${t('adopted.flag')}.</b> ${t('field.adoptedReason')}: ${adopted.reason}</p>`}`,
  ];
}
