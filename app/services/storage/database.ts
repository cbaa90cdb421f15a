import { type Connection, inTransaction } from './connection';
import { migrate, MIGRATIONS } from './migrations';

const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted words, which would otherwise stay readable in the file.
  PRAGMA secure_delete = ON;
  -- In a browser each read is slow, whatever its size. So pages are large, and up to 16 MB of them are kept.
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -16000`;

type Work<Result> = (sql: Connection) => Promise<Result>;

/** Runs one piece of work at a time, in the order asked, so that none lands inside another's transaction. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Deletes the file, which works even when it is damaged or the disk is full. The next use makes a new one. */
  erase(): Promise<void>;
}

/** Opens and migrates at first use, and tries again at the next use if that failed. */
export function createDatabase(open: () => Promise<Connection>): Database {
  let opening: Promise<Connection> | undefined;
  let prepared = false;
  let queue: Promise<unknown> = Promise.resolve();

  function connect(): Promise<Connection> {
    if (!opening) {
      opening = queue.then(() => open());
      opening.catch(() => (opening = undefined));
    }
    return opening;
  }

  function enqueue<Result>(work: Work<Result>): Promise<Result> {
    const connecting = connect();
    const result = queue.then(async () => work(await connecting));
    queue = result.catch(() => undefined);
    return result;
  }

  async function prepare(sql: Connection): Promise<void> {
    await sql.execAsync(PRAGMAS);
    await migrate(sql, MIGRATIONS);
    prepared = true;
  }

  function read<Result>(work: Work<Result>): Promise<Result> {
    return enqueue(async (sql) => {
      if (!prepared) await prepare(sql);
      return work(sql);
    });
  }

  function erase(): Promise<void> {
    const erasing = enqueue((sql) => {
      prepared = false;
      return sql.erase();
    });
    opening = undefined;
    return erasing;
  }

  return { read, write: (work) => read((sql) => inTransaction(sql, () => work(sql))), erase };
}
