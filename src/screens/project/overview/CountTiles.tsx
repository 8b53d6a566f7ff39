import { View } from 'react-native';
import { CountTile } from '../../../components/CountTile';
import { layouts } from '../../../components/layout';
import { useRouteId, useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Totals } from '../../../core/projects/totals';

/** Each count leads to the assets that it counts. */
export function CountTiles({ totals }: { totals: Totals }) {
  const { t } = useLocale();
  const stack = useStack();
  const id = useRouteId();
  const tiles = [
    { show: undefined, icon: 'format-list-bulleted', count: totals.assets },
    { show: 'unchecked', icon: 'eye-outline', count: totals.unchecked },
    { show: 'attention', icon: 'alert-circle-outline', count: totals.unvalued + totals.questions },
  ] as const;
  return (
    <View style={layouts.wrap}>
      {tiles.map(({ show, icon, count }) => (
        <CountTile
          key={icon}
          name={t(`overview.tile.${show ?? 'all'}`)}
          count={count}
          icon={icon}
          tone={show === 'attention' ? 'amber' : 'blue'}
          onPress={() => stack.navigate('ProjectAssets', { id, show })}
        />
      ))}
    </View>
  );
}
