import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const ABOVE = spacing.small;
const BELOW = spacing.gap;

/** One row's share of a card. The shadow runs past the row and is clipped, so that the slices join unseen. */
export function CardSlice({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>): ReactElement {
  const styles = useStyles();
  const corners = [first && styles.top, last && styles.bottom];
  return (
    <View style={[styles.slice, first && { paddingTop: ABOVE }, last && { paddingBottom: BELOW }]}>
      <View style={[styles.shadow, corners, first && { top: ABOVE }, last && { bottom: BELOW }]} />
      <View style={[styles.content, corners]}>
        {children}
        {!last && <View style={styles.divider} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: { overflow: 'hidden', paddingHorizontal: spacing.margin },
  shadow: {
    position: 'absolute',
    top: -radius.card,
    bottom: -radius.card,
    left: spacing.margin,
    right: spacing.margin,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { overflow: 'hidden' },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, marginHorizontal: spacing.margin, backgroundColor: colors.line },
}));
