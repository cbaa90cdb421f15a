import { fold, type Language } from '@lorito/contract';
import { capitaliseLike } from '../../translation/words';

/** The proper spellings of a word that may have lost its accents, in lower case. None for an unknown word. */
export type Spellings = (word: string) => string[];

/** Only slips that hardly ever make a real word, so that one which the dictionary lacks is left alone. */
const LOOK_ALIKES: [RegExp, string][] = [
  [/(?<=g)(ii|ú|ù|i)(?=[eiéí])/gi, 'ü'],
  [/(?<=\p{Ll})[I1]|^1(?=\p{Ll}{4})/gu, 'l'],
  [/(?<=\p{Lu})[l1](?=\p{Lu})|^[l1](?=\p{Lu}{4})/gu, 'I'],
  [/0/g, 'o'],
  [/(?<=[aeiou])m(?=[aeio])/, 'rn'],
  [/(?<=\p{L})5(?=\p{L})/gu, 's'],
  [/[àâäã]/gi, 'á'],
  [/[èêë]/gi, 'é'],
  [/[ìîï]/gi, 'í'],
  [/[òôöõ]/gi, 'ó'],
  [/[ùû]/gi, 'ú'],
];

/** Where tightly set capitals lose a space. Prefixes such as DE and EN are left out, since they begin many words. */
const RUN_TOGETHER = [
  /^(NO)(\p{Lu}{3,}(?:[AEI]R|ING))$/u,
  /^(DO)(NOT)$/,
  /^(EN|DE|POR|CON)(EL|LA|LOS|LAS)$/,
  /^(EL|LOS|LAS|POR|THE)(\p{Lu}{5,})$/u,
  /^(\p{Lu}{6,})(DE|DEL|MÁS|THE|ONLY)$/u,
];

/** Without its accent, such a verb form may be a word that the dictionary lacks: "alimentaria", "guiso". */
const VERB_ENDING = /(arías?|ará[ns]?|[éó])$/;

export function mendWords(text: string, language: Language, spellings: Spellings): string {
  return text
    .replace(/(?<=\p{Ll} )L(?=(a|as|os) \p{Ll})/gu, 'l')
    .replace(/(?<![@/.\p{L}\d])[\p{L}\d]+(?![@\p{L}\d]|\.\p{L})/gu, (word) =>
      word.replace(/\d/g, '').length < 3 ? word : mendWord(word, language, spellings),
    );
}

function mendWord(word: string, language: Language, spellings: Spellings): string {
  const known = spellings(word);
  if (known.length) {
    // Capitals are often printed without accents.
    const lostAccent =
      language === 'es' &&
      known.length === 1 &&
      word !== word.toUpperCase() &&
      known[0] !== word.toLowerCase();
    return lostAccent && !VERB_ENDING.test(known[0]) ? inCaseOf(word, known[0]) : word;
  }

  if (language === 'en' && spellings(fold(word)).length) return inCaseOf(word, fold(word));
  for (const [slip, letter] of LOOK_ALIKES) {
    const guess = word.replace(slip, letter);
    const [spelling] = guess === word ? [] : spellings(guess);
    if (spelling) return inCaseOf(word, spelling);
  }
  for (const pattern of RUN_TOGETHER) {
    const parts = pattern.exec(word)?.slice(1);
    if (parts?.every((part) => spellings(part).length)) return parts.join(' ');
  }
  return language === 'es' ? word.replace(/(?<=g)ii(?=[ei])/, 'ü') : word;
}

function inCaseOf(read: string, spelling: string): string {
  if (read.replace(/\P{Lu}/gu, '').length > read.length / 2) return spelling.toUpperCase();
  return capitaliseLike(read, spelling);
}
