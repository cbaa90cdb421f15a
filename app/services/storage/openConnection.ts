import { openDatabaseAsync } from 'expo-sqlite';
import { type Connection, DATABASE_NAME } from './connection';

export function openConnection(): Promise<Connection> {
  return openDatabaseAsync(DATABASE_NAME);
}
