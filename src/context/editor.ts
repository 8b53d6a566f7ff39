import isEqual from 'fast-deep-equal';
import { asComplete, canComplete } from '../core/lifecycle';
import type { Appraiser } from '../core/settings';
import type { Valuation } from '../core/valuation';
import { presentMoment } from '../services/device';
import { takingTurns } from '../services/inTurn';
import type { Library } from '../services/library';

/** The longest that a change waits to be saved, however steadily the user types. */
const AUTOSAVE_MS = 400;

export type Change = (valuation: Valuation) => Valuation;
export type Edit = (change: Change) => void;

/** Holds the one open valuation, and saves it. */
export function createEditor(library: Pick<Library, 'get' | 'save' | 'delete'>) {
  const listeners = new Set<() => void>();
  const inTurn = takingTurns();
  /** Keeps the open valuation open while a task adds to it, so that late photos cannot land in another. */
  const holdOpen = takingTurns();
  const whenFree = <Result>(task: () => Promise<Result>) => holdOpen(() => inTurn(task));
  let current: Valuation | undefined;
  /** What the database holds. A new valuation has nothing there. */
  let stored: Valuation | undefined;
  /** The version that needs no saving: the stored one, or a new one that was never touched. */
  let settled: Valuation | undefined;
  let failure: { error: unknown } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const announce = () => listeners.forEach((listener) => listener());

  function setFailure(next: typeof failure) {
    if (failure === next) return;
    failure = next;
    announce();
  }

  async function saveNow(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    const version = current;
    try {
      if (version && version !== settled) {
        await library.save(version, stored);
        stored = settled = version;
      }
      setFailure(null);
    } catch (error) {
      setFailure({ error });
    }
    return failure === null;
  }

  /** Saves what is pending, and says whether that worked. After a failure the changes stay here, to be retried. */
  const flush = () => inTurn(saveNow);

  function replace(next: Valuation) {
    current = next;
    timer ??= setTimeout(flush, AUTOSAVE_MS);
    announce();
  }

  /** Unsaved work is never dropped for another valuation: this gives false while it cannot be saved. */
  const switchTo = (load: () => Promise<Valuation>, isStored: boolean) =>
    whenFree(async () => {
      if (!(await saveNow())) return false;
      const next = await load();
      while (current !== settled) if (!(await saveNow())) return false;
      if (next.id !== current?.id || !stored) {
        current = settled = next;
        stored = isStored ? next : undefined;
        announce();
      }
      return true;
    });

  /** A change that changes nothing is only looking: it makes no draft and leaves `updatedAt` alone. */
  const edit: Edit = (change) => {
    const next = current && change(current);
    if (next && !isEqual(next, current))
      replace({ ...next, status: 'draft', signer: null, updatedAt: presentMoment().instant });
  };

  return {
    edit,
    flush,
    holdOpen,
    valuation: () => current,
    failure: () => failure,
    unsaved: () => (current === settled ? undefined : current),
    open: (id: string) => switchTo(() => library.get(id), true),
    start: (blank: Valuation) => switchTo(async () => blank, false),

    /** Takes up work that the last run could not save, over the version that is stored. */
    resume(unsaved: Valuation, before: Valuation | undefined) {
      stored = settled = before;
      current = unsaved;
      return flush();
    },

    /** Runs an action, and gives the way back to the very version before it. That lapses at the next change. */
    undoably(act: () => void) {
      const before = current!;
      act();
      const after = current;
      return after === before ? null : () => void (current === after && replace(before));
    },

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Marks the valuation complete if it can be, under this device's signer, and saves. */
    complete(device: Appraiser) {
      if (current?.status === 'draft' && canComplete(current, presentMoment().today))
        replace(asComplete(current, device));
      return flush();
    },

    /** Names who signs a complete valuation, which stays complete. */
    sign: (signer: Appraiser) => replace({ ...current!, signer, updatedAt: presentMoment().instant }),

    /** Deletes any valuation. If it is the open one, its pending save goes with it. */
    delete: (id: string) =>
      whenFree(async () => {
        await library.delete(id);
        if (current?.id !== id) return;
        settled = current;
        stored = undefined;
        setFailure(null);
      }),
  };
}

export type Editor = ReturnType<typeof createEditor>;
