import { failureWording } from '@/constants/wording/failures';
import { settingsWording } from '@/constants/wording/settings';
import { spreadsheetTime } from '@/domain/dates';
import { storageProblemOf } from '@/domain/failures';
import { historyCsv } from '@/domain/historyCsv';
import { services } from '@/services';
import { wordsOf } from './device';
import { forgetDiagnostics } from './diagnostics';
import { historyChanged } from './history';
import { eraseSettings } from './settings';
import { dataWiped, incidents } from './signals';
import { showToast } from './toast';

/** Names the cause where it is known. */
function complain(error: unknown, otherwise: string): void {
  const problem = storageProblemOf(error);
  incidents.emit('storage');
  showToast(problem === 'failed' ? otherwise : wordsOf(failureWording).storage[problem]);
}

export async function exportHistory(): Promise<void> {
  const words = wordsOf(settingsWording).export;
  try {
    const entries = await services().history.list({});
    if (entries.length === 0) return showToast(words.nothing);
    const [day] = spreadsheetTime(new Date()).split(' ');
    await services().shareCsv(`lorito-${day}.csv`, historyCsv(entries));
  } catch (error) {
    complain(error, words.failed);
  }
}

/** Each part is wiped even if another can't be. */
export async function deleteAllData(): Promise<void> {
  const words = wordsOf(settingsWording).deleteAll;
  const { trash, thumbnails } = services();
  dataWiped.emit();
  const parts = await Promise.allSettled([
    trash.wipe(),
    thumbnails.removeAll(),
    eraseSettings(),
    forgetDiagnostics(),
  ]);
  historyChanged();
  const failure = parts.find((part) => part.status === 'rejected');
  if (failure) complain(failure.reason, words.failed);
  else showToast(words.done);
}
