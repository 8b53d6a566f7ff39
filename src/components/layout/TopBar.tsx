import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { useStack } from '../../context/routes';
import { layouts } from './layouts';
import { IconButton, LinkButton, type IconButtonSpec } from './buttons';
import { AppText } from './AppText';
import { useScreenWidth } from './useScreenWidth';

/** A phone would shrink a longer title as far as 4 points, and ignores `minimumFontScale`. It is cut short instead. */
const LONGEST_FITTED_TITLE = 24;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** The first screen has no back arrow. */
  isFirst?: boolean;
  /** For a screen that stands in for another, and so is not on the stack. */
  onBack?(): void;
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, isFirst, onBack, actions }: TopBarProps) {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <View style={[layouts.content, styles.bar, isFirst && styles.unled]}>
      {!isFirst && (
        <IconButton
          icon="arrow-left"
          label={t('action.back')}
          onPress={onBack ?? (() => stack.isFocused() && stack.goBack())}
        />
      )}
      <View style={[layouts.fill, !actions && styles.spaced]}>
        <AppText
          kind="screenTitle"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          adjustsFontSizeToFit={title.length <= LONGEST_FITTED_TITLE}
          maxFontSizeMultiplier={1.25}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText kind="badge" colour="subtitle" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

/** Returns home: to the library, unless told otherwise. The label gives way on a narrow screen. */
export function HomeButton(elsewhere: Partial<IconButtonSpec>) {
  const { t } = useLocale();
  const stack = useStack();
  const { isCramped } = useScreenWidth();
  const button = {
    icon: 'bookshelf',
    colour: 'blue',
    label: t('action.library'),
    onPress: () => stack.popTo('Library'),
    ...elsewhere,
  } as const;
  return isCramped ? (
    <IconButton {...button} />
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
