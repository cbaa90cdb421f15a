import type { DiagnosticName } from '@lorito/contract';
import { createSignal } from '@/domain/signal';

/** Something failed. Diagnostics counts these when it is switched on. */
export const incidents = createSignal<DiagnosticName>();

/** "Delete all data" has begun: requests are cancelled, and each store forgets the user's words. */
export const dataWiped = createSignal();
