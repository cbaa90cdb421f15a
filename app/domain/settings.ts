import { formalitySchema, languagePairSchema, pairFrom, spanishRegionSchema } from '@lorito/contract';
import { z } from 'zod';
import { clamp } from './clamp';

export const SPEECH_RATE = { min: 0.5, max: 1.5, step: 0.1 } as const;

/** Each field falls back by itself, so one damaged value costs no other. */
const settingsSchema = z.object({
  autoSpeak: z.boolean().catch(true),
  speechRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max).catch(1),
  esVoice: spanishRegionSchema.catch('es-MX'),
  enVoice: z.enum(['en-US', 'en-GB']).catch('en-US'),
  saveHistory: z.boolean().catch(true),
  diagnostics: z.boolean().catch(false),
  lastPair: languagePairSchema.catch(pairFrom('en')),
  formality: formalitySchema.catch('formal'),
  /** Which form of a Phrasebook phrase to say, where Spanish has two. */
  speakerGender: z.enum(['masculine', 'feminine']).catch('masculine'),
  /** The regions whose missing voice the user has been told of. */
  voiceNotices: z.array(z.string()).optional().catch(undefined),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettings(stored: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(stored ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

/** Sums of tenths, and a phone's slider, give values such as 1.2000000476. */
export function nearestSpeechRate(rate: number): number {
  return clamp(Number(rate.toFixed(1)), SPEECH_RATE.min, SPEECH_RATE.max);
}
