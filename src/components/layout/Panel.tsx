import { Children, isValidElement, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useSoughtField } from '../../context/routes';
import { arrange } from './arrange';
import { Glyph, type GlyphName } from './Glyph';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface PanelHeading {
  icon: GlyphName;
  title: string;
  /** A short remark at the right. */
  aside?: string;
}

function Heading({ icon, title, aside, isPlain }: PanelHeading & { isPlain?: boolean }) {
  return (
    <View style={[arrange.spread, styles.heading]}>
      <View style={[arrange.row, styles.title]}>
        <Glyph name={icon} size="title" />
        <Txt kind="cardTitle" {...(!isPlain && { role: 'heading', 'aria-level': 2 })}>
          {title}
        </Txt>
      </View>
      {aside ? (
        <Txt kind="caption" colour="secondary">
          {aside}
        </Txt>
      ) : null}
    </View>
  );
}

export function Sheet({ children, ref }: { children: ReactNode; ref?: Ref<View> }) {
  return (
    <View ref={ref} style={[arrange.card, styles.padded]}>
      {children}
    </View>
  );
}

/** A card under an icon and a title. */
export function Panel({
  children,
  ref,
  ...heading
}: PanelHeading & { children: ReactNode; ref?: Ref<View> }) {
  return (
    <Sheet ref={ref}>
      <Heading {...heading} />
      {children}
    </Sheet>
  );
}

/** A form gives each of its fields its name, so a panel can tell what it holds without drawing it. */
const holds = (children: ReactNode, field: string): boolean =>
  Children.toArray(children).some(
    (child) =>
      isValidElement<{ field?: string; children?: ReactNode }>(child) &&
      (child.props.field === field || holds(child.props.children, field)),
  );

/** A card that expands in place, for detail that is folded until it, or a field in it, is asked for. */
export function FoldedPanel({
  children,
  startsOpen = false,
  ...heading
}: PanelHeading & { children: ReactNode; startsOpen?: boolean }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const { field } = useSoughtField();
  if (!isOpen && field && holds(children, field)) setOpen(true);
  return (
    <View style={arrange.card}>
      <Touch aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={[styles.padded, arrange.row]}>
        <Heading {...heading} isPlain />
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size="title" colour="subtitle" />
      </Touch>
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
