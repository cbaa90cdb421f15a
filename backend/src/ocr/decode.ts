import { LIMITS } from '@lorito/contract';
import sharp from 'sharp';
import type { Picture } from '../engines/ocr/reader';
import { Refusal } from '../refusal';

// The cache would keep users' pixels in memory after their request has been answered.
sharp.cache(false);

/** How a JPEG, a PNG and a WebP file begin, in hex. Nothing else reaches sharp's many other parsers. */
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

export interface Size {
  width: number;
  height: number;
}

function refuseDamaged(): never {
  throw new Refusal('invalid', 'The picture is damaged or cut short.');
}

/** Reads only the header, so that a refusal is quick. The size is the one after the rotation tag. */
export async function inspectPhoto(file: Buffer): Promise<Size> {
  if (!SIGNATURES.test(file.toString('hex', 0, 12))) {
    throw new Refusal('unsupported', 'The image must be a JPEG, PNG or WebP picture.');
  }
  const { autoOrient: size } = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  if (size.width * size.height > LIMITS.imagePixels) {
    throw new Refusal(
      'tooLong',
      `The picture is ${size.width} × ${size.height} pixels. The limit is ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
  return size;
}

/** What shows through transparency: white, unless the print itself is pale and would vanish on it. */
async function backdropFor(file: Buffer): Promise<string> {
  const image = sharp(file, { failOn: 'error' });
  if (!(await image.metadata()).hasAlpha) return 'white';
  const [red, green, blue, alpha] = await image
    .resize(1, 1, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return alpha < 128 && red + green + blue > 3 * 170 ? 'black' : 'white';
}

/** Upright, opaque and no larger than the readers need. */
export async function decodePhoto(file: Buffer): Promise<Picture> {
  try {
    // Many phones write JPEGs that draw a harmless warning, which sharp would refuse by default.
    const { data, info } = await sharp(file, { failOn: 'error', autoOrient: true })
      .resize(LIMITS.photoLongSide, LIMITS.photoLongSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: await backdropFor(file) })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return refuseDamaged();
  }
}
