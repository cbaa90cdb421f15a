import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SETTINGS, type Settings } from '../config/settings';
import { SetupProblem } from '../config/setup-problem';

type Address = Pick<Settings, 'host' | 'port'>;

function explainListenFailure(code: string | undefined, { host, port }: Address): string {
  const choosePort = `set ${SETTINGS.port.variable} to another port`;
  if (code === 'EADDRINUSE') return `Port ${port} is taken. Stop the program that uses it, or ${choosePort}.`;
  if (code === 'EACCES') return `This user may not listen on port ${port}: ${choosePort}.`;
  return `${SETTINGS.host.variable} is "${host}", where this machine cannot listen (${code}).`;
}

/** Tries the address, so that a taken port is reported before any model is loaded or anything is built. */
export async function requireFreeAddress({ host, port }: Address): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen({ host, port });
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupProblem(explainListenFailure(code, { host, port }));
  });
  await once(probe.close(), 'close');
}

/** Where a browser finds the server: first from this machine, then from others on its networks. */
export function urlsOf({ host, port }: Address): string[] {
  const url = (name: string): string => `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
  if (!['0.0.0.0', '::'].includes(host)) return [url(host)];
  const outward = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return [url('localhost'), ...outward.map(({ address }) => url(address))];
}
