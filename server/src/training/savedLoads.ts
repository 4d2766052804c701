import type { SavedLoad } from '@traction/core/api/training';
import type { Database } from '../database/connection';

export function listSavedLoads(db: Database, userId: string): Promise<SavedLoad[]> {
  return db
    .selectFrom('savedLoads')
    .select(['exerciseId', 'loadKg', 'updatedAt'])
    .where('userId', '=', userId)
    .orderBy('exerciseId')
    .execute();
}

export async function upsertSavedLoads(
  db: Database,
  userId: string,
  loads: SavedLoad[],
): Promise<void> {
  if (loads.length === 0) return;
  await db
    .insertInto('savedLoads')
    .values(loads.map(load => ({ ...load, userId })))
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'exerciseId'])
        .doUpdateSet(({ ref }) => ({
          loadKg: ref('excluded.loadKg'),
          updatedAt: ref('excluded.updatedAt'),
        }))
        .whereRef('savedLoads.updatedAt', '<=', 'excluded.updatedAt'),
    )
    .execute();
}

interface SessionLoads {
  startedAt: string;
  sets: { exerciseId: string; loadKg?: number | null }[];
}

/**
 * Saves the last load entered for each exercise of `session`. The loads are dated at its start, so
 * a load that the phone saved during or after the workout takes precedence.
 */
export function saveSessionLoads(
  transaction: Database,
  userId: string,
  session: SessionLoads,
): Promise<void> {
  const loadsByExerciseId = new Map<string, SavedLoad>();
  for (const { exerciseId, loadKg } of session.sets) {
    if (typeof loadKg === 'number') {
      loadsByExerciseId.set(exerciseId, { exerciseId, loadKg, updatedAt: session.startedAt });
    }
  }
  return upsertSavedLoads(transaction, userId, [...loadsByExerciseId.values()]);
}
