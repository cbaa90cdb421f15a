import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// Not import.meta.dirname: on an old Node, `npm ci` must get as far as `npm start`, which says what is wrong.
export const ROOT = resolve(fileURLToPath(new URL('..', import.meta.url)));

/** Runs a command line in the checkout with its output shown, and ends this process if it fails. */
export function run(commandLine) {
  // Through a shell, because npm is a batch file on Windows. To stderr, because `npm pack` answers on stdout.
  const { status } = spawnSync(commandLine, { cwd: ROOT, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}
