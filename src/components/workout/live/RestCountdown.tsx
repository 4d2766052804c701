import type { RestTimer } from '@traction/core/workout/liveWorkout';
import {
  adjustRest,
  cancelTimer,
  getRemainingSec,
  REST_STEP_SEC,
} from '@traction/core/workout/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateWorkout } from '../../../context/WorkoutContext';
import { formatClock } from '../../../i18n/format';
import { space } from '../../../theme';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { TIMER_BAR_FONT_SCALE, TimerBar, TimerButton } from './TimerBar';
import { useClock } from './useClock';

interface Props {
  timer: RestTimer;
}

/** The rest bar: the countdown, −15 s, +15 s and Skip. */
export function RestCountdown({ timer: { startsAtMs, endsAtMs } }: Props): ReactElement {
  const { t } = useTranslation();
  const updateWorkout = useUpdateWorkout();
  const nowMs = useClock(endsAtMs);
  const label = t('workout.rest.title');
  const stepText = t('common.seconds', { count: REST_STEP_SEC });

  return (
    <TimerBar
      label={label}
      color="timer"
      remainingFraction={(endsAtMs - nowMs) / (endsAtMs - startsAtMs)}
    >
      <Row $gap={space.x2}>
        <Column $fill>
          <Text variant="eyebrow" color="timer" maxFontSizeMultiplier={TIMER_BAR_FONT_SCALE}>
            {label}
          </Text>
          <Text role="timer" variant="headline" tabular numberOfLines={1} adjustsFontSizeToFit>
            {formatClock(getRemainingSec(endsAtMs, nowMs))}
          </Text>
        </Column>
        <TimerButton
          text={`−${stepText}`}
          aria-label={`${label} −${stepText}`}
          onPress={() => updateWorkout(workout => adjustRest(workout, -REST_STEP_SEC, Date.now()))}
        />
        <TimerButton
          text={`+${stepText}`}
          aria-label={`${label} +${stepText}`}
          onPress={() => updateWorkout(workout => adjustRest(workout, REST_STEP_SEC, Date.now()))}
        />
        <TimerButton
          text={t('common.skip')}
          isPrimary
          onPress={() => updateWorkout(workout => cancelTimer(workout, Date.now()))}
        />
      </Row>
    </TimerBar>
  );
}
