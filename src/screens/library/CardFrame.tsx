import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { Tick } from '../../components/fields/TickBox';
import {
  AppText,
  Icon,
  IconButton,
  layouts,
  Touchable,
  useScreenWidth,
  type IconName,
} from '../../components/layout';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { shareFieldOf } from '../../core/liquidation';
import type { LibraryEntry } from '../../services/database/listing';
import { shownTitle } from './shownTitle';
import { SwipeShortcuts } from './SwipeShortcuts';

export type EntryAction = 'press' | 'menu' | 'duplicate' | 'delete';

export interface CardProps<Entry = LibraryEntry> {
  entry: Entry;
  /** Set while cards are being chosen for an export. */
  isTicked?: boolean;
  onAction(action: EntryAction, entry: LibraryEntry): void;
}

interface CardFrameProps extends CardProps {
  picture: ReactNode;
  details: ReactNode;
  /** The value, or else the words that stand in for it. */
  amount: string | null;
  noAmount: string;
  /** What the value lacks. */
  caution?: string | false;
  /** Rows beneath, with targets of their own. */
  children?: ReactNode;
}

export const Detail = ({ icon, text }: { icon: IconName; text: string }) => (
  <View style={[layouts.row, styles.detail]}>
    <Icon name={icon} size="detail" colour="secondary" />
    <AppText colour="secondary" numberOfLines={2}>
      {text}
    </AppText>
  </View>
);

/** What the cards of a valuation and of a project share. */
export function CardFrame({
  entry,
  isTicked,
  onAction,
  picture,
  details,
  amount,
  noAmount,
  caution,
  children,
}: CardFrameProps) {
  const locale = useLocale();
  const { t } = locale;
  const { status, basisOfValue } = entry;
  const title = shownTitle(entry, locale);
  // With large text, the title and the value need the picture's room.
  const { fitsTables } = useScreenWidth();
  const isChoosing = isTicked !== undefined;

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
            {fitsTables && <View style={styles.thumbnail}>{picture}</View>}
            <View style={[layouts.fill, layouts.tight]}>
              <AppText kind="cardTitle" numberOfLines={title.marks ? undefined : 2} style={styles.title}>
                {title.short}
              </AppText>
              <View style={styles.details}>
                {details}
                <Detail icon="calendar-outline" text={locale.shortDate(entry.valuationDate)} />
                {basisOfValue && shareFieldOf(entry) && (
                  <Detail icon="sale-outline" text={t(`basis.${basisOfValue}`)} />
                )}
              </View>
              <View style={layouts.spread}>
                <Badge label={t(`status.${status}`)} tone={status === 'complete' ? 'green' : 'amber'} />
                {amount === null ? (
                  <AppText kind="caption" colour="secondary">
                    {noAmount}
                  </AppText>
                ) : (
                  <AppText kind="cardTitle" colour="green" isFigure style={styles.amount}>
                    {amount}
                  </AppText>
                )}
              </View>
              {caution && (
                <AppText kind="caption" colour="amber" style={layouts.trailing}>
                  {caution}
                </AppText>
              )}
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
          {!isChoosing && children}
        </View>
      )}
    </SwipeShortcuts>
  );
}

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
  amount: { marginLeft: 'auto' },
  corner: { position: 'absolute', top: 0, right: 0 },
  tick: { padding: SPACE.sm },
});
