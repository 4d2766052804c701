import { randomUUID } from 'node:crypto';
import type { PlaceSummary } from '@traction/core/api/map';
import type { Page } from '@traction/core/api/page';
import { DUPLICATE_RADIUS_METERS, type Place, type PlaceInput } from '@traction/core/api/places';
import { encodeAmenityMask, listAmenities } from '@traction/core/equipment';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { findNearestTown } from '../geo/towns';
import { findPlacesWithin } from '../map/findPlacesWithin';
import { lockContributor } from './contribution';
import { getPlace } from './detail';
import { insertPhotos } from './photos';
import { assertWithinPendingLimit } from './submissions';
import { upsertVote } from './votes';

export async function listDuplicates(
  { db }: Context,
  caller: Caller,
  { type, ...position }: Pick<PlaceInput, 'type' | 'lat' | 'lon'>,
): Promise<Page<PlaceSummary>> {
  const options = { type, viewerId: caller.userId };
  return {
    items: await findPlacesWithin(db, position, DUPLICATE_RADIUS_METERS, options),
    nextCursor: null,
  };
}

async function insertPlace(
  transaction: Database,
  userId: string,
  placeId: string,
  input: PlaceInput,
): Promise<void> {
  const { type, name, lat, lon, mediaIds } = input;
  const town = await findNearestTown(transaction, input);
  await transaction
    .insertInto('places')
    .values({
      id: placeId,
      type,
      name,
      lat,
      lon,
      address: input.address || town?.address,
      town: town?.name,
      country: input.country || town?.country,
      amenityMask: encodeAmenityMask(listAmenities(input.amenities)),
      mapLink: input.mapLink || null,
      createdBy: userId,
    })
    .execute();
  for (const equipment of input.equipment) {
    await upsertVote(transaction, { placeId, userId, equipment, present: true });
  }
  await insertPhotos(transaction, { placeId, userId, mediaIds, isSentWithPlace: true });
  await assertWithinPendingLimit(transaction, userId);
}

export async function createPlace(
  context: Context,
  caller: Caller,
  input: PlaceInput,
): Promise<Place> {
  const placeId = input.id ?? randomUUID();
  await runTransaction(context.db, async transaction => {
    await lockContributor(transaction, caller.userId);
    const storedPlace = await transaction
      .selectFrom('places')
      .select('createdBy')
      .where('id', '=', placeId)
      .executeTakeFirst();
    if (!storedPlace) {
      await insertPlace(transaction, caller.userId, placeId, input);
    } else if (storedPlace.createdBy !== caller.userId) {
      throw new RefusalError(commonRefusals.forbidden);
    }
  });
  return getPlace(context, caller, placeId);
}
