import { fold } from '@lorito/contract';

/** What a recogniser has heard: the phrases it is sure of, and its latest guess at the one under way. */
export interface Transcript {
  finals: string[];
  partial: string;
}

export const NOTHING_HEARD: Transcript = { finals: [], partial: '' };

export function textOf({ finals, partial }: Transcript): string {
  return [...finals, partial].join(' ').trim();
}

function wordsIn(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True where only capitals, accents or punctuation differ. */
export function sameWords(one: string, other: string): boolean {
  return wordsIn(one).join(' ') === wordsIn(other).join(' ');
}

/** Keeps a guess for good, where no final will come for it. */
export function keepPartial(transcript: Transcript): Transcript {
  const { finals, partial } = transcript;
  return partial ? { finals: [...finals, partial], partial: '' } : transcript;
}

export function withFinal(transcript: Transcript, text: string): Transcript {
  const { finals, partial } = transcript;
  if (!text) return keepPartial(transcript);
  // iOS can report a phrase as final twice: at the pause after it, and when it is stopped.
  const repeated = !partial && sameWords(finals.at(-1) ?? '', text);
  return { finals: [...(repeated ? finals.slice(0, -1) : finals), text], partial: '' };
}

function startsAfresh(before: string, after: string): boolean {
  const [old, fresh] = [wordsIn(before), wordsIn(after)];
  return fresh[0] === old[0] ? fresh.length * 2 < old.length : fresh.length <= old.length;
}

/** A guess replaces the last, unless the engine began anew after a pause without sending a final. */
export function withPartial(transcript: Transcript, text: string, afterPause: boolean): Transcript {
  if (!text) return transcript;
  const { finals } =
    afterPause && startsAfresh(transcript.partial, text) ? keepPartial(transcript) : transcript;
  return { finals, partial: text };
}
