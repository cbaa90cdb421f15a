import { systemModes } from '@/domain/listening/modes';
import type { EngineEvent, ListeningProblem, Preparation, RecognitionMode } from '@/domain/listening/types';
import type { Region } from '@/domain/locales';
import type { MicPermission, Recogniser, RecognitionListener } from '@/services/voice/recogniser';

export class FakeRecogniser implements Recogniser {
  refused = false;
  missingLocales: string[] = [];
  open = false;
  runs: RecognitionMode[] = [];
  private listener?: RecognitionListener;

  permission = async (): Promise<MicPermission> => (this.refused ? 'denied' : 'granted');
  askPermission = jest.fn(async () => undefined);

  async prepare(region: Region): Promise<Preparation> {
    await this.askPermission();
    return this.refused
      ? { type: 'refused', problem: 'denied' }
      : { type: 'prepared', modes: systemModes(region) };
  }

  start(mode: RecognitionMode, listener: RecognitionListener) {
    if (this.open) throw new Error('The recogniser was started while it was running.');
    this.runs.push(mode);
    this.listener = listener;
    this.open = true;
    if (this.missingLocales.includes(mode.locale)) this.fail('languageMissing');
    else this.emit({ type: 'started' });
  }

  stop = () => this.end();
  abort = () => this.end();

  hear(text: string, { isFinal = false } = {}) {
    this.emit({ type: 'heard', text, isFinal });
  }

  fail(problem: ListeningProblem) {
    this.emit({ type: 'error', problem });
    this.end();
  }

  end() {
    this.emit({ type: 'ended' });
  }

  /** Like a real engine's, events arrive later: call `pass()`. */
  private emit(event: EngineEvent) {
    void Promise.resolve().then(() => {
      if (event.type === 'ended') this.open = false;
      this.listener?.onEvent(event);
    });
  }
}
