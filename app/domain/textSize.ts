export interface TextSize {
  fontSize: number;
  lineHeight: number;
}

const LINE_HEIGHT = 1.28;
/** The width of a letter of Nunito Extra Bold in ems, on the generous side. */
const LETTER_WIDTH = 0.6;
const POSTER = { smallest: 24, largest: 72, shareOfScreen: 0.36 };

function sized(fontSize: number): TextSize {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) };
}

/** True for a result that runs off a phone's screen. */
export function isLongResult(text: string): boolean {
  return text.length > 300;
}

/** A result is large while it is short, and steps down as it grows. */
export function resultSize(text: string): TextSize {
  if (isLongResult(text)) return sized(18);
  return sized(text.length > 110 ? 21 : 25);
}

/** As large as fits the screen without breaking a word. */
export function posterSize(text: string, width: number, height: number): TextSize {
  const longestWord = Math.max(...text.split(/\s+/).map((word) => word.length));
  const byWord = width / (longestWord * LETTER_WIDTH);
  const byArea = Math.sqrt(
    (width * height * POSTER.shareOfScreen) / (text.length * LETTER_WIDTH * LINE_HEIGHT),
  );
  return sized(Math.floor(Math.max(POSTER.smallest, Math.min(POSTER.largest, byWord, byArea))));
}

/** Nunito Bold's widths in ems, with a little to spare. */
function paintedWidth(word: string): number {
  const capitals = word.replace(/[^A-ZÁÉÍÓÚÑmw]/g, '').length;
  return 0.53 * word.length + 0.19 * capitals;
}

function linesNeeded(widths: number[], lineWidth: number): number {
  const space = 0.28;
  let lines = 0;
  let used = Infinity;
  for (const width of widths) {
    const fits = used + space + width <= lineWidth;
    used = fits ? used + space + width : width;
    if (!fits) lines += 1;
  }
  return lines;
}

/** The original's size where the translation fits its box at that, and otherwise as large as does. */
export function paintedSize(
  text: string,
  box: { width: number; height: number },
  lineHeight: number,
): TextSize {
  const leading = 1.15;
  const widths = text.split(/\s+/).map(paintedWidth);
  let fontSize = Math.min(lineHeight / leading, box.width / Math.max(...widths));
  while (linesNeeded(widths, box.width / fontSize) * fontSize * leading > box.height + 0.01) fontSize *= 0.94;
  // Android throws on a font size of 0.
  fontSize = Math.max(1, fontSize || 0);
  return { fontSize, lineHeight: fontSize * leading };
}
