import { StyleSheet, View } from 'react-native';
import { PALETTE, SPACE } from '../../constants/tokens';

/**
 * Paper's bar follows its value through an effect. A long job never lets those updates settle, so React
 * takes them for an endless loop and unmounts the app.
 */
export function JobProgress({ label, progress }: { label: string; progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', backgroundColor: PALETTE.rule },
  done: { height: SPACE.xs, backgroundColor: PALETTE.blue },
});
