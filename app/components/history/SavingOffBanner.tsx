import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { commonWording } from '@/constants/wording/common';
import { historyWording } from '@/constants/wording/history';
import { useWording } from '@/hooks/useWording';
import { changeSettings, useSettings } from '@/stores/settings';

/** Says why new translations don't appear, while Save history is off. */
export function SavingOffBanner(): ReactElement | null {
  const saving = useSettings((settings) => settings.saveHistory);
  const { historyOff } = useWording(commonWording);
  const { turnOn } = useWording(historyWording);
  const action = { label: turnOn, onPress: () => changeSettings({ saveHistory: true }) };
  return saving ? null : <Banner tone="info" icon={Info} message={historyOff} action={action} />;
}
