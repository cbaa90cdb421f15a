import type { Ribbon } from './ribbon';

/** Red, green and blue bytes, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Reading {
  text: string;
  /** From 0 to 1, on one scale for both readers: under 0.5 is mostly wrong, over 0.9 nearly always right. */
  confidence: number;
}

export interface TextLine extends Reading {
  ribbon: Ribbon;
}

/** Finds a picture's lines of text, at any angle and in no particular order. */
export type Reader = (picture: Picture, cancelled: () => boolean) => Promise<TextLine[]>;

export interface ReaderSetup {
  /** Where PP-OCR's files are. */
  modelFolder: string;
  /** How many cores one photo may use. */
  threads: number;
}
