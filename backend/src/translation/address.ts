import { fold, type Formality, type SpanishRegion } from '@lorito/contract';
import type { Dictionary } from './dictionary';
import { conjugate, infinitiveOf, type Conjugation } from './dictionary/spanish/conjugate';
import { detachPronouns } from './dictionary/spanish/pronouns';
import { formalityMatters, givesOrder } from './formality';
import { anyOf, LOWER, whole, WORD } from './words';

export interface Addressed {
  text: string;
  formality?: Formality;
  region?: SpanishRegion;
}

const TU = new RegExp(whole(anyOf('t[uú] tus te ti contigo tuy[oa]s?')));
const USTED = new RegExp(whole('usted|ud'));
const VOSOTROS = new RegExp(
  whole(anyOf(`os vosotr[oa]s vuestr[oa]s? sois vais (?!dieci|veinti)[${LOWER}]+(?:[áé]|ía|ste)is`)),
);
/** These render "you" as anyone, or as several people. */
const NO_ONE_PERSON = new RegExp(
  whole(anyOf('ustedes hay_que se_(?:dice|escribe|pronuncia|llega|puede|debe)n?')),
);
/** "Preguntas" is taken for a verb only at the start of a clause, or after one of these. */
const BEFORE_VERB = new RegExp(
  `(?:^|[¿¡]|${whole(anyOf('no me nos l[eo] si ya nunca cuando qué cómo dónde cuándo cuánto'))} )$`,
);
const CLAUSE_OPENER = new RegExp(
  `(?:^| y )[¡"(]?(?:${anyOf('por_favor s[oó]lo ahora luego primero siempre nunca pero no me nos se l[aeo]s?')} )*([${LOWER}]+)`,
  'g',
);

/** Whether a Spanish translation addresses its reader in the form that was asked for, or not at all. */
export function addressesAsAsked(
  { text: english, formality, region }: Addressed,
  translation: string,
  dictionary: Dictionary,
): boolean {
  const spanish = translation.toLowerCase();
  if (VOSOTROS.test(spanish)) return formality !== 'formal' && region !== 'es-MX';
  if (!formality || !formalityMatters(english, translation)) return true;

  const byClause = givesOrder(english)
    ? spanish.split(/[,;:] /).map((clause) => formsOfOrders(clause, dictionary))
    : [];
  if (byClause.some((forms) => new Set(forms).size > 1)) return false;
  const orders = byClause.flat();
  const saysTu =
    TU.test(spanish) ||
    [...spanish.matchAll(WORD)].some(({ 0: word, index }) =>
      isVerbOfTu(word, spanish.slice(0, index), dictionary),
    ) ||
    // An order to tú looks like a statement, as "está" does in "Está roto, llame al médico".
    (orders.includes('informal') && !orders.includes('formal'));
  if (formality === 'formal') return !saysTu;
  // Usted shares its verbs with "he" and "she", so it shows only as the lack of tú.
  return !USTED.test(spanish) && (saysTu || NO_ONE_PERSON.test(spanish));
}

function verbsOf(word: string, dictionary: Dictionary): Conjugation[] {
  return dictionary
    .lookUp(word, 'es')
    .filter(({ partOfSpeech }) => partOfSpeech === 'verb')
    .map(({ headword }) => conjugate(infinitiveOf(headword)));
}

/** "Puedes", "viniste", "ayudarte". */
function isVerbOfTu(word: string, before: string, dictionary: Dictionary): boolean {
  if (!/(?:.[aeáé]s|te(?:l[oa]s?)?)$/.test(word)) return false;
  const isAmbiguous = dictionary.lookUp(word, 'es').some(({ partOfSpeech }) => partOfSpeech !== 'verb');
  if (isAmbiguous && !BEFORE_VERB.test(before)) return false;
  return verbsOf(word, dictionary).some(({ tenses, commands }) =>
    tenses.includes(word)
      ? /s$|[aií]ste$/.test(word) && !commands.includes(word)
      : /te(?:l[oa]s?)?$/.test(word),
  );
}

function formsOfOrders(spanish: string, dictionary: Dictionary): Formality[] {
  return [...spanish.matchAll(CLAUSE_OPENER)].flatMap(([, word]): Formality[] => {
    const hosts = [fold(word), ...detachPronouns(fold(word)).map(({ host }) => host)];
    const persons = verbsOf(word, dictionary).map(({ commands }) =>
      commands.findIndex((command) => hosts.includes(fold(command))),
    );
    if (persons.includes(1)) return ['formal'];
    return persons.includes(0) ? ['informal'] : [];
  });
}
