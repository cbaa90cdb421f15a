import type { Language } from '@lorito/contract';
import type { FailureCode } from './failures';
import type { TranslatedText, TurnPlace } from './history';

/** A turn of the conversation under way. With neither a translation nor a failure, it is being translated. */
export interface LiveTurn extends TurnPlace {
  language: Language;
  text: string;
  translation?: TranslatedText;
  failure?: FailureCode;
}

/** The turn that a half shows in large type: the latest that was translated for its reader. */
export function latestFor(reader: Language, turns: LiveTurn[]): LiveTurn | undefined {
  return turns.findLast(({ translation }) => translation?.targetLang === reader);
}

export function hasNotice({ failure, translation }: LiveTurn): boolean {
  return Boolean(failure ?? translation?.warnings.length);
}

export function failedTurns(turns: LiveTurn[]): LiveTurn[] {
  return turns.filter(({ failure }) => failure);
}

/** A mic belongs to a language, so it stays with its speaker when the halves are swapped. */
export function micIdFor(language: Language): string {
  return `conversation-${language}`;
}
