import sharp from 'sharp';
import { column, drawPhoto } from '../../backend/test/support/draw-photo';
import type { SeedEntry } from '../../test/support/seed';

const MENU = [
  ['Pulpo a la gallega', 'Galician-style octopus', '14,50 €'],
  ['Croquetas de jamón', 'Ham croquettes', '8,00 €'],
  ['Gambas al ajillo', 'Garlic shrimp', '12,00 €'],
];

function at(daysAgo: number, hours: number, minutes: number): Date {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, hours, minutes);
}

async function menuPicture(): Promise<string> {
  const dishes = MENU.map(([dish]) => dish);
  const prices = MENU.map(([, , price]) => price);
  const rows = { top: 124, pitch: 46, size: 20, ink: '#33261a' };
  const photo = await drawPhoto(
    [
      { text: 'RACIONES', left: 116, top: 52, weight: 'Bold', ink: '#8c2318' },
      ...column(dishes, { ...rows, left: 40 }),
      ...column(prices, { ...rows, left: 290 }),
    ],
    { width: 400, height: 300, paper: '#f6ecd6' },
  );
  const jpeg = await sharp(photo).jpeg().toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

function entry(
  createdAt: Date,
  sourceText: string,
  targetText: string,
  rest?: Partial<SeedEntry>,
): SeedEntry {
  return { createdAt, sourceText, targetText, ...rest };
}

const owner = { conversationId: 'pharmacy' };
const partner = { ...owner, sourceLang: 'es' } as const;

/** A few days of a trip, newest first. */
export const DEMO_HISTORY: SeedEntry[] = [
  entry(at(0, 14, 41), 'Where is the nearest pharmacy?', '¿Dónde está la farmacia más cercana?', {
    sourceType: 'voice',
    starred: true,
  }),
  entry(
    at(0, 13, 15),
    ['RACIONES', ...MENU.map(([dish, , price]) => `${dish} ${price}`)].join('\n'),
    ['SHARING PLATES', ...MENU.map(([, dish, price]) => `${dish} ${price}`)].join('\n'),
    { sourceLang: 'es', sourceType: 'camera', thumbnail: await menuPicture() },
  ),
  entry(at(1, 18, 30), 'How much does it cost?', '¿Cuánto cuesta?', { starred: true }),
  entry(at(1, 10, 4), 'Tome 10 ml cada ocho horas, con comida.', 'Take 10 every eight hours, with food.', {
    ...partner,
    warnings: [{ kind: 'dose', excerpt: '10 ml' }],
  }),
  entry(at(1, 10, 3), 'Only to penicillin.', 'Solo a la penicilina.', owner),
  entry(at(1, 10, 2), '¿Es alérgica a algún medicamento?', 'Are you allergic to any medicine?', partner),
  entry(at(1, 10, 1), 'I need something for a cough.', 'Necesito algo para la tos.', owner),
  entry(at(3, 9, 12), 'receta', 'recipe', { sourceLang: 'es' }),
  entry(at(400, 20, 5), 'A table for two, please.', 'Una mesa para dos, por favor.'),
];
