import { type Formality, type Language, otherLanguage, pairFrom } from '@lorito/contract';
import { create } from 'zustand';
import { failureWording } from '@/constants/wording/failures';
import { translateWording } from '@/constants/wording/translate';
import type { FailureCode } from '@/domain/failures';
import type { Translation } from '@/domain/history';
import { services } from '@/services';
import { announce } from './announcements';
import { useDevice, wordsOf } from './device';
import { EditingRun } from './editingRun';
import { requestTranslation, type TranslationResult } from './requests';
import { changeSettings, useSettings } from './settings';
import { dataWiped } from './signals';
import { speak } from './speech';
import { withinLimit } from './textLimit';
import { showToast } from './toast';

const TYPING_PAUSE_MS = 600;

interface TranslateState {
  input: string;
  inputLang: Language;
  sourceType: 'text' | 'voice';
  /** Only with `success` does the result match the input. */
  status: 'idle' | 'loading' | 'success' | 'error';
  /** The last result and the last failure both stay until the next answer, so that nothing jumps. */
  result: TranslationResult | null;
  failure: FailureCode | null;
  run: EditingRun;
  /** Stops the wait after a keystroke, or the request in flight. */
  cancel?: () => void;
  speakNext: boolean;
}

function blank(): Omit<TranslateState, 'inputLang'> {
  return {
    input: '',
    sourceType: 'text',
    status: 'idle',
    result: null,
    failure: null,
    run: new EditingRun(),
    speakNext: false,
  };
}

export const useTranslate = create<TranslateState>(() => ({ ...blank(), inputLang: 'en' }));
const { getState, setState } = useTranslate;

export function hasWords({ input }: TranslateState): boolean {
  return input.trim() !== '';
}

function sourceLanguage(): Language {
  return useSettings.getState().lastPair.source;
}

function setSourceLanguage(inputLang: Language): void {
  setState({ inputLang });
  if (inputLang !== sourceLanguage()) changeSettings({ lastPair: pairFrom(inputLang) });
}

function showResult(result: TranslationResult): void {
  const { run, sourceType, speakNext } = getState();
  setState({ status: 'success', result, failure: null, speakNext: false });
  if (speakNext && useSettings.getState().autoSpeak) void speak(result.targetText, result.targetLang);
  else announce(result.targetText);
  run.record({ ...result, sourceType });
}

function showFailure(failure: FailureCode): void {
  if (failure !== getState().failure) announce(wordsOf(failureWording).request[failure].title);
  setState({ status: 'error', result: null, failure, speakNext: false });
}

async function send(): Promise<void> {
  const { input, inputLang, cancel } = getState();
  const text = input.trim();
  if (!text) return;
  cancel?.();
  const request = new AbortController();
  setState({ status: 'loading', cancel: () => request.abort() });
  const { formality } = useSettings.getState();
  const outcome = await requestTranslation(text, pairFrom(inputLang), { formality, signal: request.signal });
  if (request.signal.aborted) return;
  if (outcome.status === 'success') showResult(outcome.value);
  if (outcome.status === 'error') showFailure(outcome.code);
}

/** Each keystroke. */
export function editInput(text: string): void {
  const { input: before, run, cancel } = getState();
  const input = withinLimit(text, before);
  if (input.trim() === before.trim()) return setState({ input });
  cancel?.();
  if (!input.trim()) return setState({ ...blank(), input });
  const pause = setTimeout(send, TYPING_PAUSE_MS);
  setState({
    input,
    inputLang: sourceLanguage(),
    sourceType: 'text',
    status: 'idle',
    speakNext: false,
    run: before.trim() ? run.edited() : new EditingRun(),
    cancel: () => clearTimeout(pause),
  });
}

export function clearInput(): void {
  const { run, cancel } = getState();
  cancel?.();
  run.end();
  setState(blank());
}

export async function pasteInput(): Promise<void> {
  const text = await services().clipboard.read();
  if (!text.trim()) return showToast(wordsOf(translateWording).nothingToPaste);
  editInput(getState().input + text.replace(/\r\n?/g, '\n'));
  await send();
}

/** The Translate button. */
export function submitInput(): void {
  const { run, status } = getState();
  if (run.ended && status === 'success') setState({ run: new EditingRun() });
  getState().run.end();
  void send();
}

export function retryInput(): void {
  setState(({ sourceType }) => ({ speakNext: sourceType === 'voice' }));
  void send();
}

export function translateSpoken(transcript: string): void {
  clearInput();
  setState({
    input: withinLimit(transcript),
    inputLang: sourceLanguage(),
    sourceType: 'voice',
    speakNext: true,
  });
  submitInput();
}

export function swapLanguages(): void {
  const { input, result, status } = getState();
  services().haptics.tap();
  clearInput();
  setSourceLanguage(otherLanguage(sourceLanguage()));
  setState({ input: result && status === 'success' ? withinLimit(result.targetText) : input, result });
  void send();
}

/** "Looks like Spanish". The run goes on, so the right translation takes the place of the wrong one. */
export function turnPairRound(): void {
  services().haptics.tap();
  setSourceLanguage(otherLanguage(getState().inputLang));
  void send();
}

export function chooseFormality(formality: Formality): void {
  if (formality === useSettings.getState().formality) return;
  changeSettings({ formality });
  void send();
}

/** Shows an entry as it was stored, with no request. */
export function showEntry({ sourceLang, targetLang, sourceText, targetText, warnings }: Translation): void {
  clearInput();
  setSourceLanguage(sourceLang);
  const result = { sourceLang, targetLang, sourceText, targetText, warnings };
  setState({ input: withinLimit(sourceText), result, status: 'success' });
  announce(targetText);
}

/** Call on coming to the screen. Returns the function to call on leaving it. */
export function visitTranslate(): () => void {
  // The camera shares the pair, and may have turned it round under text that is still here.
  if (hasWords(getState())) setSourceLanguage(getState().inputLang);
  return () => {
    getState().run.end();
    setState({ speakNext: false });
  };
}

useDevice.subscribe(({ online }, earlier) => {
  if (!online || earlier.online || !getState().failure) return;
  setState({ failure: null });
  if (getState().status === 'error') void send();
});

dataWiped.listen(() => {
  getState().cancel?.();
  setState(blank());
});
