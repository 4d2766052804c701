import { getElapsedSec } from '@traction/core/workout/timers';
import type { ComponentProps, ReactElement } from 'react';
import { formatClock } from '../../../i18n/format';
import { Text } from '../../Text';
import { useClock } from './useClock';

interface Props extends ComponentProps<typeof Text> {
  startedAtMs: number;
}

/** A running clock of the time since `startedAtMs`. */
export function ElapsedTime({ startedAtMs, ...textProps }: Props): ReactElement {
  const nowMs = useClock(startedAtMs);
  return (
    <Text tabular {...textProps}>
      {formatClock(getElapsedSec(startedAtMs, nowMs))}
    </Text>
  );
}
