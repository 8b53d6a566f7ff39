import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CHART_LABEL } from '../../constants/tokens';
import type { Chart } from '../../documents/charts/chart';
import { LabelView, LineView, MarkView } from './shapes';

/** One image to a screen reader. It has its height before it is measured, so the page does not jump. */
export function PlotView({ plot, alternative }: Pick<Chart, 'plot' | 'alternative'>) {
  const [width, setWidth] = useState(0);
  const growth = Math.min(useWindowDimensions().fontScale, CHART_LABEL.growth);
  const [left, right] = [plot.margin.left * growth, plot.margin.right * growth];
  const across = width - left - right;
  return (
    <View
      accessible
      role="img"
      aria-label={alternative}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        style={{ height: plot.height, marginLeft: left, marginRight: right, pointerEvents: 'none' }}
      >
        {across > 0 && (
          <>
            {plot.lines.map((line, i) => (
              <LineView key={i} {...line} across={across} />
            ))}
            {plot.marks.map((mark, i) => (
              <MarkView key={i} {...mark} across={across} />
            ))}
            {plot.labels.map((label, i) => (
              <LabelView key={i} {...label} across={across} left={left} right={right} />
            ))}
          </>
        )}
      </View>
    </View>
  );
}
