import { distanceFrom, isInLanguage, isInRegion, type Region } from './locales';

export interface Voice {
  id: string;
  locale: string;
  quality: 'enhanced' | 'plain' | 'novelty';
  /** Its maker's server does the speaking: slower, silent with no signal, and the text leaves the phone. */
  remote: boolean;
}

const QUALITY_ORDER = { enhanced: 0, plain: 1, novelty: 2 };
const SLOW_SHARE = 0.6;

function drawbacks({ locale, quality, remote }: Voice, region: Region): number[] {
  return [
    Number(!isInRegion(locale, region)),
    Number(quality === 'novelty'),
    Number(remote),
    distanceFrom(region, locale),
    QUALITY_ORDER[quality],
  ];
}

/** The voices that speak the region's language, best first. Equals keep the engine's order. */
export function rankVoices(voices: Voice[], region: Region): Voice[] {
  return voices
    .filter((voice) => isInLanguage(voice.locale, region))
    .map((voice) => ({ voice, marks: drawbacks(voice, region) }))
    .sort((a, b) => a.marks.map((mark, index) => mark - b.marks[index]).find(Boolean) ?? 0)
    .map(({ voice }) => voice);
}

/** Slow is slow for a learner whatever the setting, and always slower than the setting. */
export function slowRate(rate: number): number {
  return Math.min(rate, 1) * SLOW_SHARE;
}
