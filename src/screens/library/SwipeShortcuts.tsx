import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon, type IconName } from '../../components/layout';
import { PALETTE, RADIUS, type Tone } from '../../constants/tokens';

const SWIPE_LENGTH = 96;

interface SwipeShortcutsProps {
  onDuplicate(): void;
  onDelete(): void;
  /** Told of a swipe under way, since a browser ends a drag with a click on what was dragged. */
  children(isSwiping: boolean): ReactNode;
}

const behind = (icon: IconName, tone: Tone) => (
  <View style={[styles.behind, { backgroundColor: PALETTE[`${tone}Tint`] }]}>
    <Icon name={icon} colour={tone} />
  </View>
);

/** Right to duplicate, left to delete. This `Swipeable` needs no reanimated; Expo SDK 58 drops it. */
export function SwipeShortcuts({ onDuplicate, onDelete, children }: SwipeShortcutsProps) {
  const swipeable = useRef<Swipeable>(null);
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={SWIPE_LENGTH}
      rightThreshold={SWIPE_LENGTH}
      containerStyle={styles.unclipped}
      renderLeftActions={() => behind('content-duplicate', 'blue')}
      renderRightActions={() => behind('delete-outline', 'red')}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setSwiping(false)}
      // It would take a drag that the system cut short, as for Android's Back, for a finished swipe.
      onCancelled={() => swipeable.current?.close()}
      onSwipeableOpen={(side) => {
        swipeable.current?.close();
        (side === 'left' ? onDuplicate : onDelete)();
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
  behind: { width: SWIPE_LENGTH, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
