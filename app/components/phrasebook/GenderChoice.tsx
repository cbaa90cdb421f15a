import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { languageProps } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { phrasebookWording } from '@/constants/wording/phrasebook';
import { type Gender, genderForms, type Phrase } from '@/domain/phrases';
import { useWording } from '@/hooks/useWording';
import { changeSettings, useSettings } from '@/stores/settings';

const GENDERS: Gender[] = ['masculine', 'feminine'];

interface GenderChoiceProps {
  phrase: Phrase;
  style?: StyleProp<ViewStyle>;
}

/** Both forms of a phrase that has two. The choice holds for every phrase. */
export function GenderChoice({ phrase, style }: GenderChoiceProps): ReactElement | null {
  const words = useWording(phrasebookWording);
  const gender = useSettings((settings) => settings.speakerGender);
  const forms = genderForms(phrase);
  if (!forms) return null;
  return (
    <View {...languageProps('es')} style={[styles.place, style]}>
      <SegmentedControl
        label={words.gender}
        options={GENDERS.map((value) => ({ value, label: `${forms[value]} (${value[0]})` }))}
        value={gender}
        onChange={(speakerGender) => changeSettings({ speakerGender })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { alignSelf: 'flex-start', maxWidth: '100%' } });
