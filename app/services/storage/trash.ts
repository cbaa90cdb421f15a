import type { SqlValue } from './connection';
import type { Database } from './database';

/** Deleting entries. Whatever deletes for good returns the paths of the thumbnails that must go too. */
export interface Trash {
  /** Takes an entry out of every list while Undo is on offer. */
  hide(id: string): Promise<void>;
  restore(id: string): Promise<void>;
  /** Deletes the entry if it is still hidden. */
  purge(id: string): Promise<string[]>;
  purgeAllHidden(): Promise<string[]>;
  clear(options: { includingStarred: boolean }): Promise<string[]>;
  /** Deletes the whole database. */
  wipe(): Promise<void>;
}

export function createTrash(database: Database): Trash {
  function setHidden(id: string, hidden: boolean): Promise<void> {
    return database.write(async (sql) => {
      await sql.runAsync('UPDATE translations SET hidden = ? WHERE id = ?', [Number(hidden), id]);
    });
  }

  function deleteWhere(condition: string, values: SqlValue[] = []): Promise<string[]> {
    return database.write(async (sql) => {
      const photos = await sql.getAllAsync<{ imagePath: string }>(
        `SELECT imagePath FROM translations WHERE (${condition}) AND imagePath IS NOT NULL`,
        values,
      );
      await sql.runAsync(`DELETE FROM translations WHERE ${condition}`, values);
      return photos.map(({ imagePath }) => imagePath);
    });
  }

  return {
    hide: (id) => setHidden(id, true),
    restore: (id) => setHidden(id, false),
    purge: (id) => deleteWhere('hidden = 1 AND id = ?', [id]),
    purgeAllHidden: () => deleteWhere('hidden = 1'),
    clear: ({ includingStarred }) =>
      deleteWhere(includingStarred ? 'TRUE' : 'starredAt IS NULL OR hidden = 1'),
    wipe: database.erase,
  };
}
