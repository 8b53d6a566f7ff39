import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpandingRow } from '../../../components/fields/ExpandingRow';
import { AppText, layouts } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { describeGridRow } from '../../../locales/describeComparison';
import type { ComparableLineProps } from '../comparables/ComparablesPanel';

type GridLineProps = ComparableLineProps & { text: ReturnType<typeof describeGridRow> };

/** A comparable's listed and adjusted prices and, while it is open, each factor between them. */
function AdjustedLine({ row, number, isOpen, onToggle, text }: GridLineProps) {
  const { t } = useLocale();
  const { listed, terms, origin, factors, adjusted, caution } = text;
  const words = [listed, terms, `${t('comparison.adjusted')} ${adjusted}`, caution].filter(Boolean);
  const remark = row.description || origin;
  return (
    <>
      <ExpandingRow
        number={number}
        label={`${t('regression.row', { row: String(number) })}: ${words.join('; ')}`}
        isOpen={isOpen}
        isMarked={caution !== ''}
        onToggle={() => onToggle(row.id)}
      >
        <View style={layouts.spread}>
          <AppText kind="strong" isFigure>
            {listed}
          </AppText>
          <AppText kind="strong" colour={caution ? 'amber' : 'text'} isFigure style={layouts.trailing}>
            {adjusted}
          </AppText>
        </View>
        <AppText kind="caption" colour="subtitle">
          {terms}
        </AppText>
        {remark !== '' && (
          <AppText kind="caption" colour="subtitle" numberOfLines={1}>
            {remark}
          </AppText>
        )}
        {caution !== '' && (
          <AppText kind="badge" colour="amber">
            {caution}
          </AppText>
        )}
      </ExpandingRow>
      {isOpen && (
        <View style={[layouts.inset, styles.factors]}>
          {factors.map((factor, j) => (
            <View key={j} accessible style={layouts.spread}>
              <AppText colour="subtitle">{factor.label}</AppText>
              <AppText colour="subtitle" isFigure style={layouts.trailing}>
                {factor.text}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

/** An edit of one comparable leaves the words of the others as they were. */
export const GridLine = memo(AdjustedLine, isEqual);

const styles = StyleSheet.create({ factors: { marginBottom: SPACE.sm, gap: SPACE.xs } });
