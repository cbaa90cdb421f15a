import type { Language } from '@lorito/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { isReading, speak, stopSpeaking, useSpeech } from '@/stores/speech';

/** A control that reads a text aloud. The reading ends when the control goes, as nothing could stop it then. */
export function useReadAloud(
  text: string,
  language: Language,
  slow = false,
): { playing: boolean; toggle: () => void } {
  const playing = useSpeech((speech) => isReading(speech, text, language) && speech.reading?.slow === slow);
  useFocusEffect(
    useCallback(
      () => () => {
        if (isReading(useSpeech.getState(), text, language)) stopSpeaking();
      },
      [text, language],
    ),
  );
  return { playing, toggle: () => (playing ? stopSpeaking() : void speak(text, language, { slow })) };
}
