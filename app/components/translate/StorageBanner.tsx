import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { failureWording } from '@/constants/wording/failures';
import { useLastingStorageProblem } from '@/hooks/useLastingStorageProblem';
import { useWording } from '@/hooks/useWording';

export function StorageBanner(): ReactElement | null {
  const problem = useLastingStorageProblem();
  const words = useWording(failureWording);
  return problem ? <Banner icon={Info} message={words.storage[problem]} /> : null;
}
