import type { Place } from '@traction/core/api/places';
import type { Equipment } from '@traction/core/equipment';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runContribution } from './contribution';
import { getPlace } from './detail';

interface VoteTarget {
  id: string;
  equipment: Equipment;
}

interface Vote {
  placeId: string;
  userId: string;
  equipment: Equipment;
  present: boolean;
}

export async function upsertVote(transaction: Database, vote: Vote): Promise<void> {
  await transaction
    .insertInto('equipmentVotes')
    .values(vote)
    .onConflict(conflict =>
      conflict.columns(['placeId', 'userId', 'equipment']).doUpdateSet({ present: vote.present }),
    )
    .execute();
}

export async function saveVote(
  context: Context,
  caller: Caller,
  { id, equipment }: VoteTarget,
  present: boolean,
): Promise<Place> {
  const { userId } = caller;
  await runContribution(context.db, userId, id, (transaction, place) =>
    upsertVote(transaction, { placeId: place.id, userId, equipment, present }),
  );
  return getPlace(context, caller, id);
}

export async function withdrawVote(
  context: Context,
  caller: Caller,
  { id, equipment }: VoteTarget,
): Promise<Place> {
  await runContribution(context.db, caller.userId, id, (transaction, place) =>
    transaction
      .deleteFrom('equipmentVotes')
      .where('placeId', '=', place.id)
      .where('userId', '=', caller.userId)
      .where('equipment', '=', equipment)
      .execute(),
  );
  return getPlace(context, caller, id);
}
