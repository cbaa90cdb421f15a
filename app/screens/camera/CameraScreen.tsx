import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { commonWording } from '@/constants/wording/common';
import { useWording } from '@/hooks/useWording';

export function CameraScreen(): ReactElement {
  return <Screen header={<Header title={useWording(commonWording).tabs.Camera} />} />;
}
