import { otherLanguage } from '@lorito/contract';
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
  const top = useConversation((conversation) => conversation.topLang);
  const bottom = otherLanguage(top);
  useFocusEffect(visitConversation);
  return (
    <Screen layout="bare">
      <View style={styles.halves}>
        <Half key={top} language={top} side="top" />
        <MiddleBar />
        <Half key={bottom} language={bottom} side="bottom" />
      </View>
      <BlockedMicDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, paddingHorizontal: 10, paddingBottom: TAB_BAR_CLEARANCE },
});
