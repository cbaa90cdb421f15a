import { otherLanguage, type Language } from '@lorito/contract';
import { sum } from '../engines/ocr/numbers';
import type { Dictionary } from '../translation/dictionary';
import { guessLanguage } from '../translation/language-guess';
import { layOut, type Block } from './layout';
import { mendBlock } from './mending';
import { withoutStrayMarks } from './mending/marks';
import { isNutritionLabel, mendGrams } from './mending/units';
import { withoutNoise } from './noise';
import type { PrintedLine } from './print';

export interface TextBlock extends Omit<Block, 'rows'> {
  text: string;
  /** Undefined where its words could belong to either language. */
  language: Language | undefined;
}

/** With this share of its text in the language asked for, a photo is bilingual, and the request stands. */
const BILINGUAL_SHARE = 0.25;

/** From a reader's lines to finished blocks in reading order, and the language to translate them from. */
export function compose(
  lines: PrintedLine[],
  expected: Language,
  { knows }: Dictionary,
): { blocks: TextBlock[]; source: Language } {
  const tidy = lines.map((line) => ({ ...line, text: withoutStrayMarks(line.text) }));
  const guess = (text: string): Language | undefined => guessLanguage(text, knows);
  const laidOut = layOut(
    withoutNoise(tidy, (word) => knows(word, 'es') || knows(word, 'en')),
    guess,
  ).map((block) => ({
    ...block,
    language: guess(block.rows.join(' ')),
  }));

  const [asked, other] = [expected, otherLanguage(expected)].map((language) =>
    sum(laidOut.filter((block) => block.language === language).map(({ rows }) => rows.join().length)),
  );
  const source = asked >= BILINGUAL_SHARE * (asked + other) ? expected : otherLanguage(expected);

  const hasNutrients = tidy.some(({ text }) => isNutritionLabel(text));
  const blocks = laidOut.map(({ rows, ...block }) => {
    const language = block.language ?? source;
    const text = mendBlock(rows, language, (word) => (knows(word, language) ? [word.toLowerCase()] : []));
    return { ...block, text: hasNutrients ? mendGrams(text) : text };
  });
  return { blocks, source };
}
