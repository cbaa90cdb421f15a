import { Directory, type File, Paths } from 'expo-file-system';

/** Where expo-camera, expo-image-picker and expo-image-manipulator leave their files, on both phones. */
const PHOTO_CACHES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export function photoCaches(): Directory[] {
  return PHOTO_CACHES.map((name) => new Directory(Paths.cache, name));
}

export function exportFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function deleteIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}
