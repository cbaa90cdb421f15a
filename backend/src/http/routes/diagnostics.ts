import { diagnosticsRequestSchema } from '@lorito/contract';
import { z } from 'zod';
import { acceptJson } from '../json-body';
import { lowerRate } from '../rate-limits';
import { REFUSALS, type Route } from './route';

const schema = {
  operationId: 'sendDiagnostics',
  summary: 'Add anonymous crash and error counts to the totals',
  body: diagnosticsRequestSchema,
  response: { 204: z.undefined().describe('Counted'), ...REFUSALS },
};

export const diagnosticsRoute: Route = async (app, { settings, metrics }) => {
  acceptJson(app);

  app.post('/diagnostics', { schema, config: lowerRate(settings) }, async ({ body }, reply) => {
    for (const [name, count] of Object.entries(body.counts)) metrics.countDiagnostic(name, count);
    return reply.code(204).send();
  });
};
