import { existsSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import serveStatic, { type SetHeadersResponse } from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const PAGE = 'index.html';
/** Expo puts a hash of the content in the name of each script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Nothing here asks for HTTPS, so that the app also opens over plain HTTP on a local network. */
const SECURITY_HEADERS = {
  'content-security-policy': [
    "default-src 'self' blob: data:",
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'self'",
  ].join('; '),
  'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

function setHeaders(response: SetHeadersResponse, file: string): void {
  for (const [name, value] of Object.entries(SECURITY_HEADERS)) response.setHeader(name, value);
  const lasting = HASHED_NAME.test(basename(file));
  response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
  response.setHeader('vary', 'Accept-Encoding');
}

/** A browser opening one of the app's own addresses, such as /history. A missing script is still a 404. */
function asksForPage({ method, headers, url }: FastifyRequest): boolean {
  const [path] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && !extname(path) && Boolean(headers.accept?.includes('text/html'));
}

/** Serves the app's web build, and answers whatever no other route does. */
export const webApp: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(serveStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders,
  });

  app.setNotFoundHandler((request, reply) => {
    if (!asksForPage(request)) {
      throw new Refusal('notFound', `Nothing answers ${request.method} here. /openapi.json lists the calls.`);
    }
    if (!existsSync(join(folder, PAGE))) {
      throw new Refusal('notFound', 'The web app has not been built. npm start builds it.');
    }
    return reply.sendFile(PAGE);
  });
};
