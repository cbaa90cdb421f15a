import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { deleteIfThere, photoCaches } from '../files/folders';
import { JPEG_QUALITY, type PhotoEditor } from './photoEditor';

/** A decoded photo holds tens of megabytes that the garbage collector cannot see. */
async function withImage<Result>(
  context: ImageManipulatorContext,
  read: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return read(image).finally(() => image.release());
}

export const devicePhotoEditor: PhotoEditor = {
  open: (uri) =>
    withImage(ImageManipulator.manipulate(uri), async ({ width, height }) => ({ uri, width, height })),

  render: ({ uri }, { degrees, crop, size }) =>
    withImage(ImageManipulator.manipulate(uri).rotate(degrees).crop(crop).resize(size), (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    ),

  discard({ uri }) {
    if (photoCaches().some((cache) => uri.startsWith(cache.uri))) deleteIfThere(new File(uri));
  },

  discardLeftovers: () => photoCaches().forEach(deleteIfThere),
};
