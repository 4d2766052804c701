import { updateDraft } from '@traction/core/workout/entries';
import type { WorkoutEntry } from '@traction/core/workout/liveWorkout';
import type { SetValues } from '@traction/core/workout/setValues';
import { startHold } from '@traction/core/workout/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateWorkout } from '../../../context/WorkoutContext';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { CheckIcon } from '../../icons/CheckIcon';
import { StopwatchIcon } from '../../icons/StopwatchIcon';
import { Column, Row } from '../../Layout';
import { LoadStepper, ValueStepper } from '../numbers/setSteppers';
import type { NumberUpdate } from '../numbers/Stepper';
import { PreviousSets } from './PreviousSets';
import { useSetActions } from './useSetActions';

interface Props {
  entry: WorkoutEntry;
  /** A circuit uses the workout's one timer, so the hold stopwatch is not offered. */
  isCircuitRunning: boolean;
}

/** The next set of an open exercise: prefilled steppers over one wide log button. */
export function SetComposer({ entry, isCircuitRunning }: Props): ReactElement {
  const { t } = useTranslation();
  const updateWorkout = useUpdateWorkout();
  const { logDraft } = useSetActions(entry);

  function changeDraft(getChanges: (draft: SetValues) => Partial<SetValues>): void {
    void updateWorkout(workout =>
      updateDraft(workout, entry.id, draft => ({ ...draft, ...getChanges(draft) })),
    );
  }

  function changeField(field: keyof SetValues, update: NumberUpdate): void {
    changeDraft(draft => ({ [field]: update(draft[field]) }));
  }

  return (
    <Column $gap={space.x2}>
      <PreviousSets exerciseId={entry.exerciseId} onReuse={values => changeDraft(() => values)} />
      <Row $gap={space.x2} $wrap>
        <ValueStepper
          unit={entry.unit}
          value={entry.draft.value}
          onChange={update => changeField('value', update)}
        />
        <LoadStepper
          value={entry.draft.loadKg}
          onChange={update => changeField('loadKg', update)}
        />
      </Row>
      {entry.unit === 'seconds' && !isCircuitRunning && (
        <Button
          label={t('workout.hold.start')}
          icon={StopwatchIcon}
          variant="secondary"
          onPress={() =>
            updateWorkout(workout => startHold(workout, entry.id, entry.draft.value, Date.now()))
          }
        />
      )}
      <Button
        label={t('workout.entry.log', { number: entry.sets.length + 1 })}
        icon={CheckIcon}
        onPress={logDraft}
      />
    </Column>
  );
}
