import { test as base, expect, type Page } from '@playwright/test';

/** The app as a user of an English phone drives it. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens a screen by its address. `settings` are stored first, as if chosen on an earlier visit. */
  async open(path = '/', settings?: object | string) {
    if (settings) {
      await this.page.goto('/health');
      const stored = typeof settings === 'string' ? settings : JSON.stringify(settings);
      await this.page.evaluate((value) => localStorage.setItem('lorito.settings', value), stored);
    }
    await this.page.goto(path);
    await expect(this.page.getByRole('main')).toBeVisible();
  }

  tab(name: 'Translate' | 'Camera' | 'Conversation' | 'History') {
    return this.page.getByRole('tab', { name });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A toast or a banner. */
  alert(text: string | RegExp) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  get input() {
    return this.page.getByRole('textbox', { name: 'Text to translate' });
  }

  /** The translated text on the Translate screen. */
  get result() {
    return this.page.getByRole('region', { name: 'Translation' }).getByRole('status');
  }

  /** The rows that History has drawn. */
  get entries() {
    return this.page.getByRole('button', { name: /, (English to Spanish|Spanish to English), / });
  }

  /** Types on the Translate screen, presses Translate and gives the result. Each call makes its own history entry. */
  async translate(text: string) {
    await this.input.fill(text);
    await this.button('Translate').click();
    await expect(this.button('Copy')).toBeEnabled();
    return this.result.innerText();
  }
}

/** Each test is a fresh install, and fails if the page throws. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await use(new App(page));
    expect(uncaught).toEqual([]);
  },
});

export { expect };
