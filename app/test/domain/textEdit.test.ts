import { countCharacters } from '@lorito/contract';
import fc from 'fast-check';
import { isRelated, limitText } from '@/domain/textEdit';

const SEEDED = { seed: 7, numRuns: 60 };
const CHARACTERS = ['a', 'ñ', ' ', 'e\u0301', '🦜', '🦚', '👍🏽', '👩‍👩‍👧', '🇲🇽', '🇪🇸', '1️⃣'];
const characters = (minLength: number) =>
  fc.array(fc.constantFrom(...CHARACTERS), { minLength, maxLength: 60 });

test('a cut keeps as many whole characters as fit', () => {
  fc.assert(
    fc.property(characters(31), (pasted) => {
      let expected = 'x'.repeat(4_970);
      const text = expected + pasted.join('');
      for (const character of pasted) {
        if (countCharacters(expected + character) > 5_000) break;
        expected += character;
      }
      expect(limitText(text)).toBe(expected);
    }),
    SEEDED,
  );
});

test('pasting into the middle cuts the paste, never the text that was there', () => {
  fc.assert(
    fc.property(characters(31), (pasted) => {
      const [head, tail] = ['x'.repeat(4_960), '🦆 the end.'];
      const limited = limitText(head + pasted.join('') + tail, head + tail);
      expect(countCharacters(limited)).toBeLessThanOrEqual(5_000);
      expect(limited.startsWith(head) && limited.endsWith(tail)).toBe(true);
      const wholePrefixes = pasted.map((_, count) => pasted.slice(0, count).join(''));
      expect(wholePrefixes).toContain(limited.slice(head.length, -tail.length));
    }),
    SEEDED,
  );
});

test('pasting over a selection keeps what followed the selection', () => {
  const limited = limitText(`Dear Ana, ${'x'.repeat(6_000)} See you soon.`, 'Dear Ana, TEXT See you soon.');
  expect(limited).toHaveLength(5_000);
  expect(limited).toMatch(/^Dear Ana, x+ See you soon\.$/);
});

test('pasting over everything keeps nothing of the old text', () => {
  expect(limitText(`${'x'.repeat(6_000)}.`, 'Hello.')).toBe('x'.repeat(5_000));
});

test('typing into a full text changes nothing', () => {
  const full = 'ab'.repeat(2_500);
  expect(limitText(`${full.slice(0, 100)}z${full.slice(100)}`, full)).toBe(full);
});

test.each([
  ['where is', 'where is the bus stop', true],
  ['donde esta', '¿Dónde está el baño?', true],
  ['helo wrld', 'hello world', true],
  ['I want two tickets', 'I want three tickets', true],
  ['where is the bus stop', 'what time is it', false],
  ['Good morning', 'Good night', false],
  ['cat', 'dog', false],
])('"%s" and "%s" are the same text being edited: %s', (before, after, related) => {
  expect(isRelated(before, after)).toBe(related);
});
