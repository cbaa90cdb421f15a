/**
 * Measures the check on reference translations: how often it warns on a sound one, and how often it catches a
 * fault planted in one that it passed.
 *
 *   npm run measure:check -- [--show sound|KIND] PAIRS.tsv…
 *
 * Each line of a file is English, a tab, and Spanish. --show prints the false alarms, or one kind's misses.
 */
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { otherLanguage, type Warning } from '@lorito/contract';
import { findFaults } from '../../backend/src/translation/check';
import { read } from '../../backend/src/translation/check/reading';
import { cleanCharacters } from '../../backend/src/translation/clean/characters';
import { cleanSentence, tidyPunctuation } from '../../backend/src/translation/clean/sentence';
import { FAULTS, type Pair } from './planted-faults';

const { values, positionals: files } = parseArgs({
  allowPositionals: true,
  options: { show: { type: 'string' } },
});
if (files.length === 0)
  throw new Error('Name a file of reference pairs: English, a tab, and Spanish on each line.');

const tallies = new Map<string, { warned: number; of: number }>();

function count(rows: string[], warned: boolean): void {
  for (const row of rows) {
    const tally = tallies.get(row) ?? { warned: 0, of: 0 };
    tallies.set(row, { warned: tally.warned + Number(warned), of: tally.of + 1 });
  }
}

function pairsIn(file: string): Pair[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.includes('\t'))
    .flatMap((line): Pair[] => {
      const [en, es] = cleanCharacters(line).split('\t').map(tidyPunctuation);
      return [
        { source: en, translation: es, target: 'es' },
        { source: es, translation: en, target: 'en' },
      ];
    });
}

for (const file of files) {
  for (const [place, pair] of pairsIn(file).entries()) {
    // A line's two directions share a seed, or each would get only odd or only even ones.
    const seed = Math.floor(place / 2);
    const language = otherLanguage(pair.target);
    const source = read(cleanSentence(pair.source, language), language);
    const check = (text: string): Warning[] => findFaults(source, { text, finished: true });

    const alarms = check(pair.translation);
    count([`sound: ${basename(file)}`, 'sound: all'], alarms.length > 0);
    if (alarms.length > 0) {
      if (values.show === 'sound')
        console.log(`${alarms[0].kind} [${alarms[0].excerpt}] ${pair.source} → ${pair.translation}`);
      continue;
    }
    for (const [kind, plant] of Object.entries(FAULTS)) {
      const faulty = plant(pair, seed);
      if (faulty === undefined || faulty === pair.translation) continue;
      const caught = check(faulty).length > 0;
      count([`planted: ${kind}`, 'planted: all'], caught);
      if (!caught && values.show === kind) console.log(`${pair.source} → ${faulty}`);
    }
  }
}

console.table(
  Object.fromEntries(
    [...tallies]
      .sort()
      .map(([row, { warned, of }]) => [
        row,
        { warned, of, percent: Number(((100 * warned) / of).toFixed(1)) },
      ]),
  ),
);
