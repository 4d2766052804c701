import type { Exercise } from '@traction/core/api/training';
import { createReplacementEntry } from '@traction/core/workout/createWorkout';
import {
  insertEntry,
  moveEntry,
  removeEntry,
  swapEntry,
  toggleEntryLink,
  updateDraft,
} from '@traction/core/workout/entries';
import type { LiveWorkout, WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { useTraining } from '../../../context/TrainingContext';
import { usePrefillSource } from '../../../context/useStartWorkout';
import { useUpdateWorkout } from '../../../context/WorkoutContext';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import type { WorkoutChange } from '../../../storage/activeWorkout';
import { createId } from '../../../utils/createId';
import { InfoIcon } from '../../icons/InfoIcon';
import { SwapIcon } from '../../icons/SwapIcon';
import { ListGroup, ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';
import { RestStepper } from '../numbers/setSteppers';
import type { NumberUpdate } from '../numbers/Stepper';
import { OrderActions } from '../OrderActions';
import { ReplacementSheet } from '../ReplacementSheet';
import { useExerciseText } from '../useExerciseText';

interface Props {
  workout: LiveWorkout;
  entry: WorkoutEntry;
  onClose(): void;
}

/** The options of one exercise in the live workout: rest, swap, order, superset and removal. */
export function EntryMenu({ workout, entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const updateWorkout = useUpdateWorkout();
  const source = usePrefillSource();
  const { showToast } = useToast();
  const exercise = useTraining().getExercise(entry.exerciseId);
  const name = useExerciseText().getExerciseName(entry.exerciseId);
  const [isSwapping, setIsSwapping] = useState(false);
  const index = workout.entries.indexOf(entry);

  function closeWithChange(change: WorkoutChange): Promise<boolean> {
    onClose();
    return updateWorkout(change);
  }

  function changeRest(update: NumberUpdate): void {
    void updateWorkout(current =>
      updateDraft(current, entry.id, draft => ({ ...draft, restSec: update(draft.restSec) })),
    );
  }

  function swapExercise(original: Exercise, replacement: Exercise): void {
    const replacementEntry = createReplacementEntry(
      createId(),
      { entry, original, replacement },
      source,
    );
    void closeWithChange(current => swapEntry(current, entry.id, replacementEntry));
  }

  async function removeExercise(): Promise<void> {
    const isRemoved = await closeWithChange(current => removeEntry(current, entry.id));
    if (!isRemoved) return;
    const restoreEntry = () => updateWorkout(current => insertEntry(current, entry, index));
    showToast({
      tone: 'info',
      message: t('workout.entry.removed', { name }),
      action: { label: t('common.undo'), onPress: restoreEntry },
    });
  }

  function openDetails(): void {
    onClose();
    navigation.navigate('Exercise', { exerciseId: entry.exerciseId });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <RestStepper value={entry.draft.restSec} onChange={changeRest} />
      {exercise && (
        <ListGroup>
          <ListRow title={t('workout.entry.details')} icon={InfoIcon} onPress={openDetails} />
          <ListRow
            title={t('workout.swap.action')}
            icon={SwapIcon}
            onPress={() => setIsSwapping(true)}
          />
        </ListGroup>
      )}
      <OrderActions
        index={index}
        itemCount={workout.entries.length}
        isLinkedToNext={entry.isLinkedToNext}
        onMove={offset => closeWithChange(current => moveEntry(current, entry.id, offset))}
        onToggleLink={() => closeWithChange(current => toggleEntryLink(current, entry.id))}
        onRemove={removeExercise}
      />
      {exercise && isSwapping && (
        <ReplacementSheet
          exercise={exercise}
          equipment={workout.equipment}
          onSelect={replacement => swapExercise(exercise, replacement)}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </Sheet>
  );
}
