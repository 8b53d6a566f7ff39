import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE, type Connection } from './connection';

export const connect = (): Promise<Connection> => openDatabaseAsync(DATABASE_FILE);
