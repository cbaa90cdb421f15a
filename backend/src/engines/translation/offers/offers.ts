import { CONTROL } from '../control-ids';
import type { Source } from '../search';

/** What the network is told of each offer, in the order of training/offers.py. */
export const TRAITS = 'one share votes known words length best telling copy hint capital glued'.split(' ');
const LONGEST_OFFER = 16;

/** Pieces that the network may write for the source pieces from `first` to `last`. */
export interface Offer {
  first: number;
  last: number;
  pieces: number[];
  traits: number[];
}

/** A sentence's offers as flat arrays, which cross to a worker quickly. */
export interface Offers {
  first: Int32Array;
  last: Int32Array;
  traits: Float32Array;
  /** Each offer's pieces, and then a pad. */
  pieces: Int32Array;
  /** Where each offer begins in `pieces`. */
  starts: Int32Array;
  /** Each offer's first and last piece. */
  ends: Int32Array;
}

export interface OfferedSource extends Source {
  offers: Offers;
}

/** The graphs need one offer at least. This one covers no piece, and cannot be written. */
const FILLER: Offer = { first: 1, last: 0, pieces: [CONTROL.pad], traits: [] };

export function packOffers(found: Offer[]): Offers {
  const offers = found.length > 0 ? found : [FILLER];
  const [first, last, starts, ends] = [1, 1, 1, 2].map((width) => new Int32Array(width * offers.length));
  const traits = new Float32Array(TRAITS.length * offers.length);
  const pieces: number[] = [];
  offers.forEach((offer, index) => {
    const kept = offer.pieces.slice(0, LONGEST_OFFER);
    first[index] = offer.first;
    last[index] = offer.last;
    starts[index] = pieces.length;
    ends[2 * index] = kept[0];
    ends[2 * index + 1] = kept[kept.length - 1];
    traits.set(offer.traits, TRAITS.length * index);
    pieces.push(...kept, CONTROL.pad);
  });
  return { first, last, traits, pieces: new Int32Array(pieces), starts, ends };
}
