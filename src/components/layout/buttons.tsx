import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { MEASURE, PALETTE, RADIUS, SPACE, TYPE_SCALE, type Colour } from '../../constants/tokens';
import { arrange } from './arrange';
import { Glyph, type GlyphName } from './Glyph';
import { Touch } from './Touch';
import { Txt } from './Txt';

export interface ButtonSpec {
  label: string;
  icon?: GlyphName;
  colour?: Colour;
  disabled?: boolean;
  onPress(): void;
}

/** Roughly the room that a label's character and a pill's icon and padding take, in points. Usual labels get equal pills. */
const PILL_ROOM = { usualLabel: 10, character: 7.5, rest: 54 };

/** Filled for a screen's main action, outlined for the others. Pills share a row, and wrap before a label is cut. */
export function Pill({
  label,
  icon,
  colour = 'blue',
  disabled,
  onPress,
  filled,
}: ButtonSpec & { filled?: boolean }) {
  const { fontScale, width } = useWindowDimensions();
  // Paper's button is costly to draw, so a new handler alone does not redraw it.
  const press = useLatestCallback(() => onPress());
  const flexBasis = Math.min(
    Math.max(label.length, PILL_ROOM.usualLabel) * PILL_ROOM.character * fontScale + PILL_ROOM.rest,
    width * 0.7,
  );
  return (
    // On iOS, Paper splits a button's style between two views, so its size is set from outside.
    <View style={[styles.slot, { flexBasis }]}>
      <Button
        // Under another label it is another control, which a double tap must not reach.
        key={label}
        mode={filled ? 'contained' : 'outlined'}
        icon={icon}
        buttonColor={filled ? PALETTE[colour] : undefined}
        disabled={disabled}
        onPress={press}
        style={[styles.pill, filled && styles.filled]}
        contentStyle={styles.pillContent}
        labelStyle={styles.pillLabel}
        compact
      >
        {label}
      </Button>
    </View>
  );
}

export function LinkButton({ label, icon, colour = 'blue', disabled, onPress }: ButtonSpec) {
  return (
    <Touch key={label} disabled={disabled} onPress={() => onPress()} style={[arrange.row, styles.link]}>
      {icon && <Glyph name={icon} size="title" colour={colour} />}
      <Txt kind="strong" colour={colour}>
        {label}
      </Txt>
    </Touch>
  );
}

export function GlyphButton({
  label,
  icon,
  colour = 'text',
  disabled,
  onPress,
}: ButtonSpec & { icon: GlyphName }) {
  return (
    <Touch aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.middle}>
      <Glyph name={icon} colour={colour} />
    </Touch>
  );
}

/** One of a pair of sources, such as camera and gallery. */
export function TileButton({ label, icon, disabled, onPress }: ButtonSpec & { icon: GlyphName }) {
  return (
    <Touch disabled={disabled} onPress={() => onPress()} style={[styles.middle, styles.tile]}>
      <Glyph name={icon} size="tile" />
      <Txt kind="strong" colour="blue" style={arrange.centred}>
        {label}
      </Txt>
    </Touch>
  );
}

/** With `isOn` it is one of a set of choices; without, a one-tap shortcut. */
export function ChipButton({ label, icon, isOn, onPress }: ButtonSpec & { isOn?: boolean }) {
  const glyph = isOn ? 'check' : icon;
  return (
    <Touch
      role={isOn === undefined ? 'button' : 'radio'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[arrange.row, styles.chip, isOn && styles.chipOn]}
    >
      {glyph && <Glyph name={glyph} size="detail" />}
      <Txt kind="strong" colour={isOn ? 'blue' : 'text'}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1 },
  pill: { borderRadius: RADIUS.pill },
  filled: { padding: 1 },
  pillLabel: { fontWeight: TYPE_SCALE.strong.fontWeight },
  pillContent: { minHeight: MEASURE.touch, paddingHorizontal: SPACE.xs },
  link: { alignSelf: 'flex-start', gap: SPACE.xs, maxWidth: '100%' },
  middle: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: PALETTE.tonal,
  },
  chip: {
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: PALETTE.fieldBorder,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.surface,
  },
  chipOn: { backgroundColor: PALETTE.blueTint, borderColor: PALETTE.blueTint },
});
