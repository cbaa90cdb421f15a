// Draws the app's icons and splash image from app/assets/parrot.svg. Run: npx tsx dev/icons.ts
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../app/assets');
const parrot = await readFile(join(ASSETS, 'parrot.svg'), 'utf8');

const peach = (cornerRadius: number): string => `
  <linearGradient id="peach" x2="0" y2="1"><stop stop-color="#FFF8F0"/><stop offset="1" stop-color="#FFE3C7"/></linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#peach)"/>`;

/** The parrot on a square of 100, a little to the left to balance its raised wing. */
function placed(size: number, drawing: string = parrot): string {
  return drawing.replace(
    '<svg ',
    `<svg x="${50 - size * 0.51}" y="${50 - size / 2}" width="${size}" height="${size}" `,
  );
}

/** Android tints a themed icon and keeps only its shape, so the face and the belly become holes. */
function stencil(size: number): string {
  const holes = ['#fff', '#FFE0A3', '#5C463B', '#3A2A22', '#F47C7C'];
  const mask = parrot.replace(/"(#[0-9a-f]+)"/gi, (_, colour) =>
    holes.includes(colour) ? '"black"' : '"white"',
  );
  return `<mask id="shape">${placed(size, mask)}</mask><rect width="100" height="100" mask="url(#shape)"/>`;
}

function draw(pixels: number, content: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': draw(1024, peach(0) + placed(92)).removeAlpha(),
  // Android shows only the middle two thirds of these three.
  'adaptive-icon.png': draw(1024, placed(58)),
  'monochrome-icon.png': draw(1024, stencil(58)),
  'splash.png': draw(800, placed(84)),
  'favicon.png': draw(96, peach(22) + placed(104)),
  // The web build's icons for a home screen. Android may trim a maskable one to a circle four fifths as wide.
  '../public/icons/square-180.png': draw(180, peach(0) + placed(92)),
  '../public/icons/rounded-192.png': draw(192, peach(22) + placed(92)),
  '../public/icons/rounded-512.png': draw(512, peach(22) + placed(92)),
  '../public/icons/maskable-512.png': draw(512, peach(0) + placed(72)),
};
for (const [name, picture] of Object.entries(pictures)) await picture.toFile(join(ASSETS, name));
