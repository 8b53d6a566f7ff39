import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { useStack } from '../../context/routes';
import { arrange } from './arrange';
import { GlyphButton, LinkButton } from './buttons';
import { Txt } from './Txt';
import { useRoom } from './useRoom';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** The first screen has no back arrow. */
  isFirst?: boolean;
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, isFirst, actions }: TopBarProps) {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <View style={[arrange.content, styles.bar, isFirst && styles.unled]}>
      {!isFirst && (
        <GlyphButton
          icon="arrow-left"
          label={t('action.back')}
          onPress={() => stack.isFocused() && stack.goBack()}
        />
      )}
      <View style={[arrange.fill, !actions && styles.spaced]}>
        <Txt
          kind="screenTitle"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.25}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt kind="badge" colour="subtitle" numberOfLines={1}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

/** Returns home. The label gives way on a narrow screen. */
export function HomeButton() {
  const { t } = useLocale();
  const stack = useStack();
  const { isCramped } = useRoom();
  const button = {
    icon: 'bookshelf',
    colour: 'blue',
    label: t('action.library'),
    onPress: () => stack.popTo('Library'),
  } as const;
  return isCramped ? (
    <GlyphButton {...button} />
  ) : (
    <View style={styles.spaced}>
      <LinkButton {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: 68, padding: SPACE.xs },
  unled: { paddingLeft: SPACE.lg },
  spaced: { paddingRight: SPACE.md },
});
