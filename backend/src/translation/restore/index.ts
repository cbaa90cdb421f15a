import type { Context } from '../context';
import { formalityMatters } from '../formality';
import type { Finished, Pending } from '../plan';
import { fromPlaceholders } from '../protect/placeholders';
import type { Attempt } from '../repair/attempt';
import { matchClauseEnds, matchSentenceEnds } from './ends';
import { restoreCapitals, restoreDashes, restoreNames } from './letters';
import { localiseNumbers } from './numbers';

/** Gives the model's translation back what cleaning and protecting took from its source. */
export function restore(
  { written, sentence, isClause }: Pending,
  { text, faults }: Attempt,
  { source, target, region }: Context,
): Finished {
  const asWritten = (plain: string): string => fromPlaceholders(restoreCapitals(written, plain), written);
  const faithful = localiseNumbers(sentence.text, restoreNames(sentence.text, text, source), target, region);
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
