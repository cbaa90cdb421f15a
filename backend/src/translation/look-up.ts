import { tidyPunctuation } from './clean/sentence';
import type { Context } from './context';
import type { Answer } from './glossary';
import { matchClauseEnds } from './restore/ends';
import { restoreCapitals } from './restore/letters';
import { capitaliseLike, trailing, withoutTrailing } from './words';

const END_MARK = /[.,;:!?]/;

/** A listed translation of a whole sentence, which is tried as it was written and then as cleaned. */
export function lookUp(written: string, cleaned: string, context: Context): Answer | undefined {
  const { glossary } = context;
  const answer = glossary?.answer(tidyPunctuation(written), context) ?? glossary?.answer(cleaned, context);
  const translation =
    answer?.translation ?? fromDictionary(written, cleaned, context) ?? glossary?.dish(cleaned, context);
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
