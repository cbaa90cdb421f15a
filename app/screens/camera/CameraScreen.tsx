import type { ReactElement } from 'react';
import { CameraTrouble } from '@/components/camera/CameraTrouble';
import { DarkStage } from '@/components/camera/DarkStage';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { usePreviewLife } from '@/hooks/usePreviewLife';

export function CameraScreen(): ReactElement {
  const { access, onPreviewFailed } = useCameraAccess();
  const { mounted, onStarted } = usePreviewLife(access === 'granted');
  if (access && access !== 'granted') return <CameraTrouble cause={access} />;
  return <DarkStage>{mounted && <Viewfinder onStarted={onStarted} onFailed={onPreviewFailed} />}</DarkStage>;
}
