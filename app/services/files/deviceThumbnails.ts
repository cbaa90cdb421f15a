import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfThere, exportFolder, photoCaches } from './folders';
import { shrinkPhoto, THUMBNAIL_FOLDER, thumbnailPath, type Thumbnails } from './thumbnails';

const folder = (): Directory => new Directory(Paths.document, THUMBNAIL_FOLDER);
const fileAt = (path: string): File => new File(Paths.document, path);

export function createThumbnails(newId: () => string): Thumbnails {
  return {
    async save(photo) {
      const { uri } = await shrinkPhoto(photo);
      const path = thumbnailPath(newId());
      folder().create({ idempotent: true });
      await new File(uri).move(fileAt(path));
      return path;
    },

    async uriOf(path) {
      const file = fileAt(path);
      return file.exists ? file.uri : null;
    },

    remove: async (paths) => paths.map(fileAt).forEach(deleteIfThere),
    removeAll: async () => [folder(), exportFolder(), ...photoCaches()].forEach(deleteIfThere),
  };
}
