import { StyleSheet, View } from 'react-native';
import { PALETTE, RADIUS, SPACE, type Tone } from '../../constants/tokens';
import { Txt } from '../layout/Txt';

/** A small badge: Draft, Complete, Ready, Incomplete. */
export function Tag({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: PALETTE[`${tone}Tint`] }]}>
      <Txt kind="badge" colour={tone}>
        {label}
      </Txt>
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
