/**
 * From protecting to restoring, one private-use character stands for each thing that must come through unchanged.
 * The user's own private-use characters are masked too, so nothing else in a text can be taken for a mask.
 * Each range has room for more things than a text of the longest length can hold.
 */

/** Emoji and symbols, which play no part in a sentence's grammar. */
export const ORNAMENT = '\ue100-\uebff';
/** Links, codes, phone numbers and words of other scripts, which play the part of a noun. */
export const LITERAL = '\uec00-\uf8ff';

export const MASK = new RegExp(`[${ORNAMENT}${LITERAL}]`, 'g');
