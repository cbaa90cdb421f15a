import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { commonWording } from '@/constants/wording/common';
import { useWording } from '@/hooks/useWording';

interface StarButtonProps extends Pick<IconButtonProps, 'variant' | 'disabled' | 'style'> {
  starred: boolean;
  onToggle: () => void;
}

export function StarButton({ starred, onToggle, ...rest }: StarButtonProps): ReactElement {
  const words = useWording(commonWording);
  const look = starred
    ? ({ label: words.unstar, color: 'accent', fill: 'gold' } as const)
    : { label: words.star };
  return <IconButton icon={Star} onPress={() => onToggle()} {...look} {...rest} />;
}
