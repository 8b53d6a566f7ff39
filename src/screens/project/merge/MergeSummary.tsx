import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountTile } from '../../../components/CountTile';
import { Notice } from '../../../components/feedback/Notice';
import { AppText, layouts, PlainCard } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { Arrival } from '../../../core/merging/preview';
import type { MergeOffer } from '../../../services/transfer/mergeProject';
import { CHANGE_TONES } from './ArrivalCard';

const TILE_TONES = { ...CHANGE_TONES, photos: 'blue', conflicts: 'amber' } as const;
export type Tile = keyof typeof TILE_TONES;

interface MergeSummaryProps {
  offer: MergeOffer;
  arrivals: Arrival[];
  /** The totals. */
  children: ReactNode;
  onShow(tile: Tile): void;
}

/** What the merge would do, in counts. */
export function MergeSummary({ offer, arrivals, children, onShow }: MergeSummaryProps) {
  const { t } = useLocale();
  const { mine, conflicts } = offer;

  function countOf(tile: Tile) {
    if (tile === 'conflicts') return conflicts.length;
    if (tile === 'photos') return arrivals.reduce((sum, { newPhotos }) => sum + newPhotos, 0);
    return arrivals.filter(({ change }) => change === tile).length;
  }

  return (
    <PlainCard>
      <AppText>{t('merge.hint')}</AppText>
      <View style={layouts.wrap}>
        {(Object.keys(TILE_TONES) as Tile[]).map((tile) => (
          <CountTile
            key={tile}
            name={t(`merge.tile.${tile}`)}
            count={countOf(tile)}
            tone={TILE_TONES[tile]}
            onPress={() => onShow(tile)}
          />
        ))}
      </View>
      {children}
      {arrivals.length + conflicts.length === 0 && <AppText>{t('merge.onlyOrder')}</AppText>}
      {mine.status === 'complete' && <Notice text={t('merge.becomesDraft')} />}
    </PlainCard>
  );
}
