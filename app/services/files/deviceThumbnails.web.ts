import { clear, createStore, delMany, get, set } from 'idb-keyval';
import { devicePhotoEditor } from '../camera/devicePhotoEditor';
import { shrinkPhoto, THUMBNAIL_FOLDER, thumbnailPath, type Thumbnails } from './thumbnails';

async function readAsDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser has no app folder, so each thumbnail is a data URL in IndexedDB, under its path. */
export function createThumbnails(newId: () => string): Thumbnails {
  const store = createStore('lorito', THUMBNAIL_FOLDER);
  return {
    async save(photo) {
      const small = await shrinkPhoto(photo);
      const dataUrl = await readAsDataUrl(small.uri).finally(() => devicePhotoEditor.discard(small));
      const path = thumbnailPath(newId());
      await set(path, dataUrl, store);
      return path;
    },

    uriOf: async (path) => (await get<string>(path, store)) ?? null,
    remove: (paths) => delMany(paths, store),
    removeAll: () => clear(store),
  };
}
