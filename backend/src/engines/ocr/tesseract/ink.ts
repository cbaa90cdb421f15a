import { blankPlane, brightestNearby, brightestPerTile, darkestNearby, inverted, type Plane } from '../plane';

const TILE = 4;
/** In tiles. A dark patch much wider than twice this is paper in shade, and not a stroke. */
const REACH = 2;

/**
 * Marks the thin dark strokes. Each pixel is judged against the paper and the ink close to it, so shadows, glare
 * and coloured panels make no difference.
 */
export function inkMask(plane: Plane, negative: Plane, minContrast: number): Plane {
  const { values, width, height } = plane;
  const paper = darkestNearby(brightestNearby(brightestPerTile(plane, TILE), REACH), REACH + 1);
  const ink = inverted(brightestNearby(brightestPerTile(negative, TILE), REACH));
  const mask = blankPlane(width, height);
  for (let y = 0; y < height; y++) {
    let tile = Math.floor(y / TILE) * paper.width;
    for (let from = 0; from < width; from += TILE, tile++) {
      const contrast = paper.values[tile] - ink.values[tile];
      if (contrast < minContrast) continue;
      const threshold = paper.values[tile] - (contrast >> 1);
      const end = y * width + Math.min(width, from + TILE);
      for (let i = y * width + from; i < end; i++) mask.values[i] = values[i] < threshold ? 1 : 0;
    }
  }
  return mask;
}
