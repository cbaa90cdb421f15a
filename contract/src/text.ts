/** Counts code points, the unit of every limit on text. */
export function countCharacters(text: string): number {
  return text.length - (text.match(/[\u{10000}-\u{10FFFF}]/gu)?.length ?? 0);
}

/** Drops case and accents, ñ's tilde too, so that "donde" equals "Dónde". For comparing, never for showing. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
