import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName } from '../../../theme';
import { Column } from '../../Layout';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';
import { Touchable, type TouchableProps } from '../../Touchable';

/** Text in a timer bar scales less, because the bar is fixed above the exercises. */
export const TIMER_BAR_FONT_SCALE = 1.3;

interface Props {
  label: string;
  color: ColorName;
  remainingFraction: number;
  children: ReactNode;
}

/** The tinted strip under the live header, with a thin progress line. */
export function TimerBar({ label, color, remainingFraction, children }: Props): ReactElement {
  return (
    <Container $color={color} $gap={space.x2}>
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

const Container = styled(Column)<{ $color: ColorName }>`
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
