import { StyleSheet, View } from 'react-native';
import { PALETTE, RADIUS, SPACE, type Tone } from '../../constants/tokens';
import { AppText } from '../layout/AppText';

/** A small badge: Draft, Complete, Ready, Incomplete. */
export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: PALETTE[`${tone}Tint`] }]}>
      <AppText kind="badge" colour={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
