import type { Locator } from '@playwright/test';
import { FIVE_ENTRIES } from './support/entries';
import { expect, test } from './support/fixtures';
import { seedHistory } from './support/seed';

test.use({ viewport: { width: 320, height: 568 } });

async function expectAbove(upper: Locator, lower: Locator) {
  const [above, below] = await Promise.all([upper.boundingBox(), lower.boundingBox()]);
  expect(above!.y + above!.height).toBeLessThanOrEqual(below!.y);
}

test('the actions of a short result stand clear of the tab bar', async ({ app, page }) => {
  const twoLines = '¿Dónde está la farmacia?';
  await page.route('/translate', (route) => route.fulfill({ json: { translations: [twoLines] } }));
  await app.open();
  await app.translate('Where is the nearest pharmacy?');

  await expectAbove(app.button('Speak'), page.getByRole('tablist'));
});

test('a toast stays off the buttons of a dialog', async ({ app, page }) => {
  await seedHistory(page, FIVE_ENTRIES);
  await page.clock.install();
  await app.open('/history');
  await app.entries.first().click();
  await expect(app.button('Delete')).toBeVisible();
  // With the clock stopped the toast stays, however slow the machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.button('Delete').click();
  await app.button('Clear history').click();
  // The list's rows now report their sizes late, the deleted one too, which must not throw.
  await page.clock.runFor(600);

  const dialog = page.locator('[aria-modal]');
  await expectAbove(dialog.getByRole('alert'), dialog.getByRole('checkbox'));
});
