import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { TickBox } from '../../components/fields/TickBox';
import { useGoToCause } from '../../components/fields/useGoToField';
import { AppText, Icon, layouts, Touchable, useScreenWidth } from '../../components/layout';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { withSelected } from '../../core/edits';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { fullMethodName } from '../../locales/names';

/** Ticking a method and opening it are separate targets. */
export function MethodRow({ method, valuation }: { method: MethodId; valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const edit = useEdit();
  const goToCause = useGoToCause();
  const { isCramped, fitsTables } = useScreenWidth();
  const { value, reason } = appraise(valuation).results[method];
  const name = fullMethodName(method, valuation.params, locale);
  const isTicked = valuation.selectedMethods.includes(method);
  const tag = reason ? (
    <Badge tone="amber" label={t('methods.incomplete')} />
  ) : (
    <Badge tone="green" label={t('methods.ready')} />
  );

  return (
    <View style={[layouts.card, styles.row, isTicked && styles.ticked]}>
      <TickBox
        aria-label={t('methods.use', { method: name })}
        isTicked={isTicked}
        onChange={(isOn) => edit((open) => withSelected(open, [method], isOn))}
        style={styles.tick}
      />
      <Touchable onPress={() => goToCause(reason, method)} style={[layouts.row, styles.opener]}>
        <View style={styles.words}>
          <AppText kind="cardTitle">{name}</AppText>
          <AppText colour="secondary" isFigure={!reason}>
            {reason ? describeReason(reason, locale) : `${valuation.currency} ${print.cents(value)}`}
          </AppText>
          {isCramped && tag}
        </View>
        {!isCramped && tag}
        {fitsTables && <Icon name="chevron-right" colour="secondary" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ticked: { backgroundColor: PALETTE.chosen },
  tick: { paddingHorizontal: SPACE.md },
  opener: { flex: 1, paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
