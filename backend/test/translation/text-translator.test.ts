import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { CACHE_LIFETIME_MS, createSentenceCache } from '../../src/translation/sentence-cache';
import { createTextTranslator } from '../../src/translation/text-translator';
import { MAX_LENGTH, scriptedEngine, translate } from './scripted-engine';
import { literal, messyText, word } from './texts';

const language = fc.constantFrom('en', 'es');

test('the model is given only what it can read, and no mask is left behind', async () => {
  const privateUse = (text) => (text.match(/\p{Co}/gu) ?? []).sort();
  await fc.assert(
    fc.asyncProperty(language, messyText, async (source, text) => {
      const result = await translate(source, text);
      for (const sentence of result.seen) {
        expect(sentence).toMatch(/^[ -~¡-ÿ€\ue000-\ue007]+$/);
        expect(sentence.length).toBeLessThanOrEqual(MAX_LENGTH);
      }
      expect(privateUse(result.text)).toEqual(privateUse(text));
    }),
  );
});

test('any number of literals come through a model that drops them all', async () => {
  const { engine } = scriptedEngine();
  const forgetful = ({ text }) => ({ text: text.replace(/ ?\p{Co}/gu, ''), finished: true });
  engine.translate = async (sentences) => sentences.map(forgetful);
  engine.alternatives = async (sentences) => sentences.map((sentence) => [forgetful(sentence)]);
  const translator = createTextTranslator({ engine, cache: false });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(word, literal), { maxLength: 30, size: 'max' }), async (pairs) => {
      const text = pairs.flat().join(' ');
      const { translations } = await translator.translate({ source: 'en', target: 'es', texts: [text] });
      for (const [, kept] of pairs) expect(translations[0].split(kept).length).toBe(text.split(kept).length);
    }),
  );
});

test.each([
  '',
  ' \n',
  '1.250,50 €',
  '10:45',
  '?!…',
  '５ kg',
  'B12',
  '👍🏽\u200b',
  'https://a.example/b',
  'こんにちは',
  ':-)',
])('%j has no words, and comes back as it is', async (text) =>
  expect(await translate('es', text)).toMatchObject({ text, seen: [] }),
);

test.each([
  'ab',
  'ab ',
  'ab,',
  'ab-',
  'ab.',
  'a1',
  'a@',
  'ab😀',
  '(a',
  'a\n',
  'Ab ',
  '1 a ',
  'a\u0301',
  'añ/',
  '. a',
  'ab     ',
])('nothing is cut from 5,000 characters of %j', async (unit) => {
  const text = unit.repeat(5000 / unit.length);
  const letters = (each) =>
    each
      .normalize()
      .toLowerCase()
      .replace(/[^\p{L}\d😀]/gu, '');
  expect(letters((await translate('en', text)).text)).toBe(letters(text));
});

test('a sentence that is already in the target language stays', async () => {
  const { text } = await translate('en', 'It is late. Ya es muy tarde.', { 'It is late.': 'Es tarde.' });
  expect(text).toBe('Es tarde. Ya es muy tarde.');
});

test('a word of the target language is not translated backwards', async () => {
  expect(await translate('en', 'cerveza', { cerveza: 'beer' })).toMatchObject({
    text: 'cerveza',
    looksLike: 'es',
  });
});

test('a name on its own is not sent to the model', async () => {
  expect(await translate('es', 'Ximena Arriaga')).toMatchObject({ text: 'Ximena Arriaga', seen: [] });
});

describe('style', () => {
  test('is usted and Latin American unless asked otherwise', async () => {
    const styleOf = async (request) => (await translate('en', 'Sit here.', {}, request)).translated[0];
    expect(await styleOf({})).toMatchObject({ formality: 'formal', region: 'es-MX' });
    expect(await styleOf({ formality: 'informal', region: 'es-ES' })).toMatchObject({
      formality: 'informal',
      region: 'es-ES',
    });
  });

  test("an amount takes its reader's marks", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 1e9 }),
        fc.constantFrom('es-ES', 'es-MX'),
        async (cents, region) => {
          const [ours, theirs] = ['en-US', region].map((locale) =>
            (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping: 'always' }),
          );
          const { text } = await translate(
            'en',
            `It is €${ours}.`,
            { [`It is €${ours}.`]: `Son ${ours} €.` },
            { region },
          );
          expect(text).toBe(`Son ${theirs} €.`);
        },
      ),
    );
  });

  test('two amounts that differ only in their marks each keep their value', async () => {
    const text = 'Give 1,250 mg in 1.250 ml.';
    expect((await translate('en', text, { [text]: 'Dé 1,250 mg en 1.250 ml.' })).text).toBe(
      'Dé 1250 mg en 1.250 ml.',
    );
  });

  test('an English date that can be read two ways is pointed out', async () => {
    const script = { 'Come on May 6, 2027.': 'Venga el 6 de mayo de 2027.' };
    expect((await translate('en', 'Come on 5/6/2027.', script)).warnings).toEqual([
      { kind: 'number', excerpt: '5/6/2027' },
    ]);
  });

  test.each([
    ['Is this your coat?', '¿Es este su abrigo?', true],
    ['Please sit down.', 'Siéntese, por favor.', true],
    ['The shop is shut.', 'La tienda está cerrada.', undefined],
    ['Thank you for the tea.', 'Gracias por el té.', undefined],
    ['Do not iron.', 'No planchar.', undefined],
  ])('whether it matters in "%s"', async (text, spanish, matters) => {
    expect((await translate('en', text, { [text]: spanish })).formalityMatters).toBe(matters);
  });
});

describe('the cache', () => {
  afterEach(() => vi.useRealTimers());

  async function sentencesDecoded(cache, requests) {
    const { engine, translated } = scriptedEngine({
      'It rains.': 'Llueve.',
      'We stay.': 'Nos quedamos.',
      'We go.': 'Nos vamos.',
    });
    const translator = createTextTranslator({ engine, cache });
    for (const request of requests) await translator.translate({ source: 'en', target: 'es', ...request });
    return translated.map(({ text }) => text);
  }
  const edit = [{ texts: ['It rains. We stay. It rains.'] }, { texts: ['It rains. We go.'] }];

  test('makes an edit cost one sentence', async () => {
    expect(await sentencesDecoded(true, edit)).toEqual(['It rains.', 'We stay.', 'We go.']);
  });

  test('remembers nothing when it is off', async () => {
    expect(await sentencesDecoded(false, edit)).toEqual(['It rains.', 'We stay.', 'It rains.', 'We go.']);
  });

  test('keeps tú and usted apart', async () => {
    expect(
      await sentencesDecoded(true, [{ texts: ['We go.'] }, { texts: ['We go.'], formality: 'informal' }]),
    ).toHaveLength(2);
  });

  test("never gives one user another's address", async () => {
    const translator = createTextTranslator({
      ...scriptedEngine({ 'Write to \ue000.': 'Escriba a \ue000.' }),
      cache: true,
    });
    for (const address of ['a@b.org', 'c@d.org']) {
      const { translations } = await translator.translate({
        source: 'en',
        target: 'es',
        texts: [`Write to ${address}.`],
      });
      expect(translations).toEqual([`Escriba a ${address}.`]);
    }
  });

  test('deletes a sentence when its time is up, unasked', () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const now = vi.spyOn(performance, 'now').mockReturnValue(1);
    const cache = createSentenceCache().set('key', { text: 'Llueve.', faults: [] });
    now.mockReturnValue(CACHE_LIFETIME_MS + 10);
    vi.advanceTimersByTime(CACHE_LIFETIME_MS + 10);
    now.mockRestore();
    expect(cache.size).toBe(0);
  });
});

test('a cancelled request is not repaired', async () => {
  const { engine, searched } = scriptedEngine();
  const cancel = new AbortController();
  const reply = createTextTranslator({ engine, cache: false }).translate(
    { source: 'en', target: 'es', texts: ['It is late.'] },
    cancel.signal,
  );
  cancel.abort();
  await expect(reply).rejects.toThrow(/abort/);
  expect(searched).toEqual([]);
});
