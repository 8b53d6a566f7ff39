import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { AppText, Icon, layouts, PlainCard } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { Difference } from '../../../core/merging/mergeRecord';
import type { Arrival } from '../../../core/merging/preview';
import { counted } from '../../../locales/names';
import type { MergeOffer } from '../../../services/transfer/mergeProject';
import { describeIncoming, ownerName, photosIn } from './describeDifference';
import { PhotoStrip } from './PhotoStrip';

export const CHANGE_TONES = { added: 'green', changed: 'blue', deleted: 'red' } as const;

/** The badge tells of a whole asset, and new photos are counted. */
const needsLine = ({ kind, fields, mine }: Difference) =>
  kind.name === 'asset' ? fields.length > 0 : kind.name !== 'photo' || mine !== undefined;

/** What comes in for one asset, or for the project. */
export const ArrivalCard = memo(function ArrivalCard({
  offer,
  arrival,
}: {
  offer: MergeOffer;
  arrival: Arrival;
}) {
  const locale = useLocale();
  const { t } = locale;
  const { ownerId, change, differences, newPhotos } = arrival;
  const lines = differences
    .filter(needsLine)
    .flatMap((difference) => describeIncoming(difference, offer, locale));
  return (
    <PlainCard>
      <View style={layouts.spread}>
        <AppText kind="cardTitle" numberOfLines={2}>
          {ownerName(ownerId, offer, locale)}
        </AppText>
        {change !== 'project' && <Badge label={t(`merge.badge.${change}`)} tone={CHANGE_TONES[change]} />}
      </View>
      {lines.map(({ label, from, to }, i) => (
        <View key={i} accessible aria-label={from && t('merge.fromTo', { label, from, to })} role="group">
          <AppText kind="caption" colour="secondary">
            {label}
          </AppText>
          <AppText colour="subtitle">
            {from && (`${from}${to}`.includes('\n') ? `${from}\n→ ` : `${from} → `)}
            <AppText kind="strong">{to}</AppText>
          </AppText>
        </View>
      ))}
      {newPhotos > 0 && (
        <View style={layouts.row}>
          <Icon name="camera-outline" size="detail" />
          <AppText kind="strong">{t('merge.newPhotos', counted(newPhotos, locale))}</AppText>
        </View>
      )}
      <PhotoStrip photos={[...new Set(differences.flatMap(photosIn))]} />
    </PlainCard>
  );
});
