import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { protect } from '../../src/translation/protect/literals';
import { splitText } from '../../src/translation/split';
import { halve, splitClauses } from '../../src/translation/split/clauses';
import { peelEdges } from '../../src/translation/split/edges';
import { splitLines } from '../../src/translation/split/lines';
import { splitSentences } from '../../src/translation/split/sentences';
import { unwrap } from '../../src/translation/split/unwrap';
import { messyText, word } from './texts';

const open = (pieces) => pieces.filter(({ kept }) => !kept).map(({ text }) => text);

test.each(Object.entries({ splitLines, splitSentences, peelEdges, splitClauses, halve }))(
  '%s loses and adds nothing',
  (_, split) => {
    fc.assert(
      fc.property(messyText, (text) => {
        const { masked } = protect(text);
        expect(
          split(masked)
            .map((piece) => piece.text)
            .join(''),
        ).toBe(masked);
      }),
    );
  },
);

describe('sentences', () => {
  test.each([
    'Dr. Okafor is out.|Try Mrs. Lin on Elm St. after lunch.',
    'We open at 7 a.m.|Bring a towel, soap, etc.|Lockers are free.',
    'The tour is at 9 a.m. Friday.',
    'J. K. Rowling lived there.|So did I.|It was cold.',
    'He moved to the U.S.|She stayed.',
    'Use door No. 4 today.|No.|Use the other.',
    'La Dra. Ibáñez vivió en EE. UU. hasta 2019.|Atiende a las 5 p. m. en la Av. Juárez.',
    'Pesa 2.5 kg aprox. cada uno.',
    'Well... maybe later.|Really?!|Fine.',
    '"Is it far?" she asked.|Nobody knew.',
    'ya llegué.|estoy afuera',
  ])('%s', (marked) => {
    expect(open(splitSentences(marked.replaceAll('|', ' ')))).toEqual(marked.split('|'));
  });

  test('need no space between them', () => {
    expect(open(splitSentences('Ya salimos.¿Vienes?Te espero.'))).toEqual([
      'Ya salimos.',
      '¿Vienes?',
      'Te espero.',
    ]);
  });
});

describe('lines', () => {
  test('a sentence wrapped at any width is joined again', () => {
    fc.assert(
      fc.property(
        fc.array(word, { minLength: 6, maxLength: 40 }),
        fc.integer({ min: 20, max: 72 }),
        fc.constantFrom('\n', '\r\n'),
        (words, width, lineBreak) => {
          const sentence = `Today ${words.join(' ')}.`;
          const lines = sentence.match(new RegExp(`\\S.{0,${width}}(?= |$)`, 'g'));
          expect(unwrap(lines.join(lineBreak))).toBe(sentence);
        },
      ),
    );
  });

  test.each([
    ['Keep this medi-\ncine cold.', 'Keep this medicine cold.'],
    ['I like it well-\ndone.', 'I like it well-done.'],
    ['CUIDADO CON EL\nESCALÓN', 'CUIDADO CON EL ESCALÓN'],
    ['- Bring a coat in case\n  it turns cold.\n- Sleep.', '- Bring a coat in case it turns cold.\n- Sleep.'],
    [
      'The parcel that you ordered will be delivered next\nThursday before noon.',
      'The parcel that you ordered will be delivered next Thursday before noon.',
    ],
  ])('joins %j', (text, joined) => expect(unwrap(text)).toBe(joined));

  test.each([
    'pears\ngreen beans\na jar of honey',
    'Things to pack for the lake\nsun cream\ntwo big towels',
    'look for\nlook after\nlook into',
    'the\nand\nof',
    'Dear Sam,\nthanks for the lovely scarf.',
    'Caldo de res con verduras 95.00\ncon arroz 110.00',
    'NO DIVING\nSHALLOW WATER',
    'Rich in vitamin A\nKeep cool',
    'Call me when you get in\n\nor send a message.',
  ])('leaves %j', (text) => expect(unwrap(text)).toBe(text));
});

test.each([
  ['  1) peel\tchop | fry\n> b. serve hot', ['peel', 'chop', 'fry', 'serve hot']],
  ['**(see the back)**', ['see the back']],
  ['(a) this and (b) that', ['this and (b) that']],
  ['"red" or "white"', ['"red" or "white"']],
  ['-3 degrees tonight', ['-3 degrees tonight']],
  ['Crema de calabaza ...... 6,50', ['Crema de calabaza']],
  ['House lemonade - $3 / $5', ['House lemonade']],
  ['The fare is $2.75', ['The fare is $2.75']],
])('%j leaves for the model %j', (text, wanted) => expect(open(splitText(text))).toEqual(wanted));

test('a long sentence is cut between clauses, and not in a number', () => {
  expect(open(halve('we paid 1,500 pesos for the room last night but the shower never got warm'))).toEqual([
    'we paid 1,500 pesos for the room last night',
    'but the shower never got warm',
  ]);
});
