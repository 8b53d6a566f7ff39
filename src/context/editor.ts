import type { Checkpoint } from '../core/checkpoint';
import { takingTurns } from '../services/inTurn';
import { setAsideOnClosing, takeSetAside } from '../services/unsavedWork';

/** The longest that a change waits to be saved, however steadily the user types. */
const AUTOSAVE_MS = 400;

type Identified = { id: string };

export type WayBack = (checkpoint: Checkpoint) => Promise<void>;

export interface RecordKind<Item extends Identified> {
  load(id: string, checkpoint?: Checkpoint): Promise<Item>;
  save(record: Item, stored: Item | undefined, checkpoint?: Checkpoint): Promise<unknown>;
  delete(id: string, checkpoint?: Checkpoint): Promise<void>;
  /** How a closing tab keeps unsaved work, as JSON under a key of this kind's own. */
  aside: {
    key: string;
    write(record: Item, stored: Item | undefined): string;
    read(json: string): Promise<{ unsaved: Item; stored: Item | undefined }>;
  };
}

/** Holds the one open record, of any kind, and saves it. */
export function createEditor() {
  const listeners = new Set<() => void>();
  const inTurn = takingTurns();
  /** Keeps the open record open while a task adds to it, so that late photos are not lost. */
  const holdOpen = takingTurns();
  const whenFree = <Result>(task: () => Promise<Result>) => holdOpen(() => inTurn(task));
  let openKind: RecordKind<Identified> | undefined;
  let current: Identified | undefined;
  /** What the database holds. A new record has nothing there. */
  let stored: Identified | undefined;
  /** The version that needs no saving: the stored one, or a new one that was never touched. */
  let settled: Identified | undefined;
  let failure: { error: unknown } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const announce = () => listeners.forEach((listener) => listener());
  const currentOf = <Item extends Identified>(kind: RecordKind<Item>) =>
    kind === openKind ? (current as Item) : undefined;
  const isOpen = (kind: RecordKind<Identified>, id: string) => currentOf(kind)?.id === id;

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
        await openKind!.save(version, stored);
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

  function setCurrent(next: Identified) {
    current = next;
    timer ??= setTimeout(flush, AUTOSAVE_MS);
    announce();
  }

  /** Unsaved work is never dropped for another record: this gives false while it cannot be saved. */
  const switchTo = (kind: RecordKind<Identified>, id: string, blank?: Identified, checkpoint?: Checkpoint) =>
    whenFree(async () => {
      if (!(await saveNow())) return false;
      const next = blank ?? ((isOpen(kind, id) && stored) || (await kind.load(id, checkpoint)));
      while (current !== settled) if (!(await saveNow())) return false;
      if (!isOpen(kind, id) || !stored) {
        openKind = kind;
        current = settled = next;
        stored = blank ? undefined : next;
        announce();
      }
      return true;
    });

  /**
   * For a change too large to save in passing: writes it first, and takes it up only if that was neither
   * cancelled nor failed. Gives the way back, which is written likewise and lapses at the next change.
   */
  function commit<Item extends Identified>(
    kind: RecordKind<Item>,
    change: (record: Item) => Item,
    checkpoint: Checkpoint,
  ): Promise<WayBack | null> {
    async function write(next: Item, pace: Checkpoint) {
      await kind.save(next, stored as Item | undefined, pace);
      current = stored = settled = next;
      failure = null;
      announce();
    }
    return whenFree(async () => {
      const before = currentOf(kind)!;
      const next = change(before);
      await write(next, checkpoint);
      const undo: WayBack = (pace) =>
        whenFree(async () => (current === next ? write(before, pace) : undefined));
      return next === before ? null : undo;
    });
  }

  return {
    flush,
    commit,
    holdOpen,
    current: currentOf,
    failure: () => failure,
    open: (kind: RecordKind<Identified>, id: string, checkpoint?: Checkpoint) =>
      switchTo(kind, id, undefined, checkpoint),
    start: <Item extends Identified>(kind: RecordKind<Item>, blank: Item) => switchTo(kind, blank.id, blank),

    /** Tries to save, and gives the open record if that failed. */
    unsavable: async <Item extends Identified>(kind: RecordKind<Item>) =>
      (await flush()) ? undefined : currentOf(kind),

    /** Takes a new version of the open record, and of no other. */
    replace<Item extends Identified>(kind: RecordKind<Item>, next: Item) {
      if (isOpen(kind, next.id)) setCurrent(next);
    },

    /** Takes up the work of this kind that the last run set aside, and sets it aside in turn when this run closes. */
    async carryOver(kind: RecordKind<Identified>) {
      const { key, read, write } = kind.aside;
      let unread = takeSetAside(key);
      setAsideOnClosing(key, () =>
        kind === openKind && current !== settled ? write(current!, stored) : unread,
      );
      if (!unread) return;
      const work = await read(unread).finally(() => (unread = null));
      openKind = kind;
      current = work.unsaved;
      stored = settled = work.stored;
      await flush();
    },

    /** Runs an action, and gives the way back to the very version before it. That lapses at the next change. */
    undoably(act: () => void) {
      const before = current!;
      act();
      const after = current;
      return after === before ? null : () => void (current === after && setCurrent(before));
    },

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Saves and lets go of the open record of this kind, for a task that may change what is stored of it. */
    close: (kind: RecordKind<Identified>) =>
      whenFree(async () => {
        if (kind !== openKind) return;
        while (current !== settled) if (!(await saveNow())) throw failure!.error;
        openKind = current = stored = settled = undefined;
      }),

    /** Deletes any record. If it is the open one, its pending save goes with it. */
    delete: (kind: RecordKind<Identified>, id: string, checkpoint?: Checkpoint) =>
      whenFree(async () => {
        await kind.delete(id, checkpoint);
        if (!isOpen(kind, id)) return;
        settled = current;
        stored = undefined;
        setFailure(null);
      }),
  };
}

export type Editor = ReturnType<typeof createEditor>;
