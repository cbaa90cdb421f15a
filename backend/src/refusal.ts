import type { ErrorCode } from '@lorito/contract';

/** A failure that the caller is told about. Its message names the cause and never quotes the user's words. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
