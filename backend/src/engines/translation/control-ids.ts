/** The pieces that no text can produce. They mirror training/tokens.py. */
export const CONTROL = {
  start: 0,
  pad: 1,
  end: 2,
  en: 4,
  es: 5,
  formal: 6,
  informal: 7,
  spain: 8,
} as const;

/** The most pieces that the model can read, and the most that it can write. */
export const MAX_PIECES = 128;

/** The pieces most often needed with no offer come first. One past these is written only when it is on offer. */
export const COMMON_PIECES = 4096;
