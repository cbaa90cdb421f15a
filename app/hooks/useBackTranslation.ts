import { pairFrom } from '@lorito/contract';
import { useEffect, useRef, useState } from 'react';
import type { TranslatedText } from '@/domain/history';
import { announce } from '@/stores/announcements';
import { type Outcome, requestTranslation } from '@/stores/requests';

type BackTranslation = Outcome<TranslatedText> | { status: 'loading' };

/** Translates a result back on request, while it is `current`. It is only a check, so nothing is saved. */
export function useBackTranslation(
  result: TranslatedText,
  current: boolean,
): { back?: BackTranslation; check: () => Promise<void> } {
  const [checked, setChecked] = useState<{ result: TranslatedText; back: BackTranslation }>();
  const request = useRef<AbortController>(null);
  useEffect(() => () => request.current?.abort(), [result, current]);

  async function check(): Promise<void> {
    request.current?.abort();
    const { signal } = (request.current = new AbortController());
    setChecked({ result, back: { status: 'loading' } });
    const back = await requestTranslation(result.targetText, pairFrom(result.targetLang), { signal });
    setChecked({ result, back });
    if (back.status === 'success') announce(back.value.targetText);
  }

  return { back: checked?.result === result ? checked.back : undefined, check };
}
