import { StorageFailure } from '@/domain/failures';
import { type Connection, DATABASE_NAME } from './connection';
import { openExpoDatabase } from './expoDatabase';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 2_000;

let holdsLock = false;

/** Only one tab can hold the database's files, so the first takes a lock for as long as it lives. */
function claimForThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new StorageFailure('otherTab')));
  });
}

export async function openConnection(): Promise<Connection> {
  if (!isSecureContext) throw new StorageFailure('insecure');
  if (!holdsLock) await claimForThisTab();
  return openExpoDatabase();
}
