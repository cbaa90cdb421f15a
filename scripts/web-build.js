import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './checkout.js';

export const WEB_FOLDER = join(ROOT, 'app', 'dist');

const STAMP = join(WEB_FOLDER, '.sources');
const NOT_SOURCE = /\/\.(?!env)|^app\/(android|dist|ios|node_modules|test)$|\.tsbuildinfo$/;

function sourcesIn(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (NOT_SOURCE.test(path)) return [];
    return entry.isDirectory() ? sourcesIn(path) : [path];
  });
}

/** A hash of all that the web build is made from: files, library versions and build settings. */
function fingerprint() {
  const buildSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(buildSettings.sort()));
  for (const path of [...sourcesIn('app'), ...sourcesIn('contract/src'), 'package-lock.json'].sort()) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

export function isWebBuildFresh() {
  return existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint();
}

export function markWebBuildFresh() {
  writeFileSync(STAMP, fingerprint());
}
