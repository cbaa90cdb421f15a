import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { mean } from '../numbers';
import type { Reading } from '../reader';

/** The recogniser's outputs that English or Spanish print can hold: about 200 of its 18,710. */
export type Alphabet = { output: number; character: string }[];

const LATIN = /^[ -~¢-ÿŒœ€–—‘’“”•…™⅓⅔≤≥]?$/u;
/** A space is often the runner-up between two words, above all in capitals and before a unit. */
const SPACE_ODDS = { anywhere: 0.2, beforeGrams: 0.05 };

/** Output 0 is "nothing here", and the last is the space. The recogniser's inference.yml lists the rest. */
export function parseAlphabet(yaml: string): Alphabet {
  const config = load(yaml, { schema: FAILSAFE_SCHEMA }) as { PostProcess: { character_dict: string[] } };
  return ['', ...config.PostProcess.character_dict, ' ']
    .map((character, output) => ({ character, output }))
    .filter(({ character }) => LATIN.test(character));
}

/** Greedy CTC decoding of one line: `odds` holds a row of all outputs for each step along it. */
export function spell(odds: Float32Array, alphabet: Alphabet): Reading {
  const space = alphabet[alphabet.length - 1];
  const certainties: number[] = [];
  let text = '';
  let previous = alphabet[0];
  let spaceOdds = 0;
  for (let row = 0; row < odds.length; row += space.output + 1) {
    let best = alphabet[0];
    for (const entry of alphabet) if (odds[row + entry.output] > odds[row + best.output]) best = entry;
    const certainty = odds[row + best.output];
    // No Latin output is likely where the letter belongs to another script.
    if (certainty < 0.05) certainties.push(0);
    else if (best === space || !best.character) spaceOdds = Math.max(spaceOdds, odds[row + space.output]);
    else if (best !== previous) {
      const needed =
        best.character === 'g' && /\d$/.test(text) ? SPACE_ODDS.beforeGrams : SPACE_ODDS.anywhere;
      text += (text && spaceOdds > needed ? ' ' : '') + best.character;
      // How many dots lead to a price is never certain, and does not matter.
      if (!'.…·'.includes(best.character)) certainties.push(certainty);
      spaceOdds = 0;
    }
    previous = best;
  }
  // The model is sure of itself even on noise. Squaring brings it to the readers' common scale.
  return { text, confidence: mean(certainties) ** 2 };
}
