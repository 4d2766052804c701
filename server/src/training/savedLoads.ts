import type { SavedLoad } from '@traction/core/api/training';
import { sql } from 'kysely';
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
  await sql`select upsert_saved_loads(${userId}, ${JSON.stringify(loads)})`.execute(db);
}

interface SessionLoads {
  startedAt: string;
  sets: { exerciseId: string; loadKg?: number | null }[];
}

/**
 * Lists the last load entered for each exercise of `session`. The loads are dated at its start, so
 * a load that the phone saved during or after the workout takes precedence.
 */
export function listSessionLoads(session: SessionLoads): SavedLoad[] {
  const loadsByExerciseId = new Map<string, SavedLoad>();
  for (const { exerciseId, loadKg } of session.sets) {
    if (typeof loadKg === 'number') {
      loadsByExerciseId.set(exerciseId, { exerciseId, loadKg, updatedAt: session.startedAt });
    }
  }
  return [...loadsByExerciseId.values()];
}
