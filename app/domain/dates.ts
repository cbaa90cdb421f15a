import type { Language } from '@lorito/contract';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayThisYear: { weekday: 'long', month: 'long', day: 'numeric' },
  dayAnyYear: { year: 'numeric', month: 'long', day: 'numeric' },
  shortDay: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Making a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function wallClock(date: Date): Date {
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** Numbers the days of the phone's own calendar, so that yesterday is one less than today. */
export function localDay(date: Date): number {
  return Math.floor(wallClock(date).getTime() / DAY_MS);
}

export function nextMidnight(date: Date): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1);
}

/** Local time as `2027-01-31 14:05`, which spreadsheets read as a date in every country. */
export function spreadsheetTime(date: Date): string {
  return wallClock(date).toISOString().slice(0, 16).replace('T', ' ');
}

/** In the app's language, and by the customs of the phone's region where that speaks it. */
export function formatDate(date: Date, style: keyof typeof STYLES, language: Language): string {
  // A formatter keeps the time zone that it was made in, and a traveller's changes.
  const key = `${style} ${language} ${date.getTimezoneOffset()}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, STYLES[style]);
    if (!formatter.resolvedOptions().locale.startsWith(language)) {
      formatter = new Intl.DateTimeFormat(language, STYLES[style]);
    }
    formatters.set(key, formatter);
  }
  return formatter.format(date);
}

/** `recentDays` are the words for today and yesterday. Any other day is a date. */
export function nameDay(date: Date, now: Date, language: Language, recentDays: string[]): string {
  const name =
    recentDays[localDay(now) - localDay(date)] ??
    formatDate(date, date.getFullYear() === now.getFullYear() ? 'dayThisYear' : 'dayAnyYear', language);
  return name[0].toUpperCase() + name.slice(1);
}
