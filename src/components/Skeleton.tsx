import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, useAnimatedValue } from 'react-native';
import styled from 'styled-components/native';
import { radius, space } from '../theme';
import { useReducedMotion } from '../utils/useReducedMotion';

const PULSE_DURATION_MS = 1400;

interface Props {
  /** The height of each placeholder block, from top to bottom. */
  heights?: number[];
}

/** Pulsing blocks that stand for content while it loads. */
export function Skeleton({ heights = [88, 88, 88, 88] }: Props): ReactElement {
  const { t } = useTranslation();
  const phase = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, isMotionReduced]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: space.x3 }}
    >
      {heights.map((height, index) => (
        <Block key={index} style={{ height }} />
      ))}
    </Animated.View>
  );
}

const Block = styled.View`
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
