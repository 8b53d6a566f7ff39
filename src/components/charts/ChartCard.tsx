import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { KEY_CELL, type Chart } from '../../documents/charts/chart';
import { AppText, layouts, Panel, type IconName } from '../layout';
import { PlotView } from './PlotView';
import { MarkView } from './shapes';

function ChartPanel({ icon, chart }: { icon: IconName; chart: Chart }) {
  const { title, measure, alternative, plot, key, note } = chart;
  return (
    <Panel icon={icon} title={title}>
      <View style={layouts.tight}>
        <AppText kind="caption" colour="subtitle">
          {measure}
        </AppText>
        <PlotView plot={plot} alternative={alternative} />
      </View>
      <View style={styles.key}>
        {key.map(({ sign, text }, i) => (
          <View key={i} style={styles.entry}>
            <View style={styles.sign}>
              <MarkView x={0.5} y={KEY_CELL / 2} sign={sign} across={KEY_CELL} />
            </View>
            <AppText kind="caption" isFigure>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {note && (
        <AppText kind="caption" colour="secondary">
          {note}
        </AppText>
      )}
    </Panel>
  );
}

/** Most edits leave a chart as it was, and comparing its data costs far less than drawing its views. */
export const ChartCard = memo(ChartPanel, (before, now) => JSON.stringify(before) === JSON.stringify(now));

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  sign: { width: KEY_CELL, height: KEY_CELL },
});
