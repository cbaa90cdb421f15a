import { tidyPunctuation } from './clean/sentence';
import type { Context } from './context';
import type { Answer, Hint } from './glossary';
import { matchClauseEnds } from './restore/ends';
import { restoreCapitals } from './restore/letters';
import { capitalise, startsUpper, trailing } from './words';

/** A listed translation of a whole sentence, which is tried as it was written and then as cleaned. */
export function lookUp(written: string, cleaned: string, context: Context): Answer | undefined {
  const { glossary } = context;
  const answer = glossary?.answer(tidyPunctuation(written), context) ?? glossary?.answer(cleaned, context);
  const translation = answer?.translation ?? fromDictionary(written, cleaned, context);
  if (translation === undefined) return undefined;
  return {
    translation: restoreCapitals(written, translation),
    formalityMatters: answer?.formalityMatters ?? false,
  };
}

function fromDictionary(
  written: string,
  cleaned: string,
  { dictionary, source, target, region }: Context,
): string | undefined {
  const ending = trailing(cleaned, /[.,;:!?]/);
  const headword = cleaned.slice(0, cleaned.length - ending.length).replace(/^[¿¡]/, '');
  const translation = dictionary?.answer(headword, source, region);
  if (!dictionary || !translation) return undefined;
  // "Wait!" is a sentence, for which the dictionary's infinitive will not do.
  const isSentence =
    /[.!?]/.test(ending) &&
    dictionary.lookUp(headword, source).some(({ partOfSpeech }) => partOfSpeech !== 'noun');
  if (isSentence) return undefined;
  return matchClauseEnds(ending, startsUpper(written) ? capitalise(translation) : translation, target);
}

/** A lone plural noun has no listed answer and no context, so the model is told which sense the word card shows first. */
export function hintsFor(text: string, context: Context): Hint[] {
  const { dictionary, glossary, source, region } = context;
  const hints = glossary?.hints(text, context) ?? [];
  if (hints.length > 0 || !/^\p{L}+s$/u.test(text)) return hints;
  const entry = dictionary?.lookUp(text, source)[0];
  const meaning = entry?.partOfSpeech === 'noun' && dictionary?.answer(entry.headword, source, region);
  return meaning ? [{ term: text, meaning }] : [];
}
