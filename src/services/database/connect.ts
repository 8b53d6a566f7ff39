import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE, type Connection } from './connection';

/** On Android a shared connection is closed for all as soon as any of its wrappers is garbage-collected. */
export const connect = (): Promise<Connection> =>
  openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });
