import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import Fastify from 'fastify';
import { webApp } from '../backend/src/http/web-app';
import { writeServiceWorker } from '../scripts/service-worker.js';
import { WEB_FOLDER } from '../scripts/web-build.js';
import { App, expect, test } from './support/fixtures';

const BUNDLE = /\/_expo\/[^"]*\/index-\w+\.js/;
const NEXT_BUNDLE = `/_expo/next/index-${'0'.repeat(32)}.js`;

test.use({ serviceWorkers: 'allow' });

/** Serves a copy of the web build, over a connection that the test can spoil. */
async function hostCopy(folder: string) {
  await cp(WEB_FOLDER, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = Fastify({ forceCloseConnections: true });
  const link = { state: 'up' as 'up' | 'cut' | 'stalled' | 'badGateway' };
  server.addHook('onRequest', (request, reply, serve) => {
    if (link.state === 'up') serve();
    else if (link.state === 'cut') request.socket.destroy();
    else if (link.state === 'badGateway') void reply.code(502).send();
  });
  // Or the browser's own cache could stand in for the service worker's.
  server.addHook('onSend', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  await server.register(webApp, { folder });
  return { link, url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}

async function releaseNext(folder: string) {
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const [bundle] = BUNDLE.exec(page)!;
  await cp(join(folder, bundle), join(folder, NEXT_BUNDLE));
  await rm(join(folder, bundle));
  await writeFile(join(folder, NEXT_BUNDLE), "\ndocument.title = 'Next release';", { flag: 'a' });
  await writeFile(join(folder, 'index.html'), page.replace(bundle, NEXT_BUNDLE));
  await writeServiceWorker(folder);
}

async function install(page: Page, url: string) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

async function keptBundles(page: Page) {
  const urls = await page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => url);
  });
  return urls.flatMap((url) => url.match(BUNDLE) ?? []);
}

test('Chromium finds the web build fit for a home screen', async ({ baseURL, launchOptions }) => {
  // A private window, which every other test runs in, installs nothing.
  const context = await chromium.launchPersistentContext('', { ...launchOptions, baseURL });
  const page = await context.newPage();
  await install(page, '/');

  const browser = await context.newCDPSession(page);
  expect(await browser.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Lorito' },
  });
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(await new App(page).translate('Thank you')).toMatch(/gracias/i);
  await context.close();
});

test('after one visit, History and the Phrasebook open with no signal, a weak one or a server that is down', async ({
  app,
  page,
}) => {
  const { link, url, close } = await hostCopy(test.info().outputPath('site'));
  await install(page, url);

  link.state = 'cut';
  await app.open(`${url}/phrasebook`);
  await page.getByText('Buenos días.').click();
  await app.button('Star').click();
  await expect(app.button('Remove star')).toBeVisible();

  for (const state of ['cut', 'stalled', 'badGateway'] as const) {
    link.state = state;
    await app.open(`${url}/history`);
    await expect(app.entries).toHaveText([/Buenos días/]);
  }
  await close();
});

test('a new release shows at the next opening, and replaces the old one for use with no signal', async ({
  app,
  page,
}) => {
  const folder = test.info().outputPath('site');
  const { link, url, close } = await hostCopy(folder);
  await install(page, url);
  const [firstBundle] = (await page.content()).match(BUNDLE);
  const firstKept = await keptBundles(page);
  expect(firstKept).toContain(firstBundle);

  await releaseNext(folder);
  await app.open(url);
  await expect(page).toHaveTitle('Next release');
  const nextKept = firstKept.map((bundle) => (bundle === firstBundle ? NEXT_BUNDLE : bundle));
  await expect.poll(async () => (await keptBundles(page)).sort()).toEqual(nextKept.sort());

  link.state = 'cut';
  await app.open(url);
  await expect(page).toHaveTitle('Next release');
  await close();
});
