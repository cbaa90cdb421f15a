import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { commonWording } from '@/constants/wording/common';
import { useWording } from '@/hooks/useWording';
import { copyText } from '@/stores/clipboard';

interface CopyButtonProps extends Partial<Omit<IconButtonProps, 'icon' | 'onPress'>> {
  text: string;
}

export function CopyButton({ text, ...rest }: CopyButtonProps): ReactElement {
  const words = useWording(commonWording);
  return <IconButton icon={Copy} label={words.copy} onPress={() => void copyText(text)} {...rest} />;
}
