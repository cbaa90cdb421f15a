import type { Language } from '@lorito/contract';
import type { Settings } from './settings';

export type Region = Settings['esVoice'] | Settings['enVoice'];

const OTHER_AMERICAN_COUNTRIES = 'CO PE CR GT EC PA SV HN NI BO VE PR DO CU CL PY AR UY'.split(' ');

/** The locales that count as each region, best first. Android often has es-US and no es-MX. */
const REGION_LOCALES: Record<Region, string[]> = {
  'es-MX': ['es-MX', 'es-US', 'es-419', ...OTHER_AMERICAN_COUNTRIES.map((country) => `es-${country}`)],
  'es-ES': ['es-ES', 'es'],
  'en-US': ['en-US'],
  'en-GB': ['en-GB'],
};

export function regionFor(language: Language, settings: Settings): Region {
  return language === 'es' ? settings.esVoice : settings.enVoice;
}

/** Engines also write es_MX, es-mx and en-GB-x-rp. */
function tidyLocale(locale: string): string {
  const [language, country] = locale.split(/[-_]/);
  return language.toLowerCase() + (country ? `-${country.toUpperCase()}` : '');
}

export function isInLanguage(locale: string, region: Region): boolean {
  return tidyLocale(locale).split('-')[0] === region.split('-')[0];
}

export function isInRegion(locale: string, region: Region): boolean {
  return REGION_LOCALES[region].includes(tidyLocale(locale));
}

/** 0 for the region's own locale, and greatest for any outside the region. */
export function distanceFrom(region: Region, locale: string): number {
  const locales = REGION_LOCALES[region];
  return isInRegion(locale, region) ? locales.indexOf(tidyLocale(locale)) : locales.length;
}
