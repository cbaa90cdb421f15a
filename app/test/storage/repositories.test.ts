import type { TranslationDraft } from '@/domain/history';
import { type Fakes, startWithFakes } from '../fakes';

let fakes: Fakes;
beforeEach(async () => {
  fakes = await startWithFakes();
});

function draft(sourceText: string, rest: Partial<TranslationDraft> = {}): TranslationDraft {
  return {
    sourceLang: 'en',
    targetLang: 'es',
    sourceText,
    targetText: 'sí',
    sourceType: 'text',
    warnings: [],
    ...rest,
  };
}

const save = async (...text: Parameters<typeof draft>) => (await fakes.history.save(draft(...text))).entry;
const listed = async (query = {}) =>
  (await fakes.history.list({ limit: 50, ...query })).map(({ sourceText }) => sourceText);

describe('the 60 s rule', () => {
  test('updates only the newest entry, and only in the same direction', async () => {
    const first = await save('no');
    expect(await save('no', { targetText: 'nada', sourceType: 'voice' })).toEqual({
      ...first,
      targetText: 'nada',
      sourceType: 'voice',
    });
    await save('no', { sourceLang: 'es', targetLang: 'en' });
    await save('no');
    expect(await listed()).toHaveLength(3);
  });

  test('keeps a star, and never changes the words under it', async () => {
    const { id } = await save('yes');
    await fakes.history.setStarred(id, true);
    expect(await save('yes')).toMatchObject({ id, starred: true });
    await save('yes', { targetText: 'claro' });
    expect(await fakes.history.get(id)).toMatchObject({ targetText: 'sí', starred: true });
  });

  test('keeps a photo', async () => {
    await save('exit', { sourceType: 'camera', imagePath: 'a.jpg' });
    expect(await save('exit')).toMatchObject({ sourceType: 'camera', imagePath: 'a.jpg' });
  });

  test('does not bring back a deleted entry', async () => {
    const { id } = await save('yes');
    await fakes.trash.hide(id);
    expect((await fakes.history.save(draft('yes'), id)).entry.id).not.toBe(id);
  });
});

describe('lists', () => {
  test.each([
    ['DONDE esta', ['Where']],
    ['bano', ['Where']],
    ['%', ['10% off']],
    ['_', ['a_b']],
    ["i'm here", ['I’m\nhere']],
    ["' OR 1 --", []],
    ['off sí', []],
  ])('search for %s', async (search, found) => {
    await save('Where', { targetText: '¿Dónde está el baño?' });
    for (const text of ['10% off', 'a_b', 'I’m\nhere']) await save(text);
    expect(await listed({ search })).toEqual(found);
  });

  test('page newest first, filter by type, and sort Starred by when each was starred', async () => {
    const entries = [await save('a'), await save('b', { sourceType: 'voice' }), await save('c')];
    for (const { id } of [entries[2], entries[0]]) {
      jest.advanceTimersByTime(1);
      await fakes.history.setStarred(id, true);
    }
    expect(await listed({ limit: 2, offset: 1 })).toEqual(['b', 'a']);
    expect(await listed({ filter: 'voice' })).toEqual(['b']);
    expect(await listed({ filter: 'starred' })).toEqual(['a', 'c']);
  });

  test.each(['all', 'starred', 'voice'])('%s is read in index order, with no sort', async (filter) => {
    const reads = jest.spyOn(fakes.sqlite, 'getAllAsync');
    await listed({ filter, search: 'x' });
    const [sql, values] = reads.mock.lastCall!;
    const plan = JSON.stringify(await fakes.sqlite.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values));
    expect(plan).toContain('USING INDEX');
    expect(plan).not.toContain('TEMP B-TREE');
  });
});

describe('conversations', () => {
  const talk = {
    id: 'talk',
    topLang: 'es',
    bottomLang: 'en',
    startedAt: '2026-01-01T10:00:00.000Z',
  } as const;
  const saveTurn = (text: string, order: number) =>
    fakes.conversations.saveTurn(talk, { ...draft(text), side: 'bottom', order });

  test('turns are never merged, and saving an order again corrects it', async () => {
    await saveTurn('yes', 1);
    await saveTurn('yes', 0);
    await save('yes');
    await saveTurn('yes please', 1);
    expect(await listed()).toHaveLength(3);
    expect(await fakes.conversations.get('talk')).toMatchObject({
      turnCount: 2,
      turns: [
        { sourceText: 'yes', order: 0, side: 'bottom' },
        { sourceText: 'yes please', order: 1 },
      ],
    });
  });

  test('turnCount follows delete and undo, and the conversation goes with its last turn', async () => {
    const [first] = [await saveTurn('a', 0), await saveTurn('b', 1)];
    const turnCount = async () => (await fakes.conversations.get('talk'))?.turnCount;
    await fakes.trash.hide(first.id);
    expect(await turnCount()).toBe(1);
    await fakes.trash.restore(first.id);
    expect(await turnCount()).toBe(2);
    await fakes.trash.hide(first.id);
    await fakes.trash.purgeAllHidden();
    expect(await turnCount()).toBe(1);
    await fakes.trash.clear({ includingStarred: false });
    expect(await fakes.conversations.get('talk')).toBeNull();
  });
});
