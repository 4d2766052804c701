import { findCircuitPhase, toggleCircuitPause } from '@traction/core/workout/circuit';
import { findEntry, type CircuitTimer, type LiveWorkout } from '@traction/core/workout/liveWorkout';
import { cancelTimer, getRemainingSec } from '@traction/core/workout/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateWorkout } from '../../../context/WorkoutContext';
import { formatClock } from '../../../i18n/format';
import { space } from '../../../theme';
import { IconButton } from '../../IconButton';
import { PauseIcon } from '../../icons/PauseIcon';
import { PlayIcon } from '../../icons/PlayIcon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { useExerciseText } from '../useExerciseText';
import { TIMER_BAR_FONT_SCALE, TimerBar, TimerButton } from './TimerBar';
import { useClock } from './useClock';

interface Props {
  workout: LiveWorkout;
  timer: CircuitTimer;
}

/** The circuit bar: the phase, its countdown, the exercise and the round. */
export function CircuitCountdown({ workout, timer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const updateWorkout = useUpdateWorkout();
  const clockMs = useClock(timer.startsAtMs);
  const nowMs = timer.pausedAtMs ?? clockMs;
  const phase = findCircuitPhase(timer, nowMs);
  const entry = phase && findEntry(workout, phase.entryId);
  if (!phase || !entry) return null;

  const isPaused = timer.pausedAtMs !== null;
  const color = phase.kind === 'work' ? 'action' : 'timer';
  const label = isPaused ? t('workout.circuit.paused') : t(`workout.circuit.phases.${phase.kind}`);
  const name = getExerciseName(entry.exerciseId);

  return (
    <TimerBar
      label={label}
      color={color}
      remainingFraction={(phase.endsAtMs - nowMs) / (phase.endsAtMs - phase.startsAtMs)}
    >
      <Column>
        <Text variant="eyebrow" color={color} maxFontSizeMultiplier={TIMER_BAR_FONT_SCALE}>
          {label} ·{' '}
          {t('workout.circuit.round', { number: phase.roundIndex + 1, total: timer.roundCount })}
        </Text>
        <Row $gap={space.x2}>
          <Text role="timer" variant="display" tabular fill>
            {formatClock(getRemainingSec(phase.endsAtMs, nowMs))}
          </Text>
          <IconButton
            icon={isPaused ? PlayIcon : PauseIcon}
            label={t(isPaused ? 'workout.circuit.resume' : 'workout.circuit.pause')}
            onPress={() => updateWorkout(current => toggleCircuitPause(current, Date.now()))}
          />
          <TimerButton
            text={t('workout.circuit.stop')}
            onPress={() => updateWorkout(current => cancelTimer(current, Date.now()))}
          />
        </Row>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={TIMER_BAR_FONT_SCALE}>
          {phase.kind === 'work' ? name : t('workout.circuit.next', { name })}
        </Text>
      </Column>
    </TimerBar>
  );
}
