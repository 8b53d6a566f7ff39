import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, ChipButton, layouts, LinkButton } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { Difference, Side } from '../../../core/merging/mergeRecord';
import { arrivalsOf, type Arrival } from '../../../core/merging/preview';
import type { MergeOffer } from '../../../services/transfer/mergeProject';
import { ArrivalCard } from './ArrivalCard';
import { ConflictCard, SIDES } from './ConflictCard';
import { MergeSummary, type Tile } from './MergeSummary';
import { MergeTotals } from './MergeTotals';

interface MergeListProps {
  offer: MergeOffer;
  sides: ReadonlyMap<string, Side>;
  onChoose(conflicts: Difference[], side: Side): void;
}

type Row = 'conflicts' | 'arrivals' | Difference | Arrival;

const keyOf = (row: Row) => (typeof row === 'string' ? row : 'key' in row ? row.key : `+${row.ownerId}`);

const Heading = ({ children }: { children: string }) => (
  <AppText kind="section" role="heading" aria-level={2}>
    {children}
  </AppText>
);

/** Its shortcuts answer what is still open, so that they undo no choice made by hand. */
function ConflictsHeading({ offer: { conflicts }, sides, onChoose }: MergeListProps) {
  const { t } = useLocale();
  const isPartWay = sides.size > 0 && sides.size < conflicts.length;
  return (
    <View style={layouts.stack}>
      <View>
        <Heading>{t('merge.tile.conflicts')}</Heading>
        <AppText colour="subtitle">{t('merge.conflictsHint')}</AppText>
      </View>
      {conflicts.length > 1 && (
        <View style={layouts.wrap}>
          {SIDES.map((side) => (
            <ChipButton
              key={side}
              label={t(`merge.${isPartWay ? 'rest' : 'all'}.${side}`)}
              onPress={() =>
                onChoose(isPartWay ? conflicts.filter(({ key }) => !sides.has(key)) : conflicts, side)
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** The summary, the conflicts, and what comes in. A tile narrows the list to what it counts. */
export function MergeList(props: MergeListProps) {
  const { offer, sides, onChoose } = props;
  const { t } = useLocale();
  const [only, setOnly] = useState<Tile | null>(null);
  const arrivals = useMemo(() => arrivalsOf(offer.incoming, offer.mine.id), [offer]);
  const rows = useMemo(() => {
    const under = (heading: Row, members: Row[]) => (members.length > 0 ? [heading, ...members] : []);
    const isShown = ({ change, newPhotos }: Arrival) =>
      !only || (only === 'photos' ? newPhotos > 0 : change === only);
    return [
      ...under('conflicts', !only || only === 'conflicts' ? offer.conflicts : []),
      ...under('arrivals', arrivals.filter(isShown)),
    ];
  }, [offer, arrivals, only]);

  function draw(row: Row) {
    if (row === 'conflicts') return <ConflictsHeading {...props} />;
    if (row === 'arrivals') return <Heading>{t('merge.arrivals')}</Heading>;
    if ('change' in row) return <ArrivalCard offer={offer} arrival={row} />;
    return <ConflictCard offer={offer} conflict={row} chosen={sides.get(row.key)} onChoose={onChoose} />;
  }

  return (
    <FlatList
      data={rows}
      extraData={sides}
      keyExtractor={keyOf}
      initialNumToRender={10}
      windowSize={5}
      contentContainerStyle={[layouts.content, styles.list]}
      ListHeaderComponent={
        <>
          <MergeSummary
            offer={offer}
            arrivals={arrivals}
            onShow={(tile) => setOnly(tile === only ? null : tile)}
          >
            <MergeTotals offer={offer} sides={sides.size === offer.conflicts.length ? sides : null} />
          </MergeSummary>
          {only && (
            <View style={layouts.spread}>
              <AppText colour="subtitle" aria-live="polite">
                {t(rows.length > 0 ? 'merge.only' : 'merge.none', { name: t(`merge.tile.${only}`) })}
              </AppText>
              <LinkButton label={t('merge.showAll')} onPress={() => setOnly(null)} />
            </View>
          )}
        </>
      }
      renderItem={({ item }) => <View style={styles.row}>{draw(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.lg },
  row: { paddingTop: SPACE.md },
});
