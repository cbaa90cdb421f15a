import type { Language } from '@lorito/contract';
import { centreOf, widthOf } from '../../engines/ocr/geometry';
import { quantile } from '../../engines/ocr/numbers';
import type { Row } from './rows';
import { pitch } from './stacks';
import {
  breaksOff,
  endsSentence,
  isAmount,
  isInCapitals,
  picksUp,
  startsInLowerCase,
  startsItem,
  startsWithLabel,
  wordsOf,
} from './wording';

export type GuessLanguage = (text: string) => Language | undefined;

/** A row with fewer words than this is more likely an item or a heading than a line of prose. */
const PROSE_WORDS = 6;
/** A pitch this many times the stack's usual one parts two paragraphs. */
const PARAGRAPH_PITCH = 1.25;

/** Cuts a stack into what a person would translate as one piece: a paragraph, a heading, a dish with its price. */
export function splitParagraphs(stack: Row[], guessLanguage: GuessLanguage): Row[][] {
  const usualPitch = quantile(
    stack.slice(1).map((row, i) => pitch(stack[i], row)),
    0.3,
  );
  const isOneMessage = readsAsOneMessage(stack);
  const paragraphs: Row[][] = [];

  function continues(paragraph: Row[], below: Row, around: Row[]): boolean {
    const above = paragraph[paragraph.length - 1];
    if (above.hasAmount)
      return isAmount(below.text) && !isAmount(above.text) && below.left > above.lines[0].right;
    if (startsItem(below.text)) return false;
    if (breaksOff(above.text)) return true;
    if (
      pitch(above, below) > PARAGRAPH_PITCH * usualPitch &&
      !(startsInLowerCase(below.text) && isFull(above, below, around))
    )
      return false;
    if (startsInLowerCase(below.text))
      return (
        !startsInLowerCase(paragraph[0].text) ||
        picksUp(below.text) ||
        (wordsOf(above.text).length > 3 && isFull(above, below, around))
      );
    if (
      above.text.endsWith(':') ||
      startsWithLabel(below.text) ||
      differInLanguage(above, below, guessLanguage)
    )
      return false;
    if (below.hasAmount) return isAmount(below.text) ? below.lines.length === 1 : picksUp(below.text);
    if (isInCapitals(above.text) !== isInCapitals(below.text) && !isAmount(below.text)) return false;
    if (picksUp(below.text) && !endsSentence(above.text) && !hasLowerCaseWord(below)) return true;
    if (isInCapitals(above.text) && isOneMessage) return !endsSentence(above.text);
    const isProse = wordsOf(above.text).length >= PROSE_WORDS || paragraph.length > 1;
    return (
      isProse &&
      around.some(({ text }) => startsInLowerCase(text) || endsSentence(text)) &&
      isFull(above, below, around) &&
      !isIndented(above, below)
    );
  }

  stack.forEach((row, i) => {
    const paragraph = paragraphs.at(-1);
    if (paragraph && continues(paragraph, row, stack.slice(Math.max(0, i - 3), i + 3))) paragraph.push(row);
    else paragraphs.push([row]);
  });
  return paragraphs;
}

/** Capitals hide where a sentence starts, so a sign is told from a list by how its rows end and begin. */
function readsAsOneMessage(stack: Row[]): boolean {
  const joins = stack
    .slice(1)
    .filter((row, i) => breaksOff(stack[i].text) || picksUp(row.text) || endsSentence(row.text));
  return stack.length === 2 || joins.length >= (stack.length - 1) / 3;
}

function hasLowerCaseWord({ text }: Row): boolean {
  return wordsOf(text).some((word) => /^\p{Ll}{3}/u.test(word));
}

/** Whether the next row's first word would not have fitted. */
function isFull(above: Row, below: Row, around: Row[]): boolean {
  const nextWord = (widthOf(below) * (wordsOf(below.text)[0].length + 2)) / below.text.length;
  return widthOf(above) + nextWord > 0.94 * Math.max(...around.map(widthOf));
}

function isIndented(above: Row, below: Row): boolean {
  const { size } = above.main;
  const isCentred = Math.abs(centreOf(above)[0] - centreOf(below)[0]) < 0.25 * size;
  return endsSentence(above.text) && below.left - above.left > 0.7 * size && !isCentred;
}

function differInLanguage(above: Row, below: Row, guessLanguage: GuessLanguage): boolean {
  const [first, second] = [guessLanguage(above.text), guessLanguage(below.text)];
  return first !== undefined && second !== undefined && first !== second;
}
