import { PLACEHOLDERS } from '../../engines/translation/engine';
import { LETTER } from '../words';
import { MASK } from './masks';

export const PLACEHOLDER = new RegExp(`[${PLACEHOLDERS.join('')}]`, 'g');

const TOUCHING = new RegExp(
  `(?<=[${LETTER}\\d])(?=${PLACEHOLDER.source})|(?<=${PLACEHOLDER.source})(?=[${LETTER}\\d])`,
  'g',
);

export function placeholdersIn(text: string): string[] {
  return text.match(PLACEHOLDER) ?? [];
}

export function hasPlaceholdersEnough(masked: string): boolean {
  return masksIn(masked).length <= PLACEHOLDERS.length;
}

/** Numbers a sentence's masks from the first placeholder, each as a word of its own, as the model learnt them. */
export function toPlaceholders(masked: string): string {
  let next = 0;
  const text = masked.replace(MASK, () => PLACEHOLDERS[next++]);
  return next > 0 ? text.replace(TOUCHING, ' ') : text;
}

/** Turns the placeholders in a translation back into the masks of its source. */
export function fromPlaceholders(translation: string, masked: string): string {
  const masks = masksIn(masked);
  return translation.replace(PLACEHOLDER, (placeholder) => masks[PLACEHOLDERS.indexOf(placeholder)] ?? '');
}

function masksIn(masked: string): string[] {
  return masked.match(MASK) ?? [];
}
