import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { StateView, WaitingView } from '../../components/feedback/StateView';
import { layouts, useScreenWidth } from '../../components/layout';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { describeError } from '../../locales/describeError';
import type { LibraryEntry } from '../../services/database/listing';
import type { EntryAction } from './CardFrame';
import type { FoundActions } from './FoundAssets';
import { ListControls } from './ListControls';
import { ProjectCard } from './ProjectCard';
import type { LibraryList } from './useLibraryList';
import { ValuationCard } from './ValuationCard';

interface EntryListProps extends FoundActions {
  list: LibraryList;
  /** The ids chosen for an export, while choosing. */
  ticked: string[] | null;
  /** Scrolls away with the cards. */
  header: ReactNode;
  onAction(action: EntryAction, entry: LibraryEntry): void;
}

/** The cards, or the state that stands in for them. */
export function EntryList({ list, ticked, header, onAction, onOpenFound, onExportFound }: EntryListProps) {
  const locale = useLocale();
  const { t } = locale;
  const { isWide } = useScreenWidth();
  const { listing, failure } = list;
  const act = useLatestCallback(onAction);
  const openFound = useLatestCallback(onOpenFound);
  const exportFound = useLatestCallback(onExportFound);
  const cards = useRef<FlatList<LibraryEntry>>(null);
  useEffect(() => {
    cards.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listing?.search, list.rewinds]);

  if (failure) {
    const retry = { label: t('action.retry'), onPress: list.refresh };
    return (
      <StateView title={t('library.cannotList')} hint={describeError(failure.error, locale)} action={retry} />
    );
  }
  if (!listing) return <WaitingView label={t('app.loading')} />;
  if (listing.entries.length === 0 && listing.search === '') {
    return <StateView icon="bookshelf" title={t('library.empty')} hint={t('library.emptyHint')} />;
  }
  return (
    <>
      <ListControls
        search={list.search}
        order={list.order}
        found={listing.search.trim() ? listing.found : null}
        onSearch={list.setSearch}
        onOrder={list.setOrder}
      />
      {listing.entries.length === 0 ? (
        <StateView icon="magnify" title={t('library.noMatch')} hint={t('library.noMatchHint')} />
      ) : (
        <FlatList
          ref={cards}
          key={`${isWide} ${listing.order}`}
          data={listing.entries}
          ListHeaderComponent={<>{header}</>}
          extraData={ticked}
          numColumns={isWide ? 2 : 1}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={5}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[layouts.content, styles.list]}
          renderItem={({ item }) => (
            <View style={[styles.cell, isWide && styles.half]}>
              {item.kind === 'project' ? (
                <ProjectCard
                  entry={item}
                  isTicked={ticked?.includes(item.id)}
                  onAction={act}
                  onOpenFound={openFound}
                  onExportFound={exportFound}
                />
              ) : (
                <ValuationCard entry={item} isTicked={ticked?.includes(item.id)} onAction={act} />
              )}
            </View>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.lg - SPACE.md / 2, paddingTop: 0 },
  cell: { padding: SPACE.md / 2 },
  half: { width: '50%' },
});
