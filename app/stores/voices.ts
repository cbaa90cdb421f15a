import { create } from 'zustand';
import { speechWording } from '@/constants/wording/speech';
import { isInRegion, type Region } from '@/domain/locales';
import { rankVoices, type Voice } from '@/domain/voices';
import { services } from '@/services';
import { wordsOf } from './device';
import { changeSettings, useSettings } from './settings';
import { showToast } from './toast';

/** Kept, because listing voices is slow enough on a phone to be heard as a pause. */
const useVoices = create(() => ({ installed: [] as Voice[] }));

export async function loadVoices(): Promise<Voice[]> {
  const installed = await services().synthesiser.voices();
  useVoices.setState({ installed });
  return installed;
}

/** The voices for a region, best first. Null while the engine has listed none in any language. */
export async function voicesFor(region: Region): Promise<Voice[] | null> {
  const known = useVoices.getState().installed;
  // A browser lists its voices in instalments, so a missing one is asked for again.
  const installed = known.some(({ locale }) => isInRegion(locale, region)) ? known : await loadVoices();
  return installed.length === 0 ? null : rankVoices(installed, region);
}

/** Says, once for each region, that a voice from elsewhere stands in. */
export function noticeIfStandIn(voice: Voice, region: Region): void {
  const { voiceNotices } = useSettings.getState();
  if (isInRegion(voice.locale, region) || voiceNotices?.includes(region)) return;
  changeSettings({ voiceNotices: [...(voiceNotices ?? []), region] });
  showToast(wordsOf(speechWording).otherVoice[region]);
}
