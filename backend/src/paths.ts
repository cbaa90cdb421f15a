import { join } from 'node:path';

/** A path inside backend/, which is one folder up from both src/ and dist/. */
export function backendPath(...parts: string[]): string {
  return join(import.meta.dirname, '..', ...parts);
}
