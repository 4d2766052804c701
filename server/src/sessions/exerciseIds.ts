import { idSchema } from '@traction/core/api/fields';
import { sessionRefusals, type WorkoutSet } from '@traction/core/api/sessions';
import { findCatalogExercise } from '@traction/core/catalog/exercises';
import { listExerciseIds } from '@traction/core/history/totals';
import { RefusalError } from '@traction/core/refusal';

/** Returns the exercise ids of `sets` that are not in the catalog. Refuses any that is not a UUID. */
export function parseCustomExerciseIds(sets: WorkoutSet[]): string[] {
  const customIds = listExerciseIds(sets).filter(id => !findCatalogExercise(id));
  if (customIds.some(id => idSchema.safeParse(id).data !== id)) {
    throw new RefusalError(sessionRefusals.unknownExercise);
  }
  return customIds;
}
