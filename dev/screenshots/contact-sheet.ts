import sharp from 'sharp';
import type { Variant } from './variants';

const COLUMNS = 5;
const GAP = 16;

/** Lays pictures of one size side by side in a single file. */
export async function writeContactSheet(
  pictures: string[],
  { viewport }: Variant,
  path: string,
): Promise<void> {
  const left = (column: number): number => GAP + column * (viewport.width + GAP);
  const top = (row: number): number => GAP + row * (viewport.height + GAP);
  const size = {
    width: left(Math.min(pictures.length, COLUMNS)),
    height: top(Math.ceil(pictures.length / COLUMNS)),
  };
  const placed = pictures.map((input, index) => ({
    input,
    left: left(index % COLUMNS),
    top: top(Math.floor(index / COLUMNS)),
  }));
  await sharp({ create: { ...size, channels: 3, background: 'gray' } })
    .composite(placed)
    .toFile(path);
}
