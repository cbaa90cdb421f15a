import type { Page } from '@playwright/test';

/** Runs a self-contained function in each page before the app does. */
export async function runBeforeApp<Argument>(
  page: Page,
  script: (argument: Argument) => void,
  argument: Argument,
) {
  // tsx wraps named functions in a helper that the page lacks.
  await page.addInitScript(`{ const __name = (value) => value; (${script})(${JSON.stringify(argument)}); }`);
}
