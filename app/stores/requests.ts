import type { Formality, LanguagePair, TranslationDetail } from '@lorito/contract';
import { type FailureCode, RequestFailure } from '@/domain/failures';
import type { TranslatedText } from '@/domain/history';
import { services } from '@/services';
import { checkOnline, useDevice } from './device';
import { useSettings } from './settings';
import { dataWiped, incidents } from './signals';

const TIMEOUT_MS = 10_000;

export type Outcome<Value> =
  { status: 'success'; value: Value } | { status: 'error'; code: FailureCode } | { status: 'cancelled' };

export interface RequestControls {
  /** Aborts on a timeout or a cancellation. */
  signal: AbortSignal;
  /** Starts the timeout again. An upload calls it on progress. */
  keepAlive: () => void;
}

type Send<Value> = (controls: RequestControls) => Promise<Value>;

async function attempt<Value>(send: Send<Value>, controls: RequestControls): Promise<Outcome<Value>> {
  if (!useDevice.getState().online && !(await checkOnline())) return { status: 'error', code: 'offline' };
  try {
    return { status: 'success', value: await send(controls) };
  } catch (error) {
    if (controls.signal.aborted) return { status: 'cancelled' };
    if (error instanceof RequestFailure) return { status: 'error', code: error.code };
    return { status: 'error', code: (await checkOnline()) ? 'server' : 'offline' };
  }
}

/** Runs one call to the backend under the rules that all share: offline, timeout and cancelling. Never rejects. */
export function runRequest<Value>(send: Send<Value>, cancelSignal?: AbortSignal): Promise<Outcome<Value>> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let settled = false;

    function settle(outcome: Outcome<Value>): void {
      if (settled) return;
      settled = true;
      clearTimeout(timer);
      stopWatchingWipe();
      cancelSignal?.removeEventListener('abort', cancel);
      if (outcome.status === 'error') incidents.emit(outcome.code);
      resolve(outcome);
    }

    function giveUp(outcome: Outcome<Value>): void {
      settle(outcome);
      controller.abort();
    }

    function cancel(): void {
      giveUp({ status: 'cancelled' });
    }

    function keepAlive(): void {
      clearTimeout(timer);
      if (!settled) timer = setTimeout(() => giveUp({ status: 'error', code: 'timeout' }), TIMEOUT_MS);
    }

    const stopWatchingWipe = dataWiped.listen(cancel);
    if (cancelSignal?.aborted) return cancel();
    cancelSignal?.addEventListener('abort', cancel);
    keepAlive();
    void attempt(send, { signal: controller.signal, keepAlive }).then(settle);
  });
}

export type TranslationResult = TranslatedText & Omit<TranslationDetail, 'warnings'>;

/** Translates one text, into the Spanish of the region chosen in Settings. */
export function requestTranslation(
  text: string,
  { source, target }: LanguagePair,
  options: { formality?: Formality; signal?: AbortSignal } = {},
): Promise<Outcome<TranslationResult>> {
  const style =
    target === 'es' ? { formality: options.formality, region: useSettings.getState().esVoice } : {};
  return runRequest(async ({ signal }) => {
    const reply = await services().translator.translate([text], source, target, { ...style, signal });
    const detail = reply.details?.at(0);
    return {
      ...detail,
      sourceLang: source,
      targetLang: target,
      sourceText: text,
      targetText: reply.translations[0],
      warnings: detail?.warnings ?? [],
    };
  }, options.signal);
}
