import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, TAB_BAR_CLEARANCE } from '@/constants/theme';
import { useClearOfTabParrot } from '@/hooks/useClearOfTabParrot';
import { useTypingRoom } from '@/hooks/useTypingRoom';

interface TypingScrollerProps {
  /** Scrolls away first when the keyboard needs room. */
  header: ReactNode;
  /** Scrolls away too on a small phone. */
  bar: ReactNode;
  typing: boolean;
  children: ReactNode;
}

/** Keeps the input and the result above the keyboard, by scrolling what is over them out of the way. */
export function TypingScroller({ header, bar, typing, children }: TypingScrollerProps): ReactElement {
  const { keyboardHeight, cramped, tight } = useTypingRoom();
  const scroller = useRef<ScrollView>(null);
  const { height, contentHeight, scrollerProps } = useClearOfTabParrot();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const hidden = cramped ? headerHeight + (tight ? barHeight : 0) : 0;
  // Android scrolls before it applies the layout of the same frame, so the longer content is waited for.
  const canHide = hidden > 0 && Math.ceil(contentHeight) >= Math.floor(height + hidden);

  useEffect(() => {
    // Not animated, since a browser abandons a smooth scroll at the first keystroke.
    if (typing && canHide) scroller.current?.scrollTo({ y: hidden, animated: false });
  }, [typing, canHide, hidden, height]);

  useEffect(() => {
    if (!cramped) scroller.current?.scrollTo({ y: 0 });
  }, [cramped]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...scrollerProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(TAB_BAR_CLEARANCE, keyboardHeight) },
        cramped && { minHeight: height + hidden },
      ]}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)} style={styles.bar}>
        {bar}
      </View>
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

const section = { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingTop: spacing.tiny };

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  bar: { ...section, paddingBottom: spacing.small },
  body: { ...section, flexGrow: 1 },
});
