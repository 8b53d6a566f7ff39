import { StyleSheet, Text, type TextProps } from 'react-native';
import { PALETTE, TYPE_SCALE, type Colour } from '../../constants/tokens';

interface TxtProps extends TextProps {
  kind?: keyof typeof TYPE_SCALE;
  colour?: Colour;
}

/** Text in one of the design's sizes and colours, with tabular figures. */
export function Txt({ kind = 'detail', colour = 'text', style, ...props }: TxtProps) {
  return <Text {...props} style={[styles.base, styles[kind], { color: PALETTE[colour] }, style]} />;
}

const styles = StyleSheet.create({ base: { fontVariant: ['tabular-nums'], flexShrink: 1 }, ...TYPE_SCALE });
