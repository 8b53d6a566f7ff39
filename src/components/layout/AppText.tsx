import { StyleSheet, Text, type TextProps } from 'react-native';
import { FIGURE_GROWTH, PALETTE, TYPE_SCALE, type Colour } from '../../constants/tokens';

interface AppTextProps extends TextProps {
  kind?: keyof typeof TYPE_SCALE;
  colour?: Colour;
  /** A figure grows less with large text than words do, since it must not break across lines. */
  isFigure?: boolean;
}

/** Text in one of the design's sizes and colours, with tabular figures. */
export function AppText({ kind = 'detail', colour = 'text', isFigure, style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={isFigure ? FIGURE_GROWTH : undefined}
      {...props}
      style={[styles.base, styles[kind], { color: PALETTE[colour] }, style]}
    />
  );
}

const styles = StyleSheet.create({ base: { fontVariant: ['tabular-nums'], flexShrink: 1 }, ...TYPE_SCALE });
