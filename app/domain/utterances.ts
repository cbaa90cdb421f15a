/** A stretch of a text, in the UTF-16 offsets that every speech engine reports. */
export interface Span {
  start: number;
  end: number;
}

/** Android refuses over 4,000 characters, and Chrome's online voices fall silent after about 15 s. */
export const LONGEST_UTTERANCE = 200;

const SENTENCE_END = /[.!?…]["'”’»)\]]*\s+|\n\s*/g;
/** Dr., Srta., EE. UU. It also catches a short name, where the engine still pauses by itself. */
const ABBREVIATION = /(^|\P{L})\p{Lu}\p{L}{0,3}\. $/u;
const RUNS_ON = /[\p{Ll}\d]/u;
const HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function sentences(text: string): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    if (RUNS_ON.test(text.charAt(end)) || ABBREVIATION.test(text.slice(start, end))) continue;
    spans.push({ start, end });
    start = end;
  }
  return [...spans, { start, end: text.length }];
}

/** How much of an over-long stretch to say in one breath: up to a comma, or else a space. */
function breathLength(stretch: string): number {
  const upToPause = /^[^]*[.,;:]\s/.exec(stretch) ?? /^[^]*\s/.exec(stretch);
  return upToPause?.[0].length ?? stretch.replace(HIGH_SURROGATE, '').length;
}

function breaths(text: string, { start, end }: Span): Span[] {
  if (end - start <= LONGEST_UTTERANCE) return [{ start, end }];
  const cut = start + breathLength(text.slice(start, start + LONGEST_UTTERANCE));
  return [{ start, end: cut }, ...breaths(text, { start: cut, end })];
}

/** Cuts a text into the sentences to hand to a speech engine one at a time. */
export function splitIntoUtterances(text: string): Span[] {
  return sentences(text)
    .flatMap((sentence) => breaths(text, sentence))
    .filter(({ start, end }) => text.slice(start, end).trim() !== '');
}

/** The word at or after `index`, less the marks around it. Browsers often give a word's start and no length. */
export function wordAt(text: string, index: number): Span | null {
  const match = /[\p{L}\p{N}](\S*[\p{L}\p{M}\p{N}])?/u.exec(text.slice(index));
  return match && { start: index + match.index, end: index + match.index + match[0].length };
}
