import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName } from '../../../theme';
import { useReducedMotion } from '../../../utils/useReducedMotion';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';
import { Touchable, type TouchableProps } from '../../Touchable';

/** Text in a timer bar scales less, because the bar is fixed above the exercises. */
export const TIMER_BAR_FONT_SCALE = 1.3;

const ENTRANCE_DURATION_MS = 220;

interface Props {
  label: string;
  color: ColorName;
  remainingFraction: number;
  children: ReactNode;
}

/** The tinted strip under the live header, with a thin progress line. */
export function TimerBar({ label, color, remainingFraction, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [entrance] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    Animated.timing(entrance, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [entrance]);
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [-space.x3, 0] });

  return (
    <Container $color={color} style={{ opacity: entrance, transform: [{ translateY }] }}>
      {children}
      <ProgressBar label={label} color={color} fraction={remainingFraction} height={3} />
    </Container>
  );
}

interface TimerButtonProps extends TouchableProps {
  text: string;
  isPrimary?: boolean;
}

/** A compact button inside a `TimerBar`. */
export function TimerButton({ text, isPrimary = false, ...props }: TimerButtonProps): ReactElement {
  return (
    <ButtonBody $isPrimary={isPrimary} {...props}>
      <Text
        variant="captionStrong"
        color={isPrimary ? 'onAction' : 'text'}
        maxFontSizeMultiplier={TIMER_BAR_FONT_SCALE}
      >
        {text}
      </Text>
    </ButtonBody>
  );
}

const Container = styled(Animated.View)<{ $color: ColorName }>`
  gap: ${space.x2}px;
  padding: ${space.x2}px ${space.x4}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.25)};
  background-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.1)};
`;

const ButtonBody = styled(Touchable)<{ $isPrimary: boolean }>`
  align-items: center;
  justify-content: center;
  padding: 0 ${({ $isPrimary }) => ($isPrimary ? space.x4 : space.x3)}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme: { colors }, $isPrimary }) => ($isPrimary ? colors.timer : colors.card)};
`;
