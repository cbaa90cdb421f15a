import type { PartOfSpeech } from '@lorito/contract';

import { formTable } from '../form-table';
import { conjugate, infinitiveOf } from './conjugate';
import { isIrregular } from './irregular-verbs';
import { agreeingForms, pluralsOf, superlativeOf } from './nouns';
import { stemsOf } from './stems';

/** Determiners, pronouns and numbers, with all their forms. Those not listed have one form. */
const CLOSED_CLASS = formTable(`
  el la los las, un una unos unas, uno una, este esta estos estas, ese esa esos esas,
  aquel aquella aquellos aquellas, mi mis, tu tus, su sus, cual cuales, cuál cuáles, quien quienes,
  quién quiénes, tal tales, ambos ambas, varios varias, nosotros nosotras, vosotros vosotras,
  bastante bastantes, suficiente suficientes, veintiuno veintiún veintiuna`);

const AGREES = /^(?:mío|[tsc]uyo|[nv]uestro|otro|todo|mucho|poco|tanto|cu[aá]nto|demasiado|(?:al|nin)guno)$/;

const SHORTENED = formTable(`
  bueno buen, malo mal, grande gran, primero primer, tercero tercer, santo san, alguno algún, ninguno ningún`);

/** The noun and its adjectives turn plural, but nothing after a preposition: "tarjetas de crédito". */
function nounPlurals(headword: string): string[] {
  if (!headword.includes(' ')) return pluralsOf(headword);
  const [head] = headword.split(/ (?:de|del|a|al|en|con|sin|para|por) /);
  const plural = head.split(' ').map((word) => pluralsOf(word)[0]);
  return [plural.join(' ') + headword.slice(head.length)];
}

function verbForms(headword: string): string[] {
  const [verb] = headword.split(' ');
  const { infinitive, gerund, participle, commands, tenses } = conjugate(infinitiveOf(verb));
  const rest = headword.slice(verb.length);
  const participles = headword === infinitive ? agreeingForms(participle) : [participle];
  return [infinitive, gerund, ...participles, ...commands, ...tenses].map((form) => form + rest);
}

export function fixedSpanishLetters(word: string): number {
  if (!/[aeií]r(?:se)?$/.test(word)) return Math.max(0, word.length - 2);
  const infinitive = infinitiveOf(word);
  if (/^(?:ser|ir|oler|caber)$/.test(infinitive)) return 0;
  const { plain, stressed } = stemsOf(infinitive);
  const keepsStem = plain === stressed && (infinitive.endsWith('ar') || !isIrregular(infinitive));
  return Math.max(1, keepsStem ? plain.length - 1 : plain.search(/[aeiou]+[^aeiou]*u?$/));
}

export function inflectSpanish(headword: string, partOfSpeech: PartOfSpeech): string[] {
  const agreeing = () => [...agreeingForms(headword), ...(SHORTENED.get(headword) ?? [])];
  switch (partOfSpeech) {
    case 'verb':
      return verbForms(headword);
    case 'noun':
      return nounPlurals(headword);
    case 'adjective':
      return headword.includes(' ') ? [] : [...agreeing(), ...agreeingForms(superlativeOf(headword))];
    case 'determiner':
    case 'pronoun':
    case 'number':
      if (headword.endsWith('ientos')) return [headword.replace(/os$/, 'as')];
      return CLOSED_CLASS.get(headword) ?? (AGREES.test(headword) ? agreeing() : []);
    default:
      return [];
  }
}
