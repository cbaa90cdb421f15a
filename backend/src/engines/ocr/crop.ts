import { clamp } from './numbers';
import type { Picture } from './reader';
import { aspectOf, rungAt, thicknessOf, type Ribbon } from './ribbon';

/** What lies under a ribbon, as a straight strip `height` high. */
export function cropRibbon(
  picture: Picture,
  ribbon: Ribbon,
  height: number,
  width = Math.max(1, Math.round(height * aspectOf(ribbon))),
): Picture {
  // Large print is sampled on a finer grid and averaged, or its thin strokes would fall between the samples.
  const grid = clamp(Math.round(thicknessOf(ribbon) / height), 1, 3);
  const sums = new Float32Array(width * height * 3);
  for (let column = 0; column < width * grid; column++) {
    const [[topX, topY], [bottomX, bottomY]] = rungAt(ribbon, (column + 0.5) / (width * grid));
    for (let row = 0; row < height * grid; row++) {
      const down = (row + 0.5) / (height * grid);
      const at = 3 * (Math.floor(row / grid) * width + Math.floor(column / grid));
      addColour(picture, topX + (bottomX - topX) * down, topY + (bottomY - topY) * down, sums, at);
    }
  }
  const pixels = new Uint8Array(sums.length);
  for (let i = 0; i < sums.length; i++) pixels[i] = sums[i] / (grid * grid) + 0.5;
  return { pixels, width, height };
}

/** Bilinear, with the picture's edge repeated outwards. */
function addColour(
  { pixels, width, height }: Picture,
  atX: number,
  atY: number,
  sums: Float32Array,
  at: number,
): void {
  const x = clamp(atX - 0.5, 0, width - 1);
  const y = clamp(atY - 0.5, 0, height - 1);
  const across = x - Math.floor(x);
  const down = y - Math.floor(y);
  const right = across > 0 ? 3 : 0;
  const below = down > 0 ? 3 * width : 0;
  for (let channel = 0, i = 3 * (Math.floor(y) * width + Math.floor(x)); channel < 3; channel++, i++) {
    const upper = pixels[i] + (pixels[i + right] - pixels[i]) * across;
    const lower = pixels[i + below] + (pixels[i + below + right] - pixels[i + below]) * across;
    sums[at + channel] += upper + (lower - upper) * down;
  }
}
