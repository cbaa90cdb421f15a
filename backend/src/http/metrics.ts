import { diagnosticNameSchema } from '@lorito/contract';
import type { onRequestHookHandler } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

/** nginx's status for a request whose client left before the answer. */
const CLIENT_LEFT = 499;

/** Totals only. Labels come from fixed lists, so none can hold a user's words or address. */
export class Metrics {
  readonly registry = new Registry();

  private readonly requests = new Histogram({
    name: 'lorito_request_duration_seconds',
    help: 'Time from the start of a request to its answer.',
    labelNames: ['route', 'status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.3, 1, 1.5, 3, 10, 30],
    registers: [this.registry],
  });

  private readonly diagnostics = new Counter({
    name: 'lorito_diagnostics_total',
    help: 'Crashes and errors counted by apps that have diagnostics switched on.',
    labelNames: ['name'],
    registers: [this.registry],
  });

  constructor() {
    collectDefaultMetrics({ register: this.registry });
    for (const name of diagnosticNameSchema.options) this.countDiagnostic(name, 0);
  }

  readonly timeRequest: onRequestHookHandler = (request, { raw }, done) => {
    const stop = this.requests.startTimer();
    raw.once('close', () => {
      stop({
        route: request.routeOptions.url ?? 'other',
        status: raw.headersSent ? raw.statusCode : CLIENT_LEFT,
      });
    });
    done();
  };

  countDiagnostic(name: string, count: number): void {
    this.diagnostics.inc({ name }, count);
  }

  watch(name: string, help: string, read: () => number): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [this.registry],
      collect: () => gauge.set(read()),
    });
  }
}
