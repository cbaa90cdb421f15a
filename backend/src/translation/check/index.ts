import { otherLanguage, type Warning } from '@lorito/contract';
import type { Candidate } from '../../engines/translation/engine';
import { checkContrasts } from './contrasts';
import { checkCopies } from './copies';
import { isEcho } from './echo';
import { checkCompleteness, isFarTooLong } from './length';
import { repeatsItself } from './loops';
import { checkNegation } from './negation';
import { checkNumbers, checkSign } from './number-faults';
import { matchNumbers } from './numbers';
import { excerptFrom, read, type Reading } from './reading';
import { checkUnits } from './units';

/** The faults that can be seen by comparing a translation with its source. Finding none does not prove it right. */
export function findFaults(source: Reading, { text, finished }: Candidate): Warning[] {
  const translation = read(text, otherLanguage(source.language));
  const numbers = matchNumbers(source, translation);
  const wholly = (kind: Warning['kind'], found: boolean): Warning[] =>
    found ? [{ kind, excerpt: excerptFrom(source, 0) }] : [];
  return [
    ...checkNumbers(source, numbers),
    ...checkSign(source, translation),
    ...checkUnits(source, translation, numbers),
    ...checkNegation(source, translation),
    ...checkContrasts(source, translation),
    ...checkCopies(source, translation),
    ...checkCompleteness(source, translation),
    ...wholly('repeated', !finished || repeatsItself(source.text, text) || isFarTooLong(source, translation)),
    ...wholly('untranslated', !/[\p{L}\d]/u.test(text) || isEcho(source, translation)),
  ];
}
