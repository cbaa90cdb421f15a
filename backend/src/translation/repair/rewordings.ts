import { otherLanguage, type Warning } from '@lorito/contract';
import { PLACEHOLDERS } from '../../engines/translation/engine';
import { spansToCopy } from '../check/copies';
import type { Reading } from '../check/reading';
import { isUnitSymbol } from '../numbers/units';
import { PLACEHOLDER, placeholdersIn } from '../protect/placeholders';
import { matchClauseEnds } from '../restore/ends';
import { splitClauses } from '../split/clauses';
import { hasWords, refine, splitAtGaps } from '../split/pieces';
import { replaceSpans, type Span } from '../words';
import { mendPlaceholders } from './mend';

/** Another way to put a sentence to the model. */
export interface Rewording {
  texts: string[];
  /** Makes one translation of the sentence from a translation of each text. */
  assemble(translations: string[]): string;
}

const FIGURE = /(?<![\w.,:/])((?:[$€£] ?)?\d(?:[\d.,:/]{0,20}\d)?)(?: ?([€%]|[a-zµ]{1,3}\b))?/gi;
const AROUND_PLACEHOLDER = new RegExp(`(${PLACEHOLDER.source}[,;:]?)`);

export function rewordingsOf(source: Reading, faults: Warning[]): Rewording[] {
  return [shielded(source, faults), byClause(source, faults)].filter((rewording) => rewording !== undefined);
}

/** Hides the names and figures that went wrong behind placeholders, which the model cannot translate or miscopy. */
function shielded(source: Reading, faults: Warning[]): Rewording | undefined {
  const written = ({ start, end }: Span): string => source.text.slice(start, end);
  const free = PLACEHOLDERS.filter((placeholder) => !source.text.includes(placeholder));
  const copies = spansToCopy(source);
  const figures = figuresIn(source.text).filter(
    ({ start, end }) => !copies.some((copy) => copy.start < end && start < copy.end),
  );
  const spans = [...copies, ...figures]
    .filter((span) => faults.some(({ excerpt }) => excerpt.includes(written(span))))
    .slice(0, free.length);
  const text = replaceSpans(
    source.text,
    spans.map((span, index) => ({ ...span, text: free[index] })),
  );
  if (spans.length === 0 || !hasWords(text)) return undefined;
  const hidden = new Map(spans.map((span, index) => [free[index], written(span)]));
  return {
    texts: [text],
    assemble: ([translation]) =>
      mendPlaceholders(text, translation).replace(PLACEHOLDER, (mark) => hidden.get(mark) ?? mark),
  };
}

/** Numbers, times and dates in digits, each with its currency sign or unit symbol. */
function figuresIn(text: string): Span[] {
  return Array.from(text.matchAll(FIGURE), ({ 0: all, 1: figure, 2: unit, index }) => ({
    start: index,
    end: index + (unit && isUnitSymbol(unit) ? all : figure).length,
  })).filter(({ end }) => !/[a-zºª]/i.test(text.charAt(end)));
}

/** A clause on its own cannot be skipped, nor can a placeholder that the model never sees. */
function byClause({ text, language }: Reading, faults: Warning[]): Rewording | undefined {
  const clauses = splitClauses(text);
  const losesPlaceholder = faults.some(({ excerpt }) => placeholdersIn(excerpt)[0] === excerpt);
  const pieces = losesPlaceholder
    ? refine(clauses, (clause) => splitAtGaps(clause, AROUND_PLACEHOLDER))
    : clauses;
  if (pieces.length < 2) return undefined;
  const open = pieces.filter(({ kept }) => !kept);
  return {
    texts: open.map((piece) => piece.text),
    assemble: (translations) =>
      pieces
        .map((piece) =>
          piece.kept
            ? piece.text
            : matchClauseEnds(piece.text, translations[open.indexOf(piece)], otherLanguage(language)),
        )
        .join(''),
  };
}
