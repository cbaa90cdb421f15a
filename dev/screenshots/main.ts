import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { startBackend } from '../../backend/test/support/backend-process';
import { findBrowser } from '../../test/support/browser';
import { writeContactSheet } from './contact-sheet';
import { play } from './play';
import type { SceneFile } from './stage';
import { VARIANTS } from './variants';

const USAGE = `Takes pictures of every screen and state of the built app, into dev/output/screenshots.

  npm run screenshots -- [SCENE...] [--variant VARIANT]... [--axe]

  SCENE      the start of a scene's name, such as history or history/detail
  --variant  part of a variant's name, such as dark, 320-es or light-390-en
  --axe      also check each state with axe-core, and fail on a serious fault`;

const OUTPUT = join(import.meta.dirname, '..', 'output', 'screenshots');

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: [''] },
    axe: { type: 'boolean', default: false },
    help: { type: 'boolean' },
  },
});
const variants = VARIANTS.filter(({ name }) => options.variant.some((part) => name.includes(part)));
const isWanted = (scene: string): boolean =>
  positionals.length === 0 || positionals.some((start) => scene.startsWith(start));

/** Gives the number of scenes played. */
async function shootFeature(feature: string, url: string): Promise<number> {
  const { scenes, browserArgs }: SceneFile = await import(`./scenes/${feature}.ts`);
  const wanted = Object.entries(scenes).filter(([name]) => isWanted(`${feature}/${name}`));
  if (wanted.length === 0) return 0;
  const browser = await chromium.launch({ executablePath: await findBrowser(), args: browserArgs });
  for (const variant of variants) {
    const pathOf = (state: string): string => join(OUTPUT, variant.name, `${feature}-${state}.png`);
    const taken: string[] = [];
    for (const [name, scene] of wanted) {
      const { pictures, faults } = await play(scene, { browser, url, variant, axe: options.axe, pathOf });
      taken.push(...pictures);
      for (const fault of faults) console.error(`${feature}/${name} (${variant.name}): ${fault}`);
      if (faults.length > 0) process.exitCode = 1;
    }
    const sheet = join(OUTPUT, `${feature}-${variant.name}.png`);
    await writeContactSheet(taken, variant, sheet);
    console.info(`${taken.length} states: ${sheet}`);
  }
  await browser.close();
  return wanted.length * variants.length;
}

async function shootAll(): Promise<void> {
  const backend = await startBackend({ LORITO_WORKERS: '1', LORITO_RATE_LIMIT: 'off' });
  let played = 0;
  for (const file of readdirSync(join(import.meta.dirname, 'scenes'))) {
    played += await shootFeature(basename(file, '.ts'), backend.url);
  }
  await backend.stop();
  if (played === 0) {
    console.error(`No scene or variant has that name.\n\n${USAGE}`);
    process.exitCode = 1;
  }
}

if (options.help) console.info(USAGE);
else await shootAll();
