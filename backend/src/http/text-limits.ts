import { countCharacters, LIMITS } from '@lorito/contract';
import { Refusal } from '../refusal';

function requireWithin(limit: number, count: number, field: string, unit: string): void {
  if (count > limit)
    throw new Refusal('tooLong', `${field}: ${count} ${unit} is over the limit of ${limit}.`);
}

export function requireWithinTextLimits(texts: string[]): void {
  requireWithin(LIMITS.texts, texts.length, 'texts', 'texts');
  let total = 0;
  for (const [index, text] of texts.entries()) {
    const length = countCharacters(text);
    requireWithin(LIMITS.textCharacters, length, `texts.${index}`, 'characters');
    total += length;
  }
  requireWithin(LIMITS.requestCharacters, total, 'texts', 'characters in all');
}
