import type { Spellings } from './words';

/** PP-OCR has no "¡", and drops it or reads an "i". Tesseract has one, and sees it in frames. For Spanish text only. */
export function mendExclamations(text: string, spellings: Spellings): string {
  const isWord = (word: string): boolean => spellings(word).length > 0;
  if (!text.includes('!'))
    return text.replace(/¡(\p{L}+)/gu, (_, rest: string) => (isWord(rest) ? rest : `i${rest}`));

  return text
    .split(/(?<=[.!?] )/)
    .map((sentence) => {
      if (!sentence.trimEnd().endsWith('!') || sentence.includes('¡')) return sentence;
      return sentence.replace(/^\p{L}+/u, (word) => {
        const isMisread = /^[ijl]\p{Lu}/u.test(word) || (/^[iI]/.test(word) && isWord(word.slice(1)));
        return `¡${isMisread && !isWord(word) ? word.slice(1) : word}`;
      });
    })
    .join('');
}
