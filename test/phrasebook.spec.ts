import { expect, test } from './support/fixtures';
import { standInSynthesiser } from './support/synthesiser';

const PHRASE = 'Soy alérgica a la penicilina.';

test('with no signal, a phrase is found, spoken in the chosen form, shown large, copied and starred', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { spoken } = await standInSynthesiser(page);
  await app.open('/history?filter=starred');
  await expect(page.getByText('Nothing starred yet')).toBeVisible();
  await context.setOffline(true);
  await app.button('Phrasebook').click();

  await page.getByRole('searchbox').fill('alergica penic');
  await expect(page.getByRole('radio', { name: 'alérgico' })).toBeChecked();
  await page.getByRole('radio', { name: 'alérgica' }).click();
  await app.button('Speak').click();
  await expect.poll(spoken).toMatchObject([{ text: PHRASE, voice: 'es-MX', finished: true }]);

  await page.getByText(PHRASE).click();
  await expect(page.getByRole('dialog')).toContainText(PHRASE);
  await app.button('Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(PHRASE);
  await app.button('Star').click();
  await expect(app.button('Remove star')).toBeVisible();
  await app.button('Close').click();

  await app.button(/Swap languages/).click();
  await app.button('Speak').click();
  await expect.poll(spoken).toMatchObject([{}, { text: 'I’m allergic to penicillin.', voice: 'en-US' }]);

  await app.button('Back').click();
  await expect(app.entries).toHaveAccessibleName(/Soy alérgica.*English to Spanish, Text$/);
});
