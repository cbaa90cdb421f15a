import type { Language } from '@lorito/contract';
import { create } from 'zustand';
import { speechWording } from '@/constants/wording/speech';
import { regionFor } from '@/domain/locales';
import { type Span, splitIntoUtterances, wordAt } from '@/domain/utterances';
import { slowRate, type Voice } from '@/domain/voices';
import { services } from '@/services';
import type { UtteranceEnd } from '@/services/voice/synthesiser';
import { useAnnouncements } from './announcements';
import { wordsOf } from './device';
import { useSettings } from './settings';
import { dataWiped, incidents } from './signals';
import { showToast } from './toast';
import { loadVoices, noticeIfStandIn, voicesFor } from './voices';

/** Android also lists voices that it has not downloaded, and those fail. */
const VOICES_TO_TRY = 3;

interface Reading {
  text: string;
  language: Language;
  slow: boolean;
  controller: AbortController;
}

interface SpeechState {
  reading: Reading | null;
  /** The word being said, where the engine tells. */
  word: Span | null;
  inForeground: boolean;
}

const SILENT = { reading: null, word: null };

export const useSpeech = create<SpeechState>(() => ({ ...SILENT, inForeground: true }));

export function isReading({ reading }: SpeechState, text: string, language: Language): boolean {
  return reading?.text === text && reading.language === language;
}

export function stopSpeaking(): void {
  useSpeech.getState().reading?.controller.abort();
  useSpeech.setState(SILENT);
}

function sayPart(reading: Reading, { start, end }: Span, voice?: Voice): Promise<UtteranceEnd> {
  const settings = useSettings.getState();
  return services().synthesiser.say(
    {
      text: reading.text.slice(start, end).trimEnd(),
      locale: voice?.locale ?? regionFor(reading.language, settings),
      voiceId: voice?.id,
      rate: reading.slow ? slowRate(settings.speechRate) : settings.speechRate,
      onWord: (index) => useSpeech.setState({ word: wordAt(reading.text.slice(0, end), start + index) }),
    },
    reading.controller.signal,
  );
}

function complain(message: string): void {
  incidents.emit('speech');
  showToast(message);
}

async function read(reading: Reading): Promise<void> {
  const region = regionFor(reading.language, useSettings.getState());
  const ranked = await voicesFor(region);
  if (reading.controller.signal.aborted) return;
  // A voice of another language would teach a wrong pronunciation.
  if (ranked?.length === 0) return complain(wordsOf(speechWording).noVoice[reading.language]);

  const voices = ranked?.slice(0, VOICES_TO_TRY) ?? [];
  const parts = splitIntoUtterances(reading.text);
  while (parts.length > 0) {
    if (voices.length > 0) noticeIfStandIn(voices[0], region);
    const end = await sayPart(reading, parts[0], voices.at(0));
    if (end === 'stopped') return;
    if (end === 'done') parts.shift();
    else if (voices.length > 1) voices.shift();
    else return complain(wordsOf(speechWording).failed);
  }
}

/** Reads a text aloud in place of any other, and resolves when it falls silent. */
export async function speak(text: string, language: Language, { slow = false } = {}): Promise<void> {
  // Nothing is said into an open mic, or from a pocket when a reply comes late.
  if (useAnnouncements.getState().muted || !useSpeech.getState().inForeground) return;
  stopSpeaking();
  const reading = { text, language, slow, controller: new AbortController() };
  useSpeech.setState({ reading });
  await read(reading);
  if (useSpeech.getState().reading === reading) useSpeech.setState(SILENT);
}

/** Asking for the voices also starts Android's engine, so the first reading need not wait for it. */
export function prepareSpeech(): void {
  void loadVoices();
  services().system.onForegroundChange((inForeground) => {
    useSpeech.setState({ inForeground });
    if (inForeground) void loadVoices();
    else stopSpeaking();
  });
}

dataWiped.listen(stopSpeaking);
