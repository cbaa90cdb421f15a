import type { DiagnosticsRequest } from '@lorito/contract';
import type { Counts } from '@/domain/diagnostics';

export interface DiagnosticsSender {
  /** True once the backend has taken the counts. */
  send(counts: Counts): Promise<boolean>;
}

export function createDiagnosticsSender(address: string): DiagnosticsSender {
  return {
    send: (counts) =>
      fetch(`${address}/diagnostics`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ counts } satisfies DiagnosticsRequest),
        // A proxy's cookie would be an identifier.
        credentials: 'omit',
      }).then(
        ({ ok }) => ok,
        () => false,
      ),
  };
}
