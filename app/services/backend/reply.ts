import type { z } from 'zod';
import { failureOfStatus, RequestFailure } from '@/domain/failures';

/** Turns the backend's answer into what the contract promises, or throws the failure that it stands for. */
export function readReply<Reply>(status: number, body: string, schema: z.ZodType<Reply>): Reply {
  if (status !== 200) throw new RequestFailure(failureOfStatus(status));
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new RequestFailure('server');
  }
}
