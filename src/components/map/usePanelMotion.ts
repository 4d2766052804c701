import { useEffect, useState } from 'react';
import { Animated, Easing, useAnimatedValue, useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../utils/useReducedMotion';

// The head, one row and the top of the next, which shows that the list scrolls.
export const COLLAPSED_PANEL_HEIGHT = 176;

const EXPANDED_HEIGHT_RATIO = 0.6;
const SNAP_DURATION_MS = 220;
const SNAP_DISTANCE = 40;

interface PanelMotion {
  height: Animated.Value;
  isExpanded: boolean;
  setIsExpanded(isExpanded: boolean): void;
  dragGesture: PanGesture;
}

export function usePanelMotion(): PanelMotion {
  const expandedHeight = useWindowDimensions().height * EXPANDED_HEIGHT_RATIO;
  const isMotionReduced = useReducedMotion();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const restingHeight = isExpanded ? expandedHeight : COLLAPSED_PANEL_HEIGHT;
  const height = useAnimatedValue(restingHeight);

  useEffect(() => {
    if (isDragging) return undefined;
    const snap = Animated.timing(height, {
      toValue: restingHeight,
      duration: isMotionReduced ? 0 : SNAP_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      // The list must take the new height, and the native driver cannot animate layout.
      useNativeDriver: false,
    });
    snap.start();
    return () => snap.stop();
  }, [height, restingHeight, isDragging, isMotionReduced]);

  const dragGesture = usePanGesture({
    activeOffsetY: [-8, 8],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationY }) => {
      const draggedHeight = restingHeight - translationY;
      height.setValue(Math.max(COLLAPSED_PANEL_HEIGHT, Math.min(expandedHeight, draggedHeight)));
    },
    onDeactivate: ({ translationY }) => {
      if (Math.abs(translationY) > SNAP_DISTANCE) setIsExpanded(translationY < 0);
      setIsDragging(false);
    },
  });

  return { height, isExpanded, setIsExpanded, dragGesture };
}
