import type { Locator, Page } from '@playwright/test';
import type { Variant } from './variants';

type Role = Parameters<Page['getByRole']>[0];

/** One visit by a fresh install. It calls `shoot` at each state worth a picture. */
export type Scene = (stage: Stage) => Promise<void>;
export type Scenes = Record<string, Scene>;

/** What a file in scenes/ exports. */
export interface SceneFile {
  scenes: Scenes;
  /** Chromium flags for this file's scenes, such as those of a fake camera. */
  browserArgs?: string[];
}

/** What a scene drives the app with, in whichever language the variant has. */
export class Stage {
  constructor(
    readonly page: Page,
    readonly variant: Variant,
    /** Takes a picture of the state that is showing, under this name. */
    readonly shoot: (state: string) => Promise<void>,
  ) {}

  /** Opens a screen by its address. `settings` are stored first. */
  async open(path: string, settings?: object): Promise<void> {
    if (settings) {
      const stored = JSON.stringify(settings);
      await this.page.addInitScript((value) => localStorage.setItem('lorito.settings', value), stored);
    }
    await this.page.goto(path);
    await this.page.getByRole('main').waitFor();
  }

  say<Words>(en: Words, es: Words): Words {
    return { en, es }[this.variant.language];
  }

  find(role: Role, en: string | RegExp, es: string | RegExp = en): Locator {
    return this.page.getByRole(role, { name: this.say(en, es), exact: true }).first();
  }

  press(en: string | RegExp, es: string | RegExp = en): Promise<void> {
    return this.find('button', en, es).click();
  }

  /** Waits for these words to show. */
  see(en: string | RegExp, es: string | RegExp = en): Promise<void> {
    return this.page.getByText(this.say(en, es)).filter({ visible: true }).first().waitFor();
  }
}
