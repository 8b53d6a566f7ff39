import { View } from 'react-native';
import { ReasonLink } from '../../components/fields/ReasonLink';
import { fieldThatSettles, useGoToCause } from '../../components/fields/useGoToField';
import { AppText, layouts } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { appraise } from '../../core/appraise';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { methodName } from '../../locales/names';

interface LiveResultProps {
  method: MethodId;
  valuation: Valuation;
  /** For a reason that names no one field. */
  onShowInputs(): void;
}

/** The method's value, or what it lacks. */
export function LiveResult({ method, valuation, onShowInputs }: LiveResultProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const goToCause = useGoToCause();
  const { value, reason } = appraise(valuation).results[method];
  return (
    <View role="status" aria-live="polite" accessible={!reason} style={!reason && layouts.spread}>
      {reason ? (
        <ReasonLink
          reason={reason}
          onPress={() => (fieldThatSettles(reason) ? goToCause(reason, method) : onShowInputs())}
        />
      ) : (
        <>
          <AppText kind="strong">
            {t('methods.valueOf', { method: methodName(method, valuation.params, locale) })}
          </AppText>
          <AppText
            kind="section"
            colour="green"
            isFigure
            style={layouts.trailing}
          >{`${valuation.currency} ${print.cents(value)}`}</AppText>
        </>
      )}
    </View>
  );
}
