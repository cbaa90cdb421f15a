import type { ReactElement } from 'react';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { changeSettings, useSettings } from '@/stores/settings';

interface SettingSwitchProps extends Pick<SwitchRowProps, 'label' | 'hint'> {
  setting: 'autoSpeak' | 'saveHistory' | 'diagnostics';
}

export function SettingSwitch({ setting, ...words }: SettingSwitchProps): ReactElement {
  const value = useSettings((settings) => settings[setting]);
  return <SwitchRow {...words} value={value} onChange={(on) => changeSettings({ [setting]: on })} />;
}
