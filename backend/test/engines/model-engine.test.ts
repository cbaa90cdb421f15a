import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { CONTROL } from '../../src/engines/translation/control-ids';
import { startModelEngine } from '../../src/engines/translation/model-engine';
import { Vocabulary } from '../../src/engines/translation/vocabulary';
import { backendPath } from '../../src/paths';
import { quietLog } from '../support/quiet-log';

const options = { folder: backendPath('models'), workers: 1, maxWaiting: 1_000, log: quietLog };
const engine = await startModelEngine(options);
afterAll(() => engine.close());

const SAMPLES = [
  { text: 'How much does it cost?', target: 'es', means: /cuánto (cuesta|vale)/i },
  {
    text: 'Mi hermana vive en una casa grande con sus dos perros.',
    target: 'en',
    means: /sister lives.*house.*two dogs/i,
  },
  { text: 'I need water.', target: 'es', means: /necesito agua/i },
  { text: '¿Dónde está el hotel?', target: 'en', means: /where.*hotel/i },
];

test('translates both ways, alone and in one batch of unlike lengths', async () => {
  const together = await engine.translate(SAMPLES);
  for (const [index, sample] of SAMPLES.entries()) {
    const expected = { text: expect.stringMatching(sample.means), finished: true };
    expect(together[index]).toEqual(expected);
    expect(await engine.translate([sample])).toEqual([expected]);
  }
});

test('addresses the reader as usted or as tú', async () => {
  const [formal, informal] = await engine.translate(
    ['formal', 'informal'].map((formality) => ({ text: 'Can you help me?', target: 'es', formality })),
  );
  expect(formal.text).toMatch(/\b(puede|podría|ayuda)\b/i);
  expect(informal.text).toMatch(/\b(puedes|podrías|ayudas)\b/i);
});

test('offers different alternatives, a sound one first', async () => {
  for (const [index, candidates] of (await engine.alternatives(SAMPLES)).entries()) {
    expect(new Set(candidates.map(({ text }) => text)).size).toBeGreaterThan(2);
    expect(candidates[0].text).toMatch(SAMPLES[index].means);
  }
});

test('refuses a sentence that does not fit, and never cuts it', async () => {
  const text = 'one more word '.repeat(60);
  expect(engine.fits(text)).toBe(false);
  await expect(engine.translate([{ text, target: 'es' }])).rejects.toThrow(RangeError);
});

test('names the missing file when the model is not there', async () => {
  await expect(startModelEngine({ ...options, folder: backendPath('no-such-folder') })).rejects.toThrow(
    /no-such-folder/,
  );
});

test('no text can produce a control piece', async () => {
  const vocabulary = await Vocabulary.load(options.folder);
  const parts = fc.oneof(fc.constantFrom('</s>', '< /s>', '<es>', '< formal>', '< term>', ' '), fc.string());
  fc.assert(
    fc.property(fc.array(parts), (pieces) => {
      const ids = vocabulary.sourceIds({ text: pieces.join('').slice(0, 100), target: 'en' }).slice(1, -1);
      expect(ids.filter((id) => id <= CONTROL.means)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('can be closed in the middle of its work', async () => {
  const closing = await startModelEngine(options);
  const work = expect(closing.translate(Array(300).fill(SAMPLES[1]))).rejects.toMatchObject({ code: 'busy' });
  await new Promise((resolve) => setTimeout(resolve, 20));
  await closing.close();
  await work;
});
