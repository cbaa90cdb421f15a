import { type Connection, inTransaction } from './connection';
import { migrate, MIGRATIONS } from './migrations';

type Work<Result> = (sql: Connection) => Promise<Result>;

/** Runs one piece of work at a time, in the order asked, so that none lands inside another's transaction. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

/** Opens and migrates at first use, and tries again at the next use if that failed. */
export function createDatabase(open: () => Promise<Connection>): Database {
  let opening: Promise<Connection> | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function prepare(): Promise<Connection> {
    const sql = await open();
    // secure_delete overwrites deleted words, which would otherwise stay readable in the file.
    await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrate(sql, MIGRATIONS);
    return sql;
  }

  function connect(): Promise<Connection> {
    if (!opening) {
      opening = prepare();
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

  return { read: enqueue, write: (work) => enqueue((sql) => inTransaction(sql, () => work(sql))) };
}
