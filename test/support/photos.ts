import { mkdtempSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
);
const TABLE = '#6b4a30';
const DISHES = [
  ['Sopa de ajo', '6,50 €'],
  ['Gambas al ajillo', '11,00 €'],
  ['Croquetas de jamón', '8,50 €'],
  ['Pollo asado', '12,00 €'],
];

async function words(text: string, size: number, left: number, top: number, width?: number) {
  const lettering = {
    text: `<span foreground="#33241a">${text}</span>`,
    font: `Nunito SemiBold ${size}`,
    fontfile: FONT,
    rgba: true,
    width,
  };
  return { input: await sharp({ text: lettering }).png().toBuffer(), left, top };
}

/** A Spanish menu that lies a little askew on a table, as a JPEG. */
export async function menuPhoto() {
  const lines = DISHES.flatMap(([dish, price], row) => [
    words(dish, 42, 50, 210 + 110 * row),
    words(price, 42, 620, 210 + 110 * row),
  ]);
  const card = await sharp({ create: { width: 820, height: 660, channels: 3, background: '#f6ecd9' } })
    .composite(await Promise.all([words('Menú del día', 62, 225, 70), ...lines]))
    .png()
    .toBuffer();
  const askew = await sharp(card).rotate(-2.5, { background: TABLE }).toBuffer();
  return sharp({ create: { width: 1000, height: 1200, channels: 3, background: TABLE } })
    .composite([{ input: askew }])
    .jpeg()
    .toBuffer();
}

/** A page of running text, as a JPEG. */
export async function pagePhoto(text: string) {
  const page = sharp({ create: { width: 1500, height: 2000, channels: 3, background: 'white' } });
  const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return page
    .composite([await words(markup, 34, 100, 100, 1300)])
    .jpeg()
    .toBuffer();
}

/** Chromium's flags for a camera that sees the menu. */
export async function menuCameraFlags() {
  const film = join(mkdtempSync(join(tmpdir(), 'lorito-camera-')), 'menu.mjpeg');
  writeFileSync(film, await menuPhoto());
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
}

export async function importFile(button: Locator, buffer: Buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}
