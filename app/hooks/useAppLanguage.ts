import type { Language } from '@lorito/contract';
import { useDevice } from '@/stores/device';

export function useAppLanguage(): Language {
  return useDevice((device) => device.language);
}
