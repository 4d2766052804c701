import type { TrainingData } from '@traction/core/api/training';
import type { Database } from '../database/connection';
import { listCustomExercises } from './exercises';
import { listCustomPlans } from './plans';
import { listSavedLoads } from './savedLoads';

export async function getTrainingData(db: Database, userId: string): Promise<TrainingData> {
  const [exercises, plans, savedLoads, deletedPlans, planSelection] = await Promise.all([
    listCustomExercises(db, userId),
    listCustomPlans(db, userId),
    listSavedLoads(db, userId),
    db.selectFrom('deletedPlans').select('id').where('ownerId', '=', userId).execute(),
    db
      .selectFrom('planSelections')
      .select(['planId', 'updatedAt'])
      .where('userId', '=', userId)
      .executeTakeFirst(),
  ]);
  return {
    exercises,
    plans,
    savedLoads,
    deletedPlanIds: deletedPlans.map(plan => plan.id),
    planSelection: planSelection ?? null,
  };
}
