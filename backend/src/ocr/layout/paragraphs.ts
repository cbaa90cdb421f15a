import type { Language } from '@lorito/contract';
import { centreOf, widthOf } from '../../engines/ocr/geometry';
import { ratio } from '../../engines/ocr/numbers';
import { startsLower } from '../../translation/words';
import type { Row } from './rows';
import { pitch } from './stacks';
import {
  breaksOff,
  endsInPrice,
  endsSentence,
  isAmount,
  isInCapitals,
  isInTitleCase,
  picksUp,
  startsItem,
  startsWithLabel,
  wordCount,
} from './wording';

export type GuessLanguage = (text: string) => Language | undefined;

/** A row with fewer words than this is more likely an item or a heading than a line of prose. */
const PROSE_WORDS = 6;
/** A pitch this many times the closest one nearby parts two paragraphs. */
const PARAGRAPH_PITCH = 1.25;

/** The place between two rows, where a block may end. */
interface Seam {
  /** The block so far, which ends with `above`. */
  block: Row[];
  above: Row;
  below: Row;
  /** The three rows before it and the three after. */
  around: Row[];
  isWide: boolean;
  isInSign: boolean;
}

/**
 * Cuts a stack into what a person would translate as one piece: a paragraph, a heading, a dish with its
 * price.
 */
export function splitParagraphs(stack: Row[], guessLanguage: GuessLanguage): Row[][] {
  const pitches = stack.slice(1).map((row, i) => pitch(stack[i], row));
  const isInSign = readsAsOneMessage(stack);
  const blocks = [[stack[0]]];
  stack.slice(1).forEach((below, i) => {
    const [block, above] = [blocks[blocks.length - 1], stack[i]];
    const around = stack.slice(Math.max(0, i - 2), i + 4);
    const isWide = pitches[i] > PARAGRAPH_PITCH * Math.min(...pitches.slice(Math.max(0, i - 3), i + 4));
    if (runsOn({ block, above, below, around, isWide, isInSign }, guessLanguage)) block.push(below);
    else blocks.push([below]);
  });
  return blocks;
}

function runsOn(seam: Seam, guessLanguage: GuessLanguage): boolean {
  const { block, above, below, around } = seam;
  if (startsItem(below.text)) return false;
  if (block.some(({ amount }) => amount)) return runsOnAfterAmount(seam);
  if (breaksOff(above.text)) return true;
  if (startsLower(below.text)) {
    if (seam.isWide) return isFull(seam);
    // In a list that is all in lower case, it says nothing.
    return !startsLower(block[0].text) || picksUp(below.text) || (wordCount(above.text) > 3 && isFull(seam));
  }
  if (seam.isWide || isPriced(above) || /[:*]$/.test(above.text) || startsWithLabel(below.text)) return false;
  if (isPriced(below)) return picksUp(below.text) || endsLongName(seam);
  if (startsItem(block[0].text) && around.slice(around.indexOf(below)).some(({ text }) => startsItem(text)))
    return true;
  if (!runsOnInSign(seam) && !runsOnInProse(seam)) return false;
  const [first, second] = [guessLanguage(block.map(({ text }) => text).join(' ')), guessLanguage(below.text)];
  return !first || !second || first === second;
}

/** A second figure under the first, or the rest of a long name whose price stands on its first row. */
function runsOnAfterAmount({ above, below }: Seam): boolean {
  if (isAmount(below.text))
    return !isAmount(above.text) && centreOf(below)[0] > above.lines[0].right && !endsInPrice(below.text);
  if (below.amount) return false;
  const isSameType = ratio(above.main.size, below.main.size) < 1.15;
  const looksWrapped = isSameType && wordCount(above.label) > 3 && below.text.length < above.label.length;
  return breaksOff(above.label) || (looksWrapped && (startsLower(below.text) || picksUp(below.text)));
}

function isPriced({ text, amount }: Row): boolean {
  return amount !== '' || (endsInPrice(text) && !isAmount(text));
}

/** Where every word has a capital, one at the start of a row says nothing. */
function capitalsHideSeam(above: Row, below: Row): boolean {
  return (
    isInTitleCase(above.label) &&
    isInTitleCase(below.label) &&
    isInCapitals(above.label) === isInCapitals(below.label)
  );
}

function endsLongName({ above, below }: Seam): boolean {
  return (
    capitalsHideSeam(above, below) && wordCount(above.text) > 3 && below.label.length < above.text.length
  );
}

function runsOnInSign({ above, below, isInSign }: Seam): boolean {
  if (endsSentence(above.text) || isAmount(above.text) || startsWithLabel(above.text)) return false;
  if (isAmount(below.text)) return below.lines.length === 1 && (isInSign || endsInPrice(below.text));
  return capitalsHideSeam(above, below) && (isInSign || picksUp(below.text));
}

function runsOnInProse(seam: Seam): boolean {
  const { block, above, below, around } = seam;
  const isIndented = below.left - above.left > 0.7 * above.main.size && !isCentred([above, below]);
  return (
    wordCount(above.text) >= (block.length > 1 ? PROSE_WORDS / 2 : PROSE_WORDS) &&
    isInCapitals(above.text) === isInCapitals(below.text) &&
    around.some(({ text }) => startsLower(text) || endsSentence(text)) &&
    isFull(seam) &&
    !(endsSentence(above.text) && isIndented)
  );
}

/**
 * Capitals hide where a sentence starts, so a sign is told from a list by its shape and by how its rows end
 * and begin.
 */
function readsAsOneMessage(stack: Row[]): boolean {
  const cues = stack
    .slice(1)
    .filter(({ text }, i) => breaksOff(stack[i].text) || picksUp(text) || endsSentence(text));
  const hidesCase = stack.some(({ text }) => isInCapitals(text) || wordCount(text) > 1);
  const isFlushLeft = stack.every(({ left, main }) => Math.abs(left - stack[0].left) < 0.6 * main.size);
  const isBrief = (stack.length === 2 && isFlushLeft) || (stack.length <= 3 && isCentred(stack));
  return (hidesCase && isBrief) || cues.length >= (stack.length - 1) / 3;
}

function isCentred([first, ...rest]: Row[]): boolean {
  return rest.every((row) => Math.abs(centreOf(row)[0] - centreOf(first)[0]) < 0.4 * first.main.size);
}

/** Whether the next row's first word would not have fitted. */
function isFull({ above, below, around }: Seam): boolean {
  const nextWord = (widthOf(below) * (below.text.split(' ')[0].length + 2)) / below.text.length;
  return widthOf(above) + nextWord > 0.94 * Math.max(...around.map(widthOf));
}
