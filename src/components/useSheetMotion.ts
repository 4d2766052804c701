import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue, useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from '../utils/useReducedMotion';

const RISE_DURATION_MS = 220;
const DISMISS_DISTANCE = 90;

interface SheetMotion {
  translateY: Animated.Value;
  dragGesture: PanGesture;
}

function animateToRest(translateY: Animated.Value, isMotionReduced: boolean): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: isMotionReduced ? 0 : RISE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Raises a sheet on mount, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const translateY = useAnimatedValue(isMotionReduced ? 0 : height / 2);

  useEffect(() => animateToRest(translateY, isMotionReduced), [translateY, isMotionReduced]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => translateY.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      animateToRest(translateY, isMotionReduced);
      if (translationY > DISMISS_DISTANCE) onDismiss();
    },
  });

  return { translateY, dragGesture };
}
