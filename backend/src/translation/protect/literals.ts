import { anyOf, withoutTrailing } from '../words';
import { isCode, isPhoneNumber } from './codes';
import { LITERAL, MASK, ORNAMENT } from './masks';
import { EMOJI, OTHER_SCRIPT } from './scripts';

export interface Protected {
  masked: string;
  /** Puts back what each mask in a text stands for. */
  unmask(text: string): string;
}

type MaskRange = typeof ORNAMENT | typeof LITERAL;

interface Rule {
  range: MaskRange;
  /** A quick test that spares most texts the pattern. */
  clue: RegExp;
  pattern: RegExp;
  /** The start of a match that is to be masked, if not all of it. */
  take?(match: string): string;
}

const ENDINGS =
  anyOf(`com org net edu gov gob info biz io app dev ai tv ly gl co uk us ca eu es mx ar cl pe ec uy cr gt
  pdf docx? xlsx? pptx? txt csv jpe?g png gif zip mp[34] html?`);
/** Shorter codes, such as "B12" or "14C", are words that the model knows how to place. */
const MIN_MASKED_CODE = 5;

const oneOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'gu');

const PRIVATE_USE = /[\ue000-\uf8ff]+/g;

const RULES: Rule[] = [
  // HTML tags and entities.
  {
    range: ORNAMENT,
    clue: /[<&]/,
    pattern: /<\/?[a-z][a-z\d]{0,9}(?: [a-z-]{1,20}=[^<>\n]{1,200})? ?\/?>|&#?\w{2,8};/g,
  },
  // Links, e-mail addresses, bare domains and file names, handles and hashtags, paths, snake_case.
  {
    range: LITERAL,
    clue: /[@#_\\/]|\.\w/,
    pattern: oneOf(
      String.raw`\b(?:[A-Za-z]{2,12}://|(?:www|WWW|Www)\.|mailto:)[^\s<>"]+`,
      String.raw`(?<![\p{L}\w.+-])[\p{L}\w.+-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}`,
      String.raw`(?<![\p{L}\w.-])(?:[\p{L}\w-]{1,63}\.){1,5}(?:[a-z]{2,6}/[^\s<>"]+|(?:${ENDINGS}|COM|ORG|NET|MX)(?![\p{L}\w]))(?<![ap]\.m\..{0,6})`,
      String.raw`(?<![\p{L}\w])(?:@[\p{L}_][\p{L}\w.]{0,63}|#\p{L}[\p{L}\w]{0,99})`,
      String.raw`(?<!\S)(?:[A-Z]:\\|~?/[\w.-]{1,64}/)\S+`,
      String.raw`(?<![\p{L}\w])[\p{L}\d]{1,40}(?:_[\p{L}\d]{1,40}){1,9}`,
    ),
    take: withoutSentenceMarks,
  },
  // `Code` and {template} fields.
  { range: LITERAL, clue: /[`{]/, pattern: /(?<!\w)`[^`\n]{1,200}`|\$?\{\{?[\w.]{1,40}\}\}?/g },
  // Initials such as "H&M".
  { range: LITERAL, clue: /&/, pattern: /\b[A-Z]{1,3}&[A-Z]{1,3}\b/g },
  // Words that the model cannot spell.
  {
    range: LITERAL,
    clue: /[\u0100-\u20ab\u20ad-\uffff]/,
    pattern: oneOf(
      OTHER_SCRIPT,
      // A word with a letter that the model lacks, such as "Łódź" or "CO₂".
      String.raw`(?<!\p{Script=Latin})[A-Za-zÀ-ÿ]{0,30}(?:(?![A-ÿ])\p{Script=Latin}|(?<=\p{L})[₀-₉™])[\p{Script=Latin}₀-₉]*`,
    ),
  },
  // Emoji, and whatever else is still outside Latin-1.
  {
    range: ORNAMENT,
    clue: /[\u0100-\u20ab\u20ad-\uffff]/,
    pattern: oneOf(String.raw`(?:(?![©®](?!\ufe0f))(?:${EMOJI})|[^\s -ÿ€–—\ue000-\uf8ff])+`),
  },
  // Emoticons.
  {
    range: ORNAMENT,
    clue: /[:;<^]|[xX]D/,
    pattern: /(?<!\S)(?:[:;]'?-?[()DPp/*]{1,3}|<3|[xX]D|\^_?\^)(?!\S)/g,
  },
  {
    range: LITERAL,
    clue: /\d/,
    pattern: /(?<![\p{L}\d-])[A-Za-z\d]{1,64}(?:-[A-Za-z\d]{1,64}){0,9}(?![\p{L}\d])/gu,
    take: (match) => (match.length >= MIN_MASKED_CODE && isCode(match) ? match : ''),
  },
  {
    range: LITERAL,
    clue: /\d\d/,
    pattern:
      /(?<![\w$€£]|\d[.,:/-])(?:\+\d{1,3}[ .-]?)?(?:\(\d{1,4}\)[ .-]?)?\d{1,24}(?:[ .-]\d{2,10}){0,7}(?![,:/]?\d)/g,
    take: (match) => (isPhoneNumber(match) ? match : ''),
  },
  // A bound, such as "<12". Without its sign it would say something else.
  { range: LITERAL, clue: /[<>]/, pattern: /(?<![^\s(])[<>]=?\d{1,9}(?![.,]?\d)/g },
  // No word of either language is this long.
  { range: LITERAL, clue: /\S{36}/, pattern: /(?<!\p{L})\p{L}{36,}/gu },
];

/** Masks whatever must come through unchanged. What is left is Latin-1, €, dashes and white space. */
export function protect(text: string): Protected {
  const originals = new Map<string, string>();
  const masks = new Map<string, string>();
  const nextFree = { [ORNAMENT]: ORNAMENT.charCodeAt(0), [LITERAL]: LITERAL.charCodeAt(0) };
  const unmask = (masked: string): string => masked.replace(MASK, (mask) => originals.get(mask) ?? mask);

  function maskOf(original: string, range: MaskRange): string {
    const mask = masks.get(original) ?? String.fromCharCode(nextFree[range]++);
    masks.set(original, mask);
    originals.set(mask, original);
    return mask;
  }

  // These go first, so that from here on whatever looks like a mask is one.
  let masked = text.replace(PRIVATE_USE, (match) => maskOf(match, ORNAMENT));
  for (const { range, clue, pattern, take } of RULES) {
    if (!clue.test(masked)) continue;
    masked = masked.replace(pattern, (match) => {
      const taken = take ? take(match) : match;
      // A match may hold the masks of earlier rules.
      return taken ? maskOf(unmask(taken), range) + match.slice(taken.length) : match;
    });
  }
  return { masked, unmask };
}

/** A link ends before the sentence's own punctuation, but keeps a bracket that it opened. */
function withoutSentenceMarks(link: string): string {
  return withoutTrailing(link, link.includes('(') ? /[.,;:!?'\]»*]/ : /[.,;:!?'\]»*)]/);
}
