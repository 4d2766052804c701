import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { moveEventsToPlace } from '../events/editing';
import { moveRecordsToPlace } from '../records/moveRecords';
import { lockApprovedPlace, type PlaceRow } from './visibility';

/** These hold one row per athlete and key: the duplicate's row moves only where the target has none. */
const KEYED_TABLES = {
  reviews: ['user_id'],
  review_deletions: ['user_id'],
  favorites: ['user_id'],
  equipment_votes: ['user_id', 'equipment'],
};

// Corrections stay behind: they describe the duplicate's listing, not the target's.
const UNKEYED_TABLES = ['photos', 'checkIns', 'reports', 'notices', 'activities'] as const;

/** An athlete who reviewed both places keeps the newer review. */
async function deleteSupersededReviews(
  transaction: Database,
  duplicateId: string,
  targetId: string,
): Promise<void> {
  await sql`
    delete from reviews as older using reviews as newer
    where older.place_id = ${targetId} and newer.place_id = ${duplicateId}
      and older.user_id = newer.user_id and older.updated_at < newer.updated_at
  `.execute(transaction);
}

async function moveKeyedRows(
  transaction: Database,
  duplicateId: string,
  targetId: string,
): Promise<void> {
  for (const [tableName, keyColumns] of Object.entries(KEYED_TABLES)) {
    const table = sql.table(tableName);
    const buildKey = (alias: string) => sql.join(keyColumns.map(column => sql.id(alias, column)));
    await sql`
      update ${table} as moved set place_id = ${targetId}
      where place_id = ${duplicateId} and not exists (
        select from ${table} as kept
        where kept.place_id = ${targetId} and (${buildKey('kept')}) = (${buildKey('moved')})
      )
    `.execute(transaction);
    await sql`delete from ${table} where place_id = ${duplicateId}`.execute(transaction);
  }
}

async function moveUnkeyedRows(
  transaction: Database,
  duplicateId: string,
  targetId: string,
): Promise<void> {
  // Undecided photos outlive their place, so they join the photo queue.
  await transaction
    .updateTable('photos')
    .set({ isSentWithPlace: false })
    .where('placeId', '=', duplicateId)
    .where('status', '=', 'pending')
    .execute();
  for (const table of UNKEYED_TABLES) {
    await transaction
      .updateTable(table)
      .set({ placeId: targetId })
      .where('placeId', '=', duplicateId)
      .execute();
  }
  // The new revision makes phones download the change.
  await transaction
    .updateTable('sessions')
    .set({ placeId: targetId, revision: sql`acquire_session_revision(user_id)` })
    .where('placeId', '=', duplicateId)
    .execute();
  await moveRecordsToPlace(transaction, duplicateId, targetId);
  await moveEventsToPlace(transaction, duplicateId, targetId);
}

/** Moves everything attached to the locked `duplicate` to another place, and redirects its id. */
export async function mergePlace(
  transaction: Database,
  duplicate: PlaceRow,
  targetId: string,
): Promise<void> {
  const target = await lockApprovedPlace(transaction, targetId);
  // targetId was itself merged into `duplicate` earlier, so nothing is left to merge.
  if (target.id === duplicate.id) return;

  await transaction
    .updateTable('places')
    .set({ status: 'rejected', mergedIntoId: target.id })
    .where(row => row.or([row('id', '=', duplicate.id), row('mergedIntoId', '=', duplicate.id)]))
    .execute();
  await deleteSupersededReviews(transaction, duplicate.id, target.id);
  await moveKeyedRows(transaction, duplicate.id, target.id);
  await moveUnkeyedRows(transaction, duplicate.id, target.id);
  await transaction
    .updateTable('places')
    .set({
      importedEquipmentMask: target.importedEquipmentMask | duplicate.importedEquipmentMask,
      sources: [...new Set([...target.sources, ...duplicate.sources])],
      editedAt: new Date().toISOString(),
    })
    .where('id', '=', target.id)
    .execute();
}
