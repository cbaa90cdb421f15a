import type { Page } from '@playwright/test';
import { seriousFaults } from './support/axe';
import { expect, test } from './support/fixtures';
import { standInRecogniser } from './support/recogniser';
import { standInSynthesiser } from './support/synthesiser';

const UPSIDE_DOWN = /^matrix\(-1, /;

function halves(page: Page) {
  return {
    english: page.getByRole('region', { name: 'English' }),
    spanish: page.getByRole('region', { name: 'Español' }),
  };
}

test('Acceptance 8: each side is translated onto the other and spoken, and End saves two turns', async ({
  app,
  page,
}) => {
  const recogniser = await standInRecogniser(page);
  const { spoken } = await standInSynthesiser(page);
  const { english, spanish } = halves(page);
  await app.open('/conversation');
  await expect(spanish).toHaveCSS('transform', UPSIDE_DOWN);

  await app.button('Speak English').click();
  await recogniser.say('How much does it cost?');
  await expect(spanish).toContainText(/cuánto/i);
  await expect(english).toContainText('How much does it cost?');
  await expect
    .poll(spoken)
    .toMatchObject([{ text: expect.stringMatching(/cuánto/i), voice: 'es-MX', finished: true }]);

  await app.button('Hablar en español').click();
  await recogniser.say('Muchas gracias.');
  await expect(english).toContainText(/thank/i);
  await expect(spanish).toContainText('Muchas gracias.');
  await expect
    .poll(spoken)
    .toMatchObject([{}, { text: expect.stringMatching(/thank/i), voice: 'en-US', finished: true }]);
  expect(await recogniser.runs()).toMatchObject([{ lang: 'en-US' }, { lang: 'es-MX' }]);
  expect(await seriousFaults(page)).toEqual([]);

  await app.button('End').click();
  await expect(app.alert('Conversation saved')).toBeVisible();
  await app.tab('History').click();
  await expect(app.entries).toHaveCount(2);
  await app.entries.first().click();
  await app.button('Open conversation').click();
  await expect(page.getByText(/2 turns/)).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText(['How much does it cost?', 'Muchas gracias.']);
});

test('swapping sides turns English to face the other person, and the newest turn stays in view', async ({
  app,
  page,
}) => {
  await standInRecogniser(page);
  await standInSynthesiser(page);
  const { english, spanish } = halves(page);
  await app.open('/conversation');
  for (const text of ['Hello', 'Good morning', 'Yes', 'No', 'Please', 'Goodbye', 'Thank you']) {
    await app.button('Type in English').click();
    await page.getByRole('textbox').fill(text);
    await app.button('Translate').click();
  }
  await expect(spanish.getByText(/gracias/i)).toBeInViewport();

  await app.button('Swap sides').click();

  await expect(english).toHaveCSS('transform', UPSIDE_DOWN);
  await expect(spanish).toHaveCSS('transform', 'none');
  await expect(english.getByText('Thank you')).toBeInViewport();
  await expect(spanish.getByText(/gracias/i)).toBeInViewport();
});
