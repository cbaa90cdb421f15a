// Installs Lorito outside the checkout, as an operator would, and tries it. The git way takes the last commit.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { VERSION } from '../../src/config/version';
import { backendPath } from '../../src/paths';
import { PHARMACY_SIGN, postPhoto, postTexts } from '../support/api-calls';
import { startBackend } from '../support/backend-process';

const checkout = backendPath('..');
const scratch = mkdtempSync(join(tmpdir(), 'lorito-package-'));

function shell(commandLine: string, cwd: string) {
  return execSync(commandLine, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

const WAYS = {
  file() {
    shell(`npm pack --loglevel=warn --pack-destination "${scratch}"`, checkout);
    return join(scratch, `lorito-${VERSION}.tgz`);
  },
  git: () => `git+${pathToFileURL(checkout)}`,
};

async function checkWebApp(url: string) {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const code = await Promise.all(scripts.map(async (path) => (await fetch(url + path)).text()));
  const assets = code.join().match(/(?<=")\/assets\/[^"]+\.\w+(?=")/g) ?? [];
  assert(
    assets.some((path) => path.endsWith('.ttf')),
    "The page leads to none of the app's fonts.",
  );
  for (const path of [...scripts, ...assets]) {
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, `${path} is missing.`);
  }
}

async function checkTranslating(url: string) {
  const { translations } = await (await postTexts(url, ['My mother has a big house.'])).json();
  assert.match(translations[0], /madre|casa/i);
  const { blocks } = await (await postPhoto(url, PHARMACY_SIGN)).json();
  assert.match(blocks[0].text, /Farmacia/);
  assert.match(blocks[0].translated, /open|hour/i);
}

function checkNoGpuDownload(project: string) {
  const folder = join(project, 'node_modules', 'onnxruntime-node', 'bin');
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const downloaded = files.filter((file) => file.includes('cuda') && statSync(join(folder, file)).size > 0);
  assert.deepEqual(downloaded, []);
}

async function checkInstall(way: string) {
  console.log(`Installing from ${way}…`);
  const project = join(scratch, way);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  shell(`npm install --prefer-offline --no-audit --no-fund "${WAYS[way]()}"`, project);
  checkNoGpuDownload(project);
  assert.equal(shell('npm exec --no -- lorito --version', project).trim(), VERSION);

  const command = join(project, 'node_modules', 'lorito', 'bin', 'lorito.js');
  const backend = await startBackend({ LORITO_WORKERS: '1' }, command);
  await checkWebApp(backend.url);
  await checkTranslating(backend.url);
  await backend.stop();
  console.log(`${backend.output()}Installed from ${way}, it serves the app, translates and reads a photo.`);
}

try {
  const chosen = process.argv.slice(2);
  for (const way of chosen.length ? chosen : Object.keys(WAYS)) await checkInstall(way);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
