import type { Warning } from '@lorito/contract';
import type { Sentence } from '../engines/translation/engine';
import { spellDates } from './clean/dates';
import { cleanSentence } from './clean/sentence';
import { mendTypos } from './clean/typos';
import type { Context } from './context';
import { hintsFor } from './hints';
import { isSurelyIn } from './language-guess';
import { lookUp } from './look-up';
import { findNames } from './protect/names';
import { hasPlaceholdersEnough, toPlaceholders } from './protect/placeholders';
import { localiseNumbers } from './restore/numbers';
import { splitText } from './split';
import { halve } from './split/clauses';
import { peelEdges } from './split/edges';
import { refine, type Piece } from './split/pieces';

/** A stretch of a text, in the target language and still masked. */
export interface Finished {
  translation: string;
  warnings?: Warning[];
  formalityMatters?: boolean;
}

/** A stretch that waits for the model. */
export interface Pending {
  written: string;
  sentence: Sentence;
  /** True of part of a sentence that was too long. */
  isClause: boolean;
}

export type Part = Finished | Pending;

/** No text of ordinary words this long fits the model, so it is not worth counting its pieces. */
const NEVER_FITS = 600;
const BARE_PRICE = /(?<=\p{L}{3}) \d{2,4}$/u;

export function isPending(part: Part): part is Pending {
  return 'sentence' in part;
}

/** Does all that can be done to a masked text without the model. */
export function planText(masked: string, context: Context): Part[] {
  return planPieces(splitText(masked), context, false);
}

function planPieces(pieces: Piece[], context: Context, isClause: boolean): Part[] {
  return pieces.flatMap(({ text, kept }) =>
    kept ? carryOver(text, context) : planSentence(text, context, isClause),
  );
}

function carryOver(text: string, { source, target, region }: Context): Finished {
  if (!/\d/.test(text)) return { translation: text };
  return { translation: spellDates(localiseNumbers(text, text, target, region), source, target) };
}

function planSentence(written: string, context: Context, isClause: boolean): Part[] {
  const { engine, dictionary, source, target, formality, region } = context;
  const inHalves = (): Part[] => planPieces(refine(halve(written), peelEdges), context, true);
  if (written.length > NEVER_FITS || !hasPlaceholdersEnough(written)) return inHalves();

  const cleaned = cleanSentence(written, source);
  const listed = isClause ? undefined : listedParts(written, cleaned, context);
  if (listed) return listed;
  if (isSurelyIn(target, written) || isOnlyAName(written, context)) return [{ translation: written }];

  const text = toPlaceholders(dictionary ? mendTypos(cleaned, source, dictionary) : cleaned);
  if (!engine.fits(text)) return inHalves();
  const style = target === 'es' ? { formality, region } : {};
  return [{ written, isClause, sentence: { text, target, ...style, hints: hintsFor(text, context) } }];
}

function isOnlyAName(written: string, { dictionary, source }: Context): boolean {
  const [name] = findNames(written, source);
  return (
    name?.start === 0 &&
    name.end === written.length &&
    !written.split(' ').some((word) => dictionary?.knows(word, source))
  );
}

/** A bare number is a price only after something that the glossary lists: "Room 12" and "May 15" stay whole. */
function listedParts(written: string, cleaned: string, context: Context): Finished[] | undefined {
  const whole = lookUp(written, cleaned, context);
  if (whole) return [whole];
  const price = BARE_PRICE.exec(written);
  const dish = price && written.slice(0, price.index);
  const answer = dish?.includes(' ') ? context.glossary?.answer(dish, context) : undefined;
  return price && answer ? [answer, { translation: price[0] }] : undefined;
}
