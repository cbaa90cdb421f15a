/** What the phrase table counts as a word. These mirror training/words.py. */
export const WORD_OR_SIGN =
  /[\p{L}\p{No}]+(?:'[\p{L}\p{No}]+)?|\d+(?:[.,:]\d+)*|[&<>+=#@*%$€£\ue000-\ue007]/gu;

const PLAIN: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u', ü: 'u', ñ: 'n', "'": '' };

/** A word as it is typed in a hurry. */
export function plain(word: string): string {
  return word.toLowerCase().replace(/[áéíóúüñ']/g, (letter) => PLAIN[letter]);
}
