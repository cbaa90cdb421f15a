import type { Browser } from '@playwright/test';
import { seriousFaults } from '../../test/support/axe';
import { type Scene, Stage } from './stage';
import type { Variant } from './variants';

/** Longer than any of the app's transitions. */
const SETTLE_MS = 400;

export interface Setting {
  browser: Browser;
  url: string;
  variant: Variant;
  axe: boolean;
  pathOf(state: string): string;
}

/** Plays a scene as a fresh install. Gives the pictures taken, and whatever went wrong. */
export async function play(
  scene: Scene,
  setting: Setting,
): Promise<{ pictures: string[]; faults: string[] }> {
  const { browser, url, variant, axe, pathOf } = setting;
  const pictures: string[] = [];
  const faults: string[] = [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    locale: variant.language === 'es' ? 'es-MX' : 'en-US',
    serviceWorkers: 'block',
  });
  // tsx wraps named functions in this helper, also those that a scene sends to the page.
  await context.addInitScript('globalThis.__name = (value) => value');
  const page = await context.newPage();
  page.on('pageerror', (error) => faults.push(`the page threw ${error}`));

  async function shoot(state: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: pathOf(state) });
    pictures.push(pathOf(state));
    if (axe) faults.push(...(await seriousFaults(page)).map((fault) => `${state}: ${fault}`));
  }

  try {
    await scene(new Stage(page, variant, shoot));
  } catch (error) {
    faults.push(String(error));
    await shoot(`${scene.name}-failed`);
  } finally {
    await context.close();
  }
  return { pictures, faults };
}
