import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Answer } from '@/components/translate/Answer';
import { InputCard } from '@/components/translate/InputCard';
import { LanguageBar } from '@/components/translate/LanguageBar';
import { StorageBanner } from '@/components/translate/StorageBanner';
import { TranslateHeader } from '@/components/translate/TranslateHeader';
import { TypingScroller } from '@/components/translate/TypingScroller';
import { Welcome } from '@/components/translate/Welcome';
import { OfflineBanner } from '@/components/shared/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { visitTranslate } from '@/stores/translate';

export function TranslateScreen(): ReactElement {
  const [typing, setTyping] = useState(false);
  useFocusEffect(visitTranslate);
  const bar = (
    <>
      <OfflineBanner />
      <StorageBanner />
      <LanguageBar />
    </>
  );
  return (
    <Screen layout="bare">
      <TypingScroller header={<TranslateHeader />} bar={bar} typing={typing}>
        <InputCard onTypingChange={setTyping} />
        <Answer />
        <Welcome />
      </TypingScroller>
    </Screen>
  );
}
