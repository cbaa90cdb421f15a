import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import type { Settings } from '../config/settings';
import type { Log } from '../log';
import { urlsOf } from './address';
import { Admissions } from './admissions';
import { api } from './api';
import { awaitTurnOnConnection, connectionLimits, refuseStalledBody } from './connections';
import { createErrorHandler } from './errors';
import { Metrics } from './metrics';
import type { Services } from './services';
import { webApp } from './web-app';

export interface ServerOptions extends Services {
  settings: Settings;
  webFolder: string;
  log: Log;
}

export interface RunningServer {
  urls: string[];
  /** Answers the requests that were accepted, refusing new ones meanwhile, and then closes. */
  stop(): Promise<void>;
}

/** Long enough after the deadline for its refusals to be sent. */
const STOP_MARGIN_MS = 1_000;

export async function startServer({ webFolder, log, ...context }: ServerOptions): Promise<RunningServer> {
  const { host, port, deadlineSeconds, trustedProxies } = context.settings;
  const deadlineMs = deadlineSeconds * 1_000;
  const admissions = new Admissions();
  const handleError = createErrorHandler(log);

  // Fastify's logger stays off: its lines hold each client's address.
  const app = Fastify({
    ...connectionLimits(deadlineMs),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
    forceCloseConnections: true,
    return503OnClosing: false,
  });
  app.removeAllContentTypeParsers();
  app.setErrorHandler(handleError);
  app.addHook('onRequest', awaitTurnOnConnection);
  app.addHook('onRequest', refuseStalledBody);
  await app.register(api, { ...context, admissions, metrics: new Metrics() });
  await app.register(webApp, { folder: webFolder });
  await app.listen({ host, port });

  return {
    urls: urlsOf({ host, port: (app.server.address() as AddressInfo).port }),
    async stop() {
      await admissions.close(deadlineMs + STOP_MARGIN_MS);
      await app.close();
    },
  };
}
