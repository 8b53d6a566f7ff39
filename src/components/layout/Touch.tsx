import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MEASURE } from '../../constants/tokens';

export type TouchProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ style, ...props }: TouchProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MEASURE.touch, minWidth: MEASURE.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
