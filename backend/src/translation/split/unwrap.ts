import { fold } from '@lorito/contract';
import { LITERAL, ORNAMENT } from '../protect/masks';
import { COMMON_WORDS, PROPER_WORDS } from '../word-lists';
import { LETTER, startsLower, startsUpper, wordSet, wordsOf } from '../words';
import { CELL_GAP, LINE_BREAK, LIST_MARK } from './lines';
import { hasWords } from './pieces';
import { priceAtEnd } from './prices';

interface Line {
  /** With its indent and list mark. */
  raw: string;
  text: string;
  lineBreak: string;
}

/** What a run of lines looks like as a whole. */
interface Shape {
  /** Of its longest line. */
  width: number;
  /** Whether it starts, and whether it ends, as a sentence does. */
  opens: boolean;
  closes: boolean;
}

/** No sentence and no item of a list ends with one of these. */
const DANGLING = wordSet(`the a an of and or but my your our their than because if
  el la los las un una de del al y o pero que con sin para por en su sus mi mis cada`);
/** On a sign in capitals, a line that begins with one of these is a new order. */
const OPENS_ORDER = wordSet(
  `please use keep do put place thank gracias favor utilice deposite mantenga evite prohibido`,
);
const CLOSED = new RegExp(`[.!?:;${ORNAMENT}]["')»]?$`);
const SENTENCE_END = new RegExp(`[${LETTER}\\d${LITERAL})"][.!?]["')»]?(?: |$)`);
const BROKEN_WORD = new RegExp(`[${LETTER}]{2}-$`);
/** Lines this long are prose even without a closing full stop. */
const PROSE_WIDTH = 45;
/** A line was wrapped only if, with the next word, it would fill this share of the width. */
const FULL_SHARE = 0.6;

/** Joins the lines of a sentence that was wrapped to fit a page. The lines of a list, a menu or a sign stay apart. */
export function unwrap(text: string): string {
  if (!LINE_BREAK.test(text)) return text;
  return runsOf(linesOf(text)).map(joinRun).join('');
}

function linesOf(text: string): Line[] {
  const parts = text.split(LINE_BREAK);
  return parts.flatMap((raw, index) =>
    index % 2 ? [] : { raw, text: raw.replace(LIST_MARK, '').trim(), lineBreak: parts[index + 1] ?? '' },
  );
}

/** Groups lines that nothing in the layout or the punctuation keeps apart. */
function runsOf(lines: Line[]): Line[][] {
  const runs: Line[][] = [];
  lines.forEach((line, index) => {
    if (index > 0 && mayRunOn(lines[index - 1], line)) runs[runs.length - 1].push(line);
    else runs.push([line]);
  });
  return runs;
}

function mayRunOn(line: Line, next: Line): boolean {
  return (
    [line, next].every(({ text }) => hasWords(text) && !CELL_GAP.test(text)) &&
    !CLOSED.test(line.text) &&
    !LIST_MARK.test(next.raw) &&
    !priceAtEnd(line.text)
  );
}

function joinRun(run: Line[]): string {
  const shape: Shape = {
    width: Math.max(...run.map(({ text }) => text.length)),
    opens: startsUpper(run[0].text),
    closes: SENTENCE_END.test(run[run.length - 1].text),
  };
  let joined = false;
  return run
    .map((line, index) => {
      const raw = joined ? line.raw.trimStart() : line.raw;
      joined = index + 1 < run.length && runsOn(line.text, run[index + 1].text, shape);
      return joined ? withJoint(raw.trimEnd(), run[index + 1].text) : raw + line.lineBreak;
    })
    .join('');
}

function runsOn(line: string, next: string, { width, opens, closes }: Shape): boolean {
  if (BROKEN_WORD.test(line)) return true;
  const words = line.split(' ');
  const last = words[words.length - 1];
  if (words.length < 2) return false;
  if (DANGLING.has(last.toLowerCase()) && !/^[A-Z]$/.test(last)) return true;

  const full = line.length + next.split(' ')[0].length >= FULL_SHARE * width;
  if (!startsLower(next)) {
    return full && closes && line.length >= PROSE_WIDTH / 2 && !opensSentence(next, line);
  }
  if (line.endsWith(',')) return words.length > 3 || (closes && full);
  if (closes) return opens || (full && words.length > 2);
  return opens && full && line.length >= PROSE_WIDTH;
}

/** A capital opens a sentence unless the word always has one, or everything does. */
function opensSentence(line: string, previous: string): boolean {
  if (!startsUpper(line)) return false;
  const first = fold(wordsOf(line)[0]);
  if ((line + previous).toUpperCase() === line + previous)
    return OPENS_ORDER.has(first) && !/(?:TO|NOT?|PLEASE|FAVOR|,)$/.test(previous);
  const everyday = !PROPER_WORDS.en.has(first) && (COMMON_WORDS.en.has(first) || COMMON_WORDS.es.has(first));
  return everyday || previous.length < PROSE_WIDTH;
}

/** "medi-" and "cine" lose their hyphen, and "well-" and "done" keep it. */
function withJoint(line: string, next: string): string {
  if (!BROKEN_WORD.test(line)) return `${line} `;
  const halves = [wordsOf(line).at(-1) ?? '', wordsOf(next)[0]].map(fold);
  const isWord = (word: string): boolean => word.length > 2 && COMMON_WORDS.en.has(word);
  return halves.every(isWord) && !isWord(halves.join('')) ? line : line.slice(0, -1);
}
