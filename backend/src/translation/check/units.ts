import type { Warning } from '@lorito/contract';
import { isUnitSymbol, unitOf, type Unit } from '../numbers/units';
import { wordSet, type Span } from '../words';
import { givesDose, warningAbout } from './number-faults';
import { isFirm, type NumberMatch } from './numbers';
import type { Quantity } from './quantities';
import { excerptFrom, type Reading } from './reading';
import type { Token } from './tokens';

const EVERY = wordSet('every each cada');
const PER = wordSet('every each per a an cada al por la los las');

/** A sentence with each unit that it names, whether or not beside a number. */
interface Side extends Reading {
  units: Map<Unit, Token>;
}

/** Finds a number with another unit or none, a unit swapped for its like, and a lost "a day" or "every". */
export function checkUnits(
  source: Reading,
  translation: Reading,
  { pairs, missing }: NumberMatch,
): Warning[] {
  const [ours, theirs] = [source, translation].map((reading): Side => ({
    ...reading,
    units: unitsIn(reading),
  }));
  const changed = pairs.filter((pair) => changesUnit(pair, ours, theirs));
  if (changed.length > 0) return changed.map(([quantity]) => warningAbout(quantity, source, 'unit'));

  // A lost number has its own warning, which covers its unit.
  const isReported = (unit: Unit): boolean => missing.some((quantity) => quantity.unit === unit);
  return [...ours.units]
    .filter(
      ([unit, token]) =>
        !theirs.units.has(unit) && !isReported(unit) && lossMatters(unit, token, ours, theirs),
    )
    .map(([, token]) => ({
      kind: givesDose(source) ? 'dose' : 'unit',
      excerpt: excerptAround(token, source),
    }));
}

function changesUnit([quantity, partner]: [Quantity, Quantity], ours: Side, theirs: Side): boolean {
  if (!isFirm(quantity) || !isFirm(partner)) return false;
  if (quantity.unit && partner.unit)
    return partner.unit !== quantity.unit || losesEvery(quantity, ours, theirs);
  if (quantity.unit) return !theirs.units.has(quantity.unit) && !mayGoUnsaid(quantity, ours);
  if (partner.unit) return !ours.units.has(partner.unit) && !mayGoUnsaid(partner, theirs);
  return false;
}

/** A unit may go, unless its like took its place or it told how often a dose is due. */
function lossMatters(unit: Unit, token: Token, ours: Side, theirs: Side): boolean {
  const swapped = [...theirs.units.keys()].some(
    (other) => other.kind === unit.kind && !ours.units.has(other),
  );
  if (unit.kind !== 'period') return swapped;
  const isRate = PER.has(tokenBefore(token, ours)?.text ?? '') || /ly$|^diari/.test(token.text);
  const countsDoses = ours.quantities.some(({ unit }) => unit?.kind === 'frequency' || unit?.kind === 'dose');
  return isRate && (swapped || countsDoses);
}

function tokenBefore({ start }: Span, { tokens }: Reading): Token | undefined {
  return tokens.findLast(({ end }) => end <= start);
}

function excerptAround(token: Token, source: Reading): string {
  const previous = token.attached ? tokenBefore(token, source) : undefined;
  return previous ? source.text.slice(previous.start, token.end) : excerptFrom(source, token.start);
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
function losesEvery(quantity: Quantity, source: Reading, translation: Reading): boolean {
  return (
    quantity.unit?.kind === 'period' &&
    EVERY.has(tokenBefore(quantity, source)?.text ?? '') &&
    !translation.tokens.some(({ text }) => EVERY.has(text) || text === 'apart')
  );
}
