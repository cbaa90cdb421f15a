import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParrotNote } from '@/components/parrot/ParrotNote';
import { Section } from '@/components/settings/Section';
import { CopyButton } from '@/components/shared/CopyButton';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { RowLabel, type RowLabelProps } from '@/components/ui/RowLabel';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { aboutWording } from '@/constants/wording/about';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { services } from '@/services';

function Fact({ icon: Icon, ...words }: RowLabelProps & { icon?: LucideIcon }): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={styles.fact}>
      {Icon && <Icon color={colors.accent} size={22} />}
      <RowLabel {...words} />
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const words = useWording(aboutWording);
  const { version, backend } = services().build;
  return (
    <Screen header={<Header title={words.title} onBack={useNavigation().goBack} />}>
      <ParrotNote pose="hello" label="Lorito" hint={words.motto} />
      <Section title={words.leaves}>
        <Fact icon={Languages} {...words.flows.text} />
        <Fact icon={Mic} {...words.flows.listening} />
        <Fact icon={Volume2} {...words.flows.speaking} />
        <Fact icon={Activity} {...words.flows.diagnostics} />
        <Fact icon={ShieldCheck} {...words.flows.rest} />
      </Section>
      <Section title={words.thisApp}>
        <Fact label={words.version} hint={version} />
        <View style={styles.fact}>
          <RowLabel label={words.server} hint={backend} />
          <CopyButton text={backend} />
        </View>
      </Section>
      <Section title={words.creditsTitle}>
        {words.credits.map((credit) => (
          <Fact key={credit.label} {...credit} />
        ))}
      </Section>
      <AppText variant="caption" color="quiet" centered>
        {words.caution}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.gap, paddingVertical: spacing.gap },
});
