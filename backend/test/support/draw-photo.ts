import { createRequire } from 'node:module';
import sharp from 'sharp';

const { resolve } = createRequire(import.meta.url);
const FONTS = {
  Medium: resolve('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
  Bold: resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
};

export interface Lettering {
  text: string;
  left: number;
  top: number;
  size?: number;
  weight?: keyof typeof FONTS;
  ink?: string;
}

/** Text is drawn this many times too large and then shrunk, so that a machine's font hinting makes no difference. */
const OVERSIZE = 4;

/** A PNG of some lines of text, in a font that needs nothing from the machine. */
export async function drawPhoto(lines: Lettering[], { width = 800, height = 400, paper = '#ffffff' } = {}) {
  const overlays = lines.map(async ({ text, left, top, size = 32, weight = 'Medium', ink = '#111111' }) => {
    const font = {
      font: `Nunito ${weight} ${size}`,
      fontfile: FONTS[weight],
      dpi: 72 * OVERSIZE,
      rgba: true,
    };
    const large = sharp({ text: { text: `<span foreground="${ink}">${text}</span>`, ...font } });
    const input = await large
      .resize(Math.round((await large.metadata()).width / OVERSIZE))
      .png()
      .toBuffer();
    return { input, left, top };
  });
  return sharp({ create: { width, height, channels: 4, background: paper } })
    .composite(await Promise.all(overlays))
    .png()
    .toBuffer();
}

/** Lines under one another. */
export function column(
  texts: string[],
  { pitch = 42, ...first }: Omit<Lettering, 'text'> & { pitch?: number },
) {
  return texts.map((text, i): Lettering => ({ ...first, text, top: first.top + i * pitch }));
}
