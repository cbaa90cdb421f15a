import { ORNAMENT } from '../protect/masks';
import { foldedWordsOf, wordSet } from '../words';

const FIGURE = String.raw`\d[\d.,']{0,11}`;
const CURRENCY = `(?:[$€£¢${ORNAMENT}]|S/\\.?|USD|EUR|MXN)`;
const PRICE = String.raw`(?:(?:[$€£]|S/\.?) ?${FIGURE}(?: ?${CURRENCY})?|${FIGURE} ?${CURRENCY}|\d{1,4}[.,]\d\d)`;
const PRICES_AT_END = new RegExp(
  String.raw`(?:[ :–—-]|\.{2,3}){1,6}\(?${PRICE}(?: ?[/ -] ?${PRICE}){0,3}\)?(?<![.,])$`,
);
/** Room for any match, so that a long text is not searched from its start. */
const TAIL = 80;

/** After one of these a price is part of the sentence. */
const LEADS_TO_PRICE =
  wordSet(`is are was were be it's that's cost costs pay paid owe have has need spent me you him her us them
  of for to at from by with and or than about over under only just around the a save
  es son era eran fue fueron cuesta cuestan costo vale valen pague pago pagar debo debe tengo tiene sale
  de por para en con y o que desde hasta entre solo unos los las la el ahorre ahorra`);

/** The price that follows a dish or an article, with the gap before it, or "" where there is none. */
export function priceAtEnd(line: string): string {
  const tail = line.slice(-TAIL);
  const price = /\d/.test(tail) ? PRICES_AT_END.exec(tail) : null;
  if (!price) return '';
  const lastWord = foldedWordsOf(tail.slice(0, price.index)).at(-1) ?? '';
  return LEADS_TO_PRICE.has(lastWord) ? '' : price[0];
}
