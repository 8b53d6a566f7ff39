import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { MEASURE, SPACE } from '../../constants/tokens';
import { layouts } from '../layout/layouts';
import { ActionButton, type ButtonSpec } from '../layout/buttons';
import { Icon, type IconName } from '../layout/Icon';
import { AppText } from '../layout/AppText';
import { Scroller } from '../layout/Scroller';

interface StateViewProps {
  /** Without one, the state is an error. */
  icon?: IconName;
  title: string;
  hint: string;
  action?: ButtonSpec;
}

/** An empty or failed page, with what to do next. */
export function StateView({ icon, title, hint, action }: StateViewProps) {
  return (
    <Scroller tabIndex={0} contentContainerStyle={styles.state}>
      <Icon name={icon ?? 'alert-circle-outline'} size="state" colour={icon ? 'subtitle' : 'red'} />
      <AppText kind="section" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      <AppText colour="subtitle" style={styles.text}>
        {hint}
      </AppText>
      {action && (
        <View style={[layouts.row, styles.action]}>
          <ActionButton filled {...action} />
        </View>
      )}
    </Scroller>
  );
}

export function WaitingView({ label, children }: { label: string; children?: ReactNode }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size={36} aria-label={label} />
      <AppText colour="subtitle" style={styles.text}>
        {label}
      </AppText>
      {children}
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
