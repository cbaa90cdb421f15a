import type { Route } from '@playwright/test';
import { seriousFaults } from './support/axe';
import { expect, test } from './support/fixtures';

const QUESTION = 'How much does it cost?';
const IN_SPANISH = /cuánto/i;
const NOT_ANSWERING = 'The translator isn’t answering';

test('Acceptance 1: typed text comes back in Spanish, and History has one text entry', async ({
  app,
  page,
}) => {
  await app.open();
  await app.input.pressSequentially(QUESTION);
  await expect(app.result).toHaveText(IN_SPANISH);
  await expect(app.button('Copy')).toBeEnabled();
  expect(await seriousFaults(page)).toEqual([]);

  await app.tab('History').click();
  await expect(app.entries).toHaveCount(1);
  await expect(app.entries).toHaveAccessibleName(/^How much does it cost\?.*English to Spanish, Text/);
});

test('Acceptance 2: Swap reverses the languages and translates the result back', async ({ app }) => {
  await app.open();
  const spanish = await app.translate(QUESTION);
  await app.button('Swap languages').click();

  await expect(app.button('From Spanish')).toBeVisible();
  await expect(app.button('To English')).toBeVisible();
  await expect(app.input).toHaveValue(spanish);
  await expect(app.result).toHaveText(/how much/i);
});

test('Acceptance 4: Copy says "Copied", and the clipboard holds the translation', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  const spanish = await app.translate(QUESTION);
  await app.button('Copy').click();

  await expect(app.alert('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(spanish);

  await app.button('Clear text').click();
  await app.button('Paste').click();
  await expect(app.input).toHaveValue(spanish);
});

test('Acceptance 10: offline, the banner shows, nothing is saved and History opens', async ({
  app,
  page,
  context,
}) => {
  // A phone has the whole app already. A browser must first have fetched SQLite.
  await app.open('/history');
  await expect(page.getByText('Your translations will appear here')).toBeVisible();
  await app.tab('Translate').click();
  await context.setOffline(true);
  await app.input.fill(QUESTION);
  await expect(app.alert('No connection – translation unavailable')).toBeVisible();
  await expect(app.input).toBeEditable();
  // Past the pause after which the text would be sent.
  await page.waitForTimeout(1_000);

  await app.tab('History').click();
  await expect(page.getByText('Your translations will appear here')).toBeVisible();

  await context.setOffline(false);
  await expect(app.entries).toHaveCount(1);
});

const FAILURES: [string, string, (route: Route) => unknown][] = [
  ['is down', NOT_ANSWERING, (route) => route.abort('connectionrefused')],
  ['is busy', NOT_ANSWERING, (route) => route.fulfill({ status: 503 })],
  [
    'answers with nonsense',
    NOT_ANSWERING,
    (route) => route.fulfill({ json: { translations: [{ text: 1 }] } }),
  ],
  ['limits the rate', 'Too many translations at once', (route) => route.fulfill({ status: 429 })],
  ['refuses the length', 'That’s too long to translate', (route) => route.fulfill({ status: 413 })],
  ['never answers', 'That took too long', () => undefined],
];

for (const [fault, message, answer] of FAILURES) {
  test(`a backend that ${fault} gets its message, and Retry recovers`, async ({ app, page }) => {
    await page.route('/translate', answer, { times: 1 });
    await app.open();
    await app.input.fill(QUESTION);
    await expect(app.alert(message)).toBeVisible();

    await app.button('Retry').click();
    await expect(app.result).toHaveText(IN_SPANISH);
  });
}

test('text past 5,000 characters is cut between characters, with a toast', async ({ app, page }) => {
  const kept = '🦜'.repeat(4_999);
  await app.open();
  await app.input.fill(`${kept}🇲🇽 and more`);
  await expect(app.alert('cut to 5,000 characters')).toBeVisible();
  await expect(app.input).toHaveValue(kept);
  await expect(page.getByText('4,999 / 5,000')).toBeVisible();
});

test('the pair, the history and a star survive a restart', async ({ app, page }) => {
  await app.open();
  await app.button('Swap languages').click();
  const english = await app.translate('Buenos días');
  await app.button('Star').click();
  await expect(app.button('Remove star')).toBeVisible();

  await page.reload();
  await page.route('/translate', (route) => route.abort());
  await expect(app.button('From Spanish')).toBeVisible();
  await app.button('Buenos días').click();
  await expect(app.result).toHaveText(english);
  await expect(app.button('Remove star')).toBeVisible();
});

test('damaged settings do not stop the app, and cost only the damaged values', async ({ app }) => {
  await app.open('/', '{"lastPair":{"sour');
  expect(await app.translate(QUESTION)).toMatch(IN_SPANISH);

  await app.open('/', { lastPair: { source: 'es', target: 'en' }, esVoice: 7, formality: null });
  await expect(app.button('From Spanish')).toBeVisible();
  await app.button('Swap languages').click();
  expect(await app.translate(QUESTION)).toMatch(IN_SPANISH);
});

test('Spanish typed as English gets the hint, and a single word gets its meanings', async ({ app, page }) => {
  await app.open();
  await app.translate('¿Dónde está el baño?');
  await app.button('Looks like Spanish').click();
  await expect(app.result).toHaveText(/where/i);

  await app.translate('receta');
  await expect(page.getByRole('region', { name: 'Meanings' })).toContainText(/la receta.*prescription/);
});

test('the result stays in view in the room that a keyboard leaves on a small phone', async ({
  app,
  page,
}) => {
  await app.open();
  await app.input.click();
  await page.setViewportSize({ width: 320, height: 330 });
  await app.input.pressSequentially(QUESTION);
  await expect(app.result).toBeInViewport({ ratio: 1 });
  await expect(app.input).toBeInViewport({ ratio: 1 });
});

test('a second tab says that the history is in use, translates, and takes over when the first closes', async ({
  app,
  context,
}) => {
  const first = await context.newPage();
  await first.goto('/history');
  await expect(first.getByText('Your translations will appear here')).toBeVisible();

  await app.open();
  await expect(app.alert('open in another tab')).toBeVisible();
  expect(await app.translate(QUESTION)).toMatch(IN_SPANISH);

  await first.close();
  await app.translate('Thank you');
  await expect(app.alert('open in another tab')).toBeHidden();
});

test('over plain HTTP from another machine, typing translates and the screen says what is missing', async ({
  app,
  page,
  baseURL,
}) => {
  // The browser sees another host's name, while each request is answered by our own backend.
  const elsewhere = 'http://lorito.test';
  await page.route(`${elsewhere}/**`, async (route) => {
    const url = route.request().url().replace(elsewhere, baseURL!);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await app.open(`${elsewhere}/`);
  expect(await app.translate(QUESTION)).toMatch(IN_SPANISH);
  await expect(app.alert('History, microphone and camera need HTTPS')).toHaveCount(1);

  await app.tab('Conversation').click();
  await app.button('Type in English').click();
  await page.getByRole('textbox', { name: 'Type in English' }).fill(QUESTION);
  await app.button('Translate').click();
  await expect(page.getByRole('region', { name: 'Español' })).toContainText(IN_SPANISH);
});
