import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { layouts } from '../layout/layouts';
import { LinkButton, type ButtonSpec } from '../layout/buttons';
import { Icon } from '../layout/Icon';
import { AppText } from '../layout/AppText';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  text: string;
  tone?: 'amber' | 'red';
  /** What settles it. */
  action?: ButtonSpec;
  children?: ReactNode;
}

export function Notice({ text, tone = 'amber', action, children }: NoticeProps) {
  useAnnouncement(tone === 'red' && text);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: PALETTE[`${tone}Tint`] }, action && styles.acted]}
    >
      <Icon name="alert-circle-outline" size="title" colour={tone} />
      <View style={layouts.fill}>
        <AppText>{text}</AppText>
        {children}
        {action && <LinkButton {...action} colour={tone === 'red' ? 'red' : 'blue'} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.card },
  acted: { paddingBottom: 0 },
});
