import { StyleSheet, View } from 'react-native';
import { PALETTE, SPACE, type Colour } from '../../constants/tokens';

interface JobProgressProps {
  label: string;
  progress: number;
  colour?: Colour;
}

/**
 * Paper's bar follows its value through an effect. A long job never lets those updates settle, so React
 * takes them for an endless loop and unmounts the app.
 */
export function JobProgress({ label, progress, colour = 'blue' }: JobProgressProps) {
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
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: PALETTE[colour] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', backgroundColor: PALETTE.rule },
  done: { height: SPACE.xs },
});
