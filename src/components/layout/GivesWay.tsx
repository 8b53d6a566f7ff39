import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

/** What two bars and a field with its label and error need, in points, and what they need with a search bar. */
const LEAST_ROOM = { form: 320, list: 460 };

/**
 * A bar that leaves its room to the field while the keyboard is up: in landscape, or under a list on a small
 * phone. It must hold no input.
 */
export function GivesWay({ style, isUnderList, ...props }: ViewProps & { isUnderList?: boolean }) {
  const { width, height } = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const room = height - keyboard;
  const isInTheWay =
    keyboard > 0 && (isUnderList ? room < LEAST_ROOM.list : width > height && room < LEAST_ROOM.form);
  return <View {...props} collapsable={false} style={[style, isInTheWay && styles.away]} />;
}

const styles = StyleSheet.create({ away: { display: 'none' } });
