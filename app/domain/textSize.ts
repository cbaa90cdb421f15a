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

/** A result is large while it is short, and steps down as it grows. */
export function resultSize(text: string): TextSize {
  if (text.length > 300) return sized(18);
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
