import type { Point } from '@lorito/contract';
import type { InferenceSession } from 'onnxruntime-node';
import sharp from 'sharp';
import { boundsAlong, findBlobs, type Blob } from '../blobs';
import { distance, heightOf, rotate, widthOf } from '../geometry';
import { clamp, median, minBy, trend } from '../numbers';
import type { Picture } from '../reader';
import { traceRibbon, type Ribbon, type Rung } from '../ribbon';
import { runOnPictures } from './tensor';

const NORMALISATION = { mean: [0.485, 0.456, 0.406], spread: [0.229, 0.224, 0.225] };
/** The detector's sides must be multiples of this. */
const STRIDE = 32;
const TEXT_PIXEL_ODDS = 0.25;
const TEXT_LINE_ODDS = 0.45;
/** The detector marks only the core of a line, which grows back by this times its area over its perimeter. */
const GROWTH = 1.6;

/** Looks at the picture scaled to about `area` pixels. The ribbons are in the picture's own. */
export async function detectLines(
  detector: InferenceSession,
  picture: Picture,
  area: number,
): Promise<Ribbon[]> {
  const scaled = await scaleToArea(picture, area);
  const { width, height } = scaled;
  const odds = await runOnPictures(detector, [scaled], NORMALISATION);
  const values = new Uint8Array(odds.length);
  for (let i = 0; i < odds.length; i++) values[i] = odds[i] > TEXT_PIXEL_ODDS ? 1 : 0;

  const cores = findBlobs({ values, width, height }, 10).filter(
    (core) => meanOdds(core, odds, width) > TEXT_LINE_ODDS,
  );
  const long = cores.filter((core) => elongation(core) > 4);
  const unscale = ([x, y]: Point): Point => [(x * picture.width) / width, (y * picture.height) / height];
  return cores.map((core) => grow(core, directionOf(core, long)).map((rung) => rung.map(unscale) as Rung));
}

async function scaleToArea({ pixels, ...size }: Picture, area: number): Promise<Picture> {
  const scale = Math.min(2, Math.sqrt(area / (size.width * size.height)));
  const [width, height] = [size.width, size.height].map(
    (side) => STRIDE * Math.max(1, Math.round((side * scale) / STRIDE)),
  );
  const image = sharp(pixels, { raw: { ...size, channels: 3 } }).resize(width, height, { fit: 'fill' });
  return { pixels: await image.raw().toBuffer(), width, height };
}

function meanOdds({ runs, area }: Blob, odds: Float32Array, width: number): number {
  let total = 0;
  for (const { y, from, to } of runs) for (let x = from; x < to; x++) total += odds[y * width + x];
  return total / area;
}

function elongation(core: Blob): number {
  const bounds = boundsAlong(core, core.axis);
  return widthOf(bounds) / heightOf(bounds);
}

/** A short core, such as a price or a lone digit, shows no direction of its own and takes its neighbour's. */
function directionOf(core: Blob, long: Blob[]): number {
  const nearest = minBy(long, ({ centre }) => distance(centre, core.centre));
  return nearest?.axis ?? (elongation(core) > 2 ? core.axis : 0);
}

function grow(core: Blob, angle: number): Ribbon {
  const bounds = boundsAlong(core, angle);
  const length = widthOf(bounds);
  const count = clamp(Math.round(length ** 2 / core.area), 1, Math.ceil(length / 4));
  const slices = Array.from({ length: count }, (_, i) => ({
    x: bounds.left + ((i + 0.5) * length) / count,
    area: 0,
    sumY: 0,
  }));
  for (const run of core.runs) {
    for (let column = run.from; column < run.to; column++) {
      const [x, y] = rotate([column + 0.5, run.y + 0.5], -angle);
      const slice = slices[Math.floor(((x - bounds.left) / length) * count)];
      slice.area++;
      slice.sumY += y;
    }
  }
  const thicknesses = slices.map(({ x, area }): Point => [x, (area * count) / length]);
  const typical = median(thicknesses.map(([, thickness]) => thickness)) + 0.5;
  const margin = (GROWTH * length * typical) / (2 * (length + typical));
  const middleAt = trend(
    slices.map(({ x, area, sumY }) => [x, sumY / area]),
    6 * typical,
  );
  const thicknessAt = trend(thicknesses, 20 * typical);
  return traceRibbon(angle, [bounds.left - margin, bounds.right + margin], (x) => {
    const half = (typical / 2 + margin) * clamp((thicknessAt(x) + 0.5) / typical, 0.7, 1.4);
    return [middleAt(x) - half, middleAt(x) + half];
  });
}
