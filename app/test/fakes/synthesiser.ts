import type { Voice } from '@/domain/voices';
import type { Synthesiser, Utterance, UtteranceEnd } from '@/services/voice/synthesiser';

export function voice(locale: string, traits: Partial<Voice> = {}): Voice {
  return { id: `voice ${locale}`, locale, quality: 'plain', remote: false, ...traits };
}

export class FakeSynthesiser implements Synthesiser {
  installed = ['en-US', 'en-GB', 'es-ES', 'es-MX'].map((locale) => voice(locale));
  brokenVoices: (string | undefined)[] = [];
  durationMs = 1_000;
  spoken: Utterance[] = [];
  speaking = false;

  voices = async () => this.installed;

  get texts() {
    return this.spoken.map(({ text }) => text);
  }

  async say(utterance: Utterance, signal: AbortSignal): Promise<UtteranceEnd> {
    if (signal.aborted) return 'stopped';
    if (this.brokenVoices.includes(utterance.voiceId)) return 'failed';
    this.spoken.push(utterance);
    this.speaking = true;
    const end = await new Promise<UtteranceEnd>((resolve) => {
      setTimeout(() => resolve('done'), this.durationMs);
      signal.onabort = () => resolve('stopped');
    });
    this.speaking = false;
    return end;
  }
}
