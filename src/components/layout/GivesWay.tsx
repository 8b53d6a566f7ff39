import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

/** What two bars and a field with its label and error need, in points. */
const LEAST_ROOM = 320;

/** A bar that leaves its room to the field while the keyboard is up in landscape. It must hold no input. */
export function GivesWay({ style, ...props }: ViewProps) {
  const { width, height } = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const isInTheWay = keyboard > 0 && width > height && height - keyboard < LEAST_ROOM;
  return <View {...props} collapsable={false} style={[style, isInTheWay && styles.away]} />;
}

const styles = StyleSheet.create({ away: { display: 'none' } });
