import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { conversationWording } from '@/constants/wording/conversation';
import { useConversationEnd } from '@/hooks/useConversationEnd';
import { useWording } from '@/hooks/useWording';
import { swapSides, toggleMute, useConversation } from '@/stores/conversation';

/** The owner's controls, between the two halves. */
export function MiddleBar(): ReactElement {
  const words = useWording(conversationWording);
  const muted = useConversation((conversation) => conversation.muted);
  const turnCount = useConversation(({ turns }) => turns.length);
  const { ending, untranslated, end, endAnyway, goBack } = useConversationEnd();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton icon={ArrowUpDown} variant="tinted" label={words.swapSides} onPress={swapSides} />
        <IconButton
          icon={muted ? VolumeOff : Volume2}
          variant="tinted"
          label={muted ? words.unmute : words.mute}
          onPress={toggleMute}
        />
      </View>
      <AppText variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
        {turnCount > 0 && words.turns(turnCount)}
      </AppText>
      <View style={[styles.side, styles.end]}>
        <Chip label={words.end} disabled={turnCount === 0 || ending} aria-busy={ending} onPress={end} />
      </View>
      <Dialog
        visible={untranslated > 0}
        title={words.untranslated(untranslated)}
        message={words.untranslatedHint}
        confirm={{ label: words.endAnyway, variant: 'danger', onPress: endAnyway }}
        onClose={goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.small, paddingVertical: 5 },
  side: { flex: 1, flexDirection: 'row', gap: spacing.small },
  end: { justifyContent: 'flex-end' },
});
