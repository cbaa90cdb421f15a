import { healthReplySchema } from '@lorito/contract';
import { VERSION } from '../../config/version';
import type { Route } from './route';

const schema = {
  operationId: 'health',
  summary: 'Say whether texts and photos can be translated now',
  response: {
    200: healthReplySchema.describe('Both engines have run, and each has a live worker'),
    503: healthReplySchema.describe('An engine has no live worker, or the backend is stopping'),
  },
};

export const healthRoute: Route = async (app, { engine, photos, admissions }) => {
  app.get('/health', { schema }, async (_request, reply) => {
    const translator = engine.health();
    const photoReader = photos.health();
    const ok = translator.ready && photoReader.ready && !admissions.closed;
    return reply
      .code(ok ? 200 : 503)
      .send({ status: ok ? 'ok' : 'unavailable', version: VERSION, translator, photoReader });
  });
};
