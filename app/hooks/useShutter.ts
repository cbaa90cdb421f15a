import type { CameraView } from 'expo-camera';
import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';
import { services } from '@/services';
import { tunePreview } from '@/services/camera/preview';
import { useBusy } from './useBusy';
import { usePhotoFlow } from './usePhotoFlow';

interface Shutter {
  frameRef: RefObject<View | null>;
  cameraRef: RefObject<CameraView | null>;
  onCameraReady: () => void;
  ready: boolean;
  shoot: () => void;
}

export function useShutter(onStarted: () => void): Shutter {
  const frameRef = useRef<View>(null);
  const cameraRef = useRef<CameraView>(null);
  const [started, setStarted] = useState(false);
  const { accept } = usePhotoFlow();

  const { busy, onPress } = useBusy(async () => {
    if (!cameraRef.current) return;
    services().haptics.tap();
    const shot = cameraRef.current.takePictureAsync({ quality: 0.92, imageType: 'jpg', shutterSound: false });
    await accept(shot.then(({ uri }) => uri));
  });

  function onCameraReady(): void {
    onStarted();
    // An untuned preview still takes photos.
    void Promise.allSettled([tunePreview(frameRef.current)]).then(() => setStarted(true));
  }

  return { frameRef, cameraRef, onCameraReady, ready: started && !busy, shoot: onPress };
}
