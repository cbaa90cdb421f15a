import type { Language } from '@lorito/contract';
import { useCallback, useState } from 'react';
import type { LiveTurn } from '@/domain/conversation';
import { addTurn, translateTurn, useConversation } from '@/stores/conversation';
import { leaveListening } from '@/stores/listening';
import { withinLimit } from '@/stores/textLimit';

export interface TurnEditor {
  /** What is being written: a new turn, or an earlier one's correction. Null while the editor is closed. */
  subject: 'new' | LiveTurn | null;
  text: string;
  open: (subject: 'new' | LiveTurn) => void;
  change: (text: string) => void;
  send: () => void;
  close: () => void;
}

/** Typing on one half. What was typed is still there if the editor is closed and opened again. */
export function useTurnEditor(language: Language): TurnEditor {
  const [subject, setSubject] = useState<TurnEditor['subject']>(null);
  const corrected = subject === 'new' ? null : subject;
  const draftKey = corrected?.order ?? language;
  const text = useConversation(({ drafts }) => drafts[draftKey]) ?? corrected?.text ?? '';

  const open = useCallback((opened: 'new' | LiveTurn) => {
    // The editor covers the mics, so none may stay open behind it.
    leaveListening();
    setSubject(opened);
  }, []);

  function keepDraft(draft: string | undefined): void {
    useConversation.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
  }

  function send(): void {
    if (corrected) translateTurn({ ...corrected, text: text.trim() });
    else addTurn(language, text.trim());
    keepDraft(undefined);
    setSubject(null);
  }

  return {
    subject,
    text,
    open,
    change: (changed) => keepDraft(withinLimit(changed, text)),
    send,
    close: () => setSubject(null),
  };
}
