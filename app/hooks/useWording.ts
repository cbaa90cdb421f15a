import type { Language } from '@lorito/contract';
import type { Wording } from '@/constants/wording/define';
import { useDevice } from '@/stores/device';

/** A feature's words in the phone's language, or in the one given. */
export function useWording<Words>(wording: Wording<Words>, language?: Language): Words {
  return wording[useDevice((device) => language ?? device.language)];
}
