import { z } from 'zod';

const errorCodeSchema = z.enum(['invalid', 'notFound', 'tooLong', 'unsupported', 'quota', 'server', 'busy']);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const ERROR_STATUS: Record<ErrorCode, number> = {
  invalid: 400,
  notFound: 404,
  tooLong: 413,
  unsupported: 415,
  quota: 429,
  server: 500,
  busy: 503,
};

export const errorReplySchema = z.object({ error: z.object({ code: errorCodeSchema, message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReplySchema>;
