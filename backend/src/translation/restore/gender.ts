import { fold } from '@lorito/contract';
import { anyOf, capitaliseLike, whole } from '../words';

const pattern = (words: string): RegExp => new RegExp(whole(anyOf(words)));

const WOMAN =
  pattern(`she her mrs ms miss lady woman girl wife mother mom daughter sister aunt niece girlfriend
  grandmother grandma granddaughter waitress landlady`);
const MAN = pattern(`he him his mr sir gentleman man boy husband father dad son brother uncle nephew boyfriend
  grandfather grandpa grandson waiter landlord doctor driver`);
const UNSAID_SUBJECT = /^(?:\w+,? ){0,2}he\b/i;
const FEMININE: Record<string, string> = { he: 'she', his: 'her', himself: 'herself' };

/**
 * Spanish leaves its subject unsaid, and the model, which sees one sentence, then guesses "he".
 * That becomes "she" when the sentence before spoke of a woman and of no man.
 */
export function carryGender(before: string, spanish: string, english: string): string {
  if (!UNSAID_SUBJECT.test(english) || /(?:^|\P{L})él(?:\P{L}|$)|^el /iu.test(spanish)) return english;
  if (!WOMAN.test(fold(before)) || MAN.test(fold(before))) return english;
  return english.replace(/\b(?:he|his|himself)\b/gi, (word) =>
    capitaliseLike(word, FEMININE[word.toLowerCase()]),
  );
}
