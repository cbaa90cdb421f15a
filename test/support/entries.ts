import sharp from 'sharp';
import type { SeedEntry } from './seed';

const picture = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'tan' } })
  .jpeg()
  .toBuffer();

/** Newest first: one of each kind, and a conversation of two turns. */
export const FIVE_ENTRIES: SeedEntry[] = [
  { sourceText: 'A table for two', targetText: 'Una mesa para dos', sourceType: 'voice' },
  { sourceText: '¿Dónde está el baño?', targetText: 'Where is the bathroom?', sourceLang: 'es' },
  {
    id: 'sign',
    sourceText: 'Prohibido fumar',
    targetText: 'No smoking',
    sourceLang: 'es',
    sourceType: 'camera',
    thumbnail: `data:image/jpeg;base64,${picture.toString('base64')}`,
  },
  { sourceText: 'Desde ayer', targetText: 'Since yesterday', sourceLang: 'es', conversationId: 'clinic' },
  { sourceText: 'Since when?', targetText: '¿Desde cuándo?', conversationId: 'clinic' },
];
