import { View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { ReasonLink } from '../../components/fields/ReasonLink';
import { useGoToCause, useGoToField } from '../../components/fields/useGoToField';
import { AppText, layouts, LinkButton } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { appraise } from '../../core/appraise';
import { headlineReason } from '../../core/conclusion';
import { shareFieldOf } from '../../core/liquidation';
import type { Reason } from '../../core/reasons';
import { ADOPTION_FIELDS, type Valuation } from '../../core/valuation';
import { calculatedText, headlineOf } from '../../locales/describeOutcome';
import { describeReason } from '../../locales/describeReason';
import { HeadlineCard } from './HeadlineCard';

/** Why there is no final value, leading to its cause. An empty override is settled just below. */
function Obstacle({ reason, valuation }: { reason: Reason; valuation: Valuation }) {
  const locale = useLocale();
  const goToCause = useGoToCause();
  const { selected, results } = appraise(valuation);
  const method = reason.id === 'noMethodValue' ? selected[0] : undefined;
  return reason.id === 'emptyOverride' ? (
    <AppText kind="cardTitle" colour="amber" style={layouts.centred}>
      {describeReason(reason, locale)}
    </AppText>
  ) : (
    <ReasonLink reason={reason} onPress={() => goToCause(method ? results[method].reason : reason, method)} />
  );
}

export function FinalValuePanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const goToField = useGoToField();
  const appraisal = appraise(valuation);
  const { calculated, finalValue } = appraisal;
  const { label, text, share, others } = headlineOf(valuation, appraisal, locale);
  const reason = headlineReason(valuation);
  return (
    <HeadlineCard
      label={finalValue === null ? t('results.noFinalValue') : label}
      text={text}
      hasControls={reason !== null}
      others={others}
    >
      {reason && <Obstacle reason={reason} valuation={valuation} />}
      {reason?.id === 'noMethodSelected' && (
        <View>
          <LinkButton label={t('adopted.instead')} onPress={() => goToField(ADOPTION_FIELDS.value)} />
        </View>
      )}
      {share ? <AppText style={layouts.centred}>{share}</AppText> : null}
      {valuation.adopted && finalValue !== null && <Badge tone="amber" label={t('adopted.flag')} />}
      {valuation.adopted && calculated && (
        <AppText
          style={layouts.centred}
        >{`${t('adopted.calculated')}: ${calculatedText(calculated, valuation.currency, locale)}`}</AppText>
      )}
      {calculated && (
        <AppText kind="caption" colour="secondary" style={layouts.centred}>
          {t(shareFieldOf(valuation) ? 'liquidation.averageRoundedTo' : 'results.roundedTo', {
            step: print.money(calculated.step),
          })}
        </AppText>
      )}
    </HeadlineCard>
  );
}
