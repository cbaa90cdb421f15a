import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { backendPath } from '../../src/paths';
import { EN_TO_ES } from '../support/api-calls';
import { startBackend, type BackendProcess } from '../support/backend-process';
import { eventually } from '../support/stand-in-server';

const NGINX = '/usr/sbin/nginx';
const OPENSSL = '/usr/bin/openssl';
const NEW_CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -subj /CN=Lorito -addext subjectAltName=DNS:localhost';

const startReplica = (port = '0') =>
  startBackend({ PORT: port, LORITO_WORKERS: '1', LORITO_CACHE: 'off', LORITO_RATE_LIMIT: 'off' });

/** The configuration that we ship, with only its addresses and folders changed. */
async function nginxConfig(folder: string, replicas: BackendProcess[]) {
  const hosts = replicas.map(({ url }) => new URL(url).host);
  const site = (await readFile(backendPath('..', 'deploy', 'nginx.conf'), 'utf8'))
    .replace(/127\.0\.0\.1:\d+/g, () => hosts.shift()!)
    .replace('listen 443', `listen unix:${folder}/socket`)
    .replaceAll('/etc/lorito', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  return `daemon off; pid pid; events {} http { ${scratch.join(' ')}\n${site} }`;
}

describe.skipIf(!existsSync(NGINX) || !existsSync(OPENSSL))('two replicas behind nginx, over HTTPS', () => {
  let replicas: BackendProcess[];
  let proxy: { socketPath: string; ca: Buffer };

  async function call(path: string, body?: object) {
    const options = {
      ...proxy,
      path,
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json' },
    };
    const [reply] = await once(request(options).end(JSON.stringify(body)), 'response');
    return { status: reply.statusCode, body: await text(reply) };
  }

  beforeAll(async () => {
    replicas = await Promise.all([startReplica(), startReplica()]);
    const folder = await mkdtemp(join(tmpdir(), 'lorito-nginx-'));
    execFileSync(OPENSSL, NEW_CERTIFICATE.split(' '), { cwd: folder, stdio: 'pipe' });
    await writeFile(join(folder, 'nginx.conf'), await nginxConfig(folder, replicas));
    const nginx = spawn(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
    proxy = { socketPath: join(folder, 'socket'), ca: await readFile(join(folder, 'certificate.pem')) };
    await vi.waitFor(() => call('/health'), { timeout: 30_000 });
    return async () => {
      nginx.kill();
      await once(nginx, 'exit');
      await rm(folder, { recursive: true });
    };
  });
  afterAll(() => Promise.all(replicas.map((replica) => replica.stop())));

  test.each([
    ['SIGTERM', 0],
    ['SIGKILL', 1],
  ] as const)('lose no request while one is restarted with %s', async (signal, index) => {
    const answers: Awaited<ReturnType<typeof call>>[] = [];
    let sent = 0;
    let restarted = false;
    const clients = Array.from({ length: 4 }, async () => {
      while (!restarted) {
        const ticket = sent++;
        const texts = ['The train leaves in the morning.', `#${ticket}`];
        answers[ticket] = await call('/translate', { ...EN_TO_ES, texts });
      }
    });

    try {
      await eventually(() => answers.length).toBeGreaterThan(8);
      await replicas[index].stop(signal);
      replicas[index] = await startReplica(new URL(replicas[index].url).port);
    } finally {
      restarted = true;
      await Promise.all(clients);
    }

    expect(answers).toEqual(
      Array.from({ length: sent }, (_, ticket) => ({
        status: 200,
        body: expect.stringContaining(`"#${ticket}"`),
      })),
    );
  });

  test('keep the metrics from the public', async () => {
    expect((await call('/metrics')).status).toBe(403);
  });

  test('give a refusal that the app can read when both are down', async () => {
    await Promise.all(replicas.map((replica) => replica.stop()));
    const { status, body } = await call('/translate', {});
    expect([status, JSON.parse(body).error.code]).toEqual([503, 'busy']);
  });
});
