import { everyWording, type Sentence } from '../engines/translation/engine';
import { addressesAsAsked } from './address';
import type { References } from './context';
import type { Glossary } from './glossary';
import { placeholdersIn } from './protect/placeholders';
import { foldedWordsOf, STEM_LETTERS, stemOf } from './words';

/** Where a term is less of its sentence than this, a model's fluency is worth more than our wording of it. */
const BINDING_SHARE = 1 / 3;

/** Whether a translation has the sentence's placeholders, form of address, region and hints. */
export function suits(
  sentence: Sentence,
  translation: string,
  { dictionary, glossary }: References,
): boolean {
  return (
    placeholdersIn(sentence.text).every((placeholder) => translation.includes(placeholder)) &&
    (!glossary || followsHints(sentence, translation, glossary)) &&
    (!dictionary || sentence.target === 'en' || addressesAsAsked(sentence, translation, dictionary))
  );
}

/** A hint binds where its term is much of the sentence, and wherever the other region's word was used. */
function followsHints(
  { text, region, hints = [] }: Sentence,
  translation: string,
  glossary: Glossary,
): boolean {
  const ignored = hints
    .filter((hint) => !everyWording(hint).some((wording) => says(translation, wording)))
    .map(({ term }) => term);
  if (ignored.some((term) => term.length >= BINDING_SHARE * text.length)) return false;
  if (ignored.length === 0 || !region) return true;
  return !glossary
    .hints(text, { source: 'en', region: region === 'es-ES' ? 'es-MX' : 'es-ES' })
    .some(({ term, meaning }) => ignored.includes(term) && says(translation, meaning));
}

/** A meaning is a lemma, so its words are looked for by their stems, and its little words not at all. */
function says(translation: string, meaning: string): boolean {
  const written = foldedWordsOf(translation);
  const words = foldedWordsOf(meaning);
  const weighty = words.filter(({ length }) => length >= STEM_LETTERS);
  return (weighty.length > 0 ? weighty : words)
    .map((word) => stemOf(word.replace(/(?<=...)[aei]r(?:se)?$/, '')))
    .every((stem) => written.some((word) => word.startsWith(stem)));
}
