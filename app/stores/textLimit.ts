import { translateWording } from '@/constants/wording/translate';
import { limitText } from '@/domain/textEdit';
import { wordsOf } from './device';
import { showToast } from './toast';

/** Holds typed or pasted text to the limit, and says so when some is cut. */
export function withinLimit(text: string, before?: string): string {
  const kept = limitText(text, before);
  if (kept !== text) showToast(wordsOf(translateWording).cut);
  return kept;
}
