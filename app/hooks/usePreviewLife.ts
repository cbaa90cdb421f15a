import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { PREVIEW_MUST_FINISH_STARTING } from '@/services/camera/preview';

/** When the preview is to be mounted. Left behind another screen it would stay on, and come back black. */
export function usePreviewLife(allowed: boolean): { mounted: boolean; onStarted: () => void } {
  const wanted = useIsFocused() && allowed;
  const [phase, setPhase] = useState<'off' | 'starting' | 'on'>('off');
  const mounted = wanted || (allowed && phase === 'starting' && PREVIEW_MUST_FINISH_STARTING);
  if (mounted === (phase === 'off')) setPhase(mounted ? 'starting' : 'off');
  return { mounted, onStarted: () => setPhase('on') };
}
