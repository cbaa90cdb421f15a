import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { services } from '@/services';
import type { CameraAccess } from '@/services/camera/camera';
import { incidents } from '@/stores/signals';

/** Asks when the tab opens, and looks again on each return to the app, which may be from Settings. */
export function useCameraAccess(): { access: CameraAccess | null; onPreviewFailed: () => void } {
  const [access, setAccess] = useState<CameraAccess | null>(null);

  const onPreviewFailed = useCallback(() => {
    incidents.emit('camera');
    setAccess('absent');
  }, []);

  useFocusEffect(
    useCallback(() => {
      const { camera, system } = services();
      const look = (mayAsk: boolean): void => void camera.access(mayAsk).then(setAccess, onPreviewFailed);
      look(true);
      return system.onForegroundChange((inForeground) => inForeground && look(false));
    }, [onPreviewFailed]),
  );

  return { access, onPreviewFailed };
}
