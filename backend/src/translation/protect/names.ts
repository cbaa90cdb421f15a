import { fold, type Language } from '@lorito/contract';
import { phrasesInto } from '../../engines/translation/offers/phrase-table';
import { COMMON_WORDS, GIVEN_NAMES, PROPER_WORDS, WORD_NAMES } from '../word-lists';
import {
  anyOf,
  LETTER,
  LOWER,
  startsLower,
  textBefore,
  UPPER,
  whole,
  wordSet,
  wordsOf,
  type Span,
} from '../words';

const NAME_WORD = `(?:O'|Ma?c)?[${UPPER}][${LOWER}]+`;
const CAPITALISED_RUN = new RegExp(whole(`${NAME_WORD}(?:[ -]${NAME_WORD}){0,7}`), 'g');

const TITLES = `mr mrs ms miss dr doctor prof professor nurse officer aunt uncle
  sr sra srta dra doctora senor senora senorita don dona profesor profesora lic tio tia`;
const RELATIVES = `friend son daughter brother sister wife husband cousin neighbou?r boss
  amig[oa] hij[oa] herman[oa] espos[oa] prim[oa] vecin[oa] abuel[oa] jef[ea]`;
const NAMING = `name_is name's surname_is me_llamo te_llamas nombre_es apellido_es me_apellido a_nombre_de`;

const endingIn = (words: string): RegExp => new RegExp(`(?<![${LETTER}])${anyOf(words)}\\.? $`);
const AFTER_INTRODUCTION = endingIn(`${TITLES} ${NAMING}`);
const AFTER_PERSON = endingIn(`${RELATIVES} soy i'm i_am with con tell ask call`);
/** A street or a business must keep the name that is on its sign. */
const AFTER_KIND_OF_PLACE = endingIn(
  'calle avenida av colonia hotel hostal restaurante? bar cafeteria taqueria farmacia tienda',
);
const BEFORE_KIND_OF_PLACE = new RegExp(
  `^(?!First|Second|Third|[A-Z][a-z]+th )(?:${NAME_WORD} ){1,3}(?=${whole(anyOf('Street St Avenue Ave Road Lane Hotel Motel Inn Restaurant Diner Pub'))})`,
);
/** Names of places that hold their own kind. */
const SPANISH_PLACE = new RegExp(
  `(?<=[${LOWER}] )${anyOf('Puerto Puerta Playa Plaza Punta Paseo Villa Cerro Calle Avenida Colonia')} (?:del? (?:l[ao]s? )?)?${NAME_WORD}(?: ${NAME_WORD})*`,
  'g',
);
const AND_ANOTHER = /^ (?:and|y|e) ([A-ZÁ][a-zá-ú]+)/;
/** Saints, monarchs and things named after people have a name in each language. */
const AFTER_HONOUR = endingIn(
  'saint st san santa santo king queen prince princess pope rey reina principe papa lake casa costa cruz the el la los las del al',
);
/** What follows a person, and would not follow the word that they are named after. */
const BEFORE_PERSONAL_VERB: Record<Language, RegExp> = {
  en: /^(?:'s |, | (?:(?:is|was) (?:my|our|his|her|your|here|\w+ing)|and i|said|says|told|asked|called|lives|works|wants|needs|likes|loves|knows|went|gave|bought|has|will|can|doesn't|didn't)\b)/,
  es: /^(?:, | (?:es|era|esta|y yo|dijo|dice|llamo|vive|trabaja|quiere|necesita|tiene|viene|llega|llego|va|fue|no|me|te|se|nos)\b)/,
};
/** Parts of a building, which notices give a capital. */
const NO_PLACE = wordSet(
  'reception security customs immigration arrivals departures admissions information gate terminal platform counter window desk room level',
);
const MONTHS_AND_DAYS = wordSet('april may june julio domingo summer autumn');
const OPENING_VERBS = wordSet('will may mark grant chase rob sue bill dan dale sean leo tomas');
const NO_SURNAME =
  wordSet(`${TITLES} street st avenue road square airport station hospital university school college museum
  park bridge center centre hotel institute foundation stadium international national memorial day island islands
  roja santo solar`);

/** Where a sentence names people, streets and businesses. It errs towards finding none, since a name that is found is never translated. */
export function findNames(sentence: string, language: Language): Span[] {
  const places = [...sentence.matchAll(SPANISH_PLACE)]
    .filter(() => !isHeading(sentence))
    .map(({ 0: name, index }) => ({ start: index, end: index + name.length }));
  const others = [...sentence.matchAll(CAPITALISED_RUN)].flatMap(
    ({ 0: run, index }) => placeIn(run, sentence, index) ?? personIn(run, sentence, index, language) ?? [],
  );
  return [
    ...places,
    ...others.filter(({ start, end }) => !places.some((place) => place.start < end && start < place.end)),
  ];
}

/** Whether a name is due at this place, as after "Mrs." or "me llamo". */
export function followsIntroduction(sentence: string, start: number): boolean {
  return AFTER_INTRODUCTION.test(foldedBefore(sentence, start));
}

function placeIn(run: string, sentence: string, start: number): Span | undefined {
  if (sentence[start - 1] !== ' ') return undefined;
  const before = foldedBefore(sentence, start);
  const isAt =
    /\bat $/.test(before) &&
    !run.includes(' ') &&
    !NO_PLACE.has(fold(run)) &&
    !PROPER_WORDS.en.has(fold(run)) &&
    isOrdinaryWord(run);
  const name = isAt || AFTER_KIND_OF_PLACE.test(before) ? run : BEFORE_KIND_OF_PLACE.exec(run)?.[0].trim();
  return name && !isHeading(sentence) ? { start, end: start + name.length } : undefined;
}

/** As "Boots" and "Reading" are, whose usual translations have no capital. */
function isOrdinaryWord(english: string): boolean {
  return startsLower(phrasesInto('es').findWord(english).translations[0]?.text ?? '');
}

function personIn(run: string, sentence: string, runStart: number, language: Language): Span | undefined {
  const words = fold(run).split(/[ -]/);
  let start = runStart;
  for (const [place, word] of words.entries()) {
    const name = [word, ...surnames(words.slice(place + 1), sentence, language)];
    const span = { start, end: start + name.join(' ').length };
    if (isName(name, span, sentence, language)) return span;
    start += word.length + 1;
  }
  return undefined;
}

function foldedBefore(sentence: string, start: number): string {
  return fold(textBefore(sentence, start, 20));
}

/** In a heading such as "Diane Sauce" an everyday word is not one. */
function surnames(words: string[], sentence: string, language: Language): string[] {
  const end = words.findIndex(
    (word) =>
      NO_SURNAME.has(word) ||
      PROPER_WORDS[language].has(word) ||
      (COMMON_WORDS[language].has(word) && isHeading(sentence)),
  );
  return end < 0 ? words : words.slice(0, end);
}

function isName(words: string[], { start, end }: Span, sentence: string, language: Language): boolean {
  const [first, second] = words;
  const before = foldedBefore(sentence, start);
  if (NO_SURNAME.has(first) || AFTER_HONOUR.test(before)) return false;
  if (GIVEN_NAMES.has(first)) return true;
  if (AFTER_INTRODUCTION.test(before)) {
    return before.endsWith('. ') || !isHeading(sentence) || !COMMON_WORDS[language].has(first);
  }
  if (!WORD_NAMES.has(first) || isHeading(sentence)) return false;
  if (AFTER_PERSON.test(before)) return true;

  const partner = fold(AND_ANOTHER.exec(sentence.slice(end))?.[1] ?? '');
  if (GIVEN_NAMES.has(partner) || (WORD_NAMES.has(partner) && !MONTHS_AND_DAYS.has(partner))) return true;
  const acts = BEFORE_PERSONAL_VERB[language].test(fold(sentence.slice(end, end + 24)));
  if (MONTHS_AND_DAYS.has(first)) return acts && second !== undefined;
  if (/[a-z,] $/.test(before)) return true;
  // "Will Smith is my friend", but "Will Anna come?" and "Dolores de cabeza".
  if (second !== undefined && !OPENING_VERBS.has(first)) return true;
  return acts && !GIVEN_NAMES.has(second) && !(first === 'dale' && language === 'es');
}

/** In a heading every long word has a capital, so capitals tell nothing. */
export function isHeading(sentence: string): boolean {
  return !wordsOf(sentence).some(
    (word) => startsLower(word) && !/^(?:of|and|the|with|de|del|la|con|y|al?|en|in)$/.test(word),
  );
}
