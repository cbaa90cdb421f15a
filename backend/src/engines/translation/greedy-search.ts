import type { Network } from './network';
import { roomFor, type SearchResult, type Written } from './search';

/** Takes the likeliest piece at every step. A finished row leaves the batch. */
export async function greedySearch(
  network: Network,
  sources: number[][],
  cancelled: () => boolean,
): Promise<SearchResult> {
  const decoding = await network.begin(sources);
  const written = sources.map((): Written => ({ ids: [], finished: false }));
  let live = [...sources.keys()];

  while (live.length && !cancelled()) {
    const next = await decoding.best(live.map((sentence) => written[sentence].ids.at(-1) ?? network.start));
    const goingOn: number[] = [];
    live.forEach((sentence, row) => {
      if (next[row] === network.end) written[sentence].finished = true;
      else if (written[sentence].ids.push(next[row]) < roomFor(sources[sentence])) goingOn.push(row);
    });
    if (goingOn.length < live.length) {
      decoding.keep(goingOn);
      live = goingOn.map((row) => live[row]);
    }
  }
  return written.map((translation) => [translation]);
}
