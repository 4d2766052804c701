import type { Database } from '../database/connection';

/** Makes the records of a merged place count at the place that remains. */
export async function moveRecordsToPlace(
  transaction: Database,
  fromPlaceId: string,
  toPlaceId: string,
): Promise<void> {
  await transaction
    .updateTable('records')
    .set({ placeId: toPlaceId })
    .where('placeId', '=', fromPlaceId)
    .execute();
}
