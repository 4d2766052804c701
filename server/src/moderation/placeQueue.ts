import type { Page, PageQuery } from '@traction/core/api/page';
import type { PendingPlace, PlaceDecision } from '@traction/core/api/placeModeration';
import { DUPLICATE_RADIUS_METERS } from '@traction/core/api/places';
import type { Equipment } from '@traction/core/equipment';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { findPlacesWithin } from '../map/findPlacesWithin';
import { mergePlace } from '../places/merge';
import { selectPhotos, toPhoto, type PhotoRow } from '../places/photos';
import { removePhoto } from '../places/removal';
import type { PlaceRow } from '../places/visibility';
import { upsertVote } from '../places/votes';
import { awardXp } from '../progress/xp';
import { assertCanDecide } from './decisions';
import { createNotFoundError, publishDecision, toOutcome } from './outcome';
import { approvePhoto } from './photoQueue';
import { selectQueuePage } from './queuePage';

const MAX_CONCURRENT_DUPLICATE_QUERIES = 3;

export function selectPendingPlaces(db: Database, moderator: Caller) {
  return db
    .selectFrom('places')
    .select(['id', 'id as placeId', 'createdBy as userId', 'address', 'mapLink', 'createdAt'])
    .where('status', '=', 'pending')
    .where('createdBy', 'is distinct from', moderator.userId);
}

/** A pending place has only the votes that its submitter ticked. */
function listSubmittedVotes(
  db: Database,
  placeIds: string[],
): Promise<{ placeId: string; equipment: Equipment }[]> {
  return db
    .selectFrom('equipmentVotes')
    .select(['placeId', 'equipment'])
    .where('placeId', '=', sql<string>`any(${placeIds})`)
    .orderBy('equipment')
    .execute();
}

function listSubmittedPhotos(
  db: Database,
  placeIds: string[],
): Promise<(PhotoRow & { placeId: string })[]> {
  return selectPhotos(db, 'pending')
    .where('placeId', '=', sql<string>`any(${placeIds})`)
    .orderBy('id')
    .execute();
}

export async function listPendingPlaces(
  context: Context,
  moderator: Caller,
  pageQuery: PageQuery,
): Promise<Page<PendingPlace>> {
  const { db, settings } = context;
  const page = await selectQueuePage(context, selectPendingPlaces(db, moderator), pageQuery);
  const placeIds = page.items.map(item => item.placeId);
  const [votes, photos] = await Promise.all([
    listSubmittedVotes(db, placeIds),
    listSubmittedPhotos(db, placeIds),
  ]);
  const limitQueries = pLimit(MAX_CONCURRENT_DUPLICATE_QUERIES);
  const items = page.items.map(async ({ place, ...item }) => ({
    ...item,
    place,
    equipment: votes.filter(vote => vote.placeId === place.id).map(vote => vote.equipment),
    photos: photos
      .filter(photo => photo.placeId === place.id)
      .map(photo => toPhoto(settings, moderator, photo)),
    duplicates: await limitQueries(() =>
      findPlacesWithin(db, place, DUPLICATE_RADIUS_METERS, { type: place.type }),
    ),
  }));
  return { items: await Promise.all(items), nextCursor: page.nextCursor };
}

async function approvePlace(
  transaction: Database,
  { userId }: Caller,
  place: PlaceRow,
  input: PlaceDecision,
): Promise<void> {
  const confirmedItems =
    input.equipment ??
    (await listSubmittedVotes(transaction, [place.id])).map(vote => vote.equipment);
  for (const equipment of confirmedItems) {
    await upsertVote(transaction, { placeId: place.id, userId, equipment, present: true });
  }
  for (const photo of await listSubmittedPhotos(transaction, [place.id])) {
    if (input.rejectedPhotoIds.includes(photo.id)) await removePhoto(transaction, photo.id);
    else await approvePhoto(transaction, photo.id);
  }
  if (place.createdBy) await awardXp(transaction, place.createdBy, 'place', place.id);
}

async function rejectPlace(
  transaction: Database,
  place: PlaceRow,
  { mergeIntoId }: PlaceDecision,
): Promise<void> {
  if (mergeIntoId) return mergePlace(transaction, place, mergeIntoId);
  for (const photo of await listSubmittedPhotos(transaction, [place.id])) {
    await removePhoto(transaction, photo.id);
  }
}

export function decidePlace(
  { db }: Context,
  moderator: Caller,
  placeId: string,
  input: PlaceDecision,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const place = await transaction
      .selectFrom('places')
      .selectAll()
      .where('id', '=', placeId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    const userId = place.createdBy;
    assertCanDecide(moderator, { authorId: userId, isPending: place.status === 'pending' });

    if (input.decision === 'approve') await approvePlace(transaction, moderator, place, input);
    else await rejectPlace(transaction, place, input);
    await transaction
      .updateTable('places')
      .set(toOutcome(input))
      .where('id', '=', placeId)
      .execute();
    await publishDecision(
      transaction,
      moderator,
      { subject: 'place', id: placeId, placeId, userId },
      input,
    );
  });
}
