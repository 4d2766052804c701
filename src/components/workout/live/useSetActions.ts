import { findEntry, type LoggedSet, type WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { deleteSet, editSet, insertSet, listBestSetIds, logSet } from '@traction/core/workout/sets';
import { toWorkoutSet, type SetValues } from '@traction/core/workout/setValues';
import { stopHold } from '@traction/core/workout/timers';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useTraining } from '../../../context/TrainingContext';
import { useUpdateWorkout, useWorkoutStore } from '../../../context/WorkoutContext';
import { createId } from '../../../utils/createId';
import { useExerciseText } from '../useExerciseText';
import { useSetFormatter } from '../useSetFormatter';

interface SetActions {
  logDraft(): Promise<void>;
  logHold(): Promise<void>;
  /** Resolves to false when the change could not be saved. */
  saveSet(set: LoggedSet, values: SetValues): Promise<boolean>;
  removeSet(set: LoggedSet): Promise<void>;
}

/** Changes the sets of `entry`, with their feedback, undo and saved load. */
export function useSetActions(entry: WorkoutEntry): SetActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const { saveLoad } = useTraining();
  const { getBestSets } = useHistory();
  const { getExerciseName } = useExerciseText();
  const formatSet = useSetFormatter();
  const store = useWorkoutStore();
  const updateWorkout = useUpdateWorkout();

  function confirmLoggedSet(setId: string): void {
    const workout = store.getWorkout();
    const savedEntry = workout && findEntry(workout, entry.id);
    const set = savedEntry?.sets.find(({ id }) => id === setId);
    if (!savedEntry || !set) return;

    haptics.trigger('success');
    saveLoad(entry.exerciseId, set.loadKg).catch(showError);
    if (listBestSetIds(savedEntry, getBestSets(entry.exerciseId)).includes(setId)) {
      const result = formatSet(toWorkoutSet(entry, set));
      showToast({
        tone: 'record',
        message: t('workout.entry.newBest', { name: getExerciseName(entry.exerciseId), result }),
      });
    }
  }

  return {
    async logDraft() {
      const options = { setId: createId(), nowMs: Date.now() };
      await updateWorkout(workout => logSet(workout, entry.id, options));
      confirmLoggedSet(options.setId);
    },
    async logHold() {
      const setId = createId();
      const nowMs = Date.now();
      await updateWorkout(workout => stopHold(workout, setId, nowMs));
      confirmLoggedSet(setId);
    },
    async saveSet(set, values) {
      const isSaved = await updateWorkout(workout => editSet(workout, entry.id, set.id, values));
      if (isSaved && values.loadKg !== set.loadKg)
        saveLoad(entry.exerciseId, values.loadKg).catch(showError);
      return isSaved;
    },
    async removeSet(set) {
      const index = entry.sets.indexOf(set);
      const isRemoved = await updateWorkout(workout => deleteSet(workout, entry.id, set.id));
      if (!isRemoved) return;
      const restoreSet = () => updateWorkout(workout => insertSet(workout, entry.id, set, index));
      showToast({
        tone: 'info',
        message: t('workout.entry.setDeleted'),
        action: { label: t('common.undo'), onPress: restoreSet },
      });
    },
  };
}
