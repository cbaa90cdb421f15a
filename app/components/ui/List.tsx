import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useClearOfTabParrot } from '@/hooks/useClearOfTabParrot';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useBottomClearance } from './Screen';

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
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={{ paddingBottom: useBottomClearance() }}
      {...scrollerProps}
      {...rest}
    />
  );
}

/** Stands in for a list that has nothing to show. */
export function EmptyList(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.empty, { paddingBottom: useBottomClearance() }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: spacing.large },
});
