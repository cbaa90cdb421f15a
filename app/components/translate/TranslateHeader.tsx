import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { commonWording } from '@/constants/wording/common';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useWording } from '@/hooks/useWording';

export function TranslateHeader(): ReactElement {
  const words = useWording(commonWording);
  const { openPhrasebook, openSaved, openSettings } = useShortcuts();
  return (
    <Header title="Lorito" color="wordmark">
      <IconButton icon={BookOpen} label={words.phrasebook} onPress={openPhrasebook} />
      <IconButton icon={Star} label={words.saved} onPress={openSaved} />
      <IconButton icon={Settings} label={words.settings} onPress={openSettings} />
    </Header>
  );
}
