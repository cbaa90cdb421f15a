import { useCallback } from 'react';
import type { TranslationDraft } from '@/domain/history';
import type { Services } from '@/services';
import { setTextStarred } from '@/stores/history';
import { useHistoryQuery } from './useHistoryQuery';

/** The star of a result or a phrase, which may not be in the history yet. */
export function useTextStar(draft: TranslationDraft): { starred: boolean; onToggle: () => void } {
  const { sourceLang, sourceText, targetText } = draft;
  const query = useCallback(
    ({ history }: Services) => history.isTextStarred({ sourceLang, sourceText, targetText }),
    [sourceLang, sourceText, targetText],
  );
  const { data: starred = false } = useHistoryQuery(query);
  return { starred, onToggle: () => setTextStarred(draft, !starred) };
}
