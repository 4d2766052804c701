import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Selectable } from 'kysely';
import type { Viewer } from '../auth/caller';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';

export type PlaceRow = Selectable<DB['places']>;

/** Reads a place, or the place that it was merged into. */
export async function findPlace(
  db: Database,
  placeId: string,
  { shouldLock = false } = {},
): Promise<PlaceRow | undefined> {
  const place = await db
    .selectFrom('places')
    .selectAll()
    .where('id', '=', placeId)
    .$if(shouldLock, query => query.forNoKeyUpdate())
    .executeTakeFirst();
  return place?.mergedIntoId ? findPlace(db, place.mergedIntoId, { shouldLock }) : place;
}

function requireApproved(place: PlaceRow | undefined): PlaceRow {
  if (place?.status !== 'approved') throw new RefusalError(commonRefusals.notFound);
  return place;
}

export function canViewPlace(
  viewer: Viewer,
  place: Pick<PlaceRow, 'status' | 'createdBy'>,
): boolean {
  const isSubmitter = viewer.userId !== null && viewer.userId === place.createdBy;
  return place.status === 'approved' || isSubmitter || viewer.role === 'moderator';
}

/** Follows a merge, so use the returned `id`. Refuses with 404 unless `viewer` may see the place. */
export async function getVisiblePlace(
  db: Database,
  viewer: Viewer,
  placeId: string,
): Promise<PlaceRow> {
  const place = await findPlace(db, placeId);
  if (!place || !canViewPlace(viewer, place)) throw new RefusalError(commonRefusals.notFound);
  return place;
}

/** Follows a merge, so use the returned `id`. Refuses with 404 unless the place is approved. */
export async function getApprovedPlace(db: Database, placeId: string): Promise<PlaceRow> {
  return requireApproved(await findPlace(db, placeId));
}

/** `getApprovedPlace` with the row locked, so that no merge or removal overlaps the transaction. */
export async function lockApprovedPlace(transaction: Database, placeId: string): Promise<PlaceRow> {
  return requireApproved(await findPlace(transaction, placeId, { shouldLock: true }));
}
