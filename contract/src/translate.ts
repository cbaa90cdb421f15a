import { z } from 'zod';
import { dictionaryEntrySchema } from './dictionary';
import { formalitySchema, languagePairSchema, languageSchema, spanishRegionSchema } from './languages';
import { LIMITS } from './limits';

export const translateRequestSchema = languagePairSchema.safeExtend({
  texts: z
    .array(z.string())
    .describe(
      `Up to ${LIMITS.texts} texts of ${LIMITS.textCharacters} characters each, and ${LIMITS.requestCharacters} in all`,
    ),
  formality: formalitySchema.optional().describe('How Spanish addresses the reader: usted or tú'),
  region: spanishRegionSchema.optional().describe("Whose Spanish words to use: Latin America's or Spain's"),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

/** A fault that the check found in a translation and could not repair. */
export const warningSchema = z.object({
  kind: z.enum(['number', 'dose', 'unit', 'price', 'negation', 'incomplete', 'repeated', 'untranslated']),
  excerpt: z.string().describe('The part of the source to check, such as "5 mg"'),
});
export type Warning = z.infer<typeof warningSchema>;

const translationDetailSchema = z.object({
  looksLike: languageSchema.optional().describe('Present when the text seems to be in the target language'),
  warnings: z.array(warningSchema).optional(),
  formalityMatters: z.boolean().optional().describe('True when tú and usted would read differently'),
  entries: z.array(dictionaryEntrySchema).optional().describe('For a word or a set phrase'),
});
export type TranslationDetail = z.infer<typeof translationDetailSchema>;

export const translateReplySchema = z.object({
  translations: z.array(z.string()),
  details: z.array(translationDetailSchema).optional().describe('One for each text'),
});
export type TranslateReply = z.infer<typeof translateReplySchema>;
