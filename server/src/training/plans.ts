import type { Page } from '@traction/core/api/page';
import type { ParsedRouteInput } from '@traction/core/api/route';
import {
  customPlanSchema,
  MAX_CUSTOM_PLAN_COUNT,
  trainingRefusals,
  type CustomPlan,
  type Plan,
  type trainingRoutes,
} from '@traction/core/api/training';
import { toPlan } from '@traction/core/catalog/custom';
import { CATALOG_PLANS } from '@traction/core/catalog/plans';
import { RefusalError } from '@traction/core/refusal';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';

export async function listCustomPlans(db: Database, ownerId: string): Promise<CustomPlan[]> {
  const rows = await db
    .selectFrom('customPlans')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('name')
    .execute();
  return rows.map(row => customPlanSchema.parse(row));
}

export async function listPlans(db: Database, userId: string): Promise<Page<Plan>> {
  const customPlans = await listCustomPlans(db, userId);
  return {
    items: [...CATALOG_PLANS, ...customPlans.map(custom => toPlan(custom, userId))],
    nextCursor: null,
  };
}

function lockPlans(transaction: Database, ownerId: string): Promise<void> {
  return acquireTransactionLock(transaction, `customPlans:${ownerId}`);
}

export function savePlan(
  db: Database,
  ownerId: string,
  { params: { id }, body }: ParsedRouteInput<typeof trainingRoutes.savePlan>,
): Promise<void> {
  const { updatedAt = new Date().toISOString() } = body;
  const columns = { ...body, days: JSON.stringify(body.days), updatedAt };
  return runTransaction(db, async transaction => {
    await lockPlans(transaction, ownerId);
    const tombstone = await transaction
      .selectFrom('deletedPlans')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (tombstone) return;

    const { otherCount } = await transaction
      .selectFrom('customPlans')
      .select(({ fn }) => fn.countAll<number>().as('otherCount'))
      .where('ownerId', '=', ownerId)
      .where('id', '!=', id)
      .executeTakeFirstOrThrow();
    if (otherCount >= MAX_CUSTOM_PLAN_COUNT) throw new RefusalError(trainingRefusals.tooManyPlans);

    await transaction
      .insertInto('customPlans')
      .values({ ...columns, ownerId, id })
      .onConflict(conflict =>
        conflict
          .columns(['ownerId', 'id'])
          .doUpdateSet(columns)
          .where('customPlans.updatedAt', '<=', updatedAt),
      )
      .execute();
  });
}

export function deletePlan(db: Database, ownerId: string, id: string): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockPlans(transaction, ownerId);
    await transaction
      .deleteFrom('customPlans')
      .where('ownerId', '=', ownerId)
      .where('id', '=', id)
      .execute();
    await transaction
      .insertInto('deletedPlans')
      .values({ ownerId, id })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

/** Accepts an unknown `planId`: the queue can deliver a selection before the plan that it names. */
export async function selectPlan(
  db: Database,
  userId: string,
  { body }: ParsedRouteInput<typeof trainingRoutes.selectPlan>,
): Promise<void> {
  const { planId, updatedAt = new Date().toISOString() } = body;
  await db
    .insertInto('planSelections')
    .values({ userId, planId, updatedAt })
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({ planId, updatedAt })
        .where('planSelections.updatedAt', '<=', updatedAt),
    )
    .execute();
}
