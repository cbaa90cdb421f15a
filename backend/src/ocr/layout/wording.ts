import { fold } from '@lorito/contract';
import { wordSet } from '../../translation/words';

const UNITS =
  /(?<!\p{L})(k?cal|kj|[mkµ]?g|mcg|gr|[mcd]?l|oz|lbs?|eur|euros?|usd|mxn|pesos|uds?|ea|each|c\/u|[ap]\.?m|h|hrs|vrn|dv|x)(?!\p{L})/giu;

/** Words that cannot end a phrase. */
const LEADING =
  wordSet(`a al ante con contra de del desde durante e el en entre es esta este hacia hasta la las le lo los muy ni no o para
  pero por que se si sin sobre solo su sus tu tus u un una y
  an and are as at be but by for from if into is must my not of or our than that the this to will with without your & +`);

/** Words that seldom begin a heading or an item of a list. */
const FOLLOWING = wordSet(`a al con de del desde durante e en hasta ni o para por que sin y
  and are at beyond by for from in is must of on only or than to will with without &`);

export const wordCount = (text: string): number => text.split(' ').length;

/** A price, a weight or a time, and nothing else. */
export function isAmount(text: string): boolean {
  return /[\d\p{Sc}]/u.test(text) && text.replace(UNITS, '').replace(/\P{L}/gu, '').length < 2;
}

const FINAL_PRICE = /(?<!\S)(\p{Sc} ?\d+([.,]\d+)*|\d+([.,]\d+)* ?\p{Sc}|\d+[.,]\d\d)$/u;

export const endsInPrice = (text: string): boolean => FINAL_PRICE.test(text);
/** True of capitals too. */
export const isInTitleCase = (text: string): boolean => !/(^| )\p{Ll}{4}/u.test(text);
export const isInCapitals = (text: string): boolean => /\p{Lu}{2}/u.test(text) && !/\p{Ll}{3}/u.test(text);
export const endsSentence = (text: string): boolean => /[.!?…]["”)]?$/.test(text);
export const startsItem = (text: string): boolean => /^([-–—•·*>»+]|(\d{1,2}|\p{Ll})[.)] )/u.test(text);
export const startsWithLabel = (text: string): boolean => /^\p{Lu}[\p{L}./]*( [\p{L}./]+)?:/u.test(text);

export function breaksOff(text: string): boolean {
  const last = text.split(' ').at(-1) ?? '';
  // In "Vitamin A" and "Sala E" the capital is a name.
  const isName = /^[AEU]$/.test(last) && !isInCapitals(text);
  return /(\p{L}-|[,;(/])$/u.test(text) || (LEADING.has(fold(last)) && !isName);
}

export function picksUp(text: string): boolean {
  return text.startsWith('(') || FOLLOWING.has(fold(text.split(' ')[0]));
}
