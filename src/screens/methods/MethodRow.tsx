import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/feedback/Tag';
import { TickBox } from '../../components/fields/TickBox';
import { useGoToCause } from '../../components/fields/useGoToField';
import { arrange } from '../../components/layout/arrange';
import { Glyph } from '../../components/layout/Glyph';
import { Touch } from '../../components/layout/Touch';
import { Txt } from '../../components/layout/Txt';
import { useRoom } from '../../components/layout/useRoom';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { useEdit } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import type { MethodId } from '../../core/choices';
import { withSelected } from '../../core/edits';
import type { Valuation } from '../../core/valuation';
import { describeReason } from '../../locales/describeReason';
import { fullMethodName } from '../../locales/names';

/** Ticking a method and opening it are separate targets. */
export function MethodRow({ method, valuation }: { method: MethodId; valuation: Valuation }) {
  const locale = useLocale();
  const { t, print } = locale;
  const edit = useEdit();
  const goToCause = useGoToCause();
  const { isCramped } = useRoom();
  const { value, reason } = appraise(valuation).results[method];
  const name = fullMethodName(method, valuation.params, locale);
  const isTicked = valuation.selectedMethods.includes(method);
  const tag = reason ? (
    <Tag tone="amber" label={t('methods.incomplete')} />
  ) : (
    <Tag tone="green" label={t('methods.ready')} />
  );

  return (
    <View style={[arrange.card, styles.row, isTicked && styles.ticked]}>
      <TickBox
        aria-label={t('methods.use', { method: name })}
        isTicked={isTicked}
        onChange={(isOn) => edit((open) => withSelected(open, [method], isOn))}
        style={styles.tick}
      />
      <Touch onPress={() => goToCause(reason, method)} style={[arrange.row, styles.opener]}>
        <View style={styles.words}>
          <Txt kind="cardTitle">{name}</Txt>
          <Txt colour="secondary" isFigure={!reason}>
            {reason ? describeReason(reason, locale) : `${valuation.currency} ${print.cents(value)}`}
          </Txt>
          {isCramped && tag}
        </View>
        {!isCramped && tag}
        <Glyph name="chevron-right" colour="secondary" />
      </Touch>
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
