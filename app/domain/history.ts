import type { Language, Warning } from '@lorito/contract';

export type SourceType = 'text' | 'voice' | 'camera' | 'conversation';
export type HistoryFilter = 'all' | 'starred' | SourceType;
export type Side = 'top' | 'bottom';

/** A text and what it became. */
export interface TranslatedText {
  sourceLang: Language;
  targetLang: Language;
  sourceText: string;
  targetText: string;
  warnings: Warning[];
}

/** What a screen hands over to be saved. */
export interface TranslationDraft extends TranslatedText {
  sourceType: Exclude<SourceType, 'conversation'>;
  imagePath?: string;
}

/** One history entry. Times are ISO strings. */
export interface Translation extends TranslatedText {
  id: string;
  sourceType: SourceType;
  starred: boolean;
  conversationId: string | null;
  /** Relative, because iOS moves the app's folder at each update. */
  imagePath: string | null;
  createdAt: string;
  starredAt: string | null;
}

export interface TurnPlace {
  side: Side;
  order: number;
}

export interface Turn extends Translation, TurnPlace {
  conversationId: string;
}

export interface Conversation {
  id: string;
  topLang: Language;
  bottomLang: Language;
  startedAt: string;
  endedAt: string | null;
  turnCount: number;
}
