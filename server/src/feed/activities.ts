import type { ActivityDetails, ActivityKind } from '@traction/core/api/activityDetails';
import type { Database } from '../database/connection';

export interface ActivityInput {
  userId: string;
  kind: ActivityKind;
  refId: string;
  placeId?: string | null;
  details?: ActivityDetails;
  /** When it happened. Defaults to now. */
  createdAt?: string;
}

/** Posts a feed card, or updates the card that `kind` and `refId` already have. */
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
    .values({ ...activity, ...content })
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
