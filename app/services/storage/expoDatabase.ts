import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { type Connection, DATABASE_NAME } from './connection';

export async function openExpoDatabase(): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, values) => database.runAsync(sql, values),
    getAllAsync: (sql, values) => database.getAllAsync(sql, values),
    async erase() {
      await database.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
