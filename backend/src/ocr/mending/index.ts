import type { Language } from '@lorito/contract';
import { startsLower } from '../../translation/words';
import { isAmount } from '../layout/wording';
import { mendExclamations } from './exclamations';
import { mendUnits } from './units';
import { mendWords, type Spellings } from './words';

/** A block's rows as one text, with the readers' usual slips put right. */
export function mendBlock(rows: string[], language: Language, spellings: Spellings): string {
  const joined = rows.reduce((text, row) => joinRows(text, row, language, spellings));
  const text = mendWords(mendUnits(joined, language), language, spellings);
  return language === 'es' ? mendExclamations(text, spellings) : text;
}

function joinRows(above: string, below: string, language: Language, spellings: Spellings): string {
  // What is left of the dots that led to a price.
  if (isAmount(below)) return `${above.replace(/((?<=\p{L}{5})\.| ?\.{2,3})$/u, '')} ${below}`;
  if (!/\S-$/.test(above)) return `${above} ${below}`;
  const [start, end] = [/\p{L}+(?=-$)/u.exec(above.slice(-40))?.[0], /^\p{L}+/u.exec(below)?.[0]];
  if (!start || !end || startsLower(start.slice(-1)) !== startsLower(end)) return above + below;
  const isWord = (word: string): boolean => spellings(word).length > 0;
  // English has many compounds that keep their hyphen, such as "sugar-free". Spanish has next to none.
  const isCompound = language === 'en' && !isWord(start + end) && isWord(start) && isWord(end);
  return (isCompound ? above : above.slice(0, -1)) + below;
}
