import { z } from 'zod';
import type { Route } from './route';

const schema = {
  operationId: 'metrics',
  summary: 'Read the totals of requests, queues, memory and diagnostics',
  produces: ['text/plain'],
  response: { 200: z.string().describe("Prometheus's text format") },
};

export const metricsRoute: Route = async (app, { metrics, admissions }) => {
  metrics.watch(
    'lorito_open_requests',
    'Requests accepted and not yet answered.',
    () => admissions.unanswered,
  );

  app.get('/metrics', { schema }, async (_request, reply) =>
    reply.type(metrics.registry.contentType).send(await metrics.registry.metrics()),
  );
};
