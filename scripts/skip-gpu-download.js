// On Linux, onnxruntime-node's install script downloads CUDA libraries, which Lorito never loads, and fails
// the whole install where it cannot. A package cannot switch off another's script, but this one runs
// first, and that one skips the files that exist. So each is made, empty.
import { appendFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const GPU_LIBRARIES = ['cuda', 'shared', 'tensorrt'].map((name) => `libonnxruntime_providers_${name}.so`);

// A checkout has no need: its package.json and package-lock.json keep that script from running.
const installedAsPackage = import.meta.url.includes('/node_modules/');
if (installedAsPackage && process.platform === 'linux' && process.arch === 'x64') {
  const runtime = dirname(createRequire(import.meta.url).resolve('onnxruntime-node/package.json'));
  for (const name of GPU_LIBRARIES) appendFileSync(join(runtime, 'bin/napi-v6/linux/x64', name), '');
}
