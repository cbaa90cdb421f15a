import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

export const THUMBNAIL_FOLDER = 'thumbnails';

const LONG_SIDE = 400;
const JPEG_QUALITY = 0.8;

/** The small copy of a photo that a camera entry keeps. */
export interface Thumbnails {
  /** Shrinks the photo and gives the `imagePath` to store, which is relative. Rejects on a full disk. */
  save(photoUri: string): Promise<string>;
  /** An address for an `Image`, or null when the file has gone. */
  uriOf(path: string): Promise<string | null>;
  remove(paths: string[]): Promise<void>;
  /** Also wipes the photos and exports that wait in the cache. */
  removeAll(): Promise<void>;
}

export function thumbnailPath(id: string): string {
  return `${THUMBNAIL_FOLDER}/${id}.jpg`;
}

export async function shrinkPhoto(
  photoUri: string,
  options: { base64?: boolean } = {},
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(photoUri);
  const photo = await context.renderAsync();
  const longSide = photo.width >= photo.height ? 'width' : 'height';
  const small = await context.resize({ [longSide]: Math.min(photo[longSide], LONG_SIDE) }).renderAsync();
  try {
    return await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, ...options });
  } finally {
    [small, photo, context].forEach((native) => native.release());
  }
}
