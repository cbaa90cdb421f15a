import fc from 'fast-check';
import { toCardinal } from 'n2words/en-US';
import { expect, test } from 'vitest';
import { read } from '../../src/translation/check/reading';
import { spelledNumbers } from '../../src/translation/numbers/spelled-out';
import { translate } from './scripted-engine';

const offered = (text, source) =>
  spelledNumbers(text, source).flatMap(({ meaning, wordings }) => [meaning, ...wordings]);

test.each([
  ['es', 'Tiene ochenta y siete años.', ['eighty-seven']],
  ['es', 'Pesa veintiséis kilos.', ['twenty-six']],
  ['es', 'Son doscientas una libras.', ['two hundred one']],
  ['en', 'She weighs twenty six kilos.', ['veintiséis']],
  ['en', 'I need twenty-one pills.', ['veintiuno', 'veintiún', 'veintiuna']],
  ['en', 'A fever of a hundred and two.', ['ciento dos']],
  ['en', 'Seven hundred fifty people.', ['setecientos cincuenta', 'setecientas cincuenta']],
  ['en', 'Thirty-one thousand pesos.', ['treinta y un mil', '31000']],
])('a number of several words is offered whole: %s %j', (source, text, wordings) => {
  expect(offered(text, source)).toEqual(wordings);
});

test.each([
  'Take two at 45 degrees.',
  'Between two hundred and three hundred.',
  'Between two thousand and three thousand.',
  'On the twenty-first.',
])('nothing is offered for %j', (text) => expect(offered(text, 'en')).toEqual([]));

test('every wording reads back as the same number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 101, max: 999_999 }), (value) => {
      const wordings = offered(`It is ${toCardinal(value)}.`, 'en');
      expect(wordings).not.toEqual([]);
      for (const wording of wordings)
        expect(read(wording, 'es').quantities.map(({ values }) => values[0])).toEqual([value]);
    }),
    { seed: 7 },
  );
});

test('the unit after a hinted number is still checked', async () => {
  const text = 'Tómelo treinta y dos días.';
  const { warnings } = await translate('es', text, { [text]: 'Take it for thirty-two weeks.' });
  expect(warnings).toEqual([expect.objectContaining({ excerpt: 'treinta y dos días' })]);
});
