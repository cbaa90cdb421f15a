import type { Search } from './search';

export interface Queued {
  search: Search;
  ids: number[];
}

/** Source pieces in one batch. More would hardly raise throughput, and would keep a typed sentence waiting for a worker. */
const BATCH_PIECES: Record<Search, number> = { greedy: 320, beam: 40 };

/** About what one source piece costs. A request is due when it would be done if it had a worker to itself. */
const MS_PER_PIECE = 2;

/** Sentences in order of when their requests are due: short requests go first, yet a long one is never put off for ever. */
export class BatchQueue<Item extends Queued> {
  private entries: { item: Item; due: number }[] = [];

  get size(): number {
    return this.entries.length;
  }

  add(request: Item[], now: number): void {
    const due = now + MS_PER_PIECE * piecesIn(request);
    // Sentences of like length end together, which keeps a batch full to its last step.
    const added = request.toSorted((a, b) => b.ids.length - a.ids.length).map((item) => ({ item, due }));
    this.entries.splice(this.entries.findLastIndex((entry) => entry.due <= due) + 1, 0, ...added);
  }

  remove(request: Item[]): void {
    const leaving = new Set(request);
    this.entries = this.entries.filter(({ item }) => !leaving.has(item));
  }

  /** The next batch, leaving a like share for each of the other `freeWorkers`. */
  take(freeWorkers: number): Item[] {
    const search = this.entries[0]?.item.search;
    const alike = this.entries.map(({ item }) => item).filter((item) => item.search === search);
    let room = Math.min(BATCH_PIECES[search], piecesIn(alike) / freeWorkers);
    const batch: Item[] = [];
    for (const item of alike) {
      if (room <= 0) break;
      batch.push(item);
      room -= item.ids.length;
    }
    this.remove(batch);
    return batch;
  }
}

function piecesIn(items: Queued[]): number {
  return items.reduce((sum, { ids }) => sum + ids.length, 0);
}
