import { languageSchema, type Language } from '@lorito/contract';

export interface Variant {
  /** Such as `dark-320-es`. */
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  language: Language;
}

const SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export const VARIANTS: Variant[] = SCHEMES.flatMap((colorScheme) =>
  VIEWPORTS.flatMap((viewport) =>
    languageSchema.options.map((language) => ({
      name: `${colorScheme}-${viewport.width}-${language}`,
      colorScheme,
      viewport,
      language,
    })),
  ),
);
