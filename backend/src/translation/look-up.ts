import { tidyPunctuation } from './clean/sentence';
import type { Context } from './context';
import { conjugate } from './dictionary/spanish/conjugate';
import type { Answer } from './glossary';
import { matchClauseEnds } from './restore/ends';
import { restoreCapitals } from './restore/letters';
import { ENGLISH_COMMANDS } from './word-lists';
import { capitaliseLike, trailing, withoutTrailing } from './words';

const END_MARK = /[.,;:!?]/;

/** A listed translation of a whole sentence, which is tried as it was written and then as cleaned. */
export function lookUp(written: string, cleaned: string, context: Context): Answer | undefined {
  const { glossary } = context;
  const answer = glossary?.answer(tidyPunctuation(written), context) ?? glossary?.answer(cleaned, context);
  const order = asOrder(cleaned, context);
  const translation =
    answer?.translation ??
    fromDictionary(written, cleaned, context) ??
    asInfinitive(cleaned, context) ??
    order ??
    glossary?.dish(cleaned, context);
  if (translation === undefined) return undefined;
  return {
    translation: restoreCapitals(written, translation),
    formalityMatters: answer?.formalityMatters ?? translation === order,
  };
}

/** "Jump!" gives the model nothing to tell the verb from the noun by. */
function asOrder(text: string, { dictionary, source, formality }: Context): string | undefined {
  const word = text.slice(0, -1).toLowerCase();
  if (source !== 'en' || !text.endsWith('!') || !ENGLISH_COMMANDS.has(word)) return undefined;
  const entry = dictionary?.lookUp(word, source).find(({ partOfSpeech }) => partOfSpeech === 'verb');
  const verb = entry?.senses[0].translation ?? '';
  if (!/^\S+[aei]r$/.test(verb)) return undefined;
  return `¡${capitaliseLike(text, conjugate(verb).commands[formality === 'formal' ? 1 : 0])}!`;
}

/** "To wash", as a vocabulary list writes a verb. */
function asInfinitive(text: string, context: Context): string | undefined {
  const { dictionary, glossary, source, region } = context;
  const verb = source === 'en' && /^to (.+)/i.exec(text)?.[1];
  const listed =
    verb && (glossary?.answer(verb, context)?.translation ?? dictionary?.answer(verb, source, region));
  return listed && /^\S+[aei]r(?:se)?(?: |$)/.test(listed) ? capitaliseLike(text, listed) : undefined;
}

function fromDictionary(
  written: string,
  cleaned: string,
  { dictionary, source, target, region }: Context,
): string | undefined {
  const ending = trailing(cleaned, END_MARK);
  const headword = withoutTrailing(cleaned, END_MARK).replace(/^[¿¡]/, '');
  const translation = dictionary?.answer(headword, source, region);
  if (!dictionary || !translation) return undefined;
  // "Wait!" is a sentence, for which the dictionary's infinitive will not do.
  const isSentence =
    /[.!?]/.test(ending) &&
    dictionary.lookUp(headword, source).some(({ partOfSpeech }) => partOfSpeech !== 'noun');
  if (isSentence) return undefined;
  return matchClauseEnds(ending, capitaliseLike(written, translation), target);
}
