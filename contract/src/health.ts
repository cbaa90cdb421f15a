import { z } from 'zod';

const engineHealthSchema = z.object({ name: z.string(), ready: z.boolean() });
export type EngineHealth = z.infer<typeof engineHealthSchema>;

export const healthReplySchema = z.object({
  status: z.enum(['ok', 'unavailable']),
  version: z.string(),
  translator: engineHealthSchema,
  photoReader: engineHealthSchema,
});
export type HealthReply = z.infer<typeof healthReplySchema>;
