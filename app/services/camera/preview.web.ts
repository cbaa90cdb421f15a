import { LIMITS } from '@lorito/contract';
import { CameraView } from 'expo-camera';
import type { PreviewObstacle } from './preview';

export async function previewObstacle(): Promise<PreviewObstacle | null> {
  if (!isSecureContext) return 'insecure';
  return (await CameraView.isAvailableAsync()) ? null : 'absent';
}

/** expo-camera takes the browser's 640×480, in which no menu can be read, and mirrors a webcam's text. */
export async function tunePreview(frame: HTMLElement | null): Promise<void> {
  const video = frame?.querySelector('video');
  if (!video) return;
  if (video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((resolve) => video.addEventListener('canplaythrough', resolve, { once: true }));
  }
  video.style.transform = 'none';
  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  await track.applyConstraints({ width: { ideal: LIMITS.photoLongSide } });
}

/** expo-camera never turns off a browser's camera that opens after its view has gone. */
export const PREVIEW_MUST_FINISH_STARTING = true;
