import { cropRibbon } from '../crop';
import type { Rect } from '../geometry';
import { clamp, mean, median, quantile } from '../numbers';
import { blankPlane, brightestNearby, brightnessOf, darkestNearby, inverted, type Plane } from '../plane';
import type { Picture } from '../reader';
import { aspectOf, covers, partOf, spineAt, type Ribbon } from '../ribbon';
import { tidy } from './tidy';

const HEIGHT = 48;
/** All in the strip's pixels. */
const LOOK_BEYOND = 3 * HEIGHT;
const WIDEST_SPACE = 0.85 * HEIGHT;
const NARROWEST_SPACE = 0.17 * HEIGHT;
const END_MARGIN = HEIGHT / 3;
const FRAME_SLANT = 6;

export interface Strip {
  /** Black on white from end to end, which is what Tesseract reads best. */
  plane: Plane;
  ribbon: Ribbon;
}

/**
 * Cuts a line out of the picture. The line finder misses letters that touch a rule or fade, so each end is moved
 * out to where the print really stops, or to a line that is already `taken`.
 */
export function cutStrip(picture: Picture, found: Ribbon, taken: Ribbon[]): Strip {
  const beyond = LOOK_BEYOND / HEIGHT / aspectOf(found);
  const ribbon = partOf(found, -beyond, 1 + beyond);
  const { plane, paper, contrast } = evenOut(darkOnLight(cropRibbon(picture, ribbon, HEIGHT)));

  const inset = Math.min(LOOK_BEYOND + END_MARGIN, (plane.width >> 1) - 4);
  const [from, to] = ([-1, 1] as const).map((step) => {
    const start = step < 0 ? inset : plane.width - inset;
    return findEnd(plane, start, step, (x) => {
      const isOffPaper = Math.abs(paper[x] - paper[start]) > contrast / 2;
      const point = spineAt(ribbon, x / plane.width);
      return (
        isOffPaper || isFrame(plane, x, step) || (x % 4 === 0 && taken.some((other) => covers(other, point)))
      );
    });
  });
  return { plane: tidy(plane, from, to), ribbon: partOf(ribbon, from / plane.width, to / plane.width) };
}

function hasInk({ values, width }: Plane, { left, top, right, bottom }: Rect): boolean {
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) if (values[y * width + x] < 150) return true;
  }
  return false;
}

/** Whether a stroke taller than any letter starts at `x`. A frame is seldom quite square to the line. */
function isFrame(plane: Plane, x: number, step: number): boolean {
  const left = step > 0 ? x : x - FRAME_SLANT + 1;
  let blankRows = 0;
  for (let top = 0; top < HEIGHT && blankRows < 6; top++) {
    if (!hasInk(plane, { left, right: left + FRAME_SLANT, top, bottom: top + 1 })) blankRows++;
  }
  return blankRows < 6;
}

function findEnd(plane: Plane, start: number, step: 1 | -1, isBarred: (x: number) => boolean): number {
  let [lastInk, reach] = [0, 0];
  let firstSpace: number | undefined;
  for (let x = start; reach - lastInk < WIDEST_SPACE && !isBarred(x); reach++, x += step) {
    // Words that run on out of sight are another candidate's, and must not be cut in two.
    if (x <= 0 || x >= plane.width - 1) return start + step * (firstSpace ?? reach);
    if (!hasInk(plane, { left: x, right: x + 1, top: HEIGHT / 3, bottom: 0.55 * HEIGHT })) continue;
    if (reach - lastInk > NARROWEST_SPACE) firstSpace ??= reach - 4;
    lastInk = reach;
  }
  return start + step * Math.min(reach, lastInk + END_MARGIN);
}

function darkOnLight(crop: Picture): Plane {
  const grey = brightnessOf(crop);
  if (isLightOnDark(grey)) return inverted(grey);
  // A word picked out in yellow is nearly as bright as white paper, so there colour counts as darkness.
  const { pixels, width } = crop;
  const values = grey.values.map((shade, i) =>
    Math.max(0, 2 * Math.min(pixels[3 * i], pixels[3 * i + 1], pixels[3 * i + 2]) - shade),
  );
  const marginOf = (shades: Uint8Array): number =>
    median(shades.subarray(3 * width + LOOK_BEYOND, 4 * width - LOOK_BEYOND));
  const isWhitePaper = marginOf(values) > 0.85 * marginOf(grey.values);
  return isWhitePaper ? { ...grey, values } : grey;
}

/** Judged column by column, for shadows, and against the margins' commonest shade, for the rules that cross them. */
function isLightOnDark({ values, width }: Plane): boolean {
  let lighter = 0;
  for (let x = LOOK_BEYOND; x < width - LOOK_BEYOND; x += 2) {
    const shades = (...rows: number[]): number[] => rows.map((y) => values[y * width + x]);
    lighter += mean(shades(19, 24, 29)) - median(shades(0, 3, 6, HEIGHT - 7, HEIGHT - 4, HEIGHT - 1));
  }
  return lighter > 0;
}

function evenOut({ values, width }: Plane): { plane: Plane; paper: Uint8Array; contrast: number } {
  const [lights, darks] = [blankPlane(width, 1), blankPlane(width, 1)];
  const column = new Uint8Array(HEIGHT / 2);
  for (let x = 0; x < width; x++) {
    let darkest = 255;
    for (let y = HEIGHT / 4; y < 0.75 * HEIGHT; y++) darkest = Math.min(darkest, values[y * width + x]);
    for (let y = 0; y < column.length; y++) column[y] = values[2 * y * width + x];
    darks.values[x] = darkest;
    lights.values[x] = column.sort()[0.75 * column.length];
  }
  const paper = darkestNearby(brightestNearby(lights, HEIGHT / 2), HEIGHT / 2).values;
  const ink = darkestNearby(darks, HEIGHT).values;
  const contrasts = paper.map((shade, x) => Math.max(0, shade - ink[x]));
  const contrast = Math.max(20, quantile(contrasts.subarray(LOOK_BEYOND, -LOOK_BEYOND), 0.7));
  const plane = blankPlane(width, HEIGHT);
  for (let i = 0; i < values.length; i++) {
    // Without the floor, a stretch of bare paper would have its grain blown up into marks.
    const darkness = (paper[i % width] - values[i]) / Math.max(contrast / 2, contrasts[i % width]);
    plane.values[i] = 255 * clamp(1.1 - 1.2 * darkness, 0, 1);
  }
  return { plane, paper, contrast };
}
