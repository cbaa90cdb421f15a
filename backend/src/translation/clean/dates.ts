import type { Language } from '@lorito/contract';
import { MONTHS } from '../numbers/calendar';

const DATE = /(?<![\d/.-])(0?[1-9]|1[0-2])([/.-])(0?[1-9]|1[0-2])\2((?:19|20)\d\d|(?<=\/)\d\d)(?![/.-]?\d)/g;

/**
 * Names the month of a date such as 03/04/2025, which the reader would otherwise take for another day.
 * English is read month first and Spanish day first. A date that can be read only one way stays as it is.
 */
export function spellDates(text: string, readAs: Language, writeIn: Language): string {
  return text.replace(DATE, (date, first: string, _, second: string, year: string) => {
    const [day, month] = (readAs === 'es' ? [first, second] : [second, first]).map(Number);
    if (day === month) return date;
    const name = MONTHS[writeIn][month - 1];
    return writeIn === 'es' ? `${day} de ${name} de ${year}` : `${name} ${day}, ${year}`;
  });
}

export function ambiguousDates(text: string): string[] {
  return (text.match(DATE) ?? []).filter((date) => spellDates(date, 'en', 'en') !== date);
}
