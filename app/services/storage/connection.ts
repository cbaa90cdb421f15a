export const DATABASE_NAME = 'lorito.db';

export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that we use. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  /** Closes the connection and deletes its file. */
  erase(): Promise<void>;
}

/** Unlike expo-sqlite's own, this keeps the first error: on a full disk SQLite has already rolled back. */
export async function inTransaction<Result>(sql: Connection, work: () => Promise<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
