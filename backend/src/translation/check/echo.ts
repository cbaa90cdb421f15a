import { guessMaskedLanguage } from '../language-guess';
import { COMMON_WORDS, WORDS_OF_EITHER } from '../word-lists';
import { startsLower } from '../words';
import type { Reading } from './reading';

const MOSTLY = 0.7;
/** This many copied words pass, and as many again for each everyday word that was translated. */
const COPIES_EXCUSED = 3;

/** Whether a translation is mostly its source again. Names, dishes and words of both languages may well be. */
export function isEcho(source: Reading, translation: Reading): boolean {
  const written = new Set(translation.tokens.map(({ text }) => text));
  const words = source.tokens.filter(
    ({ text, start }, index) =>
      /^[a-z]/.test(text) && !WORDS_OF_EITHER.has(text) && (index === 0 || startsLower(source.text[start])),
  );
  const copied = words.filter(({ text }) => written.has(text));
  const isEveryday = (word: string, { language }: Reading): boolean =>
    COMMON_WORDS[language].has(word) && !WORDS_OF_EITHER.has(word);
  const untranslated = copied.filter(({ text }) => isEveryday(text, source)).length;
  const translated = [...written].filter((word) => isEveryday(word, translation)).length;
  const allCopied = words.length > 1 && copied.length === words.length && translated === 0;
  if (allCopied && guessMaskedLanguage(translation.text) === source.language) return true;
  if (copied.length < MOSTLY * words.length) return false;
  return untranslated > translated || copied.length > COPIES_EXCUSED * (translated + 1);
}
