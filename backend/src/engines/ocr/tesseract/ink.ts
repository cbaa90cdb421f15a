import { blankPlane, brightestNearby, brightestPerTile, darkestNearby, inverted, type Plane } from '../plane';

const TILE = 4;
/** In tiles. A dark patch much wider than twice this is paper in shade, and not a stroke. */
const REACH = 2;

/**
 * Marks the thin dark strokes, and the thin light ones, with their contrast. Each pixel is judged against the paper
 * and the ink close to it, so shadows, glare and coloured panels make no difference.
 */
export function inkMasks(plane: Plane, negative: Plane, minContrast: number): [dark: Plane, light: Plane] {
  const [lights, darks] = [plane, negative].map((each) =>
    brightestNearby(brightestPerTile(each, TILE), REACH),
  );
  return [
    darkStrokes(plane, lights, inverted(darks), minContrast),
    darkStrokes(negative, darks, inverted(lights), minContrast),
  ];
}

function darkStrokes(
  { values, width, height }: Plane,
  brightest: Plane,
  ink: Plane,
  minContrast: number,
): Plane {
  const paper = darkestNearby(brightest, REACH + 1);
  const mask = blankPlane(width, height);
  for (let y = 0; y < height; y++) {
    let tile = Math.floor(y / TILE) * paper.width;
    for (let from = 0; from < width; from += TILE, tile++) {
      const contrast = paper.values[tile] - ink.values[tile];
      if (contrast < minContrast) continue;
      const threshold = paper.values[tile] - (contrast >> 1);
      const end = y * width + Math.min(width, from + TILE);
      for (let i = y * width + from; i < end; i++) mask.values[i] = values[i] < threshold ? contrast : 0;
    }
  }
  return mask;
}
