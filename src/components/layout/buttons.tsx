import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton as PaperIconButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { MEASURE, PALETTE, RADIUS, SPACE, TYPE_SCALE, type Colour } from '../../constants/tokens';
import { layouts } from './layouts';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

export interface ButtonSpec {
  label: string;
  icon?: IconName;
  colour?: Colour;
  disabled?: boolean;
  onPress(): void;
}

export type IconButtonSpec = ButtonSpec & { icon: IconName };

/** Roughly the room that a label's character and a pill's icon and padding take, in points. Usual labels get equal pills. */
const PILL_ROOM = { usualLabel: 10, character: 7.5, rest: 54 };

/** Filled for a screen's main action, outlined for the others. Pills share a row, and wrap before a label is cut. */
export function ActionButton({
  label,
  icon,
  colour = 'blue',
  disabled,
  onPress,
  filled,
  isSnug,
}: ButtonSpec & {
  filled?: boolean;
  /** Asks only for the room of its own label, so that three can share a row. */
  isSnug?: boolean;
}) {
  const { fontScale, width } = useWindowDimensions();
  // Paper's button is costly to draw, so a new handler alone does not redraw it.
  const press = useLatestCallback(() => onPress());
  const flexBasis = Math.min(
    Math.max(label.length, isSnug ? 0 : PILL_ROOM.usualLabel) * PILL_ROOM.character * fontScale +
      PILL_ROOM.rest,
    width * 0.7,
  );
  // Paper's label has one line, so large text stops growing where it fills the screen.
  const fillingScale = (width - 2 * SPACE.lg - PILL_ROOM.rest) / (label.length * PILL_ROOM.character);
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
        maxFontSizeMultiplier={Math.max(1, fillingScale)}
        compact
      >
        {label}
      </Button>
    </View>
  );
}

export function LinkButton({ label, icon, colour = 'blue', disabled, onPress }: ButtonSpec) {
  const press = useLatestCallback(() => onPress());
  return (
    <Touchable key={label} disabled={disabled} onPress={press} style={[layouts.row, styles.link]}>
      {icon && <Icon name={icon} size="title" colour={colour} />}
      <AppText kind="strong" colour={colour}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, colour = 'text', disabled, onPress }: IconButtonSpec) {
  const press = useLatestCallback(() => onPress());
  return (
    <PaperIconButton
      // Paper's grey for a disabled icon is lost on the dark viewer.
      icon={() => <Icon name={icon} colour={colour} />}
      accessibilityLabel={label}
      iconColor={PALETTE[colour]}
      disabled={disabled}
      onPress={press}
      hitSlop={0}
      style={[styles.icon, disabled && layouts.disabled]}
      contentStyle={{ borderRadius: RADIUS.card }}
    />
  );
}

/** One of a pair of sources, such as camera and gallery. */
export function TileButton({ label, icon, disabled, onPress }: IconButtonSpec) {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size="tile" />
      <AppText kind="strong" colour="blue" style={layouts.centred}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** With `isOn` it is one of a set of choices; without, a one-tap shortcut. */
export function ChipButton({ label, icon, isOn, onPress }: ButtonSpec & { isOn?: boolean }) {
  const iconName = isOn ? 'check' : icon;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'radio'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[layouts.row, styles.chip, isOn && styles.chipOn]}
    >
      {iconName && <Icon name={iconName} size="detail" />}
      <AppText kind="strong" colour={isOn ? 'blue' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1 },
  pill: { borderRadius: RADIUS.pill },
  filled: { padding: 1 },
  pillLabel: { fontWeight: TYPE_SCALE.strong.fontWeight },
  pillContent: { minHeight: MEASURE.touch, paddingHorizontal: SPACE.xs },
  link: { alignSelf: 'flex-start', gap: SPACE.xs, maxWidth: '100%' },
  // Paper would clip the browser's focus ring.
  icon: { width: MEASURE.touch, height: MEASURE.touch, margin: 0, overflow: 'visible' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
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
