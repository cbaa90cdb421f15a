import { isUtf8 } from 'node:buffer';
import { LIMITS } from '@lorito/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const decoder = new TextDecoder();

async function parseJson(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  if (!isUtf8(body)) throw new Refusal('invalid', 'The body is not UTF-8 text.');
  try {
    return JSON.parse(decoder.decode(body));
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON.');
  }
}

/** Fastify's own parser would turn the accents of another encoding into U+FFFD, and they would be translated so. */
export function acceptJson(app: FastifyInstance): void {
  app.addContentTypeParser('application/json', { parseAs: 'buffer', bodyLimit: LIMITS.jsonBytes }, parseJson);
}
