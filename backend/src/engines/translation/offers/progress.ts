import { COMMON_PIECES, CONTROL } from '../control-ids';
import { TRAITS, type OfferedSource, type Offers } from './offers';

const STAGE = { fresh: 0, spent: 1, begun: 2, wellBegun: 3 };
/** A source piece's coverage is the sum of the first two, where they hold. */
export const COVERED = { earlier: 1, justNow: 2, padding: 4 };
const TELLING = TRAITS.indexOf('telling');

/** One row of each of the decoder's inputs of these names. */
export interface Standing {
  coverage: Int32Array;
  stages: Int32Array;
  offered: Int32Array;
}

/** The pieces that the decoder scores for one sentence: the common ones, then the rare ones that are on offer. */
export class Columns {
  readonly rare: number[];
  /** The offers' pieces, as columns. */
  readonly offered: Int32Array;

  constructor({ pieces }: Offers) {
    this.rare = [...new Set(pieces.filter((piece) => piece >= COMMON_PIECES))];
    this.offered = pieces.map((piece) =>
      piece < COMMON_PIECES ? piece : COMMON_PIECES + this.rare.indexOf(piece),
    );
  }

  pieceAt(column: number): number {
    return column < COMMON_PIECES ? column : this.rare[column - COMMON_PIECES];
  }
}

/** Follows one translation through its offers, as training/progress.py does: how much of each has been written, and which source words are done. */
export class Progress {
  private constructor(
    private readonly offers: Offers,
    readonly columns: Columns,
    /** For each offer, the place in `offers.pieces` of its next piece. */
    private readonly next: Int32Array,
    private readonly covered: Uint8Array,
  ) {}

  static of({ ids, offers }: OfferedSource): Progress {
    return new Progress(offers, new Columns(offers), offers.starts.slice(), new Uint8Array(ids.length));
  }

  copy(): Progress {
    return new Progress(this.offers, this.columns, this.next.slice(), this.covered.slice());
  }

  /** Takes in one more piece, and fills in how things then stand. */
  after(piece: number, { coverage, stages, offered }: Standing): void {
    const { next, covered } = this;
    const { first, last, pieces, starts, traits } = this.offers;
    coverage.set(covered);
    for (let offer = 0; offer < next.length; offer++) {
      if (pieces[next[offer]] !== piece) next[offer] = starts[offer];
      if (pieces[next[offer]] !== piece || pieces[++next[offer]] !== CONTROL.pad) continue;
      next[offer] = starts[offer];
      if (!traits[offer * TRAITS.length + TELLING]) continue;
      for (let place = first[offer]; place <= last[offer]; place++) {
        coverage[place] |= COVERED.justNow;
        covered[place] = COVERED.earlier;
      }
    }
    for (let offer = 0; offer < next.length; offer++) {
      const written = next[offer] - starts[offer];
      if (written > 0) stages[offer] = written > 1 ? STAGE.wellBegun : STAGE.begun;
      else stages[offer] = covered[first[offer]] && covered[last[offer]] ? STAGE.spent : STAGE.fresh;
      offered[offer] = this.columns.offered[next[offer]];
    }
  }
}
