import {
  diagnosticNameSchema,
  type DiagnosticsRequest,
  diagnosticsRequestSchema,
  MAX_DIAGNOSTIC_COUNT,
} from '@lorito/contract';

export type Counts = DiagnosticsRequest['counts'];

/** Adds `change` to the counts, or with a `sign` of -1 takes it away. The result is fit to send. */
export function addCounts(counts: Counts, change: Counts, sign: 1 | -1 = 1): Counts {
  const sum: Counts = {};
  for (const name of diagnosticNameSchema.options) {
    const count = (counts[name] ?? 0) + sign * (change[name] ?? 0);
    if (count > 0) sum[name] = Math.min(count, MAX_DIAGNOSTIC_COUNT);
  }
  return sum;
}

export function parseCounts(stored: string | null): Counts {
  return diagnosticsRequestSchema.shape.counts.parse(JSON.parse(stored ?? '{}'));
}
