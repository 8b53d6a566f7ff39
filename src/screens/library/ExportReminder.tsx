import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, layouts, LinkButton } from '../../components/layout';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { UnexportedCard } from '../../services/database/unexported';
import { describeContents } from './libraryWords';
import type { LibraryList } from './useLibraryList';

interface ExportReminderProps {
  list: LibraryList;
  onExport(name: string, ids: string[]): void;
}

/**
 * Points out the work that is on this device alone. A share sheet does not tell whether it was cancelled,
 * so afterwards the line asks the user to check, and offers the same export again.
 */
export function ExportReminder({ list: { listing }, onExport }: ExportReminderProps) {
  const locale = useLocale();
  const { t } = locale;
  const [offered, setOffered] = useState<{ cards: UnexportedCard[]; total: number }>();
  if (!listing || listing.search !== '') return null;
  const state = listing.unexported.length > 0 ? 'pending' : 'offered';
  const { total } = listing;
  // A deletion may have taken what was offered.
  const cards = state === 'offered' && offered?.total === total ? offered.cards : listing.unexported;
  if (cards.length === 0) return null;

  const contents = describeContents(
    cards.length,
    cards.filter(({ kind }) => kind === 'project').length,
    locale,
  );
  function exportThem() {
    setOffered({ cards, total });
    onExport(
      contents,
      cards.map(({ id }) => id),
    );
  }
  return (
    <View style={[layouts.spread, styles.line]}>
      <AppText kind="caption" colour="subtitle" style={styles.words}>
        {t(`reminder.${state}.text`, { contents })}
      </AppText>
      <LinkButton icon="tray-arrow-up" label={t(`reminder.${state}.action`)} onPress={exportThem} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.md / 2 },
  words: { flexBasis: 130, flexGrow: 1, flexShrink: 1 },
});
