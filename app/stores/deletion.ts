import { create } from 'zustand';
import { historyWording } from '@/constants/wording/history';
import { services } from '@/services';
import { wordsOf } from './device';
import { changeHistory } from './history';
import { dataWiped, incidents } from './signals';
import { showToast } from './toast';

const UNDO_MS = 4_000;

/** The hidden entries that Undo would bring back. */
const usePending = create<{ ids: string[]; timer?: ReturnType<typeof setTimeout> }>(() => ({ ids: [] }));

function takePending(): string[] {
  const { ids, timer } = usePending.getState();
  clearTimeout(timer);
  usePending.setState({ ids: [] });
  return ids;
}

/** The user already sees these entries as gone, so a failure is not shown. The next launch tries again. */
async function finishDeleting(photos: string[] | Promise<string[]>): Promise<void> {
  try {
    const paths = await photos;
    if (paths.length > 0) await services().thumbnails.remove(paths);
  } catch {
    incidents.emit('storage');
  }
}

function purgePending(): void {
  for (const id of takePending()) void finishDeleting(services().trash.purge(id));
}

function undo(): void {
  const ids = takePending();
  void changeHistory(({ trash }) => Promise.all(ids.map(trash.restore)));
}

/** Hides the entry and offers Undo, which also covers any others still waiting. False when storage failed. */
export async function deleteEntry(id: string): Promise<boolean> {
  if ((await changeHistory(({ trash }) => trash.hide(id))) === null) return false;
  const words = wordsOf(historyWording);
  const ids = [...new Set([...takePending(), id])];
  showToast(words.deleted(ids.length), { action: { label: words.undo, onPress: undo }, durationMs: UNDO_MS });
  usePending.setState({ ids, timer: setTimeout(purgePending, UNDO_MS) });
  return true;
}

/** For launch: deletes what was still waiting for Undo when the app last closed. */
export function purgeLeftovers(): Promise<void> {
  return finishDeleting(services().trash.purgeAllHidden());
}

export async function clearHistory(includingStarred: boolean): Promise<void> {
  const photos = await changeHistory(({ trash }) => trash.clear({ includingStarred }));
  if (!photos) return;
  takePending();
  await finishDeleting(photos);
  showToast(wordsOf(historyWording).clear.done);
}

dataWiped.listen(takePending);
