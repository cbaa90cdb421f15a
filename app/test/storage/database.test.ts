import { storageProblemOf } from '@/domain/failures';
import { createDatabase } from '@/services/storage/database';
import { migrate } from '@/services/storage/migrations';
import { MemoryConnection } from '../fakes/sqlite';

const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

async function openAtVersionOne() {
  const sql = await MemoryConnection.open();
  await migrate(sql, [FIRST]);
  return sql;
}

test('only the steps that are new run, and they keep what was stored', async () => {
  const sql = await openAtVersionOne();
  await migrate(sql, [FIRST, 'ALTER TABLE notes ADD COLUMN extra']);
  expect(await sql.getAllAsync('SELECT * FROM notes')).toEqual([{ text: 'kept', extra: null }]);
  expect(await sql.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

test('a step that fails changes nothing', async () => {
  const sql = await openAtVersionOne();
  await expect(migrate(sql, [FIRST, 'DELETE FROM notes; NONSENSE'])).rejects.toThrow();
  expect(await sql.getAllAsync('SELECT * FROM notes')).toHaveLength(1);
  expect(await sql.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test("a later release's database is left alone", async () => {
  await expect(migrate(await openAtVersionOne(), [])).rejects.toMatchObject({ problem: 'newer' });
});

test('a write that fills the disk is named so and undone, and the next one works', async () => {
  const database = createDatabase(() => MemoryConnection.open());
  await database.read((sql) => sql.execAsync('CREATE TABLE notes (text); PRAGMA max_page_count = 40'));
  const filling = database.write((sql) =>
    sql.execAsync("INSERT INTO notes VALUES ('undone'), (zeroblob(1e6))"),
  );
  const next = database.write((sql) => sql.execAsync("INSERT INTO notes VALUES ('kept')"));

  expect(await filling.catch(storageProblemOf)).toBe('full');
  await next;
  expect(await database.read((sql) => sql.getAllAsync('SELECT * FROM notes', []))).toEqual([
    { text: 'kept' },
  ]);
});

test('a database that would not open is tried again at the next use', async () => {
  const open = jest.fn(() => MemoryConnection.open()).mockRejectedValueOnce(new Error('database is locked'));
  const database = createDatabase(open);
  const readAll = () => database.read((sql) => sql.getAllAsync('SELECT * FROM translations', []));
  expect(await readAll().catch(storageProblemOf)).toBe('locked');
  expect(await readAll()).toEqual([]);
});
