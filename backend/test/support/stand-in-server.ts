import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';
import { errorReplySchema, ERROR_STATUS, type ErrorCode } from '@lorito/contract';
import { expect, onTestFinished } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { startServer, type ServerOptions } from '../../src/http/server';
import type { Services } from '../../src/http/services';
import { LOOPBACK_ONLY } from './backend-process';

const healthy = { health: () => ({ name: 'Stand-in', ready: true }), waiting: () => 0 };

/** Texts come back in capitals, and photos hold no text. */
export const STAND_INS = {
  engine: healthy,
  texts: {
    translate: async ({ texts }) => ({
      translations: texts.map((text) => text.toUpperCase()),
      details: texts.map(() => ({})),
    }),
  },
  photos: {
    ...healthy,
    translate: async (_image, { source, target }) => ({ blocks: [], source, target }),
  },
} satisfies Services;

/** The real HTTP server on a loopback port, with stand-ins for the models. It stops when the test ends. */
export async function serveStandIns(settings: NodeJS.ProcessEnv = {}, parts: Partial<ServerOptions> = {}) {
  const logged: string[] = [];
  const record = (line: string) => logged.push(line);
  const server = await startServer({
    ...STAND_INS,
    settings: readSettings({ ...LOOPBACK_ONLY, ...settings }),
    webFolder: join(import.meta.dirname, 'no-web-build'),
    log: { info: record, warn: record },
    ...parts,
  });
  onTestFinished(server.stop);
  return { url: server.urls[0], stop: server.stop, logged };
}

/** Services whose work ends only at `finish`, and which keep each request's signal. */
export function slowServices() {
  const signals: AbortSignal[] = [];
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const wait = (signal?: AbortSignal) => (signals.push(signal!), finished);
  const { texts, photos } = STAND_INS;
  const parts: Partial<Services> = {
    texts: { translate: (request, signal) => wait(signal).then(() => texts.translate(request)) },
    photos: {
      ...photos,
      translate: (image, fields, signal) => wait(signal).then(() => photos.translate(image, fields)),
    },
  };
  return { parts, signals, finish };
}

/** For requests that fetch will not make. `answer` is all that came back once the server has closed. */
export async function openSocket(url: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  await once(socket, 'connect');
  onTestFinished(() => void socket.destroy());
  let received = '';
  socket.on('data', (chunk) => (received += chunk)).on('error', () => {});
  const answer = new Promise<string>((resolve) => socket.on('close', () => resolve(received)));
  return { socket, answer, received: () => received };
}

export async function expectRefusal(call: Response | Promise<Response>, code: ErrorCode, cause: RegExp) {
  const reply = await call;
  const { error } = errorReplySchema.parse(await reply.json());
  expect({ status: reply.status, ...error }).toEqual({
    status: ERROR_STATUS[code],
    code,
    message: expect.stringMatching(cause),
  });
}

export function eventually<T>(read: () => T) {
  return expect.poll(read, { timeout: 60_000 });
}
