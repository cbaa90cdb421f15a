import type { Dictionary } from '../dictionary';
import { anyOf, capitaliseLike, LETTER, LOWER, whole, wordSet } from '../words';

/** Before one of these, "a" is the letter. */
const AFTER_LETTER = anyOf('and or is are as at in into on of if it up');
const ENGLISH_ARTICLE = new RegExp(
  `(?<=^|[ "(])(an(?= [a-z])|a|^An?) (?!${whole(AFTER_LETTER)})(?=([a-z]{2,}|[A-Z][a-z]{2,}))`,
  'g',
);
const VOWEL_SOUND =
  /^(?!eu|ew|once|one(?!r)|uni(?![nm]|de)|unan|u[fklrstv][aeiou]|ubi|ukr)[aeiou]|^(?:hour|heir|hono|honest)/i;
/** Speakers differ over "a historic" and "an herb", and letters such as "mg" are spelt out. */
const SAID_EITHER_WAY = /^(?:herb|histor|homag|x|[^aeiouy]+$)/i;

/** The model writes an article before it has settled on the word that follows. */
export function fitEnglishArticles(text: string): string {
  return text.replace(ENGLISH_ARTICLE, (written, article: string, word: string) =>
    SAID_EITHER_WAY.test(word) ? written : `${article[0]}${VOWEL_SOUND.test(word) ? 'n' : ''} `,
  );
}

/** Masculine and feminine, then their plurals. */
const PARADIGMS = [
  'del,de la,de los,de las',
  'al,a la,a los,a las',
  'el,la,los,las',
  'un,una,unos,unas',
  'este,esta,estos,estas',
  'ese,esa,esos,esas',
  'otro,otra,otros,otras',
  'ningún,ninguna,ningunos,ningunas',
  'ambos,ambas,ambos,ambas',
].map((forms) => forms.split(','));
const DETERMINED = new RegExp(
  `${whole(`(${PARADIGMS.flat().join('|')})`)} ([${LOWER}]{3,})(?![${LETTER}\\d'-])`,
  'gi',
);
/** The rest can stand alone too: "la cuento", "una cuesta más", "a las once", "dele a otro comida". */
const NEVER_PRONOUNS = new Set(['el', 'un', 'del', 'al', 'ningún']);

/** These take the other gender in some sense or region, which the dictionary may not list. */
const TWO_GENDERS =
  wordSet(`ala apertura arte ayuda azúcar base batería bikini boca botones cabeza calor cámara camisa cara capital caza
  clave cólera color coma cometa componente corriente corte cura defensa doble editorial espada espalda final frente gallina guardia
  guía internet lente lentes manga mañana mar maratón margen modelo número orden papa par parte pendiente pez piloto pijama policía
  postre radio rosa naranja sartén sauna soldado terminal testigo tanga vocal`);

/** Gives an article the gender and number of its noun, where the dictionary leaves no doubt of them. */
export function fitSpanishArticles(text: string, dictionary: Dictionary): string {
  return text.replace(DETERMINED, (written, determiner: string, word: string) => {
    const form = determiner.toLowerCase();
    const forms = PARADIGMS.find((paradigm) => paradigm.includes(form)) ?? [];
    const noun = word === word.toLowerCase() && nounOf(word, NEVER_PRONOUNS.has(form), dictionary);
    if (!noun) return written;
    const isPlural = forms.indexOf(form) > 1 || form === 'ambos' || form === 'ambas';
    // Across numbers only "el" is sure to belong to the noun, since "una" may be "one" in "dele una gotas".
    if (isPlural !== noun.isPlural && !(noun.isPlural && form.endsWith('l'))) return written;
    // "El agua" and "un agua", but "esta agua".
    const takesMasculine = !noun.isFeminine || (noun.takesEl && NEVER_PRONOUNS.has(forms[0]));
    const fitting = forms[2 * Number(noun.isPlural) + Number(!takesMasculine)];
    return fitting === form ? written : `${capitaliseLike(determiner, fitting)} ${word}`;
  });
}

interface Noun {
  isFeminine: boolean;
  isPlural: boolean;
  takesEl: boolean;
}

function nounOf(word: string, mustBeNoun: boolean, dictionary: Dictionary): Noun | undefined {
  const entries = dictionary
    .lookUp(word, 'es')
    .filter(({ partOfSpeech }) => !(mustBeNoun && partOfSpeech === 'verb' && !/r$/.test(word)));
  const [first] = entries;
  if (!first?.gender || first.gender === 'either' || TWO_GENDERS.has(first.headword)) return undefined;
  if (entries.some(({ gender, headword }) => gender !== first.gender || headword !== first.headword))
    return undefined;
  // "El lunes" and "los lunes" look alike.
  if (word === first.headword.toLowerCase() && word.endsWith('s') && !first.article?.endsWith('s'))
    return undefined;
  const isPlural = word.endsWith('s');
  return { isFeminine: first.gender === 'feminine', isPlural, takesEl: first.article === 'el' && !isPlural };
}
