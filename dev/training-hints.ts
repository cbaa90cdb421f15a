/**
 * Prints the hints that the backend would give for each sentence of some training pairs, for `train.py --hints`.
 *
 *   npx tsx dev/training-hints.ts PAIRS.txt… > hints.json
 */
import { readFileSync } from 'node:fs';
import { otherLanguage, type Language } from '@lorito/contract';
import { everyWording } from '../backend/src/engines/translation/engine';
import { backendPath } from '../backend/src/paths';
import { loadDictionary } from '../backend/src/translation/dictionary';
import { loadGlossary } from '../backend/src/translation/glossary';
import { hintsFor } from '../backend/src/translation/hints';

type HintsBySentence = Record<string, [term: string, wordings: string[]][]>;

const dictionary = loadDictionary(backendPath('data', 'dictionary'));
const glossary = loadGlossary(backendPath('data', 'glossary'));
const pairs = process.argv
  .slice(2)
  .flatMap((file) => readFileSync(file, 'utf8').split('\n'))
  .map((line) => line.split('|'));

function hintsInto(target: Language, sentences: string[]): HintsBySentence {
  const options = { dictionary, glossary, source: otherLanguage(target), target, region: 'es-MX' } as const;
  const found: HintsBySentence = {};
  for (const sentence of sentences) {
    const hints = hintsFor(sentence, options);
    if (hints.length > 0) found[sentence] = hints.map((hint) => [hint.term, everyWording(hint)]);
  }
  return found;
}

const english = pairs.map(([sentence]) => sentence);
const spanish = pairs.flatMap(([, ...forms]) => forms);
console.log(JSON.stringify({ es: hintsInto('es', english), en: hintsInto('en', spanish) }));
