import { ERROR_STATUS } from '@lorito/contract';

export type FailureCode = 'offline' | 'timeout' | 'quota' | 'server' | 'tooLong';

export class RequestFailure extends Error {
  constructor(readonly code: FailureCode) {
    super(`The request failed: ${code}`);
  }
}

export function failureOfStatus(status: number): FailureCode {
  if (status === ERROR_STATUS.quota) return 'quota';
  if (status === ERROR_STATUS.tooLong) return 'tooLong';
  return 'server';
}

export type StorageProblem = 'full' | 'locked' | 'otherTab' | 'insecure' | 'newer' | 'damaged' | 'failed';

/** True for a problem that lasts until the user does something, and so gets a banner and not a toast at each save. */
export function isLasting(problem: StorageProblem): boolean {
  return ['otherTab', 'insecure', 'newer', 'damaged'].includes(problem);
}

export class StorageFailure extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`Storage failed: ${problem}`);
  }
}

/** expo-sqlite passes on SQLite's message but not its code. */
export function storageProblemOf(error: unknown): StorageProblem {
  if (error instanceof StorageFailure) return error.problem;
  if (/disk is full|quota/i.test(String(error))) return 'full';
  if (/is not a database|is malformed/i.test(String(error))) return 'damaged';
  return /is locked/i.test(String(error)) ? 'locked' : 'failed';
}
