import type { Language } from '@lorito/contract';
import Snail from 'lucide-react-native/icons/snail';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { speechWording } from '@/constants/wording/speech';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useWording } from '@/hooks/useWording';

interface SpeakButtonProps extends Partial<Omit<IconButtonProps, 'icon' | 'onPress'>> {
  text: string;
  language: Language;
  /** The learner's button, with a snail. */
  slow?: boolean;
  /** The language of the button's own name, where it is not the phone's. */
  labelLanguage?: Language;
}

/** Reads a text aloud, and turns into Stop while it plays. */
export function SpeakButton({
  text,
  language,
  slow,
  label,
  labelLanguage,
  disabled,
  ...rest
}: SpeakButtonProps): ReactElement {
  const words = useWording(speechWording, labelLanguage);
  const { playing, toggle } = useReadAloud(text, language, slow);
  const idle = slow ? { icon: Snail, label: words.speakSlowly } : { icon: Volume2, label: words.speak };
  return (
    <IconButton
      icon={playing ? Square : idle.icon}
      label={playing ? words.stop : (label ?? idle.label)}
      solid={playing}
      disabled={disabled && !playing}
      accessibilityLanguage={labelLanguage}
      onPress={toggle}
      {...rest}
    />
  );
}
