// Each folder in releases/ holds the database and settings that one release's web build saved. None ever changes.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { useSettings } from '@/stores/settings';
import { startWithFakes } from '../fakes';
import { MemoryConnection } from '../fakes/sqlite';
import { save } from '../history/driver';

const RELEASES = join(__dirname, 'releases');
const SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

describe.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))(
  'what release %s stored',
  (release) => {
    const read = (name: string) => readFileSync(join(RELEASES, release, name));
    const expected = JSON.parse(read('expected.json').toString());
    const settings = read('settings.json').toString();

    const upgrade = () =>
      startWithFakes(async ({ sqlite, preferences }) => {
        sqlite.engine = (await MemoryConnection.open(read('lorito.db'))).engine;
        await preferences.setItem('lorito.settings', settings);
      });

    test('opens whole', async () => {
      const { history, conversations } = await upgrade();

      expect(useSettings.getState()).toMatchObject(JSON.parse(settings));
      expect(await history.list({})).toMatchObject(expected.entries);
      for (const conversation of expected.conversations) {
        expect(await conversations.get(conversation.id)).toMatchObject(conversation);
      }
    });

    test('can be searched and added to', async () => {
      const { history } = await upgrade();
      await save('BAÑO');
      expect(await history.list({ search: 'bano' })).toMatchObject([
        { sourceText: 'BAÑO' },
        { sourceText: 'Junto al baño.' },
      ]);
    });

    test("migrates to a fresh install's schema, so no released step was edited", async () => {
      const schemas = [];
      for (const start of [upgrade, startWithFakes]) {
        const { history, sqlite } = await start();
        await history.totals();
        schemas.push(await sqlite.getAllAsync(SCHEMA));
      }
      expect(schemas[0]).toEqual(schemas[1]);
    });
  },
);
