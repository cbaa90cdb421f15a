import rateLimit from '@fastify/rate-limit';
import type { FastifyContextConfig, FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';
import { Refusal } from '../refusal';

const TEXTS_PER_RARE_REQUEST = 20;

/** Each route has its own count for each address. */
export async function limitRates(app: FastifyInstance, { rateLimit: max }: Settings): Promise<void> {
  if (max === false) return;
  await app.register(rateLimit, {
    max,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal(
        'quota',
        `This address is over the limit of ${max} requests a minute. Try again in ${after}.`,
      ),
  });
}

/** The route config of a call that people make far less often than they type. */
export function lowerRate({ rateLimit: max }: Settings): FastifyContextConfig {
  return { rateLimit: max !== false && { max: Math.ceil(max / TEXTS_PER_RARE_REQUEST) } };
}
