import { spacing } from '@freshice/design-tokens';
import { type ComponentPropsWithRef, type ComponentRef, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export type ViewInstance = ComponentRef<typeof View>;

interface ScrollControl {
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
  /** Scrolls `view` into sight if it is above the visible area. */
  scrollUpTo: (view: ViewInstance) => void;
}

export function useScrollUpTo(): ScrollControl {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const animated = !useReducedMotion();

  function scrollUpTo(view: ViewInstance): void {
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_left, visibleTop) => {
      view.measureInWindow((_viewLeft, viewTop) => {
        const hiddenDistance = visibleTop + spacing.md - viewTop;
        if (hiddenDistance > 0)
          scrollView.scrollTo({ y: scrollOffset.current - hiddenDistance, animated });
      });
    });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      },
    },
    scrollUpTo,
  };
}
