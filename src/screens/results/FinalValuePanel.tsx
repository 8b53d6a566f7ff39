import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/feedback/Tag';
import { ReasonLink } from '../../components/fields/ReasonLink';
import { useGoToCause } from '../../components/fields/useGoToField';
import { arrange } from '../../components/layout/arrange';
import { Sheet } from '../../components/layout/Panel';
import { Txt } from '../../components/layout/Txt';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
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
    <Txt kind="cardTitle" colour="amber" style={arrange.centred}>
      {describeReason(reason, locale)}
    </Txt>
  ) : (
    <ReasonLink reason={reason} onPress={() => goToCause(method ? results[method].reason : reason, method)} />
  );
}

export function FinalValuePanel({ valuation }: { valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { calculated, reason } = appraise(valuation);
  const text = finalValueText(valuation, locale);
  return (
    <Sheet>
      <View role="status" aria-live="polite" accessible={!reason} style={styles.middle}>
        <Txt kind="label" colour="secondary" style={arrange.centred}>
          {t(text ? 'results.finalValue' : 'results.noFinalValue')}
        </Txt>
        {text ? (
          <Txt
            kind={text.length > LONGEST_HEADLINE ? 'screenTitle' : 'headline'}
            colour="green"
            maxFontSizeMultiplier={1.25}
            style={arrange.centred}
          >
            {text}
          </Txt>
        ) : null}
        {reason && <Obstacle reason={reason} valuation={valuation} />}
        {valuation.adopted && calculated && (
          <>
            {!reason && <Tag tone="amber" label={t('adopted.flag')} />}
            <Txt
              style={arrange.centred}
            >{`${t('adopted.calculated')}: ${calculatedText(calculated, valuation.currency, locale)}`}</Txt>
          </>
        )}
        {calculated && (
          <Txt kind="caption" colour="secondary" style={arrange.centred}>
            {t('results.roundedTo', { step: print.money(calculated.step) })}
          </Txt>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', gap: SPACE.xs } });
