import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { AppText, Icon, layouts, Touchable } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import { yearOf } from '../../../core/days';
import type { Valuation } from '../../../core/valuation';
import { assetName } from '../../../locales/describeProject';
import { describeFinding } from './describeFinding';

const TONES = { found: 'green', missing: 'red', excluded: 'blue' } as const;

interface WalkRowProps {
  own: Valuation;
  isOpen?: boolean;
  onOpen(id?: string): void;
}

/** What tells an asset from its neighbours. It is a closed row, and the head of the open card. */
export const WalkRow = memo(function WalkRow({ own, isOpen = false, onOpen }: WalkRowProps) {
  const locale = useLocale();
  const { t } = locale;
  const { sighting, asset } = own;
  const detail = [
    asset.location.trim(),
    isOpen && `${asset.brand} ${asset.model}`.trim(),
    asset.serial && t('visit.serial', { serial: asset.serial }),
    isOpen && asset.acquisitionDate && t('visit.acquired', { year: String(yearOf(asset.acquisitionDate)) }),
    sighting === 'excluded' && own.exclusionReason,
  ]
    .filter(Boolean)
    .join(' · ');
  const mostLines = isOpen ? undefined : 3;
  return (
    <Touchable
      aria-expanded={isOpen}
      onPress={() => onOpen(isOpen ? undefined : own.id)}
      style={[layouts.row, !isOpen && [layouts.card, styles.closed]]}
    >
      <View style={styles.words}>
        <AppText kind={isOpen ? 'cardTitle' : 'strong'} numberOfLines={mostLines}>
          {assetName(own, locale)}
        </AppText>
        {detail !== '' && (
          <AppText kind="caption" colour="subtitle" numberOfLines={mostLines}>
            {detail}
          </AppText>
        )}
        {sighting !== 'unchecked' && (
          <Badge
            tone={TONES[sighting]}
            label={describeFinding({ sighting, condition: asset.condition }, locale)}
          />
        )}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="title" colour="secondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  closed: { marginTop: SPACE.sm, padding: SPACE.md },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
