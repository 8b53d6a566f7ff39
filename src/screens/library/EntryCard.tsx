import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { Tick } from '../../components/fields/TickBox';
import {
  AppText,
  ASSET_ICONS,
  Icon,
  IconButton,
  layouts,
  PhotoImage,
  Touchable,
  type IconName,
} from '../../components/layout';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { shareFieldOf } from '../../core/liquidation';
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

const Detail = ({ icon, text }: { icon: IconName; text: string }) => (
  <View style={[layouts.row, styles.detail]}>
    <Icon name={icon} size="detail" colour="secondary" />
    <AppText colour="secondary">{text}</AppText>
  </View>
);

export const EntryCard = memo(function EntryCard({ entry, isTicked, onAction }: EntryCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const { type, status, finalValue, headlineValue, basisOfValue, leadPhotoUri } = entry;
  const title = shownTitle(entry, locale);
  const isChoosing = isTicked !== undefined;
  const typeIcon = <Icon name={ASSET_ICONS[type]} size="tile" />;

  return (
    <SwipeShortcuts
      onDuplicate={() => onAction('duplicate', entry)}
      onDelete={() => onAction('delete', entry)}
    >
      {(isSwiping) => (
        <View style={[layouts.card, isTicked && styles.chosen]}>
          <Touchable
            role={isChoosing ? 'checkbox' : 'button'}
            aria-checked={isTicked}
            onPress={() => !isSwiping && onAction('press', entry)}
            style={styles.body}
          >
            <View style={styles.thumbnail}>
              {leadPhotoUri ? <PhotoImage uri={leadPhotoUri} placeholder={typeIcon} /> : typeIcon}
            </View>
            <View style={[layouts.fill, layouts.tight]}>
              <AppText kind="cardTitle" numberOfLines={title.marks ? undefined : 2} style={styles.title}>
                {title.short}
              </AppText>
              <View style={styles.details}>
                <Detail icon="tag-outline" text={t(`assetType.${type}`)} />
                <Detail icon="calendar-outline" text={locale.shortDate(entry.valuationDate)} />
                {basisOfValue && shareFieldOf(entry) && (
                  <Detail icon="sale-outline" text={t(`basis.${basisOfValue}`)} />
                )}
              </View>
              <View style={layouts.spread}>
                <Badge label={t(`status.${status}`)} tone={status === 'complete' ? 'green' : 'amber'} />
                {headlineValue === null ? (
                  <AppText kind="caption" colour="secondary">
                    {t(finalValue === null ? 'library.noValue' : 'library.noShare')}
                  </AppText>
                ) : (
                  <AppText kind="cardTitle" colour="green" isFigure>
                    {finalAmountText({ ...entry, finalValue: headlineValue }, locale)}
                  </AppText>
                )}
              </View>
            </View>
            {isChoosing && (
              <View style={[styles.corner, styles.tick]}>
                <Tick isTicked={isTicked} />
              </View>
            )}
          </Touchable>
          {!isChoosing && (
            <View style={styles.corner}>
              <IconButton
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
