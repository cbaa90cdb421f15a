import { type Language, otherLanguage } from '@lorito/contract';
import { micIdFor } from '@/domain/conversation';
import { textOf } from '@/domain/listening/transcript';
import type { ListeningProblem } from '@/domain/listening/types';
import { useConversation } from '@/stores/conversation';
import { useDevice } from '@/stores/device';
import { useListening } from '@/stores/listening';

export type HalfMoment =
  | { kind: 'speaking'; heard: string }
  | { kind: 'problem'; problem: ListeningProblem }
  | { kind: 'otherSpeaking' | 'offline' | 'invitation' };

/** What a half has to tell its reader besides the turns, if anything. */
export function useHalfMoment(language: Language): HalfMoment | null {
  const session = useListening(({ session }) => (session?.openedAt === null ? null : session));
  const trouble = useListening((listening) => listening.trouble);
  const lastTurn = useConversation(({ turns }) => turns.at(-1));
  const online = useDevice((device) => device.online);

  if (session?.mic.id === micIdFor(language)) return { kind: 'speaking', heard: textOf(session.transcript) };
  if (session?.mic.id === micIdFor(otherLanguage(language))) return { kind: 'otherSpeaking' };
  if (trouble?.mic.id === micIdFor(language)) return { kind: 'problem', problem: trouble.problem };
  if (!online && lastTurn?.failure !== 'offline') return { kind: 'offline' };
  return lastTurn ? null : { kind: 'invitation' };
}
