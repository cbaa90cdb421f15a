import type { View } from 'react-native';

export type PreviewObstacle = 'absent' | 'insecure';

/** A phone tells of a missing camera only when its preview fails to start. */
export async function previewObstacle(): Promise<PreviewObstacle | null> {
  return null;
}

/** Resolves once the preview inside `frame` can give a readable photo. A phone's can as soon as it says so. */
export async function tunePreview(frame: View | null): Promise<void> {}

export const PREVIEW_MUST_FINISH_STARTING: boolean = false;
