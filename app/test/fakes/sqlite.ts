import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Connection, SqlValue } from '@/services/storage/connection';

/** Real SQLite in memory, behind expo-sqlite's method names. */
export class MemoryConnection implements Connection {
  /** While set, every statement fails with this message, such as "database or disk is full". */
  failure: string | null = null;

  private constructor(public engine) {}

  static async open(file?: Uint8Array) {
    const { Database } = await initSqlJs();
    return new MemoryConnection(new Database(file));
  }

  async execAsync(sql: string) {
    this.working().exec(sql);
  }

  async runAsync(sql: string, values: SqlValue[]) {
    this.working().run(sql, values);
  }

  async getAllAsync<Row>(sql: string, values: SqlValue[] = []) {
    const rows: Row[] = [];
    this.working().each(sql, values, (row) => rows.push(row));
    return rows;
  }

  async erase() {
    this.engine = (await MemoryConnection.open()).engine;
  }

  private working() {
    if (this.failure) throw new Error(this.failure);
    return this.engine;
  }
}
