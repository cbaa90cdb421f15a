import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { ERROR_STATUS, LIMITS, type ErrorReply } from '@lorito/contract';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import type { Log } from '../log';
import { Refusal } from '../refusal';

const BUSY_RETRY_SECONDS = 2;

function errorReply({ code, message }: Refusal): ErrorReply {
  return { error: { code, message } };
}

function describeInvalidField({ keyword, instancePath, message }: FastifySchemaValidationError): string {
  const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
  // Zod's own words for this would quote the name.
  if (keyword === 'unrecognized_keys') return `${field}: holds a name that is not on the fixed list.`;
  return `${field}: ${message}.`;
}

/** Libraries' own messages are never passed on, since many quote the request. */
function asRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal('invalid', describeInvalidField(error.validation[0]));
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('tooLong', `The body is over the limit of ${LIMITS.jsonBytes} bytes.`);
  }
  if (error.statusCode === ERROR_STATUS.unsupported) {
    const type = request.routeOptions.schema?.consumes?.[0] ?? 'application/json';
    return new Refusal('unsupported', `The Content-Type must be ${type}.`);
  }
  if (error.statusCode && error.statusCode < ERROR_STATUS.server) {
    return new Refusal('invalid', "The request's address or headers are not valid.");
  }
}

/** An error's kind and stack without its message, which may quote what a user sent. */
function describeFault({ name, message, stack = '' }: Error): string {
  const start = stack.indexOf(message);
  const frames = start < 0 ? [] : (stack.slice(start + message.length).match(/^ +at .*$/gm) ?? []);
  return [name, ...frames].join('\n');
}

/** Closing on a client that is still sending would show it a broken connection in place of the refusal. */
async function discardBody({ raw: body }: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (body.complete) return;
  body.unpipe().resume();
  if (reply.raw.shouldKeepAlive) reply.header('connection', 'keep-alive');
  else await finished(body).catch(() => {});
}

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Answers every failure in the contract's shape, and logs those that are the backend's own fault. */
export function createErrorHandler(log: Log): ErrorHandler {
  return async (error, request, reply) => {
    let refusal = asRefusal(error, request);
    if (!refusal) {
      log.warn(`${request.method} ${request.routeOptions.url} failed with ${describeFault(error)}`);
      refusal = new Refusal('server', 'The backend met a fault of its own. Its log says where.');
    }
    await discardBody(request, reply);
    if (refusal.code === 'busy') reply.header('retry-after', BUSY_RETRY_SECONDS);
    return reply.code(ERROR_STATUS[refusal.code]).send(errorReply(refusal));
  };
}

/** For a request that never became whole, and so has no reply to send through. */
export function refuseConnection(socket: Socket, refusal: Refusal): void {
  const status = ERROR_STATUS[refusal.code];
  const body = JSON.stringify(errorReply(refusal));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
