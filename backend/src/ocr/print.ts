import { cropRibbon } from '../engines/ocr/crop';
import { median, quantile, ratio, sum } from '../engines/ocr/numbers';
import type { Picture, TextLine } from '../engines/ocr/reader';
import { thicknessOf } from '../engines/ocr/ribbon';

export type Colour = [red: number, green: number, blue: number];

/** A line, with how it is printed. Measured on the picture, so that it means the same for both readers. */
export interface PrintedLine extends TextLine {
  paper: Colour;
  ink: Colour;
  /** The font size, in pixels. */
  size: number;
  /** The width of its upright strokes, in pixels. */
  stroke: number;
}

const HEIGHT = 32;
/** As shares of the font size, in most typefaces. */
const X_HEIGHT = 0.52;
const CAPITAL_HEIGHT = 0.72;

export function measurePrint(picture: Picture, line: TextLine): PrintedLine {
  const { pixels, width } = cropRibbon(picture, line.ribbon, HEIGHT);
  const colourAt = (i: number): Colour => [pixels[3 * i], pixels[3 * i + 1], pixels[3 * i + 2]];
  const rows = (...ys: number[]): number[] =>
    ys.flatMap((y) => Array.from({ length: width }, (_, x) => y * width + x));

  // The paper is sampled afresh for each square of the line, or a shadow would count as ink.
  const papers = Array.from({ length: Math.ceil(width / HEIGHT) }, (_, square) =>
    typicalColour(
      [1, HEIGHT - 2].flatMap((y) =>
        Array.from({ length: HEIGHT / 4 }, (_, i) =>
          colourAt(y * width + Math.min(width - 1, square * HEIGHT + 4 * i)),
        ),
      ),
    ),
  );
  const contrasts = new Uint16Array(width * HEIGHT).map((_, i) => {
    const [red, green, blue] = papers[Math.floor((i % width) / HEIGHT)];
    return (
      Math.abs(pixels[3 * i] - red) + Math.abs(pixels[3 * i + 1] - green) + Math.abs(pixels[3 * i + 2] - blue)
    );
  });
  const middle = rows(13, 16, 19);
  const strongest = quantile(
    middle.map((i) => contrasts[i]),
    0.88,
  );
  const ink = typicalColour(middle.filter((i) => contrasts[i] >= strongest).map(colourAt));

  const scale = thicknessOf(line.ribbon) / HEIGHT;
  return {
    ...line,
    paper: typicalColour(papers),
    ink,
    size: (scale * bodyHeight(contrasts, width)) / (isMostlyLowerCase(line.text) ? X_HEIGHT : CAPITAL_HEIGHT),
    stroke: scale * strokeWidth(middle.map((i) => contrasts[i] > 0.55 * strongest)),
  };
}

/** How many times larger one line's type is than the other's. Either measure can be far out, so the milder counts. */
export function sizeRatio(a: PrintedLine, b: PrintedLine): number {
  return Math.min(ratio(a.size, b.size), ratio(thicknessOf(a.ribbon), thicknessOf(b.ribbon)));
}

function isMostlyLowerCase(text: string): boolean {
  return text.replace(/\P{Ll}/gu, '').length > text.replace(/[^\p{Lu}\p{N}]/gu, '').length;
}

/** How many rows most of the letters cross. It counts edges, which a shadow does not add to. */
function bodyHeight(contrasts: Uint16Array, width: number): number {
  const edges = Array.from({ length: HEIGHT }, (_, y) => {
    let total = 0;
    for (let i = y * width + 2; i < (y + 1) * width; i++) total += Math.abs(contrasts[i] - contrasts[i - 2]);
    return total;
  });
  const threshold = 0.45 * Math.min(...edges) + 0.55 * quantile(edges, 0.85);
  return Math.max(HEIGHT / 5, edges.filter((total) => total > threshold).length);
}

/** The longest runs of ink lie along a letter's bars, and are left out. */
function strokeWidth(isInk: boolean[]): number {
  const runs: number[] = [];
  isInk.forEach((inked, i) => {
    if (inked && isInk[i - 1]) runs[runs.length - 1]++;
    else if (inked) runs.push(1);
  });
  const across = runs.sort((a, b) => a - b).slice(0, Math.ceil(0.75 * runs.length));
  return sum(across) / across.length || 1;
}

export function typicalColour(colours: Colour[]): Colour {
  return [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel]))) as Colour;
}

export function toHex(colour: Colour): string {
  return `#${Buffer.from(colour).toString('hex')}`;
}
