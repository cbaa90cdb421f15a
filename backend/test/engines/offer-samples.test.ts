import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { TRAITS } from '../../src/engines/translation/offers/offers';
import { Vocabulary } from '../../src/engines/translation/vocabulary';
import { backendPath } from '../../src/paths';

const vocabulary = await Vocabulary.load(backendPath('models'));
/** training/offer_samples.py writes these. */
const samples = readFileSync(backendPath('test', 'engines', 'offer-samples.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(samples)('the model reads $sentence.text as it did in training', ({ sentence, ids, offers }) => {
  const source = vocabulary.source(sentence);
  const { first, last, traits, pieces, starts } = source.offers;
  const made = Array.from(starts, (start, offer) => [
    first[offer],
    last[offer],
    TRAITS.reduce((sum, _, trait) => sum + (trait + 1) * traits[offer * TRAITS.length + trait], 0),
    ...pieces.subarray(start, (starts[offer + 1] ?? pieces.length) - 1),
  ]);
  expect(source.ids).toEqual(ids);
  expect(made).toEqual(offers.map(([from, to, sum, ...rest]) => [from, to, expect.closeTo(sum, 2), ...rest]));
});
