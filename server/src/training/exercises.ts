import { idSchema } from '@traction/core/api/fields';
import type { ParsedRouteInput, RouteResponse } from '@traction/core/api/route';
import {
  MAX_CUSTOM_EXERCISE_COUNT,
  trainingRefusals,
  type CustomExercise,
  type trainingRoutes,
} from '@traction/core/api/training';
import { toExercise } from '@traction/core/catalog/custom';
import { CATALOG_EXERCISES, findCatalogExercise } from '@traction/core/catalog/exercises';
import { MOVEMENTS } from '@traction/core/catalog/movement';
import { decodeEquipmentMask, encodeEquipmentMask } from '@traction/core/equipment';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { listSavedLoads, upsertSavedLoads } from './savedLoads';

export async function listCustomExercises(
  db: Database,
  ownerId: string,
): Promise<CustomExercise[]> {
  const rows = await db
    .selectFrom('customExercises')
    .select([
      'id',
      'name',
      'category',
      'unit',
      'equipmentMask',
      'movement',
      'notes',
      'isArchived',
      'updatedAt',
    ])
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .execute();
  return rows.map(({ equipmentMask, ...row }) => ({
    ...row,
    equipment: decodeEquipmentMask(equipmentMask),
    movement: MOVEMENTS.find(movement => movement === row.movement) ?? null,
  }));
}

export async function listExercises(
  db: Database,
  userId: string,
): Promise<RouteResponse<typeof trainingRoutes.listExercises>> {
  const [customExercises, savedLoads] = await Promise.all([
    listCustomExercises(db, userId),
    listSavedLoads(db, userId),
  ]);
  const loadsByExerciseId = new Map(savedLoads.map(load => [load.exerciseId, load.loadKg]));
  const exercises = [
    ...CATALOG_EXERCISES,
    ...customExercises.map(custom => toExercise(custom, userId)),
  ];
  const items = exercises.map(exercise => ({
    ...exercise,
    defaultLoadKg: loadsByExerciseId.get(exercise.id) ?? null,
  }));
  return { items, nextCursor: null };
}

export function saveExercise(
  db: Database,
  ownerId: string,
  { params: { id }, body }: ParsedRouteInput<typeof trainingRoutes.saveExercise>,
): Promise<void> {
  const { equipment, unit, updatedAt = new Date().toISOString(), ...fields } = body;
  const editableColumns = { ...fields, equipmentMask: encodeEquipmentMask(equipment), updatedAt };
  return runTransaction(db, async transaction => {
    await acquireTransactionLock(transaction, `customExercises:${ownerId}`);
    const { otherCount } = await transaction
      .selectFrom('customExercises')
      .select(({ fn }) => fn.countAll<number>().as('otherCount'))
      .where('ownerId', '=', ownerId)
      .where('id', '!=', id)
      .executeTakeFirstOrThrow();
    if (otherCount >= MAX_CUSTOM_EXERCISE_COUNT)
      throw new RefusalError(trainingRefusals.tooManyExercises);

    await transaction
      .insertInto('customExercises')
      .values({ ...editableColumns, ownerId, id, unit })
      .onConflict(conflict =>
        conflict
          .columns(['ownerId', 'id'])
          .doUpdateSet(editableColumns)
          .where('customExercises.updatedAt', '<=', updatedAt),
      )
      .execute();
  });
}

async function hasExercise(db: Database, userId: string, exerciseId: string): Promise<boolean> {
  if (findCatalogExercise(exerciseId)) return true;
  if (!idSchema.safeParse(exerciseId).success) return false;
  const row = await db
    .selectFrom('customExercises')
    .select('id')
    .where('ownerId', '=', userId)
    .where('id', '=', exerciseId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function saveExerciseLoad(
  db: Database,
  userId: string,
  { params, body }: ParsedRouteInput<typeof trainingRoutes.saveLoad>,
): Promise<void> {
  if (!(await hasExercise(db, userId, params.id))) throw new RefusalError(commonRefusals.notFound);
  const { loadKg, updatedAt = new Date().toISOString() } = body;
  await upsertSavedLoads(db, userId, [{ exerciseId: params.id, loadKg, updatedAt }]);
}
