import { fold } from '@lorito/contract';
import { ENGLISH_COMMANDS } from './word-lists';
import { anyOf, whole } from './words';

const YOU = /\b(?:you|your|yours|yourself)\b/;
/** Spanish says these without addressing anyone, or in the plural, which has one form. */
const IMPERSONAL = new RegExp(
  `\\b${anyOf("thank_you ^see_you you're_welcome$ you_(?:guys|all|both|two) (?:all|both)_of_you")}\\b`,
  'g',
);
const ADDRESSES = new RegExp(
  whole(anyOf('usted t[uú] tus te ti contigo tuy[oa]s? disculp[ae] oiga oye')),
  'i',
);
const OPENING_VERB = new RegExp(
  `(?:^|[,;:] )[^a-z]{0,3}(?:${anyOf('please just now then first always and but so')} ){0,3}(don't |do not |never )?([a-z]+)\\b(?!'| (?:is|are|was|of)\\b|-)`,
  'g',
);
/** Signs and labels give their orders with an infinitive or with "se". */
const IMPERSONAL_ORDER =
  /^\W*(?:no |favor de )?(?:[a-z]+[aei]r(?:se|l[oa]s?)?|prohibido|se (?:prohibe|ruega))\b/;

/** Whether tú and usted would read differently, judged from the wording: translating twice would double the cost. */
export function formalityMatters(english: string, spanish: string): boolean {
  const [source, translation] = [fold(english).replace(/[.!]$/, ''), fold(spanish)];
  if (ADDRESSES.test(spanish) || YOU.test(source.replace(IMPERSONAL, ''))) return true;
  if (IMPERSONAL_ORDER.test(translation)) return false;
  return [...source.matchAll(OPENING_VERB)].some(
    ([, negative, verb]) => negative?.startsWith('do') || ENGLISH_COMMANDS.has(verb),
  );
}
