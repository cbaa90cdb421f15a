import { LRUCache } from 'lru-cache';
import type { Sentence } from '../engines/translation/engine';
import type { Attempt } from './repair/attempt';

export type SentenceCache = LRUCache<string, Attempt>;

export const CACHE_LIFETIME_MS = 5 * 60_000;
const MAX_SENTENCES = 5_000;

/** These are users' words, so each is deleted when its time is up, and not merely when it is next asked for. */
export function createSentenceCache(): SentenceCache {
  return new LRUCache({ max: MAX_SENTENCES, ttl: CACHE_LIFETIME_MS, ttlAutopurge: true });
}

/** Translates each distinct sentence once, and none that the cache holds from the same model. */
export async function translateOnce(
  sentences: Sentence[],
  model: string,
  cache: SentenceCache | undefined,
  translate: (sentences: Sentence[]) => Promise<Attempt[]>,
): Promise<Attempt[]> {
  const keys = sentences.map((sentence) => JSON.stringify([model, sentence]));
  const known = new Map<string, Attempt>();
  const wanted = new Map<string, Sentence>();
  keys.forEach((key, index) => {
    const cached = cache?.get(key);
    if (cached) known.set(key, cached);
    else wanted.set(key, sentences[index]);
  });

  const attempts = wanted.size > 0 ? await translate([...wanted.values()]) : [];
  [...wanted.keys()].forEach((key, index) => {
    known.set(key, attempts[index]);
    // A copy, because a slice of a string keeps the whole text that it was cut from in memory.
    cache?.set(key, structuredClone(attempts[index]));
  });
  return keys.map((key) => known.get(key)!);
}
