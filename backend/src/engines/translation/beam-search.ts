import type { Network } from './network';
import { highest, roomFor, type SearchResult, type Written } from './search';

const BEAM_WIDTH = 5;

interface Hypothesis extends Written {
  logProbability: number;
  /** The row of the decoding that it grew from. */
  row: number;
}

export async function beamSearch(
  network: Network,
  sources: number[][],
  cancelled: () => boolean,
): Promise<SearchResult> {
  const results: SearchResult = [];
  for (const source of sources) if (!cancelled()) results.push(await searchOne(network, source, cancelled));
  return results;
}

/** The beam narrows as its hypotheses finish, so the likeliest is always followed to its end. */
async function searchOne(network: Network, source: number[], cancelled: () => boolean): Promise<Written[]> {
  const decoding = await network.begin([source]);
  const finished: Hypothesis[] = [];
  let live: Hypothesis[] = [{ ids: [], finished: false, logProbability: 0, row: 0 }];

  while (live.length && live[0].ids.length < roomFor(source) && !cancelled()) {
    const width = BEAM_WIDTH - finished.length;
    const logits = await decoding.logits(live.map(({ ids }) => ids.at(-1) ?? network.start));
    const grown = live
      .flatMap((hypothesis, row) => continuations({ ...hypothesis, row }, logits[row], width, network.end))
      .sort((a, b) => b.logProbability - a.logProbability)
      .slice(0, width);
    finished.push(...grown.filter((hypothesis) => hypothesis.finished));
    live = grown.filter((hypothesis) => !hypothesis.finished);
    decoding.keep(live.map(({ row }) => row));
  }

  const perPiece = ({ logProbability, ids }: Hypothesis): number => logProbability / (ids.length + 1);
  return [...finished.sort((a, b) => perPiece(b) - perPiece(a)), ...live];
}

function continuations(
  { ids, logProbability, row }: Hypothesis,
  logits: Float32Array,
  count: number,
  end: number,
): Hypothesis[] {
  const likeliest = highest(logits, count);
  const total = logSumExp(logits, logits[likeliest[0]]);
  return likeliest.map((id) => ({
    ids: id === end ? ids : [...ids, id],
    finished: id === end,
    logProbability: logProbability + logits[id] - total,
    row,
  }));
}

function logSumExp(values: Float32Array, largest: number): number {
  // Below this a piece is 160,000 times less likely than the best, and most are: skipping them saves their exp().
  const negligible = largest - 12;
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] > negligible) sum += Math.exp(values[index] - largest);
  }
  return largest + Math.log(sum);
}
