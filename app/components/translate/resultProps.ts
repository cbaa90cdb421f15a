import type { TranslationResult } from '@/stores/requests';

export interface ResultProps {
  result: TranslationResult;
  /** False once the input has moved on: the result is then dimmed, and its actions are off. */
  current: boolean;
}
