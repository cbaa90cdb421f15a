import type { Hint } from '../../engines/translation/engine';
import { answerKeys, findAnswer, type Answer, type AnswerOptions } from './answers';
import { readEntries, type Phrase } from './entries';
import { findHints, hintKeys, type HintOptions } from './hints';
import { composeDish } from './menu';
import { indexPhrases } from './phrase-index';

export type { Answer, Hint };

export interface Glossary {
  /** The translation of a text that is one entry as a whole, with the text's capitals and end punctuation. */
  answer(text: string, options: AnswerOptions): Answer | undefined;
  /** The translation of a menu's line that joins listed foods. */
  dish(line: string, options: AnswerOptions): string | undefined;
  /** Up to three terms of a sentence for the model, longest first, each as the sentence writes it. */
  hints(sentence: string, options: HintOptions): Hint[];
}

export function loadGlossary(folder: string): Glossary {
  return createGlossary(readEntries(folder));
}

export function createGlossary(phrases: Phrase[]): Glossary {
  const answers = indexPhrases(phrases, answerKeys);
  const terms = indexPhrases(phrases, hintKeys);
  return {
    answer: (text, options) => findAnswer(answers, text, options),
    dish: (line, options) => composeDish(answers, line, options),
    hints: (sentence, options) => findHints(terms, sentence, options),
  };
}
