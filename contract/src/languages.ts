import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const languagePairSchema = z
  .object({ source: languageSchema, target: languageSchema })
  .refine(({ source, target }) => source !== target, {
    path: ['target'],
    message: 'must differ from source',
  });
export type LanguagePair = z.infer<typeof languagePairSchema>;

/** `formal` is usted and `informal` is tú. */
export const formalitySchema = z.enum(['formal', 'informal']);
export type Formality = z.infer<typeof formalitySchema>;

/** `es-MX` stands for all of Latin America. */
export const spanishRegionSchema = z.enum(['es-MX', 'es-ES']);
export type SpanishRegion = z.infer<typeof spanishRegionSchema>;

export function otherLanguage(language: Language): Language {
  return language === 'en' ? 'es' : 'en';
}

export function pairFrom(source: Language): LanguagePair {
  return { source, target: otherLanguage(source) };
}
