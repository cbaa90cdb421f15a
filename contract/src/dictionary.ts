import { z } from 'zod';

/** Words about a word. The app shows the side that matches the phone's language. */
const explanationSchema = z.object({ en: z.string(), es: z.string() });

export const partOfSpeechSchema = z.enum([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'number',
  'phrase',
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

const wordRegionSchema = z.enum([
  'spain',
  'latinAmerica',
  'mexico',
  'centralAmerica',
  'caribbean',
  'colombia',
  'venezuela',
  'peru',
  'chile',
  'argentina',
  'us',
  'uk',
]);
export type WordRegion = z.infer<typeof wordRegionSchema>;

const spanishNounShape = {
  gender: z.enum(['masculine', 'feminine', 'either']).optional(),
  article: z.string().optional().describe('Not implied by the gender: "el agua" is feminine'),
};

const wordSenseSchema = z.object({
  translation: z.string(),
  ...spanishNounShape,
  label: explanationSchema.optional().describe('What tells this sense from the others'),
  regions: z.array(wordRegionSchema).optional().describe('Absent where the word is used everywhere'),
  example: z.object({ en: z.string(), es: z.string() }).optional(),
});
export type WordSense = z.infer<typeof wordSenseSchema>;

/** One headword as one part of speech, with its commonest sense first. */
export const dictionaryEntrySchema = z.object({
  headword: z.string(),
  partOfSpeech: partOfSpeechSchema,
  ...spanishNounShape,
  senses: z.array(wordSenseSchema),
  falseFriend: explanationSchema.optional(),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;
