import { isUnitSymbol } from '../numbers/units';

/** Letters that belong to the number before them, as in "3rd", "9am" and "2x1". */
const NUMBER_SUFFIX = /^(?:st|nd|rd|th|s|[ap]m|x|k|er[oa]?|[drtvmn][oa]|[oa])$/i;
const NAMED_WITH_A_NUMBER = /^(?:[a-z]{4,}-?\d\d?|\d[a-z]{4,}|SARS-CoV-\d)$/i;

/** Letters and digits that identify something, such as a booking. "500mg" and "5-year-old" are not codes. */
export function isCode(word: string): boolean {
  if (!/\d/.test(word) || NAMED_WITH_A_NUMBER.test(word)) return false;
  return [...word.matchAll(/(\d?)([a-z]+)(?=(\d?))/gi)].some(([, before, letters, after]) => {
    if (before) return !NUMBER_SUFFIX.test(letters) && !isUnitSymbol(letters);
    return after !== '' || (word.startsWith(letters) && /^[A-Z]+$/.test(letters));
  });
}

const AMOUNT = /^(?:\d{1,2}(?:[ .]\d{3})+|\d{3}(?:[ .]\d{3})*[ .]000|[\d ]+\.\d+|\d+0000)$/;
const DATE = /^\d\d?([.-])\d\d?\1\d{4}$/;
const RANGE = /^(?:[12]\d{3}[ -][12]\d{3}|[\d.]+0-[\d.]+00|\d\d?\.\d\d[ -]\d\d?\.\d\d)$/;

/** Also true of card and account numbers: any long run of digits that is not an amount, a date or a range. */
export function isPhoneNumber(text: string): boolean {
  return text.replace(/\D/g, '').length >= 7 && ![AMOUNT, DATE, RANGE].some((other) => other.test(text));
}
