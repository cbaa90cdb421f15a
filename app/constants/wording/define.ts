import type { Language } from '@lorito/contract';

export type Wording<Words> = Record<Language, Words>;

/** The compiler holds the Spanish to the same keys and arguments as the English. */
export function defineWording<Words>(wording: { en: Words; es: NoInfer<Words> }): Wording<Words> {
  return wording;
}
