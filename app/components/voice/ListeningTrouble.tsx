import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PermissionHelp } from '@/components/permissions/PermissionHelp';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { listeningProblemWording, listeningWording } from '@/constants/wording/listening';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { dismissTrouble, openMic, type Trouble } from '@/stores/listening';

function WayForward({ mic, problem }: Trouble): ReactElement {
  const words = useWording(listeningWording);
  switch (problem) {
    case 'denied':
      return <PermissionHelp permission="microphone" />;
    case 'cutShort':
      return <Button label={words.seeTranslation} onPress={dismissTrouble} />;
    case 'unsupportedBrowser':
    case 'insecure':
      return <Button label={words.typeInstead} onPress={dismissTrouble} />;
    default:
      return <Button icon={Mic} label={words.tryAgain} onPress={() => openMic(mic)} />;
  }
}

/** The overlay's content after listening went wrong. */
export function ListeningTrouble({ mic, problem }: Trouble): ReactElement {
  const { title, hint } = useWording(listeningProblemWording)[problem];
  useAnnouncement(title);
  return (
    <ScrollView style={styles.scroller}>
      <View role="alert" style={styles.content}>
        <EmptyState pose="puzzled" title={title} hint={hint}>
          <View style={styles.way}>
            <WayForward mic={mic} problem={problem} />
          </View>
        </EmptyState>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.margin },
  content: { paddingHorizontal: spacing.margin, paddingBottom: 20 },
  way: { marginTop: spacing.gap },
});
