import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, layouts, PlainCard, Touchable, useScreenWidth } from '../../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { Difference, Side } from '../../../core/merging/mergeRecord';
import type { MergeOffer } from '../../../services/transfer/mergeProject';
import { describeConflict, ownerName, photosIn } from './describeDifference';
import { PhotoStrip } from './PhotoStrip';

export const SIDES = ['mine', 'theirs'] as const;

interface ConflictCardProps {
  offer: MergeOffer;
  conflict: Difference;
  chosen?: Side;
  onChoose(conflicts: Difference[], side: Side): void;
}

/** Mine beside theirs. */
export const ConflictCard = memo(function ConflictCard({
  offer,
  conflict,
  chosen,
  onChoose,
}: ConflictCardProps) {
  const locale = useLocale();
  const { fitsTables } = useScreenWidth();
  const name = ownerName(conflict.ownerId, offer, locale);
  const words = describeConflict(conflict, offer, locale);
  return (
    <PlainCard>
      <View>
        <AppText kind="cardTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText colour="subtitle">{words.label}</AppText>
      </View>
      <PhotoStrip photos={photosIn(conflict)} />
      <View role="radiogroup" aria-label={`${name}: ${words.label}`} style={layouts.wrap}>
        {SIDES.map((side) => {
          const isOn = side === chosen;
          return (
            <Touchable
              key={side}
              role="radio"
              aria-checked={isOn}
              aria-label={`${locale.t(`merge.side.${side}`)}: ${words[side]}`}
              onPress={() => onChoose([conflict], side)}
              style={[
                fitsTables ? layouts.fill : styles.alone,
                layouts.tight,
                styles.side,
                isOn && styles.chosen,
              ]}
            >
              <View style={layouts.row}>
                <Icon
                  name={isOn ? 'radiobox-marked' : 'radiobox-blank'}
                  size="title"
                  colour={isOn ? 'blue' : 'secondary'}
                />
                <AppText kind="label" colour={isOn ? 'blue' : 'subtitle'}>
                  {locale.t(`merge.side.${side}`)}
                </AppText>
              </View>
              <AppText colour={conflict[side] ? 'text' : 'red'}>{words[side]}</AppText>
            </Touchable>
          );
        })}
      </View>
    </PlainCard>
  );
});

const styles = StyleSheet.create({
  alone: { width: '100%' },
  side: { padding: SPACE.sm, borderWidth: 1, borderColor: PALETTE.fieldBorder, borderRadius: RADIUS.card },
  chosen: { borderColor: PALETTE.blue, backgroundColor: PALETTE.chosen },
});
