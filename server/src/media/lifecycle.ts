import { mediaRefusals, type MediaKind } from '@traction/core/api/media';
import { RefusalError } from '@traction/core/refusal';
import type { Database } from '../database/connection';

/**
 * Claims uploads for the row being written and makes them private. Refuses with `upload_missing`
 * unless each is an unattached upload of `kind` by `userId`; the app then uploads again.
 */
export async function attachMedia(
  transaction: Database,
  userId: string,
  kind: MediaKind,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  const attachedRows = await transaction
    .updateTable('media')
    .set({ visibility: 'private' })
    .where('id', 'in', mediaIds)
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('visibility', '=', 'unattached')
    .returning('id')
    .execute();
  if (attachedRows.length !== mediaIds.length) throw new RefusalError(mediaRefusals.uploadMissing);
}

export async function setMediaVisibility(
  transaction: Database,
  mediaIds: string[],
  visibility: 'private' | 'public',
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction.updateTable('media').set({ visibility }).where('id', 'in', mediaIds).execute();
}

/** Deletes the rows. A database trigger enqueues the job that deletes their files. */
export async function deleteMedia(transaction: Database, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction.deleteFrom('media').where('id', 'in', mediaIds).execute();
}
