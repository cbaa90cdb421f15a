import { type Photo, planEdit, WHOLE_PHOTO } from '@/domain/framing';
import { devicePhotoEditor } from '../camera/devicePhotoEditor';

export const THUMBNAIL_FOLDER = 'thumbnails';

const LONG_SIDE = 400;

/** The small copy of a photo that a camera entry keeps. */
export interface Thumbnails {
  /** Shrinks the photo and gives the `imagePath` to store, which is relative. Rejects on a full disk. */
  save(photo: Photo): Promise<string>;
  /** An address for an `Image`, or null when the file has gone. */
  uriOf(path: string): Promise<string | null>;
  remove(paths: string[]): Promise<void>;
  /** Also wipes the photos and exports that wait in the cache. */
  removeAll(): Promise<void>;
}

export function thumbnailPath(id: string): string {
  return `${THUMBNAIL_FOLDER}/${id}.jpg`;
}

export function shrinkPhoto(photo: Photo): Promise<Photo> {
  return devicePhotoEditor.render(photo, planEdit(photo, WHOLE_PHOTO, LONG_SIDE));
}
