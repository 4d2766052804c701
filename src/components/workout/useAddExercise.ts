import type { Exercise } from '@traction/core/api/training';
import { createFreeEntry } from '@traction/core/workout/createWorkout';
import { addOrOpenEntry } from '@traction/core/workout/entries';
import { usePrefillSource } from '../../context/useStartWorkout';
import { useUpsertWorkout } from '../../context/WorkoutContext';
import { createId } from '../../utils/createId';

/** Returns a function that adds an exercise to the live workout, starting one if needed. It resolves to false on failure. */
export function useAddExercise(): (exercise: Exercise) => Promise<boolean> {
  const upsertWorkout = useUpsertWorkout();
  const source = usePrefillSource();
  return exercise => {
    const entry = createFreeEntry(createId(), exercise, source);
    return upsertWorkout(workout => addOrOpenEntry(workout, entry));
  };
}
