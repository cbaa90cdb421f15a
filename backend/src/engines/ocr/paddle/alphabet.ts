import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { mean } from '../numbers';
import type { Reading } from '../reader';

/** The recogniser's outputs that English or Spanish print can hold: about 200 of its 18,710. */
export type Alphabet = { output: number; character: string }[];

const LATIN = /^[ -~¢-ÿŒœ€–—‘’“”•…™⅓⅔≤≥]?$/u;
/** A space is often the runner-up between two words, above all in capitals and before a unit. */
const SPACE_ODDS = { anywhere: 0.2, beforeGrams: 0.05 };
/** Of a long row of dots only one may win its step, and would then pass for the price's decimal point. */
const LEADER = { odds: 0.03, steps: 7 };

/** Output 0 is "nothing here", and the last is the space. The recogniser's inference.yml lists the rest. */
export function parseAlphabet(yaml: string): Alphabet {
  const config = load(yaml, { schema: FAILSAFE_SCHEMA }) as { PostProcess: { character_dict: string[] } };
  return ['', ...config.PostProcess.character_dict, ' ']
    .map((character, output) => ({ character, output }))
    .filter(({ character }) => LATIN.test(character));
}

/** What the recogniser saw since the last character. */
interface Gap {
  spaceOdds: number;
  dottedSteps: number;
}

/** Greedy CTC decoding of one line: `odds` holds a row of all outputs for each step along it. */
export function spell(odds: Float32Array, alphabet: Alphabet): Reading {
  const [blank, space] = [alphabet[0], alphabet[alphabet.length - 1]];
  const dots = alphabet.filter(({ character }) => /[.…·]/.test(character));
  const certainties: number[] = [];
  let text = '';
  let previous = blank;
  let gap: Gap = { spaceOdds: 0, dottedSteps: 0 };
  for (let row = 0; row < odds.length; row += space.output + 1) {
    let best = blank;
    for (const entry of alphabet) if (odds[row + entry.output] > odds[row + best.output]) best = entry;
    const certainty = odds[row + best.output];
    if (dots.some(({ output }) => odds[row + output] > LEADER.odds)) gap.dottedSteps++;

    // No Latin output is likely where the letter belongs to another script.
    if (certainty < 0.05) certainties.push(0);
    else if (best === space || best === blank)
      gap.spaceOdds = Math.max(gap.spaceOdds, odds[row + space.output]);
    else if (best !== previous) {
      text += spellGap(gap, text, best.character) + best.character;
      // How many dots lead to a price is never certain, and does not matter.
      if (!dots.includes(best)) certainties.push(certainty);
      gap = { spaceOdds: 0, dottedSteps: dots.includes(best) ? gap.dottedSteps : 0 };
    }
    previous = best;
  }
  // The model is sure of itself even on noise. Squaring brings it to the readers' common scale.
  return { text: (text + spellGap(gap, text, '')).trim(), confidence: mean(certainties) ** 2 };
}

function spellGap({ spaceOdds, dottedSteps }: Gap, before: string, next: string): string {
  if (dottedSteps >= LEADER.steps) return '....';
  const needed = next === 'g' && /\d$/.test(before) ? SPACE_ODDS.beforeGrams : SPACE_ODDS.anywhere;
  return spaceOdds > needed ? ' ' : '';
}
