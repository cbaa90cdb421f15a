import type { FastifyReply } from 'fastify';
import { Refusal } from '../refusal';

/**
 * Runs a request's work, with a signal that aborts when the client leaves or the time is up.
 * Fastify's `request.signal` won't do: it follows the request's stream, which closes once the body is read.
 */
export async function withDeadline<T>(
  reply: FastifyReply,
  seconds: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const { signal } = controller;
  const cancel = (): void => controller.abort(new Refusal('invalid', 'The request was cancelled.'));
  const timer = setTimeout(() => {
    controller.abort(
      new Refusal('busy', `No answer was ready within ${seconds} s. Try again, or send less.`),
    );
  }, seconds * 1_000);
  reply.raw.once('close', cancel);
  if (reply.raw.destroyed) cancel();

  try {
    signal.throwIfAborted();
    return await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      work(signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    reply.raw.off('close', cancel);
  }
}
