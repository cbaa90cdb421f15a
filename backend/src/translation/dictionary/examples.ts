import { fold, type Language } from '@lorito/contract';

import { GRAMMARS } from './grammars';
import type { InBothLanguages, Meaning, Word } from './types';

function foldedWords(text: string): string[] {
  return fold(text).match(/[a-z\d]+/g) ?? [];
}

function mentions(sentence: string, word: Word, meaning: Meaning, language: Language): boolean {
  const { inflect, detachPronouns } = GRAMMARS[language];
  const present = new Set(
    foldedWords(sentence).flatMap((each) => [each, ...detachPronouns(each).map(({ host }) => host)]),
  );
  return [word.text, word.otherGender]
    .flatMap((text) => (text ? [text, ...inflect(text.toLowerCase(), meaning.partOfSpeech)] : []))
    .some((form) => foldedWords(form).every((part) => present.has(part)));
}

/** Puts one region's word in the place of another's, where nothing else has to change to agree with it. */
function reworded(sentence: string, word: Word, synonyms: Word[]): string | undefined {
  for (const other of synonyms) {
    if (other.article !== word.article || other.gender !== word.gender) continue;
    if (!other.regions && !word.regions) continue;
    const place = new RegExp(`(?<!\\p{L})${other.text}(?!\\p{L})`, 'u').exec(sentence);
    if (!place) continue;
    const before = sentence.slice(0, place.index);
    const breaksArticle =
      /\ban? $/i.test(before) && /^[aeiou]/.test(other.text) !== /^[aeiou]/.test(word.text);
    if (!breaksArticle) return before + word.text + sentence.slice(place.index + other.text.length);
  }
  return undefined;
}

/** The example as it reads with these two of a meaning's words, or nothing if it does not show them. */
export function exampleWith(
  example: InBothLanguages,
  words: Record<Language, Word>,
  meaning: Meaning,
): InBothLanguages | undefined {
  const [en, es] = (['en', 'es'] as const).map((language) =>
    mentions(example[language], words[language], meaning, language)
      ? example[language]
      : reworded(example[language], words[language], meaning.words[language]),
  );
  return en && es ? { en, es } : undefined;
}
