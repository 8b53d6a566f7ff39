import { startTransition, useState } from 'react';
import type { AssetList } from '../../../core/projects/assetList';
import type { Valuation } from '../../../core/valuation';
import { walkOf, WHOLE_WALK, type Sighting, type WalkView } from '../../../core/visit/walk';

/** How many more rows are listed each time the end comes near. */
const PAGE = 30;

interface Position {
  view: WalkView;
  limit: number;
  /** The asset that the list starts from. */
  fromId?: string;
  openId?: string;
}

const at = (view: WalkView, id?: string): Position => ({ view, limit: PAGE, fromId: id, openId: id });

/** The first asset left to inspect is open. Among a search's results or those already checked, the user picks. */
function startOf(view: WalkView, assets: AssetList): Position {
  const walk = walkOf(view);
  const isToDo = !walk.isSearch && view.show === 'unchecked';
  return { view, limit: PAGE, openId: isToDo ? walk.rows(assets, 1)[0]?.id : undefined };
}

/** Where the user is on the walk: what is listed, from where, and which card is open. */
export function useWalk(assets: AssetList, resumed?: { view: WalkView; assetId: string }) {
  const [position, setPosition] = useState(() =>
    resumed ? at(resumed.view, resumed.assetId) : startOf(WHOLE_WALK, assets),
  );
  const { view, limit, fromId, openId } = position;
  const walk = walkOf(view);
  const rows = walk.rows(assets, limit, fromId, openId);
  const unsearched = view.search === '' ? view : { ...view, search: '' };
  const open = (id?: string) => setPosition((now) => ({ ...now, openId: id }));

  /** Opens what follows an asset that was just marked. A search ends when none of its results is left to inspect. */
  function moveOn(marked: Valuation, sighting: Sighting) {
    const after = (within: WalkView, most: number) =>
      walkOf(within)
        .rows(assets, most, marked.id)
        .filter(({ id }) => id !== marked.id);
    const result = walk.isSearch && after(view, Infinity).find((own) => own.sighting === 'unchecked');
    if (result) return setPosition(at(view, result.id));
    const next = after(unsearched, 2)[0]?.id;
    const takesItsPlace = !walk.lists({ ...marked, sighting }) && rows.at(-1)?.id !== marked.id;
    if (takesItsPlace) open(next);
    else setPosition(at(unsearched, next));
  }

  return {
    view,
    rows,
    openId,
    isSearch: walk.isSearch,
    progress: walk.progress(assets),
    /** Changes when the list starts anew. */
    start: JSON.stringify([view, fromId]),
    open,
    moveOn,
    change: (changes: Partial<WalkView>) =>
      startTransition(() => setPosition((now) => startOf({ ...now.view, ...changes }, assets))),
    /** Brings any asset to the top, open. */
    goTo: (id: string) => setPosition(at(unsearched, id)),
    listMore: () => rows.length === limit && setPosition((now) => ({ ...now, limit: limit + PAGE })),
  };
}

export type Walk = ReturnType<typeof useWalk>;
