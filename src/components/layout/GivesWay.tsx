import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

/** What two bars and a field with its label and error need, in points. */
const LEAST_ROOM = 320;
/** Android tells of the keyboard only once it has moved. */
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

function useKeyboardHeight() {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${TENSE}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** A bar that leaves its room to the field while the keyboard is up in landscape. It must hold no input. */
export function GivesWay({ style, ...props }: ViewProps) {
  const { width, height } = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const isInTheWay = keyboard > 0 && width > height && height - keyboard < LEAST_ROOM;
  return <View {...props} collapsable={false} style={[style, isInTheWay && styles.away]} />;
}

const styles = StyleSheet.create({ away: { display: 'none' } });
