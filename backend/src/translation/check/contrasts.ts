import { fold, type Language, type Warning } from '@lorito/contract';
import { append } from '../../lists';
import { MONTHS } from '../numbers/calendar';
import type { Reading } from './reading';
import type { Token } from './tokens';

/** Sets of words that a model mixes up because they fill the same place. Each member is "English = Spanish". */
const SETS: string[][] = [
  MONTHS.en.map((month, index) => fold(`${month} = ${MONTHS.es[index]}`)),
  [
    'monday mondays = lunes',
    'tuesday tuesdays = martes',
    'wednesday wednesdays = miercoles',
    'thursday thursdays = jueves',
    'friday fridays = viernes',
    'saturday saturdays = sabado sabados',
    'sunday sundays = domingo domingos',
  ],
  ['yesterday = ayer', 'today = hoy', 'tomorrow = manana'],
  [
    'a.m. morning mornings = a.m. manana mananas madrugada',
    'p.m. afternoon afternoons evening evenings night nights tonight = p.m. tarde tardes noche noches anoche',
  ],
  ['before = antes', 'after = despues tras'],
  ['left = izquierda izquierdo', 'right = derecha derecho'],
  ['north = norte', 'south = sur', 'west = oeste'],
  [
    'open opens = abierto abierta abre abren abra',
    'closed close closes = cerrado cerrada cierra cierran cierre',
  ],
  ['maximum = maximo maxima', 'minimum = minimo minima'],
];

/** One row of a set. Its words in both languages lead to the same object. */
interface Member {
  set: string[];
}

const MEMBERS: Record<Language, Map<string, Member[]>> = { en: new Map(), es: new Map() };
for (const set of SETS) {
  for (const row of set) {
    const member = { set };
    const [en, es] = row.split(' = ');
    for (const word of en.split(' ')) append(MEMBERS.en, word, member);
    for (const word of es.split(' ')) append(MEMBERS.es, word, member);
  }
}

/** Finds a word that became its opposite or its neighbour: Tuesday for Thursday, left for right, a.m. for p.m. */
export function checkContrasts(source: Reading, translation: Reading): Warning[] {
  const [ours, theirs] = [membersIn(source), membersIn(translation)];
  const gained = unmatched(theirs, ours, translation.language);
  return unmatched(ours, theirs, source.language)
    .filter(([{ set }]) => gained.some(([other]) => other.set === set))
    .map(([, { start, end }]) => ({ kind: 'incomplete', excerpt: source.text.slice(start, end) }));
}

function membersIn({ tokens, language }: Reading): Map<Member, Token> {
  return new Map(
    tokens.flatMap(
      (token) => MEMBERS[language].get(token.text)?.map((member) => [member, token] as const) ?? [],
    ),
  );
}

/** "Mañana" is matched by either of its meanings. */
function unmatched(
  ours: Map<Member, Token>,
  theirs: Map<Member, Token>,
  language: Language,
): [Member, Token][] {
  return [...ours].filter(
    ([, { text }]) => !MEMBERS[language].get(text)?.some((member) => theirs.has(member)),
  );
}
