export const MEGABYTE = 1024 * 1024;

/** What one request may hold. Characters are Unicode code points. */
export const LIMITS = {
  textCharacters: 5_000,
  texts: 500,
  requestCharacters: 20_000,
  /** Fits `requestCharacters` even when each is written as a pair of JSON escapes. */
  jsonBytes: 256 * 1024,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 25_000_000,
  /** The app scales a photo down to this before sending it, and the backend reads none larger. */
  photoLongSide: 2_000,
} as const;
