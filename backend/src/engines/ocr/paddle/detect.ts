import type { Point } from '@lorito/contract';
import type { InferenceSession } from 'onnxruntime-node';
import sharp from 'sharp';
import { blobOf, boundsAlong, findBlobs, type Blob } from '../blobs';
import { distance, heightOf, rotate, widthOf } from '../geometry';
import { clamp, median, minBy, quantile, ratio, trend } from '../numbers';
import type { Picture } from '../reader';
import { aspectOf, covers, spineAt, thicknessOf, traceRibbon, type Ribbon, type Rung } from '../ribbon';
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
  const ribbons = joinBroken(cores, (core) => grow(core, directionOf(core, long)));
  return ribbons.map((ribbon) => ribbon.map((rung) => rung.map(unscale) as Rung));
}

/** Where a line's core is broken, the two ribbons overlap, and the letters between them would be read twice. */
function joinBroken(cores: Blob[], ribbonOf: (core: Blob) => Ribbon): Ribbon[] {
  const lines: { core: Blob; ribbon: Ribbon }[] = [];
  for (let core of cores) {
    const ribbon = ribbonOf(core);
    const pieces = lines.filter(
      (line) => meetEndToEnd(line.ribbon, ribbon) || meetEndToEnd(ribbon, line.ribbon),
    );
    for (const piece of pieces) {
      core = blobOf([...core.runs, ...piece.core.runs]);
      lines.splice(lines.indexOf(piece), 1);
    }
    lines.push({ core, ribbon: pieces.length ? ribbonOf(core) : ribbon });
  }
  return lines.map(({ ribbon }) => ribbon);
}

function meetEndToEnd(first: Ribbon, second: Ribbon): boolean {
  return (
    covers(second, spineAt(first, 1)) &&
    distance(spineAt(first, 1), spineAt(second, 0)) < thicknessOf(first) &&
    ratio(thicknessOf(first), thicknessOf(second)) < 1.4 &&
    Math.min(aspectOf(first), aspectOf(second)) > 3
  );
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
  // The core is thinner along the dots that lead to a price, and those must not shrink or bend the ribbon.
  const fullArea = quantile(
    slices.map(({ area }) => area),
    0.8,
  );
  const full = slices.filter(({ area }) => area > 0.7 * fullArea);
  const thicknesses = full.map(({ x, area }): Point => [x, (area * count) / length]);
  const typical = median(thicknesses.map(([, thickness]) => thickness)) + 0.5;
  const margin = (GROWTH * length * typical) / (2 * (length + typical));
  const middleAt = trend(
    full.map(({ x, area, sumY }) => [x, sumY / area]),
    6 * typical,
  );
  const thicknessAt = trend(thicknesses, 20 * typical);
  return traceRibbon(angle, [bounds.left - margin, bounds.right + margin], (x) => {
    const half = (typical / 2 + margin) * clamp((thicknessAt(x) + 0.5) / typical, 0.7, 1.4);
    return [middleAt(x) - half, middleAt(x) + half];
  });
}
