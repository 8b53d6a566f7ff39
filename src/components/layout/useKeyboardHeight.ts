import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android tells of the keyboard only once it has moved. */
const SHOWING = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

/** In points, also of a keyboard that was up already. Android leaves out its navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()!.height : 0));
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOWING, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
