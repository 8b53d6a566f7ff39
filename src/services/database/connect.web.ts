import { openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '../../core/refusal';
import { DATABASE_FILE, type Connection } from './connection';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 1500;

let isOurs = false;

/**
 * Only one tab can have the database, and expo-sqlite cannot try again once it has failed to get it. So
 * a lock is taken first, and held until the tab closes.
 */
const claimDatabase = () =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(
        DATABASE_FILE,
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve(true)),
      )
      .catch(() => reject(new Refusal({ id: 'openElsewhere' })));
  });

export async function connect(): Promise<Connection> {
  isOurs ||= await claimDatabase();
  // Without this, a browser that runs short of space may clear the library.
  void navigator.storage.persist();
  return openDatabaseAsync(DATABASE_FILE);
}
