import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { StoreApi } from 'zustand';

export type ScrollOffsetStore = StoreApi<number>;

interface SharedScrollProps extends ScrollViewProps {
  readonly ref: RefObject<ScrollView | null>;
}

/** Props for one of several scroll views: the current one writes `store`, and the others follow. */
export function useSharedScroll(store: ScrollOffsetStore, isCurrent: boolean): SharedScrollProps {
  const ref = useRef<ScrollView>(null);
  const [contentOffset] = useState(() => ({ x: 0, y: store.getState() }));

  useEffect(() => {
    if (isCurrent) return;
    return store.subscribe((y) => ref.current?.scrollTo({ y, animated: false }));
  }, [store, isCurrent]);

  return {
    ref,
    contentOffset,
    scrollEventThrottle: 16,
    // `contentOffset` is lost when it is applied before the content has a size.
    onContentSizeChange: () => ref.current?.scrollTo({ y: store.getState(), animated: false }),
    onScroll: ({ nativeEvent }) => {
      // A covered screen has no height, and reports an offset of 0.
      const isDisplayed = nativeEvent.layoutMeasurement.height > 0;
      if (isCurrent && isDisplayed) store.setState(Math.max(0, nativeEvent.contentOffset.y));
    },
  };
}
