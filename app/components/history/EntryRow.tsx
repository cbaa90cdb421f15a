import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { historyWording } from '@/constants/wording/history';
import type { Translation } from '@/domain/history';
import type { HistoryView } from '@/domain/historyList';
import { useSwipeAway } from '@/hooks/useSwipeAway';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { deleteEntry } from '@/stores/deletion';
import { EntryStar } from './EntryStar';
import { EntrySummary } from './EntrySummary';

interface EntryRowProps extends HistoryView {
  entry: Translation;
}

/** Opens on a tap and is deleted by a swipe, or by a screen reader's Delete action. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { id, starred } = props.entry;
  const styles = useStyles();
  const colors = useColors();
  const words = useWording(historyWording);
  const navigation = useNavigation();
  const { gesture, slide, swiping } = useSwipeAway(id, deleteEntry);
  return (
    <View>
      {swiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <AppText variant="label" color="danger">
            {words.delete}
          </AppText>
          <Trash color={colors.danger} size={22} />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, slide]}>
          <EntrySummary
            {...props}
            style={swiping && styles.unpressed}
            // A swipe with a mouse ends in a click.
            onPress={() => !swiping && navigation.navigate('Detail', { id })}
            accessibilityActions={[{ name: 'delete', label: words.delete }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && deleteEntry(id)
            }
          />
          <EntryStar id={id} starred={starred} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6, backgroundColor: colors.card },
  unpressed: { opacity: 1 },
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingRight: spacing.margin,
    backgroundColor: colors.dangerSurface,
  },
}));
