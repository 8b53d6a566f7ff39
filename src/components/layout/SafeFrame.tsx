import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A whole screen, clear of the status bar, a notch and the home bar from its first frame. `SafeAreaView` is
 * laid out without its insets, and gets them only when JavaScript next has a turn.
 */
export function SafeFrame({ style, ...props }: ViewProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View {...props} style={[style, clear]} />;
}
