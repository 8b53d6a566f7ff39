import { StyleSheet, View } from 'react-native';
import { CHART_LABEL, PALETTE } from '../../constants/tokens';
import { boxOf, type Label, type Line, type Mark } from '../../documents/charts/chart';
import { AppText } from '../layout';

/** A shape, with the width in points of the plot that it lies in. */
type Placed<Shape> = Shape & { across: number };

/** A thin view with round ends, turned about its middle. */
export function LineView({ from, to, colour, weight, across }: Placed<Line>) {
  const [run, rise] = [(to.x - from.x) * across, to.y - from.y];
  const length = Math.hypot(run, rise) + weight;
  return (
    <View
      style={{
        position: 'absolute',
        width: length,
        height: weight,
        borderRadius: weight / 2,
        backgroundColor: PALETTE[colour],
        // Layout snaps to whole pixels and a transform does not, so a curve's segments meet.
        transform: [
          { translateX: from.x * across + (run - length) / 2 },
          { translateY: from.y + (rise - weight) / 2 },
          { rotate: `${Math.atan2(rise, run).toFixed(4)}rad` },
        ],
      }}
    />
  );
}

export function MarkView({ x, y, sign, across }: Placed<Mark>) {
  const { width, height, radius, degrees, fill, border } = boxOf(sign);
  return (
    <View
      style={{
        position: 'absolute',
        width,
        height,
        borderRadius: radius,
        borderWidth: border,
        borderColor: PALETTE[sign.colour],
        backgroundColor: PALETTE[fill],
        transform: [
          { translateX: x * across - width / 2 },
          { translateY: y - height / 2 },
          { rotate: `${degrees}deg` },
        ],
      }}
    />
  );
}

const ANCHORS = {
  start: { before: 0, alignItems: 'flex-start' },
  middle: { before: 0.5, alignItems: 'center' },
  end: { before: 1, alignItems: 'flex-end' },
} as const;

/** Its box is the widest that can hang on its anchor without leaving the plot's margins. */
export function LabelView({
  x,
  y,
  text,
  anchor,
  colour,
  shift = 0,
  isStrong,
  across,
  left,
  right,
}: Placed<Label> & { left: number; right: number }) {
  const { before, alignItems } = ANCHORS[anchor];
  const at = x * across + shift;
  const width = Math.min(
    before > 0 ? (left + at) / before : Infinity,
    before < 1 ? (across + right - at) / (1 - before) : Infinity,
  );
  return (
    <View
      style={[
        styles.label,
        { left: at - before * width, top: y - CHART_LABEL.lineHeight, width, alignItems },
      ]}
    >
      <AppText
        kind={isStrong ? 'badge' : 'caption'}
        colour={colour}
        maxFontSizeMultiplier={CHART_LABEL.growth}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: 2 * CHART_LABEL.lineHeight, justifyContent: 'center' },
});
