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

test('writes a rare word from the phrase table', async () => {
  const [{ text }] = await engine.translate([{ text: 'The locksmith has a screwdriver.', target: 'es' }]);
  expect(text).toMatch(/cerrajero.*(destornillador|desarmador)/);
});

test.each([
  ['We bought a car.', { term: 'car', meaning: 'tractor' }, /compramos un tractor/i],
  [
    'She spilled the beans yesterday.',
    {
      term: 'spilled the beans',
      meaning: 'revelar el secreto',
      wordings: ['revela el secreto', 'reveló el secreto', 'revelaron el secreto'],
    },
    /reveló el secreto/i,
  ],
])('follows a hint, in the form that %j needs', async (text, hint, means) => {
  expect((await engine.translate([{ text, target: 'es', hints: [hint] }]))[0].text).toMatch(means);
});

test('translates a sentence that has nothing on offer', async () => {
  expect(await engine.translate([{ text: '...', target: 'es' }, SAMPLES[0]])).toHaveLength(2);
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
  const parts = fc.oneof(fc.constantFrom('</s>', '< /s>', '<es>', '< formal>', '< spain>', ' '), fc.string());
  fc.assert(
    fc.property(fc.array(parts), (pieces) => {
      const ids = vocabulary.source({ text: pieces.join('').slice(0, 100), target: 'en' }).ids.slice(1, -1);
      expect(ids.filter((id) => Object.values(CONTROL).includes(id))).toEqual([]);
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
