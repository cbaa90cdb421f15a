import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGlossary } from '../../src/translation/glossary';
import { parseEntries } from '../../src/translation/glossary/entries';

const glossary = createGlossary(
  parseEntries(`
+sore throat = +dolor de garganta
+peanut{s} = +cacahuate{s}; @+cacahuete{s}
+butter = +mantequilla
+peanut butter = +crema de cacahuate
+gluten-free = sin gluten
*ginger = +jengibre
+AIDS = +sida
piece of cake = pan comido
pozole (hominy soup) < +pozole
+pull~ someone's~ leg > tomar el pelo
+give~ someone~ a hand > echar una mano
pull someone's leg; tease < +tomar~ el pelo
get going < +ponerse~ las pilas
realize < +darse~ cuenta
+pass~ out > desmayarse
faint < +desmayarse~
`),
);

const hintsFor = (sentence, source, region) =>
  glossary.hints(sentence, { source, region }).map(({ term, meaning }) => `${term}: ${meaning}`);

describe('hints from the glossary', () => {
  test.each([
    ['en', 'He gave us a hand.', ['echó una mano', 'echaríamos una mano', 'echando una mano']],
    ['en', 'They passed out.', ['se desmayaron', 'me desmayé', 'desmayarte']],
    ['es', 'Ponte las pilas.', ['got going', 'gets going']],
  ])('offers a verb in its other forms: %s %j', (source, sentence, forms) => {
    expect(glossary.hints(sentence, { source })[0].wordings).toEqual(expect.arrayContaining(forms));
  });

  test.each([
    ['I have a Sore  Throat.', 'Sore  Throat: dolor de garganta'],
    ['No peanuts, please', 'peanuts: cacahuates'],
    ['Is it gluten free?', 'gluten free: sin gluten'],
    ['Tea with ginger', 'ginger: jengibre'],
    ['She was pulling their leg.', 'pulling their leg: tomar el pelo'],
    ['He gave us a hand.', 'gave us a hand: echar una mano'],
    ['A test for AIDS', 'AIDS: sida'],
  ])('finds the term of %j as it is written', (sentence, hint) => {
    expect(hintsFor(sentence, 'en')).toEqual([hint]);
  });

  test.each([
    ['Nos tomaron el pelo.', 'tomaron el pelo: tease'],
    ['Está tomándome el pelo.', 'tomándome el pelo: tease'],
    ['Anda, ponte las pilas.', 'ponte las pilas: get going'],
    ['No se dieron cuenta.', 'dieron cuenta: realize'],
    ['ayer se desmayo', 'desmayo: faint'],
    ['Quiero un pozole.', 'pozole: pozole'],
  ])('finds the term of %j, with a meaning that fits a sentence', (sentence, hint) => {
    expect(hintsFor(sentence, 'es')).toEqual([hint]);
  });

  test.each([
    ['I ate a piece of cake.', 'en'],
    ['My arm is sore, throat too.', 'en'],
    ['Ginger is my cat.', 'en'],
    ['It aids digestion.', 'en'],
    ['A butterfly.', 'en'],
    ['Pull the leg of the table.', 'en'],
    ['Mi número de cuenta', 'es'],
    ['Pan sin gluten', 'es'],
  ])('gives none for %j', (sentence, source) => {
    expect(hintsFor(sentence, source)).toEqual([]);
  });

  test("gives Spain's word for Spain", () => {
    expect(hintsFor('No peanuts', 'en', 'es-ES')).toEqual(['peanuts: cacahuetes']);
  });

  test('gives the three longest terms, none inside another', () => {
    expect(hintsFor('ginger, peanuts or peanut butter for a sore throat', 'en')).toEqual([
      'peanut butter: crema de cacahuate',
      'sore throat: dolor de garganta',
      'peanuts: cacahuates',
    ]);
  });

  test('gives at most three different pieces of any sentence, longest first', () => {
    const word = fc.oneof(
      fc.constantFrom('peanut', 'Peanuts', 'butter', 'sore throat', 'ginger', 'gave me a hand'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 20 }), (words) => {
        const sentence = words.join(' ');
        const terms = glossary.hints(sentence, { source: 'en' }).map(({ term }) => term);
        expect(terms.length).toBeLessThanOrEqual(3);
        expect(terms).toEqual([...new Set(terms)].sort((a, b) => b.length - a.length));
        for (const term of terms) expect(sentence).toContain(term);
      }),
      { seed: 1 },
    );
  });
});
