import { fold } from '@lorito/contract';
import { isShouted } from '../clean/capitals';
import { ORNAMENT } from '../protect/masks';
import { COMMON_WORDS, PROPER_WORDS } from '../word-lists';
import { LETTER, LOWER, startsLower, startsUpper, trailing, UPPER, wordSet, wordsOf } from '../words';
import { passage, type Piece } from './pieces';

/** These lead to a name or a noun, so they end no sentence. */
const LEADING = wordSet(`mr mrs ms dr prof rev gen sgt capt lt col gov sen rep mt vs e.g i.e cf
  sr sra srta sres dra dna lic ing arq profa av avda sta sto ej p.ej gral pza`);
/** These may also be the last word of a sentence. */
const OTHER = wordSet(`st ave blvd rd hwy apt ste dept inc ltd co corp jr approx appt tel ext fig vol pp max
  jan feb apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur thurs fri ft tab tabs
  vd vds dpto depto pag pags num nro aprox cia ee ene abr dic lun mie jue vie sab dom cda cdta comp izq dcha esq cap art`);
/** No name follows these, so a capital after one opens a sentence. */
const CLOSING = wordSet('etc a.m p.m m uu ee.uu ud uds mg ml kg km cm gr oz lb lbs hr hrs hs min tsp tbsp');
/** Words too, and abbreviations only before a number. */
const BEFORE_NUMBER = wordSet('no nos mar ago sat sun');
const SENTENCE_OPENERS =
  wordSet(`i i'm i'll it it's he she we they you the this that there what where when how why who please do don't
  is are can then but my take call if el ella yo la los las es esta hay no se me por que como donde cuando luego pero mi tome si`);

const ENDING = new RegExp(`(?<![.!?])([.!?]+)["')\\]»*_]{0,3}(?: ?[${ORNAMENT}]){0,8}(\\s*)`, 'g');
const WORD_PART = new RegExp(`[${LETTER}.°º']`);
const CRAMPED_START = new RegExp(`^(?:[¿¡]|[${UPPER}][${LOWER} '])`);
const LABEL = new RegExp(`^[${UPPER} ]{4,40}:(?= )`);
/** As much of the text on each side of a full stop as can bear on it. */
const CONTEXT = 24;

export function splitSentences(text: string): Piece[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: ending, 1: marks, 2: gap, index } of text.matchAll(ENDING)) {
    const end = index + ending.length;
    const word = trailing(text.slice(Math.max(start, index - CONTEXT), index), WORD_PART);
    const next = text.slice(end, end + CONTEXT);
    const parted = gap !== '' || (word.length > 2 && CRAMPED_START.test(next));
    const quotedInside = /["')»]/.test(ending) && startsLower(next);
    if (parted && !quotedInside && endsSentence(word, marks, next)) {
      sentences.push(text.slice(start, end));
      start = end;
    }
  }
  return [...sentences, text.slice(start)].flatMap(splitLabel).flatMap(passage);
}

function endsSentence(word: string, marks: string, next: string): boolean {
  if (/^[,;:]|^[–—-] ?\p{Ll}/u.test(next)) return false;
  if (/[!?]/.test(marks)) return true;
  if (marks.length > 1) return startsUpper(next);

  const folded = fold(word);
  if (LEADING.has(folded) && word !== 'DNA') return false;
  if (BEFORE_NUMBER.has(folded) && /^\d/.test(next)) return false;
  const [following = ''] = wordsOf(next);
  if (CLOSING.has(folded) && word !== 'M' && /^\p{Lu}\p{Ll}/u.test(next))
    return !PROPER_WORDS.en.has(fold(following));
  if (CLOSING.has(folded) || OTHER.has(folded) || /^(?:[a-z]{1,2}\.)*[a-z]$|^ee\.uu$/.test(folded)) {
    const opener = SENTENCE_OPENERS.has(fold(following)) && next[1] !== '.';
    return /^[¿¡]/.test(next) || (startsUpper(next) && opener);
  }
  // Before a small letter, a short word that we don't know is likely an abbreviation.
  const isWord = folded.length > 4 || COMMON_WORDS.en.has(folded) || COMMON_WORDS.es.has(folded);
  return !startsLower(next) || (isWord && folded !== 'al') || word === '';
}

/** "WARNING: keep dry" is two pieces, so that each gets its own capitals back. */
function splitLabel(sentence: string): string[] {
  const label = LABEL.exec(sentence)?.[0];
  return label && !isShouted(sentence) ? [label, sentence.slice(label.length)] : [sentence];
}
