import { commonWording } from '@/constants/wording/common';
import { services } from '@/services';
import { wordsOf } from './device';
import { showToast } from './toast';

export async function copyText(text: string): Promise<void> {
  const words = wordsOf(commonWording);
  showToast((await services().clipboard.write(text)) ? words.copied : words.copyFailed);
}
