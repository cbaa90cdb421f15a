import fc from 'fast-check';
import { parse } from 'papaparse';
import { nameDay } from '@/domain/dates';
import type { Translation } from '@/domain/history';
import { historyCsv } from '@/domain/historyCsv';
import { listItems } from '@/domain/historyList';
import { excerptOf, searchForm } from '@/domain/search';

const SEEDED = { seed: 6, numRuns: 300 };
const awkwardText = fc.string({
  unit: fc.constantFrom(...'aÑñé ’",;=+-@\t\r\n%한😀İ', 'e\u0301'),
  maxLength: 200,
  size: 'max',
});

function entry(details: Partial<Translation>) {
  return {
    sourceLang: 'en',
    targetLang: 'es',
    createdAt: new Date().toISOString(),
    ...details,
  } as Translation;
}

describe('days', () => {
  const times = [new Date(2027, 2, 15, 0, 1), new Date(2027, 2, 14, 23, 59), new Date(2027, 2, 14, 0, 1)];
  const entries = times.map((time, index) => entry({ id: `${index}`, createdAt: time.toISOString() }));
  const outline = (filter) =>
    listItems(entries, filter)
      .map((item) =>
        item.kind === 'day' ? 'day' : `${item.first ? '[' : ''}${item.key}${item.last ? ']' : ''}`,
      )
      .join(' ');

  afterEach(() => jest.restoreAllMocks());

  test('each is a card, and Starred is one flat card', () => {
    expect(outline('all')).toBe('day [0] day [1 2]');
    expect(outline('starred')).toBe('[0 1 2]');
  });

  test("follow the phone's time zone", () => {
    jest.useRealTimers();
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(6 * 60);
    const evening = ['2027-03-15T05:59:00Z', '2027-03-14T23:00:00Z'].map((createdAt) => entry({ createdAt }));
    expect(listItems(evening, 'all').map(({ kind }) => kind)).toEqual(['day', 'entry', 'entry']);
  });

  test.each([
    [new Date(2027, 0, 3, 0, 0), 'Hoy'],
    [new Date(2027, 0, 2, 0, 0), 'Ayer'],
    [new Date(2027, 0, 1, 23, 59), 'Viernes, 1 de enero'],
    [new Date(2026, 11, 31), '31 de diciembre de 2026'],
    [new Date(2027, 0, 4), 'Lunes, 4 de enero'],
  ])('%p is named %s', (date, name) => {
    expect(nameDay(date, new Date(2027, 0, 3, 9), 'es', ['Hoy', 'Ayer'])).toBe(name);
  });
});

describe("a row's excerpt", () => {
  test.each([
    ['¿Dónde está?', 'DONDE', ['¿', 'Dónde', ' está?']],
    ['el nin\u0303o', 'niño', ['el ', 'niño', '']],
    ['MENÚ\n\nSopa', '', ['MENÚ · Sopa', '', '']],
    ['Hoy tenemos sopa de ajo y pulpo frito', 'pulpo', ['…sopa de ajo y ', 'pulpo', ' frito']],
  ])('of %j for %j', (text, search, excerpt) => expect(excerptOf(text, search)).toEqual(excerpt));

  test('marks only what was searched for, and splits no character', () => {
    const property = fc.property(awkwardText, fc.constantFrom('n', 'an', 'E', '%', '😀'), (text, search) => {
      const parts = excerptOf(text, search);
      expect(['', searchForm(search)]).toContain(searchForm(parts[1]));
      expect(parts.join('|')).not.toMatch(/[\p{Cs}\n]/u);
    });
    fc.assert(property, SEEDED);
  });
});

test('any text comes back whole from the CSV, and no cell starts a formula', () => {
  const property = fc.property(awkwardText, (sourceText) => {
    const { data } = parse<string[]>(historyCsv([entry({ sourceText, targetText: 'sí' })]), {
      delimiter: ',',
      newline: '\r\n',
    });
    const [, [english, spanish], ...extraRows] = data;
    expect([english.replace(/^'/, ''), spanish, extraRows]).toEqual([sourceText, 'sí', []]);
    expect(english.trim()).not.toMatch(/^[=+\-@]/);
  });
  fc.assert(property, SEEDED);
});
