import { spawnSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { machineProblem } from '../../../bin/machine.js';
import { SETTINGS } from '../../src/config/settings';
import { VERSION } from '../../src/config/version';
import { LOOPBACK_ONLY, LORITO } from '../support/backend-process';
import { serveStandIns } from '../support/stand-in-server';

function lorito(words: string[], settings = {}) {
  const env = { ...process.env, ...LOOPBACK_ONLY, ...settings };
  const options = { env, encoding: 'utf8', timeout: 100_000 } as const;
  const { status, stdout, stderr } = spawnSync(process.execPath, [LORITO, ...words], options);
  return { status, stdout, stderr };
}

/** One line, and no stack. */
const failsWith = (start: string) => ({
  status: 1,
  stdout: '',
  stderr: expect.stringMatching(`^${start}.*\n$`),
});

test('--help lists every setting, even when one is wrong', () => {
  const { status, stdout } = lorito(['--help'], { PORT: 'x' });
  expect(status).toBe(0);
  for (const { variable } of Object.values(SETTINGS)) expect(stdout).toContain(`${variable}=`);
});

test('--version and --check answer without serving', () => {
  expect(lorito(['--version'])).toEqual({ status: 0, stdout: `${VERSION}\n`, stderr: '' });
  expect(lorito(['--check'])).toMatchObject({ status: 0, stdout: expect.stringContaining('valid') });
});

test('names an unknown option, a wrong setting and a taken port', async () => {
  const { port } = new URL((await serveStandIns()).url);
  expect(lorito(['--port', '80'])).toEqual(failsWith('"--port 80" is not an option'));
  expect(lorito([], { LORITO_CACHE: 'maybe' })).toEqual(failsWith('LORITO_CACHE is "maybe"'));
  expect(lorito([], { PORT: port })).toEqual(failsWith(`Port ${port} is taken`));
});

describe('the machine check', () => {
  const linux = { node: '20.19.4', platform: 'linux', arch: 'x64', alpine: false };

  test.each([
    {},
    { node: '20.20.0' },
    { node: '100.0.0' },
    { platform: 'darwin', arch: 'arm64' },
    { platform: 'win32' },
  ])('passes %j', (machine) => expect(machineProblem({ ...linux, ...machine })).toBeUndefined());

  test.each([
    [{ node: '20.19.3' }, 'needs Node 20.19.4 or later, and this is 20.19.3'],
    [{ node: '20.9.0' }, 'needs Node 20.19.4 or later'],
    [{ platform: 'darwin' }, 'no binary for Intel Macs'],
    [{ arch: 'arm' }, 'no binary for linux on arm'],
    [{ alpine: true }, 'no binary for Alpine Linux'],
  ])('explains %j', (machine, cause) => expect(machineProblem({ ...linux, ...machine })).toContain(cause));
});
