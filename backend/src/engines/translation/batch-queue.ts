import type { Search } from './search';

/** Source pieces in one batch. More would hardly raise throughput, and would keep a typed sentence waiting for a worker. */
const BATCH_PIECES = 240;

/** While someone is typing, a long text goes in small batches, so that a worker is soon free. */
const TYPING = { mostPieces: 40, lastsMs: 1_000, batchPieces: 80 };

/** About what one source piece costs. A request is due when it would be done if it had a worker to itself. */
const MS_PER_PIECE = 2;

/** A typed sentence would wait for all of its batch, so it shares none with work that is due this much later. */
const DUE_TOGETHER_MS = 500;

/** Sentences in order of when their requests are due: short requests go first, yet a long one is never put off for ever. */
export class BatchQueue<Item extends Search> {
  private entries: { item: Item; due: number; isLong: boolean }[] = [];
  private typedAt = -Infinity;

  get size(): number {
    return this.entries.length;
  }

  add(request: Item[], now: number): void {
    const pieces = piecesIn(request);
    if (pieces <= TYPING.mostPieces) this.typedAt = now;
    const [due, isLong] = [now + MS_PER_PIECE * pieces, pieces > 2 * TYPING.batchPieces];
    // Sentences of like length end together, which keeps a batch full to its last step.
    const added = request
      .toSorted((a, b) => b.source.ids.length - a.source.ids.length)
      .map((item) => ({ item, due, isLong }));
    this.entries.splice(this.entries.findLastIndex((entry) => entry.due <= due) + 1, 0, ...added);
  }

  remove(request: Item[]): void {
    const leaving = new Set(request);
    this.entries = this.entries.filter(({ item }) => !leaving.has(item));
  }

  /** The next batch, leaving a like share for each of the other `freeWorkers`. */
  take(freeWorkers: number, now: number): Item[] {
    const [first] = this.entries;
    if (!first) return [];
    const alike = this.entries
      .filter(({ due }) => due <= first.due + DUE_TOGETHER_MS)
      .map(({ item }) => item);
    const givesWay = first.isLong && now < this.typedAt + TYPING.lastsMs;
    let room = Math.min(givesWay ? TYPING.batchPieces : BATCH_PIECES, piecesIn(alike) / freeWorkers);
    const batch: Item[] = [];
    for (const item of alike) {
      if (room <= 0) break;
      batch.push(item);
      room -= piecesIn([item]);
    }
    this.remove(batch);
    // The first to end then stand last, and leave without moving the others' rows.
    return batch.sort((a, b) => a.breadth.cost - b.breadth.cost || b.source.ids.length - a.source.ids.length);
  }
}

function piecesIn(items: Search[]): number {
  return items.reduce((sum, { source, breadth }) => sum + source.ids.length * breadth.cost, 0);
}
