import type { Warning } from '@lorito/contract';
import { isUnitSymbol, unitOf, type Unit } from '../numbers/units';
import { wordSet } from '../words';
import { givesDose, isFirm, warningAbout, type NumberMatch } from './numbers';
import type { Quantity } from './quantities';
import { excerptFrom, type Reading } from './reading';
import type { Token } from './tokens';

const EVERY = wordSet('every each cada');
const PER = wordSet('every each per a an cada al por la los las');

/** Finds a number with another unit or none, a unit swapped for its like, and a lost "a day" or "every". */
export function checkUnits(
  source: Reading,
  translation: Reading,
  { pairs, missing }: NumberMatch,
): Warning[] {
  const ours = unitsIn(source);
  if (ours.size === 0 && pairs.length === 0) return [];
  const theirs = unitsIn(translation);

  const changed = pairs.filter(([quantity, partner]) => {
    if (!isFirm(quantity)) return false;
    if (!quantity.unit)
      return isFirm(partner) && partner.unit && !ours.has(partner.unit) && !mayGoUnsaid(partner, translation);
    if (partner.unit && isFirm(partner))
      return partner.unit !== quantity.unit || losesEvery(quantity, source, translation);
    return isFirm(partner) && !theirs.has(quantity.unit) && !mayGoUnsaid(quantity, source);
  });
  if (changed.length > 0) return changed.map(([quantity]) => warningAbout(quantity, source, 'unit'));

  const gained = [...theirs.keys()].filter((unit) => !ours.has(unit));
  const hasRate = source.quantities.some(({ unit }) => unit?.kind === 'frequency' || unit?.kind === 'dose');
  return [...ours].flatMap(([unit, token]): Warning[] => {
    if (theirs.has(unit) || missing.some((quantity) => quantity.unit === unit)) return [];
    const previous = source.tokens[source.tokens.indexOf(token) - 1];
    const isRate = unit.kind === 'period' && (PER.has(previous?.text) || /ly$|^diari/.test(token.text));
    const swapped = gained.some(({ kind }) => kind === unit.kind) && (unit.kind !== 'period' || isRate);
    if (!swapped && !(isRate && hasRate)) return [];
    const kind = givesDose(source) ? 'dose' : 'unit';
    return [
      {
        kind,
        excerpt: token.attached
          ? source.text.slice(previous.start, token.end)
          : excerptFrom(source, token.start),
      },
    ];
  });
}

function unitsIn({ tokens, language }: Reading): Map<Unit, Token> {
  const units = new Map<Unit, Token>();
  const hasDigits = tokens.some(({ text }) => /\d/.test(text));
  for (const token of tokens) {
    const unit = unitOf(token.text.replace(/'s$/, ''), language);
    if (unit && (hasDigits || token.text.length > 1 || !isUnitSymbol(token.text))) units.set(unit, token);
  }
  return units;
}

/** "Tiene 5 años" is "she is 5", and "a las 14 horas" is "at 2". */
function mayGoUnsaid({ unit, start }: Quantity, { text }: Reading): boolean {
  if (unit?.name === 'hour') return /(?:\blas?|\ba|\d) ?[ :-]$/.test(text.slice(0, start));
  if (unit?.kind === 'frequency') return !/\b(?:day|daily|week|día|dia|semana)/.test(text);
  return unit?.name === 'year' || unit?.name === 'cent';
}

/** "Every 8 hours" is not "for 8 hours". */
function losesEvery({ unit, start }: Quantity, source: Reading, translation: Reading): boolean {
  const previous = source.tokens.findLast(({ end }) => end <= start);
  return (
    unit?.kind === 'period' &&
    EVERY.has(previous?.text ?? '') &&
    !translation.tokens.some(({ text }) => EVERY.has(text) || text === 'apart')
  );
}
