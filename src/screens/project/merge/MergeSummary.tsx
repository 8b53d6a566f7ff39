import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { CountTile } from '../../../components/CountTile';
import { Notice } from '../../../components/feedback/Notice';
import { AppText, FigureLine, layouts, PlainCard } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { Side } from '../../../core/merging/mergeRecord';
import { totalByChoice, type Arrival } from '../../../core/merging/preview';
import { totalsOf } from '../../../core/projects/totals';
import { totalLabel } from '../../../locales/describeProject';
import type { MergeOffer } from '../../../services/transfer/mergeProject';
import { CHANGE_TONES } from './ArrivalCard';

const TILE_TONES = { ...CHANGE_TONES, photos: 'blue', conflicts: 'amber' } as const;
export type Tile = keyof typeof TILE_TONES;

interface MergeSummaryProps {
  offer: MergeOffer;
  arrivals: Arrival[];
  /** Null until every conflict has its answer. */
  sides: ReadonlyMap<string, Side> | null;
  onShow(tile: Tile): void;
}

/** The counts, and the total before and after. */
export function MergeSummary({ offer, arrivals, sides, onShow }: MergeSummaryProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const { mine, project, conflicts } = offer;
  const answers = useDeferredValue(sides);
  const totalWith = useMemo(() => (offer.conflicts.length > 0 ? totalByChoice(offer) : null), [offer]);
  const chosen = useMemo(() => answers && totalWith?.(answers), [answers, totalWith]);
  const before = totalsOf(mine);
  const after = chosen ?? { ...totalsOf(project), currency: project.currency };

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
      <View>
        <FigureLine
          label={totalLabel(before, locale, t('merge.before'))}
          figure={`${mine.currency} ${print.money(before.total)}`}
        />
        <FigureLine
          colour="green"
          label={totalLabel(after, locale, t('merge.after'))}
          figure={`${after.currency} ${print.money(after.total)}`}
          remark={answers ? undefined : t('merge.provisional')}
        />
      </View>
      {arrivals.length + conflicts.length === 0 && <AppText>{t('merge.onlyOrder')}</AppText>}
      {mine.status === 'complete' && <Notice text={t('merge.becomesDraft')} />}
    </PlainCard>
  );
}
