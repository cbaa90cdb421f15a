import type { Language } from '@lorito/contract';
import { GRAMMARS } from '../dictionary/grammars';
import { keyOf } from './spelling';

const POSSESSIVES = 'my your his her its our their';

/** The forms made so far. It starts with the words that an idiom's pronouns stand for. */
const FORMS: Record<Language, Map<string, Set<string>>> = {
  en: pronounForms({
    ones: POSSESSIVES,
    someones: POSSESSIVES,
    someone: 'me you him her us them',
    oneself: 'myself yourself himself herself ourselves yourselves themselves',
  }),
  es: pronounForms({
    su: 'mi tu nuestro nuestra vuestro vuestra',
    sus: 'mis tus nuestros nuestras vuestros vuestras',
    suya: 'mia tuya nuestra vuestra',
  }),
};

const JOINED_PRONOUNS = ['me', 'te', 'se', 'nos', 'le', 'lo'];

/** Every form of a verb or a pronoun. Takes and gives keys. */
export function formsOf(lemma: string, language: Language): Set<string> {
  const forms = FORMS[language].get(lemma) ?? verbForms(lemma, language);
  FORMS[language].set(lemma, forms);
  return forms;
}

function verbForms(verb: string, language: Language): Set<string> {
  const grammar = GRAMMARS[language];
  const joined = JOINED_PRONOUNS.flatMap((pronoun) => grammar.attachPronouns(verb, pronoun));
  const forms = [verb, ...grammar.inflect(verb, 'verb'), ...joined];
  // Without its accent "dé" is a far commoner word: "número de cuenta" is no form of "darse cuenta".
  return new Set(forms.filter((form) => form !== 'dé').map(keyOf));
}

function pronounForms(table: Record<string, string>): Map<string, Set<string>> {
  return new Map(Object.entries(table).map(([word, forms]) => [word, new Set([word, ...forms.split(' ')])]));
}
