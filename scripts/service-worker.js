import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './checkout.js';

const WORKER = 'service-worker.js';
const NEEDED_OFFLINE = /\.(css|html|ico|js|ttf|wasm|webmanifest|woff2)$/;

async function describe(folder, path) {
  const content = await readFile(join(folder, path));
  // A file with a hash in its name needs no revision, and Workbox then takes it from the browser's cache.
  const revision = /[0-9a-f]{32}/.test(path) ? null : createHash('sha256').update(content).digest('hex');
  return { url: `/${path.replaceAll(sep, '/')}`, revision };
}

/** Bundles the service worker into a web build, with the list of that build's files. */
export async function writeServiceWorker(folder) {
  const paths = (await readdir(folder, { recursive: true })).filter(
    (path) => NEEDED_OFFLINE.test(path) && path !== WORKER,
  );
  const manifest = await Promise.all(paths.sort().map((path) => describe(folder, path)));
  await build({
    entryPoints: [join(ROOT, 'app', 'serviceWorker.js')],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifest) },
  });
}
