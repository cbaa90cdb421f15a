import type { onRequestHookHandler } from 'fastify';
import { Refusal } from '../refusal';

/** Counts the requests that were accepted and not yet answered, so that stopping can wait for them. */
export class Admissions {
  closed = false;
  unanswered = 0;
  private onEmpty?: () => void;

  readonly admit: onRequestHookHandler = (_request, reply, done) => {
    if (this.closed) return done(new Refusal('busy', 'The backend is stopping. Try again in a moment.'));
    this.unanswered += 1;
    reply.raw.once('close', () => {
      this.unanswered -= 1;
      if (this.unanswered === 0) this.onEmpty?.();
    });
    done();
  };

  /** Refuses new requests, and resolves once the others are answered or `patienceMs` has passed. */
  async close(patienceMs: number): Promise<void> {
    this.closed = true;
    if (this.unanswered === 0) return;
    await new Promise<void>((resolve) => {
      this.onEmpty = resolve;
      setTimeout(resolve, patienceMs).unref();
    });
  }
}
