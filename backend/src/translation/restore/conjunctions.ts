/** "Hielo" and "iones" open with a glide, "iPhone" with another vowel, and "o o" is about the letter. */
const BEFORE_I = /(?<=\p{L},? )y(?= h?[ií](?![aeouáéóú])\p{Ll})/gu;
const BEFORE_O = /(?<=\p{L},? )o(?= h?[oó]\p{Ll})/gu;

/** Spanish "y" and "o" become "e" and "u" before their own sound. The model writes them before it knows the next word. */
export function fitConjunctions(text: string): string {
  return text.replace(BEFORE_I, 'e').replace(BEFORE_O, 'u');
}
