import { otherLanguage } from '@lorito/contract';
import type { Referee } from '../engines/translation/teamwork';
import { read } from './check/reading';
import type { Dictionary } from './dictionary';
import type { Glossary } from './glossary';
import { harmOf, judge } from './repair/attempt';
import { suits } from './suits';

export function createReferee(dictionary: Dictionary, glossary: Glossary): Referee {
  return {
    suits: (sentence, translation) => suits(sentence, translation, { dictionary, glossary }),
    harm: ({ text, target, hints = [] }, candidate) =>
      harmOf(judge(read(text, otherLanguage(target)), hints, candidate)),
  };
}
