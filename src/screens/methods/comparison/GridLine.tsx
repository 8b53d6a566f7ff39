import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpandingRow } from '../../../components/fields/ExpandingRow';
import { AppText, layouts } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { AdjustmentGrid } from '../../../core/methods/comparison';
import type { Valuation } from '../../../core/valuation';
import { describeGridRow } from '../../../locales/describeComparison';
import type { ComparableLineProps } from '../comparables/ComparablesPanel';

interface GridLineProps extends ComparableLineProps {
  outcome: AdjustmentGrid['rows'][number] | undefined;
  valuation: Valuation;
}

/** A comparable's listed and adjusted prices and, while it is open, each factor between them. */
function AdjustedLine({ row, number, isOpen, onToggle, outcome, valuation }: GridLineProps) {
  const locale = useLocale();
  const { t } = locale;
  const { listed, terms, origin, factors, adjusted, caution } = describeGridRow(
    row,
    outcome,
    valuation,
    locale,
  );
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

/** An edit of one comparable leaves the others' outcomes equal. */
export const GridLine = memo(AdjustedLine, isEqual);

const styles = StyleSheet.create({ factors: { marginBottom: SPACE.sm, gap: SPACE.xs } });
