import { peelEdges } from './edges';
import { splitLines } from './lines';
import { refine, type Piece } from './pieces';
import { splitSentences } from './sentences';
import { unwrap } from './unwrap';

/** Parts masked text into sentences and the layout between them. */
export function splitText(masked: string): Piece[] {
  return [splitSentences, peelEdges].reduce(refine, splitLines(unwrap(masked)));
}
