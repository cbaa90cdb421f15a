import { type Language, otherLanguage, pairFrom } from '@lorito/contract';
import { create } from 'zustand';
import { failureWording } from '@/constants/wording/failures';
import { failedTurns, type LiveTurn } from '@/domain/conversation';
import type { TranslatedText } from '@/domain/history';
import { services } from '@/services';
import type { ConversationStart } from '@/services/storage/conversations';
import { announce } from './announcements';
import { useDevice, wordsOf } from './device';
import { addToHistory } from './history';
import { dismissTrouble, whenMicCloses } from './listening';
import { type Outcome, requestTranslation } from './requests';
import { dataWiped } from './signals';
import { speak, stopSpeaking } from './speech';

interface ConversationState {
  topLang: Language;
  muted: boolean;
  onScreen: boolean;
  /** Made with the first turn. */
  record: ConversationStart | null;
  turns: LiveTurn[];
  /** Typed and not yet sent: a new turn under its language, a correction under its turn's order. */
  drafts: Partial<Record<Language | number, string>>;
  /** Whether any turn has reached the history. */
  saved: boolean;
  /** Two queues keep the turns in order: one to show and save them, and one to say them. */
  settling: Promise<void>;
  speaking: Promise<void>;
}

const NO_TURNS = { record: null, turns: [], drafts: {}, saved: false };

export const useConversation = create<ConversationState>(() => ({
  ...NO_TURNS,
  topLang: 'es',
  muted: false,
  onScreen: false,
  settling: Promise.resolve(),
  speaking: Promise.resolve(),
}));
const { getState, setState } = useConversation;

function enqueue(queue: 'settling' | 'speaking', task: () => Promise<void>): void {
  setState((state) => ({ [queue]: state[queue].then(task) }));
}

function put(turn: LiveTurn): void {
  setState(({ turns }) => ({ turns: [...turns.slice(0, turn.order), turn, ...turns.slice(turn.order + 1)] }));
}

/** False once the turn was corrected or retried, or its conversation is over. */
function isCurrent(turn: LiveTurn): boolean {
  return getState().turns.includes(turn);
}

async function say(turn: LiveTurn, { targetText, targetLang }: TranslatedText): Promise<void> {
  await whenMicCloses();
  if (!isCurrent(turn) || !getState().onScreen) return;
  if (getState().muted) announce(targetText);
  else await speak(targetText, targetLang);
}

async function settle(turn: LiveTurn, outcome: Outcome<TranslatedText>): Promise<void> {
  const { record } = getState();
  if (!record || !isCurrent(turn) || outcome.status === 'cancelled') return;
  if (outcome.status === 'error') {
    announce(wordsOf(failureWording).request[outcome.code].title);
    return put({ ...turn, failure: outcome.code });
  }
  const translated = { ...turn, translation: outcome.value };
  put(translated);
  enqueue('speaking', () => say(translated, outcome.value));
  const entry = { ...outcome.value, side: turn.side, order: turn.order };
  const saved = await addToHistory(({ conversations }) => conversations.saveTurn(record, entry));
  if (saved && getState().record === record) setState({ saved: true });
}

/** Translates a turn: a new one, a failed one again, or an earlier one with corrected words. */
export function translateTurn({ side, order, language, text }: LiveTurn): void {
  const turn = { side, order, language, text };
  put(turn);
  const reply = requestTranslation(text, pairFrom(language), { formality: 'formal' });
  enqueue('settling', async () => settle(turn, await reply));
}

function newRecord(topLang: Language): ConversationStart {
  return {
    id: services().newId(),
    topLang,
    bottomLang: otherLanguage(topLang),
    startedAt: new Date().toISOString(),
  };
}

export function addTurn(language: Language, text: string): void {
  const { topLang, record, turns } = getState();
  dismissTrouble();
  setState({ record: record ?? newRecord(topLang) });
  translateTurn({ language, text, side: language === topLang ? 'top' : 'bottom', order: turns.length });
}

export function clearTurns(): void {
  setState(NO_TURNS);
}

export function swapSides(): void {
  services().haptics.tap();
  setState(({ topLang }) => ({ topLang: otherLanguage(topLang) }));
}

export function toggleMute(): void {
  setState(({ muted }) => ({ muted: !muted }));
  if (getState().muted) stopSpeaking();
}

useDevice.subscribe(({ online }, earlier) => {
  if (online && !earlier.online) failedTurns(getState().turns).forEach(translateTurn);
});

dataWiped.listen(() => setState({ ...NO_TURNS, topLang: 'es', muted: false }));
