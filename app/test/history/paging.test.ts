import { changeHistory } from '@/stores/history';
import { createPager } from '@/stores/historyPages';
import { startWithFakes } from '../fakes';
import { save } from './driver';

async function pagerOverLetters() {
  const { history } = await startWithFakes();
  for (const letter of 'fedcba') await save(letter);
  const read = createPager({ filter: 'all', search: '' });
  const letters = async (count: number) => (await read(count)).map(({ sourceText }) => sourceText).join('');
  expect(await letters(2)).toBe('ab');
  return { letters, list: jest.spyOn(history, 'list') };
}

test('the next page is all that is read', async () => {
  const { letters, list } = await pagerOverLetters();
  expect(await letters(4)).toBe('abcd');
  expect(list.mock.calls).toMatchObject([[{ offset: 2, limit: 2 }]]);
});

test('an entry saved while a page loads makes no row show twice', async () => {
  const { letters } = await pagerOverLetters();
  void changeHistory(() => save('N'));
  expect(await letters(4)).toBe('Nabc');
});

test('warming the search scans the index that a search uses, to its end', async () => {
  const { history, sqlite } = await startWithFakes();
  await save('X');
  const reads = jest.spyOn(sqlite, 'getAllAsync');

  expect(await history.warmSearch()).toBeNull();

  const [sql] = reads.mock.lastCall!;
  expect(JSON.stringify(await sqlite.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`))).toContain(
    'translationsByTime',
  );
});
