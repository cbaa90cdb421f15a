/** Sources of patterns that need the `u` flag. */

const OTHER_LETTER = String.raw`[^\P{L}\p{Script=Latin}\p{Script=Common}]`;

/** A stretch of another script, with the spaces and punctuation inside it. */
export const OTHER_SCRIPT = String.raw`${OTHER_LETTER}(?:[ \p{P}]{0,3}${OTHER_LETTER}|[\p{M}\p{Lm}\u3001-\u303f\uff01-\uff0f\uff1a-\uff1f،؟।]|\u200c|\u200d)*`;

/** One emoji, with its skin tone, its tags and whatever is joined to it. */
export const EMOJI = String.raw`[\d#*]\ufe0f?\u20e3|(?!Ⓜ(?!\ufe0f))\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\p{Variation_Selector}|[\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*`;
