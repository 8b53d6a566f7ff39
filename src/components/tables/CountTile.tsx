import { StyleSheet } from 'react-native';
import { PALETTE, RADIUS, SPACE, type Colour } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { AppText, layouts, Touchable } from '../layout';

interface CountTileProps {
  name: string;
  count: number;
  tone: Colour;
  onPress(): void;
}

/** How many of a table's lines are of one kind. Three fit in a row. */
export function CountTile({ name, count, tone, onPress }: CountTileProps) {
  const { print } = useLocale();
  return (
    <Touchable aria-label={`${name}: ${print.money(count)}`} onPress={onPress} style={styles.tile}>
      <AppText kind="screenTitle" colour={count > 0 ? tone : 'secondary'} isFigure>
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
    padding: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: PALETTE.inset,
  },
});
