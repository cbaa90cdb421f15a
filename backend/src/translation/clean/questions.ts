import { fold, type Language } from '@lorito/contract';
import { anyOf, capitalise, capitaliseLike, LETTER, wordsOf } from '../words';

const GREETING = `(?:${anyOf(`hi hello hey excuse_me sorry good_morning and so but
  hola oye oiga disculpe disculpa perdon perdone buenos_dias buenas_tardes buenas_noches y pero entonces`)},? ){0,2}`;
const PREPOSITION = `(?:${anyOf('a de en con por para hasta desde cada')} )?`;
const AUXILIARY = `${anyOf('is are am was were do does did can could will would should may')}(?:n't)?`;
const SPANISH_VERB = anyOf('esta[ns]? es son queda[n]? hay puedo puede[ns]? podemos');

/** Openings that only a question has, in folded text. */
const ASKS: Record<Language, RegExp> = {
  en: new RegExp(
    `^${GREETING}${anyOf(`
      (?:what|where|when|who|why|how|which)(?:'s|_${AUXILIARY})
      (?:how_(?:much|many|long|far|often|old)|what_(?:time|kind_of|size)|which)(?:_[a-z]+)?(?<!_(?:it|you|i|we|they))_${AUXILIARY}
      (?:is|are|am|was|were|does|did|can|could|will|would|should|may)_(?:i|you|he|she|it|we|they|there|this|that|the|my)
      do_(?:i|you|we|they) have_you`)}\\b`,
  ),
  es: new RegExp(
    `^${GREETING}${PREPOSITION}${anyOf(`
      donde_(?:${SPANISH_VERB}|vives?|eres|vas?) cual(?:es)?_(?:es|son) quien_(?:es|eres)
      cuanto_(?:cuesta[n]?|vale[n]?|es|tarda|falta|tiempo|le_debo) cuant[oa]s_(?:anos|veces|dias|personas)
      como_(?:esta[ns]?$|esta_usted|te_llamas|se_llama|se_dice|se_escribe|se_llega|llego_al?|puedo)
      que_(?:horas?|tal|significa|paso$|pasa$|haces|es_es[to]+) cuando_(?:vienes|llegas|vuelves)$
      (?:me|nos)_(?:puede|podria)[ns]?_[a-z]+[aei]r`)}\\b`,
  ),
};
/** Recognisers write accents. "Qué", "cómo" and "cuánto" may open an exclamation, but these do not. */
const ASKS_BY_ACCENT = new RegExp(`^${GREETING}${PREPOSITION}(?:a?dónde|cuándo|cuál|quién|por qué)`, 'i');
/** Longer speech is likely to hold more than the question, and the model punctuates it. */
const MAX_QUESTION_WORDS = 12;

const ACCENTED = new Map(
  'qué cómo dónde adónde cuándo cuánto cuánta cuántos cuántas cuál cuáles quién quiénes'
    .split(' ')
    .map((word) => [fold(word), word]),
).set('porque', 'por qué');
const QUESTION_WORD = `(?:${[...ACCENTED.keys()].join('|')})`;
const OPENING_WORD = new RegExp(`(?<=¿(?:y )?${PREPOSITION})${QUESTION_WORD}(?![${LETTER}])`, 'gi');
const IS_AFTER_QUESTION_WORD = new RegExp(`(?<=(?:dónde|cómo) est)a(?=s?(?![${LETTER}]))`, 'gi');
/** Where a question starts, if not with its sentence: after a greeting, or at a later clause that asks. */
const LEAD_IN = new RegExp(
  `^${GREETING}(?:(?<=, )|(?<= )(?=${PREPOSITION}${QUESTION_WORD}\\b))|, (?=${PREPOSITION}${QUESTION_WORD}\\b[^,]{0,40}$|(?:no|verdad|cierto|vale)\\?)`,
);

/** Gives a question the marks, and its question word the accent, that speech and quick typing leave out. */
export function markQuestion(sentence: string, language: Language): string {
  const text = isUnmarkedQuestion(sentence, language) ? `${capitalise(sentence)}?` : sentence;
  if (language === 'en' || !text.includes('?')) return text;
  // Whoever types "¿" and accents means "¿Porque llovía?" as it stands.
  if (sentence.includes('¿') && /[áéíóú]/.test(sentence) && /¿porque/i.test(sentence)) return text;
  return openQuestion(text)
    .replace(OPENING_WORD, (word) => capitaliseLike(word, ACCENTED.get(word.toLowerCase()) ?? word))
    .replace(IS_AFTER_QUESTION_WORD, 'á');
}

/** Adds the "¿" that a Spanish question lacks. */
export function openQuestion(sentence: string): string {
  if (!/\?!?$/.test(sentence) || sentence.includes('¿')) return sentence;
  const leadIn = LEAD_IN.exec(fold(sentence));
  const start = leadIn ? leadIn.index + leadIn[0].length : 0;
  return `${sentence.slice(0, start)}¿${sentence.slice(start)}`;
}

function isUnmarkedQuestion(sentence: string, language: Language): boolean {
  if (/[?!]|[.,:;"]$/.test(sentence)) return false;
  if (sentence.includes('¿')) return true;
  const asks = ASKS[language].test(fold(sentence)) || ASKS_BY_ACCENT.test(sentence);
  return asks && wordsOf(sentence).length <= MAX_QUESTION_WORDS;
}
