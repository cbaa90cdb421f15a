import { ALL_PHRASES, PHRASEBOOK } from '@/constants/phrasebook';
import { createPhraseSearch, genderForms, intoRows, wordPhrase } from '@/domain/phrases';

const find = createPhraseSearch(ALL_PHRASES);
const count = (text: string, mark: string) => text.split(mark).length - 1;

test('there are at least 300 different phrases, and each file says who wrote it', () => {
  expect(ALL_PHRASES.length).toBeGreaterThanOrEqual(300);
  expect(new Set(ALL_PHRASES.map(({ en }) => en)).size).toBe(ALL_PHRASES.length);
  for (const { source } of Object.values(PHRASEBOOK)) expect(source).toMatch(/^Model-written/);
});

test('every form of every phrase is whole, and punctuated like its English', () => {
  const forms = ALL_PHRASES.flatMap((phrase) => [
    wordPhrase(phrase, 'en', 'masculine', 'es-MX'),
    wordPhrase(phrase, 'en', 'feminine', 'es-ES'),
  ]);
  const faulty = forms.filter(
    ({ sourceText: en, targetText: es }) =>
      /[{|}]/.test(es) ||
      es.at(-1) !== en.at(-1) ||
      count(es, '¿') !== count(en, '?') ||
      count(es, '¡') !== count(en, '!'),
  );
  expect(faulty).toEqual([]);
});

test("Spain's wording offers the same two forms", () => {
  for (const { en, es, spain = es } of ALL_PHRASES)
    expect(genderForms({ en, es: spain })).toEqual(genderForms({ en, es }));
});

test('a phrase follows the direction, the gender and the region', () => {
  const [peanuts] = find('peanuts');
  expect(wordPhrase(peanuts, 'en', 'masculine', 'es-MX').targetText).toBe(
    'Soy alérgico al maní o cacahuate.',
  );
  expect(wordPhrase(peanuts, 'es', 'feminine', 'es-ES')).toMatchObject({
    sourceText: 'Soy alérgica a los cacahuetes.',
    targetText: 'I’m allergic to peanuts.',
    targetLang: 'en',
  });
});

test.each(["i'm lost", 'im lost', 'ESTOY PERDIDA', '¡perdido!', ' lost  i '])(
  '%j finds "I’m lost."',
  (search) => {
    expect(find(search).map(({ en }) => en)).toContain('I’m lost.');
  },
);

test('the grid leaves no hole beside a phrase with two forms', () => {
  const [a, b, c] = [...'abc'].map((en) => ({ en, es: en }));
  const twoForms = { en: 'ready', es: '{listo|lista}' };
  expect(intoRows([a, twoForms, b, c], 2)).toEqual([[a, b], [twoForms], [c]]);
});
