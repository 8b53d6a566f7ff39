import { Children, isValidElement, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useSoughtField } from '../../context/routes';
import type { Field } from '../../core/fields/field';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layouts } from './layouts';
import { Touchable } from './Touchable';

interface PanelHeading {
  icon: IconName;
  title: string;
  /** A short remark at the right. */
  aside?: string;
}

function Heading({ icon, title, aside, isPlain }: PanelHeading & { isPlain?: boolean }) {
  return (
    <View style={[layouts.spread, styles.heading]}>
      <View style={[layouts.row, styles.title]}>
        <Icon name={icon} size="title" />
        <AppText kind="cardTitle" {...(!isPlain && { role: 'heading', 'aria-level': 2 })}>
          {title}
        </AppText>
      </View>
      {aside ? (
        <AppText kind="caption" colour="secondary">
          {aside}
        </AppText>
      ) : null}
    </View>
  );
}

export function PlainCard({ children, ref }: { children: ReactNode; ref?: Ref<View> }) {
  return (
    <View ref={ref} style={[layouts.card, styles.padded]}>
      {children}
    </View>
  );
}

/** A card under an icon and a title. */
export function Panel({
  children,
  ref,
  icon,
  title,
  aside,
}: PanelHeading & { children: ReactNode; ref?: Ref<View> }) {
  return (
    <PlainCard ref={ref}>
      <Heading icon={icon} title={title} aside={aside} />
      {children}
    </PlainCard>
  );
}

/** A form gives each control its field, so a panel can tell what it holds without drawing it. */
const holds = (children: ReactNode, field: string): boolean =>
  Children.toArray(children).some(
    (child) =>
      isValidElement<{ field?: Field; children?: ReactNode }>(child) &&
      (child.props.field?.name === field || holds(child.props.children, field)),
  );

/** A card that expands in place, for detail that is folded until it, or a field in it, is asked for. */
export function FoldedPanel({
  children,
  startsOpen = false,
  icon,
  title,
  aside,
}: PanelHeading & { children: ReactNode; startsOpen?: boolean }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const { field } = useSoughtField();
  if (!isOpen && field && holds(children, field)) setOpen(true);
  return (
    <View style={layouts.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={[styles.padded, layouts.row]}>
        <Heading icon={icon} title={title} aside={aside} isPlain />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="title" colour="subtitle" />
      </Touchable>
      {isOpen && <View style={[styles.padded, styles.unfolded]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: SPACE.lg, gap: SPACE.md },
  unfolded: { paddingTop: 0 },
  heading: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
