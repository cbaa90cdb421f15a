import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { deleteIfThere, photoCaches } from '../files/folders';
import { JPEG_QUALITY, type PhotoEditor } from './photoEditor';

const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/;

/** In a JPEG, Android paints transparency black, and dark text with it. WebP leaves it for the backend to fill. */
function formatFor(uri: string): SaveFormat {
  return Platform.OS === 'android' && MAY_BE_TRANSPARENT.test(uri) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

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

  render({ uri }, { degrees, crop, size }) {
    const photo = ImageManipulator.manipulate(uri);
    // Even to turn by nothing, iOS would redraw the whole photo on the thread that draws the screen.
    const turned = degrees === 0 ? photo : photo.rotate(degrees);
    return withImage(turned.crop(crop).resize(size), (image) =>
      image.saveAsync({ format: formatFor(uri), compress: JPEG_QUALITY }),
    );
  },

  discard({ uri }) {
    if (photoCaches().some((cache) => uri.startsWith(cache.uri))) deleteIfThere(new File(uri));
  },

  discardLeftovers: () => photoCaches().forEach(deleteIfThere),
};
