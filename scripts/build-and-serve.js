import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './checkout.js';
import { isWebBuildFresh } from './web-build.js';

if (!existsSync(join(ROOT, 'node_modules', 'esbuild'))) {
  console.error("Lorito's libraries and build tools are not installed. Run npm ci first.");
  process.exit(1);
}

run('node backend/build.js');

const serving = process.argv.length === 2;
if (serving && !isWebBuildFresh()) {
  run('node bin/lorito.js --check');
  console.info('Building the web app. This takes a minute or two, and later starts skip it.');
  run('npm run build:web');
}

// npm hands a SIGTERM to its shell, and Debian's dies of it without handing it on.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
}, 250).unref();

await import('../backend/dist/main.js');
