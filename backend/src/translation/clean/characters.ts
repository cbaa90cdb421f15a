import { stripVTControlCharacters } from 'node:util';
import { EMOJI, OTHER_SCRIPT } from '../protect/scripts';

const LOOKALIKES = new Map(
  Object.entries({
    "'": '‘’‚‛′ʼ´',
    '"': '“”„‟″',
    '-': '‐‑‒−',
    '/': '⁄∕',
    '...': '…',
    '°': '˚',
    '°C': '℃',
    '°F': '℉',
  }).flatMap(([plain, fancy]) => Array.from(fancy, (character) => [character, plain])),
);
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡxʏᴢ';

const PLAIN = /^[\t\n\r -~¡¿À-ÿ€]*$/;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}\ufffc]|(?![\t-\r\x85])\p{Cc}/u;
/** Full-width, mathematical, circled and squared letters, and ligatures. */
const STYLED =
  /[\uff01-\uff5e\uffe0\uffe1\u{1d400}-\u{1d7ff}Ⓐ-ⓩ\u{1f130}-\u{1f149}\ufb00-\ufb06ℂℊ-ℎℐ-ℓℕℙ-ℝℤℨℬℭℯ-ℱℳℴ㎍-㎏㎖㎜-㎞]/u;
const FRACTION = /(\d?)([⅐-⅞])/g;
/** Emoji and other scripts match first and whole, because their joiners and wide marks are part of them. */
const UNUSUAL = new RegExp(`(${EMOJI}|${OTHER_SCRIPT})|[^\\t-\\r -~]`, 'gu');
const MARKED_LETTER = /(\p{Script=Latin}[\u0300-\u036f]{1,3})[\u0300-\u036f]*/gu;

/** Gives each letter and mark its one plain form, and drops terminal codes and what cannot be seen. White space stays. */
export function cleanCharacters(text: string): string {
  if (PLAIN.test(text)) return text;
  return stripVTControlCharacters(text)
    .replace(/\u03bc(?=[glmL]\b)/g, 'µ')
    .replace(FRACTION, (_, whole: string, part: string) => `${whole} ${part.normalize('NFKC')}`.trimStart())
    .replace(UNUSUAL, (character, kept?: string) => kept ?? plainForm(character))
    .replace(MARKED_LETTER, (_, letter: string) => letter.normalize().replace(/\p{M}/gu, ''));
}

function plainForm(character: string): string {
  if (INVISIBLE.test(character)) return '';
  if (STYLED.test(character)) return character.normalize('NFKC');
  const place = SMALL_CAPITALS.indexOf(character);
  return place >= 0 ? ALPHABET[place] : (LOOKALIKES.get(character) ?? character);
}
