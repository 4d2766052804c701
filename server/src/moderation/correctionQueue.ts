import type { Decision } from '@traction/core/api/moderation';
import type { Page, PageQuery } from '@traction/core/api/page';
import {
  placeModerationRefusals,
  type PendingCorrection,
} from '@traction/core/api/placeModeration';
import { decodeAmenityMask } from '@traction/core/equipment';
import type { Coordinates } from '@traction/core/geo';
import { RefusalError } from '@traction/core/refusal';
import type { Selectable, Updateable } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';
import { runTransaction } from '../database/transaction';
import { cancelEventsAtPlace } from '../events/cancellation';
import { findNearestTowns } from '../geo/towns';
import { mergePlace } from '../places/merge';
import { mapPage } from '../places/timePage';
import { findPlace, type PlaceRow } from '../places/visibility';
import { assertCanDecide } from './decisions';
import { createNotFoundError, publishDecision, toOutcome } from './outcome';
import { loadPlaceSummaries, selectQueuePage } from './queuePage';

type CorrectionRow = Selectable<DB['corrections']>;
type PlaceChanges = Updateable<DB['places']>;

function getProposedPosition({ lat, lon }: CorrectionRow): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function selectPendingCorrections(db: Database, moderator: Caller) {
  return db
    .selectFrom('corrections')
    .selectAll()
    .where('status', '=', 'pending')
    .where('userId', '<>', moderator.userId);
}

export async function listPendingCorrections(
  context: Context,
  moderator: Caller,
  pageQuery: PageQuery,
): Promise<Page<PendingCorrection>> {
  const { db } = context;
  const page = await selectQueuePage(context, selectPendingCorrections(db, moderator), pageQuery);
  const originals = await loadPlaceSummaries(
    db,
    page.items.map(item => item.duplicateOfId),
  );
  return mapPage(page, item => ({
    ...item,
    position: getProposedPosition(item),
    amenities: item.amenityMask === null ? null : decodeAmenityMask(item.amenityMask),
    duplicateOf: originals.get(item.duplicateOfId) ?? null,
  }));
}

async function updatePlace(
  transaction: Database,
  placeId: string,
  changes: PlaceChanges,
): Promise<void> {
  await transaction
    .updateTable('places')
    .set({ ...changes, editedAt: new Date().toISOString() })
    .where('id', '=', placeId)
    .execute();
}

async function buildMoveChanges(
  db: Database,
  place: PlaceRow,
  position: Coordinates,
): Promise<PlaceChanges> {
  const [previousTown, town] = await findNearestTowns(db, [place, position]);
  // Within one town, a street address that someone typed is better than the gazetteer's.
  if (!town || town.address === previousTown?.address) return position;
  return { ...position, town: town.name, country: town.country, address: town.address };
}

async function applyCorrection(transaction: Database, correction: CorrectionRow): Promise<void> {
  const place = await findPlace(transaction, correction.placeId, { shouldLock: true });
  if (place?.id !== correction.placeId || place.status !== 'approved') {
    throw new RefusalError(placeModerationRefusals.obsoleteCorrection);
  }
  if (correction.duplicateOfId !== null) {
    await mergePlace(transaction, place, correction.duplicateOfId);
  } else if (correction.kind === 'gone') {
    await updatePlace(transaction, place.id, { status: 'rejected' });
    await cancelEventsAtPlace(transaction, place.id);
  } else {
    const position = getProposedPosition(correction);
    await updatePlace(transaction, place.id, {
      name: correction.name ?? place.name,
      amenityMask: correction.amenityMask ?? place.amenityMask,
      ...(position && (await buildMoveChanges(transaction, place, position))),
    });
  }
}

export function decideCorrection(
  { db }: Context,
  moderator: Caller,
  correctionId: string,
  input: Decision,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const correction = await transaction
      .selectFrom('corrections')
      .selectAll()
      .where('id', '=', correctionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    assertCanDecide(moderator, {
      authorId: correction.userId,
      isPending: correction.status === 'pending',
    });

    if (input.decision === 'approve') await applyCorrection(transaction, correction);
    await transaction
      .updateTable('corrections')
      .set(toOutcome(input))
      .where('id', '=', correctionId)
      .execute();
    await publishDecision(transaction, moderator, { ...correction, subject: 'correction' }, input);
  });
}
