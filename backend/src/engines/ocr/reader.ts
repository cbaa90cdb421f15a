import type { Ribbon } from './ribbon';

/** Red, green and blue bytes, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/**
 * Marks on the scale that both readers share. Under `legible` a line is mostly wrong, and over `sure`
 * nearly always right.
 */
export const CONFIDENCE = { legible: 0.5, doubtful: 0.75, sure: 0.85 };

export interface Reading {
  text: string;
  /** From 0 to 1. */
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
