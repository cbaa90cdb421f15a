import { LITERAL, ORNAMENT } from '../protect/masks';
import { trailing } from '../words';
import { keep, passage, type Piece } from './pieces';
import { priceAtEnd } from './prices';

const PAIRS = ['""', "''", '«»', '()', '[]', '**', '__', '~~'];
const DECORATION = `\\s${ORNAMENT}–—=·©®`;
const DECORATION_CHARACTER = new RegExp(`[${DECORATION}-]`);
/** A link or a code is an aside when punctuation sets it off. Otherwise the sentence needs it for its grammar. */
const OPENING = new RegExp(
  `^(?:[${DECORATION},;:]+|-+(?!\\d)|\\.{2,}|[${LITERAL}](?: ?[:,] | - | (?=[${LITERAL}¿¡])))`,
);
const CLOSING_ASIDE = new RegExp(`(?:(?:[:,]| -) ?|(?<=[.!?${LITERAL}]) )[${LITERAL}]\\.?$`);
/** Bounds the work on a text that is all brackets. What is left goes to the model. */
const MAX_LAYERS = 40;
/** Room for any match of `CLOSING_ASIDE`. */
const LONGEST_ASIDE = 6;

/** Keeps from the model what merely stands around a sentence: emoji, quotation marks, an aside, a price. */
export function peelEdges(sentence: string): Piece[] {
  let start = 0;
  let end = sentence.length;
  for (let layer = 0; layer < MAX_LAYERS && start < end; layer++) {
    const [opening, closing] = outerLayer(sentence.slice(start, end));
    if (opening + closing === 0) break;
    start += opening;
    end -= closing;
  }
  return [
    ...keep(sentence.slice(0, start)),
    ...passage(sentence.slice(start, end)),
    ...keep(sentence.slice(end)),
  ];
}

/** How many characters to take from the start and from the end. */
function outerLayer(text: string): [number, number] {
  const opening = OPENING.exec(text)?.[0];
  if (opening) return [opening.length, 0];
  const closing =
    trailing(text, DECORATION_CHARACTER) ||
    CLOSING_ASIDE.exec(text.slice(-LONGEST_ASIDE))?.[0] ||
    priceAtEnd(text);
  return closing ? [0, closing.length] : enclosingMarks(text);
}

/** Quotation marks, brackets or marks of emphasis at one end or both, unless there are more of them inside. */
function enclosingMarks(text: string): [number, number] {
  for (const [open, close] of PAIRS) {
    const opens = text.startsWith(open);
    const closes = text.length > 1 && text.endsWith(close);
    if (!opens && !closes) continue;
    const doubled = opens && closes && (text[1] === open || text.at(-2) === close);
    const depth = doubled ? 2 : 1;
    const inside = text.slice(opens ? depth : 0, closes ? -depth : undefined);
    // A lone apostrophe belongs to its word, and a mark after a digit means inches.
    const belongs = opens !== closes && (open === "'" || /\d"$/.test(text));
    if (!belongs && !inside.includes(open) && !inside.includes(close)) return [Number(opens), Number(closes)];
  }
  return [0, 0];
}
