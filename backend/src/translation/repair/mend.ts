import { fold, otherLanguage } from '@lorito/contract';
import { longestRepetition } from '../check/loops';
import { matchNumbers } from '../check/numbers';
import type { Quantity } from '../check/quantities';
import { read, type Reading } from '../check/reading';
import { writeNumeral } from '../numbers/numerals';
import { PLACEHOLDER, placeholdersIn } from '../protect/placeholders';
import { anyOf, replaceSpans, trailing, whole } from '../words';

/** With these, a right translation may hold another number: "two dozen" is 24, and "5 grand" is 5000. */
const RESTATES = new RegExp(
  `${whole(
    anyOf(`dozens? decades? centur(?:y|ies) grand pairs? half quarters? thirds? stone
      docenas? decenas? decadas? siglos? pares medi[oa] cuartos? tercios? quincenas? [a-z]+mestres? lucas`),
  )}|\\d ?[kmb]\\b| (?:and|or|to|y|o|a) [a-z]+ (?:hundred|thousand|mil)\\b`,
);

/** Writes the source's number over one that the model miscopied, where it is plain which became which. */
export function mendNumbers(source: Reading, translation: string): string {
  const target = otherLanguage(source.language);
  const { missing, invented } = matchNumbers(source, read(translation, target));
  // Several numbers in words may be a rewording, as "ten to five" is of "4:50".
  const forms: Quantity['form'][] = missing.length === 1 ? ['digits', 'words'] : ['digits'];
  if (
    missing.length !== invented.length ||
    RESTATES.test(fold(`${source.text} ${translation}`)) ||
    ![...missing, ...invented].every(({ form }) => forms.includes(form))
  ) {
    return translation;
  }
  const inDigits = ({ start, end, values }: Quantity): string => {
    const written = source.text.slice(start, end);
    if (!/[a-z]/i.test(written)) return written;
    return writeNumeral({ whole: String(values[0]), decimals: '', grouped: values[0] > 9999 }, target);
  };
  return replaceSpans(
    translation,
    invented.map(({ start, end }, index) => ({ start, end, text: inDigits(missing[index]) })),
  );
}

/** A placeholder that is doubled or made up stands for one that is lost, or else goes. */
export function mendPlaceholders(source: string, translation: string): string {
  const unused = new Set(placeholdersIn(source));
  const lost = lostPlaceholders(source, translation);
  return translation
    .replace(
      new RegExp(`( ?)(${PLACEHOLDER.source})`, 'g'),
      (written, space: string, placeholder: string) => {
        if (unused.delete(placeholder)) return written;
        return lost.length > 0 ? space + lost.shift() : '';
      },
    )
    .trimStart();
}

/** The last resort for what the model dropped: it goes at the end of the sentence. */
export function appendLostPlaceholders(source: string, translation: string): string {
  const ending = trailing(translation, /[.!?]/);
  return (
    [translation.slice(0, translation.length - ending.length), ...lostPlaceholders(source, translation)].join(
      ' ',
    ) + ending
  );
}

/** Says once what the model said three times or more. */
export function cutLoop(translation: string): string {
  const words = translation.split(' ');
  const loop = longestRepetition(words.map((word) => fold(word).replace(/[.,!?]/g, '')));
  if (!loop || loop.times < 3) return translation;
  return words.toSpliced(loop.start + loop.length, loop.length * (loop.times - 1)).join(' ');
}

function lostPlaceholders(source: string, translation: string): string[] {
  return placeholdersIn(source).filter((placeholder) => !translation.includes(placeholder));
}
