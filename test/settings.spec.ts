import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { FIVE_ENTRIES } from './support/entries';
import { type App, expect, test } from './support/fixtures';
import { standInRecogniser } from './support/recogniser';
import { seedHistory } from './support/seed';
import { queryStored, storeDatabase, storedBytes, storedThumbnails } from './support/storage';
import { standInSynthesiser } from './support/synthesiser';

const storedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

async function deleteAllData(app: App) {
  await app.button('Settings').click();
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await expect(app.alert('All data deleted')).toBeVisible();
}

async function failOneTranslation(app: App) {
  await app.page.route('**/translate', (route) => route.fulfill({ status: 503 }));
  await app.input.fill('Something private');
  await expect(app.button('Retry')).toBeVisible();
}

function watchReports(page: Page) {
  const reports: unknown[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/diagnostics') && reports.push(request.postDataJSON()),
  );
  return reports;
}

test('the speech rate and both voice regions take effect, and outlast a reload', async ({ app, page }) => {
  const { spoken } = await standInSynthesiser(page);
  await app.open('/settings');
  await page.getByRole('slider', { name: 'Speech rate' }).click({ position: { x: 2, y: 10 } });
  await app.button('Faster').click();
  await page.getByRole('radio', { name: 'Spain' }).click();
  await page.getByRole('radio', { name: 'UK' }).click();
  await page.reload();

  await app.button('Hear the Spanish voice').click();
  await expect.poll(spoken).toMatchObject([{ voice: 'es-ES', rate: 0.6, finished: true }]);
  await app.button('Hear the English voice').click();
  await expect.poll(spoken).toMatchObject([{}, { voice: 'en-GB', rate: 0.6 }]);

  await app.button('Back').click();
  const request = page.waitForRequest('**/translate');
  await app.translate('Good morning');
  expect((await request).postDataJSON().region).toBe('es-ES');
});

test('with auto-speak off, a spoken sentence is translated in silence', async ({ app, page }) => {
  const recogniser = await standInRecogniser(page);
  const { spoken } = await standInSynthesiser(page);
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Auto-speak' }).uncheck();
  await app.button('Back').click();

  await app.button('Voice input').click();
  await recogniser.say('good morning');
  await expect(app.button('Copy')).toBeEnabled();

  await app.tab('History').click();
  await expect(app.entries).toHaveCount(1);
  expect(await spoken()).toEqual([]);
});

test('with diagnostics off nothing is counted or sent, and with them on only counts are', async ({
  app,
  page,
}) => {
  const reports = watchReports(page);
  await page.clock.install();
  await app.open();
  await failOneTranslation(app);
  await page.clock.fastForward('05:00');
  expect(await storedKeys(page)).not.toContain('lorito.diagnostics');

  await app.open('/settings');
  await page.getByRole('switch', { name: 'Send anonymous diagnostics' }).check();
  await page.clock.fastForward('05:00');
  await app.button('Back').click();
  expect(reports).toEqual([]);

  await failOneTranslation(app);
  const answer = page.waitForResponse('**/diagnostics');
  await page.clock.fastForward('05:00');
  expect((await answer).status()).toBe(204);
  expect(reports).toEqual([{ counts: { server: 1 } }]);
});

test('Delete all data leaves nothing in the database, its file, the thumbnails or the settings', async ({
  app,
  page,
}) => {
  const traces = async () => (await storedBytes(page)).toString().match(/fumar|baño|bano|clinic|morning/gi);
  await seedHistory(
    page,
    FIVE_ENTRIES.map((entry) => ({ ...entry, starred: true })),
  );
  await app.open('/', { diagnostics: true, esVoice: 'es-ES' });
  await app.translate('Good morning');
  await failOneTranslation(app);
  expect(await traces()).toEqual(expect.arrayContaining(['fumar', 'baño', 'bano', 'clinic', 'morning']));
  expect(await storedKeys(page)).toHaveLength(2);

  await deleteAllData(app);

  await expect(page.getByRole('radio', { name: 'Latin America' })).toBeChecked();
  await app.button('Back').click();
  await expect(app.input).toBeEmpty();
  await app.tab('History').click();
  await expect(page.getByText('Your translations will appear here')).toBeVisible();
  expect(await queryStored(page, 'SELECT id FROM translations UNION SELECT id FROM conversations')).toEqual(
    [],
  );
  expect(await traces()).toBeNull();
  expect(await storedThumbnails(page)).toEqual([]);
  expect(await storedKeys(page)).toEqual([]);
});

test('a damaged database is named, and Delete all data starts a working one', async ({ app, page }) => {
  await storeDatabase(page, Buffer.alloc(8192, 'damaged'));
  await app.open('/history');
  await expect(page.getByText('History is damaged')).toBeVisible();

  await deleteAllData(app);

  await app.button('Back').click();
  await app.tab('Translate').click();
  await app.translate('Good morning');
  await app.tab('History').click();
  await expect(app.entries).toHaveCount(1);
});

test('Export downloads a CSV with accents intact and no cell that runs as a formula', async ({
  app,
  page,
}) => {
  const createdAt = new Date(2026, 2, 9, 14, 5);
  await seedHistory(page, [
    {
      sourceText: '¿Dónde está "El Niño"?',
      targetText: 'Where, then?',
      sourceLang: 'es',
      starred: true,
      createdAt,
    },
    { sourceText: '=1+1\nis two', targetText: '@todos', sourceType: 'voice', createdAt },
  ]);
  await app.open('/settings');

  const downloading = page.waitForEvent('download');
  await app.button(/^Export history/).click();

  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^lorito-\d{4}-\d\d-\d\d\.csv$/);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFF"English","Español","Direction","Type","Starred","Date"',
    '"Where, then?","¿Dónde está ""El Niño""?","es-en","text","yes","2026-03-09 14:05"',
    `"'=1+1\nis two","'@todos","en-es","voice","no","2026-03-09 14:05"`,
  ]);
});
