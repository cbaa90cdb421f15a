import { fold, type Language } from '@lorito/contract';

const ENERGY = /kcal|\bkj\b|\bcalories\b|\bnutri[ct]ion/i;
const WEIGHED_IN_GRAMS =
  /^\W*(?:[a-z]+[ ,-]+){0,4}(?:grasas?|\w*saturadas|hidratos|carbohidratos|azucares|fibra|proteinas?|sal|fat|saturates|carbohydrates?|sugars?|fib(?:er|re)|protein|salt)\b/;

export function isNutritionLabel(page: string): boolean {
  return ENERGY.test(page);
}

/**
 * A "g" after a number is often read as a 9. In a nutrient's row, a number that ends so and has no unit
 * lost its "g".
 */
export function mendGrams(row: string): string {
  if (!WEIGHED_IN_GRAMS.test(fold(row))) return row;
  return row.replace(/(?<=\d) ?9(?=$| <?\d)/g, ' g');
}

/** A nutrient's figures that have no unit or are too large, as when a decimal comma was lost. */
export function unlikelyGrams(row: string): string[] {
  if (!WEIGHED_IN_GRAMS.test(fold(row))) return [];
  return row.match(/(?<![\d.,])(\d{3,}(?= ?g)|0\d+(?= ?g)|\d+([.,]\d+)?$)/g) ?? [];
}

export function mendUnits(text: string, language: Language): string {
  const mended = text
    .replace(/(?<=\d)€(?!\d)/g, ' €')
    .replace(/(?<=\d ?)m[I1](?![\p{L}\d])/gu, 'ml')
    .replace(/(?<=\d ?)q(?![\p{L}\d.])/gu, language === 'es' ? 'g' : 'q')
    .replace(/(?<=\d ?)["“”*º](?=[CF]\b)/g, '°');
  // In English these are miles.
  return language === 'es'
    ? mended.replace(/(?<=\d ?)mi(?=$|[.,;)/]| (cada|al|de|por|en)\b)/g, 'ml')
    : mended;
}
