import { seriousFaults } from './support/axe';
import { FIVE_ENTRIES } from './support/entries';
import { type App, expect, test } from './support/fixtures';
import { seedHistory } from './support/seed';
import { storedBytes, storedThumbnails } from './support/storage';
import { dragLeft } from './support/swipe';
import { standInSynthesiser } from './support/synthesiser';

const entry = (app: App, text: string) => app.entries.filter({ hasText: text });
const filter = (app: App, name: string) => app.page.getByRole('radio', { name, exact: true }).click();

async function swipeAway(app: App, text: string) {
  await dragLeft(entry(app, text));
  await app.page.mouse.up();
}

test('Acceptance 9: a starred entry is found without its accents, and is under Starred', async ({
  app,
  page,
}) => {
  await seedHistory(page, FIVE_ENTRIES);
  await app.open('/history');
  await expect(app.entries).toHaveCount(5);

  await entry(app, 'baño').locator('..').getByRole('button', { name: 'Star', exact: true }).click();
  await page.getByRole('searchbox').fill('donde esta el bano');

  await expect(app.entries).toHaveText([/¿Dónde está el baño\?/]);
  await app.button('Clear search').click();
  await expect(app.entries).toHaveCount(5);
  await filter(app, 'Starred');
  await expect(app.entries).toHaveText([/¿Dónde está el baño\?/]);
});

test('Acceptance 11: Clear history keeps the starred entry', async ({ app, page }) => {
  const [first, second, photo] = FIVE_ENTRIES;
  await seedHistory(page, [first, { ...second, starred: true }, photo]);
  await app.open('/history');
  await expect(app.entries).toHaveCount(3);

  await app.button('Clear history').click();
  await expect(page.getByRole('checkbox', { name: 'Also delete starred' })).not.toBeChecked();
  await app.button('Clear').click();

  await expect(app.entries).toHaveText([/baño/]);
  await expect.poll(() => storedThumbnails(page)).toEqual([]);

  await app.button('Clear history').click();
  await page.getByRole('checkbox', { name: 'Also delete starred' }).check();
  await app.button('Clear').click();
  await expect(page.getByText('Your translations will appear here')).toBeVisible();
});

test('Acceptance 12: with Save history off, translating leaves the History count unchanged', async ({
  app,
  page,
}) => {
  await seedHistory(page, FIVE_ENTRIES);
  await app.open();
  await app.button('Settings').click();
  await page.getByRole('switch', { name: 'Save history' }).uncheck();
  await app.button('Back').click();

  expect(await app.translate('Good morning')).not.toBe('');

  await app.tab('History').click();
  await expect(app.entries).toHaveCount(5);
  expect((await storedBytes(page)).includes('Good morning')).toBe(false);

  await app.button('Turn on').click();
  await app.tab('Translate').click();
  await app.translate('Thank you');
  await app.tab('History').click();
  await expect(app.entries).toHaveCount(6);
  await expect(entry(app, 'Thank you')).toBeInViewport({ ratio: 1 });
});

test('a swipe deletes a row, Undo brings it back, and a short drag does neither', async ({ app, page }) => {
  await seedHistory(page, FIVE_ENTRIES);
  await app.open('/history');
  await dragLeft(entry(app, 'baño'), 30);
  await page.mouse.up();

  await swipeAway(app, 'Prohibido');
  await app.button('Undo').click();
  await expect(entry(app, 'Prohibido')).toBeInViewport({ ratio: 1 });
  await expect(app.entries).toHaveCount(5);
  expect(await storedThumbnails(page)).toEqual(['thumbnails/sign.jpg']);

  await swipeAway(app, 'Prohibido');
  await expect(app.entries).toHaveCount(4);
  await expect.poll(() => storedThumbnails(page)).toEqual([]);
  expect((await storedBytes(page)).includes('fumar')).toBe(false);
});

test('Detail shows the photo after a reload, and speaks, copies, stars and deletes', async ({
  app,
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const { spoken } = await standInSynthesiser(page);
  await seedHistory(page, FIVE_ENTRIES);
  await app.open('/history');
  await entry(app, 'Prohibido').click();
  await expect(page).toHaveURL(/history\/sign$/);
  await page.reload();

  await expect(page.getByAltText('Photo of the original')).toHaveJSProperty('naturalWidth', 400);
  for (const [part, text, voice] of [
    ['original', 'Prohibido fumar', 'es-MX'],
    ['translation', 'No smoking', 'en-US'],
  ]) {
    await app.button(`Speak ${part}`).click();
    await expect.poll(async () => (await spoken()).at(-1)).toMatchObject({ text, voice });
    await app.button(`Copy ${part}`).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  }
  await app.button('Star').click();
  await expect(app.button('Remove star')).toBeVisible();

  await app.button('Delete').click();
  await app.tab('History').click();
  await expect(app.entries).toHaveCount(4);
});

test('a long history draws only what is near, loads as it scrolls and keeps its place', async ({
  app,
  page,
}) => {
  const numbered = (_: unknown, age: number) => ({
    sourceText: `Number ${age}.`,
    targetText: `Número ${age}.`,
  });
  await seedHistory(page, Array.from({ length: 2_000 }, numbered));
  await app.open('/history');
  await entry(app, 'Number 0.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(entry(app, 'Number 90.')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await entry(app, 'Number 90.').click();
  await app.button('Star').click();
  await expect(app.button('Remove star')).toBeVisible();
  expect(await page.getByText(/^Número/).count()).toBeLessThan(40);
  await app.button('Back').click();

  await expect(entry(app, 'Number 90.')).toBeInViewport();
  await page.getByRole('searchbox').fill('numero 199');
  await expect(entry(app, 'Number 199.')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await swipeAway(app, 'Number 199.');
  await expect(entry(app, 'Number 199.')).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious fault in History, Settings or the Phrasebook when ${colorScheme}`, async ({
    app,
    page,
  }) => {
    async function check(sign: string) {
      await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
      expect(await seriousFaults(page), sign).toEqual([]);
    }
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await seedHistory(page, FIVE_ENTRIES);

    await app.open('/history');
    await check('No smoking');
    await entry(app, 'Desde ayer').click();
    await check('Open conversation');
    await app.button('Open conversation').click();
    await check('2 turns');

    await app.open('/phrasebook');
    await check('Buenos días');
    await app.button('Back').click();
    await app.button('Settings').click();
    await check('Speech rate');
    await app.button(/^About Lorito/).click();
    await check('What leaves your phone');
  });
}
