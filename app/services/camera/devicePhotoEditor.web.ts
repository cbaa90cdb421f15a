import { turnedSize } from '@/domain/framing';
import { JPEG_QUALITY, type PhotoEditor } from './photoEditor';

async function decode(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** One drawing does it all. In a browser expo-image-manipulator resizes in JavaScript, and turns transparency black. */
export const devicePhotoEditor: PhotoEditor = {
  async open(uri) {
    const { width, height } = await decode(uri);
    return { uri, width, height };
  },

  async render(photo, { degrees, crop, size }) {
    const image = await decode(photo.uri);
    const turned = turnedSize(photo, degrees / 90);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.scale(size.width / crop.width, size.height / crop.height);
    context.translate(turned.width / 2 - crop.originX, turned.height / 2 - crop.originY);
    context.rotate((degrees * Math.PI) / 180);
    context.drawImage(image, -photo.width / 2, -photo.height / 2);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), ...size };
  },

  discard: ({ uri }) => URL.revokeObjectURL(uri),

  // A page's photos end with the page.
  discardLeftovers() {},
};
