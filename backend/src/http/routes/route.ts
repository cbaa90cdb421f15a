import { ERROR_STATUS, errorReplySchema, type ErrorCode } from '@lorito/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Settings } from '../../config/settings';
import type { Admissions } from '../admissions';
import type { Metrics } from '../metrics';
import type { Services } from '../services';

export interface RouteContext extends Services {
  settings: Settings;
  admissions: Admissions;
  metrics: Metrics;
}

export type Route = FastifyPluginAsyncZod<RouteContext>;

const MEANINGS: Partial<Record<ErrorCode, string>> = {
  invalid: 'The request is malformed',
  tooLong: 'The request is over a limit',
  unsupported: 'The body or the image is of another type',
  quota: 'Too many requests from this address: wait for Retry-After',
  server: "A fault of the backend's own",
  busy: 'The backend is full, restarting or out of time: wait for Retry-After',
};

/** The replies that any POST may give in place of its own. */
export const REFUSALS = Object.fromEntries(
  Object.entries(MEANINGS).map(([code, meaning]) => [
    ERROR_STATUS[code as ErrorCode],
    errorReplySchema.describe(`${code}. ${meaning}`),
  ]),
);
