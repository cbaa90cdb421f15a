import * as Speech from 'expo-speech';
import type { Voice } from '@/domain/voices';
import { answerOr } from './patience';

/** A browser with no voices never answers. */
const WAIT_MS = 1_500;

/** Apple's joke and robot voices sort ahead of its natural ones. Chrome on a Mac gives only their names. */
const NOVELTY =
  /^(com\.apple\.(eloquence|speech\.synthesis)|Albert|Bad News|Bahh|Bells|Boing|Bubbles|Cellos|Eddy|Flo|Fred|Good News|Grandma|Grandpa|Jester|Junior|Kathy|Organ|Ralph|Reed|Rocko|Sandy|Shelley|Superstar|Trinoids|Whisper|Wobble|Zarvox)\b/;
/** eSpeak lists each voice again under some hundred disguises, such as "Spanish (Spain)+Robosoft". */
const DISGUISED = /\+/;

function qualityOf({ identifier, quality }: Speech.Voice): Voice['quality'] {
  if (NOVELTY.test(identifier) || DISGUISED.test(identifier)) return 'novelty';
  // expo-speech reports Apple's best voices, the premium ones, as Default.
  return quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.') ? 'enhanced' : 'plain';
}

function describe(voice: Speech.Voice | Speech.WebVoice): Voice {
  return {
    id: voice.identifier,
    locale: voice.language,
    quality: qualityOf(voice),
    remote: 'localService' in voice ? !voice.localService : voice.identifier.endsWith('-network'),
  };
}

export async function installedVoices(): Promise<Voice[]> {
  return (await answerOr([], Speech.getAvailableVoicesAsync(), WAIT_MS)).map(describe);
}
