import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { availableCores } from '../../src/config/cores';
import { readSettings, SETTINGS } from '../../src/config/settings';
import { backendPath } from '../../src/paths';

test('an unset or empty variable takes its default', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    port: 8080,
    cache: true,
    rateLimit: 6000,
    trustedProxies: [],
  });
});

test('reads values as operators write them', () => {
  const settings = readSettings({
    PORT: '9000 ',
    LORITO_CACHE: 'OFF',
    LORITO_RATE_LIMIT: 'off\r',
    LORITO_TRUSTED_PROXIES: '10.0.0.0/8, ::1,',
  });
  expect(settings).toMatchObject({
    port: 9000,
    cache: false,
    rateLimit: false,
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', 'http', 'a whole number from 0 to 65535'],
  ['LORITO_WORKERS', '0', 'a whole number from 1'],
  ['LORITO_WORKERS', '1.5', 'a whole number from 1'],
  ['LORITO_CACHE', 'maybe', 'on or off'],
  ['LORITO_RATE_LIMIT', '0', 'a whole number above 0, or off'],
  ['LORITO_TRUSTED_PROXIES', 'true', 'addresses or ranges'],
  ['LORITO_TRUSTED_PROXIES', '0.0.0.0/0', 'addresses or ranges'],
  ['LORITO_CORS_ORIGINS', 'https://example.org/', 'origins'],
])('refuses %s=%s and says what it wants', (variable, value, wanted) => {
  expect(() => readSettings({ [variable]: value })).toThrow(
    `${variable} is "${value}", but must be ${wanted}`,
  );
});

test('the manual lists exactly the settings that exist', async () => {
  const manual = await readFile(backendPath('..', 'docs', 'backend.md'), 'utf8');
  const listed = manual.match(/(?<=^\| `)[A-Z_]+(?=`)/gm);
  expect(new Set(listed)).toEqual(new Set(Object.values(SETTINGS).map(({ variable }) => variable)));
});

test.each([
  [{}, Infinity],
  [{ 'cpu.max': 'max 100000\n' }, Infinity],
  [{ 'cpu.max': '200000 100000\n' }, 2],
  [{ 'cpu.max': '25000 100000\n' }, 1],
  [{ 'cpu/cpu.cfs_quota_us': '-1\n', 'cpu/cpu.cfs_period_us': '100000\n' }, Infinity],
  [{ 'cpu/cpu.cfs_quota_us': '50000\n', 'cpu/cpu.cfs_period_us': '50000\n' }, 1],
])("keeps to a container's quota of %j", async (files, cores) => {
  const folder = await mkdtemp(join(tmpdir(), 'lorito-cgroup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'cpu'));
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  expect(availableCores(folder)).toBe(Math.min(cores, availableParallelism()));
});
