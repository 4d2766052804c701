import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { space } from '../../../theme';
import { useReducedMotion } from '../../../utils/useReducedMotion';

const SCROLL_EVENT_INTERVAL_MS = 100;

interface RevealOpenEntry {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
  handleEntryLayout(entryId: string, event: LayoutChangeEvent): void;
}

/** Scrolls just enough to keep the open card's log button on screen as cards open and grow. */
export function useRevealOpenEntry(openEntryId: string | null): RevealOpenEntry {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });
  const openLayout = useRef<LayoutRectangle | null>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (openEntryId === null) openLayout.current = null;
  }, [openEntryId]);

  function revealOpenEntry(): void {
    const layout = openLayout.current;
    const { offsetY, height } = viewport.current;
    if (!layout || height === 0) return;
    const topAlignedY = layout.y - space.x3;
    const bottomAlignedY = layout.y + layout.height + space.x12 - height;
    const y = Math.max(0, bottomAlignedY, Math.min(offsetY, topAlignedY));
    if (y !== offsetY) ref.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll(event) {
        viewport.current.offsetY = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        viewport.current.height = event.nativeEvent.layout.height;
        revealOpenEntry();
      },
    },
    handleEntryLayout(entryId, event) {
      if (entryId !== openEntryId) return;
      openLayout.current = event.nativeEvent.layout;
      revealOpenEntry();
    },
  };
}
