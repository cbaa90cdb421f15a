import type { Translation } from '@/domain/history';
import type { HistoryView } from '@/domain/historyList';
import { services } from '@/services';
import { useHistoryRevision } from './history';

const currentRevision = (): number => useHistoryRevision.getState().revision;

/** For the moment between tapping the search field and typing. A failure shows when the search itself runs. */
export function warmSearch(): void {
  services()
    .history.warmSearch()
    .catch(() => undefined);
}

/** Makes a reader of a view's first `count` entries. Until the history changes, it fetches only those it lacks. */
export function createPager(view: HistoryView): (count: number) => Promise<Translation[]> {
  let known = { revision: currentRevision(), entries: [] as Translation[] };

  return async function read(count): Promise<Translation[]> {
    const revision = currentRevision();
    const kept = known.revision === revision ? known.entries.slice(0, count) : [];
    const page = await services().history.list({ ...view, offset: kept.length, limit: count - kept.length });
    const shifted = kept.length > 0 && currentRevision() !== revision;
    if (shifted) return read(count);
    known = { revision, entries: [...kept, ...page] };
    return known.entries;
  };
}
