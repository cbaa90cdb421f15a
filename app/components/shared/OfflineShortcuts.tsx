import BookOpen from 'lucide-react-native/icons/book-open';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useWording } from '@/hooks/useWording';

/** The way to what still works when the backend can't be reached. */
export function OfflineShortcuts(): ReactElement {
  const words = useWording(commonWording);
  const { openSaved, openPhrasebook } = useShortcuts();
  return (
    <View style={styles.row}>
      <Chip icon={Star} label={words.saved} onPress={openSaved} />
      <Chip icon={BookOpen} label={words.phrasebook} onPress={openPhrasebook} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.small },
});
