// Reads and writes what the app keeps in a browser, from outside the app.
import type { Page } from '@playwright/test';
import initSqlJs, { type Database } from 'sql.js';

/** expo-sqlite keeps a pool of files, each with a header that names the SQLite file inside it. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096, database: '/lorito.db\0' };

type Pool = Record<string, Buffer>;

const holdsDatabase = (file: Buffer) => file.subarray(0, POOL.headerBytes).includes(POOL.database);
const databaseIn = (pool: Pool) => Object.values(pool).find(holdsDatabase)?.subarray(POOL.headerBytes);

async function readPool(page: Page): Promise<Pool> {
  const files = await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(name, { create: true });
    const found: string[][] = [];
    for await (const [key, handle] of folder as unknown as AsyncIterable<[string, FileSystemFileHandle]>) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      found.push([key, btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))]);
    }
    return found;
  }, POOL.folder);
  return Object.fromEntries(files.map(([name, content]) => [name, Buffer.from(content, 'base64')]));
}

async function writePoolFile(page: Page, name: string, content: Buffer) {
  await page.evaluate(
    async ([folderName, name, base64]) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle(folderName, { create: true });
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(await (await fetch(`data:;base64,${base64}`)).arrayBuffer());
      await stream.close();
    },
    [POOL.folder, name, content.toString('base64')],
  );
}

/** What a fresh install leaves, learnt by running one in a window of its own. */
async function installOnce(page: Page): Promise<Pool> {
  const other = await page.context().browser()!.newPage({ locale: 'en-US', serviceWorkers: 'block' });
  await other.goto(new URL('/history', page.url()).href);
  await other.getByText('Your translations will appear here').waitFor({ timeout: 90_000 });
  const pool = await readPool(other);
  await other.close();
  return pool;
}

let freshInstall: Pool | undefined;

/** Goes to a page of the app's origin where the app is not running, and gives a fresh install's files. */
async function prepare(page: Page): Promise<Pool> {
  await page.goto('/health');
  return (freshInstall ??= await installOnce(page));
}

export async function openSqlite(file: Uint8Array): Promise<Database> {
  // sql.js would otherwise write into the caller's bytes.
  return new (await initSqlJs()).Database(new Uint8Array(file));
}

/** The SQLite file of a fresh install. */
export async function emptyDatabase(page: Page): Promise<Buffer> {
  return databaseIn(await prepare(page))!;
}

/** Stores a SQLite file. Call it before the app's first opening. */
export async function storeDatabase(page: Page, database: Uint8Array): Promise<void> {
  for (const [name, file] of Object.entries(await prepare(page))) {
    const header = file.subarray(0, POOL.headerBytes);
    await writePoolFile(page, name, holdsDatabase(file) ? Buffer.concat([header, database]) : file);
  }
}

/** The SQLite file as it stands. */
async function storedDatabase(page: Page): Promise<Buffer> {
  return databaseIn(await readPool(page))!;
}

/** Every byte of the database and of its journals. */
export async function storedBytes(page: Page): Promise<Buffer> {
  return Buffer.concat(Object.values(await readPool(page)));
}

/** Adds thumbnails, given as data URLs by path, and gives the paths of all that are stored. */
export function storedThumbnails(page: Page, added: Record<string, string> = {}): Promise<IDBValidKey[]> {
  return page.evaluate(async (added) => {
    const opening = indexedDB.open('lorito');
    opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('thumbnails'));
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const store = opening.result.transaction('thumbnails', 'readwrite').objectStore('thumbnails');
    for (const [path, picture] of Object.entries(added)) store.put(picture, path);
    const paths = store.getAllKeys();
    await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
    opening.result.close();
    return paths.result;
  }, added);
}

/** The rows that a query finds in the SQLite file as it stands. */
export async function queryStored(page: Page, sql: string): Promise<unknown[][]> {
  const database = await openSqlite(await storedDatabase(page));
  return database.exec(sql).at(0)?.values ?? [];
}
