import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { radius } from '../../../theme';
import { useReducedMotion } from '../../../utils/useReducedMotion';

const PULSE_DURATION_MS = 1800;

/** A pulsing dot that marks a workout in progress. */
export function LiveDot(): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.3, 1] });
  return <Dot style={{ opacity }} />;
}

const Dot = styled(Animated.View)`
  width: 8px;
  height: 8px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.action};
`;
