import { fold } from '@lorito/contract';
import { ENGLISH_COMMANDS } from './word-lists';
import { anyOf, whole } from './words';

const YOU = /\b(?:you|your|yours|yourself)\b/;
/** Spanish says these without addressing anyone, or in the plural, which has one form. */
const IMPERSONAL = new RegExp(
  whole(anyOf("thank_you ^see_you you're_welcome$ you_(?:guys|all|both|two) (?:all|both)_of_you")),
  'g',
);
const ADDRESSES = new RegExp(
  whole(
    anyOf(
      'usted t[uú] tus te ti contigo tuy[oa]s? disculp[ae] oiga oye ¿(?:me|nos)_(?:puede|podría|trae|da|presta)s?',
    ),
  ),
  'i',
);
/** "¿Tienen…?" asks a business and not a person. */
const ASKS_MANY = /¿(?:(?:me|nos|no) )?(?!quien|alguien)[a-z]{2,}[ae]n\b/;
const OPENING_VERB = new RegExp(
  `(?:^|[,;:] )[^a-z]{0,3}(?:${anyOf('just now then first always and but so')} ){0,3}(please |don't |do not |never )?([a-z]+)\\b(?!'| (?:is|are|was|of)\\b|[:-])`,
  'g',
);
/** Signs and labels give their orders with an infinitive or with "se". */
const IMPERSONAL_ORDER =
  /^\W*(?:favor de )?(?:no )?(?:[a-z]+[aei]r(?:se|l[oa]s?)?|prohibido|se (?:prohibe|ruega|solicita))\b/;

/** Whether tú and usted would read differently, judged from the wording: translating twice would double the cost. */
export function formalityMatters(english: string, spanish: string): boolean {
  if (ADDRESSES.test(spanish)) return true;
  const [source, translation] = [fold(english).replace(/[.!]$/, ''), fold(spanish)];
  if (ASKS_MANY.test(translation)) return false;
  if (YOU.test(source.replace(IMPERSONAL, ''))) return true;
  return !IMPERSONAL_ORDER.test(translation) && givesOrder(english);
}

export function givesOrder(english: string): boolean {
  return [...fold(english).matchAll(OPENING_VERB)].some(
    ([, lead, verb]) => lead || ENGLISH_COMMANDS.has(verb),
  );
}
