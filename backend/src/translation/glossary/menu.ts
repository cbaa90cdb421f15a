import type { Language } from '@lorito/contract';
import { capitaliseLike } from '../words';
import { type AnswerOptions, MAX_LENGTH } from './answers';
import { forRegion, type MenuRole } from './entries';
import type { PhraseIndex } from './phrase-index';
import { isSpellingOf, keyOf } from './spelling';

const LINKS: Record<Language, Record<string, string>> = {
  en: { with: 'con', without: 'sin', and: 'y', '&': 'y', or: 'o' },
  es: { con: 'with', sin: 'without', y: 'and', e: 'and', o: 'or', u: 'or' },
};

/** English puts "grilled" before the food, but "in garlic sauce" after it. */
const FOLLOWS_FOOD = /^(?:in|with|au) /;
/** Any other Spanish way of cooking would have to agree with its food. */
const NEVER_AGREES = /^(?:a|al|en) /;
/** Beside their length, this bounds the ways in which a line can be cut into foods. */
const MOST_WORDS = 16;

/** A menu's line that is made wholly of listed foods and ways of cooking: "merluza al vapor con arroz y ensalada". */
export function composeDish(
  index: PhraseIndex,
  line: string,
  { source, region }: AnswerOptions,
): string | undefined {
  if (line.length > MAX_LENGTH || !/^[\p{L} ,&'-]+$/u.test(line)) return undefined;

  function listed(words: string[], role: MenuRole): string | undefined {
    if (words.includes(',')) return undefined;
    const text = words.join(' ');
    const phrases = index[source]
      .get(keyOf(text))
      ?.filter((phrase) => phrase.role === role && isSpellingOf(text, phrase.formal));
    return phrases?.length ? forRegion(forRegion(phrases, region).translations, region).formal : undefined;
  }

  function cookedFood(words: string[]): string | undefined {
    for (let cut = 1; cut < words.length; cut++) {
      const halves = [words.slice(0, cut), words.slice(cut)];
      if (source === 'en') halves.reverse();
      const food = listed(halves[0], 'food');
      const cooking = food && listed(halves[1], 'cooking');
      if (!cooking) continue;
      if (source === 'en') return NEVER_AGREES.test(cooking) ? `${food} ${cooking}` : undefined;
      return FOLLOWS_FOOD.test(cooking) ? `${food} ${cooking}` : `${cooking} ${food}`;
    }
    return undefined;
  }

  /** The longest first food wins, so that "arroz con leche" stays one dish. */
  function foods(words: string[]): string | undefined {
    for (let end = words.length; end > 0; end--) {
      const link = end < words.length ? linkFor(words[end], source) : '';
      if (link === undefined) continue;
      const first = listed(words.slice(0, end), 'food') ?? cookedFood(words.slice(0, end));
      const rest = first && link && foods(words.slice(end + 1));
      if (rest !== undefined) return first + link + rest;
    }
    return undefined;
  }

  const words = line.toLowerCase().match(/,|[^ ,]+/g) ?? [];
  const dish = words.length <= MOST_WORDS ? foods(words) : undefined;
  return dish && capitaliseLike(line, dish.replace(/ y (?=h?i(?!e))/g, ' e ').replace(/ o (?=h?o)/g, ' u '));
}

function linkFor(word: string, source: Language): string | undefined {
  if (word === ',') return ', ';
  return Object.hasOwn(LINKS[source], word) ? ` ${LINKS[source][word]} ` : undefined;
}
