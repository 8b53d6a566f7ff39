import { StyleSheet, useWindowDimensions } from 'react-native';
import { PALETTE, RADIUS, SPACE, type Colour } from '../constants/tokens';
import { useLocale } from '../context/settings';
import { AppText, Icon, layouts, Touchable, type IconName } from './layout';

/** Room for a name's longest word, in points. */
const LEAST_WIDTH = 76;

interface CountTileProps {
  name: string;
  count: number;
  tone: Colour;
  /** With an icon it is a card on the page; without, an inset in a card. */
  icon?: IconName;
  onPress(): void;
}

/** A count that leads to what it counts. Three fit in a row. */
export function CountTile({ name, count, tone, icon, onPress }: CountTileProps) {
  const { print } = useLocale();
  const { fontScale } = useWindowDimensions();
  const colour = count > 0 ? tone : 'secondary';
  return (
    <Touchable
      aria-label={`${name}: ${print.money(count)}`}
      onPress={onPress}
      style={[icon ? layouts.card : styles.inset, styles.tile, { flexBasis: LEAST_WIDTH * fontScale }]}
    >
      {icon && <Icon name={icon} colour={colour} />}
      <AppText kind="section" colour={icon ? 'text' : colour} isFigure>
        {print.money(count)}
      </AppText>
      <AppText kind="caption" colour="secondary" style={layouts.centred}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  inset: { backgroundColor: PALETTE.inset },
});
