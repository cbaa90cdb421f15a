import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const LOOPBACK = new Set(['localhost', '127.0.0.1', '[::1]']);
const PREFLIGHT_SECONDS = 7_200;

/** True of Expo's development server, which serves the app from another port of the same machine. */
function isFromOwnHost({ headers, hostname }: FastifyRequest): boolean {
  const page = headers.origin && URL.parse(headers.origin)?.hostname;
  if (!page) return false;
  return page === hostname || (LOOPBACK.has(page) && LOOPBACK.has(hostname));
}

export async function allowOrigins(app: FastifyInstance, origins: string[]): Promise<void> {
  await app.register(cors, {
    delegator: (request, done) =>
      done(null, {
        origin: isFromOwnHost(request) || origins,
        exposedHeaders: 'Retry-After',
        maxAge: PREFLIGHT_SECONDS,
        strictPreflight: false,
      }),
  });
}
