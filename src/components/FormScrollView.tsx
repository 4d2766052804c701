import { createContext, useMemo, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../theme';
import { useReducedMotion } from '../utils/useReducedMotion';

export type FieldView = ComponentRef<typeof View>;

interface FormScroller {
  setFocusedField(field: FieldView | null): void;
  scrollToFocusedField(): void;
}

export const FormScrollerContext = createContext<FormScroller | null>(null);

/** Keeps the focused `TextField` visible when the keyboard reduces the height. iOS does not. */
export function FormScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const focusedField = useRef<FieldView>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  const scroller = useMemo<FormScroller>(
    () => ({
      setFocusedField(field) {
        focusedField.current = field;
      },
      scrollToFocusedField() {
        const contentView = scrollView.current?.getInnerViewRef();
        if (!contentView) return;
        focusedField.current?.measureLayout(contentView, (_left, top, _width, height) => {
          const bottomAlignedY = top + height + space.x3 - viewport.current.height;
          const y = Math.min(top, bottomAlignedY);
          if (y > viewport.current.offsetY) {
            scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
          }
        });
      },
    }),
    [isMotionReduced],
  );

  return (
    <FormScrollerContext value={scroller}>
      <ScrollView
        {...props}
        ref={scrollView}
        onScroll={event => {
          viewport.current.offsetY = event.nativeEvent.contentOffset.y;
        }}
        onLayout={event => {
          viewport.current.height = event.nativeEvent.layout.height;
          scroller.scrollToFocusedField();
        }}
      />
    </FormScrollerContext>
  );
}
