const PLAIN = 'aeiou';
const ACCENTED = 'áéíóú';
const SYLLABLE_CORE = /[iuü]?[aeo][iu]?|[iuü]+/g;

function stressedVowel(word: string): number {
  const written = word.search(/[áéíóú]/);
  if (written >= 0) return written;
  const cores = [...word.matchAll(SYLLABLE_CORE)];
  const core = cores.at(/[aeiouns]$/.test(word) ? -2 : -1) ?? cores[0];
  if (!core) return -1;
  const strong = core[0].search(/[aeo]/);
  return core.index + (strong >= 0 ? strong : core[0].length - 1);
}

export function withoutStressMark(word: string): string {
  return word.replace(/[áéíóú]/, (vowel) => PLAIN[ACCENTED.indexOf(vowel)]);
}

/** Spells a lengthened word so that its stress stays put: "joven" gives "jóvenes", "canción" "canciones". */
export function keepStress(original: string, lengthened: string): string {
  const at = stressedVowel(original);
  const plain = withoutStressMark(lengthened);
  if (at < 0 || stressedVowel(plain) === at) return plain;
  return plain.slice(0, at) + ACCENTED[PLAIN.indexOf(plain[at])] + plain.slice(at + 1);
}
