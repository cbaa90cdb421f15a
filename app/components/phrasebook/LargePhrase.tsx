import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { CopyButton } from '@/components/shared/CopyButton';
import { ShowLarge } from '@/components/shared/ShowLarge';
import { StarButton } from '@/components/shared/StarButton';
import type { Phrase } from '@/domain/phrases';
import { useTextStar } from '@/hooks/useTextStar';
import { useWordedPhrase } from '@/hooks/useWordedPhrase';
import { GenderChoice } from './GenderChoice';

interface LargePhraseProps {
  phrase: Phrase;
  source: Language;
  onClose: () => void;
}

export function LargePhrase({ phrase, source, onClose }: LargePhraseProps): ReactElement {
  const text = useWordedPhrase(phrase, source);
  const star = useTextStar(text);
  const actions = (
    <>
      <CopyButton text={text.targetText} variant="card" />
      <StarButton {...star} variant="card" />
    </>
  );
  return (
    <ShowLarge text={text} actions={actions} onClose={onClose}>
      <GenderChoice phrase={phrase} />
    </ShowLarge>
  );
}
