import { MAX_CUSTOM_EXERCISE_COUNT, trainingRefusals } from '@traction/core/api/training';
import type { ExerciseMatch } from '@traction/core/csv/exerciseMatching';
import { toImportedSession } from '@traction/core/csv/importPlan';
import { RefusalError } from '@traction/core/refusal';
import { useHistoryStorage } from '../../../context/HistoryContext';
import { useTraining } from '../../../context/TrainingContext';
import { createId } from '../../../utils/createId';
import type { CsvPreview } from './useCsvPreview';

type ImportWorkouts = (
  preview: CsvPreview,
  onProgress: (importedCount: number) => void,
) => Promise<string>;

/** Returns a function that adds a preview's exercises and workouts, and resolves to the import's id. */
export function useImportWorkouts(): ImportWorkouts {
  const { exercises, archivedExercises, saveExercise } = useTraining();
  const { sync } = useHistoryStorage();

  function assertExerciseLimit(matches: ExerciseMatch[]): void {
    const ownCount = [...exercises, ...archivedExercises].filter(({ ownerId }) => ownerId).length;
    const newCount = matches.filter(({ exerciseId }) => exerciseId === null).length;
    if (ownCount + newCount > MAX_CUSTOM_EXERCISE_COUNT) {
      throw new RefusalError(trainingRefusals.tooManyExercises);
    }
  }

  async function resolveExerciseId({ exerciseId, name, unit }: ExerciseMatch): Promise<string> {
    const category = unit === 'reps' ? 'Strength' : 'Static';
    return exerciseId ?? (await saveExercise({ name, unit, category })).id;
  }

  return async ({ newWorkouts, matches }, onProgress) => {
    assertExerciseLimit(matches);
    const exerciseIdsByKey = new Map<string, string>();
    for (const match of matches) exerciseIdsByKey.set(match.key, await resolveExerciseId(match));

    const importId = createId();
    const updatedAt = new Date().toISOString();
    const sessions = newWorkouts.map(workout =>
      toImportedSession(workout, exerciseIdsByKey, { id: createId(), updatedAt }),
    );
    await sync.importSessions(importId, sessions, onProgress);
    return importId;
  };
}
