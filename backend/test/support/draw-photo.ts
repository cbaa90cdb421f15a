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

/** A PNG of some lines of text, in a font that needs nothing from the machine. */
export function drawPhoto(lines: Lettering[], { width = 800, height = 400, paper = '#ffffff' } = {}) {
  const overlays = lines.map(({ text, left, top, size = 32, weight = 'Medium', ink = '#111111' }) => {
    const font = { font: `Nunito ${weight} ${size}`, fontfile: FONTS[weight], dpi: 72, rgba: true };
    return { input: { text: { text: `<span foreground="${ink}">${text}</span>`, ...font } }, left, top };
  });
  return sharp({ create: { width, height, channels: 4, background: paper } })
    .composite(overlays)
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
