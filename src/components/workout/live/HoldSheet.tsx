import type { HoldTimer, WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { cancelTimer, getHeldSec, getRemainingSec } from '@traction/core/workout/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateWorkout } from '../../../context/WorkoutContext';
import { formatClock } from '../../../i18n/format';
import { Button } from '../../Button';
import { CheckIcon } from '../../icons/CheckIcon';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { useExerciseText } from '../useExerciseText';
import { CircularProgress } from './CircularProgress';
import { useClock } from './useClock';
import { useSetActions } from './useSetActions';

interface Props {
  entry: WorkoutEntry;
  timer: HoldTimer;
}

/** The hold stopwatch. Closing the sheet also logs the hold, so a tap above it is enough. */
export function HoldSheet({ entry, timer }: Props): ReactElement {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const updateWorkout = useUpdateWorkout();
  const { logHold } = useSetActions(entry);
  const nowMs = useClock(timer.startsAtMs);
  const heldSec = getHeldSec(timer, nowMs);
  const isLeadIn = nowMs < timer.startsAtMs;
  const holdStatus = heldSec >= timer.targetSec ? 'reached' : 'holding';
  const color = holdStatus === 'reached' ? 'action' : 'timer';

  const footer = (
    <>
      <Button
        label={t('workout.hold.stop')}
        icon={CheckIcon}
        disabled={heldSec === 0}
        onPress={logHold}
      />
      <Button
        label={t('common.cancel')}
        variant="plain"
        onPress={() => updateWorkout(workout => cancelTimer(workout, Date.now()))}
      />
    </>
  );

  return (
    <Sheet title={getExerciseName(entry.exerciseId)} footer={footer} onClose={logHold}>
      <Text variant="eyebrow" color={color} align="center">
        {t(`workout.hold.${isLeadIn ? 'leadIn' : holdStatus}`)}
      </Text>
      <CircularProgress fraction={heldSec / timer.targetSec} color={color}>
        <Text role="timer" variant="display" tabular>
          {isLeadIn ? getRemainingSec(timer.startsAtMs, nowMs) : formatClock(heldSec)}
        </Text>
        <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
          {t('workout.hold.target', { count: timer.targetSec })}
        </Text>
      </CircularProgress>
    </Sheet>
  );
}
