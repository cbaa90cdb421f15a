import type { ReactElement } from 'react';
import { cameraWording } from '@/constants/wording/camera';
import type { TranslatedText } from '@/domain/history';
import { useWording } from '@/hooks/useWording';
import { OriginalCard, TranslationCard } from '@/components/history/EntryTexts';
import { Sheet } from '@/components/ui/Sheet';

export function WholeTextSheet({
  text,
  onClose,
}: {
  text: TranslatedText;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet visible title={useWording(cameraWording).translateAll} onClose={onClose}>
      <TranslationCard entry={text} />
      <OriginalCard entry={text} />
    </Sheet>
  );
}
