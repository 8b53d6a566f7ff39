import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { useUndoableEdit } from '../../components/feedback/toasts';
import { FieldRemark } from '../../components/fields/Labelled';
import { TickBox } from '../../components/fields/TickBox';
import { useGoToCause } from '../../components/fields/useGoToField';
import { AppText, Icon, layouts, Panel, Touchable, useScreenWidth } from '../../components/layout';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { appraise, methodsToAverage } from '../../core/appraise';
import { withAveraged, withRecommendation } from '../../core/edits';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { describeRecommendation } from '../../locales/describeOutcome';
import { describeReason } from '../../locales/describeReason';
import { methodName } from '../../locales/names';
import { RoundingChoice } from './RoundingChoice';

function LedgerLine({ valuation, method }: { valuation: Valuation; method: MethodId }) {
  const goToCause = useGoToCause();
  const locale = useLocale();
  const edit = useEdit();
  const { results } = appraise(valuation);
  const { value, reason } = results[method];
  const name = methodName(method, valuation.params, locale);

  if (reason) {
    return (
      <Touchable onPress={() => goToCause(reason, method)} style={layouts.row}>
        <Icon name="alert-circle-outline" colour="amber" />
        <View style={layouts.fill}>
          <AppText kind="strong">{name}</AppText>
          <AppText kind="caption" colour="amber">
            {describeReason(reason, locale)}
          </AppText>
        </View>
        <Icon name="chevron-right" colour="secondary" />
      </Touchable>
    );
  }

  const isAveraged = methodsToAverage(valuation).includes(method);
  return (
    <TickBox isTicked={isAveraged} onChange={(isOn) => edit((open) => withAveraged(open, method, isOn))}>
      <View style={[layouts.fill, layouts.spread]}>
        <AppText kind="strong">{name}</AppText>
        <AppText kind="strong" colour={isAveraged ? 'green' : 'secondary'} isFigure style={layouts.trailing}>
          {locale.print.cents(value)}
        </AppText>
      </View>
    </TickBox>
  );
}

function TotalLine({ label, amount, isUsed }: { label: string; amount: number; isUsed: boolean }) {
  const { print } = useLocale();
  const { fitsTables } = useScreenWidth();
  return (
    <View accessible style={layouts.spread}>
      <AppText kind="cardTitle">{label}</AppText>
      <AppText
        kind={fitsTables ? 'section' : 'cardTitle'}
        colour={isUsed ? 'green' : 'secondary'}
        isFigure
        style={layouts.trailing}
      >
        {print.cents(amount)}
      </AppText>
    </View>
  );
}

/** The method values over a green rule, with the recommendation and any override beneath. */
export function LedgerPanel({ ref, valuation }: { ref: Ref<View>; valuation: Valuation }) {
  const locale = useLocale();
  const { t } = locale;
  const editUndoably = useUndoableEdit();
  const appraisal = appraise(valuation);
  const { selected, recommendation, averaged } = appraisal;
  // Equal or refused weights change no average, but need the same way back.
  const isOverridden = appraisal.isOverridden || (valuation.override !== null && valuation.weights !== null);
  if (selected.length === 0) return null;

  return (
    <Panel
      ref={ref}
      icon="scale-balance"
      title={t('results.methodValues')}
      aside={t('results.tickToOverride')}
    >
      <View>
        {selected.map((method) => (
          <LedgerLine key={method} method={method} valuation={valuation} />
        ))}
      </View>
      {recommendation && (
        <View style={[layouts.tight, styles.totals]}>
          <TotalLine
            label={t('results.recommendedAverage')}
            amount={recommendation.average}
            isUsed={!isOverridden}
          />
          <FieldRemark hint={describeRecommendation(valuation, appraisal, locale)!} />
          {isOverridden && averaged && (
            <TotalLine
              label={t(averaged.weights ? 'weighing.average' : 'results.manualAverage')}
              amount={averaged.average}
              isUsed
            />
          )}
        </View>
      )}
      {isOverridden && (
        <Notice
          text={t('results.overridden')}
          action={{
            icon: 'restore',
            label: t('results.useRecommendation'),
            onPress: () => editUndoably(t('results.recommendationUsed'), withRecommendation),
          }}
        />
      )}
      <RoundingChoice valuation={valuation} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: SPACE.md, borderTopWidth: 2, borderTopColor: PALETTE.green },
});
