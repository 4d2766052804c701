import { useEffect, useId, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useToast, useToastState } from '../context/ToastContext';
import { applyAlpha, radius, space, type ColorName } from '../theme';
import { Button } from './Button';
import { CheckIcon } from './icons/CheckIcon';
import { InfoIcon } from './icons/InfoIcon';
import { TrophyIcon } from './icons/TrophyIcon';
import { WarningIcon } from './icons/WarningIcon';
import { Row } from './Layout';
import { Text } from './Text';

// Under the header: clear of the back button, the keyboard and the main action.
const HEADER_CLEARANCE = 72;

const TONES = {
  success: { icon: CheckIcon, color: 'action' },
  error: { icon: WarningIcon, color: 'destructive' },
  record: { icon: TrophyIcon, color: 'record' },
  info: { icon: InfoIcon, color: 'data' },
} as const;

/** Draws the current toast. Each `Modal` needs its own outlet, because it covers the app's. */
export function ToastOutlet(): ReactElement | null {
  const outletId = useId();
  const { registerOutlet, hideToast } = useToast();
  const { toast, activeOutletId } = useToastState();
  const { top } = useSafeAreaInsets();
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (!toast || activeOutletId !== outletId) return null;
  const { message, tone = 'success', action } = toast;
  const { icon: ToneIcon, color } = TONES[tone];

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Container role="alert" $color={color} style={{ top: top + HEADER_CLEARANCE }}>
      <Message $fill $gap={space.x3}>
        <ToneIcon size={20} color={color} />
        <Text variant="captionStrong" fill>
          {message}
        </Text>
      </Message>
      {action && <Action label={action.label} variant="plain" isCompact onPress={runAction} />}
    </Container>
  );
}

const Container = styled(Row).attrs({ pointerEvents: 'box-none' })<{ $color: ColorName }>`
  position: absolute;
  left: ${space.x4}px;
  right: ${space.x4}px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.5)};
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Message = styled(Row)`
  padding: 14px;
  pointer-events: none;
`;

const Action = styled(Button)`
  max-width: 45%;
`;
