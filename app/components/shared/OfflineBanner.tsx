import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { failureWording } from '@/constants/wording/failures';
import { useWording } from '@/hooks/useWording';
import { useDevice } from '@/stores/device';

/** Shows by itself while the phone has no network. */
export function OfflineBanner(): ReactElement | null {
  const online = useDevice((device) => device.online);
  const words = useWording(failureWording);
  return online ? null : <Banner icon={WifiOff} message={words.request.offline.title} />;
}
