import type { ReactElement } from 'react';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { listeningWording } from '@/constants/wording/listening';
import type { Mic } from '@/domain/listening/types';
import { useMic } from '@/hooks/useMic';
import { useWording } from '@/hooks/useWording';
import { RoundMic } from './RoundMic';

export const OVERLAY_MIC_ID = 'overlay';

type MicButtonProps = Omit<Mic, 'id'> & Pick<IconButtonProps, 'variant' | 'size'>;

/** Starts voice input, which `ListeningOverlay` then shows. */
export function MicButton({ language, onTranscript, ...look }: MicButtonProps): ReactElement {
  const words = useWording(listeningWording);
  const { status, pressProps } = useMic({ id: OVERLAY_MIC_ID, language, onTranscript });
  const locked = status === 'locked';
  return <RoundMic locked={locked} label={locked ? words.micLocked : words.mic} {...look} {...pressProps} />;
}
