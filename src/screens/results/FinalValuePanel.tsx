import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { ReasonLink } from '../../components/fields/ReasonLink';
import { useGoToCause } from '../../components/fields/useGoToField';
import { AppText, layouts, PlainCard } from '../../components/layout';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { appraise } from '../../core/appraise';
import type { Reason } from '../../core/reasons';
import type { Valuation } from '../../core/valuation';
import { calculatedText, finalValueText } from '../../locales/describeOutcome';
import { describeReason } from '../../locales/describeReason';

const LONGEST_HEADLINE = 14;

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
  const { calculated, reason } = appraise(valuation);
  const text = finalValueText(valuation, appraise(valuation), locale);
  return (
    <PlainCard>
      <View role="status" aria-live="polite" accessible={!reason} style={styles.middle}>
        <AppText kind="label" colour="secondary" style={layouts.centred}>
          {t(text ? 'results.finalValue' : 'results.noFinalValue')}
        </AppText>
        {text ? (
          <AppText
            kind={text.length > LONGEST_HEADLINE ? 'screenTitle' : 'headline'}
            colour="green"
            maxFontSizeMultiplier={1.25}
            style={layouts.centred}
          >
            {text}
          </AppText>
        ) : null}
        {reason && <Obstacle reason={reason} valuation={valuation} />}
        {valuation.adopted && calculated && (
          <>
            {!reason && <Badge tone="amber" label={t('adopted.flag')} />}
            <AppText
              style={layouts.centred}
            >{`${t('adopted.calculated')}: ${calculatedText(calculated, valuation.currency, locale)}`}</AppText>
          </>
        )}
        {calculated && (
          <AppText kind="caption" colour="secondary" style={layouts.centred}>
            {t('results.roundedTo', { step: print.money(calculated.step) })}
          </AppText>
        )}
      </View>
    </PlainCard>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', gap: SPACE.xs } });
