import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSettings } from '../../context/settings';
import { unsavedRecord } from '../../context/unsavedRecord';
import { useWorkspace } from '../../context/workspace';
import type { Project } from '../../core/projects/project';
import type { ListOrder } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import type { LibraryEntry, ListFilter } from '../../services/database/listing';
import { isFoundBy } from '../../services/database/searching';
import type { UnexportedCard } from '../../services/database/unexported';

const ENTRIES_PER_PAGE = 20;

interface Listing extends ListFilter {
  order: ListOrder;
  entries: LibraryEntry[];
  /** How many the search finds, how many the library holds, and how many of those are projects. */
  found: number;
  total: number;
  projects: number;
  unexported: UnexportedCard[];
}

/** The library a page at a time, read again when the screen comes back to the front or a failed save succeeds. */
export function useLibraryList(only?: ListFilter['only']) {
  const workspace = useWorkspace();
  const { library, editor } = workspace;
  const { listOrder: order, update } = useSettings();
  const [search, setSearch] = useState('');
  const [listing, setListing] = useState<Listing | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  /** Counts the times that the list was sent back to its top. */
  const [rewinds, setRewinds] = useState(0);
  const shown = useRef<Listing | null>(null);
  const lastReading = useRef(0);

  const refresh = useCallback(() => {
    const reading = ++lastReading.current;
    async function read() {
      const unsaved = await unsavedRecord(workspace);
      // As many as were shown, so that the list keeps its place.
      const last = shown.current;
      const count = last?.search === search && last.order === order ? last.entries.length : 0;
      const [entries, found, total, projects, unexported] = await Promise.all([
        library.list({ search, only, unsaved, order, limit: Math.max(ENTRIES_PER_PAGE, count) }),
        library.count({ search, only, unsaved }),
        library.count({ search: '', unsaved }),
        library.count({ search: '', only: 'project', unsaved }),
        library.unexported(),
      ]);
      if (reading !== lastReading.current) return;
      shown.current = { search, only, unsaved, order, entries, found, total, projects, unexported };
      setListing(shown.current);
      setFailure(null);
    }
    read().catch((error: unknown) => setFailure({ error }));
  }, [workspace, library, only, search, order]);

  useFocusEffect(
    useCallback(() => {
      refresh();
      return editor.subscribe(() => shown.current?.unsaved && !editor.failure() && refresh());
    }, [editor, refresh]),
  );

  function loadMore() {
    if (!listing || listing.entries.length >= listing.found) return;
    const { entries } = listing;
    library.list({ ...listing, limit: ENTRIES_PER_PAGE, after: entries[entries.length - 1]?.cursor }).then(
      (page) => {
        if (shown.current !== listing) return;
        shown.current = { ...listing, entries: [...entries, ...page] };
        setListing(shown.current);
      },
      (error: unknown) => setFailure({ error }),
    );
  }

  /** Brings what was just added into sight. The search stays only if it is known to find it. */
  function showAdded(added?: Valuation | Project) {
    if (order === 'date') setRewinds((count) => count + 1);
    if (search === '' || (added && isFoundBy(search, added))) refresh();
    else setSearch('');
  }

  const setOrder = (listOrder: ListOrder) => update({ listOrder });
  const total = listing?.total;
  return {
    search,
    setSearch,
    order,
    setOrder,
    listing,
    total,
    failure,
    rewinds,
    // Jobs call these when they end, and the search may have changed by then.
    refresh: useLatestCallback(refresh),
    showAdded: useLatestCallback(showAdded),
    loadMore,
  };
}

export type LibraryList = ReturnType<typeof useLibraryList>;
