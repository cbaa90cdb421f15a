import { spawn } from 'node:child_process';
import { join } from 'node:path';

export const LORITO = join(import.meta.dirname, '..', '..', '..', 'bin', 'lorito.js');

export const LOOPBACK_ONLY = { PORT: '0', LORITO_HOST: '127.0.0.1', LORITO_DOWNLOAD: 'off' };

export interface BackendProcess {
  url: string;
  /** All that it has printed so far. */
  output(): string;
  /** Resolves to its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built `lorito` command on a free loopback port, and resolves once it says that it is ready. */
export function startBackend(settings: NodeJS.ProcessEnv = {}, command = LORITO): Promise<BackendProcess> {
  const env = { ...process.env, ...LOOPBACK_ONLY, ...settings };
  const child = spawn(process.execPath, [command], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve));
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  let output = '';

  function stop(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exited;
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const url = /Lorito is ready at (\S+)\n/.exec(output)?.[1];
        if (url) resolve({ url, output: () => output, stop });
      });
    }
    void exited.then(() => {
      process.off('exit', kill);
      reject(new Error(`The backend did not start:\n${output}`));
    });
  });
}
