import type { Box, OcrBlock, PhotoReply } from '@lorito/contract';
import type { Size } from './framing';
import type { TranslatedText } from './history';

/** An upright rectangle, to be turned about its centre. */
export interface Placement extends Size {
  left: number;
  top: number;
  radians: number;
}

const CLOSING_PRICE = / ([$€£] ?\d[\d.,]*|\d[\d.,]* ?[$€£]|\d+[.,]\d\d)$/;

export function joinBlocks({ blocks, source, target }: PhotoReply): TranslatedText {
  return {
    sourceLang: source,
    targetLang: target,
    sourceText: blocks.map(({ text }) => text).join('\n'),
    targetText: blocks.map(({ translated }) => translated).join('\n'),
    warnings: blocks.flatMap(({ warnings = [] }) => warnings),
  };
}

export function placeBox([topLeft, topRight, bottomRight]: Box, scale: number): Placement {
  const width = scale * Math.hypot(topRight[0] - topLeft[0], topRight[1] - topLeft[1]);
  const height = scale * Math.hypot(bottomRight[0] - topRight[0], bottomRight[1] - topRight[1]);
  return {
    width,
    height,
    left: (scale * (topLeft[0] + bottomRight[0]) - width) / 2,
    top: (scale * (topLeft[1] + bottomRight[1]) - height) / 2,
    radians: Math.atan2(topRight[1] - topLeft[1], topRight[0] - topLeft[0]),
  };
}

/** A dish's price is painted at the end of its line, where it stood on the menu. */
export function splitPrice(text: string): { words: string; price?: string } {
  const match = CLOSING_PRICE.exec(text);
  return match ? { words: text.slice(0, match.index), price: match[1] } : { words: text };
}

/** A line with tall and hanging letters has a box up to this much higher than one without, in the same type. */
const SAME_TYPE_WITHIN = 1.45;

/** Each block's line height in the photo's pixels, evened out so that like print is painted alike. */
export function lineHeights(blocks: OcrBlock[]): number[] {
  const measured = blocks.map(({ box, look }) => placeBox(box, 1).height / (look?.lines ?? 1));
  return measured.map((height) =>
    Math.min(...measured.filter((other) => other * SAME_TYPE_WITHIN >= height)),
  );
}
