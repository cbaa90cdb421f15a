import type { Box } from '@lorito/contract';

/** Red, green and blue bytes, row by row. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  box: Box;
  /** From 0 to 1. */
  confidence: number;
}

/** Finds a picture's lines of text, at any angle and in no particular order. */
export type Reader = (picture: Picture, cancelled: () => boolean) => Promise<TextLine[]>;

export interface ReaderSetup {
  /** Where PP-OCR's files are. */
  modelFolder: string;
  /** How many cores one photo may use. */
  threads: number;
}
