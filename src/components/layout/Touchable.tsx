import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MEASURE } from '../../constants/tokens';
import { layouts } from './layouts';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** In a browser, the space bar works buttons by itself but not checkboxes or radios. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      {...(props.role && props.role !== 'button' && Platform.OS === 'web' && { onKeyDown: clickOnSpace })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && layouts.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MEASURE.touch, minWidth: MEASURE.touch },
  pressed: { opacity: 0.6 },
});
