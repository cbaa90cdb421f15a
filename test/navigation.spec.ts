import { expect, test } from './support/fixtures';

test("each tab has an address, so the browser's Back and reload work", async ({ app, page }) => {
  await app.open();
  await app.tab('History').click();
  await expect(page).toHaveURL(/\/history$/);

  await page.reload();
  await expect(app.tab('History')).toHaveAttribute('aria-selected', 'true');

  await page.goBack();
  await expect(app.tab('Translate')).toHaveAttribute('aria-selected', 'true');
});
