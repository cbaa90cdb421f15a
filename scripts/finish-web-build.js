// Adds the service worker to the web build, and compresses it once, so that serving it takes no time from translating.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { writeServiceWorker } from './service-worker.js';
import { markWebBuildFresh, WEB_FOLDER } from './web-build.js';

const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/;
/** The two higher levels would add many seconds to the first start. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

await writeServiceWorker(WEB_FOLDER);
const entries = await readdir(WEB_FOLDER, { recursive: true, withFileTypes: true });
const files = entries.filter((entry) => entry.isFile() && COMPRESSIBLE.test(entry.name));
await Promise.all(files.map(({ parentPath, name }) => compress(join(parentPath, name))));
markWebBuildFresh();
