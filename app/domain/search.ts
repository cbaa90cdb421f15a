import { fold } from '@lorito/contract';

/** A match further in than this would be cut off in a one-line row. */
const MAX_LEAD = 16;
/** More than the widest row can show. */
const ROW_LENGTH = /^.{0,120}/u;

/** Folds case and accents, and also spacing and the curly quotes that phone keyboards put in. */
export function searchForm(text: string): string {
  return fold(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
}

export type Excerpt = [before: string, match: string, after: string];

function opening(text: string): string {
  return ROW_LENGTH.exec(text)?.[0] ?? '';
}

function lastWords(text: string): string {
  return text.length > MAX_LEAD
    ? `…${text.slice(-MAX_LEAD).replace(/^\S* (· )?|^[\uDC00-\uDFFF]/, '')}`
    : text;
}

/** One line of a text: its start, or the part around what was searched for. */
export function excerptOf(text: string, search: string): Excerpt {
  const line = text
    .normalize()
    .trim()
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? ' · ' : ' '));
  const sought = searchForm(search);
  const folded = sought && searchForm(line);
  // In the rare text whose length folding changes, a place in one is no place in the other.
  const start = sought && folded.length === line.length ? folded.indexOf(sought) : -1;
  if (start < 0) return [opening(line), '', ''];
  const end = start + sought.length;
  return [lastWords(line.slice(0, start)), line.slice(start, end), opening(line.slice(end))];
}
