import { fold, type Warning } from '@lorito/contract';
import { isCode } from '../protect/codes';
import { findNames, isHeading } from '../protect/names';
import { placeholdersIn } from '../protect/placeholders';
import { LOWER, startsUpper, stemOf, UPPER, wordsOf, type Span } from '../words';
import { translatesPhrase } from './gaps';
import type { Reading } from './reading';

const LONG_NAME = new RegExp(`(?<=[${LOWER},] )[${UPPER}][${LOWER}]+(?: [${UPPER}][${LOWER}]+)+`, 'g');

/** The names and short codes that the model sees and must copy. */
export function spansToCopy({ text, language }: Reading): Span[] {
  const codes = [...text.matchAll(/\b[A-Z\d]{2,}\b/g)].filter(([word]) => isCode(word));
  return [
    ...findNames(text, language),
    ...codes.map(({ 0: code, index }) => ({ start: index, end: index + code.length })),
  ];
}

/** Finds a name, a code or a placeholder that did not come through. */
export function checkCopies(source: Reading, translation: Reading): Warning[] {
  const wanted = [
    ...spansToCopy(source).map(({ start, end }) => source.text.slice(start, end)),
    ...placeholdersIn(source.text),
  ];
  // A few people have a name in each language, as Christopher Columbus does.
  const lost = wanted.filter(
    (copy) =>
      !spaced(translation.text).includes(spaced(copy)) &&
      !(copy.includes(' ') && translatesPhrase(copy, translation)),
  );
  return (lost.length > 0 ? lost : vanishedNames(source, translation)).map((excerpt) => ({
    kind: 'incomplete',
    excerpt,
  }));
}

/** Each word and placeholder between spaces, so that "Ann" is not found in "Anna". */
function spaced(text: string): string {
  return ` ${fold(text)
    .match(/[\p{L}\d]+|\p{Co}/gu)
    ?.join(' ')} `;
}

/** A place or a firm may be translated, so it is lost only if nothing like it, and no other name, stands in its stead. */
function vanishedNames(source: Reading, translation: Reading): string[] {
  const names = source.text.match(LONG_NAME);
  if (!names || isHeading(source.text)) return [];
  const stem = (word: string): string => stemOf(fold(word));
  const [ours, theirs] = [source, translation].map(
    ({ tokens }) => new Set(tokens.map(({ text }) => stem(text))),
  );
  const renamed = wordsOf(translation.text)
    .slice(1)
    .some((word) => word.length > 1 && startsUpper(word) && !ours.has(stem(word)));
  return renamed
    ? []
    : names.filter(
        (name) =>
          ![name, ...wordsOf(name)].some(
            (part) => theirs.has(stem(part)) || translatesPhrase(part, translation),
          ),
      );
}
