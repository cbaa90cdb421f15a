import type { Photo, PhotoEdit } from '@/domain/framing';

export const JPEG_QUALITY = 0.85;

export interface PhotoEditor {
  /** Rejects what is not a picture. */
  open(uri: string): Promise<Photo>;
  /** A new file, which carries none of the original's tags, such as where it was taken. */
  render(photo: Photo, edit: PhotoEdit): Promise<Photo>;
  /** Frees a photo that the camera, the picker or `render` made. */
  discard(photo: Photo): void;
  /** Frees those of earlier launches. */
  discardLeftovers(): void;
}
