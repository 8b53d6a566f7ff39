import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Icon, layouts, LinkButton, PhotoImage, Touchable } from '../../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../../constants/tokens';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Asset } from '../../../core/fields/asset';
import { LIMITS } from '../../../core/limits';
import type { Valuation } from '../../../core/valuation';
import type { Mark } from '../../../core/visit/steps';
import { ExcludeDialog } from './ExcludeDialog';
import { GradeStrip } from './GradeStrip';
import { NotedFields } from './NotedFields';
import { useSingleUse } from './useSingleUse';
import { WalkRow } from './WalkRow';

interface WalkCardProps {
  own: Valuation;
  isCameraBusy: boolean;
  onOpen(id?: string): void;
  onMark(finding: Mark): void;
  onNote(changes: Partial<Asset>): void;
  onPhoto(): void;
  onSplit(): void;
}

/** All that can be said of an asset on the spot. One card serves each asset in turn. */
export function WalkCard({ own, isCameraBusy, onOpen, onMark, onNote, onPhoto, onSplit }: WalkCardProps) {
  const { t } = useLocale();
  const stack = useStack();
  const [isNoting, setNoting] = useState(false);
  const [isExcluding, setExcluding] = useState(false);
  const notFound = useSingleUse(() => onMark({ sighting: 'missing', condition: null }));
  const { id, photos, quantity } = own;

  // Whatever holds typed text is closed before it can be drawn for another asset.
  const [servedId, setServedId] = useState(id);
  if (id !== servedId) {
    setServedId(id);
    setNoting(false);
    setExcluding(false);
  }

  return (
    <View style={[layouts.card, styles.card]}>
      <WalkRow isOpen own={own} onOpen={onOpen} />
      <GradeStrip
        grade={own.sighting === 'found' ? own.asset.condition : null}
        onGrade={(condition) => onMark({ sighting: 'found', condition })}
      />
      <View style={layouts.wrap}>
        <ActionButton
          isSnug
          icon="camera"
          label={t('visit.photo')}
          disabled={isCameraBusy || photos.length >= LIMITS.photos}
          onPress={onPhoto}
        />
        <ActionButton
          key={notFound.key}
          isSnug
          icon="help-rhombus-outline"
          label={t('sighting.missing')}
          onPress={notFound.press}
        />
      </View>
      {photos.length > 0 && (
        <View style={layouts.wrap}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('photos.numbered', { number: String(index + 1) })}
              onPress={() => stack.navigate('Photo', { id, index })}
              style={styles.thumbnail}
            >
              <PhotoImage
                uri={photo.localUri}
                placeholder={<Icon name="image-off-outline" colour="subtitle" />}
              />
            </Touchable>
          ))}
        </View>
      )}
      <View style={layouts.spread}>
        <LinkButton
          label={t(isNoting ? 'visit.hideNote' : 'visit.note')}
          onPress={() => setNoting(!isNoting)}
        />
        {typeof quantity === 'number' && quantity > 1 && (
          <LinkButton label={t('visit.split')} onPress={onSplit} />
        )}
        <LinkButton label={t('visit.exclude')} onPress={() => setExcluding(true)} />
        <LinkButton label={t('visit.sheet')} onPress={() => stack.navigate('Asset', { id })} />
      </View>
      {isNoting && <NotedFields own={own} onNote={onNote} />}
      {isExcluding && (
        <ExcludeDialog
          own={own}
          onExclude={(reason) => onMark({ sighting: 'excluded', reason })}
          onClose={() => setExcluding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, padding: SPACE.md, gap: SPACE.sm, backgroundColor: PALETTE.chosen },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    backgroundColor: PALETTE.surface,
  },
});
