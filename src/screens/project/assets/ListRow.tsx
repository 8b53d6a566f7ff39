import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tick } from '../../../components/fields/TickBox';
import { AppText, Icon, layouts, Touchable } from '../../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../../constants/tokens';
import { useAhead } from './useAhead';

/** A figure that would leave the name less room than this, in points, goes beneath it. */
const LEAST_WORDS = 140;

/** The rows of a virtualised list join into one card. */
export interface RowPlace {
  isFirst: boolean;
  isLast: boolean;
  /** Given while choosing. */
  isTicked?: boolean;
}

interface ListRowProps extends RowPlace {
  name: string;
  detail: string;
  isCaution?: boolean;
  /** At the right, within the row's own target. */
  children?: ReactNode;
  /** A second target, in place of the chevron. */
  action?: ReactNode;
  onOpen?(): void;
  onTick(isTicked: boolean): void;
}

export function ListRow({
  name,
  detail,
  isCaution,
  isFirst,
  isLast,
  children,
  action,
  onOpen,
  ...choice
}: ListRowProps) {
  const [isTicked, tick] = useAhead(choice.isTicked, choice.onTick);
  const { fontScale } = useWindowDimensions();
  const isChoosing = isTicked !== undefined;
  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.first : styles.later,
        isLast && styles.last,
        isTicked && styles.ticked,
      ]}
    >
      <Touchable
        role={isChoosing ? 'checkbox' : 'button'}
        aria-checked={isTicked}
        onPress={() => (isChoosing ? tick(!isTicked) : onOpen?.())}
        onLongPress={() => tick(!isTicked)}
        style={[layouts.row, styles.opener]}
      >
        {isChoosing && <Tick isTicked={isTicked} />}
        <View style={[layouts.fill, layouts.spread]}>
          <View style={[styles.words, { flexBasis: LEAST_WORDS * fontScale }]}>
            <AppText kind="strong" numberOfLines={3}>
              {name}
            </AppText>
            {detail !== '' && (
              <AppText
                kind="caption"
                colour={isCaution ? 'amber' : 'secondary'}
                numberOfLines={isCaution ? undefined : 2}
              >
                {detail}
              </AppText>
            )}
          </View>
          <View style={styles.figures}>{children}</View>
        </View>
        {!isChoosing && !action && <Icon name="chevron-right" size="title" colour="secondary" />}
      </Touchable>
      {!isChoosing && action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: PALETTE.surface,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  later: { borderTopWidth: 1, borderTopColor: PALETTE.rowLine },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  ticked: { backgroundColor: PALETTE.chosen },
  opener: { flex: 1, paddingVertical: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1 },
  figures: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});
