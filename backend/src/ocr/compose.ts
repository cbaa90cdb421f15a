import { otherLanguage, type Language } from '@lorito/contract';
import { sum } from '../engines/ocr/numbers';
import { CONFIDENCE } from '../engines/ocr/reader';
import type { Dictionary } from '../translation/dictionary';
import { guessLanguage } from '../translation/language-guess';
import { layOut, type Block } from './layout';
import { mendBlock } from './mending';
import { withoutLastDot, withoutStrayMarks } from './mending/marks';
import { isNutritionLabel, mendGrams, unlikelyGrams } from './mending/units';
import { withoutNoise } from './noise';
import type { PrintedLine } from './print';

export interface TextBlock extends Pick<Block, 'box' | 'look'> {
  text: string;
  /** The photo's own, except on a bilingual sign. */
  language: Language;
  /** Numbers that the reader was not sure of. */
  doubts: string[];
}

/**
 * A photo is in a language if this share of its letters are. One that is in both is translated the way that
 * was asked.
 */
const TELLING_SHARE = 0.22;

/** From a reader's lines to finished blocks in reading order, and the language to translate them from. */
export function compose(
  lines: PrintedLine[],
  expected: Language,
  { knows, spellings }: Dictionary,
): { blocks: TextBlock[]; source: Language } {
  const texts = lines.map(({ text }) => withoutStrayMarks(text));
  const hasWholePrices =
    texts.some((text) => text.includes('\t')) && !texts.some((text) => /\d[.,]\d/.test(text));
  const tidy = lines.map((line, i) => ({
    ...line,
    text: hasWholePrices ? withoutLastDot(texts[i]) : texts[i],
  }));
  const guess = (text: string): Language | undefined => guessLanguage(text, knows);
  const laidOut = layOut(
    withoutNoise(tidy, (word) => knows(word, 'es') || knows(word, 'en')),
    guess,
  ).map((block) => ({
    ...block,
    language: guess(block.rows.join(' ')),
  }));

  const { source, isBilingual } = languageOf(laidOut, expected);
  const hasNutrients = tidy.some(({ text }) => isNutritionLabel(text));
  const blocks = laidOut.map(({ rows, lines, box, look, language: guessed }) => {
    const language = isBilingual ? (guessed ?? source) : source;
    const mended = mendBlock(rows, language, (word) => spellings(word, language));
    const text = hasNutrients ? mendGrams(mended) : mended;
    const doubts = new Set([...doubtfulNumbers(lines, text), ...(hasNutrients ? unlikelyGrams(text) : [])]);
    return { text, box, look, language, doubts: [...doubts] };
  });
  return { blocks, source };
}

function languageOf(
  blocks: { rows: string[]; language?: Language }[],
  expected: Language,
): { source: Language; isBilingual: boolean } {
  const [asked, other, either] = [expected, otherLanguage(expected), undefined].map((language) =>
    sum(
      blocks
        .filter((block) => block.language === language)
        .map(({ rows }) => rows.join().replace(/\P{L}/gu, '').length),
    ),
  );
  const enough = TELLING_SHARE * (asked + other + either);
  const isBilingual = asked > enough && other > enough;
  return { source: other > enough && !isBilingual ? otherLanguage(expected) : expected, isBilingual };
}

function doubtfulNumbers(lines: PrintedLine[], text: string): string[] {
  const doubted = lines.filter(({ confidence }) => confidence <= CONFIDENCE.doubtful);
  const numbers = text.match(/\d+([.,:]\d+)*/g) ?? [];
  return numbers.filter((number) => doubted.some((line) => line.text.includes(number)));
}
