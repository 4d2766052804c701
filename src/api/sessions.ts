import type { Session } from '@traction/core/api/sessions';
import { getLocalDay } from '@traction/core/history/calendar';
import { writeWorkoutCsv } from '@traction/core/workoutCsv';
import { useQueueEntries } from '../context/AccountContext';
import { useHistoryStorage } from '../context/HistoryContext';
import { useServices } from '../context/ServicesContext';
import { useTraining } from '../context/TrainingContext';
import { useFormatters } from '../i18n/format';
import { buildImportKey, buildSessionKey } from '../storage/history/queuedChanges';
import type { QueueEntry } from '../storage/offlineQueue';

/** Returns a function that shares every workout as a CSV file. It works offline. */
export function useExportWorkouts(): () => Promise<void> {
  const { store, sync } = useHistoryStorage();
  const { getExercise } = useTraining();
  const { localizeText } = useFormatters();
  const { sharing } = useServices();

  function getExerciseName(exerciseId: string): string {
    const exercise = getExercise(exerciseId);
    return exercise ? localizeText(exercise.name) : exerciseId;
  }

  return async () => {
    // Without a connection, the file holds what this phone has.
    await Promise.allSettled([sync.pullChanges()]);
    await sharing.shareFile({
      name: `traction-workouts-${getLocalDay(new Date())}.csv`,
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: writeWorkoutCsv(await store.loadAllSessions(), getExerciseName),
    });
  };
}

/** Returns the queued write of `session`, or undefined once the server has accepted it. */
export function useSessionQueueEntry({ id, importId }: Session): QueueEntry | undefined {
  const entries = useQueueEntries();
  return (
    entries.find(({ key }) => key === buildSessionKey(id)) ??
    entries.find(({ key }) => importId !== undefined && key.startsWith(buildImportKey(importId)))
  );
}
