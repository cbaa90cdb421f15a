import { maxHeaderSize, type Server } from 'node:http';
import type { FastifyHttpOptions, onRequestHookHandler } from 'fastify';
import { Refusal } from '../refusal';
import { refuseConnection } from './errors';

/** A photo on a poor network needs longer to arrive than to be read. */
const DEADLINES_TO_ARRIVE = 4;
const SILENCE_MARGIN_MS = 2_000;

function tooSlow(): Refusal {
  return new Refusal('invalid', 'The request took too long to arrive.');
}

function connectionRefusal(code: string): Refusal {
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') return tooSlow();
  if (code === 'HPE_HEADER_OVERFLOW') {
    return new Refusal('tooLong', `The headers are over the limit of ${maxHeaderSize} bytes.`);
  }
  return new Refusal('invalid', 'The request is not whole, valid HTTP.');
}

/** Server options under which no connection is held for ever, whether it is silent or merely trickles. */
export function connectionLimits(deadlineMs: number): FastifyHttpOptions<Server> {
  const requestTimeout = deadlineMs * DEADLINES_TO_ARRIVE;
  return {
    // A connection is also silent while its answer is being worked out.
    connectionTimeout: deadlineMs + SILENCE_MARGIN_MS,
    requestTimeout,
    http: { requestTimeout, connectionsCheckingInterval: 1_000 },
    clientErrorHandler: (error, socket) => refuseConnection(socket, connectionRefusal(error.code)),
  };
}

/** Without this, Node drops a body that has stopped arriving and gives no reason. */
export const refuseStalledBody: onRequestHookHandler = ({ raw }, _reply, done) => {
  raw.once('timeout', () => refuseConnection(raw.socket, tooSlow()));
  done();
};

/**
 * Holds a pipelined request until those before it are answered. Until then Node would not
 * tell its response that the client has left, and what the request took would never be freed.
 */
export const awaitTurnOnConnection: onRequestHookHandler = (_request, { raw }, done) => {
  if (raw.socket) done();
  else raw.once('socket', () => process.nextTick(done));
};
