import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

interface Following {
  scrollerProps: Pick<ScrollViewProps, 'onContentSizeChange'> & { ref: RefObject<ScrollView | null> };
  measureRow: (index: number) => (event: LayoutChangeEvent) => void;
}

/** Keeps a list scrolled to its end, or to the top of the row at `pinned` where that is too tall to show whole. */
export function useFollowLatest(pinned: number | null): Following {
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({ content: 0, rows: [] as number[] });

  function follow(): void {
    const { content, rows } = heights.current;
    scroller.current?.scrollTo({ y: content - (pinned === null ? 0 : (rows[pinned] ?? 0)), animated: false });
  }

  return {
    scrollerProps: {
      ref: scroller,
      onContentSizeChange(_, height) {
        heights.current.content = height;
        follow();
      },
    },
    measureRow: (index) => (event) => {
      heights.current.rows[index] = event.nativeEvent.layout.height;
      follow();
    },
  };
}
