import type { Language } from '@lorito/contract';
import type { TranslationDraft } from '@/domain/history';
import { type Phrase, wordPhrase } from '@/domain/phrases';
import { useSettings } from '@/stores/settings';

/** A phrase in the chosen gender and region. */
export function useWordedPhrase(phrase: Phrase, source: Language): TranslationDraft {
  const gender = useSettings((settings) => settings.speakerGender);
  const region = useSettings((settings) => settings.esVoice);
  return wordPhrase(phrase, source, gender, region);
}
