import { clear, createStore, delMany, get, set } from 'idb-keyval';
import { shrinkPhoto, THUMBNAIL_FOLDER, thumbnailPath, type Thumbnails } from './thumbnails';

/** A browser has no app folder, so each thumbnail is a data URL in IndexedDB, under its path. */
export function createThumbnails(newId: () => string): Thumbnails {
  const store = createStore('lorito', THUMBNAIL_FOLDER);
  return {
    async save(photoUri) {
      const { base64 } = await shrinkPhoto(photoUri, { base64: true });
      const path = thumbnailPath(newId());
      await set(path, `data:image/jpeg;base64,${base64}`, store);
      return path;
    },

    uriOf: async (path) => (await get<string>(path, store)) ?? null,
    remove: (paths) => delMany(paths, store),
    removeAll: () => clear(store),
  };
}
