import type { Warning } from '@lorito/contract';
import type { NumberMatch } from './numbers';
import type { Quantity } from './quantities';
import { excerptFrom, type Reading } from './reading';

/** Finds a number that was lost, changed or made up. */
export function checkNumbers(source: Reading, { missing, invented }: NumberMatch): Warning[] {
  if (missing.length > 0) return missing.map((quantity) => warningAbout(quantity, source, 'number'));
  return invented.slice(0, 1).map(({ unit }) => {
    const replaced = unit && source.quantities.find((quantity) => quantity.unit === unit);
    return replaced
      ? warningAbout(replaced, source, 'number')
      : { kind: 'number', excerpt: excerptFrom(source, 0) };
  });
}

export function warningAbout(
  { unit, excerpt, start, end }: Quantity,
  source: Reading,
  otherwise: 'number' | 'unit',
): Warning {
  if (unit?.kind === 'price' && (unit.name !== 'pound' || excerpt.includes('£')))
    return { kind: 'price', excerpt };
  if (unit) return { kind: givesDose(source) ? 'dose' : otherwise, excerpt };
  // All of a time or a date, and not only the part that went wrong.
  const before = /(?:\d{1,4}[:/]){1,2}$/.exec(source.text.slice(0, start))?.[0] ?? '';
  const after = /^(?:[:/]\d{1,4}){1,2}/.exec(source.text.slice(end))?.[0] ?? '';
  return { kind: otherwise, excerpt: before + excerpt + after };
}

export function givesDose({ quantities, tokens }: Reading): boolean {
  return (
    quantities.some(({ unit }) => unit?.kind === 'dose') ||
    /^(?:take|apply|tom[ae]r?|tomel[oa]|aplique|aplicar)$/.test(tokens[0]?.text)
  );
}

const NEGATIVE = /(?<![^\s(])-\d+(?:[.,]\d+)?/;

/** Finds a lost minus sign. */
export function checkSign(source: Reading, { text }: Reading): Warning[] {
  const negative = NEGATIVE.exec(source.text);
  const keepsSign = /-\d|\b(?:minus|negative|below|menos|bajo cero|negativos?)\b/i.test(text);
  return negative && !keepsSign ? [{ kind: 'number', excerpt: negative[0] }] : [];
}
