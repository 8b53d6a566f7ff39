import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/feedback/Tag';
import { arrange } from '../../components/layout/arrange';
import { GlyphButton } from '../../components/layout/buttons';
import { ASSET_GLYPHS, Glyph, type GlyphName } from '../../components/layout/Glyph';
import { PhotoImage } from '../../components/layout/PhotoImage';
import { Touch } from '../../components/layout/Touch';
import { Txt } from '../../components/layout/Txt';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { finalAmountText } from '../../locales/describeOutcome';
import type { LibraryEntry } from '../../services/database/listing';
import { shownTitle } from './shownTitle';
import { SwipeShortcuts } from './SwipeShortcuts';

export type EntryAction = 'press' | 'menu' | 'duplicate' | 'delete';

interface EntryCardProps {
  entry: LibraryEntry;
  /** Set while valuations are being chosen for an export. */
  isTicked?: boolean;
  onAction(action: EntryAction, entry: LibraryEntry): void;
}

const Detail = ({ icon, text }: { icon: GlyphName; text: string }) => (
  <View style={[arrange.row, styles.detail]}>
    <Glyph name={icon} size="detail" colour="secondary" />
    <Txt colour="secondary">{text}</Txt>
  </View>
);

export const EntryCard = memo(function EntryCard({ entry, isTicked, onAction }: EntryCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const { type, status, finalValue, leadPhotoUri } = entry;
  const title = shownTitle(entry, locale);
  const isChoosing = isTicked !== undefined;
  const typeGlyph = <Glyph name={ASSET_GLYPHS[type]} size="tile" />;

  return (
    <SwipeShortcuts
      onDuplicate={() => onAction('duplicate', entry)}
      onDelete={() => onAction('delete', entry)}
    >
      {(isSwiping) => (
        <View style={[arrange.card, isTicked && styles.chosen]}>
          <Touch
            role={isChoosing ? 'checkbox' : 'button'}
            aria-checked={isTicked}
            onPress={() => !isSwiping && onAction('press', entry)}
            style={styles.body}
          >
            <View style={styles.thumbnail}>
              {leadPhotoUri ? <PhotoImage uri={leadPhotoUri} placeholder={typeGlyph} /> : typeGlyph}
            </View>
            <View style={[arrange.fill, arrange.tight]}>
              <Txt kind="cardTitle" numberOfLines={title.marks ? undefined : 2} style={styles.title}>
                {title.short}
              </Txt>
              <View style={styles.details}>
                <Detail icon="tag-outline" text={t(`assetType.${type}`)} />
                <Detail icon="calendar-outline" text={locale.shortDate(entry.valuationDate)} />
              </View>
              <View style={arrange.spread}>
                <Tag label={t(`status.${status}`)} tone={status === 'complete' ? 'green' : 'amber'} />
                {finalValue === null ? (
                  <Txt kind="caption" colour="secondary">
                    {t('library.noValue')}
                  </Txt>
                ) : (
                  <Txt kind="cardTitle" colour="green" isFigure>
                    {finalAmountText({ ...entry, finalValue }, locale)}
                  </Txt>
                )}
              </View>
            </View>
            {isChoosing && (
              <View style={[styles.corner, styles.tick]}>
                <Glyph
                  name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  colour={isTicked ? 'blue' : 'secondary'}
                />
              </View>
            )}
          </Touch>
          {!isChoosing && (
            <View style={styles.corner}>
              <GlyphButton
                icon="dots-vertical"
                colour="subtitle"
                label={t('library.actionsFor', { title: title.whole })}
                onPress={() => onAction('menu', entry)}
              />
            </View>
          )}
        </View>
      )}
    </SwipeShortcuts>
  );
});

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  chosen: { backgroundColor: PALETTE.chosen },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.blueTint,
  },
  title: { marginRight: MEASURE.touch - SPACE.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  detail: { gap: SPACE.xs, maxWidth: '100%' },
  corner: { position: 'absolute', top: 0, right: 0 },
  tick: { padding: SPACE.sm },
});
