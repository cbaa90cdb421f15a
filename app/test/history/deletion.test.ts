import { pairFrom } from '@lorito/contract';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { clearHistory, deleteEntry } from '@/stores/deletion';
import { requestTranslation } from '@/stores/requests';
import { changeSettings, useSettings } from '@/stores/settings';
import { useToast } from '@/stores/toast';
import { deleteAllData, exportHistory } from '@/stores/userData';
import { type Fakes, startWithFakes } from '../fakes';
import { pass } from '../support/render';
import { savedTexts } from '../translate/driver';
import { save, savePhoto } from './driver';

let fakes: Fakes;
beforeEach(async () => void (fakes = await startWithFakes()));

const toast = () => useToast.getState().toast;
const storedRows = () => fakes.sqlite.getAllAsync('SELECT sourceText FROM translations');

describe('deleting an entry', () => {
  test('hides it at once, and drops the row and its thumbnail after 4 s', async () => {
    await deleteEntry((await savePhoto('menu')).id);
    expect(await savedTexts()).toEqual([]);

    await pass(3_999);
    expect(toast()?.action?.label).toBe('Undo');
    expect(fakes.thumbnails.files.size).toBe(1);

    await pass(1);
    expect(toast()).toBeNull();
    expect(await storedRows()).toEqual([]);
    expect(fakes.thumbnails.files.size).toBe(0);
  });

  test('one Undo brings back all that are pending, and none whose time ran out', async () => {
    for (const [text, waitMs] of [
      ['a', 4_000],
      ['b', 3_000],
      ['c', 3_000],
    ] as const) {
      await deleteEntry((await save(text)).id);
      await pass(waitMs);
    }
    expect(toast()?.message).toBe('2 translations deleted');

    toast()?.action?.onPress();
    await pass(10_000);
    expect(await savedTexts()).toEqual(['c', 'b']);
  });

  test('is finished at the next launch if the app closed first', async () => {
    fakes = await startWithFakes(async ({ trash }) => trash.hide((await savePhoto('menu')).id));
    await pass();
    expect(await storedRows()).toEqual([]);
    expect(fakes.thumbnails.files.size).toBe(0);
  });

  test('says why it failed, and loses nothing', async () => {
    const { id } = await savePhoto('menu');
    fakes.sqlite.failure = 'database is locked';
    expect(await deleteEntry(id)).toBe(false);
    expect(toast()?.message).toMatch(/busy/);

    fakes.sqlite.failure = null;
    await pass(10_000);
    expect(await savedTexts()).toEqual(['menu']);
    expect(fakes.thumbnails.files.size).toBe(1);
  });
});

test("clearing keeps a starred entry's thumbnail and removes the others", async () => {
  const kept = await savePhoto('kept');
  await savePhoto('cleared');
  await fakes.history.setStarred(kept.id, true);

  await clearHistory(false);

  expect(await savedTexts()).toEqual(['kept']);
  expect([...fakes.thumbnails.files.keys()]).toEqual([kept.imagePath]);
});

describe('Delete all data', () => {
  test('cancels a request in flight, and takes a write that was already queued with it', async () => {
    fakes.translator.delayMs = 1_000;
    const request = requestTranslation('secret', pairFrom('en'));
    void save('queued');

    await deleteAllData();

    expect(await request).toEqual({ status: 'cancelled' });
    await save('afterwards');
    expect(await savedTexts()).toEqual(['afterwards']);
  });

  test('wipes what it can, and does not claim success, when one part fails', async () => {
    await savePhoto('menu');
    changeSettings({ speechRate: 1.5 });
    fakes.thumbnails.removeAll = () => Promise.reject(new Error('in use'));

    await deleteAllData();

    expect(toast()?.message).toMatch(/Couldn’t delete everything/);
    expect(await savedTexts()).toEqual([]);
    expect(useSettings.getState()).toEqual(DEFAULT_SETTINGS);
    expect(fakes.preferences.values.size).toBe(0);
  });

  test('leaves no setting behind to be stored again', async () => {
    changeSettings({ voiceNotices: ['es-MX'], speakerGender: 'feminine' });
    await deleteAllData();
    expect(useSettings.getState()).toEqual(DEFAULT_SETTINGS);
  });
});

test('an export leaves out deleted entries, and shares no empty file', async () => {
  await deleteEntry((await save('deleted')).id);
  await exportHistory();
  expect(fakes.shareCsv).not.toHaveBeenCalled();
  expect(toast()?.message).toMatch(/no history/);
});
