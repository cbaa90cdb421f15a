import type { Language } from '@lorito/contract';
import type { Context } from '../context';
import { formalityMatters } from '../formality';
import { guessQuickly } from '../language-guess';
import type { Finished, Pending } from '../plan';
import { fromPlaceholders } from '../protect/placeholders';
import type { Attempt } from '../repair/attempt';
import { fitEnglishArticles, fitSpanishArticles } from './articles';
import { fitConjunctions } from './conjunctions';
import { matchClauseEnds, matchSentenceEnds } from './ends';
import { carryGender } from './gender';
import { restoreCapitals, restoreDashes, restoreNames, restoreStress } from './letters';
import { localiseNumbers } from './numbers';

/** Gives the model's translation back what cleaning and protecting took from its source. `previous` is the sentence before, translated. */
export function restore(
  { written, sentence, isClause }: Pending,
  { text, faults }: Attempt,
  previous: string,
  context: Context,
): Finished {
  const { source, target, region } = context;
  if (wentBackwards(written, text, context)) return { translation: written };
  const asWritten = (plain: string): string => fromPlaceholders(restoreCapitals(written, plain), written);
  const spelt = restoreNames(sentence.text, mendGrammar(sentence.text, text, previous, context), source);
  const faithful = localiseNumbers(sentence.text, spelt, target, region);
  // Cleaning may have found a question in speech.
  const punctuated = sentence.text.endsWith('?') && !written.includes('?') ? sentence.text : written;
  const ended = isClause
    ? matchClauseEnds(written, faithful, target)
    : matchSentenceEnds(punctuated, faithful, target);
  return {
    translation: asWritten(restoreDashes(written, ended)),
    warnings: faults.map(({ kind, excerpt }) => ({ kind, excerpt: asWritten(excerpt) })),
    formalityMatters: target === 'es' && formalityMatters(sentence.text, text),
  };
}

function mendGrammar(
  source: string,
  text: string,
  previous: string,
  { target, dictionary }: Context,
): string {
  if (target === 'en') return fitEnglishArticles(carryGender(previous, source, text));
  const joined = fitConjunctions(text);
  return dictionary ? fitSpanishArticles(restoreStress(source, joined, dictionary), dictionary) : joined;
}

/** Given words that are already in the target language, the model is apt to translate them out of it. */
function wentBackwards(written: string, translation: string, { target, dictionary }: Context): boolean {
  const guess = (text: string): Language | undefined => guessQuickly(text, dictionary?.knows);
  return guess(written) === target && guess(translation) !== target;
}
