import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The content of each .txt file in a folder, in the order of their names. */
export function readTextFiles(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => readFileSync(join(folder, name), 'utf8'));
}

/** The lines of a data file that are neither blank nor a comment. */
export function contentLines(file: string): string[] {
  return file.split(/\r?\n/).filter((line) => line !== '' && !line.startsWith('#'));
}
