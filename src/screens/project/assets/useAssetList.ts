import { startTransition, useDeferredValue, useMemo, useState } from 'react';
import type { Routes } from '../../../context/routes';
import { needsAttention } from '../../../core/projects/assetLine';
import {
  groupsBy,
  linesByValue,
  linesFoundBy,
  linesInOrder,
  linesWithin,
  type Facet,
  type Filters,
} from '../../../core/projects/assetQuery';
import type { Project } from '../../../core/projects/project';
import { totalsOf } from '../../../core/projects/totals';

export const ASSET_ORDERS = ['value', 'register', 'description'] as const;

/** The lines that the search and the filters show, in the chosen order. Each step is redone only when its inputs change. */
export function useAssetList(project: Project, asked: Routes['ProjectAssets']) {
  const { classId, show } = asked;
  const [search, setSearch] = useState(asked.search ?? '');
  const [isAttentionOnly, setAttentionOnly] = useState(show === 'attention');
  const [filters, setFilters] = useState<Filters>({
    class: classId === null ? '' : classId,
    sighting: show === 'unchecked' ? show : undefined,
  });
  const [chosenOrder, setChosenOrder] = useState<(typeof ASSET_ORDERS)[number]>();
  const order = chosenOrder ?? (totalsOf(project).valued > 0 ? 'value' : 'register');

  // The first frame has no rows, so it need not wait for the sorting.
  const hasRows = useDeferredValue(true, false);
  const all = (order === 'value' && hasRows ? linesByValue : linesInOrder)(project);
  const within = useMemo(() => linesWithin(all, filters), [all, filters]);
  const found = useMemo(() => linesFoundBy(within, search), [within, search]);
  const wanting = useMemo(() => found.filter(needsAttention), [found]);
  const lines = isAttentionOnly ? wanting : found;
  const isGrouped = order === 'description' && filters.description === undefined;
  const groups = useMemo(() => (isGrouped ? groupsBy('description', lines) : null), [isGrouped, lines]);
  const filterBy = (facet: Facet, key: string | undefined) =>
    startTransition(() => setFilters((last) => ({ ...last, [facet]: key })));

  return {
    all,
    within,
    lines,
    groups,
    counts: { all: found.length, attention: wanting.length },
    /** Changes whenever the list should start again from its top. */
    view: JSON.stringify([search, filters, order, isAttentionOnly]),
    search,
    setSearch,
    isAttentionOnly,
    setAttentionOnly,
    filters,
    filterBy,
    order,
    setOrder: (next: typeof order) =>
      startTransition(() => {
        setChosenOrder(next);
        filterBy('description', undefined);
      }),
    showAll() {
      setSearch('');
      setAttentionOnly(false);
      setFilters({});
    },
  };
}

export type ShownAssets = ReturnType<typeof useAssetList>;
