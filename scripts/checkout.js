import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Runs a command line in the checkout with its output shown, and ends this process if it fails. */
export function run(commandLine) {
  // Through a shell, because npm is a batch file on Windows.
  const { status } = spawnSync(commandLine, { cwd: ROOT, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}
