import type { Box } from '@lorito/contract';
import { between } from '../engines/ocr/geometry';
import { clamp, median } from '../engines/ocr/numbers';
import type { Picture } from '../engines/ocr/reader';

export type Colour = [red: number, green: number, blue: number];

function colourAt({ pixels, width, height }: Picture, box: Box, along: number, down: number): Colour {
  const [x, y] = between(between(box[0], box[1], along), between(box[3], box[2], along), down);
  const at = 3 * (clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1));
  return [pixels[at], pixels[at + 1], pixels[at + 2]];
}

export function typicalColour(colours: Colour[]): Colour {
  return [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel]))) as Colour;
}

export function toHex(colour: Colour): string {
  return `#${Buffer.from(colour).toString('hex')}`;
}

export function measurePrint(picture: Picture, box: Box): { paper: Colour; ink: Colour } {
  const row = (down: number): Colour[] =>
    Array.from({ length: 100 }, (_, i) => colourAt(picture, box, i / 100, down));
  const paper = typicalColour([0, 1].flatMap(row));
  const contrast = (colour: Colour): number => Math.hypot(...colour.map((value, i) => value - paper[i]));
  const inside = [0.4, 0.5, 0.6].flatMap(row).sort((a, b) => contrast(b) - contrast(a));
  return { paper, ink: typicalColour(inside.slice(0, 40)) };
}
