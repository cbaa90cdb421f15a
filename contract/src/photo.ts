import { z } from 'zod';
import { languagePairSchema, languageSchema, spanishRegionSchema } from './languages';
import { warningSchema } from './translate';

/** The multipart fields that go with the `image` file. */
export const photoFieldsSchema = languagePairSchema.safeExtend({ region: spanishRegionSchema.optional() });
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

const boxSchema = z
  .tuple([pointSchema, pointSchema, pointSchema, pointSchema])
  .describe("[x, y] corners in the upright picture's pixels, clockwise from the text's own top left");
export type Box = z.infer<typeof boxSchema>;

const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/);

const ocrBlockSchema = z.object({
  text: z.string(),
  translated: z.string(),
  index: z.int().nonnegative(),
  box: boxSchema,
  look: z
    .object({ paper: colourSchema, ink: colourSchema, lines: z.int().positive() })
    .optional()
    .describe('How the original is printed, for painting the translation over it'),
  warnings: z.array(warningSchema).optional(),
});
export type OcrBlock = z.infer<typeof ocrBlockSchema>;

export const photoReplySchema = z.object({
  blocks: z.array(ocrBlockSchema),
  source: languageSchema.describe('The language that the photo turned out to be in'),
  target: languageSchema,
});
export type PhotoReply = z.infer<typeof photoReplySchema>;
