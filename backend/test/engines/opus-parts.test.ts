import fc from 'fast-check';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { expect, test } from 'vitest';
import { PLACEHOLDERS } from '../../src/engines/translation/engine';
import { withEightBitOutput } from '../../src/engines/translation/opus/output-layer';
import { withStandIns } from '../../src/engines/translation/opus/stand-ins';
import { tinyGraph } from './tiny-opus';

test.each([true, false])('the output layer gives the same scores in 8 bits (cached: %s)', async (cached) => {
  const edited = withEightBitOutput(tinyGraph('output-layer'));
  expect(Buffer.from(edited).includes('DequantizeLinear')).toBe(false);
  const session = await InferenceSession.create(edited);
  const { logits } = await session.run({
    hidden: new Tensor('float32', [1, -2], [1, 1, 2]),
    use_cache_branch: new Tensor('bool', [cached]),
  });
  expect([...logits.data]).toEqual([-2.62, 0.78, 1.22].map((score) => expect.closeTo(score, 1)));
});

test.each([
  ['Send \ue000 to \ue001.', 'Send X1 to X2.'],
  ['Take bus x1 to \ue000.', 'Take bus x1 to Z1.'],
  ['Take 1½ tablets of 50 µg.', 'Take X1 tablets of 50 X2.'],
  ['It has 40 m².', 'It has 40 X1.'],
])('%s is shown to OPUS-MT as %s', (source, shown) => {
  expect(withStandIns(source).text).toBe(shown);
});

test('stand-ins come back as what they stood for, in any order', () => {
  const word = fc.constantFrom(...PLACEHOLDERS, 'X1', 'z2', 'box12', '7', '2½', 'µg', 'house', 'X');
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30, size: 'max' }), (words) => {
      const { text, restore } = withStandIns(words.join(' '));
      expect(text).toMatch(/^[ -~]*$/);
      expect(restore(text.split(' ').reverse().join(' '))).toBe(words.toReversed().join(' '));
    }),
    { seed: 1 },
  );
});
