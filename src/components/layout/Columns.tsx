import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { layouts } from './layouts';
import { useScreenWidth } from './useScreenWidth';

/** Two runs of cards: side by side on a tablet, and one after the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useScreenWidth();
  const column = [layouts.stack, isWide && layouts.fill];
  return (
    <View style={[layouts.stack, isWide && styles.abreast]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

/** Fields that pair up when each can be `least` points wide. */
export function Pair({ children, least = 140 }: { children: ReactNode; least?: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.half, { flexBasis: least * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  abreast: { flexDirection: 'row', alignItems: 'flex-start' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  half: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
