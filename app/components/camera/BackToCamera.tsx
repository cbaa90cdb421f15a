import { type ReactElement, useEffect } from 'react';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { DarkStage } from './DarkStage';

/** For a photo's screen that has no photo, as after a reload. */
export function BackToCamera(): ReactElement {
  const { retake } = usePhotoFlow();
  useEffect(() => {
    // The navigator ignores actions until it has finished mounting.
    const timer = setTimeout(retake);
    return () => clearTimeout(timer);
  }, [retake]);
  return <DarkStage />;
}
