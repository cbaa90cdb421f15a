import type { Point } from '@lorito/contract';
import { traceRibbon, type Rung } from '../../src/engines/ocr/ribbon';
import type { PrintedLine } from '../../src/ocr/print';

/** A line as a reader would report it, with each character half as wide as the type is high. */
export function printed(
  text: string,
  left: number,
  y: number,
  changes: Partial<PrintedLine> = {},
): PrintedLine {
  const { size = 20 } = changes;
  const ribbon = traceRibbon(0, [left, left + (text.length * size) / 2], () => [
    y - 0.6 * size,
    y + 0.6 * size,
  ]);
  return {
    text,
    ribbon,
    size,
    stroke: size / 10,
    confidence: 0.99,
    paper: [255, 255, 255],
    ink: [0, 0, 0],
    ...changes,
  };
}

export function printedColumn(texts: string[], left = 0, top = 0): PrintedLine[] {
  return texts.flatMap((text, i) => (text ? [printed(text, left, top + 28 * i)] : []));
}

export function moved(lines: PrintedLine[], move: (point: Point) => Point): PrintedLine[] {
  return lines.map((line) => ({ ...line, ribbon: line.ribbon.map((rung) => rung.map(move) as Rung) }));
}
