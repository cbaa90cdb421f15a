import { useState } from 'react';
import { conversationWording } from '@/constants/wording/conversation';
import { endConversation, settleTurns } from '@/stores/conversationVisit';
import { showToast } from '@/stores/toast';
import { useShortcuts } from './useShortcuts';
import { useWording } from './useWording';

interface ConversationEnd {
  /** True while the last turns are awaited. */
  ending: boolean;
  /** Above zero, the user is being asked whether to end without this many turns. */
  untranslated: number;
  end: () => Promise<void>;
  endAnyway: () => Promise<void>;
  goBack: () => void;
}

export function useConversationEnd(): ConversationEnd {
  const words = useWording(conversationWording);
  const { openHistory } = useShortcuts();
  const [ending, setEnding] = useState(false);
  const [untranslated, setUntranslated] = useState(0);

  async function endAnyway(): Promise<void> {
    setUntranslated(0);
    if (await endConversation())
      showToast(words.saved, { action: { label: words.view, onPress: openHistory }, centred: true });
    else showToast(words.ended, { centred: true });
  }

  async function end(): Promise<void> {
    setEnding(true);
    const failed = await settleTurns();
    setEnding(false);
    if (failed > 0) setUntranslated(failed);
    else await endAnyway();
  }

  return { ending, untranslated, end, endAnyway, goBack: () => setUntranslated(0) };
}
