import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { allowOrigins } from './cross-origin';
import { publishOpenApi } from './openapi';
import { limitRates } from './rate-limits';
import { diagnosticsRoute } from './routes/diagnostics';
import { healthRoute } from './routes/health';
import { metricsRoute } from './routes/metrics';
import { photoRoute } from './routes/photo';
import type { Route } from './routes/route';
import { translateRoute } from './routes/translate';

const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** The app's calls. Unlike an operator's probes, they are timed, limited, and refused while stopping. */
const appCalls: Route = async (app, context) => {
  app.addHook('onRequest', context.metrics.timeRequest);
  app.addHook('onRequest', context.admissions.admit);
  await limitRates(app, context.settings);
  for (const route of [translateRoute, photoRoute, diagnosticsRoute]) await app.register(route, context);
};

export const api: Route = async (app, context) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  await allowOrigins(app, context.settings.corsOrigins);
  await publishOpenApi(app);
  for (const route of [appCalls, healthRoute, metricsRoute]) await app.register(route, context);
};
