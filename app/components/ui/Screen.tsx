import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_CLEARANCE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface ScreenProps {
  header?: ReactNode;
  /**
   * `scroll` has margins and gaps, and ends clear of the tab bar or the home bar.
   * `bare` leaves those to a list of your own: see `useBottomClearance`.
   */
  layout?: 'scroll' | 'bare';
  children?: ReactNode;
}

/** The room to leave under a screen's content. */
export function useBottomClearance(): number {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return inTab ? TAB_BAR_CLEARANCE : bottom + spacing.margin;
}

export function Screen({ header, layout = 'scroll', children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const padded = [styles.content, { paddingBottom: useBottomClearance() }];
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: Math.max(top, spacing.small), paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      {layout === 'scroll' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.margin, paddingTop: spacing.tiny },
}));
