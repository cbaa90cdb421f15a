import { fold } from '@lorito/contract';

/** The spelling under which a word is filed: lower case, plain apostrophes and single spaces. */
export function plainSpelling(text: string): string {
  return text.normalize().toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

export function withoutSurroundingPunctuation(text: string): string {
  return /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/su.exec(text)?.[0] ?? '';
}

/** An accent may be left out, but one that was typed counts: "peña" is not "pena". */
export function lacksOnlyAccents(typed: string, spelling: string): boolean {
  return (
    typed.length === spelling.length &&
    [...spelling].every((letter, at) => typed[at] === letter || typed[at] === fold(letter))
  );
}
