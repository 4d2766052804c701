import type { ActivityDetails, ActivityKind } from '@traction/core/api/activityDetails';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface ActivityInput {
  userId: string;
  kind: ActivityKind;
  refId: string;
  placeId?: string | null;
  details?: ActivityDetails;
  /** When it happened. Defaults to now, which is also its maximum. */
  createdAt?: string;
}

/**
 * Posts a feed card, or updates the card that `kind` and `refId` already have.
 * A trigger on `activities` publishes the change to the realtime channel.
 */
export async function upsertActivity(
  transaction: Database,
  activity: ActivityInput,
): Promise<void> {
  const content = {
    placeId: activity.placeId ?? null,
    details: JSON.stringify(activity.details ?? {}),
  };
  await transaction
    .insertInto('activities')
    .values({
      ...activity,
      ...content,
      createdAt: sql`least(${activity.createdAt ?? null}, now())`,
    })
    .onConflict(conflict => conflict.columns(['refId', 'kind']).doUpdateSet(content))
    .execute();
}

export async function deleteActivity(
  transaction: Database,
  kind: ActivityKind,
  refId: string,
): Promise<void> {
  await transaction
    .deleteFrom('activities')
    .where('refId', '=', refId)
    .where('kind', '=', kind)
    .execute();
}
