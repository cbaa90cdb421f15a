import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ParrotNote } from '@/components/parrot/ParrotNote';
import { DataSection } from '@/components/settings/DataSection';
import { Section } from '@/components/settings/Section';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { SpeechRateRow } from '@/components/settings/SpeechRateRow';
import { VoiceRegionRow, VoiceSampleRow } from '@/components/settings/VoiceRows';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { commonWording } from '@/constants/wording/common';
import { settingsWording } from '@/constants/wording/settings';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';

export function SettingsScreen(): ReactElement {
  const colors = useColors();
  const words = useWording(settingsWording);
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={useWording(commonWording).settings} onBack={navigation.goBack} />}>
      <Section title={words.speech}>
        <SettingSwitch setting="autoSpeak" label={words.autoSpeak} />
        <SpeechRateRow />
        <VoiceRegionRow language="es" />
        <VoiceRegionRow language="en" />
        <VoiceSampleRow />
      </Section>
      <Section title={words.privacy}>
        <SettingSwitch setting="saveHistory" {...words.saveHistory} />
        <SettingSwitch setting="diagnostics" {...words.diagnostics} />
      </Section>
      <DataSection />
      <Touchable onPress={() => navigation.navigate('About')}>
        <ParrotNote pose="idle" {...words.about}>
          <ChevronRight color={colors.text} size={22} />
        </ParrotNote>
      </Touchable>
    </Screen>
  );
}
