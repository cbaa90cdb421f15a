import { seriousFaults } from './support/axe';
import { expect, test } from './support/fixtures';
import { removeRecogniser, standInRecogniser } from './support/recogniser';
import { standInSynthesiser } from './support/synthesiser';

const FOR_EVER = 600_000;

test('Acceptance 3: Speak reads the result aloud in the chosen Spanish voice', async ({ app, page }) => {
  const { spoken } = await standInSynthesiser(page);
  await app.open('/', { esVoice: 'es-ES', speechRate: 1.2 });
  const result = await app.translate('How much does it cost?');

  await app.button('Speak').click();

  await expect.poll(spoken).toMatchObject([{ text: result, voice: 'es-ES', rate: 1.2, finished: true }]);
  expect(result).toMatch(/cuánto/i);
});

test('Acceptance 5: a spoken sentence is transcribed, translated, read aloud and saved as voice', async ({
  app,
  page,
}) => {
  const recogniser = await standInRecogniser(page);
  const { spoken } = await standInSynthesiser(page);
  await app.open();

  await app.button('Voice input').click();
  await recogniser.say('how much does it cost');

  await expect(app.input).toHaveValue('how much does it cost');
  await expect(app.result).toHaveText(/cuánto/i);
  await expect.poll(spoken).toMatchObject([{ text: await app.result.innerText(), voice: 'es-MX' }]);
  expect(await recogniser.runs()).toEqual([{ lang: 'en-US', endedAt: expect.any(Number) }]);
  await app.tab('History').click();
  await page.getByRole('radio', { name: 'Voice' }).click();
  await expect(app.entries).toHaveCount(1);
  await expect(app.entries).toHaveAccessibleName(/^how much does it cost.*Voice/);
});

test('Speak highlights the word being said, and turns into a Stop that is no error', async ({
  app,
  page,
}) => {
  const { spoken } = await standInSynthesiser(page, { msPerWord: FOR_EVER });
  await app.open();
  await app.translate('How much does it cost?');

  await app.button('Speak slowly').click();
  await expect(app.result.locator('span')).toHaveText('Cuánto');
  await app.button('Stop speaking').click();

  await expect(app.result.locator('span')).toHaveCount(0);
  await expect(app.button('Speak slowly')).toBeVisible();
  await expect(app.alert(/aloud/)).toHaveCount(0);
  expect(await spoken()).toMatchObject([{ rate: 0.6, finished: false }]);
});

test('a held mic shows live words, and keeps them all across the engine’s own stops', async ({
  app,
  page,
}) => {
  const recogniser = await standInRecogniser(page);
  await app.open('/', { autoSpeak: false });

  await app.button('Voice input').hover();
  await page.mouse.down();
  await recogniser.hear(
    { text: 'hello', isFinal: true },
    { text: 'good morning', isFinal: true },
    { text: 'I need' },
  );
  await expect(page.getByRole('dialog')).toContainText('hello good morning I need');
  await recogniser.endByItself();
  await recogniser.hear({ text: 'water' });
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  expect(await seriousFaults(page)).toEqual([]);
  await page.mouse.up();

  await expect(app.input).toHaveValue('hello good morning I need water');
});

test('the keyboard opens the mic, and Escape drops what it heard', async ({ app, page }) => {
  const recogniser = await standInRecogniser(page);
  await app.open();

  await app.button('Voice input').focus();
  await page.keyboard.down('Enter');
  await recogniser.hear({ text: 'never mind' });
  await page.keyboard.press('Escape');

  await expect.poll(recogniser.runs).toEqual([{ lang: 'en-US', endedAt: expect.any(Number) }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.input).toHaveValue('');
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test('a tap on the mic presses nothing in the overlay that opens under it', async ({ app, page }) => {
    const recogniser = await standInRecogniser(page);
    await app.open('/', { autoSpeak: false });

    await app.button('Voice input').tap();
    await recogniser.say('thank you');

    await expect(app.input).toHaveValue('thank you');
  });
});

test('a refused microphone is explained and locked until the browser allows it', async ({ app, page }) => {
  const recogniser = await standInRecogniser(page, { refusal: 'not-allowed' });
  await app.open('/', { autoSpeak: false });

  await app.button(/^Voice input/).click();
  await app.button('Open Settings').click();
  await expect(page.getByText(/address bar/)).toBeVisible();
  await app.button('Close').click();
  await expect(app.button('Voice input, microphone blocked')).toBeVisible();

  await recogniser.stopRefusing();
  await page.context().grantPermissions(['microphone']);
  await app.button('Voice input').click();
  await recogniser.say('thank you');
  await expect(app.input).toHaveValue('thank you');
});

test('a browser with no recogniser says so', async ({ app, page }) => {
  await removeRecogniser(page);
  await app.open();

  await app.button(/^Voice input/).click();

  await expect(app.alert('This browser can’t recognise speech')).toBeVisible();
});

test.describe('in a browser on iOS', () => {
  test.use({ hasTouch: true });

  test('the first tap says nothing aloud, which lets later replies be read by themselves', async ({
    app,
    page,
  }) => {
    const { spoken } = await standInSynthesiser(page);
    await page.addInitScript("Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' })");
    await app.open();

    await app.button('Swap languages').tap();
    await app.button('Swap languages').tap();

    await expect.poll(spoken).toMatchObject([{ text: '' }]);
  });
});
