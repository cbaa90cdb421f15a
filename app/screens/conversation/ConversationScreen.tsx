import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockedMicDialog } from '@/components/conversation/BlockedMicDialog';
import { Half } from '@/components/conversation/Half';
import { MiddleBar } from '@/components/conversation/MiddleBar';
import { Screen } from '@/components/ui/Screen';
import { TAB_BAR_CLEARANCE } from '@/constants/theme';
import { useConversation } from '@/stores/conversation';
import { visitConversation } from '@/stores/conversationVisit';

export function ConversationScreen(): ReactElement {
  const swapped = useConversation(({ topLang }) => topLang === 'en');
  useFocusEffect(visitConversation);
  return (
    <Screen layout="bare">
      {/* A swap changes only styles: a half that moved in the tree would lose its scroll position. */}
      <View style={[styles.halves, swapped && styles.swapped]}>
        <Half language="es" side={swapped ? 'bottom' : 'top'} />
        <MiddleBar />
        <Half language="en" side={swapped ? 'top' : 'bottom'} />
      </View>
      <BlockedMicDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, paddingHorizontal: 10, paddingBottom: TAB_BAR_CLEARANCE },
  swapped: { flexDirection: 'column-reverse' },
});
