import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CameraTrouble } from '@/components/camera/CameraTrouble';
import { DarkStage } from '@/components/camera/DarkStage';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { useCameraAccess } from '@/hooks/useCameraAccess';

export function CameraScreen(): ReactElement {
  const { access, onPreviewFailed } = useCameraAccess();
  // A camera left mounted behind another screen stays on, and comes back black.
  const focused = useIsFocused();
  if (access && access !== 'granted') return <CameraTrouble cause={access} />;
  return <DarkStage>{access && focused && <Viewfinder onFailed={onPreviewFailed} />}</DarkStage>;
}
