import { z } from 'zod';

export const diagnosticNameSchema = z.enum([
  'crash',
  'offline',
  'timeout',
  'quota',
  'server',
  'tooLong',
  'recognition',
  'speech',
  'camera',
  'storage',
]);
export type DiagnosticName = z.infer<typeof diagnosticNameSchema>;

export const MAX_DIAGNOSTIC_COUNT = 1_000;

/** Strict, so that nothing but counts under these names can be sent. */
export const diagnosticsRequestSchema = z.strictObject({
  counts: z.partialRecord(diagnosticNameSchema, z.int().min(1).max(MAX_DIAGNOSTIC_COUNT)),
});
export type DiagnosticsRequest = z.infer<typeof diagnosticsRequestSchema>;
