import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COMMON_PIECES, CONTROL } from '../../src/engines/translation/control-ids';
import { packOffers, TRAITS } from '../../src/engines/translation/offers/offers';
import { PhraseTable } from '../../src/engines/translation/offers/phrase-table';
import { Progress } from '../../src/engines/translation/offers/progress';
import { Vocabulary } from '../../src/engines/translation/vocabulary';
import { backendPath } from '../../src/paths';

const tableOf = (lines) => new PhraseTable(Buffer.from(lines.map((line) => `${line}\n`).join(''), 'latin1'));

describe('the phrase table', () => {
  test('finds each of its phrases, and no other', () => {
    const phrase = fc.stringMatching(/^[abñÿ]{1,3}( [ab])?$/);
    fc.assert(
      fc.property(fc.uniqueArray(phrase, { maxLength: 40 }), phrase, (phrases, other) => {
        const table = tableOf(phrases.sort().map((each, index) => `${each}\t${index + 1}\tx\t1`));
        for (const each of [...phrases, other])
          expect(table.find(each).votes).toBe(phrases.indexOf(each) + 1);
      }),
      { seed: 1 },
    );
  });

  test('tells words apart by their accents only where it lists both', () => {
    const table = tableOf(['cafe\t9\tcoffee\t6\tcoffee shop\t2', 'papa\t5\tpotato\t5', 'papá\t7\tdad\t7']);
    const best = (word) => table.findWord(word).translations[0].text;
    expect(['Café', 'cafe', 'papa', 'PAPÁ'].map(best)).toEqual(['coffee', 'coffee', 'potato', 'dad']);
  });
});

describe("a sentence's offers", async () => {
  const vocabulary = await Vocabulary.load(backendPath('models'));

  function offersFor(text, target, hints) {
    const { ids, offers } = vocabulary.source({ text, target, hints });
    return Array.from(offers.starts, (start, index) => {
      const pieces = offers.pieces.slice(start, offers.pieces.indexOf(CONTROL.pad, start));
      return `${vocabulary.text(ids.slice(offers.first[index], offers.last[index] + 1))}: ${vocabulary.text([...pieces])}`;
    });
  }

  test('stand over their own words', () => {
    const hints = [{ term: 'Frobbed', meaning: 'girar', wordings: ['giró'] }];
    expect(offersFor('Zqwyx frobbed the dishwasher in New York \ue001.', 'es', hints)).toEqual(
      expect.arrayContaining([
        'Zqwyx: Zqwyx',
        'frobbed: giró',
        'frobbed: Girar',
        'dishwasher: lavavajillas',
        'New York: Nueva York',
        '\ue001: \ue001',
      ]),
    );
  });

  test('lie within any text that the model can be given', () => {
    const text = fc.stringMatching(/^[!-~¡-ÿ€]{1,6}( [!-~¡-ÿ€]{1,6}){0,8}$/);
    fc.assert(
      fc.property(text, (each) => {
        const { ids, offers } = vocabulary.source({ text: each, target: 'en' });
        expect(Math.min(...offers.first)).toBeGreaterThan(0);
        expect(Math.max(...offers.last)).toBeLessThan(ids.length - 1);
        expect(offers.traits.every(Number.isFinite)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('progress through offers', () => {
  const RARE = COMMON_PIECES + 500;
  const traits = (telling) => TRAITS.map((name) => Number(telling && name === 'telling'));
  const offers = packOffers([
    { first: 1, last: 1, pieces: [20, RARE, 22], traits: traits(true) },
    { first: 1, last: 2, pieces: [30], traits: traits(true) },
    { first: 2, last: 2, pieces: [20], traits: traits(false) },
  ]);
  const begin = () => Progress.of({ ids: [4, 40, 41, 2], offers });

  function after(progress, ...pieces) {
    const standing = { coverage: new Int32Array(4), stages: new Int32Array(3), offered: new Int32Array(3) };
    for (const piece of pieces) progress.after(piece, standing);
    const offered = Array.from(standing.offered, (column) => progress.columns.pieceAt(column));
    return { coverage: [...standing.coverage], stages: [...standing.stages], offered };
  }

  test.each([
    ['offers the next piece of what is begun', [20], { stages: [2, 0, 0], offered: [RARE, 30, 20] }],
    [
      'starts again when the translation strays',
      [20, RARE, 99],
      { stages: [0, 0, 0], offered: [20, 30, 20] },
    ],
    ['starts again at once on a first piece', [20, 20, RARE], { stages: [3, 0, 0], offered: [22, 30, 20] }],
    ['marks what was just translated', [20, RARE, 22], { coverage: [0, 2, 0, 0], stages: [1, 0, 0] }],
    ['remembers it afterwards', [20, RARE, 22, 30], { coverage: [0, 3, 2, 0], stages: [1, 1, 1] }],
  ])('%s', (_, pieces, wanted) => {
    expect(after(begin(), ...pieces)).toMatchObject(wanted);
  });

  test('a copy goes its own way', () => {
    const progress = begin();
    after(progress, 20);
    after(progress.copy(), 30);
    expect(after(progress, RARE)).toMatchObject({ coverage: [0, 0, 0, 0], offered: [22, 30, 20] });
  });
});
