import { StyleSheet, View } from 'react-native';
import { AppText, Icon, layouts, Touchable, useScreenWidth } from '../../../components/layout';
import { RADIUS, SPACE } from '../../../constants/tokens';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Totals } from '../../../core/projects/totals';

/** Each count leads to the assets that it counts. */
export function CountTiles({ totals }: { totals: Totals }) {
  const { t, print } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  const { fitsTables } = useScreenWidth();
  const tiles = [
    { show: undefined, icon: 'format-list-bulleted', count: totals.assets },
    { show: 'unchecked', icon: 'eye-outline', count: totals.unchecked },
    { show: 'attention', icon: 'alert-circle-outline', count: totals.unvalued + totals.questions },
  ] as const;
  return (
    <View style={[styles.tiles, fitsTables && styles.abreast]}>
      {tiles.map(({ show, icon, count }) => {
        const name = t(`overview.tile.${show ?? 'all'}`);
        return (
          <Touchable
            key={icon}
            aria-label={`${name}: ${print.money(count)}`}
            onPress={() => stack.navigate('ProjectAssets', { id, show })}
            style={[layouts.card, styles.tile, fitsTables && layouts.fill]}
          >
            <Icon name={icon} colour={show === 'attention' && count > 0 ? 'amber' : 'blue'} />
            <AppText kind="section" isFigure>
              {print.money(count)}
            </AppText>
            <AppText kind="caption" colour="secondary" style={layouts.centred}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACE.sm },
  abreast: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
});
