import type { Translation, TranslationDraft } from './history';

const REPEAT_WINDOW_MS = 60_000;

/** True when the draft says again what the newest entry said within the last minute, and may take its place. */
export function repeats(draft: TranslationDraft, newest: Translation, now: Date): boolean {
  const age = now.getTime() - Date.parse(newest.createdAt);
  const wouldRewriteStarred = newest.starred && newest.targetText !== draft.targetText;
  return (
    newest.sourceText === draft.sourceText &&
    newest.sourceLang === draft.sourceLang &&
    newest.conversationId === null &&
    age >= 0 &&
    age < REPEAT_WINDOW_MS &&
    !wouldRewriteStarred
  );
}

/** The entry after a repeat. One that has a photo keeps it, and so stays a camera entry. */
export function mergeRepeat(draft: TranslationDraft, entry: Translation): Translation {
  const origin = entry.imagePath ? entry : draft;
  return {
    ...entry,
    targetText: draft.targetText,
    warnings: draft.warnings,
    sourceType: origin.sourceType,
    imagePath: origin.imagePath ?? null,
  };
}
