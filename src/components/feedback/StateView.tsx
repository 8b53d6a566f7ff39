import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { MEASURE, PALETTE, SPACE } from '../../constants/tokens';
import { arrange } from '../layout/arrange';
import { Pill, type ButtonSpec } from '../layout/buttons';
import { Glyph, type GlyphName } from '../layout/Glyph';
import { Txt } from '../layout/Txt';

interface StateViewProps {
  /** Without one, the state is an error. */
  icon?: GlyphName;
  title: string;
  hint: string;
  action?: ButtonSpec;
}

/** An empty or failed page, with what to do next. */
export function StateView({ icon, title, hint, action }: StateViewProps) {
  return (
    <ScrollView contentContainerStyle={styles.state}>
      <Glyph name={icon ?? 'alert-circle-outline'} size="state" colour={icon ? 'subtitle' : 'red'} />
      <Txt kind="section" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Txt>
      <Txt colour="subtitle" style={styles.text}>
        {hint}
      </Txt>
      {action && (
        <View style={[arrange.row, styles.action]}>
          <Pill filled {...action} />
        </View>
      )}
    </ScrollView>
  );
}

export function WaitingView({ label }: { label: string }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={PALETTE.blue} aria-label={label} />
      <Txt colour="subtitle" style={styles.text}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MEASURE.dialog,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl,
  },
  text: { textAlign: 'center', flexShrink: 0 },
  action: { alignSelf: 'stretch' },
});
