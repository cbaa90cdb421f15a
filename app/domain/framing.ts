import { clamp } from './clamp';

export interface Size {
  width: number;
  height: number;
}

/** Its size is the upright one, after any rotation tag. */
export interface Photo extends Size {
  uri: string;
}

export type Edge = 'left' | 'top' | 'right' | 'bottom';

/** Each edge as a share of the photo's width or height, from its top left. */
export type Area = Record<Edge, number>;

/** What the user chose on the crop screen: clockwise quarter turns, then an area of the turned photo. */
export interface Framing {
  turns: number;
  area: Area;
}

export interface PhotoEdit {
  degrees: number;
  crop: Size & { originX: number; originY: number };
  size: Size;
}

export const WHOLE_PHOTO: Framing = { turns: 0, area: { left: 0, top: 0, right: 1, bottom: 1 } };

const SMALLEST_SHARE = 0.08;

export function turnedSize({ width, height }: Size, turns: number): Size {
  return turns % 2 ? { width: height, height: width } : { width, height };
}

export function fitInside(size: Size, room: Size): Size {
  const scale = Math.min(room.width / size.width, room.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** The area turns with the photo, so that it still holds the same text. */
export function turnClockwise({ turns, area }: Framing): Framing {
  return {
    turns: (turns + 1) % 4,
    area: { left: 1 - area.bottom, top: area.left, right: 1 - area.top, bottom: area.right },
  };
}

export function dragEdges(area: Area, edges: Edge[], across: number, down: number): Area {
  const dragged: Area = {
    left: clamp(area.left + across, 0, area.right - SMALLEST_SHARE),
    top: clamp(area.top + down, 0, area.bottom - SMALLEST_SHARE),
    right: clamp(area.right + across, area.left + SMALLEST_SHARE, 1),
    bottom: clamp(area.bottom + down, area.top + SMALLEST_SHARE, 1),
  };
  return edges.reduce((result, edge) => ({ ...result, [edge]: dragged[edge] }), area);
}

export function slideArea({ left, top, right, bottom }: Area, across: number, down: number): Area {
  const x = clamp(across, -left, 1 - right);
  const y = clamp(down, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

function wholePixels(from: number, to: number, length: number): [origin: number, length: number] {
  const origin = clamp(Math.round(from * length), 0, length - 1);
  return [origin, clamp(Math.round(to * length) - origin, 1, length - origin)];
}

/** Turn, crop, and only then scale down, so that a small crop of a large photo keeps its detail. */
export function planEdit(photo: Size, { turns, area }: Framing, longSide: number): PhotoEdit {
  const turned = turnedSize(photo, turns);
  const [originX, width] = wholePixels(area.left, area.right, turned.width);
  const [originY, height] = wholePixels(area.top, area.bottom, turned.height);
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return {
    degrees: turns * 90,
    crop: { originX, originY, width, height },
    size: { width: scaled(width), height: scaled(height) },
  };
}
