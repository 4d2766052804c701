import { randomUUID } from 'node:crypto';
import type { CorrectionInput } from '@traction/core/api/corrections';
import { decodeAmenityMask, encodeAmenityMask, listAmenities } from '@traction/core/equipment';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Updateable } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';
import { runContribution } from './contribution';
import { assertWithinPendingLimit } from './submissions';
import { getApprovedPlace, type PlaceRow } from './visibility';

async function buildProposal(
  transaction: Database,
  place: PlaceRow,
  input: CorrectionInput,
): Promise<Updateable<DB['corrections']>> {
  switch (input.kind) {
    case 'details': {
      const amenities = listAmenities({
        ...decodeAmenityMask(place.amenityMask),
        ...input.amenities,
      });
      return {
        name: input.name,
        ...input.position,
        amenityMask: input.amenities && encodeAmenityMask(amenities),
      };
    }
    case 'duplicate': {
      const original = await getApprovedPlace(transaction, input.duplicateOfId);
      if (original.id === place.id) throw new RefusalError(commonRefusals.invalidRequest);
      return { duplicateOfId: original.id };
    }
    case 'gone':
      return {};
  }
}

export function createCorrection(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
  input: CorrectionInput,
): Promise<{ id: string }> {
  const { id = randomUUID(), kind, note } = input;
  return runContribution(db, userId, placeId, async (transaction, place) => {
    const storedCorrection = await transaction
      .selectFrom('corrections')
      .select('userId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (storedCorrection?.userId === userId) return { id };

    const proposal = await buildProposal(transaction, place, input);
    await transaction
      .insertInto('corrections')
      .values({ ...proposal, id, placeId: place.id, userId, kind, note })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new RefusalError(commonRefusals.forbidden));
    await assertWithinPendingLimit(transaction, userId);
    return { id };
  });
}
