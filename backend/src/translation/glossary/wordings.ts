import type { Language } from '@lorito/contract';
import { inflectEnglish } from '../dictionary/english/inflect';
import { conjugate, infinitiveOf } from '../dictionary/spanish/conjugate';
import { attachPronouns } from '../dictionary/spanish/pronouns';

const SPANISH_VERB = /^((?:no )?)([a-zñ]*[aeií]r(?:se)?)((?: .*)?)$/;
/** Those of vosotros, and the second past subjunctive. Each wording costs time. */
const SELDOM_NEEDED = /(?:[aáeé]is|(?:[aá]|i[eé]|y[eé])se(?:s|n|mos)?)$/;
const NO_ENGLISH_VERB = /^(?:not|no|an?|the|in|on|at|with|by|for|to|as|very) /;

/** The other ways to write a meaning that begins with a verb, from which the model takes the one that its sentence needs. */
export function wordingsOf(meaning: string, language: Language): string[] {
  if (language === 'en') return NO_ENGLISH_VERB.test(meaning) ? [] : inflectEnglish(meaning, 'verb');
  const [, before, verb, after] = SPANISH_VERB.exec(meaning) ?? [];
  return verb ? [...new Set(spanishForms(verb))].map((form) => before + form + after) : [];
}

function spanishForms(verb: string): string[] {
  const { infinitive, gerund, participle, commands, tenses } = conjugate(infinitiveOf(verb));
  const finite = tenses.filter((form) => !SELDOM_NEEDED.test(form.slice(infinitive.length - 2)));
  if (verb === infinitive) return [gerund, participle, commands[0], ...finite];
  return [
    participle,
    ...['me', 'te', 'se', 'nos']
      .flatMap((pronoun) => attachPronouns(verb, pronoun))
      .filter((form) => form !== verb),
    ...finite.flatMap((form) => reflexivesOf(form).map((pronoun) => `${pronoun} ${form}`)),
  ];
}

function reflexivesOf(form: string): string[] {
  if (form.endsWith('mos')) return ['nos'];
  if (/(?:s|ste)$/.test(form)) return ['te'];
  return /[nóá]$/.test(form) ? ['se'] : ['me', 'se'];
}
