import { View } from 'react-native';
import { ReasonLink } from '../../components/fields/ReasonLink';
import { fieldThatSettles, useGoToCause } from '../../components/fields/useGoToField';
import { AppText, layouts } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useOpenValuation } from '../../context/workspace';
import { METHODS, type MethodId } from '../../core/methods';
import { isReason } from '../../core/reasons';
import { methodName } from '../../locales/names';

interface LiveResultProps {
  method: MethodId;
  /** For a reason that names no one field. */
  onShowInputs(): void;
}

/** The method's value, or what it lacks. It does not wait for the other methods to be worked out. */
export function LiveResult({ method, onShowInputs }: LiveResultProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const valuation = useOpenValuation();
  const goToCause = useGoToCause();
  const outcome = METHODS[method].valueFor(valuation);
  const reason = isReason(outcome) && outcome;
  return (
    <View role="status" aria-live="polite" accessible={!reason} style={!reason && layouts.spread}>
      {reason ? (
        <ReasonLink
          reason={reason}
          onPress={() => (fieldThatSettles(reason) ? goToCause(reason, method) : onShowInputs())}
        />
      ) : (
        <>
          <AppText kind="strong" isFigure>
            {t('methods.valueOf', { method: methodName(method, valuation.params, locale) })}
          </AppText>
          <AppText
            kind="section"
            colour="green"
            isFigure
            style={layouts.trailing}
          >{`${valuation.currency} ${print.cents(outcome as number)}`}</AppText>
        </>
      )}
    </View>
  );
}
