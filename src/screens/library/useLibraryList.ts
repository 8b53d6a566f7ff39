import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { usePreferences } from '../../context/preferences';
import { useWorkspace } from '../../context/workspace';
import type { ListOrder } from '../../core/settings';
import type { LibraryEntry } from '../../services/database/listing';

const ENTRIES_PER_PAGE = 20;

interface Listing {
  entries: LibraryEntry[];
  hasMore: boolean;
  search: string;
  order: ListOrder;
}

/** The library a page at a time, read again whenever the screen comes back to the front. */
export function useLibraryList() {
  const { library, editor } = useWorkspace();
  const [search, setSearch] = useState('');
  const { preferences, update } = usePreferences();
  const order = preferences.listOrder ?? 'date';
  const setOrder = (listOrder: ListOrder) => update({ listOrder });
  const [listing, setListing] = useState<Listing | null>(null);
  const [total, setTotal] = useState<number | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const shown = useRef<Listing | null>(null);

  // The library answers in the order it is asked, so the last answer is always the one that stands.
  const read = useCallback(
    async (kept: LibraryEntry[], limit: number) => {
      const page = await library.list({ search, order, limit, after: kept[kept.length - 1]?.cursor });
      if (kept.length > 0 && kept !== shown.current?.entries) return;
      shown.current = { entries: [...kept, ...page], hasMore: page.length === limit, search, order };
      setListing(shown.current);
      setFailure(null);
    },
    [library, search, order],
  );

  const refresh = useCallback(() => {
    // As many as were shown, so that the list keeps its place.
    const last = shown.current;
    const count = last?.search === search && last.order === order ? last.entries.length : 0;
    editor
      .flush()
      .then(() => read([], Math.max(ENTRIES_PER_PAGE, count)))
      .then(library.count)
      .then(setTotal, (error: unknown) => setFailure({ error }));
  }, [editor, library, read, search, order]);
  useFocusEffect(refresh);

  function loadMore() {
    if (!listing?.hasMore || listing.search !== search || listing.order !== order) return;
    read(listing.entries, ENTRIES_PER_PAGE).catch((error: unknown) => setFailure({ error }));
  }

  return { search, setSearch, order, setOrder, listing, total, failure, refresh, loadMore };
}
