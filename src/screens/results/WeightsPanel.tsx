import { FieldEntry } from '../../components/fields/FieldEntry';
import { FieldRemark } from '../../components/fields/Labelled';
import { useValuationFields } from '../../components/fields/useFields';
import { FigureLine, FoldedPanel, Pair } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { appraise, methodsToAverage, sharesIn } from '../../core/appraise';
import { VALUATION_FIELDS, WEIGHT_FIELDS, type Valuation } from '../../core/valuation';
import { methodName } from '../../locales/names';

const FIELDS = [...Object.values(WEIGHT_FIELDS), VALUATION_FIELDS.overrideReason];

/** How much each averaged method counts, and why the appraiser departs from the recommendation. */
export function WeightsPanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const form = useValuationFields(valuation, FIELDS);
  const { override, weights } = valuation;
  const { averaged, results } = appraise(valuation);
  const methods = methodsToAverage(valuation).filter((method) => results[method].value !== null);
  const shares = averaged ? sharesIn(averaged) : [];
  const isWeighed = override !== null && weights !== null;
  if (methods.length < 2 && !override) return null;

  return (
    <FoldedPanel
      icon="weight"
      title={t('weighing.title')}
      aside={isWeighed ? undefined : t('form.optional')}
      startsOpen={isWeighed}
    >
      <FieldRemark hint={t('weighing.hint')} />
      <Pair least={120}>
        {methods.map((method) => {
          const share = shares.find((entry) => entry.method === method)?.share;
          return (
            <FieldEntry
              key={method}
              {...form.wire(WEIGHT_FIELDS[method])}
              label={t('weighing.weightOf', { method: methodName(method, valuation.params, locale) })}
              fallback={1}
              hint={share === undefined ? undefined : t('weighing.share', { share: print.percent(share, 1) })}
            />
          );
        })}
      </Pair>
      {averaged?.weights && (
        <FigureLine label={t('weighing.average')} figure={print.cents(averaged.average)} colour="green" />
      )}
      {override && (
        <FieldEntry {...form.wire(VALUATION_FIELDS.overrideReason)} label={t('weighing.reason')} />
      )}
    </FoldedPanel>
  );
}
