import { append } from '../../../lists';
import { boundsAlong, findBlobs, type Blob } from '../blobs';
import { direction, distance, heightOf, meanAxis, widthOf, type Vote } from '../geometry';
import { minBy, ratio } from '../numbers';
import type { Plane } from '../plane';

/** A blob that could be a letter, or a few letters that touch. */
export interface Letter extends Blob {
  /** Roughly the height of its text. */
  size: number;
  length: number;
  contrast: number;
  /** The letters of like size and contrast around it. */
  neighbours: Letter[];
  /** The axis along which the text around it runs. */
  angle: number;
}

/** In pixels. Larger print is found in a smaller copy of the picture. */
const SIZES = { least: 6, most: 56 };
const CELL = 32;

export function findLetters(mask: Plane): Letter[] {
  const letters = findBlobs(mask, 10).flatMap((blob) => asLetter(blob, mask));
  introduceNeighbours(letters, mask.width);
  const votes = new Map(letters.map((letter) => [letter, voteOf(letter)]));
  const votesAround = (letter: Letter): Vote[] =>
    [letter, ...letter.neighbours].flatMap((near) => votes.get(near) ?? []);
  // The page's own direction settles a short word, or digits that line up downwards too.
  const overall = { angle: meanAxis(letters.flatMap((letter) => votes.get(letter) ?? [])), weight: 2.5 };
  for (const letter of letters) letter.angle = meanAxis([overall, ...votesAround(letter)]);
  return letters;
}

function asLetter(blob: Blob, mask: Plane): Letter[] {
  const bounds = boundsAlong(blob, blob.axis);
  const [length, breadth] = [widthOf(bounds), heightOf(bounds)];
  const isWord = length > 3 * breadth && breadth > 8 && blob.area < 0.7 * length * breadth;
  const size = isWord ? breadth : Math.max(length, breadth);
  if (size < SIZES.least || breadth > SIZES.most || size > 2 * SIZES.most || length > 12 * size) return [];
  const { runs, area, centre, axis } = blob;
  const isDot =
    size > 9 && length < 1.3 * breadth && area > 0.72 * length * breadth && runs.length <= length + 1;
  if (isDot) return [];
  const { y, from } = runs[runs.length >> 1];
  const contrast = mask.values[y * mask.width + from];
  return [{ runs, area, centre, axis, size, length, contrast, neighbours: [], angle: 0 }];
}

function introduceNeighbours(letters: Letter[], width: number): void {
  const columns = Math.ceil(width / CELL);
  const cells = new Map<number, Letter[]>();
  // Shortest first, so that each letter need look only as far as its own length asks.
  for (const letter of letters.toSorted((a, b) => a.length - b.length)) {
    const [column, row] = letter.centre.map((position) => Math.floor(position / CELL));
    const reach = letter.length + 2.5 * letter.size;
    const span = Math.ceil(reach / CELL);
    for (let y = row - span; y <= row + span; y++) {
      for (let x = Math.max(0, column - span); x <= Math.min(columns - 1, column + span); x++) {
        for (const other of cells.get(y * columns + x) ?? []) {
          const isAlike = ratio(letter.size, other.size) < 3 && ratio(letter.contrast, other.contrast) < 2;
          if (!isAlike || distance(letter.centre, other.centre) > reach) continue;
          letter.neighbours.push(other);
          other.neighbours.push(letter);
        }
      }
    }
    append(cells, row * columns + column, letter);
  }
}

/**
 * Letters stand closer than lines do, so one that lies between its two nearest neighbours shows the way its
 * word runs.
 */
function voteOf({ centre, neighbours, size }: Letter): Vote | undefined {
  const nearestOf = (letters: Letter[]): Letter | undefined =>
    minBy(letters, (other) => distance(centre, other.centre));
  const alike = neighbours.filter((other) => ratio(other.size, size) < 1.8);
  const first = nearestOf(alike);
  const second = nearestOf(alike.filter((other) => other !== first));
  if (!first || !second) return undefined;
  const straight = Math.cos(direction(first.centre, centre) - direction(centre, second.centre)) > 0.85;
  return straight ? { angle: direction(first.centre, second.centre), weight: 1 } : undefined;
}
