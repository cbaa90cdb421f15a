import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useClearOfTabParrot } from '@/hooks/useClearOfTabParrot';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { announce } from '@/stores/announcements';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ListCell } from './ListCell';
import { PausedWhenHidden } from './PausedWhenHidden';
import { useBottomClearance } from './Screen';

/** The phones' default. A browser's is twice this, which makes a list slower to open. */
const DRAW_AHEAD = 250;
/** Left on, a new first row would be added out of sight. */
const NO_ANCHOR = { disabled: true };

interface ListProps<Item> extends FlashListProps<Item> {
  /** Names what is listed, such as a filter and a search. A change goes back to the top. */
  subject: string;
}

/** The long list of a `bare` screen. */
export function List<Item>({ subject, ...rest }: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const { scrollerProps } = useClearOfTabParrot();
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <PausedWhenHidden>
      <FlashList
        ref={list}
        drawDistance={DRAW_AHEAD}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={{ paddingBottom: useBottomClearance() }}
        {...scrollerProps}
        {...rest}
      />
    </PausedWhenHidden>
  );
}

/** Stands in for a list that has nothing to show. */
export function EmptyList(props: EmptyStateProps): ReactElement {
  useFocusEffect(useCallback(() => announce(props.title), [props.title]));
  const paddingBottom = Math.max(useBottomClearance(), useKeyboardHeight());
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.empty, { paddingBottom }]}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: spacing.large },
});
