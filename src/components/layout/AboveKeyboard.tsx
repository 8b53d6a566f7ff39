import { KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

/**
 * Android draws edge to edge, and does not resize for the keyboard. Nor does it announce one that stays up
 * for a new screen's field, which KeyboardAvoidingView would then overlook.
 */
function OnAndroid({ style, ...props }: ViewProps) {
  return <View {...props} style={[style, { paddingBottom: useKeyboardHeight() }]} />;
}

const Elsewhere = (props: ViewProps) => <KeyboardAvoidingView behavior="padding" {...props} />;

/** A view that reaches down to the safe area, and whose content ends where the keyboard begins. */
export const AboveKeyboard = Platform.OS === 'android' ? OnAndroid : Elsewhere;
