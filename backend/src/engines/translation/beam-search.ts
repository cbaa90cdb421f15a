import type { Network, NextPiece } from './network';
import { roomFor, type Search, type SearchResult, type Written } from './search';

interface Hypothesis extends Written {
  logProbability: number;
  /** The row of the decoding that it grew from. */
  row: number;
}

/** Runs searches of any widths as one batch, so that each step reads the weights once. What has ended leaves it. */
export async function beamSearch(
  network: Network,
  searches: Search[],
  cancelled: () => boolean,
): Promise<SearchResult> {
  const decoding = await network.begin(searches.map(({ source }) => source));
  const beams = searches.map((search, row) => new Beam(search, row, network.end));
  let live = beams.flatMap((beam) => beam.live);

  while (live.length && !cancelled()) {
    const next = await decoding.likeliest(
      live.map(({ ids }) => ids.at(-1) ?? network.start),
      Math.max(...beams.map((beam) => beam.width)),
    );
    live.forEach((hypothesis, row) => (hypothesis.row = row));
    live = inTheirOwnRows(beams.flatMap((beam) => beam.grow(next)));
    if (live.length !== next.length || live.some(({ row }, index) => row !== index))
      decoding.keep(live.map(({ row }) => row));
  }
  return beams.map((beam) => beam.bestFirst());
}

/** Moving a row means copying its source's encoding, so each stays in its own where it can, and the rest fill the gaps. */
function inTheirOwnRows(hypotheses: Hypothesis[]): Hypothesis[] {
  const placed: Hypothesis[] = [];
  const displaced: Hypothesis[] = [];
  for (const hypothesis of hypotheses) {
    if (hypothesis.row < hypotheses.length && !placed[hypothesis.row]) placed[hypothesis.row] = hypothesis;
    else displaced.push(hypothesis);
  }
  let gaps = 0;
  return hypotheses.map((_, row) => placed[row] ?? displaced[gaps++]);
}

class Beam {
  live: Hypothesis[];
  private readonly ended: Hypothesis[] = [];

  constructor(
    private readonly search: Search,
    row: number,
    private readonly end: number,
  ) {
    this.live = [{ ids: [], finished: false, logProbability: 0, row }];
  }

  /** It narrows as its hypotheses end, so the likeliest is always followed to its end. */
  get width(): number {
    return this.search.breadth.width - this.ended.length;
  }

  /** Takes each row's likeliest pieces, and gives the hypotheses that go on. */
  grow(next: NextPiece[][]): Hypothesis[] {
    const likeliest = this.live
      .flatMap(({ ids, logProbability, row }) =>
        next[row].slice(0, this.width).map((piece) => ({
          ids: piece.id === this.end ? ids : [...ids, piece.id],
          finished: piece.id === this.end,
          logProbability: logProbability + piece.logProbability,
          row,
        })),
      )
      .sort((a, b) => b.logProbability - a.logProbability)
      .slice(0, this.width);
    const best = Math.max(...[...likeliest, ...this.ended].map(({ logProbability }) => logProbability));
    const grown = likeliest.filter(
      ({ logProbability }) => logProbability >= best - this.search.breadth.margin,
    );
    this.live = grown.filter(({ ids, finished }) => !finished && ids.length < roomFor(this.search.source));
    this.ended.push(...grown.filter((hypothesis) => !this.live.includes(hypothesis)));
    return this.live;
  }

  bestFirst(): Written[] {
    const perPiece = ({ logProbability, ids }: Hypothesis): number => logProbability / (ids.length + 1);
    return this.ended.sort((a, b) => Number(b.finished) - Number(a.finished) || perPiece(b) - perPiece(a));
  }
}
