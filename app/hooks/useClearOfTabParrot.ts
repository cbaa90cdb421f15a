import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { enterStage } from '@/stores/stage';

interface ScrollerWatch {
  height: number;
  contentHeight: number;
  scrollerProps: {
    onLayout: (event: LayoutChangeEvent) => void;
    onContentSizeChange: (width: number, height: number) => void;
  };
}

/** For a tab's scroller: the parrot ducks while the content is long enough to pass behind it. */
export function useClearOfTabParrot(): ScrollerWatch {
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const id = useId();
  const overflowing = contentHeight > Math.ceil(height);
  useFocusEffect(
    useCallback(() => (overflowing ? enterStage('longContent', id) : undefined), [overflowing, id]),
  );
  return {
    height,
    contentHeight,
    scrollerProps: {
      onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
      onContentSizeChange: (_, newHeight) => setContentHeight(newHeight),
    },
  };
}
